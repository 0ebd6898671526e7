import type { CommandContext, Ledger, LedgerChange } from '../ledger/types';
import { getTaxRuleSet } from './ruleSets';
import type { TaxFigures, TaxForm } from './taxForm';
import type { TaxEstimate } from './types';

export type TaxEstimateDraft = Omit<TaxEstimate, 'id' | 'createdAt'>;

export function createEstimateDraft(form: TaxForm, figures: TaxFigures): TaxEstimateDraft {
  const { input, result, withheldTax } = figures;
  return {
    year: form.year,
    period: form.period,
    sector: form.sector,
    method: form.method,
    revenueSource: form.revenueSource,
    revenue: input.revenue,
    costs: form.method === 'income' ? input.costs : 0,
    annualRevenue: input.annualRevenue,
    vat: result.vat,
    pit: result.pit,
    pitReduction: result.pitReduction,
    withheldTax,
    ruleVersion: getTaxRuleSet(form.year).version,
    steps: result.steps,
  };
}

export function saveTaxEstimate(
  _ledger: Ledger,
  draft: TaxEstimateDraft,
  { now, createId }: CommandContext,
): LedgerChange[] {
  return [{ type: 'putTaxEstimate', taxEstimate: { id: createId(), ...draft, createdAt: now } }];
}

export function deleteTaxEstimate(_ledger: Ledger, id: string): LedgerChange[] {
  return [{ type: 'deleteTaxEstimate', id }];
}
