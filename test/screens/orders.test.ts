import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { BANK_ACCOUNT, fillNewOrder } from '../support/flows';
import { createCustomer, createLedger, createOrder } from '../support/records';
import {
  expectFigure,
  expectText,
  fill,
  findControl,
  fireAndSettle,
  holdNextWrite,
  pickDate,
  press,
  pressTwice,
  queryControl,
  renderApp,
} from '../support/renderApp';

async function openOrderList(orders, records) {
  const app = await renderApp({ ledger: createLedger({ orders, ...records }) });
  await press('Đơn hàng');
  return app;
}

async function openOrder(overrides, records) {
  const app = await openOrderList([createOrder(overrides)], records);
  await press('DH0001');
  return app;
}

describe('the order form', () => {
  test('saves a pending order and leads to its detail', async () => {
    await renderApp();
    await fillNewOrder();

    await press('Lưu đơn');

    expect(screen.getByRole('heading', { name: 'DH0001' })).toBeOnTheScreen();
    await expectText('Chờ xử lý');
  });

  test('makes one order when save is pressed twice during a pending write', async () => {
    const { backend, readStoredLedger } = await renderApp();
    await fillNewOrder();
    const finishWrite = holdNextWrite(backend);

    await pressTwice('Lưu đơn');
    await finishWrite();

    await expectText('Đã lưu đơn DH0001');
    expect((await readStoredLedger()).orders).toHaveLength(1);
  });

  test.each([
    [{ 'Khách trả trước': '150001' }, 'Trả trước không được lớn hơn tổng đơn 150.000 ₫'],
    [{ 'Số lượng, món 1': '0' }, 'Số lượng từ 1 đến 99.999'],
    [{ 'Tên sản phẩm, món 1': '' }, 'Chưa có tên sản phẩm'],
    [
      { 'Số lượng, món 1': '999999999', 'Đơn giá, món 1': '999999999999' },
      'Tổng đơn tối đa là 10.000.000.000 ₫',
    ],
  ])('refuses %j', async (texts, message) => {
    await renderApp();
    await fillNewOrder();

    await fill(texts);
    await press('Lưu đơn');

    await expectText(message);
  });

  test('fills the recipient from a pasted message', async () => {
    const { clipboard } = await renderApp();
    clipboard.readText.mockResolvedValue('Tên: Đỗ Lan, sđt: +84900000002, đ/c: 5/12 Trần Phú');

    await press('Đơn hàng', 'Thêm đơn hàng', 'Dán tin nhắn', 'Dán từ bộ nhớ tạm', 'Điền vào đơn');

    const values = ['Tên khách', 'Số điện thoại', 'Địa chỉ giao hàng'].map(
      (label) => screen.getByLabelText(label).props.value,
    );
    expect(values).toEqual(['Đỗ Lan', '0900 000 002', '5/12 Trần Phú']);
  });

  test("fills an earlier customer's address from a suggestion", async () => {
    await openOrderList([createOrder()]);
    await press('Thêm đơn hàng');

    await fill({ 'Số điện thoại': '0900' });
    await press('0900 000 001 · 12 Lê Lợi');

    expect(screen.getByLabelText('Địa chỉ giao hàng')).toHaveDisplayValue('12 Lê Lợi');
  });

  test("fills an earlier product's price from a suggestion", async () => {
    await openOrderList([createOrder()]);
    await press('Thêm đơn hàng');

    await fill({ 'Tên sản phẩm, món 1': 'ca phe' });
    await press('Cà phê rang xay');

    await expectFigure('Tiền hàng: 150.000 ₫');
  });

  test('copies an order under a new code, without its payment', async () => {
    const { readStoredLedger } = await openOrder({ status: 'completed', prepaid: 150_000 });

    await press('Tuỳ chọn khác', 'Tạo đơn tương tự', 'Lưu đơn');

    expect(screen.getByRole('heading', { name: 'DH0002' })).toBeOnTheScreen();
    expect((await readStoredLedger()).orders[0]).toMatchObject({
      status: 'pending',
      prepaid: 0,
      address: '12 Lê Lợi',
    });
  });

  test('saves a tracking number on an existing order', async () => {
    await openOrder();
    await press('Tuỳ chọn khác', 'Sửa đơn');

    await fill({ 'Mã vận đơn': 'GHN123' });
    await press('Lưu đơn');

    await expectText(/Mã vận đơn: GHN123/);
  });
});

