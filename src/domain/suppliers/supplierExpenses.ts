import { getDay, type InstantRange } from '../calendar';
import type { DerivedExpense } from '../cash/DerivedExpense';
import type { Ledger } from '../ledger/types';
import { listSupplierEntriesInRange, requireSupplier } from './lookup';

/**
 * Returns each purchase on credit, on the day of the purchase. `id` is the entry's. A payment only
 * settles a cost that is already counted, and an opening balance predates the book.
 */
export function listSupplierPurchases(
  ledger: Ledger,
  range: InstantRange,
): (DerivedExpense & { readonly hasVoucher: boolean })[] {
  return listSupplierEntriesInRange(ledger, 'debt', range).map(
    ({ id, supplierId, occurredAt, amount, note, hasVoucher = false }) => ({
      id,
      day: getDay(occurredAt),
      amount,
      hasVoucher,
      description: {
        key: note === '' ? 'suppliers.expense.purchase' : 'suppliers.expense.purchaseWithNote',
        values: { name: requireSupplier(ledger, supplierId).name, note },
      },
    }),
  );
}
