import type { Day, Instant } from '../calendar';

/** The sums of the orders that one payment settles. */
export interface SettledTotals {
  readonly codTotal: number;
  /** Shipping that customers paid. It covers the courier's fees before the shop does. */
  readonly customerShippingTotal: number;
  /** Return fees that the courier deducted. The cash book has them from their orders. */
  readonly returnFeeTotal: number;
}

/** One payment of COD money by a courier. Its orders refer to it by `codReceiptId`. */
export interface CodReceipt extends SettledTotals {
  readonly id: string;
  readonly courier: string;
  /** What arrived, after the courier's fees. */
  readonly amount: number;
  readonly day: Day;
  readonly createdAt: Instant;
}
