import type { ByteSource } from '../ByteSource';
import type { Instant } from '../calendar';
import { LedgerBuilder } from '../ledger/applyChanges';
import { createPutChange } from '../ledger/changes';
import type { LedgerRecord } from '../ledger/CollectionDefinition';
import { COLLECTION_NAMES, getDefinition, type CollectionName } from '../ledger/collections';
import { EMPTY_LEDGER } from '../ledger/ledger';
import { putSettings } from '../ledger/settings';
import type { Ledger } from '../ledger/types';
import { BYTES_PER_MEGABYTE, MAX_BACKUP_BYTES } from '../limits';
import type { Message } from '../Message';
import { getOrderNumber } from '../orders/orderCode';
import type { Order } from '../orders/types';
import { forEachInSteps, type SlicedTask } from '../SlicedTask';
import { UserFacingError } from '../UserFacingError';
import { nestOrderChildren } from './backupLists';
import { createParentFault, InvalidRecordError } from './InvalidRecordError';
import { readBackupFile, type BackupFile } from './readBackupFile';

export interface Backup {
  readonly exportedAt: Instant;
  readonly ledger: Ledger;
}

function* buildLedger({ settings, readers }: BackupFile): SlicedTask<Ledger> {
  yield* nestOrderChildren(readers);
  const builder = new LedgerBuilder(EMPTY_LEDGER);
  for (const name of COLLECTION_NAMES) {
    yield* forEachInSteps(readers[name].records, (record) =>
      builder.applyChange(createPutChange(name, record)),
    );
  }
  let { nextOrderNumber } = settings;
  yield* forEachInSteps(readers.orders.records, (order) => {
    nextOrderNumber = Math.max(nextOrderNumber, getOrderNumber((order as Order).code) + 1);
  });
  builder.applyChange(putSettings({ ...settings, nextOrderNumber }));
  return builder.buildLedger();
}

/** Checks the references, the unique keys and the rules of the collection's definition. */
function* checkCollection(
  name: CollectionName,
  { readers }: BackupFile,
  ledger: Ledger,
): SlicedTask<void> {
  const definition = getDefinition(name);
  const references = Object.entries(definition.references) as [
    keyof LedgerRecord,
    CollectionName,
  ][];
  const uniqueKeys = new Set<string>();

  function findFault(record: LedgerRecord, keys: readonly string[]): Message | undefined {
    for (const [field, parentName] of references) {
      if (field in record && !readers[parentName].hasRecord(record[field]))
        return createParentFault(parentName);
    }
    if (keys.some((key) => uniqueKeys.has(key))) return { key: 'backup.recordFaults.duplicateKey' };
    return definition.findFault?.(record, ledger);
  }

  yield* forEachInSteps(readers[name].records, (record, index) => {
    const keys = definition.listUniqueKeys?.(record) ?? [];
    const fault = findFault(record, keys);
    if (fault !== undefined) throw new InvalidRecordError(name, index, fault);
    keys.forEach((key) => uniqueKeys.add(key));
  });
}

/** Turns a backup file into a ledger that satisfies every rule, or throws `UserFacingError`. */
export function* parseBackup(source: ByteSource): SlicedTask<Backup> {
  if (source.byteCount > MAX_BACKUP_BYTES) {
    throw new UserFacingError('backup.faults.tooLarge', {
      limit: MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE,
    });
  }
  const file = yield* readBackupFile(source);
  const ledger = yield* buildLedger(file);
  for (const name of COLLECTION_NAMES) yield* checkCollection(name, file, ledger);
  return { exportedAt: file.exportedAt, ledger };
}
