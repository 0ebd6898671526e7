import { deleteRecord, putRecord } from '../ledger/changes';
import { findRecord } from '../ledger/records';
import type { CommandContext, Ledger, LedgerChange } from '../ledger/types';
import type { TaxEstimate } from './types';

export type TaxEstimateDraft = Omit<TaxEstimate, 'id' | 'createdAt'>;

export function saveTaxEstimate(
  _ledger: Ledger,
  draft: TaxEstimateDraft,
  { now, createId }: CommandContext,
): LedgerChange[] {
  return [putRecord('taxEstimates', { id: createId(), ...draft, createdAt: now })];
}

export function deleteTaxEstimate(ledger: Ledger, id: string): LedgerChange[] {
  const estimate = findRecord(ledger.taxEstimates, id);
  return estimate ? [deleteRecord('taxEstimates', estimate)] : [];
}
