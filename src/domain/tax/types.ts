import type { Instant } from '../calendar';
import type { RevenueLines } from '../cash/revenue';

export const QUARTERS = ['Q1', 'Q2', 'Q3', 'Q4'] as const;
export type Quarter = (typeof QUARTERS)[number];

export const TAX_PERIODS = ['year', ...QUARTERS] as const;
export type TaxPeriod = (typeof TAX_PERIODS)[number];

export const SECTOR_KEYS = ['distribution', 'services', 'production', 'other'] as const;
export type SectorKey = (typeof SECTOR_KEYS)[number];

export const TAX_METHODS = ['revenue', 'income'] as const;
export type TaxMethod = (typeof TAX_METHODS)[number];

export const REVENUE_SOURCES = ['orders', 'manual'] as const;
type RevenueSource = (typeof REVENUE_SOURCES)[number];

export const FIRST_TAX_YEAR = 2026;

export interface TaxStep {
  readonly label: string;
  readonly formula: string;
  readonly value: number;
}

/** What marketplaces withheld in a year. Each tax is credited or refunded on its own. */
export interface WithheldTax {
  readonly vat: number;
  readonly pit: number;
  /** True when some of it comes from the sector's rates and not from a file or the owner. */
  readonly isEstimate: boolean;
}

/** A saved snapshot. It never changes when orders or rules do. */
export interface TaxEstimate {
  readonly id: string;
  readonly year: number;
  readonly period: TaxPeriod;
  readonly sector: SectorKey;
  readonly method: TaxMethod;
  readonly revenueSource: RevenueSource;
  readonly revenue: number;
  readonly costs: number;
  readonly annualRevenue: number;
  readonly vat: number;
  readonly pit: number;
  readonly pitReduction: number;
  /** Both taxes together. */
  readonly withheldTax: number;
  readonly ruleVersion: string;
  readonly steps: readonly TaxStep[];
  readonly createdAt: Instant;
  /** Absent for typed revenue, and in an estimate of format 1. */
  readonly revenueLines?: RevenueLines;
  /** Splits `withheldTax`. An estimate of format 1 has only the sum. */
  readonly withheld?: WithheldTax;
}

/** The header fields that the forms of the books share. Each may be empty. */
export interface RevenueBookHeader {
  readonly householdName: string;
  readonly address: string;
  readonly taxCode: string;
  readonly businessLocation: string;
}

export type PeriodAmounts = { readonly [Period in TaxPeriod]?: number };

/** What the owner has chosen and typed on the Tax tab for one year. An absent amount has its default. */
export interface TaxYearInputs {
  readonly revenueSource: RevenueSource;
  readonly isVatReduced?: boolean;
  readonly typedRevenue?: PeriodAmounts;
  readonly typedCosts?: PeriodAmounts;
  readonly forecast?: number;
  readonly withheldVat?: number;
  readonly withheldPit?: number;
}

export interface TaxYear extends TaxYearInputs {
  /** The year as text. */
  readonly id: string;
  readonly createdAt: Instant;
}
