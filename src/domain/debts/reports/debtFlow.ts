import type { Instant, InstantRange } from '../../calendar';
import { createIncrementalFilter } from '../../incremental';
import type { Ledger } from '../../ledger/types';
import { addAmounts } from '../../money';
import { sortEntries } from '../lookup';
import { getDebtOverview } from '../overview';
import { getEntryKind, type CustomerSummary, type DebtEntry } from '../types';

export interface DebtFlow {
  /** Excludes opening balances. */
  readonly newDebt: number;
  /** Excludes write-offs. */
  readonly collected: number;
}

/**
 * Returns one list for each of `ranges`, which follow each other without a gap. Walks each
 * customer's entries from the newest, so recent ranges cost little.
 */
export function listEntriesByRange(
  ledger: Ledger,
  ranges: readonly InstantRange[],
  isListed: (entry: DebtEntry) => boolean = () => true,
): DebtEntry[][] {
  const lists = ranges.map((): DebtEntry[] => []);
  const starts = ranges.map((range) => range.start);
  const [start = ''] = starts;
  const end = ranges.at(-1)?.end ?? '';
  for (const { entries: group, lastEntryAt } of getDebtOverview(ledger).unsortedSummaries) {
    if (lastEntryAt === null || lastEntryAt < start) continue;
    const entries = sortEntries(group);
    let rangeIndex = ranges.length - 1;
    for (let index = entries.length - 1; index >= 0; index--) {
      const entry = entries[index] as DebtEntry;
      const { occurredAt } = entry;
      if (occurredAt < start) break;
      if (!isListed(entry) || occurredAt >= end) continue;
      while (occurredAt < (starts[rangeIndex] as Instant)) rangeIndex--;
      lists[rangeIndex]?.push(entry);
    }
  }
  return lists;
}

function summarizeFlow(entries: readonly DebtEntry[]): DebtFlow {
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

/** For a day or so. It sorts no history, which would be most of the time that a write takes. */
export function calculateDebtFlow(ledger: Ledger, { start, end }: InstantRange): DebtFlow {
  const entriesInRange: DebtEntry[] = [];
  for (const { entries } of selectActiveSince(getDebtOverview(ledger).unsortedSummaries, start)) {
    entries.forEach((entry) => {
      if (entry.occurredAt >= start && entry.occurredAt < end) entriesInRange.push(entry);
    });
  }
  return summarizeFlow(entriesInRange);
}

/** `ranges` must follow each other without a gap. */
export function calculateDebtFlows(ledger: Ledger, ranges: readonly InstantRange[]): DebtFlow[] {
  return listEntriesByRange(ledger, ranges).map(summarizeFlow);
}
