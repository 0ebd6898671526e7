import { getMonth } from '../calendar';
import type { CollectionDefinition } from '../ledger/CollectionDefinition';
import { isDay, isInstant, isReference, requireInteger, requireOneOf } from '../ledger/fieldRules';
import { MAX_AMOUNT } from '../limits';
import type { Payout } from './types';

const isSignedAmount = requireInteger(-MAX_AMOUNT, MAX_AMOUNT);

export const PAYOUTS: CollectionDefinition<Payout> = {
  fields: {
    id: isReference,
    channel: requireOneOf(['shopee', 'tiktok']),
    externalId: isReference,
    day: isDay,
    amount: isSignedAmount,
    withheldVat: isSignedAmount,
    withheldPit: isSignedAmount,
    createdAt: isInstant,
  },
  references: {},
  sumAmounts: ({ amount, withheldVat, withheldPit }) => amount + withheldVat + withheldPit,
  getGroupKey: ({ day }) => getMonth(day),
  listUniqueKeys: ({ channel, externalId, day }) => [`${channel}/${externalId}/${day}`],
};
