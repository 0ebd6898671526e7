import type { InstantRange } from '../../calendar';
import type { DerivedExpense } from '../../cash/DerivedExpense';
import type { Ledger } from '../../ledger/types';
import { getOrderRevenue } from '../../orders/revenue';
import type { Order } from '../../orders/types';
import type { Payout } from '../types';
import { listOrderPayouts, listPayoutMatches } from './lookup';
import { sumPayouts } from './payoutAmounts';

export interface PlatformFee extends DerivedExpense {
  readonly channel: Payout['channel'];
}

/**
 * Returns the goods value less the payouts and the withheld tax. It is negative when the platform
 * paid more than the goods value. A cancelled order has no goods value, so its fee is what the
 * platform took back beyond what it paid, and 0 until the refund is imported.
 */
export function calculatePlatformFee(order: Order, payouts: readonly Payout[]): number {
  const { amount, withheldVat, withheldPit } = sumPayouts(payouts);
  const settledAmount = amount + withheldVat + withheldPit;
  if (order.status === 'cancelled') return Math.max(0 - settledAmount, 0);
  return getOrderRevenue(order) - settledAmount;
}

/** Returns each order's fee on the day of its last payout. `id` is the order's. */
export function listPlatformFees(ledger: Ledger, range: InstantRange): PlatformFee[] {
  const fees: PlatformFee[] = [];
  for (const { payout, order } of listPayoutMatches(ledger, range)) {
    const payouts = listOrderPayouts(ledger, payout);
    if (order === undefined || payouts.at(-1) !== payout) continue;
    const amount = calculatePlatformFee(order, payouts);
    if (amount === 0) continue;
    const { channel, day } = payout;
    const description = { key: `payouts.feeOf.${channel}`, values: { code: order.code } } as const;
    fees.push({ id: order.id, day, amount, channel, description });
  }
  return fees;
}
