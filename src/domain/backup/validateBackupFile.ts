import { ValidationError } from 'yup';

import type { SlicedTask } from '../SlicedTask';
import { UserFacingError } from '../UserFacingError';
import { isInstant } from './fieldRules';
import {
  BACKUP_APP_ID,
  BACKUP_FORMAT_VERSION,
  type BackupFile,
  type CollectionName,
} from './format';
import { InvalidRecordError } from './InvalidRecordError';
import { RECORD_SCHEMAS, SETTINGS_SCHEMA, type RecordSchema } from './recordSchemas';

type UnknownRecord = Record<string, unknown>;

const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];
const CANONICAL_INSTANT_LENGTH = '2027-01-10T03:00:00.000Z'.length;
const RECORDS_PER_SLICE = 100;

function parseJson(text: string): UnknownRecord | null {
  try {
    return JSON.parse(text.replace(/^\ufeff/, '')) as UnknownRecord | null;
  } catch {
    throw new UserFacingError(text.trim() === '' ? 'backup.faults.empty' : 'backup.faults.notJson');
  }
}

function toCanonicalInstant(instant: string): string {
  const isCanonical = instant.length === CANONICAL_INSTANT_LENGTH && instant.endsWith('Z');
  return isCanonical ? instant : new Date(instant).toISOString();
}

/** Returns the known fields of a valid record, with instants in the form that sorts as text. */
function readRecord(
  { schema, fieldNames }: RecordSchema,
  value: unknown,
  createError: (field: string) => UserFacingError,
): UnknownRecord {
  try {
    schema.validateSync(value, { strict: true });
  } catch (error) {
    throw ValidationError.isError(error) ? createError(error.path ?? '') : error;
  }
  const record: UnknownRecord = {};
  for (const field of fieldNames) {
    const fieldValue = (value as UnknownRecord)[field];
    if (fieldValue === undefined) continue;
    const isInstantField =
      typeof fieldValue === 'string' && (field === 'at' || field.endsWith('At'));
    record[field] = isInstantField ? toCanonicalInstant(fieldValue) : fieldValue;
  }
  return record;
}

function readHeader(file: UnknownRecord): UnknownRecord {
  const { app, formatVersion, exportedAt } = file;
  if (app !== BACKUP_APP_ID) throw new UserFacingError('backup.faults.otherApp');
  if (typeof formatVersion === 'number' && formatVersion > BACKUP_FORMAT_VERSION) {
    throw new UserFacingError('backup.faults.newerFormat');
  }
  if (formatVersion !== BACKUP_FORMAT_VERSION || !isInstant(exportedAt)) {
    throw new UserFacingError('backup.faults.header');
  }
  const settings = readRecord(
    SETTINGS_SCHEMA,
    file.settings,
    () => new UserFacingError('backup.faults.settings'),
  );
  return { app, formatVersion, exportedAt: toCanonicalInstant(exportedAt), settings };
}

function getCollection(file: UnknownRecord, name: CollectionName): unknown[] {
  const values = file[name];
  if (Array.isArray(values)) return values;
  throw new UserFacingError(`backup.missingCollections.${name}`);
}

/** Checks the header and each record's fields. Throws `UserFacingError` at the first fault. */
export function* validateBackupFile(text: string): SlicedTask<BackupFile> {
  const file = parseJson(text) ?? {};
  const backup = readHeader(file);
  const totalCount = COLLECTION_NAMES.reduce(
    (sum, name) => sum + getCollection(file, name).length,
    0,
  );
  let validatedCount = 0;
  for (const name of COLLECTION_NAMES) {
    const values = getCollection(file, name);
    for (let index = 0; index < values.length; index++) {
      if (validatedCount++ % RECORDS_PER_SLICE === 0) yield validatedCount / totalCount;
      // Replacing in place lets the unvalidated record be collected.
      values[index] = readRecord(
        RECORD_SCHEMAS[name],
        values[index],
        (field) => new InvalidRecordError(name, index, field ? 'field' : 'shape', field),
      );
    }
    backup[name] = values;
  }
  return backup as BackupFile;
}
