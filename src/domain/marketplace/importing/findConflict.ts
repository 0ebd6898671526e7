import { getDay, type Instant } from '../../calendar';
import type { CommandContext } from '../../ledger/types';
import { moveOrderToStatus } from '../../orders/statusTransitions';
import { calculateGoodsValue, calculateOrderTotals } from '../../orders/totals';
import type { Order } from '../../orders/types';
import { subtractReturns } from '../platformVersion';
import type { PlatformVersion } from '../types';
import { createPlatformAmounts } from './orderAmounts';
import { decideStatus } from './statusRules';
import { normalizeTrackingNumber } from './trackingNumber';

export type ConflictField = 'status' | 'goodsValue' | 'cod' | 'completedAt' | 'trackingNumber';

/** An order that keeps a value with which the platform disagrees. */
export interface OrderConflict {
  readonly order: Order;
  /** `order` with the platform's values in `fields`. */
  readonly platformOrder: Order;
  readonly fields: readonly ConflictField[];
  /** A debt or a COD receipt depends on `order`, so `platformOrder` cannot replace it. */
  readonly isLocked: boolean;
}

/** `order` has already followed the platform wherever it could. */
export function findConflict(
  order: Order,
  version: PlatformVersion,
  createdAt: Instant,
  isLocked: boolean,
  context: CommandContext,
): OrderConflict | undefined {
  const net = subtractReturns(version);
  const fields: ConflictField[] = [];
  let platformOrder = order;

  if (decideStatus(order, undefined, net.status) !== 'keep') {
    fields.push('status');
    platformOrder = moveOrderToStatus(order, net.status, context, version.completedAt ?? createdAt);
  } else if (
    order.completedAt &&
    version.completedAt &&
    order.isCompletedAtCorrected &&
    getDay(order.completedAt) !== getDay(version.completedAt)
  ) {
    fields.push('completedAt');
    platformOrder = { ...order, completedAt: version.completedAt, isCompletedAtCorrected: false };
  }

  const { goodsValue, cod } = calculateOrderTotals(order);
  if (goodsValue !== calculateGoodsValue(net)) fields.push('goodsValue');
  if (cod > 0 && !isLocked && order.status !== 'cancelled') fields.push('cod');
  if (fields.includes('goodsValue') || fields.includes('cod')) {
    platformOrder = { ...platformOrder, ...createPlatformAmounts(net, context) };
  }

  const { trackingNumber } = version;
  if (
    trackingNumber !== '' &&
    normalizeTrackingNumber(trackingNumber) !== normalizeTrackingNumber(order.trackingNumber ?? '')
  ) {
    fields.push('trackingNumber');
    platformOrder = { ...platformOrder, trackingNumber };
  }

  if (fields.length === 0) return undefined;
  return { order, platformOrder: { ...platformOrder, updatedAt: context.now }, fields, isLocked };
}
