import { applyChanges } from '../domain/ledger/applyChanges';
import { invertChanges } from '../domain/ledger/invertChanges';
import type { Command, CommandContext, Ledger, LedgerChange } from '../domain/ledger/types';
import { UserFacingError } from '../domain/UserFacingError';
import type { LedgerStore } from '../storage/LedgerStore';
import { TaskQueue } from './TaskQueue';

export interface Commit {
  readonly changes: readonly LedgerChange[];
  readonly previousLedger: Ledger;
  readonly ledger: Ledger;
}

/** Holds the ledger in memory and serializes writes. Memory changes only after a write succeeds. */
export class LedgerSession {
  private readonly listeners = new Set<() => void>();
  private readonly queue = new TaskQueue();

  constructor(
    private readonly store: LedgerStore,
    private ledger: Ledger,
    readonly createContext: () => CommandContext,
  ) {}

  readonly getLedger = (): Ledger => this.ledger;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Runs `command` inside the write queue, so that it sees the latest ledger. */
  execute<Input>(command: Command<Input>, input: Input): Promise<Commit> {
    return this.queue.enqueue(async () => {
      const previousLedger = this.ledger;
      const changes = command(previousLedger, input, this.createContext());
      if (changes.length > 0) {
        const nextLedger = applyChanges(previousLedger, changes);
        await this.store.commit(changes, nextLedger);
        this.publish(nextLedger);
        void this.queue.enqueue(() => this.store.compact(this.ledger));
      }
      return { changes, previousLedger, ledger: this.ledger };
    });
  }

  /** Rejects when another commit has followed `commit`. */
  undo(commit: Commit): Promise<Commit> {
    return this.execute((ledger) => {
      if (ledger !== commit.ledger) throw new UserFacingError('common.errors.undoExpired');
      return invertChanges(commit.previousLedger, commit.changes);
    }, undefined);
  }

  /** Runs `createLedger` inside the write queue, and replaces all data with its result. */
  replaceLedger(createLedger: (ledger: Ledger) => Ledger): Promise<void> {
    return this.queue.enqueue(async () => {
      const nextLedger = createLedger(this.ledger);
      await this.store.replaceAll(nextLedger);
      this.publish(nextLedger);
    });
  }

  private publish(ledger: Ledger): void {
    this.ledger = ledger;
    this.listeners.forEach((listener) => listener());
  }
}
