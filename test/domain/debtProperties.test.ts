import * as fc from 'fast-check';

import { addMilliseconds } from '../../src/domain/calendar';
import { getSignedAmount } from '../../src/domain/debts/balance';
import {
  addCustomers,
  addCustomerWithDebt,
  addToCustomer,
  deleteCustomer,
  setDueDay,
  updateCustomer,
} from '../../src/domain/debts/customerCommands';
import {
  addEntry,
  deleteEntry,
  moveEntry,
  switchEntryType,
  updateEntry,
} from '../../src/domain/debts/entryCommands';
import { calculateHistory } from '../../src/domain/debts/history';
import { getEntries } from '../../src/domain/debts/lookup';
import { mergeCustomers } from '../../src/domain/debts/mergeCustomers';
import { getDebtOverview } from '../../src/domain/debts/overview';
import { applyChanges } from '../../src/domain/ledger/applyChanges';
import { invertChanges } from '../../src/domain/ledger/invertChanges';
import { listRecords } from '../../src/domain/ledger/records';
import { sumAmounts } from '../../src/domain/money';
import { changeOrderStatuses, correctCompletionDay } from '../../src/domain/orders/orderCommands';
import { recordOrderAsDebt } from '../../src/domain/orders/recordOrderAsDebt';
import { UserFacingError } from '../../src/domain/UserFacingError';
import { readBackup, writeBackup } from '../support/backups';
import {
  createContext,
  createCustomer,
  createDebt,
  createLedger,
  createOrder,
  NOW,
} from '../support/records';

const LEDGER = createLedger({
  customers: ['a', 'b', 'c'].map((id) => createCustomer({ id })),
  entries: ['a', 'b', 'c'].map((customerId) => createDebt({ customerId, amount: 6_000 })),
  orders: [createOrder({ id: 'order1', status: 'completed' })],
});

/** Each takes the same wide input, and reads the fields that it needs. */
const COMMANDS = {
  addEntry,
  updateEntry,
  deleteEntry,
  moveEntry,
  switchEntryType,
  addCustomerWithDebt,
  addToCustomer,
  updateCustomer,
  setDueDay,
  mergeCustomers,
  recordOrderAsDebt,
  correctCompletionDay,
  changeOrderStatuses,
  addCustomers: (ledger, input, context) => addCustomers(ledger, [input], context),
  deleteCustomer: (ledger, input) => deleteCustomer(ledger, input.customerId),
};

function createWeightedArbitrary(validValues, edgeValues) {
  return fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...validValues) },
    { weight: 1, arbitrary: fc.constantFrom(...edgeValues) },
  );
}

function createStepArbitrary(commandNames, kinds = ['debt', 'payment', 'writeOff']) {
  return fc.record({
    // Half of the steps add an entry, so that the others have something to correct.
    commandName: fc.oneof(fc.constant('addEntry'), fc.constantFrom(...commandNames)),
    customerIndex: fc.nat(20),
    otherIndex: fc.nat(20),
    entryIndex: fc.nat(20),
    kind: fc.constantFrom(...kinds),
    amount: createWeightedArbitrary(
      [1_000, 2_000, 3_000, 6_000],
      [0, 0.5, 10_000_000_000, 10_000_000_001],
    ),
    day: createWeightedArbitrary(
      ['2027-01-10', '2027-01-10', '2027-01-05', '2027-01-07', '2026-12-31'],
      ['0202-01-05', '1999-12-31', '2000-01-01', '2026-02-30', '2027-01-20', '3027-01-01'],
    ),
    name: createWeightedArbitrary(['Mai'], [' ', 'a'.repeat(81)]),
    phone: createWeightedArbitrary(['', '0900000002'], ['1'.repeat(65)]),
    note: createWeightedArbitrary(['', 'Gạo'], ['a'.repeat(499), 'b'.repeat(501)]),
    shouldMoveOpening: fc.boolean(),
  });
}

