import { applyChanges } from '../../src/domain/ledger/applyChanges';
import { putRecord } from '../../src/domain/ledger/changes';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { saveSupplierEntry } from '../../src/domain/suppliers/supplierCommands';
import { hasConflictingYear } from '../../src/domain/tax/periodAmounts';
import {
  findExceededMethodLimit,
  findThresholdQuarter,
  getThresholdStatus,
} from '../../src/domain/tax/threshold';
import { TAX_PERIODS } from '../../src/domain/tax/types';
import { settleWithheldTax } from '../../src/domain/tax/withheldTax';
import { splitRevenueByChannel } from '../../src/domain/tax/yearRevenue';
import { estimatePeriod, getYearTaxData } from '../../src/domain/tax/yearTaxData';
import { createEstimateDraft } from '../../src/formatters/createEstimateDraft';
import { readBackup, writeBackup } from '../support/backups';
import {
  addExpense,
  addSale,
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
  createSale,
  runCommand,
} from '../support/records';

const QUARTERS = { Q1: 400, Q2: 240, Q3: 240, Q4: 420 };
const INCOME_LEDGER = createLedger({ settings: { taxMethod: 'income' } });

function getTaxData(ledger, today = TODAY) {
  return getYearTaxData(ledger, 2026, today);
}

test.each([
  ['typed', typeRevenue(EMPTY_LEDGER, QUARTERS)],
  ['recorded', recordQuarters(EMPTY_LEDGER, Object.values(QUARTERS))],
])('%s quarters of 400, 240, 240 and 420 million share a tax of 14.050.000', (_name, ledger) => {
  const totals = TAX_PERIODS.map(
    (period) => estimatePeriod(getTaxData(ledger), period).result.total,
  );

  expect(totals).toEqual([14_050_000, 4_323_077, 2_593_846, 2_593_846, 4_539_230]);
});

test('a loss of 100 million in Q1 lowers the PIT of the other quarters by their profit', () => {
  const sales = recordQuarters(INCOME_LEDGER, [300, 250, 250, 500]);
  const taxData = getTaxData(addExpense(sales, '2026-01-05', 400 * MILLION));

  expect(TAX_PERIODS.map((period) => estimatePeriod(taxData, period).result.pit)).toEqual([
    135_000_000, 0, 33_750_000, 33_750_000, 67_500_000,
  ]);
});

describe('the annual revenue of a quarter', () => {
  const recorded = recordQuarters(EMPTY_LEDGER, [90, 1]);
  const forecast = { name: 'forecast' };

  test.each([
    ['the records of an ended year', recorded, TODAY, 91, false],
    ['the records of 91 days × 365 ÷ 91', recorded, '2026-04-01', 365, true],
    ['a typed forecast', typeAmount(recorded, forecast, 500 * MILLION), '2026-04-01', 500, true],
    [
      'the records, above a typed forecast',
      typeAmount(recorded, forecast, 5),
      '2026-04-01',
      91,
      true,
    ],
    [
      'the records, once the year of a forecast ends',
      typeAmount(recorded, forecast, 500 * MILLION),
      TODAY,
      91,
      false,
    ],
    ['the records, until an amount is typed', typeRevenue(recorded, {}), TODAY, 91, false],
    ['the typed year', typeRevenue(recorded, { year: 900, Q1: 400 }), TODAY, 900, false],
    [
      'the typed quarters, above the typed year',
      typeRevenue(recorded, { year: 300, Q1: 400 }),
      TODAY,
      400,
      false,
    ],
    ['two typed quarters × 4 ÷ 2', typeRevenue(recorded, { Q1: 400, Q2: 240 }), TODAY, 1_280, true],
  ])('is %s', (_name, ledger, today, millions, isForecast) => {
    expect(estimatePeriod(getTaxData(ledger, today), 'Q1')).toMatchObject({
      input: { annualRevenue: millions * MILLION },
      isForecast,
    });
  });
});

