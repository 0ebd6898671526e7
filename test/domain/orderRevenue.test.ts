import { getYearRange } from '../../src/domain/calendar';
import { createOrderReport } from '../../src/domain/orders/orderReport';
import { calculateRevenue } from '../../src/domain/orders/revenue';
import { createOrder, createSale } from '../support/records';

describe('revenue', () => {
  const orders = [
    createSale(100_000, '2026-01-15T03:00:00.000Z', { shippingFee: 30_000, discount: 10_000 }),
    createSale(200_000, '2026-12-31T16:59:59.999Z', { channel: 'zalo' }),
    createSale(400_000, '2026-12-31T17:00:00.000Z'),
    createOrder({ status: 'cancelled' }),
  ];

  test('calculateRevenue sums the goods value of orders completed in the range', () => {
    expect(calculateRevenue(orders, getYearRange(2026)).revenue).toBe(290_000);
  });

  test('createOrderReport splits the year by month', () => {
    expect(createOrderReport(orders, 2026).months.map(({ revenue }) => revenue)).toEqual([
      90_000,
      ...Array(10).fill(0),
      200_000,
    ]);
  });

  test('createOrderReport ranks the channels', () => {
    expect(createOrderReport(orders, 2026).channels).toEqual([
      { channel: 'zalo', orderCount: 1, revenue: 200_000 },
      { channel: 'facebook', orderCount: 1, revenue: 90_000 },
    ]);
  });

  test('createOrderReport adds up each product', () => {
    expect(createOrderReport(orders, 2026).topProducts).toEqual([
      { productName: 'Cà phê rang xay', quantity: 2, amount: 300_000 },
    ]);
  });
});
