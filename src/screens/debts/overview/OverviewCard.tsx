import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '../../../components/AmountText';
import { Caption } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row, WrapRow } from '../../../components/layout';
import { SummaryCard } from '../../../components/SummaryCard';
import { Touchable } from '../../../components/Touchable';
import type { OverviewFigures } from '../../../domain/debts/overviewPreview';
import { formatInteger, formatMoney } from '../../../domain/money';
import { TOUCH_TARGET_SIZE } from '../../../theme/metrics';

type DayFilter = 'debt' | 'payment';

interface TodayFigureProps {
  readonly label: string;
  readonly amount: number;
  readonly filter: DayFilter;
  readonly onOpenDay: (filter: DayFilter) => void;
}

function TodayFigure({ label, amount, filter, onOpenDay }: TodayFigureProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}: ${formatMoney(amount)}`}
      onPress={() => onOpenDay(filter)}
      style={{
        flexGrow: 1,
        minHeight: TOUCH_TARGET_SIZE,
        alignItems: filter === 'debt' ? 'flex-start' : 'flex-end',
      }}
    >
      <Caption isCompact color="onSummarySecondary">
        {label}
      </Caption>
      <Row gap={0}>
        <AmountText color="onSummary">{formatMoney(amount)}</AmountText>
        <Icon name="chevron-right" color="onSummarySecondary" size={18} />
      </Row>
    </Touchable>
  );
}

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
        <WrapRow>
          <TodayFigure
            label={t('debts.overview.debtToday')}
            amount={newDebt}
            filter="debt"
            onOpenDay={onOpenDay}
          />
          <TodayFigure
            label={t('debts.overview.collectedToday')}
            amount={collected}
            filter="payment"
            onOpenDay={onOpenDay}
          />
        </WrapRow>
      ) : null}
    </SummaryCard>
  );
}
