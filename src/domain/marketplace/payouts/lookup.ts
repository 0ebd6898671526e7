import { createDayFilter, getDay, getMonth, type InstantRange } from '../../calendar';
import { getGroup, listGroupRecords, listRecords } from '../../ledger/records';
import type { Collection, Ledger, RecordGroup } from '../../ledger/types';
import { concatenateLists, groupBy } from '../../lists';
import { memoizeByReference, memoizeByReferences } from '../../memoizeByReference';
import type { Order } from '../../orders/types';
import { compareText } from '../../text';
import type { Payout } from '../types';

type OrderIdentity = Pick<Order, 'channel' | 'externalId'>;

const NO_PAYOUTS: readonly Payout[] = [];

export function getOrderKey({ channel, externalId }: OrderIdentity): string {
  return `${channel}/${externalId}`;
}

export const indexPayouts = memoizeByReference((payouts: Collection<Payout>) => {
  const payoutsByOrder = groupBy(listRecords(payouts), getOrderKey);
  payoutsByOrder.forEach((group) => {
    if (group.length > 1) group.sort((left, right) => compareText(left.day, right.day));
  });
  return payoutsByOrder;
});

/** Oldest first. */
export function listOrderPayouts(ledger: Ledger, order: OrderIdentity): readonly Payout[] {
  if (order.externalId === undefined) return NO_PAYOUTS;
  return indexPayouts(ledger.payouts).get(getOrderKey(order)) ?? NO_PAYOUTS;
}

export const indexImportedOrders = memoizeByReference((group: RecordGroup<Order>) => {
  const ordersByKey = new Map<string, Order>();
  group.forEach((order) => {
    if (order.externalId !== undefined) ordersByKey.set(getOrderKey(order), order);
  });
  return ordersByKey;
});

const listMonthsNewestFirst = memoizeByReference((orders: Collection<Order>) =>
  [...orders.keys()].sort().reverse(),
);

/** Searches back from the payout's month, so that a paid order is found in a step or two. */
function findPaidOrder(orders: Collection<Order>, payout: Payout): Order | undefined {
  const orderKey = getOrderKey(payout);
  const payoutMonth = getMonth(payout.day);
  const months = listMonthsNewestFirst(orders);
  const startIndex = Math.max(
    months.findIndex((month) => month <= payoutMonth),
    0,
  );
  for (let offset = 0; offset < months.length; offset++) {
    const month = months[(startIndex + offset) % months.length] as string;
    const order = indexImportedOrders(getGroup(orders, month)).get(orderKey);
    if (order) return order;
  }
  return undefined;
}

interface PayoutMatch {
  readonly payout: Payout;
  /** Undefined when the order is not in the ledger. */
  readonly order: Order | undefined;
}

/** Joins a month's payouts to their orders, for both the fees and the withheld tax. */
export const matchPayouts = memoizeByReferences(
  (group: RecordGroup<Payout>, orders: Collection<Order>): PayoutMatch[] =>
    listGroupRecords(group).map((payout) => ({ payout, order: findPaidOrder(orders, payout) })),
);

/** `range` starts and ends at midnight. */
export function listPayoutMatches({ payouts, orders }: Ledger, range: InstantRange): PayoutMatch[] {
  const firstMonth = getMonth(getDay(range.start));
  const lastMonth = getMonth(getDay(range.end));
  const isInDays = createDayFilter(range);
  const lists = [...payouts.keys()]
    .filter((month) => month >= firstMonth && month <= lastMonth)
    .map((month) => matchPayouts(getGroup(payouts, month), orders));
  return concatenateLists(lists).filter(({ payout }) => isInDays(payout));
}
