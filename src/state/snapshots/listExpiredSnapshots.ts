import { isSameVersion } from '../../storage/LedgerVersion';
import type { Snapshot } from './Snapshot';

/** The second one stands in when a power cut has damaged the newest. */
const RETAINED_LATEST_COUNT = 2;
const RETAINED_DAY_COUNT = 3;
/** 30 whole days of use after the day on which a ledger was replaced or lost. */
const FORMER_LEDGER_DAY_COUNT = 31;

/**
 * Returns the snapshots that may be removed now that `newest` is written. `earlierSnapshots` are
 * newest first.
 */
export function listExpiredSnapshots(
  newest: Snapshot,
  earlierSnapshots: readonly Snapshot[],
): Snapshot[] {
  const currentDailies = [newest, ...earlierSnapshots].filter(
    ({ kind, version }) => kind === 'daily' && version.lineageId === newest.version.lineageId,
  );
  const lastOfEachDay = currentDailies.filter(
    ({ dayIndex }, index) => dayIndex !== currentDailies[index - 1]?.dayIndex,
  );
  const retainedDailies = [
    ...currentDailies.slice(0, RETAINED_LATEST_COUNT),
    ...lastOfEachDay.slice(0, RETAINED_DAY_COUNT),
  ];

  function isDuplicate(snapshot: Snapshot): boolean {
    return (
      snapshot.kind === 'daily' &&
      earlierSnapshots.some(
        ({ kind, version }) => kind === 'beforeRestore' && isSameVersion(version, snapshot.version),
      )
    );
  }

  return earlierSnapshots.filter((snapshot) => {
    if (snapshot.kind === 'kept') return false;
    if (currentDailies.includes(snapshot)) return !retainedDailies.includes(snapshot);
    return isDuplicate(snapshot) || newest.dayIndex - snapshot.dayIndex > FORMER_LEDGER_DAY_COUNT;
  });
}
