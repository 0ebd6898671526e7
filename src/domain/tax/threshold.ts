import { sumAmounts } from '../money';
import { isExempt } from './estimateTax';
import { listBlankQuarters } from './periodAmounts';
import { getTaxRuleSet } from './ruleSets';
import { QUARTERS, type Quarter } from './types';
import type { YearTaxData } from './yearTaxData';

/** What is known about a year's revenue against the exemption threshold. */
export type ThresholdStatus =
  | 'noRevenue'
  | 'exempt'
  /** Below it, but more revenue can follow. */
  | 'notPassedYet'
  | 'forecastPasses'
  /** Below it without the credit sales that await the owner's answer, and above it with them. */
  | 'dependsOnCredit'
  /** The typed revenue is below it, and the recorded revenue above it. */
  | 'recordsPass'
  | 'passed';

export function getThresholdStatus(taxData: YearTaxData): ThresholdStatus {
  const { ruleSet, hasEnded, undecidedCredit } = taxData;
  const { amounts, forecast, typed, recorded } = taxData.revenue;
  if (!isExempt(amounts.year, ruleSet)) return 'passed';
  if (!isExempt(amounts.year + undecidedCredit, ruleSet)) return 'dependsOnCredit';
  if (forecast !== null && !isExempt(forecast, ruleSet)) return 'forecastPasses';
  if (!isExempt(recorded.year.total, ruleSet)) return 'recordsPass';
  if (amounts.year === 0 && typed === null) return 'noRevenue';
  return hasEnded && forecast === null ? 'exempt' : 'notPassedYet';
}

/** Null when the threshold has not been passed, or when blank quarters hide where it was. */
export function findThresholdQuarter({ revenue, ruleSet }: YearTaxData): Quarter | null {
  const quarter = QUARTERS.find((_, index) => {
    const revenueSoFar = sumAmounts(QUARTERS.slice(0, index + 1), (key) => revenue.amounts[key]);
    return !isExempt(revenueSoFar, ruleSet);
  });
  if (quarter === undefined) return null;
  const blankQuarters = revenue.typed === null ? [] : listBlankQuarters(revenue.typed);
  // A typed year determines its only blank quarter.
  if (revenue.typed?.year !== undefined && blankQuarters.length === 1) return quarter;
  return blankQuarters.some((blankQuarter) => blankQuarter <= quarter) ? null : quarter;
}

/** Returns next year's limit when the known revenue rules the revenue method out for that year. */
export function findExceededMethodLimit({ year, revenue, ruleSet }: YearTaxData): number | null {
  const nextLimit = getTaxRuleSet(year + 1).revenueMethodLimit;
  return revenue.amounts.year > Math.max(ruleSet.revenueMethodLimit, nextLimit) ? nextLimit : null;
}
