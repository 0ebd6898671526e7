import * as fc from 'fast-check';

import { getEntries } from '../../src/domain/debts/lookup';
import { createStatement, STATEMENT_RANGES } from '../../src/domain/debts/reports/statement';
import { formatStatement } from '../../src/formatters/formatStatement';
import { ledgerArbitrary } from '../support/ledgerArbitrary';
import { createDebt, createPayment, getNoon } from '../support/records';

const TODAY = '2027-01-10';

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
