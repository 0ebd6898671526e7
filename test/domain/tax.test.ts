import * as fc from 'fast-check';
import { array, boolean, number, object, string } from 'yup';

import ruleSets from '../../assets/tax-rule-sets.json';
import { estimateTax } from '../../src/domain/tax/estimateTax';
import { findYearToReport } from '../../src/domain/tax/period';
import { getTaxRuleSet } from '../../src/domain/tax/ruleSets';
import { SECTOR_KEYS } from '../../src/domain/tax/types';
import { formatMessage } from '../../src/formatters/formatMessage';
import { bindOperators } from '../../src/formatters/taxFormat';
import cases from '../fixtures/tax.json';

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

    test('a calculator reproduces each step', () => {
      const arithmeticSteps = result.steps.filter(
        ({ formula }) => !/[a-z≤]/.test(formatMessage(formula)),
      );

      expect(arithmeticSteps.map(({ formula }) => evaluateFormula(formula))).toEqual(
        arithmeticSteps.map(({ value }) => value),
      );
    });

    test('the last step is the total', () => {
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
  ['2027-01-31', 2026],
  ['2027-02-01', null],
  ['2026-01-15', null],
])('findYearToReport(%s) returns %s', (today, expected) => {
  expect(findYearToReport(today)).toBe(expected);
});

test('bindOperators joins each operator to the number after it', () => {
  expect(bindOperators('200.000.000 × 0,5% − 300')).toBe('200.000.000 ×\u00a00,5% −\u00a0300');
});
