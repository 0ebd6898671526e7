import { getDay, getMonthRange, isInRange, type Month } from '../calendar';
import { listEntriesInRange } from '../debts/reports/debtFlow';
import type { DebtEntry } from '../debts/types';
import type { Ledger } from '../ledger/types';
import { memoizeByReference } from '../memoizeByReference';
import { sumAmounts } from '../money';
import {
  getOrderRevenue,
  isPlatformOrder,
  listCompletedOrders,
  type CompletedOrder,
} from '../orders/revenue';
import { compareText } from '../text';
import { countCounterSales, type CounterSale } from './counterSales';
import { getCashEntries } from './lookup';
import { getSpanRange, listMonths, type MonthSpan } from './months';
import type { CashItem } from './types';

// The one source of revenue for the Tax tab, the cash book and the exports.

export interface MonthRevenue {
  readonly month: Month;
  readonly orders: readonly CompletedOrder[];
  readonly counterSales: readonly CounterSale[];
  readonly creditSales: readonly DebtEntry[];
  /** False until the owner has said that her counter totals leave credit sales out. */
  readonly isCreditCounted: boolean;
}

export interface RevenueLines {
  readonly orderCount: number;
  readonly orders: number;
  readonly counter: number;
  /** The credit sales that count. */
  readonly credit: number;
}

export interface RevenueSummary extends RevenueLines {
  readonly total: number;
  /** The part of `orders` that was sold on a marketplace. */
  readonly platform: number;
  readonly uncountedCredit: number;
}

export type Sale =
  | CounterSale
  | (CashItem<'orders'> & { readonly order: CompletedOrder })
  | (CashItem<'credit'> & { readonly debt: DebtEntry });

/** Holds the credit sales of each span that was read, until a debt entry changes. */
const getCreditSaleCache = memoizeByReference<Ledger['debtEntries'], Map<string, DebtEntry[][]>>(
  () => new Map(),
);

/** Returns one list for each month. A debt that records an order is counted by that order. */
function listCreditSales(ledger: Ledger, span: MonthSpan): DebtEntry[][] {
  const cache = getCreditSaleCache(ledger.debtEntries);
  const key = `${span.firstMonth}/${span.monthCount}`;
  const cachedSales = cache.get(key);
  if (cachedSales !== undefined) return cachedSales;

  const debts = listEntriesInRange(ledger, getSpanRange(span)).filter(
    ({ type, orderId }) => type === 'debt' && orderId === undefined,
  );
  const sales = listMonths(span)
    .map((month) => getMonthRange(month))
    .map((range) => debts.filter(({ occurredAt }) => isInRange(occurredAt, range)));
  cache.set(key, sales);
  return sales;
}

export function listMonthRevenues(ledger: Ledger, span: MonthSpan): MonthRevenue[] {
  const creditSales = listCreditSales(ledger, span);
  return listMonths(span).map((month, index) => ({
    month,
    orders: listCompletedOrders(ledger.orders, getMonthRange(month)),
    counterSales: countCounterSales(getCashEntries(ledger, month)),
    creditSales: creditSales[index] ?? [],
    isCreditCounted: ledger.settings.areCreditSalesInCounterTotals === false,
  }));
}

export function summarizeRevenue(months: readonly MonthRevenue[]): RevenueSummary {
  const sumMonths = (getAmount: (month: MonthRevenue) => number): number =>
    sumAmounts(months, getAmount);
  const sumCredit = ({ creditSales }: MonthRevenue): number =>
    sumAmounts(creditSales, ({ amount }) => amount);
  const orders = sumMonths((month) => sumAmounts(month.orders, getOrderRevenue));
  const counter = sumMonths((month) => sumAmounts(month.counterSales, ({ amount }) => amount));
  const credit = sumMonths((month) => (month.isCreditCounted ? sumCredit(month) : 0));
  return {
    orderCount: sumMonths((month) => month.orders.length),
    orders,
    counter,
    credit,
    total: orders + counter + credit,
    platform: sumMonths((month) =>
      sumAmounts(month.orders.filter(isPlatformOrder), getOrderRevenue),
    ),
    uncountedCredit: sumMonths((month) => (month.isCreditCounted ? 0 : sumCredit(month))),
  };
}

function listCountedCreditSales({ creditSales, isCreditCounted }: MonthRevenue): Sale[] {
  return (isCreditCounted ? [...creditSales] : [])
    .sort((left, right) => compareText(left.occurredAt, right.occurredAt))
    .map((debt) => ({
      source: 'credit',
      id: debt.id,
      day: getDay(debt.occurredAt),
      amount: debt.amount,
      debt,
    }));
}

function listOrderSales({ orders }: MonthRevenue): Sale[] {
  return [...orders]
    .sort((left, right) => compareText(left.completedAt, right.completedAt))
    .map((order) => ({
      source: 'orders',
      id: order.id,
      day: getDay(order.completedAt),
      amount: getOrderRevenue(order),
      order,
    }));
}

/** Each returns the sales of a month that count, oldest first. */
const SALE_SOURCES: Record<Sale['source'], (month: MonthRevenue) => readonly Sale[]> = {
  counter: ({ counterSales }) => counterSales,
  credit: listCountedCreditSales,
  orders: listOrderSales,
};

export function listSales(
  month: MonthRevenue,
  isSourceListed: (source: string) => boolean,
): Sale[] {
  return Object.entries(SALE_SOURCES).flatMap(([source, list]) =>
    isSourceListed(source) ? list(month) : [],
  );
}
