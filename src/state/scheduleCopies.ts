import { countAllRecords } from '../domain/ledger/statistics';
import type { LedgerSession } from './LedgerSession';
import type { AppData } from './openLedger';

const START_DELAY_MILLISECONDS = 3_000;
const MIN_SNAPSHOT_DELAY_MILLISECONDS = 3_000;
/** Each call to a picked directory is a request to another process. */
const MIN_DIRECTORY_DELAY_MILLISECONDS = 60_000;
const RETRY_DELAY_MILLISECONDS = 60_000;
/** Leaves a minute of the five for writing the copy. */
const MAX_DELAY_MILLISECONDS = 4 * 60_000;
/** A copy costs in proportion to the ledger, so a larger one is copied less often. */
const DELAY_MILLISECONDS_PER_RECORD = 2;

interface CopySchedule {
  /** Runs a pending copy now. */
  runPendingCopy(): void;
  stopCopying(): void;
}

/**
 * Calls `saveCopy` after a start, after a change and after its own failure. Further changes never
 * postpone a pending call.
 */
function scheduleCopies(
  session: LedgerSession,
  saveCopy: () => Promise<void>,
  minimumDelayMilliseconds: number,
): CopySchedule {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function runPendingCopy(): void {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    saveCopy().catch(() => startTimer(RETRY_DELAY_MILLISECONDS));
  }

  function startTimer(delayMilliseconds: number): void {
    if (!isStopped) timer ??= setTimeout(runPendingCopy, delayMilliseconds);
  }

  startTimer(START_DELAY_MILLISECONDS);
  const unsubscribe = session.subscribe(() => {
    const delay = countAllRecords(session.getLedger()) * DELAY_MILLISECONDS_PER_RECORD;
    startTimer(Math.min(Math.max(delay, minimumDelayMilliseconds), MAX_DELAY_MILLISECONDS));
  });
  return {
    runPendingCopy,
    stopCopying() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}

/** Schedules the snapshots and, where the platform has them, the backups to a directory. */
export function scheduleAllCopies({
  session,
  snapshots,
  directoryBackups,
}: AppData): CopySchedule[] {
  const saveSnapshot = (): Promise<void> => snapshots.saveDaily(session.getVersionedLedger);
  const saveBackup = async (): Promise<void> => directoryBackups?.saveBackup();
  return [
    scheduleCopies(session, saveSnapshot, MIN_SNAPSHOT_DELAY_MILLISECONDS),
    scheduleCopies(session, saveBackup, MIN_DIRECTORY_DELAY_MILLISECONDS),
  ];
}
