import { screen } from '@testing-library/react-native';

import { listOrders } from '../../src/domain/orders/lookup';
import { BANK_ACCOUNT } from '../support/flows';
import {
  expectLabelledAmount,
  expectText,
  fillFields,
  findControl,
  pickDate,
  pressControls,
  queryControl,
} from '../support/interactions';
import { openOrder } from '../support/orderFlows';
import { createCustomer } from '../support/records';

async function readOrder({ readStoredLedger }) {
  return listOrders((await readStoredLedger()).orders)[0];
}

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

  test('leaves an order completed until reopening is confirmed', async () => {
    const app = await openOrder({ status: 'completed' });

    await pressControls('Về Đang giao');

    expect(await readOrder(app)).toMatchObject({ status: 'completed' });
  });

  test('moves a completed order back to shipping on confirmation', async () => {
    const app = await openOrder({ status: 'completed' });

    await pressControls('Về Đang giao', 'Chuyển về Đang giao');

    expect(await readOrder(app)).toMatchObject({ status: 'shipping' });
  });

  test('moves revenue to last year when the completion day is corrected', async () => {
    await openOrder({ status: 'completed' });

    await pressControls(/^Ngày hoàn thành/);
    await pickDate('30/12/2026');
    await pressControls('Quay lại', 'Thuế');

    await expectLabelledAmount('1 đơn hoàn thành: 150.000 ₫');
  });

  test('copies the courier summary with the shop name and the COD amount', async () => {
    const { clipboard } = await openOrder({}, { settings: { shopName: 'Cô Ba' } });

    await pressControls('Sao chép cho shipper');

    expect(clipboard.copyText).toHaveBeenCalledWith(
      expect.stringMatching(/^Người gửi: Cô Ba\n[^]*Thu hộ \(COD\): 150.000\s₫$/),
    );
  });

  test("copies a completed order's courier summary from its menu", async () => {
    const { clipboard } = await openOrder({ status: 'completed' });

    await pressControls('Tuỳ chọn khác', 'Sao chép cho shipper');

    expect(clipboard.copyText).toHaveBeenCalledWith(
      expect.stringMatching(/Thu hộ \(COD\): 150.000\s₫$/),
    );
  });

  test("copies the buyer's confirmation", async () => {
    const { clipboard } = await openOrder();

    await pressControls('Sao chép xác nhận cho khách');

    expect(clipboard.copyText).toHaveBeenCalledWith(
      expect.stringMatching(/1 × Cà phê rang xay: 150.000\s₫/),
    );
  });

  test('names a masked buyer by username', async () => {
    await openOrder({ externalId: '2701AB', customerName: 'N*****A', buyerUsername: 'lan_do_92' });

    expect(screen.getByText('lan_do_92')).toBeOnTheScreen();
  });

  test('deletes a cancelled order', async () => {
    await openOrder({ status: 'cancelled' });

    await pressControls('Tuỳ chọn khác', 'Xoá đơn', 'Xoá đơn');

    await expectText('Chưa có đơn hàng');
  });

  test('leaves no COD once a QR payment is received', async () => {
    await openOrder({}, { settings: { bankAccount: BANK_ACCOUNT } });

    await pressControls('Mã QR', 'Đã nhận tiền');

    await expectLabelledAmount('Thu hộ (COD): 0 ₫');
  });
});

describe('an order recorded in the debt book', () => {
  beforeEach(async () => {
    await openOrder({ status: 'completed' }, { customers: [createCustomer()] });
    await pressControls('Ghi vào sổ nợ', '0900 000 001 · Hết nợ', 'Ghi nợ 150.000 ₫');
  });

  test('says why it is locked', async () => {
    await expectText(/số tiền và trạng thái bị khoá/);
  });

  test('offers no action that changes its amount or status', () => {
    expect(['Về Đang giao', 'Mã QR', 'Ghi vào sổ nợ'].filter(queryControl)).toEqual([]);
  });

  test('shows no COD to collect', async () => {
    await expectLabelledAmount('Đã ghi vào sổ nợ: 150.000 ₫');
    expect(screen.queryByLabelText(/^Thu hộ/)).toBeNull();
  });

  test('is reached again from its debt', async () => {
    await pressControls('Xem sổ nợ', '+150.000 ₫', 'Xem đơn hàng');

    expect(screen.getByRole('heading', { name: 'DH0001' })).toBeOnTheScreen();
  });

  test('is unlocked when its debt is deleted', async () => {
    await pressControls('Xem sổ nợ', '+150.000 ₫', 'Xoá', 'Xoá khoản', 'Quay lại');

    expect(await findControl('Về Đang giao')).toBeOnTheScreen();
  });

  test('still saves an edit of its note', async () => {
    await pressControls('Tuỳ chọn khác', 'Sửa đơn');

    await fillFields({ 'Ghi chú': 'Khách quen' });
    await pressControls('Lưu đơn');

    await expectText(/Ghi chú: Khách quen/);
  });
});

