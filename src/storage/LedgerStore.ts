import type { Ledger, LedgerChange } from '../domain/ledger/types';
import type { LedgerVersion, VersionedLedger } from './LedgerVersion';

export type OpenResult =
  | ({ readonly status: 'opened' } & VersionedLedger)
  /** Nothing is stored: a first start, or a store that the system emptied. */
  | { readonly status: 'empty' }
  | { readonly status: 'unreadable' }
  | { readonly status: 'newerFormat' };

/** A log that failed to open. It stays on disk, because it can hold data that no copy has. */
export interface DamagedLog {
  /** Applies every readable page to an empty ledger. The result can break the ledger's rules. */
  readRemains(): Promise<Ledger>;
  /** Applies the commits that follow `start.version`, up to the first one that cannot be read. */
  replayCommits(start: VersionedLedger): Promise<VersionedLedger>;
}

/** Writes must not overlap. Each is atomic, and rejects when it did not take effect. */
export interface LedgerStore {
  /** Never writes. A later call supersedes one that is still pending. */
  openLog(): Promise<OpenResult>;
  /** Never writes, and is much faster than `openLog`. Null when it cannot tell. */
  readVersion(): Promise<LedgerVersion | null>;
  /** `nextLedger` is the stored ledger with `changes` applied. */
  commit(
    changes: readonly LedgerChange[],
    nextLedger: Ledger,
    version: LedgerVersion,
  ): Promise<void>;
  /** The only write that is allowed after an `unreadable` open. None is after `newerFormat`. */
  replaceAll(ledger: Ledger, version: LedgerVersion): Promise<void>;
  /** Drops obsolete data when that is due. `ledger` is the stored ledger. Never rejects. */
  compactLog(ledger: Ledger): Promise<void>;
  /** Newest first. */
  listDamagedLogs(): Promise<DamagedLog[]>;
  /** Removes every log but the current one, damaged ones too. Rejects when any may remain. */
  removeOtherLogs(): Promise<void>;
}
