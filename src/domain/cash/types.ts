import type { Day, Instant } from '../calendar';

export const EXPENSE_CATEGORIES = [
  'goods',
  'wages',
  'depreciation',
  'services',
  'interest',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

/** A sale or an expense that the owner typed into the cash book. */
export interface CashEntry {
  readonly id: string;
  readonly type: 'sale' | 'expense';
  readonly amount: number;
  readonly note: string;
  readonly day: Day;
  readonly createdAt: Instant;
  readonly category?: ExpenseCategory;
}
