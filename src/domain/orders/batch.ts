import { getCodState } from '../couriers/codState';
import type { Ledger } from '../ledger/types';
import { sumAmounts } from '../money';
import { compareText } from '../text';
import { calculateOrderTotals } from './totals';
import type { Order, OrderItem } from './types';

export type PackingLine = Pick<OrderItem, 'productName' | 'quantity'>;

/** Keeps one courier text within what a chat app and Android's clipboard take. */
export const MAX_COURIER_TEXT_ORDER_COUNT = 200;

/** Returns 0 for an order that is cancelled or recorded as a debt. */
export function getCourierCod(ledger: Ledger, order: Order): number {
  const codState = getCodState(ledger, order);
  return codState === 'debt' || codState === 'none' ? 0 : calculateOrderTotals(order).cod;
}

export function sumCourierCod(ledger: Ledger, orders: readonly Order[]): number {
  return sumAmounts(orders, (order) => getCourierCod(ledger, order));
}

/** Adds up each product, whatever its letter case. The largest quantity comes first. */
export function listPackingLines(orders: readonly Order[]): PackingLine[] {
  const lines = new Map<string, PackingLine>();
  for (const { productName, quantity } of orders.flatMap((order) => order.items)) {
    const key = productName.toLowerCase().replace(/\s+/g, ' ');
    const line = lines.get(key) ?? { productName, quantity: 0 };
    lines.set(key, { ...line, quantity: line.quantity + quantity });
  }
  return [...lines.values()].sort(
    (left, right) =>
      right.quantity - left.quantity || compareText(left.productName, right.productName),
  );
}
