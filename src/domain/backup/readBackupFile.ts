import type { ByteSource } from '../ByteSource';
import type { Instant } from '../calendar';
import { isInstant } from '../ledger/fieldRules';
import type { Settings } from '../ledger/settings';
import { SETTINGS_FIELDS } from '../ledger/settingsFields';
import type { SlicedTask } from '../SlicedTask';
import { UserFacingError } from '../UserFacingError';
import { BACKUP_LISTS, type ListName } from './backupLists';
import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION, type ListTotals } from './format';
import { VERSION_1_LIST_NAMES } from './formatVersion1';
import { createSettingFault } from './InvalidRecordError';
import { ListReader } from './ListReader';
import { RecordReader, toCanonicalInstant, type UnknownRecord } from './RecordReader';
import { streamJson } from './streamJson';

export interface BackupFile {
  readonly exportedAt: Instant;
  readonly settings: Settings;
  readonly readers: Readonly<Record<ListName, ListReader>>;
}

const HEADER_NAMES = ['app', 'formatVersion', 'exportedAt', 'settings', 'totals'];

function createNewerFormatError(): UserFacingError {
  return new UserFacingError('backup.faults.newerFormat');
}

function readExportedAt({ app, formatVersion, exportedAt }: UnknownRecord): Instant {
  if (app !== BACKUP_APP_ID) throw new UserFacingError('backup.faults.otherApp');
  if (typeof formatVersion === 'number' && formatVersion > BACKUP_FORMAT_VERSION)
    throw createNewerFormatError();
  if ((formatVersion !== 1 && formatVersion !== BACKUP_FORMAT_VERSION) || !isInstant(exportedAt)) {
    throw new UserFacingError('backup.faults.header');
  }
  return toCanonicalInstant(exportedAt);
}

function assertListIsArray(root: UnknownRecord, name: ListName): void {
  const isRequired =
    root.formatVersion === 1 && VERSION_1_LIST_NAMES.some((listName) => listName === name);
  if (Array.isArray(root[name]) || (root[name] === undefined && !isRequired)) return;
  throw new UserFacingError('backup.faults.missingList', {
    list: { key: `collections.${name}.label` },
  });
}

/** A list that is absent from both the file and its totals is empty. */
function assertTotalsMatch(root: UnknownRecord, { list: { name }, totals }: ListReader): void {
  const stated = (root.totals as Partial<Record<string, ListTotals>> | undefined)?.[name];
  if ((stated?.count ?? 0) === totals.count && (stated?.amountSum ?? 0) === totals.amountSum)
    return;
  throw new UserFacingError('backup.faults.totals', { list: { key: `collections.${name}.label` } });
}

/** Checks the header, each record's fields and the totals. Throws `UserFacingError` at a fault. */
export function* readBackupFile(source: ByteSource): SlicedTask<BackupFile> {
  const readers = new Map<string, ListReader>(
    BACKUP_LISTS.map((list) => [list.name, new ListReader(list)]),
  );
  const value = yield* streamJson(source, (name, element) =>
    readers.get(name)?.addElement(element),
  );
  if (value === undefined) throw new UserFacingError('backup.faults.empty');
  const root = (value ?? {}) as UnknownRecord;
  const exportedAt = readExportedAt(root);
  const isVersion1 = root.formatVersion === 1;

  const settingsReader = new RecordReader(SETTINGS_FIELDS);
  const invalidSettingPath = settingsReader.findInvalidPath(root.settings);
  const settings =
    invalidSettingPath === null ? settingsReader.readRecord(root.settings as UnknownRecord) : null;
  const hasUnknownName =
    Object.keys(root).some((name) => !readers.has(name) && !HEADER_NAMES.includes(name)) ||
    settingsReader.hasSeenUnknownField ||
    [...readers.values()].some(({ recordReader }) => recordReader.hasSeenUnknownField);
  if (hasUnknownName && !isVersion1) throw createNewerFormatError();
  if (invalidSettingPath) {
    const fault = createSettingFault(invalidSettingPath as keyof Settings);
    throw new UserFacingError('backup.faults.setting', { fault });
  }
  if (settings === null) throw new UserFacingError('backup.faults.settings');

  for (const reader of readers.values()) {
    assertListIsArray(root, reader.list.name);
    if (reader.firstError !== null) throw reader.firstError;
    if (!isVersion1) assertTotalsMatch(root, reader);
  }
  return { exportedAt, settings, readers: Object.fromEntries(readers) as BackupFile['readers'] };
}
