import { getDay, getTimeOfDay, type Instant } from '../calendar';
import type { LedgerRecord } from '../ledger/CollectionDefinition';
import { listGroupRecords } from '../ledger/records';
import type { Collection, Ledger } from '../ledger/types';
import { splitIntoChunks } from '../SlicedTask';
import { BACKUP_LISTS, type BackupList } from './backupLists';
import { addToTotals, BACKUP_APP_ID, BACKUP_FORMAT_VERSION, type ListTotals } from './format';

const CHUNK_RECORD_COUNT = 500;

/** Joins small groups and splits large ones, because each part is one write to the file. */
function* iterateChunks(collection: Collection<LedgerRecord>): Generator<LedgerRecord[]> {
  let chunk: LedgerRecord[] = [];
  for (const group of collection.values()) {
    chunk = chunk.concat(listGroupRecords(group));
    if (chunk.length < CHUNK_RECORD_COUNT) continue;
    yield* splitIntoChunks(chunk, CHUNK_RECORD_COUNT);
    chunk = [];
  }
  yield chunk;
}

function* serializeList(ledger: Ledger, list: BackupList): Generator<string, ListTotals> {
  const totals = { count: 0, amountSum: 0 };
  yield `,\n"${list.name}":[`;
  for (const chunk of iterateChunks(ledger[list.collection])) {
    const records = list.selectRecords(chunk);
    if (records.length === 0) continue;
    yield (totals.count === 0 ? '' : ',\n') + JSON.stringify(records).slice(1, -1);
    records.forEach((record) => addToTotals(totals, list.sumAmounts(record)));
  }
  yield ']';
  return totals;
}

/** Yields the backup file in small parts, so that the whole text is never in memory. */
export function* serializeBackup(ledger: Ledger, exportedAt: Instant): Generator<string> {
  const { settings } = ledger;
  const header = { app: BACKUP_APP_ID, formatVersion: BACKUP_FORMAT_VERSION, exportedAt, settings };
  yield JSON.stringify(header).slice(0, -1);
  const totals: Record<string, ListTotals> = {};
  for (const list of BACKUP_LISTS) totals[list.name] = yield* serializeList(ledger, list);
  yield `,\n"totals":${JSON.stringify(totals)}}\n`;
}

export function getBackupFileName(exportedAt: Instant): string {
  const time = getTimeOfDay(exportedAt).replace(':', 'h');
  return `so-tiem-sao-luu-${getDay(exportedAt)}-${time}.json`;
}
