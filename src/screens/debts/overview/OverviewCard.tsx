import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText } from '../../../components/AmountText';
import { Caption } from '../../../components/AppText';
import { WrapRow } from '../../../components/layout';
import { SummaryCard } from '../../../components/SummaryCard';
import { getDayRange, type Day } from '../../../domain/calendar';
import { getDebtOverview } from '../../../domain/debts/overview';
import { calculateDebtFlow } from '../../../domain/debts/reports/debtFlow';
import type { Ledger } from '../../../domain/ledger/types';
import { formatInteger, formatMoney } from '../../../domain/money';

interface TodayFigureProps {
  readonly label: string;
  readonly amount: number;
  readonly alignItems: 'flex-start' | 'flex-end';
}

function TodayFigure({ label, amount, alignItems }: TodayFigureProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatMoney(amount)}`}
      style={{ flexGrow: 1, alignItems }}
    >
      <Caption isCompact color="onSummarySecondary">
        {label}
      </Caption>
      <AmountText color="onSummary">{formatMoney(amount)}</AmountText>
    </View>
  );
}

export function OverviewCard({ ledger, today }: { ledger: Ledger; today: Day }): ReactElement {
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
      {ledger.customers.size > 0 ? (
        <WrapRow>
          <TodayFigure
            label={t('debts.overview.debtToday')}
            amount={newDebt}
            alignItems="flex-start"
          />
          <TodayFigure
            label={t('debts.overview.collectedToday')}
            amount={collected}
            alignItems="flex-end"
          />
        </WrapRow>
      ) : null}
    </SummaryCard>
  );
}
