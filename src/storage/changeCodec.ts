import type { DebtEntry } from '../domain/debts/types';
import type { LedgerChange } from '../domain/ledger/types';
import type { Order, OrderItem, StatusChange } from '../domain/orders/types';

// Entries and orders are nearly all of a ledger. As tuples they take half the space and half the
// time to parse. The last element holds every field without a position, so none can be lost.

type EntryTuple = [
  tag: 'e',
  id: string,
  customerId: string,
  type: DebtEntry['type'],
  amount: number,
  note: string,
  occurredAt: string,
  createdAt: string | null,
  otherFields: object | null,
];

type ItemTuple = [id: string, productName: string, quantity: number, unitPrice: number];
type StatusChangeTuple = [id: string, from: StatusChange['from'], to: Order['status'], at: string];

type OrderTuple = [
  tag: 'o',
  id: string,
  code: string,
  channel: Order['channel'],
  customerName: string,
  phone: string | null,
  address: string,
  discount: number,
  shippingFee: number,
  shippingPaidBy: Order['shippingPaidBy'],
  prepaid: number,
  note: string,
  status: Order['status'],
  completedAt: string | null,
  createdAt: string,
  updatedAt: string,
  items: ItemTuple[],
  statusChanges: StatusChangeTuple[],
  otherFields: object | null,
];

export type StoredChange = EntryTuple | OrderTuple | LedgerChange;

function omitWhenEmpty(fields: object): object | null {
  return Object.keys(fields).length === 0 ? null : fields;
}

function encodeEntry(entry: DebtEntry): EntryTuple {
  const { id, customerId, type, amount, note, occurredAt, createdAt, ...otherFields } = entry;
  const distinctCreatedAt = createdAt === occurredAt ? null : createdAt;
  // prettier-ignore
  return ['e', id, customerId, type, amount, note, occurredAt, distinctCreatedAt, omitWhenEmpty(otherFields)];
}

// Indexing, unlike destructuring, allocates no iterator on Hermes.
function decodeEntry(tuple: EntryTuple): DebtEntry {
  const entry = {
    id: tuple[1],
    customerId: tuple[2],
    type: tuple[3],
    amount: tuple[4],
    note: tuple[5],
    occurredAt: tuple[6],
    createdAt: tuple[7] ?? tuple[6],
  };
  return tuple[8] === null ? entry : { ...entry, ...tuple[8] };
}

// prettier-ignore
function encodeOrder(order: Order): OrderTuple {
  const {
    id, code, channel, customerName, phone, address, discount, shippingFee, shippingPaidBy,
    prepaid, note, status, completedAt, createdAt, updatedAt, items, statusChanges, ...otherFields
  } = order;
  return [
    'o', id, code, channel, customerName, phone, address, discount, shippingFee, shippingPaidBy,
    prepaid, note, status, completedAt, createdAt, updatedAt,
    items.map((item) => [item.id, item.productName, item.quantity, item.unitPrice]),
    statusChanges.map((change) => [change.id, change.from, change.to, change.at]),
    omitWhenEmpty(otherFields),
  ];
}

function decodeItem(tuple: ItemTuple): Required<OrderItem> {
  return { id: tuple[0], productName: tuple[1], quantity: tuple[2], unitPrice: tuple[3] };
}

function decodeStatusChange(tuple: StatusChangeTuple): Required<StatusChange> {
  return { id: tuple[0], from: tuple[1], to: tuple[2], at: tuple[3] };
}

function decodeOrder(tuple: OrderTuple): Order {
  const order = {
    id: tuple[1],
    code: tuple[2],
    channel: tuple[3],
    customerName: tuple[4],
    phone: tuple[5],
    address: tuple[6],
    discount: tuple[7],
    shippingFee: tuple[8],
    shippingPaidBy: tuple[9],
    prepaid: tuple[10],
    note: tuple[11],
    status: tuple[12],
    completedAt: tuple[13],
    createdAt: tuple[14],
    updatedAt: tuple[15],
    items: tuple[16].map(decodeItem),
    statusChanges: tuple[17].map(decodeStatusChange),
  };
  return tuple[18] === null ? order : { ...order, ...tuple[18] };
}

export function encodeChange(change: LedgerChange): StoredChange {
  if (change.type === 'putEntry') return encodeEntry(change.entry);
  return change.type === 'putOrder' ? encodeOrder(change.order) : change;
}

export function decodeChange(stored: StoredChange): LedgerChange {
  if (!Array.isArray(stored)) return stored;
  if (stored[0] === 'e') return { type: 'putEntry', entry: decodeEntry(stored) };
  return { type: 'putOrder', order: decodeOrder(stored) };
}
