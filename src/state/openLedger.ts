import { EMPTY_LEDGER } from '../domain/ledger/ledger';
import type { Services } from '../services/Services';
import { DeviceState } from './DeviceState';
import { LedgerSession } from './LedgerSession';
import { SnapshotManager, type Snapshot } from './SnapshotManager';

/** `emptied` means that the store holds nothing although a snapshot exists. */
export type OpenProblem = 'unreadable' | 'newerFormat' | 'emptied';

export interface AppData {
  readonly session: LedgerSession;
  readonly snapshots: SnapshotManager;
  readonly deviceState: DeviceState;
}

export interface OpenedLedger {
  /** With a `problem`, the session holds an empty ledger and serves only to replace the data. */
  readonly data: AppData;
  readonly problem: OpenProblem | null;
  readonly latestSnapshot?: Snapshot;
}

type StorageServices = Pick<
  Services,
  'ledgerStore' | 'snapshotDirectory' | 'deviceStorage' | 'clock' | 'ids'
>;

export async function openLedger(services: StorageServices): Promise<OpenedLedger> {
  const { ledgerStore, snapshotDirectory, clock, ids } = services;
  const deviceState = new DeviceState(services.deviceStorage);
  const [result] = await Promise.all([ledgerStore.open(), deviceState.load()]);
  const ledger = result.status === 'opened' ? result.ledger : EMPTY_LEDGER;
  const data = {
    session: new LedgerSession(ledgerStore, ledger, () => ({
      now: clock.getNow(),
      createId: ids.createId,
    })),
    snapshots: new SnapshotManager(snapshotDirectory, clock.getNow),
    deviceState,
  };
  if (result.status === 'opened') return { data, problem: null };

  // An unreadable snapshot directory must not keep the owner from a backup file or a first start.
  const [latestSnapshot] = await data.snapshots.listSnapshots().catch(() => []);
  if (result.status !== 'empty') return { data, problem: result.status, latestSnapshot };
  return { data, problem: latestSnapshot ? 'emptied' : null, latestSnapshot };
}
