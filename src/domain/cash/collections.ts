import { getMonth } from '../calendar';
import type { CollectionDefinition } from '../ledger/CollectionDefinition';
import {
  allowAbsent,
  isBoolean,
  isDay,
  isInstant,
  isPositiveAmount,
  isReference,
  isText,
  requireList,
  requireOneOf,
} from '../ledger/fieldRules';
import { EXPENSE_CATEGORIES, type CashEntry } from './types';

export const CASH_ENTRIES: CollectionDefinition<CashEntry> = {
  fields: {
    id: isReference,
    type: requireOneOf(['sale', 'expense']),
    amount: isPositiveAmount,
    note: isText,
    day: isDay,
    createdAt: isInstant,
    span: allowAbsent(requireOneOf(['day', 'month'])),
    includedIds: allowAbsent(requireList(Infinity, isReference)),
    category: allowAbsent(requireOneOf(EXPENSE_CATEGORIES)),
    hasVoucher: allowAbsent(isBoolean),
  },
  references: {},
  sumAmounts: ({ amount }) => amount,
  getGroupKey: ({ day }) => getMonth(day),
};
