import type { LedgerRecord } from '../ledger/CollectionDefinition';
import { getDefinition, type CollectionName } from '../ledger/collections';
import { findInvalidField } from '../ledger/fieldRules';
import { getGroup } from '../ledger/records';
import type { Settings } from '../ledger/settings';
import { SETTINGS_FIELDS } from '../ledger/settingsFields';
import type { Ledger, LedgerChange } from '../ledger/types';
import type { Message } from '../Message';
import { UserFacingError } from '../UserFacingError';
import { BACKUP_LISTS } from './backupLists';
import { createFieldFault, createSettingFault, type FieldName } from './InvalidRecordError';

function findRecordFault(
  name: CollectionName,
  record: LedgerRecord,
  ledger: Ledger,
): Message | undefined {
  for (const list of BACKUP_LISTS) {
    if (list.collection !== name) continue;
    for (const element of list.selectRecords([record])) {
      const field = findInvalidField(list.fields, element);
      if (field !== undefined) return createFieldFault(field as FieldName);
    }
  }
  return getDefinition(name).findFault?.(record, ledger);
}

/** Checks what `ledger` holds at the position of `change`. */
function findFault(
  ledger: Ledger,
  { collection, groupKey, id }: LedgerChange,
): Message | undefined {
  if (collection === 'settings') {
    const field = findInvalidField(SETTINGS_FIELDS, ledger.settings);
    return field === undefined ? undefined : createSettingFault(field as keyof Settings);
  }
  const record = getGroup<LedgerRecord>(ledger[collection], groupKey).get(id);
  return record && findRecordFault(collection, record, ledger);
}

/**
 * Refuses `changes` when they give a record a value that restore would refuse, because one such
 * record invalidates every later backup and snapshot. A record that was already invalid stays editable.
 */
export function assertRestorable(
  previousLedger: Ledger,
  changes: readonly LedgerChange[],
  nextLedger: Ledger,
): void {
  for (const change of changes) {
    const fault = findFault(nextLedger, change);
    if (fault !== undefined && findFault(previousLedger, change) === undefined) {
      throw new UserFacingError('backup.notStorable', { fault });
    }
  }
}
