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
      ...['save', 'save', 'saveFullPage', 'saveFullPage', 'wait', 'wait', 'wait', 'restore'],
      ...['restart', 'moveClock', 'loseStore', 'loseLastPage', 'damageFirstPage'],
    ),
    // It lasts through all the retries of the action.
    fault: fc.option(fc.constantFrom(...Object.keys(FAULTS)), { freq: 2 }),
    dayCount: fc.constantFrom(-400, -1, 1, 400),
    acceptsOffer: fc.boolean(),
  }),
  { minLength: 8, maxLength: 25 },
);

/** Plays a timeline, and keeps a model of what the owner may expect. Each save adds a unique id. */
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
    const repair = fault ? failMethod(this.phone[FAULTS[fault][0]], FAULTS[fault][1]) : () => {};
    const problem = await this[action](dayCount);
    repair();
    if (problem) await this.recover(acceptsOffer);
  }

  async write(writeLedger, id) {
    const [{ status }] = await Promise.allSettled([writeLedger()]);
    if (status === 'rejected') return;
    if (id) this.savedIds.add(id);
    this.recentStates.push(this.phone.getCustomerIds());
    this.isLossHidden = false;
  }

  save() {
    const id = `saved${++this.idCount}`;
    return this.write(() => this.phone.addCustomers(id), id);
  }

  saveFullPage() {
    const id = `saved${++this.idCount}`;
    return this.write(() => this.phone.addCustomerOnFullPage(id), id);
  }

  async restore() {
    const id = `restored${++this.idCount}`;
    await this.write(() => this.phone.restore(createLedgerWithIds(id)), id);
    if (this.fault === null) this.markCopied();
  }

  markCopied() {
    this.recentStates = [this.phone.getCustomerIds()];
    this.isCopied = this.recentStates[0].length > 0;
  }

  async wait() {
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

  async restart() {
    const problem = await this.phone.start();
    if (problem !== null) return problem;
    const ids = this.phone.getCustomerIds();
    this.isLossHidden = this.fault === 'listing';
    if (this.isLossHidden) this.recentStates.push(ids);
    else if (this.isCopied) this.offers.push({ offered: ids, allowed: [...this.recentStates] });
    return null;
  }

  destroyData(destroy) {
    const { backend, snapshotDirectory } = this.phone;
    const listTexts = () => [...backend.rows.values(), ...snapshotDirectory.texts.values()];
    const isOnDisk = (id) => listTexts().some((text) => text.includes(`"${id}"`));
    const idsOnDisk = [...this.savedIds].filter(isOnDisk);
    if (this.phone.listPageKeys().length > 0) destroy();
    idsOnDisk.filter((id) => !isOnDisk(id)).forEach((id) => this.savedIds.delete(id));
    return this.restart();
  }

  loseStore() {
    return this.destroyData(() => this.phone.loseStore());
  }

  loseLastPage() {
    return this.destroyData(() => this.phone.loseLastPage());
  }

  damageFirstPage() {
    return this.destroyData(() => this.phone.damagePage(0));
  }

  async recover(acceptsOffer) {
    const candidate = await this.phone.findRecoveryCandidate();
    if (this.isCopied) {
      const offered = candidate && listCustomerIds(candidate.ledger);
      this.offers.push({ offered, allowed: [...this.recentStates] });
    }
    const storedLedger = this.phone.data.session.getLedger();
    await this.phone.restore(acceptsOffer && candidate ? candidate.ledger : storedLedger);
    this.markCopied();
    this.fault = null;
    if (await this.restart()) await this.recover(acceptsOffer);
  }
}

function assertOverTimelines(check) {
  return fc.assert(
    fc.asyncProperty(timelineArbitrary, async (steps) => {
      jest.clearAllTimers();
      const timeline = new Timeline();
      await timeline.phone.start();
      for (const step of steps) await timeline.runStep(step);
      await check(timeline);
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
