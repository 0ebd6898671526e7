import type { LedgerRecord } from './CollectionDefinition';
import { COLLECTION_NAMES } from './collections';
import { DEFAULT_SETTINGS, putSettings } from './settings';
import type { Collection, Ledger, LedgerChange } from './types';

export const EMPTY_LEDGER = {
  ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, new Map()])),
  settings: DEFAULT_SETTINGS,
} as Ledger;

/** Yields the changes that turn `EMPTY_LEDGER` into `ledger`. */
export function* iterateRecordsAsChanges(ledger: Ledger): Generator<LedgerChange> {
  yield putSettings(ledger.settings);
  for (const collection of COLLECTION_NAMES) {
    const groups: Collection<LedgerRecord> = ledger[collection];
    for (const [groupKey, group] of groups) {
      for (const record of group.values()) {
        yield { collection, groupKey, id: record.id, record } as LedgerChange;
      }
    }
  }
}
