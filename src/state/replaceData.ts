import { keepOrderNumber } from '../domain/ledger/keepOrderNumber';
import { EMPTY_LEDGER } from '../domain/ledger/ledger';
import type { Ledger } from '../domain/ledger/types';
import type { FileService } from '../services/FileService';
import type { AppData } from './openLedger';

/** Saves a snapshot of the current data first, so that a mistaken restore can be undone. */
export function restoreLedger({ session, snapshots }: AppData, ledger: Ledger): Promise<void> {
  return snapshots.saveBeforeRestore(session.getLedger, () =>
    session.replaceLedger((currentLedger) => keepOrderNumber(ledger, currentLedger)),
  );
}

/** The ledger goes last, so that an interruption cannot leave copies behind an empty app. */
export function deleteAllData({ session, snapshots }: AppData, files: FileService): Promise<void> {
  return snapshots.removeAllBefore(() => {
    files.clearCache();
    return session.replaceLedger((currentLedger) => keepOrderNumber(EMPTY_LEDGER, currentLedger));
  });
}
