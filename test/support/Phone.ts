import { MemoryBackupDirectory } from '../../dev/standIns/MemoryBackupDirectory';
import { MemoryKeyValueStorage } from '../../dev/standIns/MemoryKeyValueStorage';
import { MemorySnapshotDirectory } from '../../dev/standIns/MemorySnapshotDirectory';
import { listRecords } from '../../src/domain/ledger/records';
import { openLedger } from '../../src/state/openLedger';
import { deleteAllData, restoreLedger } from '../../src/state/replaceData';
import { findRecoveryCandidate, listLocalSources } from '../../src/state/restoreSources';
import { scheduleAllCopies } from '../../src/state/scheduleCopies';
import { PagedLedgerStore } from '../../src/storage/PagedLedgerStore';
import { AndroidBackend } from './backends';
import { createCustomer, createId, createLedger, NOW } from './records';
import { putCustomer } from './stores';

const MINUTE_MILLISECONDS = 60_000;
const DAY_MILLISECONDS = 24 * 60 * MINUTE_MILLISECONDS;

/** Leaves out the filler customers, whose ids start with a tilde. */
export function listCustomerIds(ledger) {
  return listRecords(ledger.customers)
    .map(({ id }) => id)
    .filter((id) => !id.startsWith('~'))
    .sort();
}

export function createLedgerWithIds(...ids) {
  return createLedger({ customers: ids.map((id) => createCustomer({ id })) });
}

/** Advances the fake timers until `promise` settles. */
async function runUntilSettled(promise) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  while (!isSettled) await jest.advanceTimersByTimeAsync(1);
  return promise;
}

/** The app without its screens, on disks that outlive a restart. It needs Jest's fake timers. */
export class Phone {
  backend = new AndroidBackend();
  snapshotDirectory = new MemorySnapshotDirectory();
  backupDirectory = new MemoryBackupDirectory();
  deviceStorage = new MemoryKeyValueStorage();
  files = { clearCache: jest.fn() };
  time = Date.parse(NOW);
  schedules = [];

  /** Starts the app, and resolves to the problem that it found. */
  async startApp() {
    this.schedules.forEach((schedule) => schedule.stopCopying());
    this.backend.restartProcess();
    const { data, problem } = await runUntilSettled(
      openLedger({
        ledgerStore: new PagedLedgerStore(this.backend),
        snapshotDirectory: this.snapshotDirectory,
        backupDirectory: this.backupDirectory,
        deviceStorage: this.deviceStorage,
        clock: { getNow: () => new Date(this.time++).toISOString() },
        ids: { createId },
      }),
    );
    this.data = data;
    this.schedules = problem === null ? scheduleAllCopies(data) : [];
    return problem;
  }

  getCustomerIds() {
    return listCustomerIds(this.data.session.getLedger());
  }

  commitChanges(changes) {
    return runUntilSettled(this.data.session.executeCommand(() => changes, undefined));
  }

  addCustomers(...ids) {
    return this.commitChanges(ids.map((id) => putCustomer(id)));
  }

  /** Commits the customer with enough fillers to complete a page. */
  addCustomerOnFullPage(id) {
    const fillers = Array.from({ length: 60 }, (_, index) => putCustomer(`~${id}${index}`, 500));
    return this.commitChanges([putCustomer(id), ...fillers]);
  }

  waitMinutes(minuteCount) {
    return jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MILLISECONDS);
  }

  moveClock(dayCount) {
    this.time += dayCount * DAY_MILLISECONDS;
  }

  /** Adds a customer on each of the next days, and lets the copies run. */
  async useForDays(dayCount) {
    for (let index = 0; index < dayCount; index++) {
      this.moveClock(1);
      await this.addCustomers(`~${createId()}`);
      await this.waitMinutes(5);
    }
  }

  restoreLedger(ledger) {
    return runUntilSettled(restoreLedger(this.data, ledger));
  }

  deleteAll() {
    return runUntilSettled(deleteAllData(this.data, this.files));
  }

  findRecoveryCandidate() {
    return runUntilSettled(findRecoveryCandidate(this.data));
  }

  /** Returns the ledger of each copy that Settings lists and that can be restored. */
  async loadLocalLedgers() {
    const sources = await listLocalSources(this.data);
    const loads = await runUntilSettled(
      Promise.allSettled(sources.map(({ loadCandidate }) => loadCandidate({}))),
    );
    return loads.filter(({ value }) => value).map(({ value }) => value.ledger);
  }

  /** Returns the keys of the pages in use, in order. */
  listPageKeys() {
    const { generation } = JSON.parse(this.backend.rows.get('head') ?? '{}');
    return [...this.backend.rows.keys()].filter((key) => key.startsWith(`page/${generation}/`));
  }

  clearStore() {
    this.backend.rows.clear();
  }

  deleteLastPage() {
    this.backend.rows.delete(this.listPageKeys().at(-1));
  }

  damagePage(index) {
    this.backend.rows.set(this.listPageKeys()[index], 'damaged');
  }
}

/** Makes every call of the method throw until the returned function is called. */
export function failMethod(target, methodName) {
  const spy = jest.spyOn(target, methodName).mockImplementation(() => {
    throw new Error(`Injected failure of ${methodName}`);
  });
  return () => spy.mockRestore();
}

export async function startPhone(...customerIds) {
  const phone = new Phone();
  await phone.startApp();
  await phone.addCustomers(...customerIds);
  return phone;
}
