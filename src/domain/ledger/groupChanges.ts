import type { Customer, DebtEntry } from '../debts/types';
import type { Order } from '../orders/types';
import type { TaxEstimate } from '../tax/types';
import type { Settings } from './settings';
import type { RecordUpdates } from './sortedRecords';
import type { LedgerChange } from './types';

interface LedgerUpdates {
  readonly customers: RecordUpdates<Customer>;
  readonly entriesByCustomerId: Map<string, RecordUpdates<DebtEntry>>;
  readonly orders: RecordUpdates<Order>;
  readonly taxEstimates: RecordUpdates<TaxEstimate>;
  settings: Settings | null;
}

function getEntryUpdates(updates: LedgerUpdates, customerId: string): RecordUpdates<DebtEntry> {
  let entryUpdates = updates.entriesByCustomerId.get(customerId);
  if (entryUpdates === undefined) {
    entryUpdates = new Map();
    updates.entriesByCustomerId.set(customerId, entryUpdates);
  }
  return entryUpdates;
}

/** Groups `changes` by collection, keeping the last change of each record. */
export function groupChanges(changes: readonly LedgerChange[]): LedgerUpdates {
  const updates: LedgerUpdates = {
    customers: new Map(),
    entriesByCustomerId: new Map(),
    orders: new Map(),
    taxEstimates: new Map(),
    settings: null,
  };
  for (const change of changes) {
    switch (change.type) {
      case 'putEntry':
        getEntryUpdates(updates, change.entry.customerId).set(change.entry.id, change.entry);
        break;
      case 'deleteEntry':
        getEntryUpdates(updates, change.customerId).set(change.id, null);
        break;
      case 'putCustomer':
        updates.customers.set(change.customer.id, change.customer);
        break;
      case 'deleteCustomer':
        updates.customers.set(change.id, null);
        break;
      case 'putOrder':
        updates.orders.set(change.order.id, change.order);
        break;
      case 'deleteOrder':
        updates.orders.set(change.id, null);
        break;
      case 'putTaxEstimate':
        updates.taxEstimates.set(change.taxEstimate.id, change.taxEstimate);
        break;
      case 'deleteTaxEstimate':
        updates.taxEstimates.set(change.id, null);
        break;
      case 'putSettings':
        updates.settings = change.settings;
        break;
      default:
        throw new TypeError(`Change ${JSON.stringify(change satisfies never)} has no known type`);
    }
  }
  return updates;
}
