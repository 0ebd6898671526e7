import * as fc from 'fast-check';

import { MemoryKeyValueStorage } from '../../dev/standIns/MemoryKeyValueStorage';
import { MemoryLedgerStore } from '../../dev/standIns/MemoryLedgerStore';
import { getCustomerBalance } from '../../src/domain/debts/balance';
import { addCustomers, deleteCustomer } from '../../src/domain/debts/customerCommands';
import { addEntry, deleteEntry, updateEntry } from '../../src/domain/debts/entryCommands';
import { EMPTY_LEDGER, iterateRecordsAsChanges } from '../../src/domain/ledger/ledger';
import { listRecords } from '../../src/domain/ledger/records';
import { listOrders } from '../../src/domain/orders/lookup';
import { addOrder, changeOrderStatuses, deleteOrder } from '../../src/domain/orders/orderCommands';
import { ORDER_STATUSES } from '../../src/domain/orders/types';
import { UserFacingError } from '../../src/domain/UserFacingError';
import { LedgerSession } from '../../src/state/LedgerSession';
import { readBackup, writeBackup } from '../support/backups';
import {
  CASH_PLANNERS,
  COD_PLANNERS,
  IMPORT_PLANNERS,
  pickItem,
  STEP_FIELDS,
  SUPPLIER_PLANNERS,
  TAX_YEAR_PLANNERS,
} from '../support/commandSteps';
import { createParcelLedger } from '../support/parcels';
import {
  createContext,
  createCustomer,
  createDebt,
  createLedger,
  createOrderInput,
} from '../support/records';
import { createStore, reopenLedger } from '../support/stores';

const DEBT_INPUT = { customerId: 'customer1', kind: 'debt', amount: 1_000, note: '', day: null };

function createSession(ledger = createLedger({ customers: [createCustomer()] })) {
  const store = new MemoryLedgerStore(ledger);
  return { store, session: new LedgerSession(store, ledger, createContext) };
}

test('a failed write leaves the ledger in memory as it was', async () => {
  const { store, session } = createSession();
  const ledger = session.getLedger();
  store.isWriteFailing = true;

  await expect(session.executeCommand(addEntry, DEBT_INPUT)).rejects.toThrow('isWriteFailing');

  expect(session.getLedger()).toBe(ledger);
});

test('overlapping commands each see the result of the one before', async () => {
  const { session } = createSession();

  await Promise.all([
    session.executeCommand(addOrder, createOrderInput()),
    session.executeCommand(addOrder, createOrderInput()),
  ]);

  expect(listOrders(session.getLedger().orders).map(({ code }) => code)).toEqual([
    'DH0002',
    'DH0001',
  ]);
});

test('undo restores a deleted customer with every entry', async () => {
  const ledger = createLedger({
    customers: [createCustomer()],
    entries: [createDebt(), createDebt()],
  });
  const { session } = createSession(ledger);

  await session.undoCommit(await session.executeCommand(deleteCustomer, 'customer1'));

  expect(session.getLedger()).toEqual(ledger);
});

test('undo never lowers nextOrderNumber', async () => {
  const { session } = createSession();

  await session.undoCommit(await session.executeCommand(addOrder, createOrderInput()));

  expect(session.getLedger()).toMatchObject({
    orders: new Map(),
    settings: { nextOrderNumber: 2 },
  });
});

test('undo is refused after another commit', async () => {
  const { session } = createSession();
  const commit = await session.executeCommand(addEntry, DEBT_INPUT);
  await session.executeCommand(addEntry, DEBT_INPUT);

  await expect(session.undoCommit(commit)).rejects.toThrow('undoExpired');
});

