import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '../../components/SummaryCard';
import { SummaryTotals } from '../../components/SummaryTotals';
import type { CashTotals } from '../../domain/cash/cashBook';
import { formatMoney } from '../../domain/money';

type CashSummaryCardProps = Pick<ComponentProps<typeof SummaryCard>, 'pillText' | 'stepper'> & {
  readonly totals: CashTotals;
};

export function CashSummaryCard({ totals, ...pillProps }: CashSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { revenue, spending } = totals;
  return (
    <SummaryCard title={t('cash.difference')} amount={revenue - spending} {...pillProps}>
      {revenue === 0 && spending === 0 ? null : (
        <SummaryTotals
          totals={[
            { label: t('cash.revenue'), value: formatMoney(revenue) },
            { label: t('cash.spending'), value: formatMoney(spending) },
          ]}
        />
      )}
    </SummaryCard>
  );
}
