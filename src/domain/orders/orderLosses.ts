import { isInRange, type InstantRange } from '../calendar';
import { listCourierFees, listReturnFees } from '../couriers/courierExpenses';
import { createOrderFilter } from '../couriers/createOrderFilter';
import { getCancelledAt } from '../couriers/returns';
import type { Ledger } from '../ledger/types';
import { listOrderPayouts } from '../marketplace/payouts/lookup';
import { listPlatformFees } from '../marketplace/payouts/platformFees';
import {
  isMarketplaceChannel,
  MARKETPLACE_CHANNELS,
  type MarketplaceChannel,
} from '../marketplace/types';
import { sumAmounts } from '../money';
import type { Order } from './types';

export interface OrderFees {
  /** Without the kinds whose sum is 0. */
  readonly kinds: readonly {
    readonly kind: MarketplaceChannel | 'courier' | 'return';
    readonly amount: number;
  }[];
  readonly total: number;
  /** Completed marketplace orders without a payout, whose fees are not known yet. */
  readonly unpaidOrderCount: number;
}

export interface Refusals {
  readonly refusedCount: number;
  /** Delivered, refused or returned. */
  readonly parcelCount: number;
}

/** Sums the fees that the cash book shows for `range`. `completedOrders` were completed in it. */
export function summarizeFees(
  ledger: Ledger,
  range: InstantRange,
  completedOrders: readonly Order[],
): OrderFees {
  const platformFees = listPlatformFees(ledger, range);
  const kinds = [
    ...MARKETPLACE_CHANNELS.map((kind) => ({
      kind,
      fees: platformFees.filter(({ channel }) => channel === kind),
    })),
    { kind: 'courier' as const, fees: listCourierFees(ledger, range) },
    { kind: 'return' as const, fees: listReturnFees(ledger, range) },
  ]
    .map(({ kind, fees }) => ({ kind, amount: sumAmounts(fees, (fee) => fee.amount) }))
    .filter(({ amount }) => amount !== 0);
  const unpaidOrders = completedOrders.filter(
    (order) => isMarketplaceChannel(order.channel) && listOrderPayouts(ledger, order).length === 0,
  );
  return {
    kinds,
    total: sumAmounts(kinds, ({ amount }) => amount),
    unpaidOrderCount: unpaidOrders.length,
  };
}

const listReturnedParcels = createOrderFilter(
  ({ cancelReason }) => cancelReason === 'refused' || cancelReason === 'returned',
);

/** Leaves out imported orders, whose files give no reason for a cancellation. */
export function summarizeRefusals(
  ledger: Ledger,
  range: InstantRange,
  completedOrders: readonly Order[],
): Refusals {
  const returnedOrders = listReturnedParcels(ledger.orders).filter((order) =>
    isInRange(getCancelledAt(order), range),
  );
  const parcels = [...completedOrders, ...returnedOrders].filter(
    ({ externalId }) => externalId === undefined,
  );
  return {
    refusedCount: parcels.filter(({ cancelReason }) => cancelReason === 'refused').length,
    parcelCount: parcels.length,
  };
}
