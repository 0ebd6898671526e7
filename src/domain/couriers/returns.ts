import { createAmountLimitError } from '../assertions';
import type { Instant } from '../calendar';
import { applyChanges } from '../ledger/applyChanges';
import { putRecord } from '../ledger/changes';
import type { CommandContext, Ledger, LedgerChange } from '../ledger/types';
import { MAX_AMOUNT } from '../limits';
import { requireOrder, transitionOrder } from '../orders/orderCommands';
import { assertNotSettled } from '../orders/orderLocks';
import type { CancelReason, Order } from '../orders/types';
import { parseOptionalPhone } from '../phone';
import { UserFacingError } from '../UserFacingError';
import { createOrderFilter } from './createOrderFilter';

export interface Cancellation {
  readonly reason: CancelReason | null;
  /** For each order. */
  readonly returnFee: number;
}

function applyCancellation(
  { cancelReason, returnFee: previousFee, ...order }: Order,
  { reason, returnFee }: Cancellation,
): Order {
  if (returnFee > MAX_AMOUNT) throw createAmountLimitError();
  return {
    ...order,
    ...(reason !== null && { cancelReason: reason }),
    ...(returnFee > 0 && { returnFee }),
  };
}

/** Cancels all of the orders or none. */
export function cancelOrders(
  ledger: Ledger,
  input: Cancellation & { readonly orderIds: readonly string[] },
  context: CommandContext,
): LedgerChange[] {
  return [...new Set(input.orderIds)].map((orderId) => {
    const order = transitionOrder(ledger, orderId, 'cancelled', context);
    return putRecord('orders', applyCancellation(order, input));
  });
}

/**
 * Cancels a completed order whose COD amount has arrived. The order leaves its receipt, which keeps
 * its own totals because that payment still took place, so a later one can deduct the return fee.
 */
export function returnSettledOrder(
  ledger: Ledger,
  { orderId, ...cancellation }: Cancellation & { readonly orderId: string },
  context: CommandContext,
): LedgerChange[] {
  const { codReceiptId, ...order } = requireOrder(ledger, orderId);
  const unlockedLedger = applyChanges(ledger, [putRecord('orders', order)]);
  const reopenedOrder = transitionOrder(unlockedLedger, orderId, 'shipping', context);
  const reopenedLedger = applyChanges(ledger, [putRecord('orders', reopenedOrder)]);
  return cancelOrders(reopenedLedger, { ...cancellation, orderIds: [orderId] }, context);
}

/** A courier often names its return fee days after the order was cancelled. */
export function updateCancellation(
  ledger: Ledger,
  input: Cancellation & { readonly orderId: string },
  { now }: CommandContext,
): LedgerChange[] {
  const order = requireOrder(ledger, input.orderId);
  if (order.status !== 'cancelled') {
    throw new UserFacingError('couriers.errors.notCancelled', { code: order.code });
  }
  if (input.returnFee !== order.returnFee) assertNotSettled(order);
  return [putRecord('orders', { ...applyCancellation(order, input), updatedAt: now })];
}

/** `order` must be cancelled. */
export function getCancelledAt(order: Order): Instant {
  return order.statusChanges.at(-1)?.at ?? order.updatedAt;
}

export const listOrdersWithReturnFee = createOrderFilter((order) => order.returnFee !== undefined);

const listRefusedOrders = createOrderFilter((order) => order.cancelReason === 'refused');

/** `phoneText` is the phone as typed. */
export function countRefusedParcels(ledger: Ledger, phoneText: string): number {
  const phone = parseOptionalPhone(phoneText);
  if (phone === null) return 0;
  return listRefusedOrders(ledger.orders).filter((order) => order.phone === phone).length;
}
