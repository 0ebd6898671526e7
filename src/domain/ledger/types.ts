import type { Instant } from '../calendar';
import type { Customer, CustomerSummary, DebtEntry } from '../debts/types';
import type { Order, OrderStatus } from '../orders/types';
import type { TaxEstimate } from '../tax/types';
import type { Settings } from './settings';

/** An immutable value. A collection or record keeps its identity until it changes. */
export interface Ledger {
  readonly customers: ReadonlyMap<string, Customer>;
  /** Oldest first. A customer without entries has no key. */
  readonly entriesByCustomerId: ReadonlyMap<string, readonly DebtEntry[]>;
  /** One per customer, highest balance first. `applyChanges` derives it. */
  readonly customerSummaries: readonly CustomerSummary[];
  /** Newest first. */
  readonly orders: readonly Order[];
  /** `applyChanges` derives it. */
  readonly orderCountsByStatus: Readonly<Record<OrderStatus, number>>;
  /** Newest first. */
  readonly taxEstimates: readonly TaxEstimate[];
  readonly settings: Settings;
}

/** Puts or deletes one whole record. Deleting a customer does not delete its entries. */
export type LedgerChange =
  | { readonly type: 'putCustomer'; readonly customer: Customer }
  | { readonly type: 'deleteCustomer'; readonly id: string }
  | { readonly type: 'putEntry'; readonly entry: DebtEntry }
  | { readonly type: 'deleteEntry'; readonly id: string; readonly customerId: string }
  | { readonly type: 'putOrder'; readonly order: Order }
  | { readonly type: 'deleteOrder'; readonly id: string }
  | { readonly type: 'putTaxEstimate'; readonly taxEstimate: TaxEstimate }
  | { readonly type: 'deleteTaxEstimate'; readonly id: string }
  | { readonly type: 'putSettings'; readonly settings: Settings };

export interface CommandContext {
  readonly now: Instant;
  readonly createId: () => string;
}

/** Pure. Throws `UserFacingError` when `input` breaks a rule. */
export type Command<Input> = (
  ledger: Ledger,
  input: Input,
  context: CommandContext,
) => LedgerChange[];
