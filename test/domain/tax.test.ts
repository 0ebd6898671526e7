import * as fc from 'fast-check';
import { array, boolean, number, object, string } from 'yup';

import ruleSets from '../../assets/tax-rule-sets.json';
import { estimateTax } from '../../src/domain/tax/estimateTax';
import { findYearToReport } from '../../src/domain/tax/period';
import { getTaxRuleSet } from '../../src/domain/tax/ruleSets';
import {
  BLANK_AMOUNT_TEXTS,
  evaluateTaxForm,
  summarizePeriodOrders,
} from '../../src/domain/tax/taxForm';
import { SECTOR_KEYS } from '../../src/domain/tax/types';
import { createEstimateDraft } from '../../src/formatters/createEstimateDraft';
import { formatMessage } from '../../src/formatters/formatMessage';
import { selectRevenueBookContent } from '../../src/formatters/revenueBook';
import { formatFilingDeadline } from '../../src/formatters/taxFormat';
import cases from '../fixtures/tax.json';
import { matchMessage } from '../support/errors';
import { createSale } from '../support/records';

describe.each(ruleSets)('rule set $version', (ruleSet) => {
  const rate = number().required().min(0).lessThan(1);
  const money = number().required().integer().min(0);

  test('has every field with a plausible value', () => {
    const schema = object({
      version: string()
        .matches(/^\d{4}\.\d+$/)
        .required(),
      effectiveFrom: string()
        .matches(/^\d{4}-01-01$/)
        .required(),
      isVerified: boolean().required(),
      annualExemptRevenue: money,
      sectors: array(
        object({
          key: string().required(),
          label: string().required(),
          vatRate: rate,
          pitRevenueRate: rate,
        }),
      ).required(),
      incomePitRate: array(object({ maxAnnualRevenue: money.nullable(), rate })).required(),
      incomeMethodDeduction: money,
      revenueMethodLimit: money,
      pitReductionRate: rate,
      pitReductionMaxRevenue: money,
      vatReductionRate: rate,
    }).noUnknown();

    expect(() => schema.validateSync(ruleSet, { strict: true })).not.toThrow();
  });

  test('covers every sector', () => {
    expect(ruleSet.sectors.map(({ key }) => key)).toEqual(SECTOR_KEYS);
  });

  test('has ascending income bands that end without a limit', () => {
    const limits = ruleSet.incomePitRate.map(({ maxAnnualRevenue }) => maxAnnualRevenue);

    expect(limits).toEqual([...limits.filter(Number).sort((left, right) => left - right), null]);
  });
});

test.each([
  [2026, '2026.1'],
  [2027, '2027.1'],
  [2035, '2028.1'],
])('getTaxRuleSet(%d) returns %s', (year, version) => {
  expect(getTaxRuleSet(year).version).toBe(version);
});

test('getTaxRuleSet throws for a year before 2026', () => {
  expect(() => getTaxRuleSet(2025)).toThrow(RangeError);
});

/** Evaluates a step's formula as a calculator would, and rounds to whole đồng. */
function evaluateFormula(formula) {
  const expression = formula
    .replaceAll('.', '')
    .replaceAll(',', '.')
    .replaceAll('%', '/100')
    .replaceAll('×', '*')
    .replaceAll('÷', '/')
    .replaceAll('−', '-');
  return Math.round(Function(`return ${expression}`)());
}

describe.each(cases)(
  '$year, $input.sector by $input.method on $input.revenue of $input.annualRevenue',
  ({ year, input, expected }) => {
    const result = estimateTax(input, getTaxRuleSet(year));

    test('estimateTax returns the expected amounts', () => {
      expect(result).toMatchObject(expected);
    });

    test('a calculator reproduces each step, and the last step is the total', () => {
      const arithmeticSteps = result.steps.filter(
        ({ formula }) => !/[a-z≤]/.test(formatMessage(formula)),
      );

      expect(arithmeticSteps.map(({ formula }) => evaluateFormula(formula))).toEqual(
        arithmeticSteps.map(({ value }) => value),
      );
      expect(result.steps.at(-1).value).toBe(expected.total);
    });
  },
);

test("an incomeMethodDeduction equal to the exempt revenue gives the specification's formula", () => {
  const ruleSet = { ...getTaxRuleSet(2026), incomeMethodDeduction: 1_000_000_000 };
  const input = {
    sector: 'services',
    method: 'income',
    revenue: 1_800_000_000,
    costs: 600_000_000,
    annualRevenue: 1_800_000_000,
    isVatReduced: false,
  };

  expect(estimateTax(input, ruleSet).pit).toBe(30_000_000);
});

