import * as fc from 'fast-check';

import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { importOrders, summarizeImport } from '../../src/domain/marketplace/importOrders';
import { listOrders } from '../../src/domain/orders/lookup';
import { changeOrderStatuses, correctCompletionDay } from '../../src/domain/orders/orderCommands';
import { recordOrderAsDebt } from '../../src/domain/orders/recordOrderAsDebt';
import { calculateOrderTotals } from '../../src/domain/orders/totals';
import { readBackup, writeBackup } from '../support/backups';
import { getErrorMessage } from '../support/errors';
import { parseShopeeRows } from '../support/exports';
import {
  createContext,
  createLedger,
  createOrder,
  createOrderItem,
  runCommand,
} from '../support/records';

const STATUS = 'Trạng Thái Đơn Hàng';
const SHIPPING = { [STATUS]: 'Đang giao', 'Mã vận đơn': 'SPX1' };
const COMPLETED = {};
const PARTLY_RETURNED = { 'Số lượng sản phẩm được hoàn trả': '1' };
const FULLY_RETURNED = { 'Số lượng sản phẩm được hoàn trả': '2' };

/** Imports one file per row. */
function importFiles(rows, ledger = EMPTY_LEDGER) {
  return rows.reduce(
    (current, row) => runCommand(current, importOrders, parseShopeeRows(row)),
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

test('a later file advances the status and records the change', () => {
  const [order] = listOrders(importFiles([SHIPPING, COMPLETED]).orders);

  expect(order).toMatchObject({
    code: 'DH0001',
    completedAt: '2026-12-05T03:00:00.000Z',
    statusChanges: [{ to: 'shipping' }, { to: 'completed' }],
  });
});

test('an older file does not move the status back', () => {
  expect(listOrders(importFiles([COMPLETED, SHIPPING]).orders)[0].status).toBe('completed');
});

test('a full return cancels a completed order and keeps its quantities', () => {
  expect(listOrders(importFiles([COMPLETED, FULLY_RETURNED]).orders)[0]).toMatchObject({
    status: 'cancelled',
    completedAt: null,
    items: [{ quantity: 2 }],
  });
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
    listOrders(importFiles([SHIPPING, { 'Tên Người nhận': 'Khác' }]).orders)[0].customerName,
  ).toBe('N*****A');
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

test('summarizeImport counts new, updated and unchanged orders', () => {
  const ledger = importFiles([SHIPPING, { 'Mã đơn hàng': 'B' }]);
  const file = parseShopeeRows(
    COMPLETED,
    { 'Mã đơn hàng': 'B' },
    { ...SHIPPING, 'Mã đơn hàng': 'C', 'Ngày đặt hàng': '2026-12-20' },
  );

  expect(summarizeImport(ledger, file, createContext())).toEqual({
    newCount: 1,
    updatedCount: 1,
    unchangedCount: 1,
    completedRevenue: 600_000,
    dayRange: { first: '2026-12-03', last: '2026-12-20' },
  });
});

test('a file with an order after today is refused', () => {
  expect(
    getErrorMessage(() => importFiles([{ 'Thời gian hoàn thành đơn hàng': '2027-05-01' }])),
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

describe('for any two files', () => {
  const file = fc
    .array(
      fc.record({
        'Mã đơn hàng': fc.constantFrom('A', 'B', 'C', 'D', 'E'),
        [STATUS]: fc.constantFrom(
          'Chờ giao hàng',
          'Đang giao',
          'Hoàn thành',
          'Hoàn thành',
          'Đã hủy',
        ),
        'Người bán trợ giá': fc.constantFrom('', '5000', '999000'),
        'Số lượng sản phẩm được hoàn trả': fc.constantFrom('0', '1', '2'),
        'Thời gian hoàn thành đơn hàng': fc.constantFrom('', '2026-12-04', '2026-12-09'),
        'Mã vận đơn': fc.constantFrom('', 'SPX1', 'SPX2'),
      }),
      { maxLength: 6 },
    )
    .map((rows) => parseShopeeRows(...rows));

  function importBoth(first, second) {
    return runCommand(runCommand(EMPTY_LEDGER, importOrders, first), importOrders, second);
  }

  test('importing twice equals importing once', () => {
    fc.assert(
      fc.property(file, file, (first, second) => {
        expect(importOrders(importBoth(first, second), second, createContext())).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });

  test('the order of the files does not change the statuses', () => {
    const getStatuses = (ledger) =>
      Object.fromEntries(
        listOrders(ledger.orders).map(({ externalId, status }) => [externalId, status]),
      );
    fc.assert(
      fc.property(file, file, (first, second) => {
        expect(getStatuses(importBoth(first, second))).toEqual(
          getStatuses(importBoth(second, first)),
        );
      }),
    );
  });

  test('the imported orders survive backup and restore', () => {
    fc.assert(
      fc.property(file, file, (first, second) => {
        const ledger = importBoth(first, second);
        expect(readBackup(writeBackup(ledger))).toStrictEqual(ledger);
      }),
    );
  });
});
