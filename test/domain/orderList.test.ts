import { getDateFilterRange } from '../../src/domain/orders/dateFilter';
import { filterOrders, NO_ORDER_FILTER, summarizeDayAt } from '../../src/domain/orders/orderList';
import { createLedger, createOrder } from '../support/records';

// The first and the last minute of 1 January in Vietnam lie in two UTC months.
const { orders } = createLedger({
  orders: [
    createOrder({ code: 'DH0001', createdAt: '2026-12-31T16:59:00.000Z' }),
    createOrder({ code: 'DH0002', createdAt: '2026-12-31T17:00:00.000Z' }),
    createOrder({ code: 'DH0003', createdAt: '2027-01-01T16:59:00.000Z', status: 'cancelled' }),
    createOrder({
      code: 'DH0004',
      createdAt: '2027-01-02T03:00:00.000Z',
      buyerUsername: 'lan_do_92',
    }),
  ],
});

function listCodes(filter) {
  return filterOrders(orders, { ...NO_ORDER_FILTER, ...filter }).orders.map(({ code }) => code);
}

test.each([
  ['today', ['DH0004']],
  ['yesterday', ['DH0003', 'DH0002']],
  ['week', ['DH0004', 'DH0003', 'DH0002', 'DH0001']],
  ['month', ['DH0004', 'DH0003', 'DH0002']],
  ['previousMonth', ['DH0001']],
  [{ firstDay: '2026-12-31', lastDay: '2027-01-01' }, ['DH0003', 'DH0002', 'DH0001']],
])('filterOrders limits the list to %j', (dateFilter, expected) => {
  expect(listCodes({ range: getDateFilterRange(dateFilter, '2027-01-02') })).toEqual(expected);
});

test("filterOrders finds an order by its buyer's username", () => {
  expect(listCodes({ query: 'LAN_DO' })).toEqual(['DH0004']);
});

test('summarizeDayAt sums a day without its cancelled orders', () => {
  expect(summarizeDayAt(filterOrders(orders, NO_ORDER_FILTER).orders, 1)).toEqual({
    day: '2027-01-01',
    orderCount: 1,
    total: 150_000,
    cancelledCount: 1,
  });
});

test('summarizeDayAt returns null in the middle of a day', () => {
  expect(summarizeDayAt(filterOrders(orders, NO_ORDER_FILTER).orders, 2)).toBeNull();
});
