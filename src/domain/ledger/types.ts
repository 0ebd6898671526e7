import type { Instant } from '../calendar';
import type { CollectionName, RecordOf } from './collections';
import type { Settings } from './settings';

/** Records by id, in no defined order. A group is never empty. */
export type RecordGroup<Item> = ReadonlyMap<string, Item>;

/** Groups by group key. */
export type Collection<Item> = ReadonlyMap<string, RecordGroup<Item>>;

type Collections = { readonly [Name in CollectionName]: Collection<RecordOf<Name>> };

/** An immutable value. A collection, group or record keeps its identity until it changes. */
export interface Ledger extends Collections {
  readonly settings: Settings;
}

/** Puts one whole record, or deletes it when `record` is null. It never affects another record. */
interface Change<Name, Item> {
  readonly collection: Name;
  readonly groupKey: string;
  readonly id: string;
  readonly record: Item;
}

export type LedgerChange =
  | { [Name in CollectionName]: Change<Name, RecordOf<Name> | null> }[CollectionName]
  | Change<'settings', Settings>;

export interface CommandContext {
  readonly now: Instant;
  readonly createId: () => string;
}

/** Pure. Throws `UserFacingError` when `input` breaks a rule. */
export type Command<Input> = (
  ledger: Ledger,
  input: Input,
  context: CommandContext,
) => LedgerChange[];
