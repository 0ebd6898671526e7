import type { Customer, DebtEntry } from '../domain/debts/types';
import { createDeleteChange, deleteRecord, putRecord } from '../domain/ledger/changes';
import { SOLE_GROUP_KEY } from '../domain/ledger/records';
import { putSettings, type Settings } from '../domain/ledger/settings';
import type { LedgerChange } from '../domain/ledger/types';
import type { Order, OrderItem, StatusChange } from '../domain/orders/types';
import type { TaxEstimate } from '../domain/tax/types';

// Store format 1 is frozen. A log that began in it keeps these changes until its next compaction.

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

type ChangeObject =
  | { type: 'putCustomer'; customer: Customer }
  | { type: 'putTaxEstimate'; taxEstimate: TaxEstimate }
  | { type: 'putSettings'; settings: Settings }
  | { type: 'deleteEntry'; id: string; customerId: string }
  | { type: 'deleteCustomer' | 'deleteOrder' | 'deleteTaxEstimate'; id: string };

export type Version1Change = EntryTuple | OrderTuple | ChangeObject;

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

function decodeItem(tuple: ItemTuple): OrderItem {
  return { id: tuple[0], productName: tuple[1], quantity: tuple[2], unitPrice: tuple[3] };
}

function decodeStatusChange(tuple: StatusChangeTuple): StatusChange {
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

/** Format 1 deletes an order by its id alone, so the decoder keeps the orders that it has read. */
export class Version1Decoder {
  private readonly ordersById = new Map<string, Order>();

  /** Returns null for a change that format 1 does not have. */
  decodeChange(stored: Version1Change): LedgerChange | null {
    if (!Array.isArray(stored)) return this.decodeObject(stored);
    if (stored[0] === 'e') return putRecord('debtEntries', decodeEntry(stored));
    if (stored[0] !== 'o') return null;
    const order = decodeOrder(stored);
    this.ordersById.set(order.id, order);
    return putRecord('orders', order);
  }

  private decodeObject(stored: ChangeObject): LedgerChange | null {
    switch (stored.type) {
      case 'putCustomer':
        return putRecord('customers', stored.customer);
      case 'putTaxEstimate':
        return putRecord('taxEstimates', stored.taxEstimate);
      case 'putSettings':
        return putSettings(stored.settings);
      case 'deleteCustomer':
        return createDeleteChange('customers', SOLE_GROUP_KEY, stored.id);
      case 'deleteTaxEstimate':
        return createDeleteChange('taxEstimates', SOLE_GROUP_KEY, stored.id);
      case 'deleteEntry':
        return createDeleteChange('debtEntries', stored.customerId, stored.id);
      case 'deleteOrder': {
        const order = this.ordersById.get(stored.id);
        return order
          ? deleteRecord('orders', order)
          : createDeleteChange('orders', SOLE_GROUP_KEY, stored.id);
      }
      default:
        return null;
    }
  }
}
