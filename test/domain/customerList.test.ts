import { listCustomers, parseNewCustomer } from '../../src/domain/debts/customerList';
import { listDayEntries } from '../../src/domain/debts/dayEntries';
import { getDebtOverview } from '../../src/domain/debts/overview';
import { createCustomer, createDebt, createLedger, createPayment } from '../support/records';

const LEDGER = createLedger({
  customers: ['Chị Hoa', 'Cô Hoa Lan', 'Ân', 'Tư'].map((name) =>
    createCustomer({ id: name, name }),
  ),
  entries: [
    createDebt({ customerId: 'Cô Hoa Lan', amount: 10, occurredAt: '2026-06-01T03:00:00.000Z' }),
    createDebt({ customerId: 'Ân', amount: 20, occurredAt: '2026-01-01T03:00:00.000Z' }),
    createPayment({ customerId: 'Ân', amount: 20, occurredAt: '2027-01-08T16:59:00.000Z' }),
    createDebt({ customerId: 'Ân', amount: 20, occurredAt: '2027-01-08T17:00:00.000Z' }),
    createDebt({
      customerId: 'Tư',
      amount: 5,
      occurredAt: '2027-01-09T05:00:00.000Z',
      type: 'opening',
    }),
    createDebt({ customerId: 'Tư', amount: 25, occurredAt: '2027-01-09T06:00:00.000Z' }),
  ],
});

function listNames(options) {
  const defaults = { sortKey: 'balance', isOwingOnly: false, query: '' };
  return listCustomers(getDebtOverview(LEDGER), { ...defaults, ...options }).map(({ id }) => id);
}

test.each([
  ['balance', ['Tư', 'Ân', 'Cô Hoa Lan', 'Chị Hoa']],
  ['recent', ['Tư', 'Ân', 'Chị Hoa', 'Cô Hoa Lan']],
  ['name', ['Ân', 'Chị Hoa', 'Cô Hoa Lan', 'Tư']],
  ['oldestDebt', ['Cô Hoa Lan', 'Ân', 'Tư', 'Chị Hoa']],
])('listCustomers sorts by %s', (sortKey, expected) => {
  expect(listNames({ sortKey })).toEqual(expected);
});

test('a search lists a paid-up customer below the debtors, whatever the filter and order', () => {
  expect(listNames({ query: 'hoa', isOwingOnly: true, sortKey: 'name' })).toEqual([
    'Cô Hoa Lan',
    'Chị Hoa',
  ]);
});

test.each([
  [' chị  hoa ', { name: 'Chị Hoa', phone: '' }],
  ['cô 7', { name: 'Cô 7', phone: '' }],
  ['đào 0900000007', { name: 'Đào', phone: '0900 000 007' }],
  ['0900000007', { name: '', phone: '0900 000 007' }],
  ['0900', { name: '', phone: '0900' }],
])('parseNewCustomer reads %j', (query, expected) => {
  expect(parseNewCustomer(query)).toEqual(expected);
});

test("listDayEntries lists Vietnam's day, newest first, without opening balances", () => {
  expect(listDayEntries(LEDGER, '2027-01-09').map(({ entry }) => entry.amount)).toEqual([25, 20]);
});
