import type { LedgerRecord } from '../ledger/CollectionDefinition';
import { COLLECTION_NAMES, getDefinition, type CollectionName } from '../ledger/collections';
import { isReference, type FieldRules } from '../ledger/fieldRules';
import { ORDER_ITEM_FIELDS, STATUS_CHANGE_FIELDS } from '../orders/collections';
import type { Order, OrderItem } from '../orders/types';
import { forEachInSteps, type SlicedTask } from '../SlicedTask';
import { createParentFault, InvalidRecordError } from './InvalidRecordError';

export type ListName = CollectionName | 'orderItems' | 'statusChanges';

/** One array of the backup file. */
export interface BackupList {
  readonly name: ListName;
  readonly collection: CollectionName;
  readonly fields: FieldRules<LedgerRecord>;
  sumAmounts(record: LedgerRecord): number;
  /** Returns the list's records for some records of `collection`. */
  selectRecords(records: readonly LedgerRecord[]): readonly LedgerRecord[];
}

const PARENT_FIELD = { orderId: isReference };

function createList(name: CollectionName): BackupList {
  const { fields, sumAmounts } = getDefinition(name);
  return { name, collection: name, fields, sumAmounts, selectRecords: (records) => records };
}

/** The spec keeps an order's items and status changes in lists of their own. */
const ORDER_LISTS: BackupList[] = [
  {
    ...createList('orders'),
    // JSON.stringify leaves out an undefined field.
    selectRecords: (orders) =>
      orders.map((order) => ({ ...order, items: undefined, statusChanges: undefined })),
  },
  {
    name: 'orderItems',
    collection: 'orders',
    fields: { ...ORDER_ITEM_FIELDS, ...PARENT_FIELD },
    sumAmounts: ({ quantity, unitPrice }: OrderItem) => quantity * unitPrice,
    selectRecords: (orders: readonly Order[]) =>
      orders.flatMap(({ id, items }) => items.map((item) => ({ ...item, orderId: id }))),
  },
  {
    name: 'statusChanges',
    collection: 'orders',
    fields: { ...STATUS_CHANGE_FIELDS, ...PARENT_FIELD },
    sumAmounts: () => 0,
    selectRecords: (orders: readonly Order[]) =>
      orders.flatMap(({ id, statusChanges }) =>
        statusChanges.map((change) => ({ ...change, orderId: id })),
      ),
  },
];

export const BACKUP_LISTS: readonly BackupList[] = COLLECTION_NAMES.flatMap((name) =>
  name === 'orders' ? ORDER_LISTS : [createList(name)],
);

/** Moves the records of the lists `orderItems` and `statusChanges` into those of `orders`. */
export function* nestOrderChildren(
  lists: Readonly<Record<ListName, { readonly records: readonly LedgerRecord[] }>>,
): SlicedTask<void> {
  const ordersById = new Map<string, Record<'items' | 'statusChanges', object[]>>();
  yield* forEachInSteps(lists.orders.records, (order) => {
    ordersById.set(order.id, Object.assign(order, { items: [], statusChanges: [] }));
  });
  for (const [listName, field] of [
    ['orderItems', 'items'],
    ['statusChanges', 'statusChanges'],
  ] as const) {
    yield* forEachInSteps(lists[listName].records, (record, index) => {
      const { orderId, ...child } = record as LedgerRecord & { readonly orderId: string };
      const order = ordersById.get(orderId);
      if (order === undefined)
        throw new InvalidRecordError(listName, index, createParentFault('orders'));
      order[field].push(child);
    });
  }
}
