import { createDayFilter, getDay, getMonth, type InstantRange } from '../../calendar';
import { getGroup, listGroupRecords, listRecords } from '../../ledger/records';
import type { Collection, Ledger, RecordGroup } from '../../ledger/types';
import { groupBy } from '../../lists';
import { memoizeByReference } from '../../memoizeByReference';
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
export function findPaidOrder({ orders }: Ledger, payout: Payout): Order | undefined {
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

/** `range` starts and ends at midnight. */
export function listPayoutsInRange({ payouts }: Ledger, range: InstantRange): Payout[] {
  const firstMonth = getMonth(getDay(range.start));
  const lastMonth = getMonth(getDay(range.end));
  return [...payouts.keys()]
    .filter((month) => month >= firstMonth && month <= lastMonth)
    .flatMap((month) => listGroupRecords(getGroup(payouts, month)))
    .filter(createDayFilter(range));
}
