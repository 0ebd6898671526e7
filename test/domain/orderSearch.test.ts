import { listOrders } from '../../src/domain/orders/lookup';
import { filterOrders, NO_ORDER_FILTER } from '../../src/domain/orders/orderList';
import { suggestCustomers, suggestProducts } from '../../src/domain/orders/suggestions';
import { createCustomer, createLedger, createOrder, createOrderItem } from '../support/records';

test.each(['mai', 'CA PHE', '0900 000', 'dh0001', '261220aaaa', 'spxvn01'])(
  'filterOrders finds an order by "%s"',
  (query) => {
    const order = createOrder({ externalId: '261220AAAA0001', trackingNumber: 'SPXVN01' });
    const otherOrder = createOrder({
      code: 'DH0002',
      customerName: 'Bình',
      phone: null,
      items: [createOrderItem({ productName: 'Trà' })],
    });

    expect(
      filterOrders(createLedger({ orders: [order, otherOrder] }).orders, {
        ...NO_ORDER_FILTER,
        query,
      }).orders,
    ).toEqual([order]);
  },
);

describe('suggestions', () => {
  const ledger = createLedger({
    customers: [createCustomer({ name: 'Mai Anh', phone: null })],
    orders: [
      createOrder({
        address: 'Cũ',
        createdAt: '2026-01-01T00:00:00.000Z',
        items: [createOrderItem({ unitPrice: 120_000 })],
      }),
      createOrder({ address: 'Mới' }),
      createOrder({
        customerName: 'Mai ***',
        externalId: 'X1',
        createdAt: '2025-01-01T00:00:00.000Z',
      }),
    ],
  });

  test('suggestCustomers gives each unmasked customer once, with the latest address', () => {
    expect(suggestCustomers(ledger, 'mai')).toEqual([
      { name: 'Nguyễn Thị Mai', phone: '0900000001', address: 'Mới' },
      { name: 'Mai Anh', phone: null, address: '' },
    ]);
  });

  test('suggestCustomers does not match a product name', () => {
    expect(suggestCustomers(ledger, 'rang xay')).toEqual([]);
  });

  test('suggestProducts gives the latest price', () => {
    expect(suggestProducts(listOrders(ledger.orders), 'ca phe')).toEqual([
      { productName: 'Cà phê rang xay', unitPrice: 150_000 },
    ]);
  });
});
