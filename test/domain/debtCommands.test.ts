import { getCustomerBalance } from '../../src/domain/debts/balance';
import {
  addCustomers,
  deleteCustomer,
  setDueDay,
  updateCustomer,
} from '../../src/domain/debts/customerCommands';
import { addEntry, deleteEntry, updateEntry } from '../../src/domain/debts/entryCommands';
import { findCustomer, getEntries } from '../../src/domain/debts/lookup';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { listRecords } from '../../src/domain/ledger/records';
import { getErrorMessage } from '../support/errors';
import { createCustomer, createDebt, createLedger, NOW, runCommand } from '../support/records';

const customerId = 'customer1';
const LEDGER = createLedger({
  customers: [createCustomer({ dueDay: '2027-01-15' })],
  entries: [createDebt({ id: 'debt1', amount: 203_000 })],
});
const CUSTOMER_INPUT = { name: 'Mai', phone: '', note: '', openingAmount: 0, openingDay: null };

function runAddEntry(overrides, now = NOW) {
  return runCommand(
    LEDGER,
    addEntry,
    { customerId, kind: 'debt', amount: 1_000, note: '', day: null, ...overrides },
    now,
  );
}

test.each([
  [0, 'Số tiền phải lớn hơn 0'],
  [10_000_000_001, 'Số tiền tối đa là 10.000.000.000 ₫'],
])('addEntry refuses the amount %d', (amount, message) => {
  expect(getErrorMessage(() => runAddEntry({ amount }))).toBe(message);
});

test('addEntry accepts the largest amount', () => {
  expect(getCustomerBalance(runAddEntry({ amount: 10_000_000_000 }), customerId)).toBe(
    10_000_203_000,
  );
});

test('addEntry refuses tomorrow', () => {
  expect(getErrorMessage(() => runAddEntry({ day: '2027-01-11' }))).toBe(
    'Không chọn được ngày trong tương lai',
  );
});

test('addEntry accepts today at 06:30 in Vietnam, when it is still yesterday in UTC', () => {
  const ledger = runAddEntry({ day: '2027-01-10' }, '2027-01-09T23:30:00.000Z');

  expect(getEntries(ledger, customerId)[1].occurredAt).toBe('2027-01-09T23:30:00.000Z');
});

test('a back-dated entry sorts before later ones', () => {
  const entries = getEntries(runAddEntry({ day: '2026-12-01' }), customerId);

  expect(entries.map(({ amount }) => amount)).toEqual([1_000, 203_000]);
});

test('a back-dated entry follows the entries already on its day', () => {
  const ledger = runAddEntry({ kind: 'payment', day: '2027-01-05' }, '2027-01-06T01:00:00.000Z');

  expect(getEntries(ledger, customerId).map(({ type }) => type)).toEqual(['debt', 'payment']);
});

test('entries with equal occurredAt keep their creation order', () => {
  const entries = [
    createDebt({ id: 'a', createdAt: '2027-01-07T00:00:00.000Z' }),
    createDebt({ id: 'b', createdAt: '2027-01-06T00:00:00.000Z' }),
  ];

  expect(getEntries(createLedger({ entries }), customerId).map(({ id }) => id)).toEqual(['b', 'a']);
});

test('a write-off is stored as a payment with isWriteOff', () => {
  expect(getEntries(runAddEntry({ kind: 'writeOff' }), customerId)[1]).toMatchObject({
    type: 'payment',
    isWriteOff: true,
  });
});

test('a write-off above the balance is refused', () => {
  expect(getErrorMessage(() => runAddEntry({ kind: 'writeOff', amount: 203_001 }))).toBe(
    'Không bớt được nhiều hơn số còn nợ',
  );
});

test.each([
  [203_000, undefined],
  [202_999, '2027-01-15'],
])('a payment of %d of 203.000 leaves the due day as %s', (amount, expected) => {
  expect(findCustomer(runAddEntry({ kind: 'payment', amount }), customerId).dueDay).toBe(expected);
});

