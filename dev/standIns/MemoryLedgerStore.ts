import type { Ledger, LedgerChange } from '../../src/domain/ledger/types';
import type { LedgerStore, OpenResult } from '../../src/storage/LedgerStore';

export class MemoryLedgerStore implements LedgerStore {
  isWriteFailing = false;

  constructor(private ledger: Ledger | null = null) {}

  async open(): Promise<OpenResult> {
    return this.ledger === null ? { status: 'empty' } : { status: 'opened', ledger: this.ledger };
  }

  commit(_changes: readonly LedgerChange[], nextLedger: Ledger): Promise<void> {
    return this.replaceAll(nextLedger);
  }

  async replaceAll(ledger: Ledger): Promise<void> {
    if (this.isWriteFailing) throw new Error('Write rejected because isWriteFailing is true');
    this.ledger = ledger;
  }

  async compact(): Promise<void> {
    // Only the latest ledger is held, so nothing is ever obsolete.
  }
}
