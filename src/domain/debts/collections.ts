import type { CollectionDefinition } from '../ledger/CollectionDefinition';
import {
  allowAbsent,
  isBoolean,
  isDay,
  isInstant,
  isName,
  isPhone,
  isPositiveAmount,
  isReference,
  isText,
  requireOneOf,
} from '../ledger/fieldRules';
import { findRecord } from '../ledger/records';
import { ENTRY_TYPES, type Customer, type DebtEntry } from './types';

export const CUSTOMERS: CollectionDefinition<Customer> = {
  fields: {
    id: isReference,
    name: isName,
    phone: isPhone,
    note: isText,
    createdAt: isInstant,
    updatedAt: isInstant,
    dueDay: allowAbsent(isDay),
    promisedAt: allowAbsent(isInstant),
    settledDueDay: allowAbsent(isDay),
    lastRemindedAt: allowAbsent(isInstant),
  },
  references: {},
  sumAmounts: () => 0,
};

export const DEBT_ENTRIES: CollectionDefinition<DebtEntry, 'customers' | 'orders'> = {
  fields: {
    id: isReference,
    customerId: isReference,
    type: requireOneOf(ENTRY_TYPES),
    amount: isPositiveAmount,
    note: isText,
    occurredAt: isInstant,
    createdAt: isInstant,
    isWriteOff: allowAbsent(isBoolean),
    orderId: allowAbsent(isReference),
  },
  references: { customerId: 'customers', orderId: 'orders' },
  sumAmounts: ({ amount }) => amount,
  getGroupKey: ({ customerId }) => customerId,
  listUniqueKeys: ({ orderId }) => (orderId === undefined ? [] : [orderId]),
  findFault({ type, isWriteOff, orderId }, ledger) {
    if (isWriteOff && type !== 'payment') return { key: 'backup.recordFaults.writeOff' };
    if (orderId === undefined) return undefined;
    const isOrderCompleted = findRecord(ledger.orders, orderId)?.status === 'completed';
    return type === 'debt' && isOrderCompleted
      ? undefined
      : { key: 'backup.recordFaults.orderLink' };
  },
};
