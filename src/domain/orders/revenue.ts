import { isInRange, type Instant, type InstantRange } from '../calendar';
import { MonthIndex } from '../ledger/MonthIndex';
import type { Collection } from '../ledger/types';
import { memoizeByReference } from '../memoizeByReference';
import { sumAmounts } from '../money';
import { compareText } from '../text';
import { getOrderNumber } from './orderCode';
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

export const ordersByCompletion = new MonthIndex<Order>(
  (order) => order.completedAt,
  (left, right) =>
    compareText(left.completedAt ?? '', right.completedAt ?? '') ||
    getOrderNumber(left.code) - getOrderNumber(right.code) ||
    compareText(left.id, right.id),
);

/** Oldest completion first. */
export function listCompletedOrders(
  orders: Collection<Order>,
  range: InstantRange,
): CompletedOrder[] {
  return ordersByCompletion.listRange(orders, range) as CompletedOrder[];
}

/** A marketplace withholds tax from these orders. */
export function isPlatformOrder({ channel }: Order): boolean {
  return channel === 'shopee' || channel === 'tiktok';
}
