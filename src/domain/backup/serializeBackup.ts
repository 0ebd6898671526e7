import { getDay, getTimeOfDay, type Instant } from '../calendar';
import { listAllEntries } from '../ledger/ledger';
import type { Ledger } from '../ledger/types';
import type { Order } from '../orders/types';
import { splitIntoChunks } from '../SlicedTask';
import {
  BACKUP_APP_ID,
  BACKUP_FORMAT_VERSION,
  type BackupOrder,
  type BackupRecords,
  type CollectionName,
} from './format';

const CHUNK_RECORD_COUNT = 500;

function* serializeCollection<Name extends CollectionName, Source>(
  name: Name,
  sources: readonly Source[],
  toRecords: (chunk: Source[]) => BackupRecords[Name][],
): Generator<string> {
  yield `,\n"${name}":[`;
  let separator = '';
  for (const chunk of splitIntoChunks(sources, CHUNK_RECORD_COUNT)) {
    const records = toRecords(chunk);
    if (records.length === 0) continue;
    yield separator + JSON.stringify(records).slice(1, -1);
    separator = ',\n';
  }
  yield ']';
}

/** JSON.stringify leaves out an undefined field. */
function omitChildren(order: Order): BackupOrder & Partial<Order> {
  return { ...order, items: undefined, statusChanges: undefined };
}

// These two name each field, because a spread per record is several times slower on Hermes.

function toBackupItems({ id: orderId, items }: Order): Required<BackupRecords['orderItems']>[] {
  return items.map(({ id, productName, quantity, unitPrice }) => ({
    id,
    orderId,
    productName,
    quantity,
    unitPrice,
  }));
}

function toBackupStatusChanges({
  id: orderId,
  statusChanges,
}: Order): Required<BackupRecords['statusChanges']>[] {
  return statusChanges.map(({ id, from, to, at }) => ({ id, orderId, from, to, at }));
}

/** Yields the backup file in small parts, so that the whole text is never in memory. */
export function* serializeBackup(ledger: Ledger, exportedAt: Instant): Generator<string> {
  const { orders, settings } = ledger;
  const header = { app: BACKUP_APP_ID, formatVersion: BACKUP_FORMAT_VERSION, exportedAt, settings };
  yield JSON.stringify(header).slice(0, -1);
  yield* serializeCollection('customers', [...ledger.customers.values()], (chunk) => chunk);
  yield* serializeCollection('debtEntries', listAllEntries(ledger), (chunk) => chunk);
  yield* serializeCollection('orders', orders, (chunk) => chunk.map(omitChildren));
  yield* serializeCollection('orderItems', orders, (chunk) => chunk.flatMap(toBackupItems));
  yield* serializeCollection('statusChanges', orders, (chunk) =>
    chunk.flatMap(toBackupStatusChanges),
  );
  yield* serializeCollection('taxEstimates', ledger.taxEstimates, (chunk) => chunk);
  yield '}\n';
}

export function getBackupFileName(exportedAt: Instant): string {
  const time = getTimeOfDay(exportedAt).replace(':', 'h');
  return `so-tiem-sao-luu-${getDay(exportedAt)}-${time}.json`;
}
