import { assertMaxLength, assertRecordDay, assertPositiveAmount } from '../assertions';
import { getDay, moveToDay, type Day, type Instant } from '../calendar';
import type { CommandContext } from '../ledger/types';
import { MAX_TEXT_LENGTH } from '../limits';
import { normalizeText } from '../text';
import { compareEntries, setTimeWithinDay } from './entryOrder';
import { getEntryType, type AccountEntry, type EntryKind } from './types';

export interface EntryFields {
  readonly amount: number;
  readonly note: string;
  /** Null means now for a new entry, and no change for an existing one. */
  readonly day: Day | null;
}

/** `otherEntries` is the rest of the account, oldest first. */
export function editEntry<Entry extends AccountEntry>(
  entry: Entry,
  { amount, note, day }: EntryFields,
  otherEntries: readonly AccountEntry[],
  now: Instant,
): Entry {
  const editedEntry = { ...entry, amount, note: normalizeText(note) };
  assertPositiveAmount(amount);
  assertMaxLength(editedEntry.note, MAX_TEXT_LENGTH);
  if (day === null || day === getDay(entry.occurredAt)) return editedEntry;
  assertRecordDay(day, now);
  const occurredAt = moveToDay(entry.occurredAt, day, now);
  return setTimeWithinDay({ ...editedEntry, occurredAt }, otherEntries, now);
}

export function buildAccountEntry(
  input: EntryFields & { readonly kind: EntryKind },
  otherEntries: readonly AccountEntry[],
  { now, createId }: CommandContext,
): AccountEntry {
  const blankEntry: AccountEntry = {
    id: createId(),
    type: getEntryType(input.kind),
    amount: 0,
    note: '',
    occurredAt: now,
    createdAt: now,
    ...(input.kind === 'writeOff' && { isWriteOff: true }),
  };
  const entry = editEntry(blankEntry, input, otherEntries, now);
  // An opening balance leads its day even when that day is today.
  return input.kind === 'opening' ? setTimeWithinDay(entry, otherEntries, now) : entry;
}

export interface OpeningFields {
  /** 0 means no opening balance. */
  readonly openingAmount: number;
  readonly openingDay: Day | null;
}

/** Returns `entries` with the first opening balance added, edited or removed. A new one gets `owner`. */
export function reviseOpening<Owner extends object>(
  entries: readonly (AccountEntry & NoInfer<Owner>)[],
  owner: Owner,
  { openingAmount: amount, openingDay: day }: OpeningFields,
  context: CommandContext,
): (AccountEntry & Owner)[] {
  const opening = entries.find(({ type }) => type === 'opening');
  const otherEntries = entries.filter((entry) => entry !== opening);
  if (amount === 0) return otherEntries;
  const fields = { amount, day, note: opening?.note ?? '' };
  const revisedOpening = opening
    ? editEntry(opening, fields, otherEntries, context.now)
    : { ...buildAccountEntry({ ...fields, kind: 'opening' }, otherEntries, context), ...owner };
  return [revisedOpening, ...otherEntries];
}

/** Returns the opening balances that a payment on `day` would come before. */
export function listLaterOpenings<Entry extends AccountEntry>(
  entries: readonly Entry[],
  day: Day,
): Entry[] {
  return entries.filter(({ type, occurredAt }) => type === 'opening' && getDay(occurredAt) > day);
}

/** Moves each later opening balance to the start of `day`. `entries` is oldest first. */
export function moveOpeningBack<Entry extends AccountEntry>(
  entries: readonly Entry[],
  day: Day,
  now: Instant,
): readonly Entry[] {
  const openings = listLaterOpenings(entries, day);
  const otherEntries = entries.filter((entry) => !openings.includes(entry));
  const movedOpenings = openings.map((opening) =>
    editEntry(opening, { ...opening, day }, otherEntries, now),
  );
  return [...movedOpenings, ...otherEntries].sort(compareEntries);
}
