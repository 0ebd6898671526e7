import type { Order, OrderStatus } from '../../orders/types';
import { compareStatuses } from '../platformVersion';

/** An import stores the platform's time, and a tap stores the time of the status change. */
export function isCompletedByOwner(order: Order): boolean {
  return order.completedAt === order.statusChanges.at(-1)?.at;
}

/**
 * Decides between the order's status and the platform's. `previousStatus` is the platform's before
 * this import, where it is known. With 'keep' the platform is merely behind.
 */
export function decideStatus(
  order: Order,
  previousStatus: OrderStatus | undefined,
  platformStatus: OrderStatus,
): 'keep' | 'follow' | 'conflict' {
  if (order.status === platformStatus) return 'keep';
  if (order.status === previousStatus) return 'follow';
  if (order.status === 'cancelled' && platformStatus === 'completed') return 'conflict';
  if (compareStatuses(platformStatus, order.status) < 0) return 'keep';
  const isMovedBack = order.statusChanges.some(({ from }) => from === platformStatus);
  return isMovedBack || isCompletedByOwner(order) ? 'conflict' : 'follow';
}
