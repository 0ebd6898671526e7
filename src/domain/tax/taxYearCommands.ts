import { createAmountLimitError } from '../assertions';
import { putRecord } from '../ledger/changes';
import { findRecord } from '../ledger/records';
import type { CommandContext, Ledger, LedgerChange } from '../ledger/types';
import { MAX_AMOUNT } from '../limits';
import type { TaxPeriod, TaxYearInputs } from './types';

/** Names one amount field of the Tax tab. */
export type TaxAmountField = { readonly year: number } & (
  | { readonly name: 'typedRevenue' | 'typedCosts'; readonly period: TaxPeriod }
  | { readonly name: 'forecast' | 'withheldVat' | 'withheldPit' }
);

const DEFAULT_INPUTS: TaxYearInputs = { revenueSource: 'orders' };

export function getTaxYear(ledger: Ledger, year: number): TaxYearInputs {
  return findRecord(ledger.taxYears, String(year)) ?? DEFAULT_INPUTS;
}

/** Stored inputs bring their own `createdAt`. */
function putTaxYear(year: number, inputs: TaxYearInputs, { now }: CommandContext): LedgerChange {
  return putRecord('taxYears', { id: String(year), createdAt: now, ...inputs });
}

export function findTaxAmount(taxYear: TaxYearInputs, field: TaxAmountField): number | undefined {
  return 'period' in field ? taxYear[field.name]?.[field.period] : taxYear[field.name];
}

export function setTaxChoices(
  ledger: Ledger,
  {
    year,
    ...choices
  }: { year: number } & Partial<Pick<TaxYearInputs, 'revenueSource' | 'isVatReduced'>>,
  context: CommandContext,
): LedgerChange[] {
  return [putTaxYear(year, { ...getTaxYear(ledger, year), ...choices }, context)];
}

/** Leaves the property out when `value` is undefined, as storage does. */
function setProperty<Item extends object>(item: Item, name: keyof Item, value: unknown): Item {
  const { [name]: _previousValue, ...otherProperties } = item;
  return (value === undefined ? otherProperties : { ...item, [name]: value }) as Item;
}

/** An undefined `amount` returns the field to its default. */
export function setTaxAmount(
  ledger: Ledger,
  { field, amount }: { field: TaxAmountField; amount: number | undefined },
  context: CommandContext,
): LedgerChange[] {
  if (amount !== undefined && amount > MAX_AMOUNT) throw createAmountLimitError();
  const taxYear = getTaxYear(ledger, field.year);
  if (amount === findTaxAmount(taxYear, field)) return [];
  const value =
    'period' in field ? setProperty(taxYear[field.name] ?? {}, field.period, amount) : amount;
  return [putTaxYear(field.year, setProperty(taxYear, field.name, value), context)];
}
