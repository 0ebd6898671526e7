import type { Instant } from '../calendar';
import type { CommandContext } from '../ledger/types';
import { sumAmounts } from '../money';
import { moveOrderToStatus } from '../orders/statusTransitions';
import { calculateGoodsValue } from '../orders/totals';
import { ORDER_STATUSES, type Order } from '../orders/types';
import { PLATFORM_SHIPPING } from './assembleOrder';
import type { ExportedOrder } from './types';

type Items = ExportedOrder['items'];
type ImportedAmounts = Pick<
  Order,
  'items' | 'discount' | 'prepaid' | 'shippingFee' | 'shippingPaidBy'
>;

export function createImportedAmounts(
  { items, discount }: Pick<ExportedOrder, 'items' | 'discount'>,
  { createId }: CommandContext,
): ImportedAmounts {
  return {
    items: items.map((item) => ({ id: createId(), ...item })),
    discount,
    prepaid: calculateGoodsValue({ items, discount }),
    ...PLATFORM_SHIPPING,
  };
}

/** Ignores the order of lines, which differs once a file has been sorted. */
function serializeItems(items: Items): string {
  const lines = items.map(({ productName, quantity, unitPrice }) =>
    JSON.stringify([productName, quantity, unitPrice]),
  );
  return lines.sort().join();
}

function countUnits(items: Items): number {
  return sumAmounts(items, (item) => item.quantity);
}

function mergeAmounts(order: Order, exported: ExportedOrder, context: CommandContext): Order {
  const hasSameItems = serializeItems(order.items) === serializeItems(exported.items);
  // An empty discount cell reads as 0, and must not erase a known discount.
  if (hasSameItems && [order.discount, 0].includes(exported.discount)) return order;
  const staysCompleted = order.status === 'completed' && exported.status === 'completed';
  if (staysCompleted && countUnits(exported.items) >= countUnits(order.items)) return order;
  return { ...order, ...createImportedAmounts(exported, context) };
}

function chooseCompletedAt(order: Order, exported: ExportedOrder): Instant | null {
  const { completedAt } = order;
  if (completedAt === null || exported.completedAt === null) return completedAt;
  const isUndatedInFile = exported.completedAt === exported.createdAt;
  if (order.isCompletedAtCorrected || isUndatedInFile) return completedAt;
  // The moment at which the owner tapped "completed" is only a guess at the platform's time.
  const isMarkedByOwner = order.statusChanges.at(-1)?.at === completedAt;
  return isMarkedByOwner || exported.completedAt > completedAt ? exported.completedAt : completedAt;
}

function mergeProgress(order: Order, exported: ExportedOrder, context: CommandContext): Order {
  const merged = mergeAmounts(order, exported, context);
  if (exported.status !== order.status) {
    return moveOrderToStatus(merged, exported.status, context, exported.completedAt);
  }
  const completedAt = chooseCompletedAt(order, exported);
  return completedAt === order.completedAt ? merged : { ...merged, completedAt };
}

/**
 * Applies a file's version of an order. Files arrive in any order, so it only moves forward.
 * Returns `order` itself when nothing changes.
 */
export function mergeOrder(
  order: Order,
  exported: ExportedOrder,
  isLocked: boolean,
  context: CommandContext,
): Order {
  const isOutdated = ORDER_STATUSES.indexOf(exported.status) < ORDER_STATUSES.indexOf(order.status);
  let merged = isOutdated || isLocked ? order : mergeProgress(order, exported, context);

  const { trackingNumber } = exported;
  const acceptsTrackingNumber = !isOutdated || order.trackingNumber === undefined;
  if (acceptsTrackingNumber && trackingNumber !== '' && trackingNumber !== order.trackingNumber) {
    merged = { ...merged, trackingNumber };
  }
  return merged === order ? order : { ...merged, updatedAt: context.now };
}
