import { assertRestorable } from '../domain/backup/assertRestorable';
import { applyChanges } from '../domain/ledger/applyChanges';
import { invertChanges } from '../domain/ledger/invertChanges';
import type { Command, CommandContext, Ledger, LedgerChange } from '../domain/ledger/types';
import { UserFacingError } from '../domain/UserFacingError';
import type { LedgerStore } from '../storage/LedgerStore';
import {
  INITIAL_VERSION,
  type LedgerVersion,
  type VersionedLedger,
} from '../storage/LedgerVersion';
import { Observable } from './Observable';
import { TaskQueue } from './TaskQueue';

export interface Commit {
  readonly changes: readonly LedgerChange[];
  readonly previousLedger: Ledger;
  readonly ledger: Ledger;
}

/** Holds the ledger in memory and serializes writes. Memory changes only after a write succeeds. */
export class LedgerSession extends Observable {
  private readonly queue = new TaskQueue();
  private nextLineageId: string;

  constructor(
    private readonly store: LedgerStore,
    private ledger: Ledger,
    readonly createContext: () => CommandContext,
    private version = INITIAL_VERSION,
  ) {
    super();
    this.nextLineageId = version.lineageId;
  }

  readonly getLedger = (): Ledger => this.ledger;

  readonly getVersionedLedger = (): VersionedLedger => ({
    ledger: this.ledger,
    version: this.version,
  });

  /** Makes the next commit begin a lineage, so that its snapshots replace no earlier ones. */
  forkLineage(): void {
    this.nextLineageId = this.createContext().createId();
  }

  /** Runs `command` inside the write queue, so that it sees the latest ledger. */
  executeCommand<Input>(command: Command<Input>, input: Input): Promise<Commit> {
    return this.queue.enqueueTask(async () => {
      const previousLedger = this.ledger;
      const changes = command(previousLedger, input, this.createContext());
      if (changes.length > 0) {
        const nextLedger = applyChanges(previousLedger, changes);
        assertRestorable(previousLedger, changes, nextLedger);
        const version = this.createNextVersion(this.nextLineageId);
        await this.store.commit(changes, nextLedger, version);
        this.publishLedger(nextLedger, version);
        void this.queue.enqueueTask(() => this.store.compactLog(this.ledger));
      }
      return { changes, previousLedger, ledger: this.ledger };
    });
  }

  /** Rejects when another commit has followed `commit`. */
  undoCommit(commit: Commit): Promise<Commit> {
    return this.executeCommand((ledger) => {
      if (ledger !== commit.ledger) throw new UserFacingError('common.errors.undoExpired');
      return invertChanges(commit.previousLedger, commit.changes);
    }, undefined);
  }

  /** Runs `createLedger` inside the write queue, and replaces all data with its result. */
  replaceLedger(
    createLedger: (ledger: Ledger) => Ledger | Promise<Ledger>,
    lineageId = this.createContext().createId(),
  ): Promise<void> {
    return this.queue.enqueueTask(async () => {
      const nextLedger = await createLedger(this.ledger);
      const version = this.createNextVersion(lineageId);
      await this.store.replaceAll(nextLedger, version);
      this.publishLedger(nextLedger, version);
    });
  }

  removeOtherLogs(): Promise<void> {
    return this.queue.enqueueTask(() => this.store.removeOtherLogs());
  }

  private createNextVersion(lineageId: string): LedgerVersion {
    return { lineageId, revision: this.version.revision + 1 };
  }

  private publishLedger(ledger: Ledger, version: LedgerVersion): void {
    this.ledger = ledger;
    this.version = version;
    this.nextLineageId = version.lineageId;
    this.notifyListeners();
  }
}
