import { createIncrementalSort } from '../incremental';
import { getGroup, listRecords } from '../ledger/records';
import type { Collection, Ledger } from '../ledger/types';
import { memoizeByReference, memoizeByReferences } from '../memoizeByReference';
import { assertSafeInteger } from '../money';
import { normalizePhone } from '../phone';
import { createSearchKey, createSearchMatcher, foldText } from '../search';
import { compareText } from '../text';
import { summarizeEntries } from './balance';
import type { Customer, CustomerSummary, DebtEntry } from './types';

export interface DebtOverview {
  /** A write leaves each at its index, which keeps an incremental sort cheap. */
  readonly unsortedSummaries: readonly CustomerSummary[];
  /** Highest balance first. */
  readonly summaries: readonly CustomerSummary[];
  readonly debtorSummaries: readonly CustomerSummary[];
  /** The sum of positive balances: an overpayment offsets nobody else's debt. */
  readonly totalOutstanding: number;
}

const listCustomerRecords = memoizeByReference(listRecords<Customer>);

let previousSummaries: readonly CustomerSummary[] = [];

/** Reuses the previous call's unchanged summaries by index, which is faster than a cache lookup. */
function summarizeCustomers(
  customers: Collection<Customer>,
  debtEntries: Collection<DebtEntry>,
): readonly CustomerSummary[] {
  previousSummaries = listCustomerRecords(customers).map((customer, index) => {
    const previous = previousSummaries[index];
    const entries = getGroup(debtEntries, customer.id);
    if (previous?.customer === customer && previous.entries === entries) return previous;
    return { id: customer.id, customer, entries, ...summarizeEntries(entries) };
  });
  return previousSummaries;
}

const sortByBalance = createIncrementalSort<CustomerSummary>(
  (left, right) =>
    right.balance - left.balance ||
    compareText(right.customer.createdAt, left.customer.createdAt) ||
    compareText(left.id, right.id),
);

const summarizeDebts = memoizeByReferences(
  (customers: Collection<Customer>, entries: Collection<DebtEntry>): DebtOverview => {
    const unsortedSummaries = summarizeCustomers(customers, entries);
    const summaries = sortByBalance(unsortedSummaries);
    let debtorCount = 0;
    let totalOutstanding = 0;
    for (const { balance } of summaries) {
      if (balance <= 0) break;
      debtorCount++;
      totalOutstanding += balance;
    }
    // The sum only grows, so checking it checks every step.
    assertSafeInteger(totalOutstanding);
    const debtorSummaries = summaries.slice(0, debtorCount);
    return { unsortedSummaries, summaries, debtorSummaries, totalOutstanding };
  },
);

export function getDebtOverview(ledger: Ledger): DebtOverview {
  return summarizeDebts(ledger.customers, ledger.debtEntries);
}

export const getCustomerSearchKey = memoizeByReference((customer: Customer): string =>
  createSearchKey([customer.name], customer.phone),
);

export function createCustomerMatcher(query: string): (summary: CustomerSummary) => boolean {
  const isMatch = createSearchMatcher(query);
  return ({ customer }) => isMatch(getCustomerSearchKey(customer));
}

export function searchCustomers(
  summaries: readonly CustomerSummary[],
  query: string,
): readonly CustomerSummary[] {
  return query.trim() === '' ? summaries : summaries.filter(createCustomerMatcher(query));
}

export const getFoldedName = memoizeByReference((customer: Customer): string =>
  foldText(customer.name),
);

/** Returns the customers with this phone, then those with this name, ignoring accents and case. */
export function findSimilarCustomers(ledger: Ledger, name: string, phone: string): Customer[] {
  const foldedName = foldText(name);
  const normalizedPhone = normalizePhone(phone);
  const phoneMatches: Customer[] = [];
  const nameMatches: Customer[] = [];
  listRecords(ledger.customers).forEach((customer) => {
    if (normalizedPhone !== '' && customer.phone === normalizedPhone) phoneMatches.push(customer);
    else if (getFoldedName(customer) === foldedName) nameMatches.push(customer);
  });
  return [...phoneMatches, ...nameMatches];
}
