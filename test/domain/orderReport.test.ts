import { getMonthRange } from '../../src/domain/calendar';
import { listOrders } from '../../src/domain/orders/lookup';
import { summarizeFees, summarizeRefusals } from '../../src/domain/orders/orderLosses';
import { createMonthReport } from '../../src/domain/orders/orderReport';
import { importInSequence, parseIncomeRows, parseShopeeRows } from '../support/exports';
import { createLedger, createOrder, createSale } from '../support/records';

const DECEMBER = getMonthRange('2026-12');

function createCancelledOrder(cancelReason, at = '2026-12-20T03:00:00.000Z', fields = {}) {
  return createOrder({
    status: 'cancelled',
    cancelReason,
    statusChanges: [{ id: 'change1', from: 'shipping', to: 'cancelled', at }],
    ...fields,
  });
}

test("createMonthReport splits each of Vietnam's days by channel", () => {
  const orders = [
    createSale(100_000, '2026-11-30T17:00:00.000Z'),
    createSale(200_000, '2026-12-01T16:59:00.000Z', { channel: 'shopee' }),
    createSale(400_000, '2026-12-31T17:00:00.000Z'),
  ];

  expect(
    createMonthReport(orders, '2026-12').days.filter(({ revenue }) => revenue > 0),
  ).toMatchObject([
    {
      day: '2026-12-01',
      channels: [
        { channel: 'shopee', revenue: 200_000 },
        { channel: 'facebook', revenue: 100_000 },
      ],
    },
  ]);
});

test('createMonthReport has every day of the month', () => {
  expect(createMonthReport([], '2028-02').days).toHaveLength(29);
});

test('summarizeFees adds up platform fees and return fees', () => {
  const ledger = importInSequence(
    [parseShopeeRows({}), parseIncomeRows({})],
    createLedger({ orders: [createCancelledOrder('refused', undefined, { returnFee: 15_000 })] }),
  );

  expect(summarizeFees(ledger, DECEMBER, [])).toMatchObject({
    kinds: [
      { kind: 'shopee', amount: 40_000 },
      { kind: 'return', amount: 15_000 },
    ],
    total: 55_000,
  });
});

test('summarizeFees counts the marketplace orders whose fees are not known', () => {
  const ledger = importInSequence([
    parseShopeeRows({}, { 'Mã đơn hàng': 'B' }),
    parseIncomeRows({}),
  ]);

  expect(summarizeFees(ledger, DECEMBER, listOrders(ledger.orders)).unpaidOrderCount).toBe(1);
});

test("summarizeRefusals counts the range's delivered, refused and returned parcels that were not imported", () => {
  const ledger = createLedger({
    orders: [
      createCancelledOrder('refused'),
      createCancelledOrder('returned'),
      createCancelledOrder('customerCancelled'),
      createCancelledOrder('refused', '2027-01-02T03:00:00.000Z'),
    ],
  });
  const completedOrders = [
    createSale(1, DECEMBER.start),
    createSale(1, DECEMBER.start, { externalId: 'A' }),
  ];

  expect(summarizeRefusals(ledger, DECEMBER, completedOrders)).toEqual({
    refusedCount: 1,
    parcelCount: 3,
  });
});
