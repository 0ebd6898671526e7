import * as fc from 'fast-check';

import { createLedgerWithIds, failMethod, listCustomerIds, Phone } from '../support/Phone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const FAULTS = {
  read: ['backend', 'multiGet'],
  write: ['backend', 'setItem'],
  listing: ['snapshotDirectory', 'listFileNames'],
  snapshotWrite: ['snapshotDirectory', 'appendToFile'],
};

const timelineArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(
      ...[
        'saveCustomer',
        'saveCustomer',
        'saveFullPage',
        'saveFullPage',
        'waitForCopies',
        'waitForCopies',
        'waitForCopies',
        'restoreBackup',
      ],
      ...['restartApp', 'moveClock', 'clearStore', 'deleteLastPage', 'damageFirstPage'],
    ),
    // It lasts through all the retries of the action.
    fault: fc.option(fc.constantFrom(...Object.keys(FAULTS)), { freq: 2 }),
    dayCount: fc.constantFrom(-400, -1, 1, 400),
    acceptsOffer: fc.boolean(),
  }),
  { minLength: 8, maxLength: 25 },
);

/** Runs a sequence of steps, and keeps a model of what the owner may expect. Each save adds a unique id. */
class Timeline {
  phone = new Phone();
  idCount = 0;
  /** Ids that the app accepted, except those that the system destroyed before any copy. */
  savedIds = new Set();
  /** The states of the ledger in use since it was last known to be copied. */
  recentStates = [[]];
  isCopied = false;
  isLossHidden = false;
  /** What each guarantee saw, for the tests to assert on. */
  copies = [];
  offers = [];

  async runStep({ action, fault, dayCount, acceptsOffer }) {
    this.fault = fault;
    const removeFault = fault
      ? failMethod(this.phone[FAULTS[fault][0]], FAULTS[fault][1])
      : () => {};
    const problem = await this[action](dayCount);
    removeFault();
    if (problem) await this.recoverLedger(acceptsOffer);
  }

  async runWrite(writeLedger, id) {
    const [{ status }] = await Promise.allSettled([writeLedger()]);
    if (status === 'rejected') return;
    if (id) this.savedIds.add(id);
    this.recentStates.push(this.phone.getCustomerIds());
    this.isLossHidden = false;
  }

  saveCustomer() {
    const id = `saved${++this.idCount}`;
    return this.runWrite(() => this.phone.addCustomers(id), id);
  }

  saveFullPage() {
    const id = `saved${++this.idCount}`;
    return this.runWrite(() => this.phone.addCustomerOnFullPage(id), id);
  }

  async restoreBackup() {
    const id = `restored${++this.idCount}`;
    await this.runWrite(() => this.phone.restoreLedger(createLedgerWithIds(id)), id);
    if (this.fault === null) this.markCopied();
  }

  markCopied() {
    this.recentStates = [this.phone.getCustomerIds()];
    this.isCopied = this.recentStates[0].length > 0;
  }

  async waitForCopies() {
    await this.phone.waitMinutes(5);
    // Behind a hidden loss the snapshot is ahead of the ledger, and stays so until a change.
    if (this.fault !== null || this.isLossHidden) return;
    const candidate = await this.phone.findRecoveryCandidate();
    const isSnapshot = candidate !== null && candidate.kind !== 'remains';
    this.copies.push({
      copied: isSnapshot ? listCustomerIds(candidate.ledger) : [],
      current: this.phone.getCustomerIds(),
    });
    this.markCopied();
  }

  moveClock(dayCount) {
    this.phone.moveClock(dayCount);
  }

  async restartApp() {
    const problem = await this.phone.startApp();
    if (problem !== null) return problem;
    const ids = this.phone.getCustomerIds();
    this.isLossHidden = this.fault === 'listing';
    if (this.isLossHidden) this.recentStates.push(ids);
    else if (this.isCopied) this.offers.push({ offered: ids, allowed: [...this.recentStates] });
    return null;
  }

  destroyData(damageDisk) {
    const { backend, snapshotDirectory } = this.phone;
    const listTexts = () => [...backend.rows.values(), ...snapshotDirectory.texts.values()];
    const isOnDisk = (id) => listTexts().some((text) => text.includes(`"${id}"`));
    const idsOnDisk = [...this.savedIds].filter(isOnDisk);
    if (this.phone.listPageKeys().length > 0) damageDisk();
    idsOnDisk.filter((id) => !isOnDisk(id)).forEach((id) => this.savedIds.delete(id));
    return this.restartApp();
  }

  clearStore() {
    return this.destroyData(() => this.phone.clearStore());
  }

  deleteLastPage() {
    return this.destroyData(() => this.phone.deleteLastPage());
  }

  damageFirstPage() {
    return this.destroyData(() => this.phone.damagePage(0));
  }

  async recoverLedger(acceptsOffer) {
    const candidate = await this.phone.findRecoveryCandidate();
    if (this.isCopied) {
      const offered = candidate && listCustomerIds(candidate.ledger);
      this.offers.push({ offered, allowed: [...this.recentStates] });
    }
    const storedLedger = this.phone.data.session.getLedger();
    await this.phone.restoreLedger(acceptsOffer && candidate ? candidate.ledger : storedLedger);
    this.markCopied();
    this.fault = null;
    if (await this.restartApp()) await this.recoverLedger(acceptsOffer);
  }
}

function assertOverTimelines(assertTimeline) {
  return fc.assert(
    fc.asyncProperty(timelineArbitrary, async (steps) => {
      jest.clearAllTimers();
      const timeline = new Timeline();
      await timeline.phone.startApp();
      for (const step of steps) await timeline.runStep(step);
      await assertTimeline(timeline);
    }),
    { numRuns: 100 },
  );
}

test('the app discards no saved record: each is in the ledger or in a restorable copy', () =>
  assertOverTimelines(async ({ phone, savedIds }) => {
    const ledgers = [phone.data.session.getLedger(), ...(await phone.loadLocalLedgers())];

    expect(ledgers.flatMap(listCustomerIds)).toEqual(expect.arrayContaining([...savedIds]));
  }));

test('five minutes after any change, the latest copy equals the ledger', () =>
  assertOverTimelines(({ copies }) => {
    expect(copies.map(({ copied }) => copied)).toEqual(copies.map(({ current }) => current));
  }));

test('a start opens or offers the ledger in use, no older than its last copy', () =>
  assertOverTimelines(({ offers }) => {
    for (const { offered, allowed } of offers) expect(allowed).toContainEqual(offered);
  }));
