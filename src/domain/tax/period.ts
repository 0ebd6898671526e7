import { addMonths, createDay, getYear, type Day } from '../calendar';
import { getYearSpan, type MonthSpan } from '../cash/months';
import { FIRST_TAX_YEAR, type Quarter, type TaxPeriod } from './types';

export interface YearPeriod {
  readonly year: number;
  readonly period: TaxPeriod;
}

export function getQuarterNumber(quarter: Quarter): number {
  return Number(quarter.slice(1));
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

export function getPeriodSpan({ year, period }: YearPeriod): MonthSpan {
  if (period === 'year') return getYearSpan(year);
  return { firstMonth: addMonths(`${year}-01`, (getQuarterNumber(period) - 1) * 3), monthCount: 3 };
}

export function mapQuarters<Value>(getValue: (quarter: Quarter) => Value): Record<Quarter, Value> {
  return { Q1: getValue('Q1'), Q2: getValue('Q2'), Q3: getValue('Q3'), Q4: getValue('Q4') };
}

/** In January, last year's revenue is due to be reported. */
export function findYearToReport(today: Day): number | null {
  const lastYear = getYear(today) - 1;
  return today <= getAnnualReportDeadline(lastYear) && lastYear >= FIRST_TAX_YEAR ? lastYear : null;
}

export function getAnnualReportDeadline(year: number): Day {
  return createDay(year + 1, 1, 31);
}
