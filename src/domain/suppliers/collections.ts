import { ACCOUNT_ENTRY_FIELDS, ACCOUNT_FIELDS } from '../debts/collections';
import type { CollectionDefinition } from '../ledger/CollectionDefinition';
import { allowAbsent, isBoolean, isReference } from '../ledger/fieldRules';
import type { Supplier, SupplierEntry } from './types';

export const SUPPLIERS: CollectionDefinition<Supplier> = {
  fields: ACCOUNT_FIELDS,
  references: {},
  sumAmounts: () => 0,
};

export const SUPPLIER_ENTRIES: CollectionDefinition<SupplierEntry, 'suppliers'> = {
  fields: { ...ACCOUNT_ENTRY_FIELDS, supplierId: isReference, hasVoucher: allowAbsent(isBoolean) },
  references: { supplierId: 'suppliers' },
  sumAmounts: ({ amount }) => amount,
  getGroupKey: ({ supplierId }) => supplierId,
};
