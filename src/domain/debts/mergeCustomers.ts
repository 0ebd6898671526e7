import { applyChanges } from '../ledger/applyChanges';
import { putRecord } from '../ledger/changes';
import type { CommandContext, Ledger, LedgerChange } from '../ledger/types';
import { compareText } from '../text';
import { getCustomerBalance } from './balance';
import { deleteCustomer, updateCustomer, type CustomerEdit } from './customerCommands';
import { combineDetails } from './customerDetails';
import { removePromise } from './duePromise';
import { getEntries, requireCustomer } from './lookup';
import { putUpdatedCustomer } from './reviseAccount';
import type { Customer } from './types';

interface MergeInput {
  /** The customer whose name and phone remain. */
  readonly keptId: string;
  readonly removedId: string;
  /** Unsaved changes to either customer, which are applied first. */
  readonly edit?: CustomerEdit;
}

function listSortedValues(values: readonly (string | undefined)[]): string[] {
  return values.filter((value) => value !== undefined).sort(compareText);
}

/** Keeps the earlier promise while something is owed, and the later reminder. */
function combineCustomers(
  ledger: Ledger,
  kept: Customer,
  removed: Customer,
  { now }: CommandContext,
): Customer {
  const isOwing = getCustomerBalance(ledger, kept.id) + getCustomerBalance(ledger, removed.id) > 0;
  const dueDay = listSortedValues([kept.dueDay, removed.dueDay]).at(0);
  const lastRemindedAt = listSortedValues([kept.lastRemindedAt, removed.lastRemindedAt]).at(-1);
  return {
    ...removePromise(combineDetails(kept, removed)),
    ...(isOwing && dueDay !== undefined && { dueDay, promisedAt: now }),
    ...(lastRemindedAt !== undefined && { lastRemindedAt }),
  };
}

/** Every entry keeps its amount and date, so the merged balance is the sum of the two. */
export function mergeCustomers(
  storedLedger: Ledger,
  { keptId, removedId, edit }: MergeInput,
  context: CommandContext,
): LedgerChange[] {
  if (keptId === removedId) return [];
  const editChanges = edit ? updateCustomer(storedLedger, edit, context) : [];
  const ledger = applyChanges(storedLedger, editChanges);
  const kept = requireCustomer(ledger, keptId);
  const removed = requireCustomer(ledger, removedId);
  return [
    ...editChanges,
    ...deleteCustomer(ledger, removedId),
    putUpdatedCustomer(combineCustomers(ledger, kept, removed, context), context.now),
    ...getEntries(ledger, removedId).map((entry) =>
      putRecord('debtEntries', { ...entry, customerId: keptId }),
    ),
  ];
}
