import {
  countCustomersToRemind,
  listCustomersToRemind,
} from '../../src/domain/debts/reminders/reminderList';
import {
  createCustomer,
  createDebt,
  createLedger,
  createPayment,
  getNoon,
} from '../support/records';

const TODAY = '2027-01-10';

function createLedgerWithDebtor(debtDay, customerFields = {}, otherEntries = []) {
  return createLedger({
    customers: [createCustomer(customerFields)],
    entries: [createDebt({ occurredAt: getNoon(debtDay) }), ...otherEntries],
  });
}

describe('listCustomersToRemind', () => {
  test.each([
    ['due today', '2027-01-09', { dueDay: TODAY }, 1],
    ['overdue', '2027-01-01', { dueDay: '2027-01-05' }, 1],
    ['silent for 30 days', '2026-12-11', {}, 1],
    ['silent for 29 days', '2026-12-12', {}, 0],
    ['silent, with a promise for tomorrow', '2026-01-01', { dueDay: '2027-01-11' }, 0],
  ])('of a debtor who is %s', (_description, debtDay, customerFields, length) => {
    const ledger = createLedgerWithDebtor(debtDay, customerFields);

    expect(listCustomersToRemind(ledger, TODAY)).toHaveLength(length);
  });

  test('leaves out a customer who has paid', () => {
    const payment = createPayment({ amount: 500_000, occurredAt: getNoon('2026-02-01') });
    const ledger = createLedgerWithDebtor('2026-01-01', { dueDay: '2026-03-01' }, [payment]);

    expect(listCustomersToRemind(ledger, TODAY)).toEqual([]);
  });
});

test.each([
  ['6 days ago', { lastRemindedAt: getNoon('2027-01-04') }, 0],
  ['7 days ago', { lastRemindedAt: getNoon('2027-01-03') }, 1],
  ['before the promised day', { lastRemindedAt: getNoon('2027-01-09'), dueDay: TODAY }, 1],
  ['on the promised day', { lastRemindedAt: getNoon(TODAY), dueDay: TODAY }, 0],
])('countCustomersToRemind of a debtor reminded %s', (_description, customerFields, expected) => {
  const ledger = createLedgerWithDebtor('2026-01-01', customerFields);

  expect(countCustomersToRemind(ledger, TODAY)).toBe(expected);
});
