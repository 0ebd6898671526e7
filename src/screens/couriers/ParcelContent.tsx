import type { ReactElement, ReactNode } from 'react';

import { RowAmountText } from '../../components/AmountText';
import { AppText, Caption } from '../../components/AppText';
import { SplitRow } from '../../components/layout';
import { getSettlementAmount, isDeduction } from '../../domain/couriers/codFees';
import { formatMoney } from '../../domain/money';
import type { Order } from '../../domain/orders/types';

interface ParcelContentProps {
  readonly order: Order;
  /** Goes under the amount. */
  readonly children: ReactNode;
}

/** An order with its COD amount or with the fee that the courier deducts for it. */
export function ParcelContent({ order, children }: ParcelContentProps): ReactElement {
  const sign = isDeduction(order) ? -1 : 1;
  return (
    <>
      <SplitRow
        trailing={<RowAmountText>{formatMoney(sign * getSettlementAmount(order))}</RowAmountText>}
      >
        <AppText variant="emphasis" numberOfLines={2}>
          {order.customerName}
        </AppText>
      </SplitRow>
      <SplitRow trailing={children}>
        <Caption>{[order.code, order.trackingNumber].filter(Boolean).join(' · ')}</Caption>
      </SplitRow>
    </>
  );
}
