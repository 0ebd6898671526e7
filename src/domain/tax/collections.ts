import type { CollectionDefinition } from '../ledger/CollectionDefinition';
import {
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
import {
  FIRST_TAX_YEAR,
  REVENUE_SOURCES,
  SECTOR_KEYS,
  TAX_METHODS,
  TAX_PERIODS,
  type TaxEstimate,
  type TaxStep,
  type TaxYear,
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
  },
  references: {},
  sumAmounts: ({ revenue, costs, annualRevenue, vat, pit, pitReduction, withheldTax }) =>
    revenue + costs + annualRevenue + vat + pit + pitReduction + withheldTax,
};

export const TAX_YEARS: CollectionDefinition<TaxYear> = {
  fields: {
    id: requirePattern(/^\d{4}$/),
    revenueSource: requireOneOf(REVENUE_SOURCES),
    createdAt: isInstant,
  },
  references: {},
  sumAmounts: () => 0,
};
