import { createDay, formatDate } from '../domain/calendar';
import { getAnnualReportDeadline, getQuarterNumber, type YearPeriod } from '../domain/tax/period';
import type { TaxMethod } from '../domain/tax/types';
import { translate } from '../locales/i18n';

export function formatPeriod({ year, period }: YearPeriod): string {
  return translate('tax.periodOfYear', { period: translate(`tax.periods.${period}`), year });
}

/** Gives the statutory day. Days off are announced yearly, so the text states that rule. */
export function formatFilingDeadline(
  { year, period }: YearPeriod,
  method: TaxMethod,
  isExempt: boolean,
): string {
  const annualDate = formatDate(getAnnualReportDeadline(year));
  if (isExempt) return translate('tax.deadline.exempt', { year, date: annualDate });
  if (period !== 'year') {
    // Day 0 of a month is the last day of the month before it.
    const date = formatDate(createDay(year, getQuarterNumber(period) * 3 + 2, 0));
    return translate('tax.deadline.quarter', { date });
  }
  if (method === 'revenue') return translate('tax.deadline.yearByRevenue', { date: annualDate });
  const settlementDate = formatDate(createDay(year + 1, 3, 31));
  return translate('tax.deadline.yearByIncome', { date: annualDate, settlementDate });
}
