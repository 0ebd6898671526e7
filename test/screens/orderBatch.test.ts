import { screen, waitFor } from '@testing-library/react-native';

import { listOrders } from '../../src/domain/orders/lookup';
import {
  expectLabelledAmount,
  expectText,
  fillFields,
  findControl,
  fireAndSettle,
  pressControls,
} from '../support/interactions';
import { openOrderList } from '../support/orderFlows';
import { createOrder } from '../support/records';

const SEARCH_LABEL = 'Tìm khách, số điện thoại, sản phẩm';
const ORDERS = [
  createOrder(),
  createOrder({ code: 'DH0002', customerName: 'Bình', phone: '0900000002' }),
  createOrder({ code: 'DH0003', status: 'completed' }),
];

async function openBatch() {
  const app = await openOrderList(ORDERS);
  await pressControls('Chọn đơn', 'DH0001', 'DH0002', 'Xử lý 2 đơn');
  return app;
}

async function listStoredOrders({ readStoredLedger }) {
  return [...listOrders((await readStoredLedger()).orders)].reverse();
}

describe('a batch', () => {
  test('keeps its orders across searches', async () => {
    await openOrderList(ORDERS);
    await pressControls('Chọn đơn', 'DH0001');

    await fillFields({ [SEARCH_LABEL]: 'binh' });
    await pressControls('Chọn tất cả', 'Xử lý 2 đơn');

    await expectLabelledAmount('Cà phê rang xay: × 2');
  });

  test('gives one text for the courier', async () => {
    const { clipboard } = await openBatch();

    await pressControls('Sao chép cho shipper');

    expect(clipboard.copyText.mock.calls[0][0].match(/DH\d+/g)).toEqual(['DH0001', 'DH0002']);
  });

  test('leaves a cancelled order out of the packing list', async () => {
    await openOrderList([createOrder(), createOrder({ code: 'DH0002', status: 'cancelled' })]);

    await pressControls('Chọn đơn', 'Chọn tất cả', 'Xử lý 2 đơn');

    await expectLabelledAmount('Cà phê rang xay: × 1');
  });

  test('is shared as an Excel file', async () => {
    const { sharing } = await openBatch();

    await pressControls('Xuất ra Excel');

    await waitFor(() => expect(sharing.shareFile).toHaveBeenCalledTimes(1));
    expect(sharing.shareFile.mock.calls[0][1]).toMatch(/spreadsheetml/);
  });

  test('ships with the chosen courier', async () => {
    const app = await openBatch();

    await pressControls('GHTK', 'Giao 2 đơn');

    expect(await listStoredOrders(app)).toMatchObject([
      { status: 'shipping', courier: 'GHTK' },
      { status: 'shipping', courier: 'GHTK' },
      { status: 'completed' },
    ]);
  });

  test('is cancelled in one write', async () => {
    const app = await openBatch();
    const setItem = jest.spyOn(app.backend, 'setItem');

    await pressControls('Huỷ đơn', 'Xác nhận huỷ');

    expect(setItem).toHaveBeenCalledTimes(1);
    const statuses = (await listStoredOrders(app)).map(({ status }) => status);
    expect(statuses).toEqual(['cancelled', 'cancelled', 'completed']);
  });

  test('offers no status to orders that have none in common', async () => {
    await openOrderList([createOrder({ status: 'shipping' }), ORDERS[2]]);

    await fireAndSettle(await findControl('DH0001'), 'longPress');
    await pressControls('DH0003', 'Xử lý 2 đơn');

    await expectText(/không có trạng thái chung/);
  });
});

describe('the tracking number screen', () => {
  test('saves typed numbers', async () => {
    const app = await openBatch();
    await pressControls('Nhập mã vận đơn');

    await fillFields({ 'Mã vận đơn của DH0002': 'S100200302' });
    await pressControls('Lưu mã vận đơn');

    const orders = await listStoredOrders(app);
    expect(orders.map((order) => order.trackingNumber)).toEqual([
      undefined,
      'S100200302',
      undefined,
    ]);
  });

  test('refuses one number on two orders', async () => {
    await openBatch();
    await pressControls('Nhập mã vận đơn');

    await fillFields({
      'Mã vận đơn của DH0001': 'S100200301',
      'Mã vận đơn của DH0002': 's100200301',
    });
    await pressControls('Lưu mã vận đơn');

    await expectText('Hãy sửa mã vận đơn của DH0002');
  });

  test('fills the field of the order that a pasted line names', async () => {
    await openBatch();
    await pressControls('Nhập mã vận đơn', 'Dán danh sách mã');

    await fillFields({ 'Danh sách mã vận đơn': 'DH0002 S100200302\nDH0009 S100200309' });
    await pressControls('Điền mã');

    expect(screen.getByLabelText('Mã vận đơn của DH0002')).toHaveDisplayValue('S100200302');
  });

  test('shows the pasted lines that fit no order', async () => {
    await openBatch();
    await pressControls('Nhập mã vận đơn', 'Dán danh sách mã');

    await fillFields({ 'Danh sách mã vận đơn': 'DH0002 S100200302\nDH0009 S100200309' });
    await pressControls('Điền mã');

    await expectText(/1 dòng chưa ghép được.*DH0009/s);
  });
});

test('thirty pasted orders are shipped with tracking numbers in at most 220 taps', async () => {
  const app = await openOrderList([createOrder({ status: 'completed' })]);
  const suffixes = Array.from({ length: 30 }, (_, index) => String(index + 10));
  let tapCount = 0;
  function pressAndCount(...names) {
    tapCount += names.length;
    return pressControls(...names);
  }

  await pressAndCount('Thêm đơn hàng');
  for (const suffix of suffixes) {
    app.clipboard.readText.mockResolvedValue(
      `Đỗ Lan\n09000000${suffix}\n${suffix} Lê Lợi, quận 1\n2 gói cà phê`,
    );
    await pressAndCount(
      'Dán tin nhắn',
      'Dán từ bộ nhớ tạm',
      'Điền vào đơn',
      'Thêm 1 món vào đơn',
      'Lưu và thêm đơn',
    );
  }
  await pressAndCount(
    'Quay lại',
    'Chờ xử lý (30)',
    'Chọn đơn',
    'Chọn tất cả',
    'Xử lý 30 đơn',
    'Sao chép cho shipper',
  );
  app.clipboard.readText.mockResolvedValue(
    suffixes.map((suffix) => `S1002003${suffix}`).join('\n'),
  );
  await pressAndCount(
    'Nhập mã vận đơn',
    'Dán danh sách mã',
    'Dán từ bộ nhớ tạm',
    'Điền mã',
    'Lưu mã vận đơn',
  );
  await pressAndCount('Xử lý 30 đơn', 'GHTK', 'Giao 30 đơn');

  expect((await listStoredOrders(app)).slice(1)).toMatchObject(
    suffixes.map((suffix) => ({
      status: 'shipping',
      phone: `09000000${suffix}`,
      address: `${suffix} Lê Lợi, quận 1`,
      items: [{ productName: 'Cà phê rang xay', quantity: 2, unitPrice: 150_000 }],
      trackingNumber: `S1002003${suffix}`,
    })),
  );
  expect(tapCount).toBeLessThanOrEqual(220);
}, 300_000);
