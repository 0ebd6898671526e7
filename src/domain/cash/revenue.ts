import { getDay, getMonthRange, type InstantRange, type Month } from '../calendar';
import { listEntriesByRange } from '../debts/reports/debtFlow';
import { isCreditSale, type DebtEntry } from '../debts/types';
import type { Ledger } from '../ledger/types';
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
import { listMonths, type MonthSpan } from './months';
import type { CashItem } from './types';

// The one source of revenue for the Tax tab, the cash book and the exports.

export interface MonthRevenue {
  readonly month: Month;
  readonly orders: readonly CompletedOrder[];
  readonly counterSales: readonly CounterSale[];
  readonly creditSales: readonly DebtEntry[];
  /** False until the owner has said that her counter totals leave credit sales out. */
  readonly isCreditCounted: boolean;
  readonly summary: RevenueSummary;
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

function summarizeMonth(month: Omit<MonthRevenue, 'summary'>): RevenueSummary {
  const platformOrders = month.orders.filter(isPlatformOrder);
  const orders = sumAmounts(month.orders, getOrderRevenue);
  const counter = sumAmounts(month.counterSales, ({ amount }) => amount);
  const allCredit = sumAmounts(month.creditSales, ({ amount }) => amount);
  const credit = month.isCreditCounted ? allCredit : 0;
  return {
    orderCount: month.orders.length,
    orders,
    counter,
    credit,
    total: orders + counter + credit,
    platform: sumAmounts(platformOrders, getOrderRevenue),
    uncountedCredit: allCredit - credit,
  };
}

export function listMonthRevenues(ledger: Ledger, span: MonthSpan): MonthRevenue[] {
  const months = listMonths(span);
  const ranges = months.map((month) => getMonthRange(month));
  const creditSales = listEntriesByRange(ledger, ranges, isCreditSale);
  return months.map((month, index) => {
    const records = {
      month,
      orders: listCompletedOrders(ledger.orders, ranges[index] as InstantRange),
      counterSales: countCounterSales(getCashEntries(ledger, month)),
      creditSales: creditSales[index] ?? [],
      isCreditCounted: ledger.settings.areCreditSalesInCounterTotals === false,
    };
    return { ...records, summary: summarizeMonth(records) };
  });
}

export function summarizeRevenue(months: readonly MonthRevenue[]): RevenueSummary {
  const sumMonths = (line: keyof RevenueSummary): number =>
    sumAmounts(months, ({ summary }) => summary[line]);
  return {
    orderCount: sumMonths('orderCount'),
    orders: sumMonths('orders'),
    counter: sumMonths('counter'),
    credit: sumMonths('credit'),
    total: sumMonths('total'),
    platform: sumMonths('platform'),
    uncountedCredit: sumMonths('uncountedCredit'),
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