describe('after any sequence of commands', () => {
  const PLANNERS = {
    ...SUPPLIER_PLANNERS,
    ...CASH_PLANNERS,
    ...TAX_YEAR_PLANNERS,
    ...COD_PLANNERS,
    ...IMPORT_PLANNERS,
  };
  const steps = fc.array(
    fc.record({
      action: fc.constantFrom(
        'addCustomer',
        'debt',
        'debt',
        'payment',
        'edit',
        'deleteEntry',
        'deleteCustomer',
        'addOrder',
        'status',
        'deleteOrder',
        ...Object.keys(PLANNERS),
      ),
      ...STEP_FIELDS,
      isUndone: fc.constantFrom(false, false, false, true),
    }),
    { minLength: 10, maxLength: 120, size: 'max' },
  );

  /** Returns the command, its input, and its effect on one customer's balance in a naive model. */
  function planStep(ledger, step) {
    const { action, index, amount, day } = step;
    if (action in PLANNERS) return PLANNERS[action](ledger, step);
    const customerId =
      pickItem(
        listRecords(ledger.customers).map(({ id }) => id),
        index,
      ) ?? 'missing';
    const entry =
      pickItem(listRecords(ledger.debtEntries), index) ?? createDebt({ customerId: 'missing' });
    const entryInput = { customerId: entry.customerId, entryId: entry.id, amount, note: '', day };
    const sign = entry.type === 'payment' ? -1 : 1;
    const orderId = pickItem(listOrders(ledger.orders), index)?.id ?? 'missing';
    return {
      addCustomer: [
        addCustomers,
        [{ name: 'Mai', phone: '', note: '', openingAmount: 0, openingDay: null }],
      ],
      debt: [addEntry, { customerId, kind: 'debt', amount, note: '', day }, customerId, amount],
      payment: [
        addEntry,
        { customerId, kind: 'payment', amount, note: '', day },
        customerId,
        -amount,
      ],
      edit: [updateEntry, entryInput, entry.customerId, sign * (amount - entry.amount)],
      deleteEntry: [deleteEntry, entryInput, entry.customerId, -sign * entry.amount],
      deleteCustomer: [deleteCustomer, customerId],
      addOrder: [addOrder, createOrderInput()],
      status: [changeOrderStatuses, { orderIds: [orderId], status: ORDER_STATUSES[amount % 4] }],
      deleteOrder: [deleteOrder, orderId],
    }[action];
  }

  async function runSteps(sequence) {
    const storage = new MemoryKeyValueStorage();
    const session = new LedgerSession(await createStore(storage), EMPTY_LEDGER, createContext);
    await session.executeCommand(
      () => [...iterateRecordsAsChanges(createParcelLedger())],
      undefined,
    );
    const committedActions = [];
    const modelBalances = new Map();
    for (const step of sequence) {
      try {
        const [command, input, customerId, difference = 0] = planStep(session.getLedger(), step);
        const commit = await session.executeCommand(command, input);
        if (commit.changes.length > 0) committedActions.push(step.action);
        if (step.isUndone) await session.undoCommit(commit);
        else modelBalances.set(customerId, (modelBalances.get(customerId) ?? 0) + difference);
      } catch (error) {
        if (!(error instanceof UserFacingError)) throw error;
      }
    }
    // An empty command waits in the queue for a pending compaction.
    await session.executeCommand(() => [], undefined);
    return { storage, ledger: session.getLedger(), modelBalances, committedActions };
  }

  function assertAfterSteps(assertOutcome) {
    return fc.assert(
      fc.asyncProperty(steps, async (sequence) => assertOutcome(await runSteps(sequence))),
      { numRuns: 50 },
    );
  }

  test('the generated sequences get every planned command accepted', async () => {
    const results = await Promise.all(fc.sample(steps, 40).map(runSteps));

    const actions = new Set(results.flatMap(({ committedActions }) => committedActions));
    expect(Object.keys(PLANNERS).filter((action) => !actions.has(action))).toEqual([]);
  });

  test('balances equal those of a naive model', () =>
    assertAfterSteps(({ ledger, modelBalances }) => {
      for (const { id } of listRecords(ledger.customers))
        expect(getCustomerBalance(ledger, id)).toBe(modelBalances.get(id) ?? 0);
    }));

  test('the reopened ledger equals the one in memory', () =>
    assertAfterSteps(async ({ storage, ledger }) => {
      expect(await reopenLedger(storage)).toStrictEqual(ledger);
    }));

  test('the backup restores to the ledger in memory', () =>
    assertAfterSteps(({ ledger }) => {
      expect(readBackup(writeBackup(ledger))).toStrictEqual(ledger);
    }));
});
