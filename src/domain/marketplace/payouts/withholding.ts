import type { InstantRange } from '../../calendar';
import type { Ledger } from '../../ledger/types';
import type { Order } from '../../orders/types';
import type { Payout } from '../types';
import { listOrderPayouts, listPayoutMatches } from './lookup';
import { sumPayouts } from './payoutAmounts';

export interface RecordedWithholding {
  readonly withheldVat: number;
  readonly withheldPit: number;
  /** Those of the completed orders that have a payout, and so need no estimate. */
  readonly coveredOrders: readonly Order[];
  /** Payouts in the range whose order is not in the ledger, so that its revenue is unknown. */
  readonly unmatchedPayouts: readonly Payout[];
}

/**
 * Returns the tax that income files show as withheld for a range. `completedOrders` are the orders
 * completed in it. A completed order's tax belongs to the range of its revenue, whenever it was
 * paid. Any other payout counts on its own day.
 */
export function getRecordedWithholding(
  ledger: Ledger,
  range: InstantRange,
  completedOrders: readonly Order[],
): RecordedWithholding {
  const coveredOrders: Order[] = [];
  const payouts: Payout[] = [];
  for (const order of completedOrders) {
    const orderPayouts = listOrderPayouts(ledger, order);
    if (orderPayouts.length === 0) continue;
    coveredOrders.push(order);
    payouts.push(...orderPayouts);
  }
  const unmatchedPayouts: Payout[] = [];
  for (const { payout, order } of listPayoutMatches(ledger, range)) {
    if (order === undefined) unmatchedPayouts.push(payout);
    if (order?.status !== 'completed') payouts.push(payout);
  }
  const { withheldVat, withheldPit } = sumPayouts(payouts);
  return { withheldVat, withheldPit, coveredOrders, unmatchedPayouts };
}
