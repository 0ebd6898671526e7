import { getOrderNumber } from '../orders/orderCode';
import { countByStatus } from '../orders/orderList';
import type { Order } from '../orders/types';
import { compareText } from '../text';
import {
  findSortedRecord,
  putSortedRecord,
  updateSortedRecords,
  type RecordUpdates,
} from './sortedRecords';
import type { Ledger } from './types';

type OrderBook = Pick<Ledger, 'orders' | 'orderCountsByStatus'>;

function compareOrders(left: Order, right: Order): number {
  return (
    compareText(right.createdAt, left.createdAt) ||
    getOrderNumber(right.code) - getOrderNumber(left.code) ||
    compareText(right.id, left.id)
  );
}

/** An order's sort key never changes, so binary search finds its earlier version. */
function putOrder({ orders, orderCountsByStatus }: OrderBook, order: Order): OrderBook {
  const previousOrder = findSortedRecord(orders, order, compareOrders);
  const counts = { ...orderCountsByStatus };
  if (previousOrder) counts[previousOrder.status]--;
  counts[order.status]++;
  return { orders: putSortedRecord(orders, order, compareOrders), orderCountsByStatus: counts };
}

export function applyOrderUpdates(book: OrderBook, updates: RecordUpdates<Order>): OrderBook {
  if (updates.size === 0)
    return { orders: book.orders, orderCountsByStatus: book.orderCountsByStatus };
  const [order] = updates.values();
  if (order && updates.size === 1) return putOrder(book, order);
  const orders = updateSortedRecords(book.orders, updates, compareOrders);
  return { orders, orderCountsByStatus: countByStatus(orders) };
}
