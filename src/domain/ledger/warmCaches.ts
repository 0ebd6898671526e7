import { getCustomerSearchKey } from '../debts/overview';
import { listOrders } from '../orders/lookup';
import { getOrderSearchKey } from '../orders/orderList';
import { getOrderRevenue } from '../orders/revenue';
import { splitIntoChunks, type SlicedTask } from '../SlicedTask';
import { listRecords } from './records';
import type { Ledger } from './types';

const RECORDS_PER_SLICE = 100;

/** Computes each record's memoized values ahead of the first search or report. */
export function* warmCaches(ledger: Ledger): SlicedTask<void> {
  for (const customers of splitIntoChunks(listRecords(ledger.customers), RECORDS_PER_SLICE)) {
    customers.forEach(getCustomerSearchKey);
    yield 0;
  }
  for (const orders of splitIntoChunks(listOrders(ledger.orders), RECORDS_PER_SLICE)) {
    orders.forEach(getOrderSearchKey);
    orders.forEach(getOrderRevenue);
    yield 0;
  }
}
