import { getCodOverview } from '../couriers/codOverview';
import { summarizeEntries } from '../debts/balance';
import { listLinkedEntries, sortEntries } from '../debts/lookup';
import { getCustomerSearchKey } from '../debts/overview';
import { indexImportedOrders, indexPayouts } from '../marketplace/payouts/lookup';
import { listGroupOrders, listOrderGroups, listOrders } from '../orders/lookup';
import { getOrderSearchKey, indexByChannel, listOrderSearchKeys } from '../orders/orderList';
import { getOrderRevenue, indexCompletedOrders } from '../orders/revenue';
import { getProductCatalog } from '../orders/suggestions';
import { splitIntoChunks, type SlicedTask } from '../SlicedTask';
import { getSupplierBalance, getSupplierEntries } from '../suppliers/lookup';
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
 * Computes the memoized values of each record, group and collection ahead of the first search or report. They
 * last until their input changes.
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
    listOrderSearchKeys(listGroupOrders(group));
    indexByChannel(listGroupOrders(group));
    indexCompletedOrders(group);
    indexImportedOrders(group);
  }
  yield 0;
  indexPayouts(ledger.payouts);
  yield 0;
  getProductCatalog(listOrders(ledger.orders));
  yield 0;
  getCodOverview(ledger);
  for (const supplierId of ledger.supplierEntries.keys()) {
    yield 0;
    getSupplierEntries(ledger, supplierId);
    getSupplierBalance(ledger, supplierId);
  }
}
