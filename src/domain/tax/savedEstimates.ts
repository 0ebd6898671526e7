import { createSortedSelector, getGroup, SOLE_GROUP_KEY } from '../ledger/records';
import type { Ledger } from '../ledger/types';
import { compareText } from '../text';
import type { TaxEstimate } from './types';

const sortEstimates = createSortedSelector<TaxEstimate>(
  (left, right) => compareText(right.createdAt, left.createdAt) || compareText(right.id, left.id),
);

/** Newest first. */
export function listTaxEstimates(ledger: Ledger): readonly TaxEstimate[] {
  return sortEstimates(getGroup(ledger.taxEstimates, SOLE_GROUP_KEY));
}
