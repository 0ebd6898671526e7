import { isInRange, type Instant, type InstantRange } from '../calendar';
import { memoizeByReference } from '../memoizeByReference';
import { sumAmounts } from '../money';
import { calculateGoodsValue } from './totals';
import type { Order } from './types';

export type CompletedOrder = Order & { readonly completedAt: Instant };

export interface OrderRevenue {
  readonly completedOrders: readonly CompletedOrder[];
  readonly revenue: number;
}

/** Shipping that the customer pays is not revenue. */
export const getOrderRevenue = memoizeByReference<Order, number>(calculateGoodsValue);

/** Returns the orders completed in `range` and the sum of their goods values. */
export function calculateRevenue(orders: readonly Order[], range: InstantRange): OrderRevenue {
  const completedOrders = orders.filter(
    (order): order is CompletedOrder =>
      order.completedAt !== null && isInRange(order.completedAt, range),
  );
  return { completedOrders, revenue: sumAmounts(completedOrders, getOrderRevenue) };
}
