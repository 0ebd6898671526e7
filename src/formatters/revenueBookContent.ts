import type { Day } from '../domain/calendar';
import { isExpense, listCashRecords, sumCashItems, type CashRecord } from '../domain/cash/cashBook';
import { getClosingDay } from '../domain/cash/months';
import type { ExpenseCategory } from '../domain/cash/types';
import type { Ledger } from '../domain/ledger/types';
import { getBookKind, type BookKind } from '../domain/tax/bookKind';
import { getPeriodSpan, type YearPeriod } from '../domain/tax/period';
import { getSector } from '../domain/tax/ruleSets';
import { QUARTERS } from '../domain/tax/types';
import { isShareOfYear } from '../domain/tax/yearRevenue';
import { isDeductible, type PeriodEstimate, type YearTaxData } from '../domain/tax/yearTaxData';
import { translate } from '../locales/i18n';
import { createBookRows, type BookRow } from './bookRows';
import { formatPeriod } from './taxFormat';

type CostRow = BookRow & { readonly category: ExpenseCategory };

/** The rows add up to the revenue and the costs of `estimate`. */
export interface RevenueBookContent extends YearPeriod {
  readonly kind: BookKind;
  readonly estimate: PeriodEstimate;
  readonly sectorLabel: string;
  readonly revenueRows: readonly BookRow[];
  /** Only the income method's books list costs. */
  readonly costRows: readonly CostRow[];
}

function createTypedRow(
  period: YearPeriod,
  description: string,
  amount: number,
  today: Day,
): BookRow {
  return { day: getClosingDay(getPeriodSpan(period), today), reference: '', description, amount };
}

/** A year has a row for each typed quarter, and one for what they leave of the typed year. */
function listTypedRevenueRows(
  { year, revenue }: YearTaxData,
  { period, input }: PeriodEstimate,
  today: Day,
): BookRow[] {
  const createRow = (
    rowPeriod: YearPeriod['period'],
    amount: number,
    key: 'typed' | 'share' | 'rest',
  ): BookRow => {
    const yearPeriod = { year, period: rowPeriod };
    const description = translate(`tax.revenueBook.typedRows.${key}`, {
      period: formatPeriod(yearPeriod).toLowerCase(),
    });
    return createTypedRow(yearPeriod, description, amount, today);
  };
  if (period !== 'year') {
    return [createRow(period, input.revenue, isShareOfYear(revenue, period) ? 'share' : 'typed')];
  }
  const quarterRows = QUARTERS.filter((quarter) => revenue.typed?.[quarter] !== undefined).map(
    (quarter) => createRow(quarter, revenue.amounts[quarter], 'typed'),
  );
  const rest = input.revenue - sumCashItems(quarterRows);
  return [...quarterRows, createRow('year', rest, quarterRows.length > 0 ? 'rest' : 'typed')];
}

/** One more row holds the difference between typed costs and the expenses with a voucher. */
function listCostRows(
  records: readonly CashRecord[],
  costs: number,
  period: YearPeriod,
  today: Day,
): CostRow[] {
  const rows = createBookRows(records).flatMap(({ record, ...row }) =>
    isExpense(record) && isDeductible(record) ? [{ ...row, category: record.category }] : [],
  );
  const difference = costs - sumCashItems(rows);
  if (difference === 0) return rows;
  const description = translate('tax.revenueBook.typedRows.costs');
  return [
    ...rows,
    { ...createTypedRow(period, description, difference, today), category: 'other' },
  ];
}

export function selectRevenueBookContent(
  ledger: Ledger,
  taxData: YearTaxData,
  estimate: PeriodEstimate,
  today: Day,
): RevenueBookContent {
  const period = { year: taxData.year, period: estimate.period };
  const records = listCashRecords(ledger, getPeriodSpan(period));
  const kind = getBookKind(ledger, taxData, estimate, today);
  return {
    ...period,
    kind,
    estimate,
    sectorLabel: getSector(taxData.ruleSet, taxData.sector).label,
    revenueRows:
      taxData.revenue.typed === null
        ? createBookRows(records.filter((record) => !isExpense(record)))
        : listTypedRevenueRows(taxData, estimate, today).filter(({ amount }) => amount > 0),
    costRows:
      kind === 'income'
        ? listCostRows(records.filter(isExpense), estimate.input.costs, period, today)
        : [],
  };
}
