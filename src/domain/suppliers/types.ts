import type { Instant } from '../calendar';
import type { Account, AccountEntry } from '../debts/types';

export type Supplier = Account;

/** A `debt` is a purchase on credit, and a positive balance is what the shop owes. */
export interface SupplierEntry extends Omit<AccountEntry, 'isWriteOff'> {
  readonly supplierId: string;
  /** Only on a purchase, which it makes a deductible cost. */
  readonly hasVoucher?: boolean;
}

/** Derived from a supplier's entries, and never stored. */
export interface SupplierSummary {
  readonly supplier: Supplier;
  readonly balance: number;
  readonly lastEntryAt: Instant | null;
}
