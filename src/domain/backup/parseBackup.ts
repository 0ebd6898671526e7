import type { ByteSource } from '../ByteSource';
import type { Instant } from '../calendar';
import { LedgerBuilder } from '../ledger/applyChanges';
import { createPutChange } from '../ledger/changes';
import { COLLECTION_NAMES, type CollectionName } from '../ledger/collections';
import { raiseOrderNumber } from '../ledger/keepOrderNumber';
import { EMPTY_LEDGER } from '../ledger/ledger';
import { putSettings } from '../ledger/settings';
import type { Ledger } from '../ledger/types';
import { BYTES_PER_MEGABYTE, MAX_BACKUP_BYTES } from '../limits';
import { forEachInSteps, type SlicedTask } from '../SlicedTask';
import { UserFacingError } from '../UserFacingError';
import { nestOrderChildren } from './backupLists';
import { createFaultFinder } from './createFaultFinder';
import { InvalidRecordError } from './InvalidRecordError';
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
  builder.applyChange(putSettings(settings));
  return yield* raiseOrderNumber(builder.buildLedger());
}

function* checkCollection(
  name: CollectionName,
  { readers }: BackupFile,
  ledger: Ledger,
): SlicedTask<void> {
  const findFault = createFaultFinder(name, ledger, (parentName, id) =>
    readers[parentName].hasRecord(id),
  );
  yield* forEachInSteps(readers[name].records, (record, index) => {
    const fault = findFault(record);
    if (fault !== undefined) throw new InvalidRecordError(name, index, fault);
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
