import { getMonth, type Day, type Month } from '../calendar';
import type { Ledger } from '../ledger/types';
import { groupBy } from '../lists';
import { sumAmounts } from '../money';
import { compareText } from '../text';
import { listExpenses, type Expense } from './expenses';
import { getYearSpan, type MonthSpan } from './months';
import { listMonthRevenues, listSales, summarizeRevenue, type Sale } from './revenue';
import type { CashItem } from './types';

export type CashRecord = Sale | Expense;
export type CashSource = CashRecord['source'];

export const CASH_FILTERS = ['all', 'revenue', 'spending'] as const;
export type CashFilter = (typeof CASH_FILTERS)[number];

export interface CashTotals {
  readonly revenue: number;
  readonly spending: number;
}

/** An entry that the owner typed, or all the records of one other source on one day. */
export interface CashLine extends CashItem<CashSource> {
  readonly records: readonly [CashRecord, ...CashRecord[]];
}

export interface CashDay extends CashTotals {
  readonly day: Day;
  readonly lines: readonly CashLine[];
}

export interface CashMonth extends CashTotals {
  /** Newest first. */
  readonly days: readonly CashDay[];
  readonly uncountedCredit: number;
}

export function isExpense(record: CashRecord): record is Expense {
  return 'category' in record;
}

export function sumCashItems(items: readonly { readonly amount: number }[]): number {
  return sumAmounts(items, ({ amount }) => amount);
}

export function calculateCashTotals(records: readonly CashRecord[]): CashTotals {
  const spending = sumCashItems(records.filter(isExpense));
  return { revenue: sumCashItems(records) - spending, spending };
}

function groupByDay(sales: readonly Sale[], expenses: readonly Expense[]): [Day, CashRecord[]][] {
  const recordsByDay = groupBy([...sales, ...expenses], ({ day }) => day);
  return [...recordsByDay].sort(([left], [right]) => compareText(left, right));
}

/** Oldest day first, with a day's sales before its expenses. */
export function listCashRecords(
  ledger: Ledger,
  span: MonthSpan,
  onlySource?: CashSource,
): CashRecord[] {
  const isSourceListed = (source: string): boolean => source === (onlySource ?? source);
  const sales = listMonthRevenues(ledger, span).flatMap((month) =>
    listSales(month, isSourceListed),
  );
  const expenses = listExpenses(ledger, span).filter(({ source }) => isSourceListed(source));
  return groupByDay(sales, expenses).flatMap(([, records]) => records);
}

/** Merges the records that have the same key into one line each. */
export function mergeCashRecords(
  records: readonly CashRecord[],
  getKey: (record: CashRecord) => string,
): CashLine[] {
  return [...groupBy(records, getKey)].map(([id, group]) => {
    const lineRecords = group as [CashRecord, ...CashRecord[]];
    const { source, day } = lineRecords[0];
    return { source, id, day, amount: sumCashItems(group), records: lineRecords };
  });
}

function getLineKey(record: CashRecord): string {
  return 'entry' in record ? record.id : `${record.source}/${record.day}`;
}

export function createCashMonth(ledger: Ledger, month: Month): CashMonth {
  const span = { firstMonth: month, monthCount: 1 };
  const revenues = listMonthRevenues(ledger, span);
  const sales = revenues.flatMap((revenue) => listSales(revenue, () => true));
  const expenses = listExpenses(ledger, span);
  const days = groupByDay(sales, expenses).map(([day, records]) => ({
    day,
    lines: mergeCashRecords(records, getLineKey),
    ...calculateCashTotals(records),
  }));
  const { total: revenue, uncountedCredit } = summarizeRevenue(revenues);
  return { days: days.reverse(), uncountedCredit, revenue, spending: sumCashItems(expenses) };
}

/** Returns the days with only the lines that pass `filter`, and without the days left empty. */
export function filterCashDays(days: readonly CashDay[], filter: CashFilter): readonly CashDay[] {
  if (filter === 'all') return days;
  const isKept = ({ records }: CashLine): boolean =>
    isExpense(records[0]) === (filter === 'spending');
  return days
    .map((day) => ({ ...day, lines: day.lines.filter(isKept) }))
    .filter(({ lines }) => lines.length > 0);
}

export function listMonthTotals(ledger: Ledger, year: number): (CashTotals & { month: Month })[] {
  const span = getYearSpan(year);
  const expensesByMonth = groupBy(listExpenses(ledger, span), ({ day }) => getMonth(day));
  return listMonthRevenues(ledger, span).map((revenue) => ({
    month: revenue.month,
    revenue: revenue.summary.total,
    spending: sumCashItems(expensesByMonth.get(revenue.month) ?? []),
  }));
}
