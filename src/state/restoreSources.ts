import { parseBackup, type Backup } from '../domain/backup/parseBackup';
import { removeInvalidRecords } from '../domain/backup/removeInvalidRecords';
import type { ByteSource } from '../domain/ByteSource';
import type { Instant } from '../domain/calendar';
import { isBlankLedger } from '../domain/ledger/statistics';
import type { Ledger } from '../domain/ledger/types';
import { UserFacingError } from '../domain/UserFacingError';
import type { DamagedLog } from '../storage/LedgerStore';
import type { AppData } from './openLedger';
import { runInSlices, yieldToEventLoop, type SliceOptions } from './runInSlices';
import { findLatestDaily, type Snapshot, type SnapshotKind } from './snapshots/Snapshot';

/** `remains` are the readable pages of a damaged log. */
type LocalSourceKind = SnapshotKind | 'remains';

/** A valid ledger that can replace the current one. */
export interface RestoreCandidate {
  readonly kind: LocalSourceKind | 'file';
  readonly ledger: Ledger;
  /** Absent for `remains`. */
  readonly exportedAt?: Instant;
  /** The number of commits after the snapshot that were read from a damaged log. */
  readonly replayedCommitCount?: number;
}

export type LoadCandidate = (options: SliceOptions) => Promise<RestoreCandidate>;

/** Something on this phone to restore from. */
export interface LocalSource {
  readonly kind: LocalSourceKind;
  readonly createdAt?: Instant;
  readonly isOfLedgerInUse: boolean;
  readonly loadCandidate: LoadCandidate;
}

async function readBackup(source: ByteSource, options: SliceOptions): Promise<Backup> {
  // Lets the progress sheet paint.
  await yieldToEventLoop();
  return runInSlices(parseBackup(source), options);
}

export function createFileLoader(openFile: () => Promise<ByteSource>): LoadCandidate {
  return async (options) => ({ kind: 'file', ...(await readBackup(await openFile(), options)) });
}

function createRemainsSource(log: DamagedLog): LocalSource {
  const loadCandidate: LoadCandidate = async (options) => {
    const ledger = await runInSlices(removeInvalidRecords(await log.readRemains()), options);
    if (isBlankLedger(ledger)) throw new UserFacingError('backup.faults.noRemains');
    return { kind: 'remains', ledger };
  };
  return { kind: 'remains', isOfLedgerInUse: false, loadCandidate };
}

/** Snapshots, newest first, and then the remains of damaged logs. */
export async function listLocalSources({ snapshots, store }: AppData): Promise<LocalSource[]> {
  const listing = await snapshots.listSnapshots();
  // A store that answers no read must not hide the snapshots.
  const damagedLogs = await store.listDamagedLogs().catch(() => []);
  const latestDaily = findLatestDaily(listing);

  function createSnapshotSource(snapshot: Snapshot): LocalSource {
    const { createdAt, version } = snapshot;
    const isOfLedgerInUse = version.lineageId === latestDaily?.version.lineageId;
    const kind = snapshot.kind === 'daily' && !isOfLedgerInUse ? 'kept' : snapshot.kind;
    const loadCandidate: LoadCandidate = async (options) => {
      const backup = await readBackup(await snapshots.openSnapshot(snapshot), options);
      const start = { ledger: backup.ledger, version };
      const log = snapshot === latestDaily ? damagedLogs[0] : undefined;
      const end = (await log?.replayCommits(start).catch(() => start)) ?? start;
      const replayedCommitCount = end.version.revision - version.revision;
      return { kind, ledger: end.ledger, exportedAt: backup.exportedAt, replayedCommitCount };
    };
    return { kind, createdAt, isOfLedgerInUse, loadCandidate };
  }

  return [...listing.map(createSnapshotSource), ...damagedLogs.map(createRemainsSource)];
}

/** Returns the latest readable state of the ledger that was in use, or else of any other. */
export async function findRecoveryCandidate(
  data: AppData,
  options: SliceOptions = {},
): Promise<RestoreCandidate | null> {
  const sources = await listLocalSources(data);
  const inUseFirst = [
    ...sources.filter(({ isOfLedgerInUse }) => isOfLedgerInUse),
    ...sources.filter(({ isOfLedgerInUse }) => !isOfLedgerInUse),
  ];
  for (const source of inUseFirst) {
    const candidate = await source.loadCandidate(options).catch(() => null);
    if (candidate !== null || options.signal?.aborted) return candidate;
  }
  return null;
}
