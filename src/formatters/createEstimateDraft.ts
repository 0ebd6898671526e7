import type { TaxEstimateDraft } from '../domain/tax/estimateCommands';
import { getTaxRuleSet } from '../domain/tax/ruleSets';
import type { TaxFigures, TaxForm } from '../domain/tax/taxForm';
import { formatMessage } from './formatMessage';

/** Translates the steps, so that a saved estimate keeps its wording. */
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
    steps: result.steps.map(({ label, formula, value }) => ({
      label: formatMessage(label),
      formula: formatMessage(formula),
      value,
    })),
  };
}
