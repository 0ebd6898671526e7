import { createDeleteChange, createPutChange } from '../domain/ledger/changes';
import type { LedgerRecord } from '../domain/ledger/CollectionDefinition';
import { isCollectionName } from '../domain/ledger/collections';
import { putSettings, type Settings } from '../domain/ledger/settings';
import type { LedgerChange } from '../domain/ledger/types';
import { Version1Decoder, type Version1Change } from './formatVersion1';

type StoredPut = [collection: string, record: object];
type StoredDelete = [collection: string, id: string, groupKey: string];

export type StoredChange = StoredPut | StoredDelete | Version1Change;

/** The log holds a collection or a change that this version does not know. */
export class NewerFormatError extends Error {}

export function encodeChange({ collection, groupKey, id, record }: LedgerChange): StoredChange {
  return record === null ? [collection, id, groupKey] : [collection, record];
}

/** Returns a decoder for the changes of one log, in their order. */
export function createChangeDecoder(): (stored: StoredChange) => LedgerChange {
  const version1Decoder = new Version1Decoder();
  return (stored) => {
    // Indexing, unlike destructuring, allocates no iterator on Hermes.
    const tag = Array.isArray(stored) ? stored[0] : stored.type;
    if (isCollectionName(tag)) {
      const change = stored as StoredPut | StoredDelete;
      return change.length === 2
        ? createPutChange(tag, change[1] as LedgerRecord)
        : createDeleteChange(tag, change[2], change[1]);
    }
    if (tag === 'settings') return putSettings((stored as StoredPut)[1] as Settings);
    if (typeof tag !== 'string') throw new TypeError(`Change ${JSON.stringify(stored)} has no tag`);
    const change = version1Decoder.decodeChange(stored as Version1Change);
    if (change === null) throw new NewerFormatError(`Tag ${tag} is unknown`);
    return change;
  };
}
