import { getDay, type Day } from '../../calendar';
import { sumAmounts } from '../../money';
import { calculateGoodsValue } from '../../orders/totals';
import { getOrderKey } from '../payouts/lookup';
import { sumPayouts } from '../payouts/payoutAmounts';
import type { PayoutAmounts, PlatformExport } from '../types';
import type { OrderPlan } from './planOrders';
import type { PayoutPlan } from './planPayouts';

/** The amounts are the files' own, whatever the ledger holds. */
export interface ImportSummary {
  readonly orders: {
    readonly newCount: number;
    readonly updatedCount: number;
    readonly unchangedCount: number;
    readonly completedRevenue: number;
  };
  readonly payouts: PayoutAmounts & {
    readonly newCount: number;
    readonly unchangedCount: number;
    /** Payouts whose order is neither in the ledger nor in the files. */
    readonly unmatchedCount: number;
  };
}

export function summarizeImport(
  { fileOrders, knownKeys, newCount, updatedCount, unchangedIds }: OrderPlan,
  { filePayouts, payoutsToStore }: PayoutPlan,
): ImportSummary {
  const completedRevenue = sumAmounts(fileOrders, ({ exported }) =>
    exported.status === 'completed' ? calculateGoodsValue(exported) : 0,
  );
  return {
    orders: { newCount, updatedCount, unchangedCount: unchangedIds.size, completedRevenue },
    payouts: {
      ...sumPayouts(filePayouts),
      newCount: payoutsToStore.length,
      unchangedCount: filePayouts.length - payoutsToStore.length,
      unmatchedCount: filePayouts.filter((payout) => !knownKeys.has(getOrderKey(payout))).length,
    },
  };
}

export function countExportRecords(content: PlatformExport): number {
  return 'orders' in content ? content.orders.length : content.payouts.length;
}

/** Returns the first and last day on which an order was created or a payout was made. */
export function findDayRange(content: PlatformExport): { first: Day; last: Day } | null {
  const isOrders = 'orders' in content;
  const times = isOrders
    ? content.orders.map(({ createdAt }) => createdAt)
    : content.payouts.map(({ day }) => day);
  if (times.length === 0) return null;
  const first = times.reduce((earliest, time) => (time < earliest ? time : earliest));
  const last = times.reduce((latest, time) => (time > latest ? time : latest));
  return isOrders ? { first: getDay(first), last: getDay(last) } : { first, last };
}
