import type { Ledger } from '../domain/ledger/types';

/** Identifies one state of the ledger without a clock. */
export interface LedgerVersion {
  /** Within one lineage, each revision follows from the one before. A replacement starts another. */
  readonly lineageId: string;
  /** Rises with every commit and every replacement, across lineages. */
  readonly revision: number;
}

export interface VersionedLedger {
  readonly ledger: Ledger;
  readonly version: LedgerVersion;
}

/** The version of an empty store, and of a store in format 1. */
export const INITIAL_VERSION: LedgerVersion = { lineageId: 'initial', revision: 0 };

export function isSameVersion(left: LedgerVersion, right: LedgerVersion): boolean {
  return left.lineageId === right.lineageId && left.revision === right.revision;
}
