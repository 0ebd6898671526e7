import type { Instant } from '../../src/domain/calendar';
import { addCustomers } from '../../src/domain/debts/customerCommands';
import { addEntry } from '../../src/domain/debts/entryCommands';
import type { EntryKind } from '../../src/domain/debts/types';
import { applyChanges } from '../../src/domain/ledger/applyChanges';
import { listRecords } from '../../src/domain/ledger/records';
import type { Command, Ledger } from '../../src/domain/ledger/types';
import { Random } from './random';

const HOUR_MILLISECONDS = 60 * 60 * 1000;

/** Builds a ledger with the app's own commands, each run some hours before `now`. */
export class SampleBuilder {
  private readonly random = new Random(7);

  constructor(
    public ledger: Ledger,
    readonly now: Instant,
  ) {}

  runCommand<Input>(hoursAgo: number, command: Command<Input>, input: Input): void {
    const now = new Date(Date.parse(this.now) - hoursAgo * HOUR_MILLISECONDS).toISOString();
    this.ledger = applyChanges(
      this.ledger,
      command(this.ledger, input, { now, createId: this.random.createId }),
    );
  }

  /** Returns the new customer's id. */
  addCustomer(hoursAgo: number, name: string, phone: string, openingAmount: number): string {
    this.runCommand(hoursAgo, addCustomers, [
      { name, phone, note: '', openingAmount, openingDay: null },
    ]);
    return listRecords(this.ledger.customers)
      .map(({ id }) => id)
      .at(-1) as string;
  }

  addEntry(hoursAgo: number, customerId: string, kind: EntryKind, amount: number, note = ''): void {
    this.runCommand(hoursAgo, addEntry, { customerId, kind, amount, note, day: null });
  }
}
