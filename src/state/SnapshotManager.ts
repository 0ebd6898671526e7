import { serializeBackup } from '../domain/backup/serializeBackup';
import type { ByteSource } from '../domain/ByteSource';
import { getDay, type Instant } from '../domain/calendar';
import { countAllRecords } from '../domain/ledger/statistics';
import type { Ledger } from '../domain/ledger/types';
import { compareText } from '../domain/text';
import type { SnapshotDirectory } from '../storage/SnapshotDirectory';
import { forEachInSlices } from './runInSlices';
import { TaskQueue } from './TaskQueue';

/** A `kept` snapshot is one that the owner declined at recovery. It never rotates. */
type SnapshotKind = 'daily' | 'beforeRestore' | 'kept';

export interface Snapshot {
  readonly fileName: string;
  readonly kind: SnapshotKind;
  readonly createdAt: Instant;
}

const RETAINED_COUNTS = { daily: 3, beforeRestore: 1 };
const FILE_NAME_PATTERN = /^(daily|beforeRestore|kept)-(\d+)\.json$/;
const PARTIAL_FILE_NAME = 'partial.tmp';

function getFileName(kind: SnapshotKind, createdAt: Instant): string {
  return `${kind}-${Date.parse(createdAt)}.json`;
}

function parseFileName(fileName: string): Snapshot[] {
  const match = FILE_NAME_PATTERN.exec(fileName);
  if (match === null) return [];
  const createdAt = new Date(Number(match[2])).toISOString();
  return [{ fileName, kind: match[1] as SnapshotKind, createdAt }];
}

/** Keeps automatic copies of the ledger in the backup format. */
export class SnapshotManager {
  private readonly queue = new TaskQueue();

  constructor(
    private readonly directory: SnapshotDirectory,
    private readonly getNow: () => Instant,
  ) {}

  /** Newest first, except that snapshots dated by a clock that was ahead come last. */
  async listSnapshots(): Promise<Snapshot[]> {
    const snapshots = (await this.directory.listFileNames())
      .flatMap(parseFileName)
      .sort((left, right) => compareText(right.createdAt, left.createdAt));
    const now = this.getNow();
    return [
      ...snapshots.filter(({ createdAt }) => createdAt <= now),
      ...snapshots.filter(({ createdAt }) => createdAt > now),
    ];
  }

  openSnapshot(snapshot: Snapshot): Promise<ByteSource> {
    return this.directory.openFile(snapshot.fileName);
  }

  /** Does nothing when today has its snapshot. `getLedger` runs after any pending removal. */
  saveDailySnapshot(getLedger: () => Ledger): Promise<void> {
    return this.queue.enqueue(async () => {
      const today = getDay(this.getNow());
      const isSavedToday = (await this.listSnapshots()).some(
        ({ kind, createdAt }) => kind === 'daily' && getDay(createdAt) === today,
      );
      if (!isSavedToday) await this.save('daily', getLedger());
    });
  }

  /**
   * Saves `getLedger()`, then runs `restore`. The previous such snapshot goes only after `restore`
   * succeeds, because it can be the only copy of what is being restored.
   */
  saveBeforeRestore(getLedger: () => Ledger, restore: () => Promise<void>): Promise<void> {
    return this.queue.enqueue(() => this.save('beforeRestore', getLedger(), restore));
  }

  excludeFromRotation(snapshot: Snapshot): void {
    if (snapshot.kind === 'kept') return;
    this.directory.renameFile(snapshot.fileName, getFileName('kept', snapshot.createdAt));
  }

  /** No snapshot is written between the removal and the end of `deleteLedger`. */
  removeAllBefore(deleteLedger: () => Promise<void>): Promise<void> {
    return this.queue.enqueue(async () => {
      for (const fileName of await this.directory.listFileNames()) {
        this.directory.removeFile(fileName);
      }
      await deleteLedger();
    });
  }

  private async save(
    kind: keyof typeof RETAINED_COUNTS,
    ledger: Ledger,
    beforeRotation?: () => Promise<void>,
  ): Promise<void> {
    if (countAllRecords(ledger) === 0) return beforeRotation?.();
    const createdAt = this.getNow();
    const fileName = getFileName(kind, createdAt);
    await this.writeAtomically(fileName, serializeBackup(ledger, createdAt));
    await beforeRotation?.();
    (await this.listSnapshots())
      .filter((snapshot) => snapshot.kind === kind && snapshot.fileName !== fileName)
      .slice(RETAINED_COUNTS[kind] - 1)
      .forEach((snapshot) => this.directory.removeFile(snapshot.fileName));
  }

  private async writeAtomically(fileName: string, parts: Iterator<string>): Promise<void> {
    this.directory.removeFile(PARTIAL_FILE_NAME);
    try {
      await forEachInSlices(parts, (part) => this.directory.appendToFile(PARTIAL_FILE_NAME, part));
      this.directory.renameFile(PARTIAL_FILE_NAME, fileName);
    } finally {
      this.directory.removeFile(PARTIAL_FILE_NAME);
    }
  }
}