describe('the lead of the order detail', () => {
  test.each([
    [{ status: 'shipping' }, 'Thu hộ (COD)'],
    [{ status: 'completed', courier: 'GHN' }, 'GHN đang giữ'],
    [{ status: 'cancelled' }, 'Giá trị đơn đã huỷ'],
    [{ prepaid: 150_000 }, 'Khách đã trả đủ'],
    [{ channel: 'shopee', externalId: '2701AB', prepaid: 150_000 }, 'Tổng đơn, sàn thu tiền'],
  ])('of an order with %j is "%s"', async (overrides, expected) => {
    await openOrder(overrides);

    await expectLabelledAmount(`${expected}: 150.000 ₫`);
  });
});

describe('delivery', () => {
  test('takes one tap in a shop that uses no courier', async () => {
    const app = await openOrder();

    await pressControls('Giao hàng');

    const order = await readOrder(app);
    expect(order.status).toBe('shipping');
    expect(order.courier).toBeUndefined();
  });

  test('takes the last courier', async () => {
    const app = await openOrder({}, { settings: { lastCourier: 'GHN' } });

    await pressControls('Giao hàng');

    expect(await readOrder(app)).toMatchObject({ status: 'shipping', courier: 'GHN' });
  });

  test('is assumed when an order with a tracking number is completed directly', async () => {
    const app = await openOrder(
      { trackingNumber: 'S100200301' },
      { settings: { lastCourier: 'GHN' } },
    );

    await pressControls('Hoàn thành');

    expect(await readOrder(app)).toMatchObject({ status: 'completed', courier: 'GHN' });
  });

  test('takes a typed courier', async () => {
    const app = await openOrder();

    await pressControls('Khác…');
    await fillFields({ 'Tên đơn vị hoặc người giao': 'Anh Tư' });
    await pressControls('Lưu', 'Giao hàng');

    expect(await readOrder(app)).toMatchObject({ courier: 'Anh Tư' });
  });

  test('stores a typed tracking number', async () => {
    const app = await openOrder({ status: 'shipping' });

    await pressControls('Mã vận đơn');
    await fillFields({ 'Mã vận đơn': 'S100200301' });
    await pressControls('Lưu');

    expect(await readOrder(app)).toMatchObject({ trackingNumber: 'S100200301' });
  });

  test('offers the earlier completion day of a reopened order', async () => {
    const app = await openOrder({ status: 'completed' });

    await pressControls('Về Đang giao', 'Chuyển về Đang giao', 'Hoàn thành', 'Giữ ngày 05/01/2027');

    expect(await readOrder(app)).toMatchObject({ completedAt: '2027-01-05T03:00:00.000Z' });
  });
});

describe('cancelling', () => {
  test('stores the reason and the return fee', async () => {
    const app = await openOrder({ status: 'shipping' });

    await pressControls('Huỷ đơn', 'Khách không nhận');
    await fillFields({ 'Phí hoàn': '15k' });
    await pressControls('Xác nhận huỷ');

    expect(await readOrder(app)).toMatchObject({ cancelReason: 'refused', returnFee: 15_000 });
  });

  test('refuses a return fee that it cannot read', async () => {
    await openOrder({ status: 'shipping' });

    await pressControls('Huỷ đơn');
    await fillFields({ 'Phí hoàn': '15.00' });
    await pressControls('Xác nhận huỷ');

    await expectText(/Không đọc được số tiền/);
  });

  test('removes the courier text', async () => {
    await openOrder({ status: 'cancelled' });

    expect(queryControl('Sao chép cho shipper')).toBeNull();
  });

  test('is reverted only after a warning about the return fee', async () => {
    await openOrder({ status: 'cancelled', returnFee: 15_000 });

    await pressControls('Khôi phục đơn');

    await expectText(/Phí hoàn 15\.000\s₫ sẽ bị xoá khỏi sổ chi/);
  });
});

test('"Ghi vào sổ nợ" names the customer before it records the debt', async () => {
  const customers = [createCustomer({ name: 'Trần Văn Bình', phone: null })];
  const { readStoredLedger } = await openOrder({ status: 'completed' }, { customers });

  await pressControls('Ghi vào sổ nợ', 'Trần Văn Bình');

  await expectText('Ghi nợ cho Trần Văn Bình?');
  expect((await readStoredLedger()).debtEntries.size).toBe(0);
});
