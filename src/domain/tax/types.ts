import type { Instant } from '../calendar';

export const TAX_PERIODS = ['year', 'Q1', 'Q2', 'Q3', 'Q4'] as const;
export type TaxPeriod = (typeof TAX_PERIODS)[number];

export const SECTOR_KEYS = ['distribution', 'services', 'production', 'other'] as const;
export type SectorKey = (typeof SECTOR_KEYS)[number];

export const TAX_METHODS = ['revenue', 'income'] as const;
export type TaxMethod = (typeof TAX_METHODS)[number];

export const REVENUE_SOURCES = ['orders', 'manual'] as const;
export type RevenueSource = (typeof REVENUE_SOURCES)[number];

export const FIRST_TAX_YEAR = 2026;

export interface TaxStep {
  readonly label: string;
  readonly formula: string;
  readonly value: number;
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
  readonly withheldTax: number;
  readonly ruleVersion: string;
  readonly steps: readonly TaxStep[];
  readonly createdAt: Instant;
}

/** The header fields of form S1a-HKD. Each may be empty. */
export interface RevenueBookHeader {
  readonly householdName: string;
  readonly address: string;
  readonly taxCode: string;
  readonly businessLocation: string;
}

/** What the owner has chosen and typed on the Tax tab for one year. */
export interface TaxYear {
  /** The year as text. */
  readonly id: string;
  readonly revenueSource: RevenueSource;
  readonly createdAt: Instant;
}
