import * as fc from 'fast-check';

import { getDayRange } from '../../src/domain/calendar';
import { listRecentAmounts } from '../../src/domain/debts/history';
import { getEntries } from '../../src/domain/debts/lookup';
import { findSimilarCustomers, getDebtOverview } from '../../src/domain/debts/overview';
import { AGE_BANDS, calculateDebtAges } from '../../src/domain/debts/reports/debtAge';
import { calculateDebtFlow } from '../../src/domain/debts/reports/debtFlow';
import { createFlowReport } from '../../src/domain/debts/reports/flowReport';
import { createStatement, STATEMENT_RANGES } from '../../src/domain/debts/reports/statement';
import { formatDueDay } from '../../src/formatters/debtFormat';
import { formatStatement } from '../../src/formatters/formatStatement';
import { ledgerArbitrary } from '../support/ledgerArbitrary';
import { createCustomer, createDebt, createLedger, createPayment } from '../support/records';

const TODAY = '2027-01-10';

function getNoon(day) {
  return `${day}T05:00:00.000Z`;
}

function createLedgerWithEntries(...entries) {
  return createLedger({ customers: [createCustomer()], entries });
}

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

test.each([
  ['NGUYEN THI MAI', '', 1],
  ['Lan', '+84 900 000 001', 1],
  ['Lan', '', 0],
])('findSimilarCustomers(%s, %s) finds %d', (name, phone, expected) => {
  expect(findSimilarCustomers(createLedgerWithEntries(), name, phone)).toHaveLength(expected);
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

describe('entries of every kind on one day', () => {
  const ledger = createLedgerWithEntries(
    createDebt({ type: 'opening', amount: 1_000 }),
    createDebt({ amount: 200 }),
    createDebt({ amount: 30, orderId: 'order1' }),
    createPayment({ amount: 50 }),
    createPayment({ amount: 4, isWriteOff: true }),
  );

  test('calculateDebtFlow leaves out opening balances and write-offs', () => {
    expect(calculateDebtFlow(ledger, getDayRange('2027-01-05'))).toEqual({
      newDebt: 230,
      collected: 50,
    });
  });

  test('createFlowReport puts them on their day among the last seven', () => {
    expect(createFlowReport(ledger, 'day', 0, TODAY).map(({ newDebt }) => newDebt)).toEqual([
      0, 230, 0, 0, 0, 0, 0,
    ]);
  });
});

describe('calculateDebtAges', () => {
  function getBandAmounts(ledger, today = TODAY) {
    const ages = calculateDebtAges(ledger, today);
    return AGE_BANDS.map((band) => ages[band].amount);
  }

  test.each([
    [29, '2026-12-12', [7, 0, 0]],
    [30, '2026-12-11', [0, 7, 0]],
    [90, '2026-10-12', [0, 7, 0]],
    [91, '2026-10-11', [0, 0, 7]],
  ])('puts a debt of %d days in its band', (_age, day, expected) => {
    expect(
      getBandAmounts(createLedgerWithEntries(createDebt({ amount: 7, occurredAt: getNoon(day) }))),
    ).toEqual(expected);
  });

  test('settles the oldest debt first', () => {
    const ledger = createLedgerWithEntries(
      createDebt({ amount: 100, occurredAt: getNoon('2026-01-01') }),
      createDebt({ amount: 50, occurredAt: getNoon('2027-01-01') }),
      createPayment({ amount: 80, occurredAt: getNoon('2027-01-02') }),
    );

    expect(getBandAmounts(ledger)).toEqual([50, 0, 20]);
  });

  test('gives bands that add up to the overview total', () => {
    fc.assert(
      fc.property(ledgerArbitrary, (ledger) => {
        const [first, second, third] = getBandAmounts(ledger, '2030-01-01');
        expect(first + second + third).toBe(getDebtOverview(ledger).totalOutstanding);
      }),
    );
  });
});

describe('createStatement', () => {
  const entries = [
    createDebt({ amount: 100_000, occurredAt: getNoon('2026-11-01') }),
    createPayment({ amount: 100_000, occurredAt: getNoon('2026-11-02') }),
    createDebt({ amount: 70_000, occurredAt: getNoon('2026-12-31') }),
    createPayment({ amount: 20_000, occurredAt: '2026-12-31T17:00:00.000Z', note: 'Tiền mặt' }),
  ];

  test.each([
    ['sinceSettled', 0, 2],
    ['thisMonth', 70_000, 1],
    ['all', 0, 4],
  ])('%s opens at %d with %d entries', (range, openingBalance, length) => {
    expect(createStatement(entries, range, TODAY)).toMatchObject({
      openingBalance,
      lines: { length },
      closingBalance: 50_000,
    });
  });

  test('sinceSettled restarts after an overpayment', () => {
    const overpaidEntries = [
      createDebt({ amount: 95_000, occurredAt: getNoon('2026-11-01') }),
      createPayment({ amount: 100_000, occurredAt: getNoon('2026-11-02') }),
      createDebt({ amount: 70_000, occurredAt: getNoon('2026-12-31') }),
    ];

    expect(createStatement(overpaidEntries, 'sinceSettled', TODAY)).toMatchObject({
      openingBalance: -5_000,
      lines: { length: 1 },
    });
  });

  test('formats as text', () => {
    const text = formatStatement(createStatement(entries, 'thisMonth', TODAY), {
      shopName: 'Cô Ba',
      customerName: '{{date}} $t(common.today)',
      today: TODAY,
    });

    expect(text.replaceAll('\u00a0', ' ').split('\n')).toEqual([
      'Cô Ba',
      'Sao kê của {{date}} $t(common.today), tính đến 10/01/2027',
      'Nợ đầu kỳ: 70.000 ₫',
      '01/01/2027 Thu tiền (Tiền mặt): −20.000 ₫',
      'Nợ cuối kỳ: 50.000 ₫',
    ]);
  });

  test('always reconciles', () => {
    fc.assert(
      fc.property(ledgerArbitrary, fc.constantFrom(...STATEMENT_RANGES), (ledger, range) => {
        for (const customerEntries of [...ledger.debtEntries.keys()].map((id) =>
          getEntries(ledger, id),
        )) {
          const { openingBalance, lines, closingBalance } = createStatement(
            customerEntries,
            range,
            '2030-01-15',
          );
          const movement = lines.reduce(
            (sum, { entry }) => sum + (entry.type === 'payment' ? -entry.amount : entry.amount),
            0,
          );
          expect(openingBalance + movement).toBe(closingBalance);
        }
      }),
    );
  });
});
