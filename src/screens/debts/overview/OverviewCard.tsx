import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '../../../components/SummaryCard';
import { SummaryTotals } from '../../../components/SummaryTotals';
import type { OverviewTotals } from '../../../domain/debts/overviewPreview';
import { formatInteger, formatMoney } from '../../../domain/money';

type DayFilter = 'debt' | 'payment';

interface OverviewCardProps {
  readonly totals: OverviewTotals;
  readonly showsToday: boolean;
  readonly onOpenDay: (filter: DayFilter) => void;
}

export function OverviewCard({ totals, showsToday, onOpenDay }: OverviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { totalOutstanding, debtorCount, newDebt, collected } = totals;
  return (
    <SummaryCard
      title={t('debts.overview.total')}
      amount={totalOutstanding}
      pillText={t('debts.overview.debtorCount', {
        customerCount: formatInteger(debtorCount),
      })}
    >
      {showsToday ? (
        <SummaryTotals
          totals={[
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
