import { listRecentAmounts } from '../../src/domain/debts/history';
import { getDebtOverview } from '../../src/domain/debts/overview';
import { formatDueDay } from '../../src/formatters/debtFormat';
import { createCustomer, createDebt, createLedger, createPayment } from '../support/records';

const TODAY = '2027-01-10';

describe('getDebtOverview', () => {
  const ledger = createLedger({
    customers: ['small', 'overpaid', 'large'].map((id) => createCustomer({ id })),
    entries: [
      createDebt({ customerId: 'small', amount: 100 }),
      createPayment({ customerId: 'overpaid', amount: 40 }),
      createDebt({ customerId: 'large', amount: 900 }),
    ],
  });

  test('sums positive balances only', () => {
    expect(getDebtOverview(ledger).totalOutstanding).toBe(1_000);
  });

  test('sorts by balance, highest first', () => {
    expect(getDebtOverview(ledger).summaries.map(({ customer }) => customer.id)).toEqual([
      'large',
      'small',
      'overpaid',
    ]);
  });
});

test('listRecentAmounts returns distinct amounts of one kind, newest first', () => {
  const entries = [
    createDebt({ amount: 1 }),
    createDebt({ amount: 2 }),
    createPayment({ amount: 3 }),
    createDebt({ amount: 1 }),
  ];

  expect(listRecentAmounts(entries, 'debt')).toEqual([1, 2]);
});

test.each([
  ['2027-01-11', 'Hẹn 11/01/2027'],
  ['2027-01-10', 'Hẹn hôm nay'],
  ['2027-01-07', 'Quá hạn 3 ngày'],
])('formatDueDay(%s) returns %s', (dueDay, expected) => {
  expect(formatDueDay(dueDay, TODAY)).toBe(expected);
});
