import type { InstantRange } from '../../calendar';
import { createIncrementalFilter } from '../../incremental';
import type { Ledger } from '../../ledger/types';
import { addAmounts } from '../../money';
import { getDebtOverview } from '../overview';
import { getEntryKind, type CustomerSummary, type DebtEntry } from '../types';

export interface DebtFlow {
  /** Excludes opening balances. */
  readonly newDebt: number;
  /** Excludes write-offs. */
  readonly collected: number;
}

export function summarizeFlow(entries: readonly DebtEntry[]): DebtFlow {
  let newDebt = 0;
  let collected = 0;
  for (const entry of entries) {
    const kind = getEntryKind(entry);
    if (kind === 'debt') newDebt = addAmounts(newDebt, entry.amount);
    if (kind === 'payment') collected = addAmounts(collected, entry.amount);
  }
  return { newDebt, collected };
}

const selectActiveSince = createIncrementalFilter<CustomerSummary>(
  (start) =>
    ({ lastEntryAt }) =>
      lastEntryAt !== null && lastEntryAt >= start,
);

/** For today's flow, which the overview shows before `entriesByMonth` is built. */
export function calculateDebtFlow(ledger: Ledger, { start, end }: InstantRange): DebtFlow {
  const entriesInRange: DebtEntry[] = [];
  for (const { entries } of selectActiveSince(getDebtOverview(ledger).unsortedSummaries, start)) {
    entries.forEach((entry) => {
      if (entry.occurredAt >= start && entry.occurredAt < end) entriesInRange.push(entry);
    });
  }
  return summarizeFlow(entriesInRange);
}
