import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '../../../components/SummaryCard';
import type { CodState } from '../../../domain/couriers/codState';
import { calculateOrderTotals } from '../../../domain/orders/totals';
import type { Order } from '../../../domain/orders/types';

export interface OrderPartProps {
  readonly order: Order;
  readonly codState: CodState;
}

/** Names the amount that matters for the order now. */
export function getLeadKind({
  order,
  codState,
}: OrderPartProps): CodState | 'cancelled' | 'marketplace' {
  if (order.status === 'cancelled') return 'cancelled';
  return codState === 'none' && order.externalId !== undefined ? 'marketplace' : codState;
}

export function OrderSummary({ order, codState }: OrderPartProps): ReactElement {
  const { t } = useTranslation();
  const { total, cod } = calculateOrderTotals(order);
  return (
    <SummaryCard
      title={t(`orders.detail.lead.${getLeadKind({ order, codState })}`, {
        courier: order.courier,
      })}
      amount={codState === 'none' ? total : cod}
      pillText={t(`orders.statuses.${order.status}`)}
    />
  );
}
