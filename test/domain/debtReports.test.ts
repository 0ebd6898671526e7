import * as fc from 'fast-check';

import { getDayRange } from '../../src/domain/calendar';
import { findSimilarCustomers, getDebtOverview } from '../../src/domain/debts/overview';
import { AGE_BANDS, calculateDebtAges } from '../../src/domain/debts/reports/debtAge';
import { calculateDebtFlow } from '../../src/domain/debts/reports/debtFlow';
import { createFlowReport } from '../../src/domain/debts/reports/flowReport';
import { ledgerArbitrary } from '../support/ledgerArbitrary';
import {
  createCustomer,
  createDebt,
  createLedger,
  createPayment,
  getNoon,
} from '../support/records';

const TODAY = '2027-01-10';

function createLedgerWithEntries(...entries) {
  return createLedger({ customers: [createCustomer()], entries });
}

test.each([
  ['NGUYEN THI MAI', '', 1],
  ['Lan', '+84 900 000 001', 1],
  ['Lan', '', 0],
])('findSimilarCustomers(%s, %s) finds %d', (name, phone, expected) => {
  expect(findSimilarCustomers(createLedgerWithEntries(), name, phone)).toHaveLength(expected);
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
