import {
  addDays,
  addMonths,
  countDaysBetween,
  getDay,
  getMonth,
  getMonthRange,
  getYearRange,
  type Day,
  type Month,
} from '../calendar';
import { getYearSpan, listMonths } from '../cash/months';
import { concatenateLists, groupBy } from '../lists';
import { addAmounts, sumAmounts } from '../money';
import { compareText } from '../text';
import { calculateRevenue, getOrderRevenue } from './revenue';
import { calculateLineTotal } from './totals';
import type { Channel, Order } from './types';

interface RevenueShare {
  readonly orderCount: number;
  readonly revenue: number;
}

interface ProductSales {
  readonly productName: string;
  quantity: number;
  /** Before order discounts, which belong to no single product. */
  amount: number;
}

interface ChannelSales extends RevenueShare {
  /** Highest revenue first, without channels that sold nothing. */
  readonly channels: readonly (RevenueShare & { readonly channel: Channel })[];
}

export interface SalesReport extends ChannelSales {
  readonly topProducts: readonly ProductSales[];
}

export interface YearReport extends SalesReport {
  readonly months: readonly (RevenueShare & { readonly month: Month })[];
}

export interface MonthReport extends SalesReport {
  /** Every day of the month. */
  readonly days: readonly (ChannelSales & { readonly day: Day })[];
}

const TOP_PRODUCT_COUNT = 10;

function summarizeOrders(orders: readonly Order[]): RevenueShare {
  return { orderCount: orders.length, revenue: sumAmounts(orders, getOrderRevenue) };
}

function listTopProducts(orders: readonly Order[]): ProductSales[] {
  const salesByName = new Map<string, ProductSales>();
  for (const item of concatenateLists(orders.map((order) => order.items))) {
    const { productName } = item;
    let sales = salesByName.get(productName);
    if (sales === undefined) {
      sales = { productName, quantity: 0, amount: 0 };
      salesByName.set(productName, sales);
    }
    sales.quantity += item.quantity;
    sales.amount = addAmounts(sales.amount, calculateLineTotal(item));
  }
  return [...salesByName.values()]
    .sort((left, right) => right.amount - left.amount)
    .slice(0, TOP_PRODUCT_COUNT);
}

function summarizeChannels(orders: readonly Order[]): ChannelSales {
  const channels = [...groupBy(orders, (order) => order.channel)]
    .map(([channel, channelOrders]) => ({ channel, ...summarizeOrders(channelOrders) }))
    .sort(
      (left, right) => right.revenue - left.revenue || compareText(left.channel, right.channel),
    );
  return {
    orderCount: orders.length,
    revenue: sumAmounts(channels, ({ revenue }) => revenue),
    channels,
  };
}

export function createOrderReport(orders: readonly Order[], year: number): YearReport {
  const { completedOrders } = calculateRevenue(orders, getYearRange(year));
  const ordersByMonth = groupBy(completedOrders, (order) => getMonth(getDay(order.completedAt)));
  const months = listMonths(getYearSpan(year)).map((month) => ({
    month,
    ...summarizeOrders(ordersByMonth.get(month) ?? []),
  }));
  return {
    ...summarizeChannels(completedOrders),
    months,
    topProducts: listTopProducts(completedOrders),
  };
}

export function createMonthReport(orders: readonly Order[], month: Month): MonthReport {
  const { completedOrders } = calculateRevenue(orders, getMonthRange(month));
  const ordersByDay = groupBy(completedOrders, (order) => getDay(order.completedAt));
  const dayCount = countDaysBetween(`${month}-01`, `${addMonths(month, 1)}-01`);
  const days = Array.from({ length: dayCount }, (_, index) => {
    const day = addDays(`${month}-01`, index);
    return { day, ...summarizeChannels(ordersByDay.get(day) ?? []) };
  });
  return {
    ...summarizeChannels(completedOrders),
    days,
    topProducts: listTopProducts(completedOrders),
  };
}
