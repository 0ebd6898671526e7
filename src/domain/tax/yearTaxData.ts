import { getMonth, getYear, type Day, type Month } from '../calendar';
import { sumCashItems } from '../cash/cashBook';
import { listExpenses, type Expense } from '../cash/expenses';
import { getYearSpan, listMonths } from '../cash/months';
import type { Ledger } from '../ledger/types';
import { groupBy } from '../lists';
import { sumAmounts } from '../money';
import { estimateTax, isExempt, type TaxInput, type TaxResult } from './estimateTax';
import { getPeriodSpan, mapQuarters } from './period';
import { calculateLossOffset, completePeriodAmounts, type QuarterAmounts } from './periodAmounts';
import { getTaxRuleSet, type TaxRuleSet } from './ruleSets';
import { getTaxYear } from './taxYearCommands';
import type { SectorKey, TaxMethod, TaxPeriod, TaxYearInputs } from './types';
import { getWithholding, type Withholding } from './withheldTax';
import { getYearRevenue, type YearRevenue } from './yearRevenue';

/** All that a year's estimates, duties and books are calculated from. */
export interface YearTaxData extends Withholding {
  readonly year: number;
  readonly hasEnded: boolean;
  readonly ruleSet: TaxRuleSet;
  readonly sector: SectorKey;
  readonly method: TaxMethod;
  readonly taxYear: TaxYearInputs;
  readonly revenue: YearRevenue;
  /** Credit sales that do not count because the owner has not answered the question about them. */
  readonly undecidedCredit: number;
  readonly costs: Record<TaxPeriod, number>;
}

export interface PeriodEstimate {
  readonly period: TaxPeriod;
  readonly input: TaxInput;
  /** True when `input.annualRevenue` is a forecast. */
  readonly isForecast: boolean;
  readonly isExempt: boolean;
  readonly result: TaxResult;
  /** Null without costs, or without tax. Positive when the income method costs less. */
  readonly incomeMethodSaving: number | null;
}

export function isDeductible({ hasVoucher }: Expense): boolean {
  return hasVoucher;
}

function sumDeductibleCosts(ledger: Ledger, year: number): QuarterAmounts {
  const expenses = listExpenses(ledger, getYearSpan(year)).filter(isDeductible);
  const expensesByMonth = groupBy(expenses, ({ day }) => getMonth(day));
  const sumMonth = (month: Month): number => sumCashItems(expensesByMonth.get(month) ?? []);
  // Fees that came back can exceed a quarter's spending.
  return mapQuarters((period) =>
    Math.max(sumAmounts(listMonths(getPeriodSpan({ year, period })), sumMonth), 0),
  );
}

export function getYearTaxData(ledger: Ledger, year: number, today: Day): YearTaxData {
  const { taxSector: sector = 'distribution', taxMethod: method = 'revenue' } = ledger.settings;
  const taxYear = getTaxYear(ledger, year);
  const revenue = getYearRevenue(ledger, year, today);
  const isCreditUndecided =
    revenue.typed === null && ledger.settings.areCreditSalesInCounterTotals === undefined;
  const recordedCosts = sumDeductibleCosts(ledger, year);
  return {
    year,
    hasEnded: year < getYear(today),
    ruleSet: getTaxRuleSet(year),
    sector,
    method,
    taxYear,
    revenue,
    undecidedCredit: isCreditUndecided ? revenue.recorded.year.uncountedCredit : 0,
    costs: completePeriodAmounts(taxYear.typedCosts ?? {}, recordedCosts, revenue.amounts),
    ...getWithholding(ledger, year, sector),
  };
}

export function estimatePeriod(taxData: YearTaxData, period: TaxPeriod): PeriodEstimate {
  const { ruleSet, sector, method, taxYear } = taxData;
  const { amounts, typed, forecast } = taxData.revenue;
  // A running year's records are taxed as they stand, and the forecast is shown beside them.
  const isForecast = forecast !== null && (period !== 'year' || typed !== null);
  const input: TaxInput = {
    sector,
    method,
    revenue: amounts[period],
    costs: taxData.costs[period],
    lossOffset: calculateLossOffset(amounts, taxData.costs, period),
    annualRevenue: isForecast ? forecast : amounts.year,
    isVatReduced: taxYear.isVatReduced ?? false,
  };
  const results = {
    revenue: estimateTax({ ...input, method: 'revenue' }, ruleSet),
    income: estimateTax({ ...input, method: 'income' }, ruleSet),
  };
  const isHouseholdExempt = isExempt(input.annualRevenue, ruleSet);
  const canCompare = input.costs > 0 && !isHouseholdExempt;
  return {
    period,
    input,
    isForecast,
    isExempt: isHouseholdExempt,
    result: results[method],
    incomeMethodSaving: canCompare ? results.revenue.total - results.income.total : null,
  };
}
