import { addMonths, getMonthRange, getYearRange, type Month } from '../calendar';
import { addAmounts, sumAmounts } from '../money';
import { calculateRevenue, getOrderRevenue } from './revenue';
import { calculateLineTotal } from './totals';
import { CHANNELS, type Channel, type Order } from './types';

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

export interface OrderReport extends RevenueShare {
  readonly months: readonly (RevenueShare & { readonly month: Month })[];
  /** Highest revenue first, without channels that sold nothing. */
  readonly channels: readonly (RevenueShare & { readonly channel: Channel })[];
  readonly topProducts: readonly ProductSales[];
}

const TOP_PRODUCT_COUNT = 10;

function summarizeOrders(orders: readonly Order[]): RevenueShare {
  return { orderCount: orders.length, revenue: sumAmounts(orders, getOrderRevenue) };
}

function listTopProducts(orders: readonly Order[]): ProductSales[] {
  const salesByName = new Map<string, ProductSales>();
  for (const item of orders.flatMap((order) => order.items)) {
    const { productName } = item;
    const sales = salesByName.get(productName) ?? { productName, quantity: 0, amount: 0 };
    sales.quantity += item.quantity;
    sales.amount = addAmounts(sales.amount, calculateLineTotal(item));
    salesByName.set(productName, sales);
  }
  return [...salesByName.values()]
    .sort((left, right) => right.amount - left.amount)
    .slice(0, TOP_PRODUCT_COUNT);
}

export function createOrderReport(orders: readonly Order[], year: number): OrderReport {
  const { completedOrders, revenue } = calculateRevenue(orders, getYearRange(year));
  const months = Array.from({ length: 12 }, (_, index) => {
    const month = addMonths(`${year}-01`, index);
    const monthly = calculateRevenue(completedOrders, getMonthRange(month));
    return { month, orderCount: monthly.completedOrders.length, revenue: monthly.revenue };
  });
  const channels = CHANNELS.map((channel) => ({
    channel,
    ...summarizeOrders(completedOrders.filter((order) => order.channel === channel)),
  }))
    .filter(({ orderCount }) => orderCount > 0)
    .sort((left, right) => right.revenue - left.revenue);
  const topProducts = listTopProducts(completedOrders);
  return { orderCount: completedOrders.length, revenue, months, channels, topProducts };
}