test('the whole of a running year is taxed on the records so far', () => {
  const taxData = getTaxData(recordQuarters(EMPTY_LEDGER, [400]), '2026-03-31');

  expect(estimatePeriod(taxData, 'year').result.total).toBe(0);
});

test('blank quarters share what the typed ones leave of the typed year', () => {
  const { amounts } = getTaxData(typeRevenue(EMPTY_LEDGER, { year: 1_300, Q1: 400 })).revenue;

  expect(amounts).toEqual({ year: 1_300e6, Q1: 400e6, Q2: 300e6, Q3: 300e6, Q4: 300e6 });
});

test.each([
  [{ year: 10, Q1: 4 }, false],
  [{ year: 3, Q1: 4 }, true],
  [{ year: 10, Q1: 1, Q2: 2, Q3: 3, Q4: 4 }, false],
  [{ year: 11, Q1: 1, Q2: 2, Q3: 3, Q4: 4 }, true],
])('hasConflictingYear(%j) returns %s', (typed, expected) => {
  expect(hasConflictingYear(typed)).toBe(expected);
});

test('typed amounts belong to their year', () => {
  expect(
    getYearTaxData(typeRevenue(EMPTY_LEDGER, QUARTERS), 2027, TODAY).revenue.amounts.year,
  ).toBe(0);
});

test.each([
  ['a typed 0', { name: 'withheldVat' }, 0],
  ['a cleared quarter', { name: 'typedRevenue', period: 'Q2' }, undefined],
])('a year with %s survives a backup', (_name, field, amount) => {
  const ledger = typeAmount(typeRevenue(EMPTY_LEDGER, QUARTERS), field, amount);

  expect(readBackup(writeBackup(ledger))).toStrictEqual(ledger);
});

describe('getThresholdStatus', () => {
  const debtorLedger = createLedger({
    customers: [createCustomer()],
    entries: [createDebt({ amount: 1, occurredAt: '2026-06-01T03:00:00.000Z' })],
  });

  test.each([
    ['noRevenue', EMPTY_LEDGER, TODAY],
    ['exempt', recordQuarters(EMPTY_LEDGER, [1_000]), TODAY],
    ['notPassedYet', recordQuarters(EMPTY_LEDGER, [1_000]), '2026-12-31'],
    ['notPassedYet', typeRevenue(EMPTY_LEDGER, { Q1: 100 }), TODAY],
    ['forecastPasses', recordQuarters(EMPTY_LEDGER, [1_000]), '2026-12-30'],
    ['dependsOnCredit', recordQuarters(debtorLedger, [1_000]), TODAY],
    ['recordsPass', typeRevenue(recordQuarters(EMPTY_LEDGER, [1_001]), { year: 900 }), TODAY],
    ['passed', recordQuarters(EMPTY_LEDGER, [1_000, 1]), '2026-04-01'],
  ])('returns %s (case %#)', (expected, ledger, today) => {
    expect(getThresholdStatus(getTaxData(ledger, today))).toBe(expected);
  });
});

test.each([
  [QUARTERS, 'Q4'],
  [{ Q1: 1_000, Q2: 1 }, 'Q2'],
  [{ Q1: 1_000 }, null],
  [{ year: 1_300 }, null],
  [{ year: 1_300, Q1: 400, Q2: 240, Q3: 240 }, 'Q4'],
])('findThresholdQuarter for typed %j returns %s', (millions, expected) => {
  expect(findThresholdQuarter(getTaxData(typeRevenue(EMPTY_LEDGER, millions)))).toBe(expected);
});

test.each([
  [[4_000], null],
  [[6_000, 4_001], 10_000_000_000],
])(
  "findExceededMethodLimit for %j million in 2026 uses next year's limit",
  (millions, expected) => {
    expect(findExceededMethodLimit(getTaxData(recordQuarters(EMPTY_LEDGER, millions)))).toBe(
      expected,
    );
  },
);

