import * as fc from 'fast-check';

import { estimateTax } from '../../src/domain/tax/estimateTax';
import { findYearToReport } from '../../src/domain/tax/period';
import { getTaxRuleSet } from '../../src/domain/tax/ruleSets';
import { SECTOR_KEYS } from '../../src/domain/tax/types';
import { formatMessage } from '../../src/formatters/formatMessage';
import { bindOperators } from '../../src/formatters/taxFormat';
import cases from '../fixtures/tax.json';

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
