import { keepOrderNumber } from '../domain/ledger/keepOrderNumber';
import { EMPTY_LEDGER } from '../domain/ledger/ledger';
import { isBlankLedger } from '../domain/ledger/statistics';
import type { Ledger } from '../domain/ledger/types';
import type { FileService } from '../services/FileService';
import type { AppData } from './openLedger';
import type { Snapshot } from './snapshots/Snapshot';

/** Marks a lineage that delete-all began. The store writes it atomically with the empty ledger. */
const DELETION_LINEAGE_PREFIX = 'deleted-';

/**
 * Rejects, and replaces nothing, unless the current data and `ledger` are both copied first.
 * Without a copy of `ledger`, recovery would offer the replaced data.
 */
export async function restoreLedger(data: AppData, ledger: Ledger): Promise<void> {
  const { session, snapshots, deviceState } = data;
  try {
    await session.replaceLedger(async (currentLedger) => {
      const restoredLedger = keepOrderNumber(ledger, currentLedger);
      if (currentLedger !== ledger && !isBlankLedger(currentLedger)) {
        await snapshots.saveBeforeRestore(session.getVersionedLedger());
        await snapshots.stageRestore(restoredLedger);
      }
      return restoredLedger;
    });
  } catch (error) {
    await snapshots.cancelRestore();
    throw error;
  }
  // The schedule retries a failure.
  await snapshots.saveDaily(session.getVersionedLedger).catch(() => undefined);
  await deviceState.setValue('unconfirmedBackup', undefined);
}

async function removeCopies(data: AppData): Promise<PromiseSettledResult<void>[]> {
  const { session, snapshots, directoryBackups, deviceState } = data;
  await directoryBackups?.deselectDirectory();
  return [
    ...(await Promise.allSettled([session.removeOtherLogs(), deviceState.clearValues()])),
    // Last, because a snapshot that remains tells the next start to finish the deletion.
    ...(await Promise.allSettled([snapshots.removeAllSnapshots()])),
  ];
}

/**
 * Empties the ledger before it removes any copy, so a rejection means that every copy is still
 * there. Resolves to `incomplete` when the ledger is empty but a copy, a draft or a page may remain.
 */
export async function deleteAllData(
  data: AppData,
  files: Pick<FileService, 'clearCache'>,
): Promise<'complete' | 'incomplete'> {
  const { session } = data;
  const cacheRemovals = await Promise.allSettled([Promise.resolve().then(files.clearCache)]);
  await session.replaceLedger(
    (currentLedger) => keepOrderNumber(EMPTY_LEDGER, currentLedger),
    DELETION_LINEAGE_PREFIX + session.createContext().createId(),
  );
  const removals = [...cacheRemovals, ...(await removeCopies(data))];
  return removals.every(({ status }) => status === 'fulfilled') ? 'complete' : 'incomplete';
}

/** Removes what a delete-all left when the process ended midway. Never rejects. */
export async function finishDeletion(data: AppData, listing: readonly Snapshot[]): Promise<void> {
  const { ledger, version } = data.session.getVersionedLedger();
  const isInterrupted =
    version.lineageId.startsWith(DELETION_LINEAGE_PREFIX) &&
    isBlankLedger(ledger) &&
    listing.some((snapshot) => snapshot.version.lineageId !== version.lineageId);
  if (isInterrupted) await removeCopies(data);
}
