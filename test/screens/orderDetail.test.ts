import { screen } from '@testing-library/react-native';

import { listOrders } from '../../src/domain/orders/lookup';
import { BANK_ACCOUNT } from '../support/flows';
import {
  expectLabelledAmount,
  expectText,
  fill,
  findControl,
  pickDate,
  press,
  queryControl,
} from '../support/interactions';
import { openOrder } from '../support/orderFlows';
import { createCustomer } from '../support/records';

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
    expect(listOrders((await readStoredLedger()).orders)[0].status).toBe('completed');
    await press('Chuyển về Đang giao');

    expect(listOrders((await readStoredLedger()).orders)[0].status).toBe('shipping');
  });

  test('moves revenue to last year when the completion day is corrected', async () => {
    await openOrder({ status: 'completed' });

    await press(/^Ngày hoàn thành/);
    await pickDate('30/12/2026');
    await press('Quay lại', 'Thuế', 'Xem năm 2026');

    await expectLabelledAmount('1 đơn hoàn thành: 150.000 ₫');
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

    await expectLabelledAmount('Thu hộ (COD): 0 ₫');
  });
});

describe('an order recorded in the debt book', () => {
  beforeEach(async () => {
    await openOrder({ status: 'completed' }, { customers: [createCustomer()] });
    await press('Ghi vào sổ nợ', '0900 000 001 · Hết nợ', 'Ghi nợ 150.000 ₫');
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
