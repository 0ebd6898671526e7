import type { Instant } from '../calendar';
import { createIncrementalSort } from '../incremental';
import { filterUpTo } from '../lists';
import { memoizeByReference } from '../memoizeByReference';
import { findPhone, formatPhone } from '../phone';
import { compareText, normalizeText } from '../text';
import { sortEntries } from './lookup';
import { createCustomerMatcher, getFoldedName, type DebtOverview } from './overview';
import type { CustomerSummary, DebtEntry } from './types';

export const CUSTOMER_SORT_KEYS = ['balance', 'recent', 'name', 'oldestDebt'] as const;
export type CustomerSortKey = (typeof CUSTOMER_SORT_KEYS)[number];

const END_OF_TIME: Instant = '9999-12-31T23:59:59.999Z';

/** Payments settle the oldest debt first, so a balance consists of the newest debts. */
const getOldestUnpaidAt = memoizeByReference(({ entries, balance }: CustomerSummary): Instant => {
  if (balance <= 0) return END_OF_TIME;
  const history = sortEntries(entries);
  let unpaidAmount = balance;
  for (let index = history.length - 1; index >= 0; index--) {
    const { type, amount, occurredAt } = history[index] as DebtEntry;
    if (type !== 'payment') unpaidAmount -= amount;
    if (unpaidAmount <= 0) return occurredAt;
  }
  return END_OF_TIME;
});

function getLastActivityAt({ customer, lastEntryAt }: CustomerSummary): Instant {
  return lastEntryAt ?? customer.createdAt;
}

function compareNames(left: CustomerSummary, right: CustomerSummary): number {
  return (
    compareText(getFoldedName(left.customer), getFoldedName(right.customer)) ||
    compareText(left.id, right.id)
  );
}

const SORTS = {
  name: createIncrementalSort(compareNames),
  recent: createIncrementalSort<CustomerSummary>(
    (left, right) =>
      compareText(getLastActivityAt(right), getLastActivityAt(left)) || compareNames(left, right),
  ),
  oldestDebt: createIncrementalSort<CustomerSummary>(
    (left, right) =>
      compareText(getOldestUnpaidAt(left), getOldestUnpaidAt(right)) || compareNames(left, right),
  ),
};

interface CustomerListOptions {
  readonly sortKey: CustomerSortKey;
  readonly isOwingOnly: boolean;
  readonly query: string;
}

/** A search ignores `isOwingOnly`: hiding a customer of the same name could misdirect an entry. */
export function listCustomers(
  overview: DebtOverview,
  { sortKey, isOwingOnly, query }: CustomerListOptions,
  limit = Infinity,
): readonly CustomerSummary[] {
  const summaries =
    sortKey === 'balance' ? overview.summaries : SORTS[sortKey](overview.unsortedSummaries);
  if (query.trim() === '') {
    return filterUpTo(summaries, limit, ({ balance }) => balance > 0 || !isOwingOnly);
  }
  const isMatch = createCustomerMatcher(query);
  const debtors = filterUpTo(summaries, limit, (row) => row.balance > 0 && isMatch(row));
  return debtors.concat(
    filterUpTo(summaries, limit - debtors.length, (row) => row.balance <= 0 && isMatch(row)),
  );
}

/** Reads a search as a new customer. `name` is blank when the search has no letter. */
export function parseNewCustomer(query: string): { name: string; phone: string } {
  const match = findPhone(query);
  const text = normalizeText(match ? `${match.textBefore} ${match.textAfter}` : query);
  const phone = formatPhone(match?.phone ?? '');
  if (/^[\d\s().+-]*$/.test(text)) return { name: '', phone: phone || text };
  // The search field does not capitalize as the name field does.
  const words = text.split(/\s+/).map((word) => word.charAt(0).toUpperCase() + word.slice(1));
  return { name: words.join(' '), phone };
}
