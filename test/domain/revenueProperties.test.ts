import * as fc from 'fast-check';

import { createDay, getMonth, getStartOfDay } from '../../src/domain/calendar';
import { createCashMonth, listMonthTotals } from '../../src/domain/cash/cashBook';
import { deleteCashEntry } from '../../src/domain/cash/cashCommands';
import { getYearSpan, listMonths } from '../../src/domain/cash/months';
import { findSaleOverlap } from '../../src/domain/cash/saleOverlap';
import { SALE_SPANS } from '../../src/domain/cash/types';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { listRecords } from '../../src/domain/ledger/records';
import { QUARTERS, SECTOR_KEYS, TAX_METHODS } from '../../src/domain/tax/types';
import { estimatePeriod, getYearTaxData } from '../../src/domain/tax/yearTaxData';
import { UserFacingError } from '../../src/domain/UserFacingError';
import { createCashBookSheet } from '../../src/formatters/createCashBookSheet';
import { readBackup, writeBackup } from '../support/backups';
import {
  addExpense,
  addSale,
  createBooks,
  MILLION,
  recordQuarters,
  TODAY,
  typeAmount,
  typeRevenue,
} from '../support/cashRecords';
import {
  createCustomer,
  createDebt,
  createLedger,
  createPayment,
  createSale,
  runCommand,
} from '../support/records';

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

describe('the quarters of an ended year', () => {
  const millions = fc.integer({ min: 1, max: 900 });
  const choices = fc.record({
    taxSector: fc.constantFrom(...SECTOR_KEYS),
    taxMethod: fc.constantFrom(...TAX_METHODS),
  });
  const revenueEntry = fc.oneof(
    fc
      .array(millions, { maxLength: 4 })
      .map((amounts) => (ledger) => recordQuarters(ledger, amounts)),
    fc
      .record(
        { year: fc.nat(4_000), Q1: millions, Q2: millions, Q3: millions, Q4: millions },
        { requiredKeys: [] },
      )
      // With every quarter typed, a different typed year is a conflict that the screen points out.
      .filter((typed) => Object.keys(typed).length < 5)
      .map((typed) => (ledger) => typeRevenue(ledger, typed)),
  );
  const costEntry = fc.oneof(
    fc
      .nat(2_000_000_000)
      .map(
        (costs) => (ledger) => typeAmount(ledger, { name: 'typedCosts', period: 'year' }, costs),
      ),
    fc.tuple(fc.integer({ min: 1, max: 12 }), millions).map(
      ([month, costs]) =>
        (ledger) =>
          addExpense(ledger, createDay(2026, month, 1), costs * MILLION),
    ),
  );
  const estimates = fc
    .tuple(choices, revenueEntry, costEntry)
    .map(([settings, addRevenue, addCosts]) => {
      const ledger = addCosts(addRevenue(createLedger({ settings })));
      const taxData = getYearTaxData(ledger, 2026, TODAY);
      return {
        year: estimatePeriod(taxData, 'year'),
        quarters: QUARTERS.map((quarter) => estimatePeriod(taxData, quarter)),
      };
    });

  test('add up to its revenue', () => {
    fc.assert(
      fc.property(estimates, ({ year, quarters }) => {
        expect(sumValues(quarters.map(({ input }) => input.revenue))).toBe(year.input.revenue);
      }),
    );
  });

  test('add up to its tax within rounding', () => {
    fc.assert(
      fc.property(estimates, ({ year, quarters }) => {
        const difference =
          sumValues(quarters.map(({ result }) => result.total)) - year.result.total;

        // Three amounts in each of five estimates are rounded by at most half a đồng.
        expect(Math.abs(difference)).toBeLessThanOrEqual(7);
      }),
    );
  });

  test('agree with it about exemption', () => {
    fc.assert(
      fc.property(estimates, ({ year, quarters }) => {
        expect(quarters.map(({ isExempt }) => isExempt)).toEqual(Array(4).fill(year.isExempt));
      }),
    );
  });
});

