import { getBackupFileName, serializeBackup } from '../domain/backup/serializeBackup';
import { getDay, type Instant } from '../domain/calendar';
import { isBlankLedger } from '../domain/ledger/statistics';
import type { BackupDirectoryService, PickedDirectory } from '../services/BackupDirectoryService';
import { isSameVersion, type VersionedLedger } from '../storage/LedgerVersion';
import type { BackupDirectory, DeviceState, DirectoryBackup } from './DeviceState';
import { forEachInSlices } from './runInSlices';
import { TaskQueue } from './TaskQueue';

const RETAINED_FILE_COUNT = 7;
/** Each write blocks the thread while another process reopens the file. */
const MIN_WRITE_LENGTH = 64 * 1024;

function* joinShortParts(parts: Iterable<string>): Generator<string> {
  let text = '';
  for (const part of parts) {
    text += part;
    if (text.length < MIN_WRITE_LENGTH) continue;
    yield text;
    text = '';
  }
  if (text !== '') yield text;
}

function isSuperseded(earlier: DirectoryBackup, newest: DirectoryBackup): boolean {
  return (
    earlier.version.lineageId === newest.version.lineageId &&
    getDay(earlier.createdAt) === getDay(newest.createdAt)
  );
}

/**
 * Keeps a backup of each recent day in the directory that the owner picked. It removes only files
 * that it has recorded as its own, so a new installation never removes those of the old one.
 */
export class DirectoryBackups {
  private readonly queue = new TaskQueue();

  constructor(
    private readonly service: BackupDirectoryService,
    private readonly deviceState: DeviceState,
    private readonly getCurrent: () => VersionedLedger,
    private readonly getNow: () => Instant,
  ) {}

  /** Lets the owner pick a directory and writes its first backup. Resolves to null on cancel. */
  async pickDirectory(): Promise<PickedDirectory | null> {
    const picked = await this.service.pickDirectory();
    if (picked === null) return null;
    await this.queue.enqueueTask(() => this.setDirectory({ ...picked, backups: [] }));
    await this.saveBackup();
    return picked;
  }

  /** The files stay. */
  deselectDirectory(): Promise<void> {
    return this.queue.enqueueTask(() => this.setDirectory(undefined));
  }

  /** Does nothing without a directory or a change. A failure is also recorded for Settings. */
  saveBackup(): Promise<void> {
    return this.queue.enqueueTask(async () => {
      const directory = this.deviceState.getValue('backupDirectory');
      if (directory === undefined) return;
      if (!this.service.isAccessible(directory.uri)) {
        await this.updateDirectory({ problem: 'inaccessible' });
        throw new Error(`Directory ${directory.uri} is not accessible`);
      }
      try {
        await this.saveIfChanged(directory);
        await this.updateDirectory({ problem: undefined });
      } catch (error) {
        await this.updateDirectory({ problem: 'writeFailed' });
        throw error;
      }
    });
  }

  private async saveIfChanged(directory: BackupDirectory): Promise<void> {
    const current = this.getCurrent();
    const [latest] = directory.backups;
    if (isBlankLedger(current.ledger)) return;
    if (latest !== undefined && isSameVersion(latest.version, current.version)) return;

    const newest = await this.writeBackup(directory, current);
    const backups = [
      newest,
      ...directory.backups.filter((backup) => !isSuperseded(backup, newest)),
    ].slice(0, RETAINED_FILE_COUNT);
    await this.updateDirectory({ backups, partialFileUri: undefined });
    directory.backups
      .filter((backup) => !backups.includes(backup))
      .forEach(({ uri }) => this.service.removeFile(uri));
  }

  /** A file there cannot be renamed, so it is recorded as partial until it is whole. */
  private async writeBackup(
    directory: BackupDirectory,
    { ledger, version }: VersionedLedger,
  ): Promise<DirectoryBackup> {
    if (directory.partialFileUri !== undefined) this.service.removeFile(directory.partialFileUri);
    const createdAt = this.getNow();
    const file = this.service.createFile(directory.uri, getBackupFileName(createdAt));
    await this.updateDirectory({ partialFileUri: file.uri });
    try {
      await forEachInSlices(joinShortParts(serializeBackup(ledger, createdAt)), file.appendText);
    } catch (error) {
      this.service.removeFile(file.uri);
      await this.updateDirectory({ partialFileUri: undefined });
      throw error;
    }
    return { uri: file.uri, createdAt, version };
  }

  private async updateDirectory(update: Partial<BackupDirectory>): Promise<void> {
    const directory = this.deviceState.getValue('backupDirectory');
    if (directory !== undefined) await this.setDirectory({ ...directory, ...update });
  }

  private setDirectory(directory: BackupDirectory | undefined): Promise<void> {
    return this.deviceState.setValue('backupDirectory', directory);
  }
}
