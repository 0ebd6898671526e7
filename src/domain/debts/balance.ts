import type { Instant } from '../calendar';
import { getGroup } from '../ledger/records';
import type { Ledger, RecordGroup } from '../ledger/types';
import { memoizeByReference } from '../memoizeByReference';
import { assertSafeInteger } from '../money';
import type { DebtEntry } from './types';

export function getSignedAmount(entry: Pick<DebtEntry, 'type' | 'amount'>): number {
  return entry.type === 'payment' ? -entry.amount : entry.amount;
}

type BalanceEntry = Pick<DebtEntry, 'type' | 'amount' | 'occurredAt'>;

export interface AccountSummary {
  /** The sum of debt and opening amounts minus the sum of payment amounts. */
  readonly balance: number;
  readonly lastEntryAt: Instant | null;
}

export const summarizeEntries = memoizeByReference(
  (entries: RecordGroup<BalanceEntry>): AccountSummary => {
    let charged = 0;
    let paid = 0;
    let lastEntryAt = '';
    entries.forEach(({ type, amount, occurredAt }) => {
      if (type === 'payment') paid += amount;
      else charged += amount;
      if (occurredAt > lastEntryAt) lastEntryAt = occurredAt;
    });
    // Both sums only grow, so checking their total checks every step.
    assertSafeInteger(charged + paid);
    return { balance: charged - paid, lastEntryAt: lastEntryAt || null };
  },
);

export function getCustomerBalance(ledger: Ledger, customerId: string): number {
  return summarizeEntries(getGroup(ledger.debtEntries, customerId)).balance;
}
