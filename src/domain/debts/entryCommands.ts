import { assertNotFuture, assertPositiveAmount } from '../assertions';
import { getDay, getDayRange, moveToDay, type Day, type Instant } from '../calendar';
import { deleteRecord, putRecord } from '../ledger/changes';
import type { CommandContext, Ledger, LedgerChange } from '../ledger/types';
import { normalizeText } from '../text';
import { UserFacingError } from '../UserFacingError';
import { getCustomerBalance, getSignedAmount } from './balance';
import { getEntries, requireCustomer, requireEntry } from './lookup';
import { getEntryType, type Customer, type DebtEntry, type EntryKind } from './types';

export interface EntryFields {
  readonly amount: number;
  readonly note: string;
  /** Null means now for a new entry, and no change for an existing one. */
  readonly day: Day | null;
}

export interface NewEntryInput extends EntryFields {
  readonly customerId: string;
  readonly kind: EntryKind;
}

interface EntryReference {
  readonly customerId: string;
  readonly entryId: string;
}

function resolveOccurredAt(occurredAt: Instant, day: Day | null, now: Instant): Instant {
  if (day === null || day === getDay(occurredAt)) return occurredAt;
  assertNotFuture(day, now);
  return moveToDay(occurredAt, day, now);
}

export function buildEntry(input: NewEntryInput, { now, createId }: CommandContext): DebtEntry {
  assertPositiveAmount(input.amount);
  return {
    id: createId(),
    customerId: input.customerId,
    type: getEntryType(input.kind),
    amount: input.amount,
    note: normalizeText(input.note),
    occurredAt: resolveOccurredAt(now, input.day, now),
    createdAt: now,
    ...(input.kind === 'writeOff' && { isWriteOff: true }),
  };
}

export function editEntry(entry: DebtEntry, fields: EntryFields, now: Instant): DebtEntry {
  assertPositiveAmount(fields.amount);
  return {
    ...entry,
    amount: fields.amount,
    note: normalizeText(fields.note),
    occurredAt: resolveOccurredAt(entry.occurredAt, fields.day, now),
  };
}

/** Marks the customer as changed, and clears the promised day once `balance` is paid. */
export function touchCustomer(customer: Customer, balance: number, now: Instant): LedgerChange {
  const { dueDay, ...customerWithoutDueDay } = customer;
  const fields = balance > 0 ? customer : customerWithoutDueDay;
  return putRecord('customers', { ...fields, updatedAt: now });
}

/** The owner picks no time, so a back-dated entry follows those already on its day. */
function moveAfterSameDayEntries(
  entry: DebtEntry,
  entries: readonly DebtEntry[],
  now: Instant,
): DebtEntry {
  const { end } = getDayRange(getDay(entry.occurredAt));
  const laterEntries = entries.filter(
    ({ occurredAt }) => occurredAt > entry.occurredAt && occurredAt < end && occurredAt <= now,
  );
  return { ...entry, occurredAt: laterEntries.at(-1)?.occurredAt ?? entry.occurredAt };
}

function createWriteOffError(): UserFacingError {
  return new UserFacingError('debts.errors.writeOffAboveBalance');
}

export function addEntry(
  ledger: Ledger,
  input: NewEntryInput,
  context: CommandContext,
): LedgerChange[] {
  const customer = requireCustomer(ledger, input.customerId);
  const newEntry = buildEntry(input, context);
  const entry =
    input.day === null
      ? newEntry
      : moveAfterSameDayEntries(newEntry, getEntries(ledger, customer.id), context.now);
  const balance = getCustomerBalance(ledger, customer.id) + getSignedAmount(entry);
  if (entry.isWriteOff && balance < 0) throw createWriteOffError();
  const shouldClearDueDay = customer.dueDay !== undefined && balance <= 0;
  return [
    putRecord('debtEntries', entry),
    ...(shouldClearDueDay ? [touchCustomer(customer, balance, context.now)] : []),
  ];
}

export function updateEntry(
  ledger: Ledger,
  input: EntryReference & EntryFields,
  { now }: CommandContext,
): LedgerChange[] {
  const customer = requireCustomer(ledger, input.customerId);
  const previousEntry = requireEntry(ledger, customer.id, input.entryId);
  const entry = editEntry(previousEntry, input, now);
  const difference = getSignedAmount(entry) - getSignedAmount(previousEntry);
  const balance = getCustomerBalance(ledger, customer.id) + difference;
  if (entry.isWriteOff && difference < 0 && balance < 0) throw createWriteOffError();
  return [putRecord('debtEntries', entry), touchCustomer(customer, balance, now)];
}

export function deleteEntry(
  ledger: Ledger,
  { customerId, entryId }: EntryReference,
  { now }: CommandContext,
): LedgerChange[] {
  const customer = requireCustomer(ledger, customerId);
  const entry = requireEntry(ledger, customerId, entryId);
  const balance = getCustomerBalance(ledger, customerId) - getSignedAmount(entry);
  return [deleteRecord('debtEntries', entry), touchCustomer(customer, balance, now)];
}
