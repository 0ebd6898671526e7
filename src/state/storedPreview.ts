import { getDay } from '../domain/calendar';
import {
  createOverviewPreview,
  getPreviewOfDay,
  type OverviewPreview,
} from '../domain/debts/overviewPreview';
import { countAllRecords } from '../domain/ledger/statistics';
import type { LedgerVersion } from '../storage/LedgerVersion';
import { readDeviceValue, type DeviceValues } from './DeviceState';
import type { LedgerSession } from './LedgerSession';
import { getSnapshotRevision, type AppData, type StorageServices } from './openLedger';
import { SnapshotManager } from './snapshots/SnapshotManager';

/** Increase it when `OverviewPreview` changes in shape or meaning. */
const PREVIEW_FORMAT = 2;
/** A smaller ledger opens so fast that a preview would only flicker. */
const MIN_RECORD_COUNT = 5_000;

export function getValidityKey({ lineageId, revision }: LedgerVersion): string {
  return `${PREVIEW_FORMAT}/${lineageId}/${revision}`;
}

function createStoredPreview(session: LedgerSession): DeviceValues['overviewPreview'] {
  const { ledger, version } = session.getVersionedLedger();
  if (countAllRecords(ledger) < MIN_RECORD_COUNT) return undefined;
  try {
    const preview = createOverviewPreview(ledger, session.createContext().now);
    return { validityKey: getValidityKey(version), preview };
  } catch {
    // The overview's error boundary reports a balance that cannot be summed, and offers a backup.
    return undefined;
  }
}

/** Never throws or rejects. It writes outside the session's queue, so no save waits for it. */
export function savePreview({ session, deviceState }: AppData): Promise<void> {
  return deviceState.setValue('overviewPreview', createStoredPreview(session));
}

async function readValidPreview(services: StorageServices): Promise<OverviewPreview | null> {
  const { deviceStorage, ledgerStore, snapshotDirectory, clock } = services;
  const stored = await readDeviceValue(deviceStorage, 'overviewPreview');
  if (stored === undefined) return null;
  const [version, snapshots] = await Promise.all([
    ledgerStore.readVersion(),
    new SnapshotManager(snapshotDirectory, clock.getNow).listSnapshots(),
  ]);
  if (version === null || stored.validityKey !== getValidityKey(version)) return null;
  // A log that is behind a snapshot has lost its end, and goes to recovery.
  if (version.revision < getSnapshotRevision(snapshots)) return null;
  return getPreviewOfDay(stored.preview, getDay(clock.getNow()));
}

/** Returns the overview of the stored log's exact version, or null. Never rejects or writes. */
export function readPreview(services: StorageServices): Promise<OverviewPreview | null> {
  return readValidPreview(services).catch(() => null);
}
