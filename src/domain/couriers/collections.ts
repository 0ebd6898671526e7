import type { CollectionDefinition } from '../ledger/CollectionDefinition';
import { isDay, isInstant, isName, isReference, isTotal } from '../ledger/fieldRules';
import type { CodReceipt } from './types';

export const COD_RECEIPTS: CollectionDefinition<CodReceipt> = {
  fields: { id: isReference, courier: isName, amount: isTotal, day: isDay, createdAt: isInstant },
  references: {},
  sumAmounts: ({ amount }) => amount,
};
