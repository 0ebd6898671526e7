import { sumAmounts } from '../money';
import { calculateOrderTotals, getChargedShippingFee } from '../orders/totals';
import type { Order } from '../orders/types';
import type { SettledTotals } from './types';

/** How the courier's fees are shared. The three parts add up to COD less what arrived. */
export interface FeeShares {
  readonly returnFees: number;
  readonly customerShare: number;
  readonly shopShare: number;
}

export function sumCod(orders: readonly Order[]): number {
  return sumAmounts(orders, (order) => calculateOrderTotals(order).cod);
}

/** True when a payment can only deduct a fee for the order, which is cancelled or prepaid in full. */
export function isDeduction(order: Order): boolean {
  return order.status === 'cancelled' || calculateOrderTotals(order).cod === 0;
}

export function countCodOrders(orders: readonly Order[]): number {
  return orders.filter((order) => !isDeduction(order)).length;
}

/** A cancelled order stands for its return fee, and a prepaid one for its shipping fee. */
export function calculateSettledTotals(orders: readonly Order[]): SettledTotals {
  const deliveredOrders = orders.filter(({ status }) => status !== 'cancelled');
  return {
    codTotal: sumCod(deliveredOrders),
    customerShippingTotal: sumAmounts(deliveredOrders, getChargedShippingFee),
    returnFeeTotal: sumAmounts(orders, ({ returnFee = 0 }) => returnFee),
  };
}

export function calculateFeeShares(totals: SettledTotals, receivedAmount: number): FeeShares {
  const fees = Math.max(totals.codTotal - receivedAmount, 0);
  const returnFees = Math.min(totals.returnFeeTotal, fees);
  const customerShare = Math.min(totals.customerShippingTotal, fees - returnFees);
  return { returnFees, customerShare, shopShare: fees - returnFees - customerShare };
}

/** Returns the order's COD amount or, for a deduction, the fee. */
export function getSettlementAmount(order: Order): number {
  if (order.status === 'cancelled') return order.returnFee ?? 0;
  return calculateOrderTotals(order).cod || getChargedShippingFee(order);
}
