import { getMonth } from '../calendar';
import type { CollectionDefinition } from '../ledger/CollectionDefinition';
import {
  allowAbsent,
  isDay,
  isInstant,
  isPositiveAmount,
  isReference,
  isText,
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
    category: allowAbsent(requireOneOf(EXPENSE_CATEGORIES)),
  },
  references: {},
  sumAmounts: ({ amount }) => amount,
  getGroupKey: ({ day }) => getMonth(day),
};