describe('the order detail', () => {
  test.each([
    ['pending', ['Giao hàng', 'Hoàn thành', 'Huỷ đơn']],
    ['shipping', ['Hoàn thành', 'Huỷ đơn']],
    ['cancelled', ['Khôi phục đơn']],
  ])('of a %s order offers %j', async (status, expected) => {
    await openOrder({ status });

    expect(
      ['Giao hàng', 'Hoàn thành', 'Huỷ đơn', 'Khôi phục đơn', 'Về Đang giao'].filter(queryControl),
    ).toEqual(expected);
  });

  test('moves a completed order back to shipping only after confirmation', async () => {
    const { readStoredLedger } = await openOrder({ status: 'completed' });

    await press('Về Đang giao');
    expect((await readStoredLedger()).orders[0].status).toBe('completed');
    await press('Chuyển về Đang giao');

    expect((await readStoredLedger()).orders[0].status).toBe('shipping');
  });

  test('moves revenue to last year when the completion day is corrected', async () => {
    await openOrder({ status: 'completed' });

    await press(/^Ngày hoàn thành/);
    await pickDate('30/12/2026');
    await press('Quay lại', 'Thuế', 'Xem năm 2026');

    await expectFigure('1 đơn hoàn thành: 150.000 ₫');
  });

  test('copies the courier summary with the shop name and the COD amount', async () => {
    const { clipboard } = await openOrder({}, { settings: { shopName: 'Cô Ba' } });

    await press('Sao chép cho shipper');

    expect(clipboard.copyText).toHaveBeenCalledWith(
      expect.stringMatching(/^Người gửi: Cô Ba\n[^]*Thu hộ \(COD\): 150.000\s₫$/),
    );
  });

  test('deletes a cancelled order', async () => {
    await openOrder({ status: 'cancelled' });

    await press('Tuỳ chọn khác', 'Xoá đơn', 'Xoá đơn');

    await expectText('Chưa có đơn hàng');
  });

  test('leaves no COD once a QR payment is received', async () => {
    await openOrder({}, { settings: { bankAccount: BANK_ACCOUNT } });

    await press('Mã QR', 'Đã nhận tiền');

    await expectFigure('Thu hộ (COD): 0 ₫');
  });
});

describe('an order recorded in the debt book', () => {
  beforeEach(async () => {
    await openOrder({ status: 'completed' }, { customers: [createCustomer()] });
    await press('Ghi vào sổ nợ', '0900 000 001 · Hết nợ');
  });

  test('is locked, with the reason shown', async () => {
    await expectText(/số tiền và trạng thái bị khoá/);
    expect(['Về Đang giao', 'Mã QR', 'Ghi vào sổ nợ'].filter(queryControl)).toEqual([]);
  });

  test('leads to its debt, which leads back to it', async () => {
    await press('Xem sổ nợ', '+150.000 ₫', 'Xem đơn hàng');

    expect(screen.getByRole('heading', { name: 'DH0001' })).toBeOnTheScreen();
  });

  test('is unlocked when its debt is deleted', async () => {
    await press('Xem sổ nợ', '+150.000 ₫', 'Xoá', 'Xoá khoản', 'Quay lại');

    expect(await findControl('Về Đang giao')).toBeOnTheScreen();
  });

  test('still saves an edit of its note', async () => {
    await press('Tuỳ chọn khác', 'Sửa đơn');

    await fill({ 'Ghi chú': 'Khách quen' });
    await press('Lưu đơn');

    await expectText(/Ghi chú: Khách quen/);
  });
});

