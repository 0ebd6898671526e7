import {
  addMonths,
  createDay,
  getMonthRange,
  getYear,
  getYearRange,
  type Day,
  type InstantRange,
} from '../calendar';
import { FIRST_TAX_YEAR, type TaxPeriod } from './types';

export interface YearPeriod {
  readonly year: number;
  readonly period: TaxPeriod;
}

export function getQuarterNumber(period: TaxPeriod): number {
  return Number(period.slice(1));
}

/** A phone whose clock is before the first rule set gets that rule set's year. */
export function getCurrentTaxYear(today: Day): number {
  return Math.max(getYear(today), FIRST_TAX_YEAR);
}

/** Newest first, from next year back to the first year that has rules. */
export function listTaxYears(today: Day): number[] {
  const lastYear = getCurrentTaxYear(today) + 1;
  return Array.from({ length: lastYear - FIRST_TAX_YEAR + 1 }, (_, index) => lastYear - index);
}

export function getPeriodRange({ year, period }: YearPeriod): InstantRange {
  if (period === 'year') return getYearRange(year);
  return getMonthRange(addMonths(`${year}-01`, (getQuarterNumber(period) - 1) * 3), 3);
}

/** In January, last year's revenue is due to be reported. */
export function findYearToReport(today: Day): number | null {
  const lastYear = getYear(today) - 1;
  return today <= getAnnualReportDeadline(lastYear) && lastYear >= FIRST_TAX_YEAR ? lastYear : null;
}

export function getAnnualReportDeadline(year: number): Day {
  return createDay(year + 1, 1, 31);
}
