import { summarizeEntries } from '../debts/balance';
import { listLinkedEntries, sortEntries } from '../debts/lookup';
import { getCustomerSearchKey } from '../debts/overview';
import { indexImportedOrders, indexPayouts } from '../marketplace/payouts/lookup';
import { listGroupOrders, listOrderGroups } from '../orders/lookup';
import { getOrderSearchKey } from '../orders/orderList';
import { getOrderRevenue, indexCompletedOrders } from '../orders/revenue';
import { splitIntoChunks, type SlicedTask } from '../SlicedTask';
import { listRecords } from './records';
import type { Ledger } from './types';

const RECORDS_PER_SLICE = 100;

export function* warmBalances(ledger: Ledger): SlicedTask<void> {
  for (const entries of ledger.debtEntries.values()) {
    summarizeEntries(entries);
    yield 0;
  }
}

/**
 * Computes the memoized values of each record and group ahead of the first search or report. They
 * last until that record or group changes.
 */
export function* warmCaches(ledger: Ledger): SlicedTask<void> {
  for (const customers of splitIntoChunks(listRecords(ledger.customers), RECORDS_PER_SLICE)) {
    customers.forEach(getCustomerSearchKey);
    yield 0;
  }
  for (const entries of ledger.debtEntries.values()) {
    sortEntries(entries);
    listLinkedEntries(entries);
    yield 0;
  }
  for (const group of listOrderGroups(ledger.orders)) {
    for (const orders of splitIntoChunks(listGroupOrders(group), RECORDS_PER_SLICE)) {
      orders.forEach(getOrderSearchKey);
      orders.forEach(getOrderRevenue);
      yield 0;
    }
    indexCompletedOrders(group);
    indexImportedOrders(group);
  }
  yield 0;
  indexPayouts(ledger.payouts);
}
