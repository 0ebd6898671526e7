import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '../../../components/SummaryCard';
import { SummaryTotals } from '../../../components/SummaryTotals';
import type { CodBalance } from '../../../domain/couriers/codOverview';
import { formatMoney } from '../../../domain/money';
import { useToday } from '../../../hooks/useToday';
import { formatAge } from './formatAge';

export function CodSummary({ balance }: { balance: CodBalance }): ReactElement {
  const { heldTotal, heldOrders, shippingTotal, oldestDay } = balance;
  const { t } = useTranslation();
  const today = useToday();
  const totals = [
    shippingTotal > 0 && { label: t('cod.shipping'), value: formatMoney(shippingTotal) },
    oldestDay !== null && { label: t('cod.oldest'), value: formatAge(oldestDay, today) },
  ];
  return (
    <SummaryCard
      title={t('cod.held')}
      amount={heldTotal}
      pillText={t('orders.orderCount', { orderCount: heldOrders.length })}
    >
      <SummaryTotals totals={totals.filter((total) => total !== false)} />
    </SummaryCard>
  );
}
