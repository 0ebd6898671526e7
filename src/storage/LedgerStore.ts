import type { Ledger, LedgerChange } from '../domain/ledger/types';

export type OpenResult =
  | { readonly status: 'opened'; readonly ledger: Ledger }
  /** Nothing is stored: a first start, or a store that the system emptied. */
  | { readonly status: 'empty' }
  | { readonly status: 'unreadable' }
  | { readonly status: 'newerFormat' };

/** Calls must not overlap. Each write is atomic, and rejects when it did not take effect. */
export interface LedgerStore {
  open(): Promise<OpenResult>;
  /** `nextLedger` is the stored ledger with `changes` applied. */
  commit(changes: readonly LedgerChange[], nextLedger: Ledger): Promise<void>;
  /** The only write that is allowed after a failed `open`. */
  replaceAll(ledger: Ledger): Promise<void>;
  /** Drops obsolete data when that is due. `ledger` is the stored ledger. Never rejects. */
  compact(ledger: Ledger): Promise<void>;
}
