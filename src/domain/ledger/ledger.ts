import type { DebtEntry } from '../debts/types';
import type { Order } from '../orders/types';
import { DEFAULT_SETTINGS } from './settings';
import type { Ledger, LedgerChange } from './types';

export const EMPTY_LEDGER: Ledger = {
  customers: new Map(),
  entriesByCustomerId: new Map(),
  customerSummaries: [],
  orders: [],
  orderCountsByStatus: { pending: 0, shipping: 0, completed: 0, cancelled: 0 },
  taxEstimates: [],
  settings: DEFAULT_SETTINGS,
};

export const NO_ENTRIES: readonly DebtEntry[] = [];

/** Returns the customer's entries, oldest first. */
export function getEntries(ledger: Ledger, customerId: string): readonly DebtEntry[] {
  return ledger.entriesByCustomerId.get(customerId) ?? NO_ENTRIES;
}

export function listAllEntries(ledger: Ledger): DebtEntry[] {
  const allEntries: DebtEntry[] = [];
  ledger.entriesByCustomerId.forEach((entries) =>
    entries.forEach((entry) => allEntries.push(entry)),
  );
  return allEntries;
}

export function findOrder(ledger: Ledger, orderId: string): Order | undefined {
  return ledger.orders.find((order) => order.id === orderId);
}

/** Returns the changes that turn `EMPTY_LEDGER` into `ledger`. */
export function listRecordsAsChanges(ledger: Ledger): LedgerChange[] {
  return [
    { type: 'putSettings', settings: ledger.settings },
    ...[...ledger.customers.values()].map((customer): LedgerChange => ({
      type: 'putCustomer',
      customer,
    })),
    ...listAllEntries(ledger).map((entry): LedgerChange => ({ type: 'putEntry', entry })),
    ...ledger.orders.map((order): LedgerChange => ({ type: 'putOrder', order })),
    ...ledger.taxEstimates.map((taxEstimate): LedgerChange => ({
      type: 'putTaxEstimate',
      taxEstimate,
    })),
  ];
}