describe('the order list', () => {
  const CODES = ['DH0001', 'DH0002', 'DH0003'];
  const ORDERS = [
    createOrder(),
    createOrder({ code: 'DH0002', status: 'shipping', channel: 'zalo' }),
    createOrder({ code: 'DH0003', status: 'completed' }),
  ];

  test('filters by status', async () => {
    await openOrderList(ORDERS);

    await press('Hoàn thành (1)');

    expect(CODES.filter(queryControl)).toEqual(['DH0003']);
  });

  test('counts the statuses within the chosen channel', async () => {
    await openOrderList(ORDERS);

    await press('Zalo');

    expect(['Tất cả (1)', 'Chờ xử lý (0)', 'Đang giao (1)'].filter(queryControl)).toHaveLength(3);
  });

  test('shows the COD still to be collected under "Đang giao"', async () => {
    await openOrderList(ORDERS);

    await press('Đang giao (1)');

    await expectText('COD còn phải thu: 150.000 ₫');
  });

  test('moves several selected orders in one write', async () => {
    const { backend, readStoredLedger } = await openOrderList(ORDERS);
    await fireAndSettle(await findControl('DH0001'), 'longPress');
    await press('DH0002');
    const setItem = jest.spyOn(backend, 'setItem');

    await press('Huỷ đơn');

    expect(setItem).toHaveBeenCalledTimes(1);
    expect((await readStoredLedger()).orders.map(({ status }) => status)).toEqual([
      'completed',
      'cancelled',
      'cancelled',
    ]);
  });

  test('offers no status to orders that have none in common', async () => {
    await openOrderList(ORDERS);

    await fireAndSettle(await findControl('DH0002'), 'longPress');
    await press('DH0003');

    await expectText(/không có trạng thái chung/);
  });

  test('leads to a report of completed revenue', async () => {
    await openOrderList(ORDERS);

    await press('Báo cáo đơn hàng');

    await expectFigure('01/2027, Doanh thu 150.000 ₫');
  });
});

describe('the order import', () => {
  async function pickFile(content = readFileSync('test/fixtures/marketplace/shopee.xlsx')) {
    const app = await renderApp();
    app.setPickedFile(content);
    await press('Đơn hàng', 'Nhập đơn từ tệp', 'Chọn tệp');
    return app;
  }

  test('previews the counts, the revenue and each skipped row', async () => {
    await pickFile();

    await expectFigure('Đơn mới: 8');
    await expectFigure('Doanh thu đơn hoàn thành: 1.980.000 ₫');
    await expectText('Dòng 11');
  });

  test('can be undone', async () => {
    const { readStoredLedger } = await pickFile();

    await press('Nhập 8 đơn', 'Hoàn tác');

    expect(await readStoredLedger()).toMatchObject({
      orders: [],
      settings: { nextOrderNumber: 9 },
    });
  });

  test('finds nothing new in the same file', async () => {
    await pickFile();

    await press('Nhập 8 đơn', 'Xem đơn hàng', 'Nhập đơn từ tệp', 'Chọn tệp');

    await expectFigure('Đơn không đổi: 8');
  });

  test('explains a file of another kind', async () => {
    await pickFile('Tên,Số tiền');

    await expectText(/không phải tệp đơn hàng của Shopee hay TikTok Shop/);
  });

  test('refuses a file above 20 MB without reading it', async () => {
    const { files } = await renderApp();
    const readBytes = jest.fn();
    files.pickFile.mockResolvedValue({ byteCount: 21 * 1024 * 1024, readBytes });

    await press('Đơn hàng', 'Nhập đơn từ tệp', 'Chọn tệp');

    await expectText(/giới hạn 20 MB/);
    expect(readBytes).not.toHaveBeenCalled();
  });
});
