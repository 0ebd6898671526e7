import { getDay, type Instant } from '../calendar';
import { putRecord } from '../ledger/changes';
import { getGroup } from '../ledger/records';
import type { CommandContext, Ledger, LedgerChange } from '../ledger/types';
import { UserFacingError } from '../UserFacingError';
import { summarizeEntries } from './balance';
import { settlePromise } from './duePromise';
import { buildAccountEntry, editEntry, moveOpeningBack, type EntryFields } from './entryFields';
import { compareEntries } from './entryOrder';
import { getEntries, listOtherEntries, requireCustomer, requireEntry } from './lookup';
import { reviseAccount, putUpdatedCustomer } from './reviseAccount';
import { getEntryKind, type Customer, type DebtEntry, type EntryKind } from './types';
import { assertWriteOffsFit } from './writeOffs';

export interface EntryInput extends EntryFields {
  /** Moves an opening balance that is dated after the entry back to the entry's day. */
  readonly shouldMoveOpening?: boolean;
}

interface NewEntryInput extends EntryInput {
  readonly customerId: string;
  readonly kind: EntryKind;
}

interface EntryReference {
  readonly customerId: string;
  readonly entryId: string;
}

/** `otherEntries` decides the time of a back-dated entry. */
export function buildEntry(
  input: NewEntryInput,
  context: CommandContext,
  otherEntries: readonly DebtEntry[] = [],
): DebtEntry {
  return { ...buildAccountEntry(input, otherEntries, context), customerId: input.customerId };
}

/** Adds `entry` to its customer's history, or replaces the entry that has its id. */
function reviseEntry(
  ledger: Ledger,
  entry: DebtEntry,
  now: Instant,
  shouldMoveOpening = false,
): LedgerChange[] {
  const customer = requireCustomer(ledger, entry.customerId);
  const previousEntries = getEntries(ledger, customer.id);
  const entries = [...listOtherEntries(ledger, entry), entry].sort(compareEntries);
  const revisedEntries = shouldMoveOpening
    ? moveOpeningBack(entries, getDay(entry.occurredAt), now)
    : entries;
  if (entry.isWriteOff) assertWriteOffsFit(previousEntries, revisedEntries);
  return reviseAccount(ledger, customer, revisedEntries, now);
}

/** The latest sale or payment corrects nothing, so it can only settle the promised day. */
function appendEntry(
  ledger: Ledger,
  customer: Customer,
  entry: DebtEntry,
  now: Instant,
): LedgerChange[] {
  const changes = [putRecord('debtEntries', entry)];
  if (customer.dueDay === undefined) return changes;
  const entries = getEntries(ledger, customer.id);
  const nextCustomer = settlePromise(customer, entries, [...entries, entry]);
  return nextCustomer === customer ? changes : [...changes, putUpdatedCustomer(nextCustomer, now)];
}

export function addEntry(
  ledger: Ledger,
  input: NewEntryInput,
  context: CommandContext,
): LedgerChange[] {
  const customer = requireCustomer(ledger, input.customerId);
  // An entry made now needs no position, which spares sorting a long history at the counter.
  const needsPosition = input.day !== null || input.kind === 'opening';
  const entry = buildEntry(input, context, needsPosition ? getEntries(ledger, customer.id) : []);
  const { lastEntryAt } = summarizeEntries(getGroup(ledger.debtEntries, customer.id));
  return entry.occurredAt >= (lastEntryAt ?? '') && !entry.isWriteOff
    ? appendEntry(ledger, customer, entry, context.now)
    : reviseEntry(ledger, entry, context.now, input.shouldMoveOpening);
}

export function updateEntry(
  ledger: Ledger,
  input: EntryReference & EntryInput,
  { now }: CommandContext,
): LedgerChange[] {
  const previousEntry = requireEntry(ledger, input.customerId, input.entryId);
  if (previousEntry.orderId !== undefined && input.amount !== previousEntry.amount) {
    throw new UserFacingError('debts.errors.linkedAmount');
  }
  const entry = editEntry(previousEntry, input, listOtherEntries(ledger, previousEntry), now);
  return reviseEntry(ledger, entry, now, input.shouldMoveOpening);
}

export function deleteEntry(
  ledger: Ledger,
  { customerId, entryId }: EntryReference,
  { now }: CommandContext,
): LedgerChange[] {
  const customer = requireCustomer(ledger, customerId);
  const entry = requireEntry(ledger, customerId, entryId);
  return reviseAccount(ledger, customer, listOtherEntries(ledger, entry), now);
}

/** Moves an entry to another customer, with its date and its link to an order. */
export function moveEntry(
  ledger: Ledger,
  input: EntryReference & { readonly targetCustomerId: string },
  context: CommandContext,
): LedgerChange[] {
  const entry = requireEntry(ledger, input.customerId, input.entryId);
  if (input.targetCustomerId === input.customerId) return [];
  return [
    ...deleteEntry(ledger, input, context),
    ...reviseEntry(ledger, { ...entry, customerId: input.targetCustomerId }, context.now),
  ];
}

/** Returns what `switchEntryType` makes of `entry`, or undefined when it cannot switch. */
export function findOppositeType(entry: DebtEntry): 'debt' | 'payment' | undefined {
  const kind = getEntryKind(entry);
  if (kind === 'payment') return 'debt';
  return kind === 'debt' && entry.orderId === undefined ? 'payment' : undefined;
}

/** Turns a debt into a payment, or a payment into a debt. */
export function switchEntryType(
  ledger: Ledger,
  { customerId, entryId }: EntryReference,
  { now }: CommandContext,
): LedgerChange[] {
  const entry = requireEntry(ledger, customerId, entryId);
  const type = findOppositeType(entry);
  if (type === undefined) throw new UserFacingError('debts.errors.cannotSwitch');
  return reviseEntry(ledger, { ...entry, type }, now);
}
