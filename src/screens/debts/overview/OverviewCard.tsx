import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '../../../components/SummaryCard';
import { SummaryFigures } from '../../../components/SummaryFigures';
import type { OverviewFigures } from '../../../domain/debts/overviewPreview';
import { formatInteger, formatMoney } from '../../../domain/money';

type DayFilter = 'debt' | 'payment';

interface OverviewCardProps {
  readonly figures: OverviewFigures;
  readonly showsToday: boolean;
  readonly onOpenDay: (filter: DayFilter) => void;
}

export function OverviewCard({ figures, showsToday, onOpenDay }: OverviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { totalOutstanding, debtorCount, newDebt, collected } = figures;
  return (
    <SummaryCard
      title={t('debts.overview.total')}
      amount={totalOutstanding}
      pillText={t('debts.overview.debtorCount', {
        customerCount: formatInteger(debtorCount),
      })}
    >
      {showsToday ? (
        <SummaryFigures
          figures={[
            {
              label: t('debts.overview.debtToday'),
              value: formatMoney(newDebt),
              onPress: () => onOpenDay('debt'),
            },
            {
              label: t('debts.overview.collectedToday'),
              value: formatMoney(collected),
              onPress: () => onOpenDay('payment'),
            },
          ]}
        />
      ) : null}
    </SummaryCard>
  );
}
