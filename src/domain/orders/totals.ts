import { MAX_AMOUNT } from '../limits';
import { addAmounts, multiplyAmount, sumAmounts } from '../money';
import type { Order, OrderItem } from './types';

type PricedItem = Pick<OrderItem, 'quantity' | 'unitPrice'>;

export interface OrderAmounts extends Pick<
  Order,
  'discount' | 'shippingFee' | 'shippingPaidBy' | 'prepaid'
> {
  readonly items: readonly PricedItem[];
}

export interface OrderTotals {
  readonly goodsValue: number;
  readonly total: number;
  readonly cod: number;
}

export function calculateLineTotal({ quantity, unitPrice }: PricedItem): number {
  return multiplyAmount(unitPrice, quantity);
}

export function calculateGoodsValue(order: Pick<OrderAmounts, 'items' | 'discount'>): number {
  return Math.max(sumAmounts(order.items, calculateLineTotal) - order.discount, 0);
}

export function getChargedShippingFee(order: OrderAmounts): number {
  return order.shippingPaidBy === 'customer' ? order.shippingFee : 0;
}

/** Call it before `calculateOrderTotals` on unchecked input, whose sum can pass a safe integer. */
export function isTotalWithinLimit(order: OrderAmounts): boolean {
  // Floating point is exact up to the limit, and stays above the limit past it.
  const subtotal = order.items.reduce((sum, item) => sum + item.quantity * item.unitPrice, 0);
  const total = Math.max(subtotal - order.discount, 0) + getChargedShippingFee(order);
  return total <= MAX_AMOUNT && subtotal <= Number.MAX_SAFE_INTEGER;
}

export function calculateOrderTotals(order: OrderAmounts): OrderTotals {
  const goodsValue = calculateGoodsValue(order);
  const total = addAmounts(goodsValue, getChargedShippingFee(order));
  return { goodsValue, total, cod: Math.max(total - order.prepaid, 0) };
}
