import type { Day, Instant } from '../calendar';

/** In the order of the rows of form S2c-HKD. */
export const EXPENSE_CATEGORIES = [
  'goods',
  'wages',
  'depreciation',
  'services',
  'interest',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

/** What a sale's amount covers, from the narrowest to the widest. */
export const SALE_SPANS = ['single', 'day', 'month'] as const;
export type SaleSpan = (typeof SALE_SPANS)[number];

/** A counter sale or an expense that the owner typed into the cash book. */
export interface CashEntry {
  readonly id: string;
  readonly type: 'sale' | 'expense';
  readonly amount: number;
  readonly note: string;
  /** For a month's total, the last day that it covers. */
  readonly day: Day;
  readonly createdAt: Instant;
  /** Only on a day's or a month's total. */
  readonly span?: Exclude<SaleSpan, 'single'>;
  /** The narrower sales of the same month that a total's `amount` already contains. */
  readonly includedIds?: readonly string[];
  /** Only on an expense. */
  readonly category?: ExpenseCategory;
  readonly hasVoucher?: boolean;
}

/** One record as the cash book counts it. */
export interface CashItem<Source extends string> {
  readonly source: Source;
  /** Unique among the items of one source. */
  readonly id: string;
  readonly day: Day;
  readonly amount: number;
}
