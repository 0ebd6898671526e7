import { getDay, type Instant } from '../../domain/calendar';
import { compareText } from '../../domain/text';
import type { LedgerVersion } from '../../storage/LedgerVersion';

/** Only format 1 wrote `kept`, for a snapshot that the owner declined at recovery. */
export type SnapshotKind = 'daily' | 'beforeRestore' | 'kept';

/** All of it is in the file's name, so one listing describes every snapshot. */
export interface Snapshot {
  readonly fileName: string;
  readonly kind: SnapshotKind;
  /** The order of writing. 0 in format 1. */
  readonly sequence: number;
  /** Rises by one when a snapshot's day differs from the previous one's, however far the clock moved. */
  readonly dayIndex: number;
  readonly version: LedgerVersion;
  /** For display only. */
  readonly createdAt: Instant;
}

const FILE_NAME_PATTERN = /^(daily|beforeRestore)\.(\d+)\.(\d+)\.(\d+)\.([\w-]+)\.(\d+)\.json$/;
const VERSION_1_FILE_NAME_PATTERN = /^(daily|beforeRestore|kept)-(\d+)\.json$/;

function parseTime(milliseconds: string | undefined): Instant {
  return new Date(Number(milliseconds)).toISOString();
}

function parseVersion1FileName(fileName: string): Snapshot[] {
  const [, kind, time] = VERSION_1_FILE_NAME_PATTERN.exec(fileName) ?? [];
  if (kind === undefined) return [];
  const version = { lineageId: `version1-${kind}`, revision: 0 };
  const createdAt = parseTime(time);
  return [{ fileName, kind: kind as SnapshotKind, sequence: 0, dayIndex: 0, version, createdAt }];
}

function parseFileName(fileName: string): Snapshot[] {
  const [, kind, sequence, dayIndex, revision, lineageId, time] =
    FILE_NAME_PATTERN.exec(fileName) ?? [];
  if (lineageId === undefined) return parseVersion1FileName(fileName);
  return [
    {
      fileName,
      kind: kind as SnapshotKind,
      sequence: Number(sequence),
      dayIndex: Number(dayIndex),
      version: { lineageId, revision: Number(revision) },
      createdAt: parseTime(time),
    },
  ];
}

/** Newest first. Format 1 has only its dates, so those of a clock that was ahead come last. */
export function parseSnapshots(fileNames: readonly string[], now: Instant): Snapshot[] {
  return fileNames
    .flatMap(parseFileName)
    .sort(
      (left, right) =>
        right.sequence - left.sequence ||
        Number(left.createdAt > now) - Number(right.createdAt > now) ||
        compareText(right.createdAt, left.createdAt),
    );
}

/** Describes the snapshot that follows `newest`. */
export function createSnapshot(
  { kind, version, createdAt }: Pick<Snapshot, 'kind' | 'version' | 'createdAt'>,
  newest: Snapshot | undefined,
): Snapshot {
  const sequence = (newest?.sequence ?? 0) + 1;
  const isSameDay = newest !== undefined && getDay(newest.createdAt) === getDay(createdAt);
  const dayIndex = (newest?.dayIndex ?? 0) + (isSameDay ? 0 : 1);
  const { revision, lineageId } = version;
  const fields = [kind, sequence, dayIndex, revision, lineageId, Date.parse(createdAt)];
  return { fileName: `${fields.join('.')}.json`, kind, sequence, dayIndex, version, createdAt };
}

/** Returns the latest snapshot of the ledger in use, which a `beforeRestore` one need not be. */
export function findLatestDaily(snapshots: readonly Snapshot[]): Snapshot | undefined {
  return snapshots.find(({ kind }) => kind === 'daily');
}
