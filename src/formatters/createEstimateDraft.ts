import type { Localizable } from '../domain/Message';
import type { TaxEstimateDraft } from '../domain/tax/estimateCommands';
import { getThresholdStatus } from '../domain/tax/threshold';
import type { PeriodEstimate, YearTaxData } from '../domain/tax/yearTaxData';
import { translate } from '../locales/i18n';
import { formatMessage } from './formatMessage';

/** `estimateTax` takes the annual revenue as final. The labels say so only where it is. */
function formatStepLabel(label: Localizable, isForecast: boolean, isFinal: boolean): string {
  const key = typeof label === 'string' ? null : label.key;
  if (key === 'tax.annualRevenue' && isForecast) return translate('tax.forecast');
  if (key === 'tax.steps.exempt' && isForecast) return translate('tax.steps.exemptByForecast');
  if (key === 'tax.steps.exempt' && !isFinal) return translate('tax.steps.exemptSoFar');
  return formatMessage(label);
}

/** Translates the steps, so that a saved estimate keeps its wording. */
export function createEstimateDraft(
  taxData: YearTaxData,
  { period, input, result, isForecast }: PeriodEstimate,
): TaxEstimateDraft {
  const { year, ruleSet, taxYear, revenue, withheld } = taxData;
  const isFinal = getThresholdStatus(taxData) === 'exempt';
  const { orderCount, orders, counter, credit } = revenue.recorded[period];
  // Withheld tax is settled by the year.
  const withheldTax = period === 'year' ? withheld.vat + withheld.pit : 0;
  return {
    year,
    period,
    sector: input.sector,
    method: input.method,
    revenueSource: taxYear.revenueSource,
    revenue: input.revenue,
    costs: input.method === 'income' ? input.costs : 0,
    annualRevenue: input.annualRevenue,
    vat: result.vat,
    pit: result.pit,
    pitReduction: result.pitReduction,
    withheldTax,
    ruleVersion: ruleSet.version,
    steps: result.steps.map(({ label, formula, value }) => ({
      label: formatStepLabel(label, isForecast, isFinal),
      formula: formatMessage(formula),
      value,
    })),
    ...(revenue.typed === null && { revenueLines: { orderCount, orders, counter, credit } }),
    ...(withheldTax > 0 && { withheld }),
  };
}
