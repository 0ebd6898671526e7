import { addDays, createDay, type Day } from '../calendar';
import { getLastDay } from '../cash/months';
import type { Ledger } from '../ledger/types';
import { getAnnualReportDeadline, getPeriodSpan, getQuarterNumber } from './period';
import { findThresholdQuarter, getThresholdStatus } from './threshold';
import { FIRST_TAX_YEAR, QUARTERS, type Quarter } from './types';
import { getYearTaxData, type YearTaxData } from './yearTaxData';

/** `deadline` is the statutory day. Days off are announced yearly, so the screen states that rule. */
export type Duty = { readonly deadline: Day } & (
  | { readonly kind: 'annualReport' | 'settlement' }
  | { readonly kind: 'quarterlyReturn' | 'eInvoices'; readonly quarter: Quarter }
);

const E_INVOICE_DAY_COUNT = 30;

function getQuarterDeadline(year: number, quarter: Quarter): Day {
  // Day 0 of a month is the last day of the month before it.
  return createDay(year, getQuarterNumber(quarter) * 3 + 2, 0);
}

/** Such a household files from the first quarter, and has already registered for e-invoices. */
export function wasAboveThresholdLastYear(ledger: Ledger, year: number, today: Day): boolean {
  if (year <= FIRST_TAX_YEAR) return false;
  return getThresholdStatus(getYearTaxData(ledger, year - 1, today)) === 'passed';
}

/** Earliest deadline first. */
export function listDuties(taxData: YearTaxData, wasAboveLastYear: boolean): Duty[] {
  const { year, method } = taxData;
  if (!wasAboveLastYear && getThresholdStatus(taxData) !== 'passed') {
    return [{ kind: 'annualReport', deadline: getAnnualReportDeadline(year) }];
  }

  const thresholdQuarter = wasAboveLastYear ? null : findThresholdQuarter(taxData);
  // Where the quarter of passing is unknown, only the last return is certain.
  const firstQuarter = wasAboveLastYear ? 'Q1' : (thresholdQuarter ?? 'Q4');
  const duties = QUARTERS.filter((quarter) => quarter >= firstQuarter).map((quarter): Duty => ({
    kind: 'quarterlyReturn',
    quarter,
    deadline: getQuarterDeadline(year, quarter),
  }));
  if (thresholdQuarter !== null) {
    const quarterEnd = getLastDay(getPeriodSpan({ year, period: thresholdQuarter }));
    const deadline = addDays(quarterEnd, E_INVOICE_DAY_COUNT);
    duties.unshift({ kind: 'eInvoices', quarter: thresholdQuarter, deadline });
  }
  if (method === 'income')
    duties.push({ kind: 'settlement', deadline: createDay(year + 1, 3, 31) });
  return duties;
}
