import { getMonth, type Day } from '../calendar';
import { getSpanRange } from '../cash/months';
import { summarizeEntries } from '../debts/balance';
import type { EntryType } from '../debts/types';
import { getGroup, listRecords } from '../ledger/records';
import type { Ledger } from '../ledger/types';
import { sumAmounts } from '../money';
import { createSearchKey, createSearchMatcher, foldText } from '../search';
import { compareText } from '../text';
import { listSupplierEntriesInRange } from './lookup';
import type { SupplierSummary } from './types';

export interface SupplierOverview {
  /** Highest balance first. */
  readonly summaries: readonly SupplierSummary[];
  readonly creditorCount: number;
  /** The sum of positive balances: an overpayment offsets nothing owed to another supplier. */
  readonly totalOwed: number;
  readonly monthPurchases: number;
  readonly monthPayments: number;
}

function compareSummaries(left: SupplierSummary, right: SupplierSummary): number {
  return (
    right.balance - left.balance ||
    compareText(foldText(left.supplier.name), foldText(right.supplier.name)) ||
    compareText(left.supplier.id, right.supplier.id)
  );
}

export function getSupplierOverview(ledger: Ledger, today: Day): SupplierOverview {
  const summaries = listRecords(ledger.suppliers)
    .map((supplier) => ({
      supplier,
      ...summarizeEntries(getGroup(ledger.supplierEntries, supplier.id)),
    }))
    .sort(compareSummaries);
  const creditors = summaries.filter(({ balance }) => balance > 0);
  const monthRange = getSpanRange({ firstMonth: getMonth(today), monthCount: 1 });
  const sumMonthEntries = (type: EntryType): number =>
    sumAmounts(listSupplierEntriesInRange(ledger, type, monthRange), ({ amount }) => amount);
  return {
    summaries,
    creditorCount: creditors.length,
    totalOwed: sumAmounts(creditors, ({ balance }) => balance),
    monthPurchases: sumMonthEntries('debt'),
    monthPayments: sumMonthEntries('payment'),
  };
}

export function searchSuppliers(
  summaries: readonly SupplierSummary[],
  query: string,
): readonly SupplierSummary[] {
  if (query.trim() === '') return summaries;
  const isMatch = createSearchMatcher(query);
  return summaries.filter(({ supplier }) =>
    isMatch(createSearchKey([supplier.name], supplier.phone)),
  );
}
