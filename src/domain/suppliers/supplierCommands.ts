import { getDay, type Day, type Instant } from '../calendar';
import { buildCustomer, type CustomerInput } from '../debts/customerCommands';
import { normalizeDetails } from '../debts/customerDetails';
import { setPromise, updatePromise } from '../debts/duePromise';
import type { EntryInput } from '../debts/entryCommands';
import { buildAccountEntry, editEntry, moveOpeningBack, reviseOpening } from '../debts/entryFields';
import { compareEntries } from '../debts/entryOrder';
import { listEntryChanges } from '../debts/reviseAccount';
import type { EntryType } from '../debts/types';
import { deleteRecord, putRecord } from '../ledger/changes';
import type { CommandContext, Ledger, LedgerChange } from '../ledger/types';
import { UserFacingError } from '../UserFacingError';
import {
  getSupplierBalance,
  getSupplierEntries,
  requireSupplier,
  requireSupplierEntry,
} from './lookup';
import type { Supplier, SupplierEntry } from './types';

interface SupplierInput extends CustomerInput {
  /** The supplier to edit. Without it, the command adds one. */
  readonly supplierId?: string;
}

export interface SupplierEntryInput extends EntryInput {
  readonly supplierId: string;
  /** The entry to edit, which keeps its type. Without it, the command adds one. */
  readonly entryId?: string;
  readonly kind: EntryType;
  /** Ignored unless the entry is a purchase. */
  readonly hasVoucher: boolean;
}

/** Stores `supplier` with `revisedEntries` as its whole history, and keeps the due day true. */
function reviseSupplier(
  ledger: Ledger,
  supplier: Supplier,
  revisedEntries: readonly SupplierEntry[],
  now: Instant,
): LedgerChange[] {
  const previousEntries = getSupplierEntries(ledger, supplier.id);
  const entries = [...revisedEntries].sort(compareEntries);
  const revisedSupplier = updatePromise(supplier, previousEntries, entries);
  return [
    putRecord('suppliers', { ...revisedSupplier, updatedAt: now }),
    ...listEntryChanges('supplierEntries', previousEntries, entries),
  ];
}

export function saveSupplier(
  ledger: Ledger,
  input: SupplierInput,
  context: CommandContext,
): LedgerChange[] {
  const supplier =
    input.supplierId === undefined
      ? buildCustomer(input, context)
      : { ...requireSupplier(ledger, input.supplierId), ...normalizeDetails(input) };
  const supplierId = supplier.id;
  const previousEntries = getSupplierEntries(ledger, supplierId);
  const entries = reviseOpening(previousEntries, { supplierId }, input, context);
  return reviseSupplier(ledger, supplier, entries, context.now);
}

export function deleteSupplier(ledger: Ledger, supplierId: string): LedgerChange[] {
  const supplier = requireSupplier(ledger, supplierId);
  return [
    ...listEntryChanges('supplierEntries', getSupplierEntries(ledger, supplierId), []),
    deleteRecord('suppliers', supplier),
  ];
}

export function saveSupplierEntry(
  ledger: Ledger,
  input: SupplierEntryInput,
  context: CommandContext,
): LedgerChange[] {
  const { entryId, hasVoucher, shouldMoveOpening } = input;
  const { now } = context;
  const previousEntry = entryId === undefined ? undefined : requireSupplierEntry(ledger, entryId);
  const supplier = requireSupplier(ledger, previousEntry?.supplierId ?? input.supplierId);
  const otherEntries = getSupplierEntries(ledger, supplier.id).filter(({ id }) => id !== entryId);
  const entry = previousEntry
    ? editEntry(previousEntry, input, otherEntries, now)
    : { ...buildAccountEntry(input, otherEntries, context), supplierId: supplier.id };
  const entries = [...otherEntries, entry.type === 'debt' ? { ...entry, hasVoucher } : entry].sort(
    compareEntries,
  );
  const revisedEntries = shouldMoveOpening
    ? moveOpeningBack(entries, getDay(entry.occurredAt), now)
    : entries;
  return reviseSupplier(ledger, supplier, revisedEntries, now);
}

export function deleteSupplierEntry(
  ledger: Ledger,
  entryId: string,
  { now }: CommandContext,
): LedgerChange[] {
  const { supplierId } = requireSupplierEntry(ledger, entryId);
  const otherEntries = getSupplierEntries(ledger, supplierId).filter(({ id }) => id !== entryId);
  return reviseSupplier(ledger, requireSupplier(ledger, supplierId), otherEntries, now);
}

/** A null `dueDay` clears the promise. */
export function setSupplierDueDay(
  ledger: Ledger,
  { supplierId, dueDay }: { readonly supplierId: string; readonly dueDay: Day | null },
  { now }: CommandContext,
): LedgerChange[] {
  const supplier = setPromise(requireSupplier(ledger, supplierId), dueDay, now);
  if (dueDay !== null && getSupplierBalance(ledger, supplierId) <= 0) {
    throw new UserFacingError('suppliers.errors.nothingOwed');
  }
  return [putRecord('suppliers', { ...supplier, updatedAt: now })];
}