test('raising a write-off above the balance is refused', () => {
  const ledger = runAddEntry({ kind: 'writeOff' });
  const input = {
    customerId,
    entryId: getEntries(ledger, customerId)[1].id,
    amount: 203_001,
    note: '',
    day: null,
  };

  expect(getErrorMessage(() => runCommand(ledger, updateEntry, input))).toBe(
    'Không bớt được nhiều hơn số còn nợ',
  );
});

test('deleting the only debt clears the due day', () => {
  expect(
    findCustomer(runCommand(LEDGER, deleteEntry, { customerId, entryId: 'debt1' }), customerId)
      .dueDay,
  ).toBeUndefined();
});

test('updateEntry keeps the time when the day is unchanged', () => {
  const ledger = runCommand(LEDGER, updateEntry, {
    customerId,
    entryId: 'debt1',
    amount: 5_000,
    note: '',
    day: '2027-01-05',
  });

  expect(getEntries(ledger, customerId)).toMatchObject([
    { amount: 5_000, occurredAt: '2027-01-05T03:00:00.000Z' },
  ]);
});

test('setDueDay refuses a past day', () => {
  expect(
    getErrorMessage(() => runCommand(LEDGER, setDueDay, { customerId, dueDay: '2027-01-09' })),
  ).toBe('Ngày hẹn trả phải từ hôm nay trở đi.');
});

test('addCustomers stores the name trimmed, in NFC', () => {
  const input = { ...CUSTOMER_INPUT, name: ' Nguyễn '.normalize('NFD') };

  const ledger = runCommand(EMPTY_LEDGER, addCustomers, [input]);

  expect(listRecords(ledger.customers)).toMatchObject([{ name: 'Nguyễn' }]);
});

test('addCustomers normalizes the phone', () => {
  const input = { ...CUSTOMER_INPUT, phone: '+84 900 000 001' };

  const ledger = runCommand(EMPTY_LEDGER, addCustomers, [input]);

  expect(listRecords(ledger.customers)).toMatchObject([{ phone: '0900000001' }]);
});

test('updateCustomer edits the existing opening entry', () => {
  const ledger = createLedger({
    customers: [createCustomer()],
    entries: [createDebt({ type: 'opening' })],
  });

  const updated = runCommand(ledger, updateCustomer, {
    ...CUSTOMER_INPUT,
    customerId,
    openingAmount: 70_000,
  });

  expect(getEntries(updated, customerId)).toMatchObject([{ type: 'opening', amount: 70_000 }]);
});

test('deleteCustomer removes the entries too', () => {
  expect(runCommand(LEDGER, deleteCustomer, customerId)).toEqual(EMPTY_LEDGER);
});

test.each([
  ['addEntry', addEntry, { kind: 'debt', amount: 1_000, note: '', day: '1999-12-31' }],
  ['updateEntry', updateEntry, { entryId: 'debt1', amount: 1_000, note: '', day: '0202-01-05' }],
  [
    'updateCustomer',
    updateCustomer,
    { ...CUSTOMER_INPUT, openingAmount: 1, openingDay: '1926-01-05' },
  ],
  ['setDueDay', setDueDay, { dueDay: '0027-01-15' }],
])('%s refuses a day before 2000', (_name, command, input) => {
  expect(getErrorMessage(() => runCommand(LEDGER, command, { customerId, ...input }))).toBe(
    'Ngày phải từ năm 2000 trở đi. Hãy xem lại năm.',
  );
});

test('setDueDay refuses a year that a backup cannot hold', () => {
  expect(
    getErrorMessage(() => runCommand(LEDGER, setDueDay, { customerId, dueDay: '3027-01-15' })),
  ).toBe('Không có ngày này. Hãy chọn lại.');
});

test('a stored entry from before 2000 can still be edited', () => {
  const entries = [createDebt({ id: 'old', occurredAt: '1999-01-05T03:00:00.000Z' })];
  const ledger = createLedger({ customers: [createCustomer()], entries });
  const input = { customerId, entryId: 'old', amount: 7_000, note: '', day: '1999-01-05' };

  expect(getCustomerBalance(runCommand(ledger, updateEntry, input), customerId)).toBe(7_000);
});
