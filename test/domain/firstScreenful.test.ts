import * as fc from 'fast-check';

import { generateLedger } from '../../dev/data/generateLedger';
import { getDay } from '../../src/domain/calendar';
import { CUSTOMER_SORT_KEYS, listCustomers } from '../../src/domain/debts/customerList';
import { getDebtOverview } from '../../src/domain/debts/overview';
import { filterOrders, listFirstOrders, NO_ORDER_FILTER } from '../../src/domain/orders/orderList';
import { createLedger, createOrder, NOW } from '../support/records';

const LEDGER = generateLedger(
  { customerCount: 60, entryCount: 200, orderCount: 120, dayCount: 365 },
  1,
  NOW,
);
const queries = fc.constantFrom('', 't', 'thuy', 'van b', 'xyz');

test('a limited customer list is the beginning of the whole list', () => {
  const overview = getDebtOverview(LEDGER);
  const optionSets = fc.record({
    sortKey: fc.constantFrom(...CUSTOMER_SORT_KEYS),
    isOwingOnly: fc.boolean(),
    query: queries,
  });
  fc.assert(
    fc.property(optionSets, fc.nat(60), (options, limit) => {
      expect(listCustomers(overview, options, limit)).toEqual(
        listCustomers(overview, options).slice(0, limit),
      );
    }),
  );
});

test('listFirstOrders returns the beginning of the whole list', () => {
  fc.assert(
    fc.property(
      queries,
      fc.constantFrom('all', 'cancelled'),
      fc.nat(30),
      (query, status, count) => {
        const filter = { ...NO_ORDER_FILTER, query, status };
        expect(listFirstOrders(LEDGER.orders, filter, count).slice(0, count)).toEqual(
          filterOrders(LEDGER.orders, filter).orders.slice(0, count),
        );
      },
    ),
  );
});

test('listFirstOrders stops at the end of a day that spans two groups', () => {
  const instants = [
    '2026-11-15T03:00:00.000Z',
    '2026-12-31T17:00:00.000Z',
    '2027-01-01T03:00:00.000Z',
  ];
  const { orders } = createLedger({
    orders: instants.map((createdAt) => createOrder({ createdAt })),
  });
  expect(
    listFirstOrders(orders, NO_ORDER_FILTER, 1).map(({ createdAt }) => getDay(createdAt)),
  ).toEqual(['2027-01-01', '2027-01-01']);
});
