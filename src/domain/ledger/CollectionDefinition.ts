import type { Message } from '../Message';
import type { FieldRules } from './fieldRules';
import type { Ledger } from './types';

export interface LedgerRecord {
  readonly id: string;
}

/**
 * Declares one kind of record. Its rules decide what a backup may hold, so they must accept all
 * that any released version has stored. A stricter rule belongs in a command.
 */
export interface CollectionDefinition<
  Item extends LedgerRecord,
  ParentName extends string = never,
  /** Lists that the backup writes apart from their record. */
  NestedField extends keyof Item = never,
> {
  readonly fields: FieldRules<Omit<Item, NestedField>>;
  /** Maps each field that holds an id to the collection that must contain it. */
  readonly references: { readonly [Field in keyof Item]?: ParentName };
  /** Returns what the record adds to the amount sum that a backup carries. */
  sumAmounts(record: Item): number;
  /** A commit copies only the groups that it changes. Without a key there is one group. */
  getGroupKey?(record: Item): string;
  /** Returns the values, other than its id, that no two records may share. */
  listUniqueKeys?(record: Item): string[];
  /** Checks the rules that span several fields or records. */
  findFault?(record: Item, ledger: Ledger): Message | undefined;
}
