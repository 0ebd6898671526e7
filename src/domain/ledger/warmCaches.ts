import { sumCreditSales, sumOrderRevenue } from '../cash/revenue';
import { getCodOverview } from '../couriers/codOverview';
import { indexNextReceipts } from '../couriers/receiptFees';
import { listOrdersWithReturnFee } from '../couriers/returns';
import { summarizeEntries } from '../debts/balance';
import { entriesByMonth, listLinkedEntries, sortEntries } from '../debts/lookup';
import { getCustomerSearchKey } from '../debts/overview';
import { indexImportedOrders, indexPayouts, matchPayouts } from '../marketplace/payouts/lookup';
import { listGroupOrders, listOrderGroups, listOrders } from '../orders/lookup';
import { getOrderSearchKey, indexByChannel, listOrderSearchKeys } from '../orders/orderList';
import { getOrderRevenue, ordersByCompletion } from '../orders/revenue';
import { getProductCatalog } from '../orders/suggestions';
import { splitIntoChunks, type SlicedTask } from '../SlicedTask';
import {
  getSupplierBalance,
  getSupplierEntries,
  supplierEntriesByMonth,
} from '../suppliers/lookup';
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
  yield* entriesByMonth.warmUp(ledger.debtEntries, sumCreditSales);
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
    indexImportedOrders(group);
  }
  yield* ordersByCompletion.warmUp(ledger.orders, sumOrderRevenue);
  indexPayouts(ledger.payouts);
  for (const payouts of ledger.payouts.values()) {
    yield 0;
    matchPayouts(payouts, ledger.orders);
  }
  getProductCatalog(listOrders(ledger.orders));
  yield 0;
  getCodOverview(ledger);
  yield 0;
  indexNextReceipts(ledger.codReceipts);
  yield 0;
  listOrdersWithReturnFee(ledger.orders);
  yield* supplierEntriesByMonth.warmUp(ledger.supplierEntries);
  for (const supplierId of ledger.supplierEntries.keys()) {
    yield 0;
    getSupplierEntries(ledger, supplierId);
    getSupplierBalance(ledger, supplierId);
  }
}
