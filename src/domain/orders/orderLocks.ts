import { findLinkedEntry } from '../debts/lookup';
import type { Ledger } from '../ledger/types';
import { UserFacingError } from '../UserFacingError';
import type { Order } from './types';

/** A debt or a COD receipt was made from the order's amounts and status, so they must stay. */
export function isOrderLocked(ledger: Ledger, order: Order): boolean {
  if (order.codReceiptId !== undefined) return true;
  return order.status === 'completed' && findLinkedEntry(ledger, order.id) !== undefined;
}

export function assertNotSettled({ code, codReceiptId }: Order): void {
  if (codReceiptId !== undefined) throw new UserFacingError('couriers.errors.settled', { code });
}

export function assertUnlocked(ledger: Ledger, order: Order): void {
  assertNotSettled(order);
  if (isOrderLocked(ledger, order)) {
    throw new UserFacingError('orders.errors.linked', { code: order.code });
  }
}
