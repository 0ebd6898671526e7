import { EMPTY_LEDGER } from '../domain/ledger/ledger';
import type { CommandContext } from '../domain/ledger/types';
import type { Services } from '../services/Services';
import type { LedgerStore, OpenResult } from '../storage/LedgerStore';
import { INITIAL_VERSION } from '../storage/LedgerVersion';
import { DeviceState } from './DeviceState';
import { DirectoryBackups } from './DirectoryBackups';
import { LedgerSession } from './LedgerSession';
import { finishDeletion } from './replaceData';
import { findLatestDaily, type Snapshot } from './snapshots/Snapshot';
import { SnapshotManager } from './snapshots/SnapshotManager';

/** An `emptied` store holds nothing beside a snapshot. One that is `behind` has lost its end. */
export type OpenProblem = 'unreadable' | 'newerFormat' | 'emptied' | 'behind';

export interface AppData {
  readonly session: LedgerSession;
  readonly store: Pick<LedgerStore, 'listDamagedLogs'>;
  readonly snapshots: SnapshotManager;
  /** Null where the platform keeps no grant to a directory. */
  readonly directoryBackups: DirectoryBackups | null;
  readonly deviceState: DeviceState;
}

export interface OpenedLedger {
  /** With a `problem`, the session serves only to replace the data. */
  readonly data: AppData;
  readonly problem: OpenProblem | null;
}

export type StorageServices = Pick<
  Services,
  'ledgerStore' | 'snapshotDirectory' | 'deviceStorage' | 'backupDirectory' | 'clock' | 'ids'
>;

export function getSnapshotRevision(listing: readonly Snapshot[] | null): number {
  return findLatestDaily(listing ?? [])?.version.revision ?? 0;
}

/** `listing` is null when the snapshots could not be listed. */
function findProblem(result: OpenResult, listing: readonly Snapshot[] | null): OpenProblem | null {
  if (result.status === 'opened') {
    return result.version.revision < getSnapshotRevision(listing) ? 'behind' : null;
  }
  if (result.status !== 'empty') return result.status;
  // Only a listing tells a first start from a lost store.
  if (listing === null) return 'unreadable';
  return listing.length > 0 ? 'emptied' : null;
}

/** Never rejects, and changes no data except to finish an interrupted delete-all. */
export async function openLedger(services: StorageServices): Promise<OpenedLedger> {
  const { ledgerStore: store, backupDirectory, clock, ids } = services;
  const snapshots = new SnapshotManager(services.snapshotDirectory, clock.getNow);
  const deviceState = new DeviceState(services.deviceStorage);
  const [result, listing] = await Promise.all([
    store.openLog(),
    snapshots.listSnapshots().catch(() => null),
    deviceState.loadValues(),
  ]);

  const problem = findProblem(result, listing);
  const stored =
    result.status === 'opened' ? result : { ledger: EMPTY_LEDGER, version: INITIAL_VERSION };
  // Whatever replaces a failed store must be ahead of the snapshots, and share no version with them.
  const revision = Math.max(stored.version.revision, getSnapshotRevision(listing));
  const version = problem === null ? stored.version : { lineageId: ids.createId(), revision };
  const createContext = (): CommandContext => ({ now: clock.getNow(), createId: ids.createId });
  const session = new LedgerSession(store, stored.ledger, createContext, version);
  // The ledger stays usable, but a snapshot that was not listed can be ahead of it.
  if (listing === null) session.forkLineage();

  const directoryBackups = backupDirectory
    ? new DirectoryBackups(backupDirectory, deviceState, session.getVersionedLedger, clock.getNow)
    : null;
  const data = { session, store, snapshots, directoryBackups, deviceState };
  await finishDeletion(data, listing ?? []);
  return { data, problem };
}
