import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { assertNoFutureDay } from '../../src/domain/marketplace/importing/importLimits';
import { commitImport } from '../../src/domain/marketplace/importing/importPlan';
import { listOrders } from '../../src/domain/orders/lookup';
import { changeOrderStatuses, correctCompletionDay } from '../../src/domain/orders/orderCommands';
import { recordOrderAsDebt } from '../../src/domain/orders/recordOrderAsDebt';
import { calculateOrderTotals } from '../../src/domain/orders/totals';
import { readBackup, writeBackup } from '../support/backups';
import { getErrorMessage } from '../support/errors';
import { importInSequence, importTogether, parseShopeeRows, planExports } from '../support/exports';
import {
  createContext,
  createLedger,
  createOrder,
  createOrderItem,
  NOW,
  runCommand,
} from '../support/records';

const STATUS = 'Trạng Thái Đơn Hàng';
const SHIPPING = { [STATUS]: 'Đang giao', 'Mã vận đơn': 'SPX1' };
const COMPLETED = {};
const PARTLY_RETURNED = { 'Số lượng sản phẩm được hoàn trả': '1' };
const FULLY_RETURNED = { 'Số lượng sản phẩm được hoàn trả': '2' };

/** Imports one file per row. */
function importFiles(rows, ledger = EMPTY_LEDGER) {
  return importInSequence(
    rows.map((row) => parseShopeeRows(row)),
    ledger,
  );
}

test('an imported order has no shipping fee and no COD', () => {
  expect(calculateOrderTotals(listOrders(importFiles([COMPLETED]).orders)[0])).toEqual({
    goodsValue: 300_000,
    total: 300_000,
    cod: 0,
  });
});

test('a later file advances the status', () => {
  const [order] = listOrders(importFiles([SHIPPING, COMPLETED]).orders);

  expect(order).toMatchObject({
    code: 'DH0001',
    status: 'completed',
    completedAt: '2026-12-05T03:00:00.000Z',
  });
});

test('the status change from a later file is recorded', () => {
  const [order] = listOrders(importFiles([SHIPPING, COMPLETED]).orders);

  expect(order.statusChanges).toMatchObject([{ to: 'shipping' }, { to: 'completed' }]);
});

test('an older file does not move the status back', () => {
  expect(listOrders(importFiles([COMPLETED, SHIPPING]).orders)[0].status).toBe('completed');
});

test('a full return cancels a completed order', () => {
  const [order] = listOrders(importFiles([COMPLETED, FULLY_RETURNED]).orders);

  expect(order).toMatchObject({ status: 'cancelled', completedAt: null });
});

test('a fully returned order keeps its quantities', () => {
  const [order] = listOrders(importFiles([COMPLETED, FULLY_RETURNED]).orders);

  expect(order.items).toMatchObject([{ quantity: 2 }]);
});

test.each([
  ['after', [COMPLETED, PARTLY_RETURNED]],
  ['before', [PARTLY_RETURNED, COMPLETED]],
])('a partial return imported %s the earlier file lowers the quantity', (_name, rows) => {
  expect(listOrders(importFiles(rows).orders)[0]).toMatchObject({
    items: [{ quantity: 1 }],
    prepaid: 150_000,
  });
});

test('a value that the file leaves empty stays', () => {
  const [order] = listOrders(
    importFiles([{ ...SHIPPING, 'Người bán trợ giá': '5000' }, { 'Người bán trợ giá': '' }]).orders,
  );

  expect(order).toMatchObject({ trackingNumber: 'SPX1', discount: 5_000 });
});

test('the customer fields stay', () => {
  expect(
    listOrders(
      importFiles([{ ...SHIPPING, 'Tên Người nhận': 'Đỗ Lan' }, { 'Tên Người nhận': 'Khác' }])
        .orders,
    )[0].customerName,
  ).toBe('Đỗ Lan');
});

test('a completion day that the owner corrected stays', () => {
  const ledger = importFiles([COMPLETED]);
  const corrected = runCommand(ledger, correctCompletionDay, {
    orderId: listOrders(ledger.orders)[0].id,
    day: '2026-12-04',
  });

  expect(listOrders(importFiles([COMPLETED], corrected).orders)[0].completedAt).toBe(
    '2026-12-04T03:00:00.000Z',
  );
});

test("the file's completion time replaces the moment at which the owner tapped completed", () => {
  const ledger = importFiles([SHIPPING]);
  const completed = runCommand(ledger, changeOrderStatuses, {
    orderIds: [listOrders(ledger.orders)[0].id],
    status: 'completed',
  });

  expect(listOrders(importFiles([COMPLETED], completed).orders)[0].completedAt).toBe(
    '2026-12-05T03:00:00.000Z',
  );
});

test('an earlier completion time from an older file does not replace a later one', () => {
  const delivered = { [STATUS]: 'Đã giao', 'Thời gian hoàn thành đơn hàng': '2026-12-04' };

  expect(listOrders(importFiles([COMPLETED, delivered]).orders)[0].completedAt).toBe(
    '2026-12-05T03:00:00.000Z',
  );
});

