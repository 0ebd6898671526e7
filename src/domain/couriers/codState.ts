import { findLinkedEntry } from '../debts/lookup';
import type { Ledger } from '../ledger/types';
import { calculateOrderTotals } from '../orders/totals';
import type { Order } from '../orders/types';

/** Where an order's COD amount is. */
export type CodState =
  /** The order is cancelled or prepaid in full. */
  | 'none'
  /** The order is pending or shipping. */
  | 'toCollect'
  | 'held'
  | 'received'
  | 'debt'
  /** The order was completed without a courier, so the ledger does not follow its money. */
  | 'untracked';

export function getCodState(ledger: Ledger, order: Order): CodState {
  if (order.status === 'cancelled') return 'none';
  if (order.status === 'completed' && findLinkedEntry(ledger, order.id)) return 'debt';
  if (calculateOrderTotals(order).cod === 0) return 'none';
  if (order.codReceiptId !== undefined) return 'received';
  if (order.status !== 'completed') return 'toCollect';
  return order.courier === undefined ? 'untracked' : 'held';
}
