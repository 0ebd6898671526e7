import { calculateBalance } from '../debts/balance';
import type { Customer, CustomerSummary, DebtEntry } from '../debts/types';
import { getOrderNumber } from '../orders/orderCode';
import type { Order } from '../orders/types';
import type { TaxEstimate } from '../tax/types';
import { compareText } from '../text';
import { groupChanges } from './groupChanges';
import { getEntries } from './ledger';
import { putSortedRecord, updateSortedRecords, type RecordUpdates } from './sortedRecords';
import type { Ledger, LedgerChange } from './types';

// Each comparator is a total order, so replaying a log gives the order that memory had.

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

function compareOrders(left: Order, right: Order): number {
  return (
    compareText(right.createdAt, left.createdAt) ||
    getOrderNumber(right.code) - getOrderNumber(left.code) ||
    compareText(right.id, left.id)
  );
}

function compareTaxEstimates(left: TaxEstimate, right: TaxEstimate): number {
  return compareText(right.createdAt, left.createdAt) || compareText(right.id, left.id);
}

function updateCustomers(ledger: Ledger, updates: RecordUpdates<Customer>): Ledger['customers'] {
  if (updates.size === 0) return ledger.customers;
  const customers = new Map(ledger.customers);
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
  const entriesByCustomerId = new Map(ledger.entriesByCustomerId);
  updatesByCustomerId.forEach((updates, customerId) => {
    const entries = updateSortedRecords(getEntries(ledger, customerId), updates, compareEntries);
    if (entries.length === 0) entriesByCustomerId.delete(customerId);
    else entriesByCustomerId.set(customerId, entries);
  });
  return entriesByCustomerId;
}

function updateOrders(ledger: Ledger, updates: RecordUpdates<Order>): Ledger['orders'] {
  const [order] = updates.values();
  // An order's sort key never changes, so its earlier version needs no search by id.
  if (order && updates.size === 1) return putSortedRecord(ledger.orders, order, compareOrders);
  return updateSortedRecords(ledger.orders, updates, compareOrders);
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

/** Returns a new ledger that shares every untouched collection and record with `ledger`. */
export function applyChanges(ledger: Ledger, changes: readonly LedgerChange[]): Ledger {
  const updates = groupChanges(changes);
  const nextLedger = {
    ...ledger,
    customers: updateCustomers(ledger, updates.customers),
    entriesByCustomerId: updateEntries(ledger, updates.entriesByCustomerId),
    orders: updateOrders(ledger, updates.orders),
    taxEstimates: updateSortedRecords(
      ledger.taxEstimates,
      updates.taxEstimates,
      compareTaxEstimates,
    ),
    settings: updates.settings ?? ledger.settings,
  };
  const changedIds = new Set([...updates.customers.keys(), ...updates.entriesByCustomerId.keys()]);
  const summaryUpdates = new Map(
    [...changedIds].map((id) => [id, summarizeCustomer(nextLedger, id)]),
  );
  return {
    ...nextLedger,
    customerSummaries: updateSortedRecords(
      ledger.customerSummaries,
      summaryUpdates,
      compareSummaries,
    ),
  };
}
