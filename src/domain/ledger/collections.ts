import { CASH_ENTRIES } from '../cash/collections';
import { COD_RECEIPTS } from '../couriers/collections';
import { CUSTOMERS, DEBT_ENTRIES } from '../debts/collections';
import { PAYOUTS } from '../marketplace/collections';
import { ORDERS } from '../orders/collections';
import { SUPPLIER_ENTRIES, SUPPLIERS } from '../suppliers/collections';
import { TAX_ESTIMATES, TAX_YEARS } from '../tax/collections';
import type { CollectionDefinition, LedgerRecord } from './CollectionDefinition';

/**
 * Every kind of record. Apply, undo, compaction, counts, backup and restore loop over this table.
 * The compiler asks vi.json for each kind's text under `collections` and `fields`.
 */
const COLLECTIONS = {
  customers: CUSTOMERS,
  debtEntries: DEBT_ENTRIES,
  suppliers: SUPPLIERS,
  supplierEntries: SUPPLIER_ENTRIES,
  orders: ORDERS,
  codReceipts: COD_RECEIPTS,
  payouts: PAYOUTS,
  cashEntries: CASH_ENTRIES,
  taxYears: TAX_YEARS,
  taxEstimates: TAX_ESTIMATES,
};

export type CollectionName = keyof typeof COLLECTIONS;

export type RecordOf<Name extends CollectionName> = Parameters<
  (typeof COLLECTIONS)[Name]['sumAmounts']
>[0];

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function isCollectionName(name: unknown): name is CollectionName {
  return COLLECTION_NAMES.includes(name as CollectionName);
}

/** Returns the definition without its record type, for code that serves every kind. */
export function getDefinition(
  name: CollectionName,
): CollectionDefinition<LedgerRecord, CollectionName> {
  return COLLECTIONS[name];
}
