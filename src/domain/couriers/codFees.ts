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

/** A cancelled order stands for its return fee. */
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

/** Returns the order's COD amount or, if it is cancelled, its return fee. */
export function getSettlementAmount(order: Order): number {
  return order.status === 'cancelled' ? (order.returnFee ?? 0) : calculateOrderTotals(order).cod;
}
