import type { Collection } from '../ledger/types';
import { concatenate, groupBy } from '../lists';
import { memoizeByReference } from '../memoizeByReference';
import { sumAmounts } from '../money';
import { createSearchKey, createSearchMatcher } from '../search';
import { listGroupOrders, listOrderGroups } from './lookup';
import { calculateOrderTotals } from './totals';
import { ORDER_STATUSES, type Channel, type Order, type OrderStatus } from './types';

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

type StatusLists = Readonly<Record<StatusFilter, readonly Order[]>>;

function splitByStatus(orders: readonly Order[]): StatusLists {
  const lists: Record<OrderStatus, Order[]> = {
    pending: [],
    shipping: [],
    completed: [],
    cancelled: [],
  };
  orders.forEach((order) => lists[order.status].push(order));
  return { all: orders, ...lists };
}

const NO_ORDERS = splitByStatus([]);

/** Without a query, a filter reads these lists and visits no order. */
const indexByChannel = memoizeByReference(
  (orders: readonly Order[]): Map<ChannelFilter, StatusLists> => {
    const ordersByChannel = groupBy<Order, ChannelFilter>(orders, (order) => order.channel);
    ordersByChannel.set('all', [...orders]);
    return new Map([...ordersByChannel].map(([channel, list]) => [channel, splitByStatus(list)]));
  },
);

function searchOrders(
  orders: readonly Order[],
  channel: ChannelFilter,
  isMatch: (searchKey: string) => boolean,
): StatusLists {
  const searchKeys = listOrderSearchKeys(orders);
  return splitByStatus(
    orders.filter(
      (order, index) =>
        (channel === 'all' || order.channel === channel) && isMatch(searchKeys[index] as string),
    ),
  );
}

export function filterOrders(
  orders: Collection<Order>,
  { query, channel, status }: OrderFilter,
): OrderList {
  const isMatch = query.trim() === '' ? null : createSearchMatcher(query);
  const monthlyLists = listOrderGroups(orders)
    .map(listGroupOrders)
    .map((monthOrders) =>
      isMatch === null
        ? (indexByChannel(monthOrders).get(channel) ?? NO_ORDERS)
        : searchOrders(monthOrders, channel, isMatch),
    );
  const countsByStatus = { all: 0, pending: 0, shipping: 0, completed: 0, cancelled: 0 };
  for (const filter of ['all', ...ORDER_STATUSES] as const) {
    monthlyLists.forEach((lists) => (countsByStatus[filter] += lists[filter].length));
  }
  return { orders: concatenate(monthlyLists.map((lists) => lists[status])), countsByStatus };
}

export function sumCod(orders: readonly Order[]): number {
  return sumAmounts(orders, (order) => calculateOrderTotals(order).cod);
}
