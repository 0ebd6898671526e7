import type { Day } from '../calendar';
import type { Localizable } from '../Message';

/** Spending that the cash book reads from another kind of record, and never copies. */
export interface DerivedExpense {
  /** Unique among the expenses of one source. */
  readonly id: string;
  readonly day: Day;
  /** Negative when money came back. */
  readonly amount: number;
  /** Who was paid, or for which order. */
  readonly description: Localizable;
  /** Replaces the default of its source. */
  readonly hasVoucher?: boolean;
}
