import type { Collection, RecordGroup } from '../ledger/types';
import { concatenateLists } from '../lists';
import { memoizeByReference } from '../memoizeByReference';
import { listGroupOrders, listOrderGroups } from '../orders/lookup';
import type { Order } from '../orders/types';

/** Returns a selector of the matching orders, newest first. It rereads only changed groups. */
export function createOrderFilter(
  isMatch: (order: Order) => boolean,
): (orders: Collection<Order>) => readonly Order[] {
  const filterGroup = memoizeByReference((group: RecordGroup<Order>) =>
    listGroupOrders(group).filter(isMatch),
  );
  return memoizeByReference((orders: Collection<Order>) =>
    concatenateLists(listOrderGroups(orders).map(filterGroup)),
  );
}
