import { isInRange, type Instant, type InstantRange } from '../calendar';
import type { Collection, RecordGroup } from '../ledger/types';
import { concatenateLists } from '../lists';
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

interface CompletionIndex {
  readonly completedOrders: readonly CompletedOrder[];
  readonly earliest: Instant;
  readonly latest: Instant;
}

export const indexCompletedOrders = memoizeByReference(
  (group: RecordGroup<Order>): CompletionIndex => {
    const completedOrders: CompletedOrder[] = [];
    let earliest = '';
    let latest = '';
    group.forEach((order) => {
      const { completedAt } = order;
      if (completedAt === null) return;
      completedOrders.push(order as CompletedOrder);
      if (earliest === '' || completedAt < earliest) earliest = completedAt;
      if (completedAt > latest) latest = completedAt;
    });
    return { completedOrders, earliest, latest };
  },
);

const listCompletionIndexes = memoizeByReference((orders: Collection<Order>) =>
  [...orders.values()].map(indexCompletedOrders),
);

/**
 * In no defined order. Groups are months of creation, so an index of each group's completion
 * instants decides which groups to read.
 */
export function listCompletedOrders(
  orders: Collection<Order>,
  range: InstantRange,
): CompletedOrder[] {
  const lists: (readonly CompletedOrder[])[] = [];
  for (const { completedOrders, earliest, latest } of listCompletionIndexes(orders)) {
    if (latest < range.start || earliest >= range.end) continue;
    const isWhollyInRange = earliest >= range.start && latest < range.end;
    lists.push(
      isWhollyInRange
        ? completedOrders
        : completedOrders.filter(({ completedAt }) => isInRange(completedAt, range)),
    );
  }
  return concatenateLists(lists);
}

/** A marketplace withholds tax from these orders. */
export function isPlatformOrder({ channel }: Order): boolean {
  return channel === 'shopee' || channel === 'tiktok';
}
