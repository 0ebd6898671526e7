import { getDay, getDayRange, isInRange, type Day, type InstantRange } from '../calendar';
import type { Collection, RecordGroup } from '../ledger/types';
import { concatenateLists, groupBy } from '../lists';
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
      order.buyerUsername ?? '',
      order.trackingNumber ?? '',
    ],
    order.phone,
  ),
);

/** Lined up with `orders`, which saves a cache lookup per order on each keystroke. */
export const listOrderSearchKeys = memoizeByReference((orders: readonly Order[]): string[] =>
  orders.map(getOrderSearchKey),
);

export interface OrderFilter {
  readonly query: string;
  readonly channel: ChannelFilter;
  readonly status: StatusFilter;
  /** Of `createdAt`. Null means any time. */
  readonly range: InstantRange | null;
}

export const NO_ORDER_FILTER: OrderFilter = {
  query: '',
  channel: 'all',
  status: 'all',
  range: null,
};

export interface OrderList {
  readonly orders: readonly Order[];
  /** Of the orders that match the query, the channel and the range. */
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
  for (const order of orders) lists[order.status].push(order);
  return { all: orders, ...lists };
}

const NO_ORDERS = splitByStatus([]);

/** Without a query, a filter reads these lists and visits no order. */
export const indexByChannel = memoizeByReference(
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

/** Returns `orders` itself, with its cached lists, unless `range` covers only part of its month. */
function limitToRange(orders: readonly Order[], range: InstantRange | null): readonly Order[] {
  const [newest, oldest] = [orders[0], orders.at(-1)];
  if (range === null || newest === undefined || oldest === undefined) return orders;
  if (isInRange(newest.createdAt, range) && isInRange(oldest.createdAt, range)) return orders;
  if (newest.createdAt < range.start || oldest.createdAt >= range.end) return NO_ORDERS.all;
  return orders.filter((order) => isInRange(order.createdAt, range));
}

function createGroupFilter({
  query,
  channel,
  range,
}: OrderFilter): (group: RecordGroup<Order>) => StatusLists {
  const isMatch = query.trim() === '' ? null : createSearchMatcher(query);
  return (group) => {
    const orders = limitToRange(listGroupOrders(group), range);
    if (isMatch !== null) return searchOrders(orders, channel, isMatch);
    return indexByChannel(orders).get(channel) ?? NO_ORDERS;
  };
}

/**
 * Returns the beginning of `filterOrders`'s list, with at least `minimumCount` orders if as many
 * match. It reads one more month than those need, because a day in Vietnam can span two groups.
 */
export function listFirstOrders(
  orders: Collection<Order>,
  filter: OrderFilter,
  minimumCount: number,
): Order[] {
  const filterGroup = createGroupFilter(filter);
  let matches: Order[] = [];
  for (const group of listOrderGroups(orders)) {
    const hasReachedMinimum = matches.length >= minimumCount;
    matches = matches.concat(filterGroup(group)[filter.status]);
    if (hasReachedMinimum) break;
  }
  return matches;
}

export function filterOrders(orders: Collection<Order>, filter: OrderFilter): OrderList {
  const monthlyLists = listOrderGroups(orders).map(createGroupFilter(filter));
  const countsByStatus = { all: 0, pending: 0, shipping: 0, completed: 0, cancelled: 0 };
  for (const status of ['all', ...ORDER_STATUSES] as const) {
    monthlyLists.forEach((lists) => (countsByStatus[status] += lists[status].length));
  }
  return {
    orders: concatenateLists(monthlyLists.map((lists) => lists[filter.status])),
    countsByStatus,
  };
}

export interface DaySummary {
  readonly day: Day;
  /** `orderCount` and `total` leave out the cancelled orders. */
  readonly orderCount: number;
  readonly total: number;
  readonly cancelledCount: number;
}

/**
 * Returns the summary of the day that starts at `index` of `orders`, which are newest first, or
 * null in the middle of a day. The list calls it for the rows on screen only.
 */
export function summarizeDayAt(orders: readonly Order[], index: number): DaySummary | null {
  const day = getDay((orders[index] as Order).createdAt);
  const range = getDayRange(day);
  const isInDay = (order?: Order): boolean =>
    order !== undefined && isInRange(order.createdAt, range);
  if (isInDay(orders[index - 1])) return null;
  let end = index;
  while (isInDay(orders[end])) end++;
  const activeOrders = orders.slice(index, end).filter(({ status }) => status !== 'cancelled');
  return {
    day,
    orderCount: activeOrders.length,
    total: sumAmounts(activeOrders, (order) => calculateOrderTotals(order).total),
    cancelledCount: end - index - activeOrders.length,
  };
}