test('an order recorded in the debt book keeps its status', () => {
  const order = createOrder({
    channel: 'shopee',
    externalId: '261203AAAA0001',
    status: 'completed',
  });
  const ledger = runCommand(createLedger({ orders: [order] }), recordOrderAsDebt, {
    orderId: order.id,
    customerId: null,
    note: 'Đơn DH0001',
  });

  expect(listOrders(importFiles([FULLY_RETURNED], ledger).orders)[0].status).toBe('completed');
});

test('the same id on another channel is another order', () => {
  const ledger = createLedger({
    orders: [createOrder({ channel: 'tiktok', externalId: '261203AAAA0001' })],
  });

  expect(listOrders(importFiles([COMPLETED], ledger).orders)).toHaveLength(2);
});

test('the summary counts new, updated and unchanged orders', () => {
  const ledger = importFiles([SHIPPING, { 'Mã đơn hàng': 'B' }]);
  const file = parseShopeeRows(
    COMPLETED,
    { 'Mã đơn hàng': 'B' },
    { ...SHIPPING, 'Mã đơn hàng': 'C', 'Ngày đặt hàng': '2026-12-20' },
  );

  expect(planExports(ledger, file).summary.orders).toEqual({
    newCount: 1,
    updatedCount: 1,
    unchangedCount: 1,
    completedRevenue: 600_000,
  });
});

test('a file with an order after today is refused', () => {
  expect(
    getErrorMessage(() =>
      assertNoFutureDay(parseShopeeRows({ 'Thời gian hoàn thành đơn hàng': '2027-05-01' }), NOW),
    ),
  ).toContain('01/05/2027, sau hôm nay');
});

test('an import that would take the ledger past the backup limit is refused', () => {
  const items = Array(200).fill(createOrderItem({ productName: 'ệ'.repeat(400) }));
  const ledger = createLedger({
    orders: Array.from({ length: 900 }, () => createOrder({ items })),
  });

  expect(getErrorMessage(() => importFiles([COMPLETED], ledger))).toContain(
    'vượt giới hạn sao lưu 200 MB',
  );
});

test("the summary has the file's revenue, and not the ledger's", () => {
  expect(
    planExports(importFiles([PARTLY_RETURNED]), parseShopeeRows(COMPLETED)).summary.orders
      .completedRevenue,
  ).toBe(300_000);
});

describe('a filtered file', () => {
  const JAM = { 'Tên sản phẩm': 'Mứt', 'Số lượng': '1', 'Giá gốc': '50000' };
  const wholeFile = parseShopeeRows({}, JAM);

  test.each([
    ['after', [wholeFile, parseShopeeRows(JAM)]],
    ['before', [parseShopeeRows(JAM), wholeFile]],
  ])('imported %s the whole file leaves both lines', (_name, exports) => {
    expect(listOrders(importInSequence(exports).orders)[0].prepaid).toBe(350_000);
  });

  test('that holds only a returned line does not cancel the order', () => {
    expect(
      listOrders(importInSequence([wholeFile, parseShopeeRows(FULLY_RETURNED)]).orders)[0],
    ).toMatchObject({ status: 'completed', prepaid: 50_000 });
  });

  test('without the variation column adds no second line', () => {
    expect(
      listOrders(importFiles([{ 'Tên phân loại hàng': '500 g' }, {}]).orders)[0].items,
    ).toMatchObject([{ productName: 'Trà sen - 500 g' }]);
  });
});

test('a lower quantity without a return does not lower a line', () => {
  expect(listOrders(importFiles([SHIPPING, { 'Số lượng': '1' }]).orders)[0].items[0].quantity).toBe(
    2,
  );
});

test('an order in two files of one import is added once', () => {
  expect(
    listOrders(
      importTogether(EMPTY_LEDGER, [parseShopeeRows(COMPLETED), parseShopeeRows(SHIPPING)]).orders,
    ),
  ).toMatchObject([{ code: 'DH0001', status: 'completed', trackingNumber: 'SPX1' }]);
});

describe('commitImport', () => {
  const input = {
    plan: planExports(EMPTY_LEDGER, parseShopeeRows(COMPLETED)),
    acceptedOrderIds: new Set(),
  };

  test('reuses the planned changes while the ledger is unchanged', () => {
    expect(commitImport(EMPTY_LEDGER, input, createContext())[0]).toBe(input.plan.changes[0]);
  });

  test('adds no second order once the ledger has changed', () => {
    expect(
      commitImport(runCommand(EMPTY_LEDGER, commitImport, input), input, createContext()),
    ).toEqual([]);
  });
});

test('an order that format 1 imported with an empty product name is restored from a backup', () => {
  const order = createOrder({ items: [createOrderItem({ productName: '' })] });

  const ledger = readBackup(writeBackup(createLedger({ orders: [order] })));

  expect(listOrders(ledger.orders)[0].items).toMatchObject([{ productName: '' }]);
});
