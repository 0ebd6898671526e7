import { createSortedSelector, findRecord, getGroup } from '../ledger/records';
import type { Collection, Ledger, RecordGroup } from '../ledger/types';
import { concatenateLists } from '../lists';
import { memoizeByReference } from '../memoizeByReference';
import { compareText } from '../text';
import { getOrderNumber } from './orderCode';
import type { Order } from './types';

const sortOldestFirst = createSortedSelector<Order>(
  (left, right) =>
    compareText(left.createdAt, right.createdAt) ||
    getOrderNumber(left.code) - getOrderNumber(right.code) ||
    compareText(left.id, right.id),
);

/** Newest first. */
export const listGroupOrders = memoizeByReference((group: RecordGroup<Order>): readonly Order[] =>
  [...sortOldestFirst(group)].reverse(),
);

/** One group for each month of creation, newest first. */
export const listOrderGroups = memoizeByReference(
  (orders: Collection<Order>): readonly RecordGroup<Order>[] =>
    [...orders.keys()]
      .sort()
      .reverse()
      .map((month) => getGroup(orders, month)),
);

/** Newest first. */
export const listOrders = memoizeByReference((orders: Collection<Order>): readonly Order[] =>
  concatenateLists(listOrderGroups(orders).map(listGroupOrders)),
);

/** Oldest first, which is the order in which a batch is packed. A missing order is left out. */
export function listOrdersById(orders: Collection<Order>, orderIds: ReadonlySet<string>): Order[] {
  if (orderIds.size === 0) return [];
  return listOrders(orders)
    .filter(({ id }) => orderIds.has(id))
    .reverse();
}

export function findOrder(ledger: Ledger, orderId: string): Order | undefined {
  return findRecord(ledger.orders, orderId);
}
