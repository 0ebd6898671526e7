import type { Ledger, LedgerChange } from '../../src/domain/ledger/types';
import type { DamagedLog, LedgerStore, OpenResult } from '../../src/storage/LedgerStore';
import { INITIAL_VERSION, type LedgerVersion } from '../../src/storage/LedgerVersion';

export class MemoryLedgerStore implements LedgerStore {
  isWriteFailing = false;
  private version = INITIAL_VERSION;

  constructor(private ledger: Ledger | null = null) {}

  async openLog(): Promise<OpenResult> {
    const { ledger, version } = this;
    return ledger === null ? { status: 'empty' } : { status: 'opened', ledger, version };
  }

  async readVersion(): Promise<LedgerVersion | null> {
    return this.ledger === null ? null : this.version;
  }

  commit(
    _changes: readonly LedgerChange[],
    nextLedger: Ledger,
    version: LedgerVersion,
  ): Promise<void> {
    return this.replaceAll(nextLedger, version);
  }

  async replaceAll(ledger: Ledger, version: LedgerVersion): Promise<void> {
    if (this.isWriteFailing) throw new Error('Write rejected because isWriteFailing is true');
    this.ledger = ledger;
    this.version = version;
  }

  async compactLog(): Promise<void> {
    // Only the latest ledger is held, so nothing is ever obsolete.
  }

  async listDamagedLogs(): Promise<DamagedLog[]> {
    return [];
  }

  async removeOtherLogs(): Promise<void> {
    // There are none.
  }
}