function createInput(ledger, step) {
  const pickId = (records, index) => records[index % records.length]?.id ?? 'missing';
  const customerId = pickId(listRecords(ledger.customers), step.customerIndex);
  const otherId = pickId(listRecords(ledger.customers), step.otherIndex);
  return {
    ...step,
    customerId,
    targetCustomerId: otherId,
    keptId: otherId,
    removedId: customerId,
    entryId: pickId(getEntries(ledger, customerId), step.entryIndex),
    openingAmount: step.amount,
    openingDay: step.day,
    dueDay: step.day,
    orderId: 'order1',
    orderIds: ['order1'],
    status: 'shipping',
  };
}

/** A refused command changes nothing. */
function listChanges(ledger, step, stepIndex) {
  const context = createContext(addMilliseconds(NOW, stepIndex * 1_000));
  try {
    return COMMANDS[step.commandName](ledger, createInput(ledger, step), context);
  } catch (error) {
    if (error instanceof UserFacingError) return [];
    throw error;
  }
}

/** Calls `check` with the ledgers before and after each step of many random sequences. */
function checkEachStep(stepArbitrary, assertOutcome) {
  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }), (steps) => {
      steps.reduce((previousLedger, step, stepIndex) => {
        const changes = listChanges(previousLedger, step, stepIndex);
        const ledger = applyChanges(previousLedger, changes);
        assertOutcome({ previousLedger, ledger, changes, commandName: step.commandName });
        return ledger;
      }, LEDGER);
    }),
    { numRuns: 60 },
  );
}

function sumBalances(ledger) {
  return sumAmounts(getDebtOverview(ledger).summaries, ({ balance }) => balance);
}

const ANY_STEP = createStepArbitrary(Object.keys(COMMANDS));

test('whatever commands ran, the backup restores', () => {
  checkEachStep(ANY_STEP, ({ ledger }) => expect(readBackup(writeBackup(ledger))).toEqual(ledger));
});

test('whatever command ran, undo restores the ledger', () => {
  checkEachStep(ANY_STEP, ({ previousLedger, ledger, changes }) =>
    expect(applyChanges(ledger, invertChanges(previousLedger, changes))).toEqual(previousLedger),
  );
});

test('no correction leaves a write-off above the balance before it', () => {
  const corrections = [
    'updateEntry',
    'deleteEntry',
    'moveEntry',
    'switchEntryType',
    'updateCustomer',
  ];
  checkEachStep(createStepArbitrary(corrections), ({ ledger }) => {
    const lines = ['a', 'b', 'c'].flatMap((id) => calculateHistory(getEntries(ledger, id)));

    expect(lines.filter((line) => line.entry.isWriteOff && line.balanceAfter < 0)).toEqual([]);
  });
});

test('merging keeps the sum of all balances', () => {
  checkEachStep(
    createStepArbitrary(['mergeCustomers']),
    ({ previousLedger, ledger, commandName }) => {
      if (commandName === 'mergeCustomers')
        expect(sumBalances(ledger)).toBe(sumBalances(previousLedger));
    },
  );
});

test('moving a debt or a payment keeps the sum of all balances', () => {
  const step = createStepArbitrary(['moveEntry'], ['debt', 'payment']);
  checkEachStep(step, ({ previousLedger, ledger, commandName }) => {
    if (commandName === 'moveEntry') expect(sumBalances(ledger)).toBe(sumBalances(previousLedger));
  });
});

test('moving changes no amount but that of a write-off', () => {
  const sumMoney = (ledger) =>
    sumAmounts(listRecords(ledger.debtEntries), (entry) =>
      entry.isWriteOff ? 0 : getSignedAmount(entry),
    );
  checkEachStep(createStepArbitrary(['moveEntry']), ({ previousLedger, ledger, commandName }) => {
    if (commandName === 'moveEntry') expect(sumMoney(ledger)).toBe(sumMoney(previousLedger));
  });
});
