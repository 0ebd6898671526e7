import type { CommandContext, Ledger, LedgerChange } from '../ledger/types';
import type { TaxEstimate } from './types';

export type TaxEstimateDraft = Omit<TaxEstimate, 'id' | 'createdAt'>;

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