describe('costs', () => {
  const ledger = [
    ['2026-02-01', 30, true],
    ['2026-02-02', 5, false],
    ['2026-08-01', 20, true],
  ].reduce(
    (current, [day, amount, hasVoucher]) => addExpense(current, day, amount, { hasVoucher }),
    recordQuarters(EMPTY_LEDGER, [1, 1, 1, 2]),
  );

  test('default to the expenses that have a voucher', () => {
    expect(getTaxData(ledger).costs).toEqual({ year: 50, Q1: 30, Q2: 0, Q3: 20, Q4: 0 });
  });

  test('typed for a quarter change the year', () => {
    expect(getTaxData(typeAmount(ledger, { name: 'typedCosts', period: 'Q1' }, 0)).costs.year).toBe(
      20,
    );
  });

  test('typed for the year are shared by revenue', () => {
    const { costs } = getTaxData(typeAmount(ledger, { name: 'typedCosts', period: 'year' }, 500));

    expect(costs).toEqual({ year: 500, Q1: 100, Q2: 100, Q3: 100, Q4: 200 });
  });

  test('are not saved with an estimate of the revenue method', () => {
    const taxData = getTaxData(ledger);

    expect(createEstimateDraft(taxData, estimatePeriod(taxData, 'year')).costs).toBe(0);
  });
});

describe('with 200 million sold on Shopee', () => {
  const completedAt = '2026-02-01T03:00:00.000Z';
  const ledger = createLedger({
    orders: [
      createSale(200 * MILLION, completedAt, { channel: 'shopee' }),
      createSale(30, completedAt),
    ],
  });

  test("withheld tax is estimated at the sector's rates", () => {
    expect(getTaxData(ledger).withheld).toEqual({
      vat: 2_000_000,
      pit: 1_000_000,
      isEstimate: true,
    });
  });

  test('typed withheld tax replaces the estimate', () => {
    const typedLedger = typeAmount(
      typeAmount(ledger, { name: 'withheldVat' }, 5),
      { name: 'withheldPit' },
      0,
    );

    expect(getTaxData(typedLedger).withheld).toEqual({ vat: 5, pit: 0, isEstimate: false });
  });

  test('a typed year shares only its direct revenue among the quarters', () => {
    const { revenue } = getTaxData(typeRevenue(ledger, { year: 400 }));

    expect(splitRevenueByChannel(revenue, 'Q1')).toEqual({ direct: 50e6, platform: 200e6 });
  });

  test('the rest of the quarter is direct revenue', () => {
    const { revenue } = getTaxData(addSale(ledger, '2026-03-01', 70));

    expect(splitRevenueByChannel(revenue, 'Q1')).toEqual({ direct: 100, platform: 200_000_000 });
  });
});

test('settleWithheldTax does not net a VAT debt against a PIT refund', () => {
  const due = { vat: 13_000_000, pit: 1_500_000, pitReduction: 450_000 };

  expect(settleWithheldTax(due, { vat: 6_000_000, pit: 3_300_000 })).toEqual({
    payable: { vat: 7_000_000, pit: 0 },
    refundable: { vat: 0, pit: 2_250_000 },
  });
});

test('a supplier purchase is a cost only with a voucher', () => {
  const day = '2026-02-01';
  const supplierLedger = applyChanges(EMPTY_LEDGER, [
    putRecord('suppliers', createCustomer({ id: 'supplier1' })),
  ]);
  const purchase = { supplierId: 'supplier1', kind: 'debt', note: '', day };
  const ledger = [
    { ...purchase, amount: 30, hasVoucher: true },
    { ...purchase, amount: 5, hasVoucher: false },
  ].reduce((current, input) => runCommand(current, saveSupplierEntry, input), supplierLedger);

  expect(getTaxData(ledger).costs.year).toBe(30);
});
