import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '../../../components/AmountText';
import { Caption } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row, WrapRow } from '../../../components/layout';
import { SummaryCard } from '../../../components/SummaryCard';
import { Touchable } from '../../../components/Touchable';
import { getDayRange, type Day } from '../../../domain/calendar';
import { getDebtOverview } from '../../../domain/debts/overview';
import { calculateDebtFlow } from '../../../domain/debts/reports/debtFlow';
import type { Ledger } from '../../../domain/ledger/types';
import { formatInteger, formatMoney } from '../../../domain/money';
import { TOUCH_TARGET_SIZE } from '../../../theme/metrics';

interface TodayFigureProps {
  readonly label: string;
  readonly amount: number;
  readonly filter: 'debt' | 'payment';
}

function TodayFigure({ label, amount, filter }: TodayFigureProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${label}: ${formatMoney(amount)}`}
      onPress={() => navigation.navigate('DayEntries', { filter })}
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
  readonly ledger: Ledger;
  readonly today: Day;
  readonly showsToday: boolean;
}

export function OverviewCard({ ledger, today, showsToday }: OverviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { totalOutstanding, debtorSummaries } = getDebtOverview(ledger);
  const { newDebt, collected } = calculateDebtFlow(ledger, getDayRange(today));
  return (
    <SummaryCard
      title={t('debts.overview.total')}
      amount={totalOutstanding}
      pillText={t('debts.overview.debtorCount', {
        customerCount: formatInteger(debtorSummaries.length),
      })}
    >
      {showsToday ? (
        <WrapRow>
          <TodayFigure label={t('debts.overview.debtToday')} amount={newDebt} filter="debt" />
          <TodayFigure
            label={t('debts.overview.collectedToday')}
            amount={collected}
            filter="payment"
          />
        </WrapRow>
      ) : null}
    </SummaryCard>
  );
}
