import { Decimal, roundAmount, sumAmounts } from '../money';
import { mapQuarters } from './period';
import { QUARTERS, type PeriodAmounts, type Quarter, type TaxPeriod } from './types';

export type QuarterAmounts = Record<Quarter, number>;

export function sumQuarters(amounts: PeriodAmounts): number {
  return sumAmounts(QUARTERS, (quarter) => amounts[quarter] ?? 0);
}

export function listBlankQuarters(typed: PeriodAmounts): Quarter[] {
  return QUARTERS.filter((quarter) => typed[quarter] === undefined);
}

/** Splits `total` by `weights` into parts that add up exactly. Weights of 0 give parts of 0. */
function splitAmount(total: number, weights: PeriodAmounts): QuarterAmounts {
  const totalWeight = sumQuarters(weights);
  const getShareOfFirst = (quarterCount: number): number => {
    const weight = sumAmounts(QUARTERS.slice(0, quarterCount), (quarter) => weights[quarter] ?? 0);
    return weight === 0 ? 0 : roundAmount(new Decimal(total).times(weight).dividedBy(totalWeight));
  };
  return mapQuarters((quarter) => {
    const index = QUARTERS.indexOf(quarter);
    return getShareOfFirst(index + 1) - getShareOfFirst(index);
  });
}

/**
 * Gives every period an amount. With a typed year, the blank quarters share what the typed ones
 * leave of it by `weights`. Without one they take `defaults`. The year is never below its quarters.
 */
export function completePeriodAmounts(
  typed: PeriodAmounts,
  defaults: PeriodAmounts,
  weights: QuarterAmounts,
): Record<TaxPeriod, number> {
  const blankWeights = mapQuarters((quarter) =>
    typed[quarter] === undefined ? weights[quarter] : 0,
  );
  const blankAmounts =
    typed.year === undefined
      ? defaults
      : splitAmount(Math.max(typed.year - sumQuarters(typed), 0), blankWeights);
  const quarters = mapQuarters((quarter) => typed[quarter] ?? blankAmounts[quarter] ?? 0);
  return { ...quarters, year: Math.max(typed.year ?? 0, sumQuarters(quarters)) };
}

/** True when no amounts of the blank quarters could make the quarters add up to the typed year. */
export function hasConflictingYear(typed: PeriodAmounts): boolean {
  if (typed.year === undefined) return false;
  const difference = typed.year - sumQuarters(typed);
  return difference < 0 || (difference > 0 && listBlankQuarters(typed).length === 0);
}

/**
 * Returns the share of the year's losses that `period` absorbs. Profitable quarters share them by
 * their profit, so that the quarters' taxable incomes add up to the year's.
 */
export function calculateLossOffset(
  revenue: Record<TaxPeriod, number>,
  costs: Record<TaxPeriod, number>,
  period: TaxPeriod,
): number {
  if (period === 'year') return 0;
  const getProfit = (key: TaxPeriod): number => Math.max(revenue[key] - costs[key], 0);
  const profits = mapQuarters(getProfit);
  return splitAmount(Math.max(sumQuarters(profits) - getProfit('year'), 0), profits)[period];
}
