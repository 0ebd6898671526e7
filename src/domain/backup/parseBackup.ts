import type { Instant } from '../calendar';
import type { DebtEntry } from '../debts/types';
import { applyChanges } from '../ledger/applyChanges';
import { EMPTY_LEDGER } from '../ledger/ledger';
import type { Ledger, LedgerChange } from '../ledger/types';
import { MAX_ORDER_ITEM_COUNT } from '../limits';
import { getOrderNumber } from '../orders/orderCode';
import { calculateOrderTotals, isTotalWithinLimit } from '../orders/totals';
import type { Order, OrderItem, StatusChange } from '../orders/types';
import { splitIntoChunks, type SlicedTask } from '../SlicedTask';
import type { BackupFile, BackupRecords, CollectionName } from './format';
import { InvalidRecordError, type RecordFault } from './InvalidRecordError';
import { validateBackupFile } from './validateBackupFile';

export interface Backup {
  readonly exportedAt: Instant;
  readonly ledger: Ledger;
}

type OrderDraft = Order & { items: OrderItem[]; statusChanges: StatusChange[] };

const RECORDS_PER_SLICE = 500;
const CHANGES_PER_SLICE = 2_000;
/** Keeps one order below the size of a value that Android can read. */
const MAX_STATUS_CHANGE_COUNT = 5_000;

/** Visits each record of a collection, rejecting a duplicate id or the fault that `visit` returns. */
function* visitRecords<Name extends CollectionName>(
  file: BackupFile,
  name: Name,
  visit: (record: BackupRecords[Name]) => RecordFault | void,
): SlicedTask<void> {
  const records = file[name] as readonly BackupRecords[Name][];
  const ids = new Set<string>();
  for (let index = 0; index < records.length; index++) {
    if (index % RECORDS_PER_SLICE === 0) yield 1;
    const record = records[index] as BackupRecords[Name];
    const fault = isRepeated(ids, record.id) ? 'duplicateId' : visit(record);
    if (fault) throw new InvalidRecordError(name, index, fault);
  }
}

/** Adds `key` to `seenKeys` and tells whether it was already there. */
function isRepeated<Key>(seenKeys: Set<Key>, key: Key): boolean {
  return seenKeys.size === seenKeys.add(key).size;
}

function findOrderFault(order: Order): RecordFault | void {
  if (order.items.length === 0) return 'noItems';
  if (order.items.length > MAX_ORDER_ITEM_COUNT) return 'tooLarge';
  if (order.statusChanges.length > MAX_STATUS_CHANGE_COUNT) return 'tooLarge';
  if (!isTotalWithinLimit(order)) return 'tooLarge';
  if (order.prepaid > calculateOrderTotals(order).total) return 'prepaidAboveTotal';
  if ((order.status === 'completed') !== (order.completedAt !== null)) return 'completedAt';
}

function* assembleOrders(file: BackupFile): SlicedTask<Map<string, Order>> {
  const ordersById = new Map<string, OrderDraft>();
  const codes = new Set<number>();
  const externalIds = new Set<string>();
  yield* visitRecords(file, 'orders', (order) => {
    const { code, channel, externalId } = order;
    if (isRepeated(codes, getOrderNumber(code))) return 'duplicateCode';
    if (externalId && isRepeated(externalIds, `${channel}/${externalId}`)) return 'duplicateCode';
    ordersById.set(order.id, { ...order, items: [], statusChanges: [] });
  });
  yield* visitRecords(file, 'orderItems', ({ orderId, ...item }) => {
    const order = ordersById.get(orderId);
    if (order === undefined) return 'missingOrder';
    order.items.push(item);
  });
  yield* visitRecords(file, 'statusChanges', ({ orderId, ...statusChange }) => {
    const order = ordersById.get(orderId);
    if (order === undefined) return 'missingOrder';
    order.statusChanges.push(statusChange);
  });
  yield* visitRecords(file, 'orders', ({ id }) => findOrderFault(ordersById.get(id) as Order));
  return ordersById;
}

function findLinkFault(
  { type, orderId }: DebtEntry,
  ordersById: ReadonlyMap<string, Order>,
  linkedOrderIds: Set<string>,
): RecordFault | void {
  if (orderId === undefined) return;
  const order = ordersById.get(orderId);
  if (order === undefined) return 'missingOrder';
  if (type !== 'debt' || order.status !== 'completed') return 'orderLink';
  if (isRepeated(linkedOrderIds, orderId)) return 'orderLink';
}

function* listChanges(file: BackupFile): SlicedTask<LedgerChange[]> {
  const changes: LedgerChange[] = [];
  const customerIds = new Set<string>();
  yield* visitRecords(file, 'customers', (customer) => {
    customerIds.add(customer.id);
    changes.push({ type: 'putCustomer', customer });
  });

  const ordersById = yield* assembleOrders(file);
  let { nextOrderNumber } = file.settings;
  ordersById.forEach((order) => {
    nextOrderNumber = Math.max(nextOrderNumber, getOrderNumber(order.code) + 1);
    changes.push({ type: 'putOrder', order });
  });
  changes.push({ type: 'putSettings', settings: { ...file.settings, nextOrderNumber } });

  const linkedOrderIds = new Set<string>();
  yield* visitRecords(file, 'debtEntries', (entry) => {
    if (!customerIds.has(entry.customerId)) return 'missingCustomer';
    if (entry.isWriteOff && entry.type !== 'payment') return 'writeOff';
    changes.push({ type: 'putEntry', entry });
    return findLinkFault(entry, ordersById, linkedOrderIds);
  });

  yield* visitRecords(file, 'taxEstimates', (estimate) => {
    const defaults = { annualRevenue: estimate.revenue, pitReduction: 0, withheldTax: 0 };
    changes.push({ type: 'putTaxEstimate', taxEstimate: { ...defaults, ...estimate } });
  });
  return changes;
}

/** Turns a backup file into a ledger that satisfies every rule, or throws `UserFacingError`. */
export function* parseBackup(text: string): SlicedTask<Backup> {
  const file = yield* validateBackupFile(text);
  let ledger = EMPTY_LEDGER;
  for (const chunk of splitIntoChunks(yield* listChanges(file), CHANGES_PER_SLICE)) {
    ledger = applyChanges(ledger, chunk);
    yield 1;
  }
  return { exportedAt: file.exportedAt, ledger };
}
