import { isInRange, type InstantRange } from '../../calendar';
import type { Ledger } from '../../ledger/types';
import { sumAmounts } from '../../money';
import { sortEntries } from '../lookup';
import { getDebtOverview } from '../overview';
import { getEntryKind, type DebtEntry, type EntryKind } from '../types';

export interface DebtFlow {
  /** Excludes opening balances. */
  readonly newDebt: number;
  /** Excludes write-offs. */
  readonly collected: number;
}

/** Walks each customer's entries from the newest, so a recent range costs little. */
export function listEntriesInRange(ledger: Ledger, { start, end }: InstantRange): DebtEntry[] {
  const entriesInRange: DebtEntry[] = [];
  getDebtOverview(ledger).summaries.forEach(({ entries: group, lastEntryAt }) => {
    if (lastEntryAt === null || lastEntryAt < start) return;
    const entries = sortEntries(group);
    for (let index = entries.length - 1; index >= 0; index--) {
      const entry = entries[index] as DebtEntry;
      if (entry.occurredAt < start) break;
      if (entry.occurredAt < end) entriesInRange.push(entry);
    }
  });
  return entriesInRange;
}

function sumKind(entries: readonly DebtEntry[], kind: EntryKind): number {
  return sumAmounts(entries, (entry) => (getEntryKind(entry) === kind ? entry.amount : 0));
}

function summarizeFlow(entries: readonly DebtEntry[]): DebtFlow {
  return { newDebt: sumKind(entries, 'debt'), collected: sumKind(entries, 'payment') };
}

/** For a day or so. It sorts no history, which would be most of the time that a write takes. */
export function calculateDebtFlow(ledger: Ledger, { start, end }: InstantRange): DebtFlow {
  const entriesInRange: DebtEntry[] = [];
  for (const { entries, lastEntryAt } of getDebtOverview(ledger).summaries) {
    if (lastEntryAt === null || lastEntryAt < start) continue;
    entries.forEach((entry) => {
      if (entry.occurredAt >= start && entry.occurredAt < end) entriesInRange.push(entry);
    });
  }
  return summarizeFlow(entriesInRange);
}

/** `ranges` must be in chronological order. */
export function calculateDebtFlows(ledger: Ledger, ranges: readonly InstantRange[]): DebtFlow[] {
  const span = { start: ranges[0]?.start ?? '', end: ranges.at(-1)?.end ?? '' };
  const entries = listEntriesInRange(ledger, span);
  return ranges.map((range) =>
    summarizeFlow(entries.filter((entry) => isInRange(entry.occurredAt, range))),
  );
}
