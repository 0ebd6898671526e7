import { array, boolean, number, object, string } from 'yup';

import ruleSets from '../../assets/tax-rule-sets.json';
import { getTaxRuleSet } from '../../src/domain/tax/ruleSets';
import { SECTOR_KEYS } from '../../src/domain/tax/types';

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
