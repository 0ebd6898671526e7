import { getDay, type Month } from '../calendar';
import { entriesByMonth } from '../debts/lookup';
import { isCreditSale, type DebtEntry } from '../debts/types';
import type { Ledger } from '../ledger/types';
import { memoizeByReference } from '../memoizeByReference';
import { sumAmounts } from '../money';
import {
  getOrderRevenue,
  isPlatformOrder,
  ordersByCompletion,
  type CompletedOrder,
} from '../orders/revenue';
import type { Order } from '../orders/types';
import { countCounterSales, type CounterSale } from './counterSales';
import { getCashEntries } from './lookup';
import { listMonths, type MonthSpan } from './months';
import type { CashItem } from './types';

// The one source of revenue for the Tax tab, the cash book and the exports.

export interface MonthRevenue {
  readonly month: Month;
  readonly orders: readonly CompletedOrder[];
  readonly counterSales: readonly CounterSale[];
  /** All of the month's entries, of which some are credit sales. */
  readonly debtEntries: readonly DebtEntry[];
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

export const sumOrderRevenue = memoizeByReference((orders: readonly Order[]) => ({
  orders: sumAmounts(orders, getOrderRevenue),
  platform: sumAmounts(orders.filter(isPlatformOrder), getOrderRevenue),
}));

export const sumCreditSales = memoizeByReference((entries: readonly DebtEntry[]): number =>
  sumAmounts(entries.filter(isCreditSale), ({ amount }) => amount),
);

function summarizeMonth(month: Omit<MonthRevenue, 'summary'>): RevenueSummary {
  const { orders, platform } = sumOrderRevenue(month.orders);
  const counter = sumAmounts(month.counterSales, ({ amount }) => amount);
  const allCredit = sumCreditSales(month.debtEntries);
  const credit = month.isCreditCounted ? allCredit : 0;
  return {
    orderCount: month.orders.length,
    orders,
    counter,
    credit,
    total: orders + counter + credit,
    platform,
    uncountedCredit: allCredit - credit,
  };
}

export function listMonthRevenues(ledger: Ledger, span: MonthSpan): MonthRevenue[] {
  return listMonths(span).map((month) => {
    const records = {
      month,
      orders: ordersByCompletion.listMonth(ledger.orders, month) as readonly CompletedOrder[],
      counterSales: countCounterSales(getCashEntries(ledger, month)),
      debtEntries: entriesByMonth.listMonth(ledger.debtEntries, month),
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

function listCountedCreditSales({ debtEntries, isCreditCounted }: MonthRevenue): Sale[] {
  return (isCreditCounted ? debtEntries.filter(isCreditSale) : []).map((debt) => ({
    source: 'credit',
    id: debt.id,
    day: getDay(debt.occurredAt),
    amount: debt.amount,
    debt,
  }));
}

function listOrderSales({ orders }: MonthRevenue): Sale[] {
  return orders.map((order) => ({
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
  return Object.entries(SALE_SOURCES).flatMap(([source, listRecords]) =>
    isSourceListed(source) ? listRecords(month) : [],
  );
}
