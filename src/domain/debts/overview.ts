import type { Day, Instant } from '../calendar';
import { getEntries } from '../ledger/ledger';
import type { Ledger } from '../ledger/types';
import { memoizeByReference } from '../memoizeByReference';
import { sumAmounts } from '../money';
import { normalizePhone } from '../phone';
import { createSearchKey, createSearchMatcher, foldText } from '../search';
import { compareText } from '../text';
import { calculateBalance } from './balance';
import type { Customer } from './types';

export interface CustomerSummary {
  readonly customer: Customer;
  readonly balance: number;
  readonly lastEntryAt: Instant | null;
}

export interface DebtOverview {
  /** Highest balance first. */
  readonly summaries: readonly CustomerSummary[];
  readonly debtorSummaries: readonly CustomerSummary[];
  /** The sum of positive balances: an overpayment offsets nobody else's debt. */
  readonly totalOutstanding: number;
}

function compareSummaries(left: CustomerSummary, right: CustomerSummary): number {
  return (
    right.balance - left.balance ||
    compareText(right.customer.createdAt, left.customer.createdAt) ||
    compareText(left.customer.id, right.customer.id)
  );
}

export const getDebtOverview = memoizeByReference((ledger: Ledger): DebtOverview => {
  const summaries: CustomerSummary[] = [];
  ledger.customers.forEach((customer) => {
    const entries = getEntries(ledger, customer.id);
    const lastEntryAt = entries[entries.length - 1]?.occurredAt ?? null;
    summaries.push({ customer, balance: calculateBalance(entries), lastEntryAt });
  });
  summaries.sort(compareSummaries);
  const debtorSummaries = summaries.filter(({ balance }) => balance > 0);
  const totalOutstanding = sumAmounts(debtorSummaries, ({ balance }) => balance);
  return { summaries, debtorSummaries, totalOutstanding };
});

export const getCustomerSearchKey = memoizeByReference((customer: Customer): string =>
  createSearchKey([customer.name], customer.phone),
);

export function searchCustomers(
  summaries: readonly CustomerSummary[],
  query: string,
): readonly CustomerSummary[] {
  if (query.trim() === '') return summaries;
  const isMatch = createSearchMatcher(query);
  return summaries.filter(({ customer }) => isMatch(getCustomerSearchKey(customer)));
}

/** Returns the debtors whose promised day is today or earlier. */
export function listDueCustomers(overview: DebtOverview, today: Day): CustomerSummary[] {
  return overview.debtorSummaries.filter(
    ({ customer }) => customer.dueDay !== undefined && customer.dueDay <= today,
  );
}

const getFoldedName = memoizeByReference((customer: Customer): string => foldText(customer.name));

/** Returns the customers with this phone, then those with this name, ignoring accents and case. */
export function findSimilarCustomers(ledger: Ledger, name: string, phone: string): Customer[] {
  const foldedName = foldText(name);
  const normalizedPhone = normalizePhone(phone);
  const phoneMatches: Customer[] = [];
  const nameMatches: Customer[] = [];
  ledger.customers.forEach((customer) => {
    if (normalizedPhone !== '' && customer.phone === normalizedPhone) phoneMatches.push(customer);
    else if (getFoldedName(customer) === foldedName) nameMatches.push(customer);
  });
  return [...phoneMatches, ...nameMatches];
}
