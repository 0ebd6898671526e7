import { calculateBalance } from '../debts/balance';
import type { Customer, CustomerSummary, DebtEntry } from '../debts/types';
import { compareText } from '../text';
import { getEntries } from './ledger';
import { updateSortedRecords, type RecordUpdates } from './sortedRecords';
import type { Ledger } from './types';

function compareEntries(left: DebtEntry, right: DebtEntry): number {
  return (
    compareText(left.occurredAt, right.occurredAt) ||
    compareText(left.createdAt, right.createdAt) ||
    compareText(left.id, right.id)
  );
}

function compareSummaries(left: CustomerSummary, right: CustomerSummary): number {
  return (
    right.balance - left.balance ||
    compareText(right.customer.createdAt, left.customer.createdAt) ||
    compareText(left.id, right.id)
  );
}

/** Twice as fast on Hermes as `new Map(map)`, which allocates a pair per key. */
function copyMap<Value>(map: ReadonlyMap<string, Value>): Map<string, Value> {
  const copy = new Map<string, Value>();
  map.forEach((value, key) => copy.set(key, value));
  return copy;
}

function updateCustomers(ledger: Ledger, updates: RecordUpdates<Customer>): Ledger['customers'] {
  if (updates.size === 0) return ledger.customers;
  const customers = copyMap(ledger.customers);
  updates.forEach((customer, id) => {
    if (customer === null) customers.delete(id);
    else customers.set(id, customer);
  });
  return customers;
}

function updateEntries(
  ledger: Ledger,
  updatesByCustomerId: Map<string, RecordUpdates<DebtEntry>>,
): Ledger['entriesByCustomerId'] {
  if (updatesByCustomerId.size === 0) return ledger.entriesByCustomerId;
  const entriesByCustomerId = copyMap(ledger.entriesByCustomerId);
  updatesByCustomerId.forEach((updates, customerId) => {
    const entries = updateSortedRecords(getEntries(ledger, customerId), updates, compareEntries);
    if (entries.length === 0) entriesByCustomerId.delete(customerId);
    else entriesByCustomerId.set(customerId, entries);
  });
  return entriesByCustomerId;
}

function summarizeCustomer(ledger: Ledger, id: string): CustomerSummary | null {
  const customer = ledger.customers.get(id);
  if (customer === undefined) return null;
  const entries = getEntries(ledger, id);
  return {
    id,
    customer,
    balance: calculateBalance(entries),
    lastEntryAt: entries.at(-1)?.occurredAt ?? null,
  };
}

export function applyDebtUpdates(
  ledger: Ledger,
  customerUpdates: RecordUpdates<Customer>,
  entryUpdatesByCustomerId: Map<string, RecordUpdates<DebtEntry>>,
): Pick<Ledger, 'customers' | 'entriesByCustomerId' | 'customerSummaries'> {
  const records = {
    customers: updateCustomers(ledger, customerUpdates),
    entriesByCustomerId: updateEntries(ledger, entryUpdatesByCustomerId),
  };
  const nextLedger = { ...ledger, ...records };
  const changedIds = new Set([...customerUpdates.keys(), ...entryUpdatesByCustomerId.keys()]);
  const summaryUpdates = new Map(
    [...changedIds].map((id) => [id, summarizeCustomer(nextLedger, id)]),
  );
  return {
    ...records,
    customerSummaries: updateSortedRecords(
      ledger.customerSummaries,
      summaryUpdates,
      compareSummaries,
    ),
  };
}
