import { memoizeByReference } from '../memoizeByReference';
import { sumAmounts } from '../money';
import { createSearchKey, createSearchMatcher } from '../search';
import { calculateOrderTotals } from './totals';
import type { Channel, Order, OrderStatus } from './types';

export type StatusFilter = OrderStatus | 'all';
export type ChannelFilter = Channel | 'all';

export const getOrderSearchKey = memoizeByReference((order: Order): string =>
  createSearchKey(
    [
      order.customerName,
      ...order.items.map((item) => item.productName),
      order.code,
      order.externalId ?? '',
      order.trackingNumber ?? '',
    ],
    order.phone,
  ),
);

export type OrdersByStatus = Readonly<Record<StatusFilter, readonly Order[]>>;

const groupByStatus = memoizeByReference((orders: readonly Order[]): OrdersByStatus => {
  const groups: Record<OrderStatus, Order[]> = {
    pending: [],
    shipping: [],
    completed: [],
    cancelled: [],
  };
  orders.forEach((order) => groups[order.status].push(order));
  return { all: orders, ...groups };
});

/** Returns the matching orders of every status, which gives the list and the counts at once. */
export function filterOrders(
  orders: readonly Order[],
  channel: ChannelFilter,
  query: string,
): OrdersByStatus {
  const channelOrders =
    channel === 'all' ? orders : orders.filter((order) => order.channel === channel);
  if (query.trim() === '') return groupByStatus(channelOrders);
  const isMatch = createSearchMatcher(query);
  return groupByStatus(channelOrders.filter((order) => isMatch(getOrderSearchKey(order))));
}

export function sumCod(orders: readonly Order[]): number {
  return sumAmounts(orders, (order) => calculateOrderTotals(order).cod);
}
