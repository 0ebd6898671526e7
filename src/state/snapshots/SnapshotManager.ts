import { serializeBackup } from '../../domain/backup/serializeBackup';
import type { ByteSource } from '../../domain/ByteSource';
import type { Instant } from '../../domain/calendar';
import { isBlankLedger } from '../../domain/ledger/statistics';
import type { Ledger } from '../../domain/ledger/types';
import { isSameVersion, type VersionedLedger } from '../../storage/LedgerVersion';
import { retryRead } from '../../storage/retryRead';
import type { SnapshotDirectory } from '../../storage/SnapshotDirectory';
import { Observable } from '../Observable';
import { forEachInSlices } from '../runInSlices';
import { TaskQueue } from '../TaskQueue';
import { listExpiredSnapshots } from './listExpiredSnapshots';
import { createSnapshot, parseSnapshots, type Snapshot, type SnapshotKind } from './Snapshot';

const PARTIAL_FILE_NAME = 'partial.tmp';

/** Keeps copies of the ledger in the backup format. Its queue is its own, so it delays no commit. */
export class SnapshotManager extends Observable {
  private readonly queue = new TaskQueue();
  private hasFailed = false;
  /** The ledger that the partial file holds whole. Its snapshot needs only a rename. */
  private stagedLedger: Ledger | null = null;

  constructor(
    private readonly directory: SnapshotDirectory,
    private readonly getNow: () => Instant,
  ) {
    super();
  }

  /** Tells whether the last `saveDaily` failed. */
  readonly isFailing = (): boolean => this.hasFailed;

  /** Newest first. */
  async listSnapshots(): Promise<Snapshot[]> {
    return parseSnapshots(await retryRead(() => this.directory.listFileNames()), this.getNow());
  }

  openSnapshot(snapshot: Snapshot): Promise<ByteSource> {
    return retryRead(() => this.directory.openFile(snapshot.fileName));
  }

  /** Does nothing when the version has its snapshot. `getCurrent` runs after any pending removal. */
  async saveDaily(getCurrent: () => VersionedLedger): Promise<void> {
    try {
      await this.queue.enqueueTask(() => this.saveAndRotate(getCurrent()));
      this.setFailed(false);
    } catch (error) {
      this.setFailed(true);
      throw error;
    }
  }

  saveBeforeRestore(current: VersionedLedger): Promise<void> {
    return this.queue.enqueueTask(async () => {
      const snapshots = await this.listSnapshots();
      const isSaved = snapshots.some(
        ({ kind, version }) => kind === 'beforeRestore' && isSameVersion(version, current.version),
      );
      if (!isSaved) await this.writeSnapshot('beforeRestore', current, snapshots);
    });
  }

  /** Writes the file of the snapshot that `saveDaily` takes once `ledger` is restored. */
  stageRestore(ledger: Ledger): Promise<void> {
    return this.queue.enqueueTask(() => this.stageLedger(ledger, this.getNow()));
  }

  /** Frees the disk that `stageRestore` took. Never rejects. */
  cancelRestore(): Promise<void> {
    return this.queue.enqueueTask(async () => this.removePartialFile()).catch(() => undefined);
  }

  removeAllSnapshots(): Promise<void> {
    return this.queue.enqueueTask(async () => {
      for (const fileName of await retryRead(() => this.directory.listFileNames())) {
        this.directory.removeFile(fileName);
      }
    });
  }

  private async saveAndRotate(current: VersionedLedger): Promise<void> {
    const snapshots = await this.listSnapshots();
    // Beside earlier snapshots a blank ledger is saved too, or recovery would offer one of them.
    if (snapshots.length === 0 && isBlankLedger(current.ledger)) return;
    const { lineageId, revision } = current.version;
    // A snapshot above `revision` means that the store is behind it, and must not replace it.
    const isSaved = snapshots.some(
      ({ kind, version }) =>
        kind === 'daily' && version.lineageId === lineageId && version.revision >= revision,
    );
    if (isSaved) return;
    const newest = await this.writeSnapshot('daily', current, snapshots);
    for (const { fileName } of listExpiredSnapshots(newest, snapshots)) {
      this.directory.removeFile(fileName);
    }
  }

  private async writeSnapshot(
    kind: SnapshotKind,
    { ledger, version }: VersionedLedger,
    earlierSnapshots: readonly Snapshot[],
  ): Promise<Snapshot> {
    const createdAt = this.getNow();
    const snapshot = createSnapshot({ kind, version, createdAt }, earlierSnapshots[0]);
    try {
      if (ledger !== this.stagedLedger) await this.stageLedger(ledger, createdAt);
      this.directory.renameFile(PARTIAL_FILE_NAME, snapshot.fileName);
    } finally {
      this.removePartialFile();
    }
    return snapshot;
  }

  private async stageLedger(ledger: Ledger, exportedAt: Instant): Promise<void> {
    this.removePartialFile();
    await forEachInSlices(serializeBackup(ledger, exportedAt), (part) =>
      this.directory.appendToFile(PARTIAL_FILE_NAME, part),
    );
    this.stagedLedger = ledger;
  }

  private removePartialFile(): void {
    this.stagedLedger = null;
    this.directory.removeFile(PARTIAL_FILE_NAME);
  }

  private setFailed(hasFailed: boolean): void {
    this.hasFailed = hasFailed;
    this.notifyListeners();
  }
}
