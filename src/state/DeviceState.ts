import type { SharedBackup } from '../domain/backup/backupReminder';
import type { Instant } from '../domain/calendar';
import type { OverviewPreview } from '../domain/debts/overviewPreview';
import type { PickedDirectory } from '../services/BackupDirectoryService';
import { padJson, type KeyValueStorage } from '../storage/KeyValueStorage';
import type { LedgerVersion } from '../storage/LedgerVersion';
import { retryRead } from '../storage/retryRead';
import { Observable } from './Observable';
import { TaskQueue } from './TaskQueue';

export type DraftName = 'paperDraft' | 'orderDraft';

export interface DirectoryBackup {
  readonly uri: string;
  readonly createdAt: Instant;
  readonly version: LedgerVersion;
}

export interface BackupDirectory extends PickedDirectory {
  /** The files that this installation wrote, newest first. */
  readonly backups: readonly DirectoryBackup[];
  readonly partialFileUri?: string;
  readonly problem?: 'inaccessible' | 'writeFailed';
}

export interface DeviceValues extends Partial<Record<DraftName, unknown>> {
  /** When this installation first held a record. */
  readonly firstUsedAt?: Instant;
  readonly unconfirmedBackup?: SharedBackup;
  readonly backupDirectory?: BackupDirectory;
  readonly overviewPreview?: { readonly validityKey: string; readonly preview: OverviewPreview };
}

type ValueName = keyof DeviceValues;

const KEY_PREFIX = 'device/';

/** Rejects when the value cannot be read or parsed. */
export async function readDeviceValue<Name extends ValueName>(
  storage: KeyValueStorage,
  name: Name,
): Promise<DeviceValues[Name]> {
  const text = await storage.getItem(KEY_PREFIX + name);
  return text === null ? undefined : (JSON.parse(text) as DeviceValues[Name]);
}

/** Small values that belong to this installation. They are no part of the ledger or of a backup. */
export class DeviceState extends Observable {
  private readonly queue = new TaskQueue();
  private readonly unsavedNames = new Set<ValueName>();
  private values: DeviceValues = {};

  constructor(private readonly storage: KeyValueStorage) {
    super();
  }

  /** Never rejects: a value that cannot be read is absent, and the ledger opens without it. */
  async loadValues(): Promise<void> {
    for (const key of await retryRead(() => this.listKeys()).catch(() => [])) {
      const name = key.slice(KEY_PREFIX.length) as ValueName;
      const value = await retryRead(() => readDeviceValue(this.storage, name)).catch(
        () => undefined,
      );
      this.values = { ...this.values, [name]: value };
    }
  }

  getValue<Name extends ValueName>(name: Name): DeviceValues[Name] {
    return this.values[name];
  }

  /**
   * Takes effect in memory at once, and never rejects. The write starts without a timer, because
   * Android stops timers behind a picker. Calls during a write share the next one.
   */
  async setValue<Name extends ValueName>(name: Name, value: DeviceValues[Name]): Promise<void> {
    if (value === this.values[name]) return;
    this.values = { ...this.values, [name]: value };
    this.unsavedNames.add(name);
    this.notifyListeners();
    // After a failure the name stays unsaved, so the next call writes it again.
    await this.queue.enqueueTask(() => this.writeUnsavedValues()).catch(() => undefined);
  }

  /** Rejects when a value may remain on disk. */
  clearValues(): Promise<void> {
    this.values = {};
    this.unsavedNames.clear();
    this.notifyListeners();
    return this.queue.enqueueTask(async () => this.removeKeys(await this.listKeys()));
  }

  private async listKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  private async removeKeys(keys: readonly string[]): Promise<void> {
    // AsyncStorage rejects an empty list of keys.
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private async writeUnsavedValues(): Promise<void> {
    for (const name of [...this.unsavedNames]) {
      const value = this.values[name];
      if (value === undefined) await this.removeKeys([KEY_PREFIX + name]);
      else await this.storage.setItem(KEY_PREFIX + name, padJson(JSON.stringify(value)));
      if (value === this.values[name]) this.unsavedNames.delete(name);
    }
  }
}
