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
  type FieldRules,
} from '../ledger/fieldRules';
import { findRecord } from '../ledger/records';
import {
  ENTRY_TYPES,
  type Account,
  type AccountEntry,
  type Customer,
  type DebtEntry,
} from './types';

export const ACCOUNT_FIELDS: FieldRules<Account> = {
  id: isReference,
  name: isName,
  phone: isPhone,
  note: isText,
  createdAt: isInstant,
  updatedAt: isInstant,
  dueDay: allowAbsent(isDay),
  promisedAt: allowAbsent(isInstant),
  settledDueDay: allowAbsent(isDay),
};

export const ACCOUNT_ENTRY_FIELDS: FieldRules<Omit<AccountEntry, 'isWriteOff'>> = {
  id: isReference,
  type: requireOneOf(ENTRY_TYPES),
  amount: isPositiveAmount,
  note: isText,
  occurredAt: isInstant,
  createdAt: isInstant,
};

export const CUSTOMERS: CollectionDefinition<Customer> = {
  fields: {
    ...ACCOUNT_FIELDS,
    lastRemindedAt: allowAbsent(isInstant),
  },
  references: {},
  sumAmounts: () => 0,
};

export const DEBT_ENTRIES: CollectionDefinition<DebtEntry, 'customers' | 'orders'> = {
  fields: {
    ...ACCOUNT_ENTRY_FIELDS,
    customerId: isReference,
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
