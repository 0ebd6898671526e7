import { getCustomerSearchKey } from '../debts/overview';
import { getOrderSearchKey } from '../orders/orderList';
import { getOrderRevenue } from '../orders/revenue';
import { splitIntoChunks, type SlicedTask } from '../SlicedTask';
import type { Ledger } from './types';

const RECORDS_PER_SLICE = 100;

/** Computes each record's memoized values ahead of the first search or report. */
export function* warmCaches(ledger: Ledger): SlicedTask<void> {
  for (const customers of splitIntoChunks([...ledger.customers.values()], RECORDS_PER_SLICE)) {
    customers.forEach(getCustomerSearchKey);
    yield 0;
  }
  for (const orders of splitIntoChunks(ledger.orders, RECORDS_PER_SLICE)) {
    orders.forEach(getOrderSearchKey);
    orders.forEach(getOrderRevenue);
    yield 0;
  }
}
