import { addDays, getDay, getStartOfDay, type Day } from '../calendar';
import type { Ledger } from '../ledger/types';
import { groupBy } from '../lists';
import type { Order } from '../orders/types';
import { compareText } from '../text';
import { getSettlementAmount, isDeduction, sumCod } from './codFees';
import { getCodState } from './codState';
import { createOrderFilter } from './createOrderFilter';
import { getCancelledAt } from './returns';

export interface CodBalance {
  /** Delivered orders whose COD amount has not arrived, newest first. */
  readonly heldOrders: readonly Order[];
  readonly heldTotal: number;
  /** The earliest completion day of `heldOrders`. */
  readonly oldestDay: Day | null;
  /** Orders on their way with a COD amount. */
  readonly shippingOrders: readonly Order[];
  readonly shippingTotal: number;
}

export interface CourierBalance extends CodBalance {
  readonly courier: string;
}

export interface CodOverview extends CodBalance {
  /** The courier that holds the most comes first. */
  readonly couriers: readonly CourierBalance[];
}

/** An older fee that no receipt deducted was paid in another way. */
const DEDUCTION_DAY_COUNT = 45;

const listUnsettledOrders = createOrderFilter(
  ({ courier, codReceiptId }) => courier !== undefined && codReceiptId === undefined,
);

function calculateCodBalance(orders: readonly Order[]): CodBalance {
  const heldOrders = orders.filter(({ status }) => status === 'completed');
  const shippingOrders = orders.filter(({ status }) => status === 'shipping');
  const [oldestInstant] = heldOrders.flatMap(({ completedAt }) => completedAt ?? []).sort();
  return {
    heldOrders,
    heldTotal: sumCod(heldOrders),
    oldestDay: oldestInstant === undefined ? null : getDay(oldestInstant),
    shippingOrders,
    shippingTotal: sumCod(shippingOrders),
  };
}

/** Tells whether a payment by `order.courier` can include the order's COD amount or its fee. */
export function canSettleOrder(ledger: Ledger, order: Order): boolean {
  if (order.courier === undefined || order.codReceiptId !== undefined) return false;
  if (isDeduction(order)) {
    const isClosed = order.status === 'cancelled' || order.status === 'completed';
    return isClosed && getSettlementAmount(order) > 0;
  }
  const codState = getCodState(ledger, order);
  return codState === 'held' || (codState === 'toCollect' && order.status === 'shipping');
}

export function getCodOverview(ledger: Ledger): CodOverview {
  const orders = listUnsettledOrders(ledger.orders).filter(
    (order) => !isDeduction(order) && canSettleOrder(ledger, order),
  );
  const couriers = [...groupBy(orders, ({ courier = '' }) => courier)]
    .map(([courier, courierOrders]) => ({ courier, ...calculateCodBalance(courierOrders) }))
    .sort(
      (left, right) => right.heldTotal - left.heldTotal || compareText(left.courier, right.courier),
    );
  return { ...calculateCodBalance(orders), couriers };
}

/** Returns the cancelled and the prepaid orders whose fee `courier` may deduct from its next payment. */
export function listDeductions(ledger: Ledger, courier: string, today: Day): Order[] {
  const start = getStartOfDay(addDays(today, -DEDUCTION_DAY_COUNT));
  return listUnsettledOrders(ledger.orders).filter(
    (order) =>
      order.courier === courier &&
      (order.completedAt ?? getCancelledAt(order)) >= start &&
      isDeduction(order) &&
      canSettleOrder(ledger, order),
  );
}
