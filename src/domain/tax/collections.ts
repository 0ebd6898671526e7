import type { RevenueLines } from '../cash/revenue';
import type { CollectionDefinition } from '../ledger/CollectionDefinition';
import {
  allowAbsent,
  isAmount,
  isBoolean,
  isInstant,
  isReference,
  isText,
  isTotal,
  requireInteger,
  requireList,
  requireOneOf,
  requirePattern,
  requireRecord,
} from '../ledger/fieldRules';
import { sumAmounts } from '../money';
import {
  FIRST_TAX_YEAR,
  REVENUE_SOURCES,
  SECTOR_KEYS,
  TAX_METHODS,
  TAX_PERIODS,
  type PeriodAmounts,
  type TaxEstimate,
  type TaxStep,
  type TaxYear,
  type WithheldTax,
} from './types';

const MAX_TAX_STEP_COUNT = 50;

export const TAX_ESTIMATES: CollectionDefinition<TaxEstimate> = {
  fields: {
    id: isReference,
    year: requireInteger(FIRST_TAX_YEAR, 2999),
    period: requireOneOf(TAX_PERIODS),
    sector: requireOneOf(SECTOR_KEYS),
    method: requireOneOf(TAX_METHODS),
    revenueSource: requireOneOf(REVENUE_SOURCES),
    revenue: isTotal,
    costs: isTotal,
    annualRevenue: isTotal,
    vat: isTotal,
    pit: isTotal,
    pitReduction: isTotal,
    withheldTax: isTotal,
    ruleVersion: isReference,
    steps: requireList(
      MAX_TAX_STEP_COUNT,
      requireRecord<TaxStep>({ label: isText, formula: isText, value: Number.isSafeInteger }),
    ),
    createdAt: isInstant,
    revenueLines: allowAbsent(
      requireRecord<RevenueLines>({
        orderCount: isTotal,
        orders: isTotal,
        counter: isTotal,
        credit: isTotal,
      }),
    ),
    withheld: allowAbsent(
      requireRecord<WithheldTax>({ vat: isTotal, pit: isTotal, isEstimate: isBoolean }),
    ),
  },
  references: {},
  sumAmounts: ({ revenue, costs, annualRevenue, vat, pit, pitReduction, withheldTax }) =>
    revenue + costs + annualRevenue + vat + pit + pitReduction + withheldTax,
};

const isOptionalAmount = allowAbsent(isAmount);

const isPeriodAmounts = allowAbsent(
  requireRecord<PeriodAmounts>({
    year: isOptionalAmount,
    Q1: isOptionalAmount,
    Q2: isOptionalAmount,
    Q3: isOptionalAmount,
    Q4: isOptionalAmount,
  }),
);

export const TAX_YEARS: CollectionDefinition<TaxYear> = {
  fields: {
    id: requirePattern(/^\d{4}$/),
    revenueSource: requireOneOf(REVENUE_SOURCES),
    isVatReduced: allowAbsent(isBoolean),
    typedRevenue: isPeriodAmounts,
    typedCosts: isPeriodAmounts,
    forecast: isOptionalAmount,
    withheldVat: isOptionalAmount,
    withheldPit: isOptionalAmount,
    createdAt: isInstant,
  },
  references: {},
  sumAmounts: ({ typedRevenue = {}, typedCosts = {}, forecast, withheldVat, withheldPit }) =>
    sumAmounts(
      [
        ...Object.values(typedRevenue),
        ...Object.values(typedCosts),
        forecast,
        withheldVat,
        withheldPit,
      ],
      (amount) => amount ?? 0,
    ),
};
