import type { Day, Instant } from '../calendar';

export interface Customer {
  readonly id: string;
  readonly name: string;
  readonly phone: string | null;
  /** Private to the owner: never part of a reminder or a statement. */
  readonly note: string;
  readonly createdAt: Instant;
  readonly updatedAt: Instant;
  /** The day on which the customer promised to pay. */
  readonly dueDay?: Day;
  readonly lastRemindedAt?: Instant;
}

export const ENTRY_TYPES = ['debt', 'payment', 'opening'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export interface DebtEntry {
  readonly id: string;
  readonly customerId: string;
  readonly type: EntryType;
  readonly amount: number;
  readonly note: string;
  readonly occurredAt: Instant;
  readonly createdAt: Instant;
  /** Marks a payment that was forgiven rather than collected. */
  readonly isWriteOff?: boolean;
  /** The order whose COD amount this debt records. The link is stored nowhere else. */
  readonly orderId?: string;
}

/** Derived from a customer's entries, and never stored. */
export interface CustomerSummary {
  /** The customer's id. */
  readonly id: string;
  readonly customer: Customer;
  readonly balance: number;
  readonly lastEntryAt: Instant | null;
}

/** What the owner sees: a write-off is stored as a payment but is not money collected. */
export type EntryKind = EntryType | 'writeOff';

export function getEntryKind(entry: DebtEntry): EntryKind {
  return entry.isWriteOff ? 'writeOff' : entry.type;
}

export function getEntryType(kind: EntryKind): EntryType {
  return kind === 'writeOff' ? 'payment' : kind;
}
