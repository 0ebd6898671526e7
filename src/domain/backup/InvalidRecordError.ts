import type { CollectionName, RecordOf } from '../ledger/collections';
import type { Settings } from '../ledger/settings';
import type { Message } from '../Message';
import { formatInteger } from '../money';
import type { OrderItem, StatusChange } from '../orders/types';
import { UserFacingError } from '../UserFacingError';
import type { ListName } from './backupLists';

/** The fields of every list. The compiler rejects one that vi.json does not name. */
export type FieldName =
  | { [Name in CollectionName]: keyof RecordOf<Name> }[CollectionName]
  | keyof OrderItem
  | keyof StatusChange;

export function createFieldFault(field: FieldName): Message {
  return { key: 'backup.recordFaults.field', values: { field: { key: `fields.${field}` } } };
}

export function createSettingFault(name: keyof Settings): Message {
  return {
    key: 'backup.recordFaults.field',
    values: { field: { key: `backup.settingNames.${name}` } },
  };
}

export function createParentFault(parentName: CollectionName): Message {
  return {
    key: 'backup.recordFaults.missingParent',
    values: { parent: { key: `collections.${parentName}.label` } },
  };
}

/** Names the record at `index` of a list and what is wrong with it. */
export class InvalidRecordError extends UserFacingError {
  constructor(listName: ListName, index: number, fault: Message) {
    super('backup.faults.record', {
      record: { key: `collections.${listName}.record` },
      number: formatInteger(index + 1),
      fault,
    });
  }
}
