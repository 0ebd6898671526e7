import { applyChanges } from '../../src/domain/ledger/applyChanges';
import { putRecord } from '../../src/domain/ledger/changes';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { createCustomer, createDebt } from './records';

export function createSupplier(overrides = {}) {
  return createCustomer({
    id: 'supplier1',
    name: 'Vựa gạo Cô Sáu',
    phone: '0900000022',
    ...overrides,
  });
}

/** A purchase of 500.000 on 5 January 2027. */
export function createSupplierEntry(overrides = {}) {
  const { customerId, ...entry } = createDebt();
  return { ...entry, supplierId: 'supplier1', ...overrides };
}

export function createSupplierLedger({
  suppliers = [createSupplier()],
  entries = [createSupplierEntry({ id: 'purchase1' })],
  ledger = EMPTY_LEDGER,
} = {}) {
  return applyChanges(ledger, [
    ...suppliers.map((supplier) => putRecord('suppliers', supplier)),
    ...entries.map((entry) => putRecord('supplierEntries', entry)),
  ]);
}
