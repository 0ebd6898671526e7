import type { Ledger } from '../ledger/types';
import { memoizeByReference } from '../memoizeByReference';
import { sumAmounts } from '../money';
import { createSearchKey, createSearchMatcher } from '../search';
import { calculateOrderTotals } from './totals';
import type { Channel, Order, OrderStatus } from './types';

type StatusFilter = OrderStatus | 'all';
type ChannelFilter = Channel | 'all';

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

/** Lined up with `orders`, which saves a cache lookup per order on each keystroke. */
const listOrderSearchKeys = memoizeByReference((orders: readonly Order[]): string[] =>
  orders.map(getOrderSearchKey),
);

export interface OrderFilter {
  readonly query: string;
  readonly channel: ChannelFilter;
  readonly status: StatusFilter;
}

export const NO_ORDER_FILTER: OrderFilter = { query: '', channel: 'all', status: 'all' };

export interface OrderList {
  readonly orders: readonly Order[];
  /** Of the orders that match the query and the channel. */
  readonly countsByStatus: Readonly<Record<StatusFilter, number>>;
}

function searchOrders(orders: readonly Order[], query: string): readonly Order[] {
  if (query.trim() === '') return orders;
  const isMatch = createSearchMatcher(query);
  const searchKeys = listOrderSearchKeys(orders);
  return orders.filter((_order, index) => isMatch(searchKeys[index] as string));
}

export function countByStatus(orders: readonly Order[]): Record<OrderStatus, number> {
  const counts = { pending: 0, shipping: 0, completed: 0, cancelled: 0 };
  for (const order of orders) counts[order.status]++;
  return counts;
}

export function filterOrders(
  ledger: Pick<Ledger, 'orders' | 'orderCountsByStatus'>,
  { query, channel, status }: OrderFilter,
): OrderList {
  const foundOrders = searchOrders(ledger.orders, query);
  const matches =
    channel === 'all' ? foundOrders : foundOrders.filter((order) => order.channel === channel);
  const counts = matches === ledger.orders ? ledger.orderCountsByStatus : countByStatus(matches);
  const orders = status === 'all' ? matches : matches.filter((order) => order.status === status);
  return { orders, countsByStatus: { all: matches.length, ...counts } };
}

export function sumCod(orders: readonly Order[]): number {
  return sumAmounts(orders, (order) => calculateOrderTotals(order).cod);
}
