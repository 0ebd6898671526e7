import { formatDate } from '../domain/calendar';
import type { RevenueLines } from '../domain/cash/revenue';
import { Decimal, formatInteger, formatMoney } from '../domain/money';
import type { Duty } from '../domain/tax/duties';
import { getAnnualReportDeadline, getQuarterNumber, type YearPeriod } from '../domain/tax/period';
import { findThresholdQuarter, getThresholdStatus } from '../domain/tax/threshold';
import type { YearTaxData } from '../domain/tax/yearTaxData';
import { translate } from '../locales/i18n';

export function formatPeriod({ year, period }: YearPeriod): string {
  return translate('tax.periodOfYear', { period: translate(`tax.periods.${period}`), year });
}

/** Formats a threshold or a limit as it is spoken. */
export function formatBillions(amount: number): string {
  const billions = new Decimal(amount).dividedBy(1e9).toFixed().replace('.', ',');
  return translate('tax.billions', { billions });
}

/** Lets a formula wrap only before an operator, so that none ends a line or stands alone on one. */
export function bindOperators(formula: string): string {
  return formula.replace(/ ([×÷+−≤]) /g, ' $1\u00a0');
}

function listCountedSources({ revenue }: YearTaxData): string[] {
  if (revenue.typed !== null) return [translate('tax.counted.typed')];
  return (['orders', 'counter', 'credit'] as const)
    .filter((source) => revenue.recorded.year[source] > 0)
    .map((source) => translate(`tax.counted.${source}`));
}

/** States what is known about the year against the threshold, and no more. */
export function formatThresholdStatus(taxData: YearTaxData): string {
  const { year, revenue, ruleSet, undecidedCredit } = taxData;
  const status = getThresholdStatus(taxData);
  const quarter = findThresholdQuarter(taxData);
  const values = {
    year,
    threshold: formatBillions(ruleSet.annualExemptRevenue),
    revenue: formatMoney(revenue.amounts.year),
    recorded: formatMoney(revenue.recorded.year.total),
    sources: listCountedSources(taxData).join(', '),
    credit: formatMoney(undecidedCredit),
    deadline: formatDate(getAnnualReportDeadline(year)),
    forecast: formatMoney(revenue.forecast ?? 0),
  };
  if (status === 'passed' && quarter !== null) {
    return translate('tax.status.passedInQuarter', {
      ...values,
      quarter: getQuarterNumber(quarter),
    });
  }
  const sentence = translate(`tax.status.${status}`, values);
  const hasForecast = status === 'notPassedYet' && revenue.forecast !== null;
  return hasForecast ? `${sentence} ${translate('tax.status.forecast', values)}` : sentence;
}

export function formatDuty(duty: Duty, year: number): { title: string; deadline: string } {
  const quarter = 'quarter' in duty ? getQuarterNumber(duty.quarter) : '';
  return {
    title: translate(`tax.duties.${duty.kind}`, { year, quarter }),
    deadline: translate('tax.duties.deadline', { date: formatDate(duty.deadline) }),
  };
}

interface RevenueLine {
  readonly source: 'orders' | 'counter' | 'credit';
  readonly label: string;
  readonly amount: number;
}

/** The line of orders is always there, and the others only with an amount. */
export function listRevenueLines({
  orderCount,
  orders,
  counter,
  credit,
}: RevenueLines): RevenueLine[] {
  const ordersLabel = translate('cash.recordCounts.orders', {
    recordCount: formatInteger(orderCount),
  });
  const lines: RevenueLine[] = [
    { source: 'orders', label: ordersLabel, amount: orders },
    { source: 'counter', label: translate('tax.otherRevenue'), amount: counter },
    { source: 'credit', label: translate('tax.creditSales'), amount: credit },
  ];
  return lines.filter(({ source, amount }) => source === 'orders' || amount > 0);
}
