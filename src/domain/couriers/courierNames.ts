import { assertMaxLength } from '../assertions';
import type { Ledger, RecordGroup } from '../ledger/types';
import { MAX_NAME_LENGTH } from '../limits';
import { memoizeByReference } from '../memoizeByReference';
import { listGroupOrders, listOrderGroups } from '../orders/lookup';
import type { Order } from '../orders/types';
import { foldText } from '../search';
import { normalizeText } from '../text';
import { UserFacingError } from '../UserFacingError';

const COMMON_COURIERS = ['GHTK', 'GHN', 'J&T', 'Viettel Post', 'SPX', 'VNPost'];

const listGroupCouriers = memoizeByReference((group: RecordGroup<Order>): string[] => [
  ...new Set(listGroupOrders(group).flatMap(({ courier }) => courier ?? [])),
]);

/** Returns the shop's own couriers, the latest first, and then the common ones. */
export function listCouriers({ orders, settings }: Ledger): string[] {
  const usedCouriers = listOrderGroups(orders).flatMap(listGroupCouriers);
  const couriers = [settings.lastCourier ?? [], usedCouriers, COMMON_COURIERS].flat();
  return [...new Set(couriers)];
}

/** Returns the stored form of a typed name. A known courier keeps its spelling, and one total. */
export function normalizeCourier(ledger: Ledger, text: string): string {
  const name = normalizeText(text);
  if (name === '') throw new UserFacingError('couriers.errors.nameRequired');
  assertMaxLength(name, MAX_NAME_LENGTH);
  return listCouriers(ledger).find((courier) => foldText(courier) === foldText(name)) ?? name;
}
