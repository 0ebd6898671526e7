import { getMonth } from '../calendar';
import type { CollectionDefinition } from '../ledger/CollectionDefinition';
import {
  allowAbsent,
  isDay,
  isInstant,
  isReference,
  requireInteger,
  requireOneOf,
} from '../ledger/fieldRules';
import { MAX_AMOUNT } from '../limits';
import { MARKETPLACE_CHANNELS, type Payout } from './types';

const isSignedAmount = requireInteger(-MAX_AMOUNT, MAX_AMOUNT);

export const PAYOUTS: CollectionDefinition<Payout> = {
  fields: {
    id: isReference,
    channel: requireOneOf(MARKETPLACE_CHANNELS),
    externalId: isReference,
    day: isDay,
    amount: isSignedAmount,
    withheldVat: isSignedAmount,
    withheldPit: isSignedAmount,
    rowCount: allowAbsent(requireInteger(2, Number.MAX_SAFE_INTEGER)),
    createdAt: isInstant,
  },
  references: {},
  sumAmounts: ({ amount, withheldVat, withheldPit }) => amount + withheldVat + withheldPit,
  getGroupKey: ({ day }) => getMonth(day),
  listUniqueKeys: ({ channel, externalId, day }) => [`${channel}/${externalId}/${day}`],
};
