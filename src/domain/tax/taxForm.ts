import { getYear, getYearRange, type Day } from '../calendar';
import { findFieldError, optionalAmountSchema, readAmountField } from '../fieldSchemas';
import type { Message } from '../Message';
import { formatMoney } from '../money';
import { calculateRevenue, type OrderRevenue } from '../orders/revenue';
import type { Order } from '../orders/types';
import { estimateTax, type TaxInput, type TaxResult } from './estimateTax';
import { getPeriodRange, type YearPeriod } from './period';
import { getTaxRuleSet } from './ruleSets';
import type { RevenueSource, SectorKey, TaxMethod } from './types';

/** The amounts that the owner types for one period. Null stands for the field's default. */
export interface TaxAmountTexts {
  readonly manualRevenue: string | null;
  readonly otherRevenue: string;
  readonly annualRevenue: string | null;
  readonly costs: string;
  readonly withheldTax: string;
}

export const BLANK_AMOUNT_TEXTS: TaxAmountTexts = {
  manualRevenue: null,
  otherRevenue: '',
  annualRevenue: null,
  costs: '',
  withheldTax: '',
};

export interface TaxForm extends YearPeriod, TaxAmountTexts {
  readonly sector: SectorKey;
  readonly method: TaxMethod;
  readonly revenueSource: RevenueSource;
  readonly isVatReduced: boolean;
}

export type TaxFormErrors = Partial<Record<keyof TaxAmountTexts, Message>>;

export interface PeriodOrders extends OrderRevenue {
  readonly yearRevenue: number;
}

export interface TaxFigures {
  readonly input: TaxInput;
  readonly otherRevenue: number;
  readonly withheldTax: number;
  readonly result: TaxResult;
  /** Null until costs are entered. Positive when the income method costs less. */
  readonly incomeMethodSaving: number | null;
}

export interface TaxEvaluation {
  readonly defaultAnnualRevenue: number;
  readonly errors: TaxFormErrors;
  /** Null while any field has an error. */
  readonly figures: TaxFigures | null;
}

const QUARTER_COUNT = 4;

export function summarizePeriodOrders(orders: readonly Order[], period: YearPeriod): PeriodOrders {
  const yearly = calculateRevenue(orders, getYearRange(period.year));
  const periodRevenue = calculateRevenue(yearly.completedOrders, getPeriodRange(period));
  return { ...periodRevenue, yearRevenue: yearly.revenue };
}

function listVisibleFields(form: TaxForm): (keyof TaxAmountTexts)[] {
  return [
    form.revenueSource === 'manual' ? 'manualRevenue' : 'otherRevenue',
    ...(form.period === 'year' ? [] : (['annualRevenue'] as const)),
    ...(form.method === 'income' ? (['costs'] as const) : []),
    'withheldTax',
  ];
}

/** Returns `fallback` for the default and for invalid text, which has its own error. */
function readAmount(text: string | null, fallback: number): number {
  const isUsable = text !== null && findFieldError(optionalAmountSchema, text) === undefined;
  return isUsable ? readAmountField(text) : fallback;
}

function calculateFigures(form: TaxForm, input: TaxInput, otherRevenue: number): TaxFigures {
  const ruleSet = getTaxRuleSet(form.year);
  const results = {
    revenue: estimateTax({ ...input, method: 'revenue' }, ruleSet),
    income: estimateTax({ ...input, method: 'income' }, ruleSet),
  };
  return {
    input,
    otherRevenue,
    withheldTax: readAmountField(form.withheldTax),
    result: results[form.method],
    incomeMethodSaving: input.costs > 0 ? results.revenue.total - results.income.total : null,
  };
}

export function evaluateTaxForm(form: TaxForm, orders: PeriodOrders, today: Day): TaxEvaluation {
  const errors: TaxFormErrors = {};
  for (const field of listVisibleFields(form)) {
    const message = findFieldError(optionalAmountSchema, form[field] ?? '');
    if (message !== undefined) errors[field] = message;
  }

  const isFromOrders = form.revenueSource === 'orders';
  const baseRevenue = isFromOrders
    ? orders.revenue
    : readAmount(form.manualRevenue, orders.revenue);
  const otherRevenue = isFromOrders ? readAmount(form.otherRevenue, 0) : 0;
  const revenue = baseRevenue + otherRevenue;

  const isYearKnown = isFromOrders && form.year < getYear(today);
  const annualBaseRevenue = isYearKnown
    ? orders.yearRevenue
    : Math.max(QUARTER_COUNT * baseRevenue, orders.yearRevenue);
  const defaultAnnualRevenue = annualBaseRevenue + QUARTER_COUNT * otherRevenue;
  const annualRevenue =
    form.period === 'year' ? revenue : readAmount(form.annualRevenue, defaultAnnualRevenue);
  if (annualRevenue < revenue) {
    errors.annualRevenue = {
      key: 'tax.errors.annualBelowQuarter',
      values: {
        revenue: formatMoney(revenue),
      },
    };
  }

  const { sector, method, isVatReduced } = form;
  const costs = readAmount(form.costs, 0);
  const input = { sector, method, revenue, costs, annualRevenue, isVatReduced };
  const isValid = Object.keys(errors).length === 0;
  const figures = isValid ? calculateFigures(form, input, otherRevenue) : null;
  return { defaultAnnualRevenue, errors, figures };
}