describe('no sale counts twice', () => {
  // Few days, at the edges of months and quarters, so that records often overlap.
  const day = fc
    .tuple(fc.constantFrom(1, 3, 4, 12), fc.constantFrom(1, 30))
    .map(([month, dayOfMonth]) => createDay(2026, month, dayOfMonth));
  const sale = fc.record({
    day,
    amount: fc.integer({ min: 1, max: 1_000_000 }),
    kind: fc.constantFrom('cash', 'credit', 'order', 'orderOnCredit'),
  });
  /** Each of these records the true amount of one sale, one day or one month. */
  const notation = fc.record({ saleIndex: fc.nat(), span: fc.constantFrom(...SALE_SPANS) });

  function recordOrdersAndDebts(sales, areCreditSalesInCounterTotals) {
    const orders = [];
    const entries = [createDebt({ type: 'opening', occurredAt: '2026-03-01T03:00:00.000Z' })];
    for (const { day, amount, kind } of sales) {
      const occurredAt = getStartOfDay(day);
      if (kind.startsWith('order')) orders.push(createSale(amount, occurredAt));
      if (kind === 'orderOnCredit')
        entries.push(createDebt({ amount, occurredAt, orderId: orders.at(-1).id }));
      if (kind === 'credit')
        entries.push(createDebt({ amount, occurredAt }), createPayment({ amount, occurredAt }));
    }
    return createLedger({
      customers: [createCustomer()],
      orders,
      entries,
      settings: { areCreditSalesInCounterTotals },
    });
  }

  /** Records the counter sales in any mix of single sales and totals, and answers each question truthfully. */
  function recordCounterSales(initialLedger, sales, notations) {
    let ledger = initialLedger;
    const notedSales = new Set();
    const coveredSales = new Set();
    const chosenNotations = sales.length === 0 ? [] : notations;
    for (const { saleIndex, span } of chosenNotations) {
      const chosenSale = sales[saleIndex % sales.length];
      if (span === 'single' && notedSales.has(chosenSale)) continue;
      const covered = {
        single: [chosenSale],
        day: sales.filter(({ day }) => day === chosenSale.day),
        month: sales.filter(({ day }) => getMonth(day) === getMonth(chosenSale.day)),
      }[span];
      const draft = {
        day: chosenSale.day,
        amount: sumValues(covered.map(({ amount }) => amount)),
        span,
      };
      const totalId = findSaleOverlap(ledger, draft).totals[0]?.id;
      ledger = addSale(ledger, draft.day, draft.amount, { span, includesParts: true, totalId });
      if (span === 'single') notedSales.add(chosenSale);
      covered.forEach((coveredSale) => coveredSales.add(coveredSale));
    }
    const otherSales = sales.filter((counterSale) => !coveredSales.has(counterSale));
    return otherSales.reduce((current, { day, amount }) => addSale(current, day, amount), ledger);
  }

  const shop = fc
    .tuple(fc.array(sale, { maxLength: 12 }), fc.array(notation, { maxLength: 10 }), fc.boolean())
    .map(([sales, notations, isCreditInCounter]) => {
      const counterSales = sales.filter(
        ({ kind }) => kind === 'cash' || (kind === 'credit' && isCreditInCounter),
      );
      return {
        ledger: recordCounterSales(
          recordOrdersAndDebts(sales, isCreditInCounter),
          counterSales,
          notations,
        ),
        expected: sumValues(sales.map(({ amount }) => amount)),
      };
    });

  function sumDatedRows({ rows }) {
    return sumValues(rows.filter((row) => row[0]?.day).map((row) => row[2]));
  }

  test.each([
    ['the Tax tab', (ledger) => [getYearTaxData(ledger, 2026, TODAY).revenue.amounts.year]],
    [
      "the cash book's months",
      (ledger) =>
        listMonths(getYearSpan(2026)).map((month) => createCashMonth(ledger, month).revenue),
    ],
    [
      "the cash book's year",
      (ledger) => listMonthTotals(ledger, 2026).map(({ revenue }) => revenue),
    ],
    [
      "the cash book's export",
      (ledger) => [sumDatedRows(createCashBookSheet(ledger, getYearSpan(2026)))],
    ],
    [
      'the revenue books',
      (ledger) => QUARTERS.map((quarter) => sumDatedRows(createBooks(ledger, quarter)[0])),
    ],
  ])('in %s', (_name, listAmounts) => {
    fc.assert(
      fc.property(shop, ({ ledger, expected }) => {
        expect(sumValues(listAmounts(ledger))).toBe(expected);
      }),
    );
  });
});

test('the backup restores after any additions, edits and deletions of sales', () => {
  const step = fc.record({
    action: fc.constantFrom('add', 'add', 'edit', 'delete'),
    entryIndex: fc.nat(),
    day: fc.constantFrom('2026-11-30', '2026-12-01', '2026-12-31'),
    amount: fc.integer({ min: 1, max: 50 }),
    span: fc.constantFrom(...SALE_SPANS),
    includesParts: fc.boolean(),
    totalIndex: fc.nat(2),
  });

  function applyStep(ledger, { action, entryIndex, totalIndex, ...fields }) {
    const entries = listRecords(ledger.cashEntries);
    const entryId = action === 'add' ? undefined : entries[entryIndex % entries.length]?.id;
    if (action === 'delete') return entryId ? runCommand(ledger, deleteCashEntry, entryId) : ledger;
    const totalId = findSaleOverlap(ledger, { ...fields, entryId }).totals[totalIndex]?.id;
    try {
      return addSale(ledger, fields.day, fields.amount, { ...fields, entryId, totalId });
    } catch (error) {
      if (error instanceof UserFacingError && error.key === 'cash.errors.totalBelowParts')
        return ledger;
      throw error;
    }
  }

  fc.assert(
    fc.property(fc.array(step, { maxLength: 15 }), (steps) => {
      const ledger = steps.reduce(applyStep, EMPTY_LEDGER);

      // A restore refuses an id that is stored twice.
      expect(readBackup(writeBackup(ledger))).toStrictEqual(ledger);
    }),
  );
});
