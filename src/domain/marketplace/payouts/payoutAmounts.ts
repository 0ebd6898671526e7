import { addAmounts } from '../../money';
import type { ExportedPayout, PayoutAmounts } from '../types';

export function sumPayouts(payouts: readonly PayoutAmounts[]): PayoutAmounts {
  const sums = { amount: 0, withheldVat: 0, withheldPit: 0 };
  for (const { amount, withheldVat, withheldPit } of payouts) {
    sums.amount = addAmounts(sums.amount, amount);
    sums.withheldVat = addAmounts(sums.withheldVat, withheldVat);
    sums.withheldPit = addAmounts(sums.withheldPit, withheldPit);
  }
  return sums;
}

/** Identifies a payout within one channel. */
export function getPayoutKey({ externalId, day }: ExportedPayout): string {
  return `${externalId}/${day}`;
}

/**
 * Of two files' amounts for one payout, returns those that sum more rows. The amounts break a tie,
 * so that the order of the files has no effect. Returns `left` when both are equal.
 */
export function selectMoreCompletePayout(
  left: ExportedPayout,
  right: ExportedPayout,
): ExportedPayout {
  const lead =
    (right.rowCount ?? 1) - (left.rowCount ?? 1) ||
    right.amount - left.amount ||
    right.withheldVat - left.withheldVat ||
    right.withheldPit - left.withheldPit;
  return lead > 0 ? right : left;
}
