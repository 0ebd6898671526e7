import { hasChangedSince } from '../domain/ledger/statistics';
import type { LedgerSession } from './LedgerSession';
import type { SnapshotManager } from './SnapshotManager';

const IDLE_DELAY_MILLISECONDS = 3_000;

/** Saves the day's snapshot once the ledger has been idle after a start or a change. */
export function scheduleSnapshots(session: LedgerSession, snapshots: SnapshotManager): () => void {
  const initialLedger = session.getLedger();
  let timer: ReturnType<typeof setTimeout>;

  async function saveIfChanged(): Promise<void> {
    const ledger = session.getLedger();
    const [latest] = await snapshots.listSnapshots();
    // After a restore the latest snapshot holds other data, however old the restored records are.
    const hasChanged =
      ledger !== initialLedger ||
      latest?.kind !== 'daily' ||
      hasChangedSince(ledger, latest.createdAt);
    if (hasChanged) await snapshots.saveDailySnapshot(session.getLedger);
  }

  function restartTimer(): void {
    clearTimeout(timer);
    // A failure loses nothing, and the next change or start tries again.
    timer = setTimeout(() => saveIfChanged().catch(() => undefined), IDLE_DELAY_MILLISECONDS);
  }

  restartTimer();
  const unsubscribe = session.subscribe(restartTimer);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
