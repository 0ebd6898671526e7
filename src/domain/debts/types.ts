import { getDay, type Day, type Instant } from '../calendar';
import type { RecordGroup } from '../ledger/types';

export interface DuePromise {
  /** The day by which payment was promised. */
  readonly dueDay?: Day;
  /** When the promise was made. It covers the debts up to then. Format 1 lacks it. */
  readonly promisedAt?: Instant;
  /** Holds `dueDay` once its debts are paid, so that a correction can bring it back. */
  readonly settledDueDay?: Day;
}

/** Whoever has a running account with the shop. */
export interface Account extends DuePromise {
  readonly id: string;
  readonly name: string;
  readonly phone: string | null;
  /** Private to the owner: never part of a reminder or a statement. */
  readonly note: string;
  readonly createdAt: Instant;
  readonly updatedAt: Instant;
}

export interface Customer extends Account {
  readonly lastRemindedAt?: Instant;
}

export const ENTRY_TYPES = ['debt', 'payment', 'opening'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

/** A line of any running account. The balance and history rules need no more than this. */
export interface AccountEntry {
  readonly id: string;
  readonly type: EntryType;
  readonly amount: number;
  readonly note: string;
  readonly occurredAt: Instant;
  readonly createdAt: Instant;
  /** Marks a payment that was forgiven rather than collected. */
  readonly isWriteOff?: boolean;
}

export interface DebtEntry extends AccountEntry {
  readonly customerId: string;
  /** The order whose COD amount this debt records. The link is stored nowhere else. */
  readonly orderId?: string;
}

/** Derived from a customer's entries, and never stored. */
export interface CustomerSummary {
  /** The customer's id. */
  readonly id: string;
  readonly customer: Customer;
  readonly entries: RecordGroup<DebtEntry>;
  readonly balance: number;
  readonly lastEntryAt: Instant | null;
}

/** What the owner sees: a write-off is stored as a payment but is not money collected. */
export type EntryKind = EntryType | 'writeOff';

export function getEntryKind(entry: AccountEntry): EntryKind {
  return entry.isWriteOff ? 'writeOff' : entry.type;
}

/** The owner picks no time for a back-dated entry, so the time in `occurredAt` only orders it. */
export function isBackDated({ occurredAt, createdAt }: AccountEntry): boolean {
  return getDay(occurredAt) < getDay(createdAt);
}

/** A debt that records an order is counted by that order. */
export function isCreditSale({ type, orderId }: DebtEntry): boolean {
  return type === 'debt' && orderId === undefined;
}

export function getEntryType(kind: EntryKind): EntryType {
  return kind === 'writeOff' ? 'payment' : kind;
}
