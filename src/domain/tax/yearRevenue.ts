import { countDaysBetween, getYear, type Day } from '../calendar';
import { getYearSpan } from '../cash/months';
import { listMonthRevenues, summarizeRevenue, type RevenueSummary } from '../cash/revenue';
import type { Ledger } from '../ledger/types';
import { Decimal, roundAmount, sumAmounts } from '../money';
import { getQuarterNumber, mapQuarters } from './period';
import {
  completePeriodAmounts,
  listBlankQuarters,
  sumQuarters,
  type QuarterAmounts,
} from './periodAmounts';
import { getTaxYear } from './taxYearCommands';
import { QUARTERS, type PeriodAmounts, type TaxPeriod } from './types';

/** A year's revenue under its chosen source. */
export interface YearRevenue {
  /** What the records hold, whatever the source. */
  readonly recorded: Record<TaxPeriod, RevenueSummary>;
  /** Null under the automatic source, and until the owner types a first amount. */
  readonly typed: PeriodAmounts | null;
  /** The revenue that is known. */
  readonly amounts: Record<TaxPeriod, number>;
  /** Null when the whole year's revenue is known. Never below `amounts.year`. */
  readonly forecast: number | null;
}

function scaleAmount(amount: number, numerator: number, denominator: number): number {
  return roundAmount(new Decimal(amount).times(numerator).dividedBy(denominator));
}

function summarizePeriods(ledger: Ledger, year: number): Record<TaxPeriod, RevenueSummary> {
  const months = listMonthRevenues(ledger, getYearSpan(year));
  const quarters = mapQuarters((quarter) => {
    const endIndex = getQuarterNumber(quarter) * 3;
    return summarizeRevenue(months.slice(endIndex - 3, endIndex));
  });
  return { ...quarters, year: summarizeRevenue(months) };
}

function forecastFromRecords(revenue: number, year: number, today: Day): number | null {
  if (year < getYear(today)) return null;
  const firstDay = `${year}-01-01`;
  const elapsedDayCount = countDaysBetween(firstDay, today) + 1;
  if (elapsedDayCount < 1) return revenue;
  return scaleAmount(revenue, countDaysBetween(firstDay, `${year + 1}-01-01`), elapsedDayCount);
}

function forecastFromQuarters(revenue: number, typed: PeriodAmounts): number | null {
  const blankCount = listBlankQuarters(typed).length;
  if (typed.year !== undefined || blankCount === 0) return null;
  return scaleAmount(revenue, QUARTERS.length, QUARTERS.length - blankCount);
}

/** A blank quarter weighs its platform orders, which are known, and an equal part of the direct revenue. */
function weighBlankQuarters(
  typed: PeriodAmounts,
  recorded: YearRevenue['recorded'],
): QuarterAmounts {
  const blankQuarters = listBlankQuarters(typed);
  const platform = sumAmounts(blankQuarters, (quarter) => recorded[quarter].platform);
  const direct = Math.max((typed.year ?? 0) - sumQuarters(typed) - platform, 0);
  return mapQuarters((quarter) => recorded[quarter].platform * blankQuarters.length + direct);
}

export function getYearRevenue(ledger: Ledger, year: number, today: Day): YearRevenue {
  const { revenueSource, typedRevenue = {}, forecast: typedForecast } = getTaxYear(ledger, year);
  const recorded = summarizePeriods(ledger, year);
  const isTyped = revenueSource === 'manual' && Object.keys(typedRevenue).length > 0;
  const amounts = isTyped
    ? completePeriodAmounts(typedRevenue, {}, weighBlankQuarters(typedRevenue, recorded))
    : { ...mapQuarters((quarter) => recorded[quarter].total), year: recorded.year.total };
  const defaultForecast = isTyped
    ? forecastFromQuarters(amounts.year, typedRevenue)
    : forecastFromRecords(amounts.year, year, today);
  const forecast =
    defaultForecast === null ? null : Math.max(typedForecast ?? defaultForecast, amounts.year);
  return { recorded, typed: isTyped ? typedRevenue : null, amounts, forecast };
}

/** True for a quarter whose amount is only its share of the typed year. */
export function isShareOfYear({ typed }: YearRevenue, period: TaxPeriod): boolean {
  return typed?.year !== undefined && typed[period] === undefined;
}

/** Platform revenue always comes from orders. The rest of the period's revenue is direct. */
export function splitRevenueByChannel(
  { amounts, recorded }: YearRevenue,
  period: TaxPeriod,
): { direct: number; platform: number } {
  const platform = sumAmounts(period === 'year' ? QUARTERS : [period], (quarter) =>
    Math.min(recorded[quarter].platform, amounts[quarter]),
  );
  return { direct: amounts[period] - platform, platform };
}
