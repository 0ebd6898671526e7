import type { Day } from '../calendar';
import type { Ledger } from '../ledger/types';
import { wasAboveThresholdLastYear } from './duties';
import type { TaxMethod } from './types';
import type { PeriodEstimate, YearTaxData } from './yearTaxData';

export type BookKind = 'exempt' | TaxMethod;

/** A household that was above the threshold last year files every quarter, so it keeps a taxed one's books. */
export function getBookKind(
  ledger: Ledger,
  { year, method }: YearTaxData,
  { isExempt }: PeriodEstimate,
  today: Day,
): BookKind {
  return isExempt && !wasAboveThresholdLastYear(ledger, year, today) ? 'exempt' : method;
}
