import { addDays, getStartOfDay, type Day } from '../../calendar';
import type { Ledger } from '../../ledger/types';
import { sumAmounts } from '../../money';
import { sortEntries } from '../lookup';
import { getDebtOverview } from '../overview';
import type { CustomerSummary, DebtEntry } from '../types';

export const AGE_BANDS = ['under30', 'from30To90', 'over90'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

interface AgeBandDebtor {
  readonly summary: CustomerSummary;
  /** The part of the customer's balance that lies in the band. */
  readonly amount: number;
}

export interface AgeBandTotal {
  readonly debtors: readonly AgeBandDebtor[];
  readonly amount: number;
}

/** Payments settle the oldest debt first, so a balance consists of the newest debts. */
function sumUnpaidSince(entries: readonly DebtEntry[], balance: number, start: string): number {
  let debtSum = 0;
  for (let index = entries.length - 1; index >= 0 && debtSum < balance; index--) {
    const entry = entries[index] as DebtEntry;
    if (entry.occurredAt < start) break;
    if (entry.type !== 'payment') debtSum += entry.amount;
  }
  return Math.min(debtSum, balance);
}

function sumBand(debtors: readonly AgeBandDebtor[]): AgeBandTotal {
  return { debtors, amount: sumAmounts(debtors, ({ amount }) => amount) };
}

export function calculateDebtAges(ledger: Ledger, today: Day): Record<AgeBand, AgeBandTotal> {
  const startOfUnder30 = getStartOfDay(addDays(today, -29));
  const startOfUpTo90 = getStartOfDay(addDays(today, -90));
  const under30: AgeBandDebtor[] = [];
  const from30To90: AgeBandDebtor[] = [];
  const over90: AgeBandDebtor[] = [];
  for (const summary of getDebtOverview(ledger).debtorSummaries) {
    const { balance, lastEntryAt } = summary;
    const entries = (lastEntryAt ?? '') < startOfUpTo90 ? [] : sortEntries(summary.entries);
    const amountUnder30 = sumUnpaidSince(entries, balance, startOfUnder30);
    const amountUpTo90 = sumUnpaidSince(entries, balance, startOfUpTo90);
    if (amountUnder30 > 0) under30.push({ summary, amount: amountUnder30 });
    if (amountUpTo90 > amountUnder30)
      from30To90.push({ summary, amount: amountUpTo90 - amountUnder30 });
    if (balance > amountUpTo90) over90.push({ summary, amount: balance - amountUpTo90 });
  }
  return {
    under30: sumBand(under30),
    from30To90: sumBand(from30To90),
    over90: sumBand(over90),
  };
}
