import { getEntries } from '../ledger/ledger';
import type { Ledger } from '../ledger/types';
import { memoizeByReference } from '../memoizeByReference';
import { UserFacingError } from '../UserFacingError';
import type { Customer, DebtEntry } from './types';

export function requireCustomer(ledger: Ledger, customerId: string): Customer {
  const customer = ledger.customers.get(customerId);
  if (customer === undefined) throw new UserFacingError('debts.errors.customerMissing');
  return customer;
}

export function requireEntry(ledger: Ledger, customerId: string, entryId: string): DebtEntry {
  const entry = getEntries(ledger, customerId).find(({ id }) => id === entryId);
  if (entry === undefined) throw new UserFacingError('debts.errors.entryMissing');
  return entry;
}

export function findOpeningEntry(ledger: Ledger, customerId: string): DebtEntry | undefined {
  return getEntries(ledger, customerId).find(({ type }) => type === 'opening');
}

const listLinkedEntries = memoizeByReference((entries: readonly DebtEntry[]): DebtEntry[] =>
  entries.filter((entry) => entry.orderId !== undefined),
);

const indexLinkedEntries = memoizeByReference(
  (entriesByCustomerId: Ledger['entriesByCustomerId']): Map<string | undefined, DebtEntry> =>
    new Map(
      [...entriesByCustomerId.values()]
        .flatMap(listLinkedEntries)
        .map((entry) => [entry.orderId, entry]),
    ),
);

/** Returns the debt that records the order's COD amount. */
export function findLinkedEntry(ledger: Ledger, orderId: string): DebtEntry | undefined {
  return indexLinkedEntries(ledger.entriesByCustomerId).get(orderId);
}
