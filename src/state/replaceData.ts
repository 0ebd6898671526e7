import { keepOrderNumber } from '../domain/ledger/keepOrderNumber';
import { EMPTY_LEDGER } from '../domain/ledger/ledger';
import type { Ledger } from '../domain/ledger/types';
import type { FileService } from '../services/FileService';
import type { AppData } from './openLedger';

/** Rejects, and replaces nothing, unless the current data is in a snapshot first. */
export async function restoreLedger(data: AppData, ledger: Ledger): Promise<void> {
  const { session, snapshots, deviceState } = data;
  await session.replaceLedger(async (currentLedger) => {
    if (currentLedger !== ledger) await snapshots.saveBeforeRestore(session.getVersionedLedger());
    return keepOrderNumber(ledger, currentLedger);
  });
  await deviceState.setValue('unconfirmedBackup', undefined);
  // Until this snapshot exists, recovery would offer the replaced data. The schedule retries it.
  await snapshots.saveDaily(session.getVersionedLedger).catch(() => undefined);
}

/**
 * Empties the ledger first, so a rejection means that every copy is still there. Resolves to
 * `incomplete` when the ledger is empty but a copy, a draft or an old page may remain.
 */
export async function deleteAllData(
  { session, snapshots, directoryBackups, deviceState }: AppData,
  files: Pick<FileService, 'clearCache'>,
): Promise<'complete' | 'incomplete'> {
  await session.replaceLedger((currentLedger) => keepOrderNumber(EMPTY_LEDGER, currentLedger));
  await directoryBackups?.forgetDirectory();
  const removals = await Promise.allSettled([
    session.removeOtherLogs(),
    snapshots.removeAllSnapshots(),
    deviceState.clearValues(),
    Promise.resolve().then(files.clearCache),
  ]);
  return removals.every(({ status }) => status === 'fulfilled') ? 'complete' : 'incomplete';
}
