import type { Instant } from '../calendar';
import type { CommandContext } from '../ledger/types';
import { ORDER_STATUSES, type Order, type OrderStatus } from './types';

const ALLOWED_TRANSITIONS: Record<OrderStatus, readonly OrderStatus[]> = {
  pending: ['shipping', 'completed', 'cancelled'],
  shipping: ['completed', 'cancelled'],
  completed: ['shipping'],
  cancelled: ['pending'],
};

/** Returns the statuses that every one of `statuses` may move to. */
export function listAllowedStatuses(statuses: readonly OrderStatus[]): OrderStatus[] {
  return ORDER_STATUSES.filter((target) =>
    statuses.every((status) => ALLOWED_TRANSITIONS[status].includes(target)),
  );
}

/**
 * Records the change without checking it: an import can make moves that the owner cannot.
 * It drops the fields that describe the previous status.
 */
export function moveOrderToStatus(
  { isCompletedAtCorrected, previousCompletedAt, cancelReason, returnFee, ...order }: Order,
  status: OrderStatus,
  { now, createId }: CommandContext,
  completedAt: Instant | null = now,
): Order {
  const statusChange = { id: createId(), from: order.status, to: status, at: now };
  return {
    ...order,
    status,
    completedAt: status === 'completed' ? completedAt : null,
    updatedAt: now,
    statusChanges: [...order.statusChanges, statusChange],
  };
}
