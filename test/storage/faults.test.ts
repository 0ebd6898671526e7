import { isDeepStrictEqual } from 'node:util';

import * as fc from 'fast-check';

import { addCustomers } from '../../src/domain/debts/customerCommands';
import { applyChanges } from '../../src/domain/ledger/applyChanges';
import { deleteRecord } from '../../src/domain/ledger/changes';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { INITIAL_VERSION } from '../../src/storage/LedgerVersion';
import { BACKENDS } from '../support/backends';
import { createContext } from '../support/records';
import {
  commitChanges,
  createLedgerOfPages,
  createStore,
  FULL_PAGE_LENGTH,
  putCustomer,
  reopenLedger,
} from '../support/stores';

const STORED_LEDGER = createLedgerOfPages(2);
const PAPER_ROW = {
  name: 'Chị Mai',
  phone: '',
  note: '',
  openingAmount: 250_000,
  openingDay: null,
};
const PAPER_CHANGES = addCustomers(STORED_LEDGER, Array(1_000).fill(PAPER_ROW), createContext());

function createCommit(ledger, changes) {
  const nextLedger = applyChanges(ledger, changes);
  return { nextLedger, writeLedger: (store) => store.commit(changes, nextLedger, INITIAL_VERSION) };
}

function createReplacement(nextLedger) {
  return { nextLedger, writeLedger: (store) => store.replaceAll(nextLedger, INITIAL_VERSION) };
}

const OPERATIONS = {
  'the first commit': { ledger: EMPTY_LEDGER, ...createCommit(EMPTY_LEDGER, [putCustomer('new')]) },
  'a commit': { ledger: STORED_LEDGER, ...createCommit(STORED_LEDGER, [putCustomer('new')]) },
  'a paper import': { ledger: STORED_LEDGER, ...createCommit(STORED_LEDGER, PAPER_CHANGES) },
  'a restore': { ledger: STORED_LEDGER, ...createReplacement(createLedgerOfPages(3, 'restored')) },
  'a restore into an empty store': { ledger: EMPTY_LEDGER, ...createReplacement(STORED_LEDGER) },
  'a delete-all': { ledger: STORED_LEDGER, ...createReplacement(EMPTY_LEDGER) },
  'a compaction': {
    ledger: STORED_LEDGER,
    nextLedger: STORED_LEDGER,
    prepareStore: (store) =>
      commitChanges(
        store,
        STORED_LEDGER,
        Array(5).fill(putCustomer('customer0', FULL_PAGE_LENGTH)),
      ),
    writeLedger: (store) => store.compactLog(STORED_LEDGER),
  },
};

describe.each(BACKENDS)('on %s', (_name, Backend) => {
  /** Returns false once `stepOffset` is past the operation's last step. */
  async function checkFaultAtStep(
    { ledger, nextLedger, prepareStore, writeLedger },
    fault,
    stepOffset,
  ) {
    const backend = new Backend();
    const store = await createStore(backend, ledger === EMPTY_LEDGER ? undefined : ledger);
    await prepareStore?.(store);
    const faultStep = backend.faults.stepCount + stepOffset;
    backend.faults.scheduleFault(stepOffset, fault);

    const isAccepted = await writeLedger(store).then(
      () => true,
      () => false,
    );
    const isFaultReached = backend.faults.stepCount > faultStep;

    expect(isAccepted ? [nextLedger] : [ledger, nextLedger]).toContainEqual(
      await reopenLedger(backend),
    );
    return isFaultReached;
  }

  describe.each(['error', 'crash'])('with the fault "%s" at each step', (fault) => {
    test.each(Object.keys(OPERATIONS))('%s leaves the old or the new ledger', async (name) => {
      let stepOffset = 0;
      while (await checkFaultAtStep(OPERATIONS[name], fault, stepOffset)) stepOffset++;

      expect(stepOffset).toBeGreaterThan(0);
    });
  });

  const action = fc.record({
    kind: fc.constantFrom('put', 'put', 'put', 'delete', 'replace', 'compact', 'restart'),
    id: fc.constantFrom('a', 'b', 'c'),
    noteLength: fc.constantFrom(0, 0, 2_000, FULL_PAGE_LENGTH),
    faults: fc.array(fc.tuple(fc.nat(7), fc.constantFrom('error', 'error', 'crash')), {
      maxLength: 2,
    }),
  });

  function planAction({ kind, id, noteLength }, ledger) {
    if (kind === 'put') return createCommit(ledger, [putCustomer(id, noteLength)]);
    if (kind === 'delete') return createCommit(ledger, [deleteRecord('customers', { id })]);
    if (kind === 'compact')
      return { nextLedger: ledger, writeLedger: (store) => store.compactLog(ledger) };
    return createReplacement(
      applyChanges(EMPTY_LEDGER, [putCustomer(id, noteLength), putCustomer('d')]),
    );
  }

  async function runSequence(actions) {
    const backend = new Backend();
    let store = await createStore(backend);
    let ledger = EMPTY_LEDGER;
    // A rejected write may have reached the disk whole, until a later write succeeds.
    let allowedLedgers = [ledger];

    async function restartStore() {
      ledger = await reopenLedger(backend);
      expect(allowedLedgers.some((allowed) => isDeepStrictEqual(allowed, ledger))).toBe(true);
      allowedLedgers = [ledger];
      store = await createStore(backend);
    }

    for (const step of actions) {
      if (step.kind !== 'restart') {
        const { nextLedger, writeLedger } = planAction(step, ledger);
        step.faults.forEach(([stepOffset, fault]) =>
          backend.faults.scheduleFault(stepOffset, fault),
        );
        try {
          await writeLedger(store);
          ledger = nextLedger;
          if (step.kind !== 'compact') allowedLedgers = [nextLedger];
        } catch {
          allowedLedgers.push(nextLedger);
        }
      }
      if (step.kind === 'restart' || backend.faults.isCrashed) await restartStore();
      backend.faults.clearFaults();
    }
    await restartStore();
  }

  test('5,000 random sequences of errors and crashes lose no accepted write', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(action, { minLength: 3, maxLength: 10 }), runSequence),
      { numRuns: 5_000 },
    );
  });
});