test('under the revenue method the four quarters add up to the year within rounding', () => {
  const quarters = fc.array(fc.nat(2_000_000_000), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(
      quarters,
      fc.constantFrom(...SECTOR_KEYS),
      fc.constantFrom(2026, 2028),
      (revenues, sector, year) => {
        const annualRevenue = revenues.reduce((sum, revenue) => sum + revenue);
        const getTotal = (revenue) =>
          estimateTax(
            { sector, method: 'revenue', revenue, costs: 0, annualRevenue, isVatReduced: false },
            getTaxRuleSet(year),
          ).total;

        // Three amounts in each of five estimates are rounded by at most half a đồng.
        expect(
          Math.abs(
            revenues.reduce((sum, revenue) => sum + getTotal(revenue), 0) - getTotal(annualRevenue),
          ),
        ).toBeLessThanOrEqual(7);
      },
    ),
  );
});

test.each([
  [2026, 'Q4', 0],
  [2027, 'Q1', 100_000],
])(
  'an order completed at 2026-12-31T17:30:00Z gives %d %s a revenue of %d',
  (year, period, expected) => {
    expect(
      summarizePeriodOrders([createSale(100_000, '2026-12-31T17:30:00.000Z')], { year, period })
        .revenue,
    ).toBe(expected);
  },
);

describe('evaluateTaxForm for Q1 2026, with orders of 100 million in Q1 and 500 million in Q2', () => {
  const sales = [
    createSale(100_000_000, '2026-02-01T03:00:00.000Z'),
    createSale(500_000_000, '2026-05-01T03:00:00.000Z'),
  ];

  function evaluateForm(overrides, today = '2027-01-10') {
    const form = {
      year: 2026,
      period: 'Q1',
      sector: 'distribution',
      method: 'revenue',
      revenueSource: 'orders',
      isVatReduced: false,
      ...BLANK_AMOUNT_TEXTS,
      ...overrides,
    };
    const orders = summarizePeriodOrders(sales, form);
    return { form, orders, ...evaluateTaxForm(form, orders, today) };
  }

  test.each([
    ['the actual revenue of a year that has ended', { period: 'Q2' }, '2027-01-10', 600_000_000],
    ['four times the quarter in a running year', { period: 'Q2' }, '2026-07-01', 2_000_000_000],
    ['the revenue so far when that is larger', {}, '2026-07-01', 600_000_000],
    [
      'four times a manual figure',
      { revenueSource: 'manual', manualRevenue: '300tr' },
      '2027-01-10',
      1_200_000_000,
    ],
    ['four times the other revenue on top', { otherRevenue: '50tr' }, '2027-01-10', 800_000_000],
  ])('defaults the annual revenue to %s', (_name, overrides, today, expected) => {
    expect(evaluateForm(overrides, today).figures.input.annualRevenue).toBe(expected);
  });

  test.each([
    ['annualRevenue', '99tr', 'không được nhỏ hơn doanh thu quý'],
    ['otherRevenue', '10000000001', 'Số tiền tối đa'],
    ['withheldTax', '12,5', 'Không đọc được số tiền'],
  ])('gives no result when %s is %s', (field, text, message) => {
    expect(evaluateForm({ [field]: text })).toMatchObject({
      figures: null,
      errors: { [field]: matchMessage(message) },
    });
  });

  test('ignores other revenue under manual entry, where its field is hidden', () => {
    expect(
      evaluateForm({ revenueSource: 'manual', manualRevenue: '5tr', otherRevenue: '9tr' }).figures
        .input.revenue,
    ).toBe(5_000_000);
  });

  test('saves no costs under the revenue method, where their field is hidden', () => {
    const { form, figures } = evaluateForm({ costs: '5tr' });

    expect(createEstimateDraft(form, figures).costs).toBe(0);
  });

  test('gives a manual figure a revenue book without order rows', () => {
    const { form, orders, figures } = evaluateForm({
      revenueSource: 'manual',
      manualRevenue: '5tr',
    });

    expect(selectRevenueBookContent(form, orders, figures)).toMatchObject({
      orders: [],
      otherRevenue: 5_000_000,
    });
  });

  test('compares the methods once costs are entered', () => {
    const { figures } = evaluateForm({
      period: 'year',
      revenueSource: 'manual',
      manualRevenue: '1200tr',
      costs: '1199tr',
    });

    expect(figures.incomeMethodSaving).toBe(595_000);
  });
});

test.each([
  ['Q1', 'revenue', false, 'ngày 30/04/2026'],
  ['Q4', 'revenue', false, 'ngày 31/01/2027'],
  ['year', 'income', false, 'Quyết toán năm chậm nhất ngày 31/03/2027'],
  ['Q1', 'revenue', true, '01/TKN-CNKD), chậm nhất ngày 31/01/2027'],
])('formatFilingDeadline for %s 2026 by %s, exempt: %s', (period, method, isExempt, expected) => {
  expect(formatFilingDeadline({ year: 2026, period }, method, isExempt)).toContain(expected);
});

test.each([
  ['2027-01-31', 2026],
  ['2027-02-01', null],
  ['2026-01-15', null],
])('findYearToReport(%s) returns %s', (today, expected) => {
  expect(findYearToReport(today)).toBe(expected);
});
