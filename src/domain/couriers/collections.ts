import type { CollectionDefinition } from '../ledger/CollectionDefinition';
import { isDay, isInstant, isName, isReference, isTotal } from '../ledger/fieldRules';
import type { CodReceipt } from './types';

export const COD_RECEIPTS: CollectionDefinition<CodReceipt> = {
  fields: {
    id: isReference,
    courier: isName,
    codTotal: isTotal,
    customerShippingTotal: isTotal,
    returnFeeTotal: isTotal,
    amount: isTotal,
    day: isDay,
    createdAt: isInstant,
  },
  references: {},
  sumAmounts: ({ amount, codTotal }) => amount + codTotal,
};
