import { readFileSync } from 'node:fs';

import { listOrders } from '../../src/domain/orders/lookup';
import { changeOrderStatuses } from '../../src/domain/orders/orderCommands';
import {
  createIncomeRows,
  createShopeeRows,
  formatCsv,
  importInSequence,
  parseIncomeRows,
  parseShopeeRows,
} from '../support/exports';
import { expectLabelledAmount, expectText, pressControls } from '../support/interactions';
import { runCommand } from '../support/records';
import { renderApp } from '../support/renderApp';

describe('the order import', () => {
  async function pickFile(content = readFileSync('test/fixtures/marketplace/shopee.xlsx')) {
    const app = await renderApp();
    app.setPickedFiles(content);
    await pressControls('Đơn hàng', 'Nhập đơn từ tệp', 'Chọn tệp');
    return app;
  }

  test("previews the file's totals", async () => {
    await pickFile();

    await expectLabelledAmount('Đơn mới: 8');
    await expectLabelledAmount('Doanh thu đơn hoàn thành: 1.980.000 ₫');
  });

  test('previews a skipped row', async () => {
    await pickFile();

    await expectText('Dòng 11');
  });

  test('can be undone', async () => {
    const { readStoredLedger } = await pickFile();

    await pressControls('Nhập 8 đơn', 'Hoàn tác');

    expect(await readStoredLedger()).toMatchObject({
      orders: new Map(),
      settings: { nextOrderNumber: 9 },
    });
  });

  test('finds nothing new in the same file', async () => {
    await pickFile();

    await pressControls('Nhập 8 đơn', 'Xem đơn hàng', 'Nhập đơn từ tệp', 'Chọn tệp');

    await expectLabelledAmount('Đơn không đổi: 8');
  });

  test('explains a file of another kind', async () => {
    await pickFile('Tên,Số tiền');

    await expectText(/không phải tệp đơn hàng của Shopee hay TikTok Shop/);
  });

  test('refuses a file above 20 MB without reading it', async () => {
    const { files } = await renderApp();
    const readBytes = jest.fn();
    files.pickFiles.mockResolvedValue([{ name: 'a.xlsx', byteCount: 21 * 1024 * 1024, readBytes }]);

    await pressControls('Đơn hàng', 'Nhập đơn từ tệp', 'Chọn tệp');

    await expectText(/giới hạn 20 MB/);
    expect(readBytes).not.toHaveBeenCalled();
  });
});

const ORDER_FILE = formatCsv(createShopeeRows({}));
const INCOME_FILE = formatCsv(createIncomeRows({}));

async function pickFiles(contents, ledger) {
  const app = await renderApp({ ledger });
  app.setPickedFiles(...contents);
  await pressControls('Đơn hàng', 'Nhập đơn từ tệp', 'Chọn tệp');
  return app;
}

test('one undo reverts an order file and an income file', async () => {
  const { readStoredLedger } = await pickFiles([INCOME_FILE, ORDER_FILE]);

  await pressControls('Nhập 1 đơn, 1 khoản', 'Hoàn tác');

  expect(await readStoredLedger()).toMatchObject({ orders: new Map(), payouts: new Map() });
});

test('an invalid file among several is named', async () => {
  await pickFiles([ORDER_FILE, 'Tên,Số tiền']);

  await expectText('Chưa nhập tệp nào. Tệp bị lỗi: file2');
});

test('a file whose rows were all skipped says so', async () => {
  await pickFiles([formatCsv(createShopeeRows({ 'Số lượng': 'x' }))]);

  await expectText(/Không đọc được dòng nào/);
});

test('payouts without an order ask for the order file', async () => {
  await pickFiles([INCOME_FILE]);

  await expectText(/1 khoản sàn trả chưa có đơn trong sổ/);
});

test("the owner can take the platform's status for an order that she cancelled", async () => {
  const ledger = importInSequence([parseShopeeRows({ 'Trạng Thái Đơn Hàng': 'Đang giao' })]);
  const cancelled = runCommand(ledger, changeOrderStatuses, {
    orderIds: [listOrders(ledger.orders)[0].id],
    status: 'cancelled',
  });
  const { readStoredLedger } = await pickFiles([ORDER_FILE], cancelled);

  await pressControls('Theo sàn', 'Nhập 1 đơn', 'Xem đơn hàng');

  expect(listOrders((await readStoredLedger()).orders)[0].status).toBe('completed');
});

test('reading can be stopped', async () => {
  const { files } = await renderApp();
  files.pickFiles.mockResolvedValue([
    { name: 'a.xlsx', byteCount: 1, readBytes: () => new Promise(() => undefined) },
  ]);

  await pressControls('Đơn hàng', 'Nhập đơn từ tệp', 'Chọn tệp', 'Dừng đọc');
  files.pickFiles.mockResolvedValue([
    { name: 'b.csv', byteCount: 1, readBytes: async () => new TextEncoder().encode(ORDER_FILE) },
  ]);
  await pressControls('Chọn tệp');

  await expectLabelledAmount('Đơn mới: 1');
});

describe('with a paid order', () => {
  const ledger = importInSequence([parseShopeeRows({}), parseIncomeRows({})]);

  test("the report's month view shows the platform's fee", async () => {
    await renderApp({ ledger });

    await pressControls('Đơn hàng', 'Báo cáo đơn hàng', 'Kỳ trước');

    await expectLabelledAmount('Phí Shopee: 40.000 ₫');
  });
});
