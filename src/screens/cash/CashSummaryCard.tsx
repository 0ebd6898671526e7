import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard, SummaryLine } from '../../components/SummaryCard';
import type { CashTotals } from '../../domain/cash/cashBook';

type CashSummaryCardProps = Pick<ComponentProps<typeof SummaryCard>, 'pillText' | 'stepper'> & {
  readonly totals: CashTotals;
};

export function CashSummaryCard({ totals, ...pillProps }: CashSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { revenue, spending } = totals;
  return (
    <SummaryCard title={t('cash.difference')} amount={revenue - spending} {...pillProps}>
      <SummaryLine label={t('cash.revenue')} amount={revenue} />
      <SummaryLine label={t('cash.spending')} amount={spending} />
    </SummaryCard>
  );
}
