import { screen } from '@testing-library/react-native';

import {
  expectLabelledAmount,
  expectText,
  pickDate,
  pressControls,
  queryControl,
} from '../support/interactions';
import { openOrderList } from '../support/orderFlows';
import { createCustomer, createDebt, createOrder } from '../support/records';

describe('the order list', () => {
  const CODES = ['DH0001', 'DH0002', 'DH0003'];
  const ORDERS = [
    createOrder(),
    createOrder({ code: 'DH0002', status: 'shipping', channel: 'zalo' }),
    createOrder({ code: 'DH0003', status: 'completed' }),
  ];

  const DATED_ORDERS = [
    createOrder({ createdAt: '2026-12-31T16:59:00.000Z' }),
    createOrder({ code: 'DH0002', createdAt: '2027-01-02T03:00:00.000Z' }),
    createOrder({ code: 'DH0003', createdAt: '2027-01-03T03:00:00.000Z' }),
  ];
  const MARKETPLACE_FIELDS = {
    channel: 'shopee',
    externalId: '270110AB12CD34',
    customerName: 'N*****A',
    buyerUsername: 'lan_do_92',
    prepaid: 150_000,
  };

  test('filters by status', async () => {
    await openOrderList(ORDERS);

    await pressControls('Hoàn thành (1)');

    expect(CODES.filter(queryControl)).toEqual(['DH0003']);
  });

  test('counts the statuses within the chosen channel', async () => {
    await openOrderList(ORDERS);

    await pressControls('Zalo');

    expect(['Tất cả (1)', 'Chờ xử lý (0)', 'Đang giao (1)'].filter(queryControl)).toHaveLength(3);
  });

  test('shows the COD still to be collected under "Đang giao"', async () => {
    await openOrderList(ORDERS);

    await pressControls('Đang giao (1)');

    await expectText('COD còn phải thu: 150.000 ₫');
  });

  test('heads each day with the count and the total of its orders', async () => {
    await openOrderList([...ORDERS, createOrder({ code: 'DH0004', status: 'cancelled' })]);

    await expectText('3 đơn · 450.000 ₫ · 1 đơn huỷ');
  });

  test('filters by a preset period', async () => {
    await openOrderList(DATED_ORDERS);

    await pressControls(/^Lọc theo ngày đặt/, 'Tháng trước');

    expect(CODES.filter(queryControl)).toEqual(['DH0001']);
  });

  test('filters by a span of days', async () => {
    await openOrderList(DATED_ORDERS);

    await pressControls(/^Lọc theo ngày đặt/, 'Chọn khoảng ngày', /^Đến ngày/);
    await pickDate('02/01/2027');
    await pressControls('Xem đơn');

    expect(CODES.filter(queryControl)).toEqual(['DH0002']);
  });

  test.each([
    [{ status: 'completed', courier: 'GHTK' }, 'GHTK giữ COD 150.000 ₫'],
    [{ status: 'cancelled', cancelReason: 'refused' }, /^Khách không nhận/],
    [{ status: 'cancelled' }, 'Không thu COD'],
    [MARKETPLACE_FIELDS, 'lan_do_92'],
    [MARKETPLACE_FIELDS, /^270110AB12CD34/],
    [MARKETPLACE_FIELDS, 'Sàn thu tiền'],
  ])('shows on the card of %j the text %s', async (fields, text) => {
    await openOrderList([createOrder(fields)]);

    await expectText(text);
  });

  test('shows a debt in place of a COD to collect', async () => {
    const order = createOrder({ status: 'completed' });
    const entries = [createDebt({ orderId: order.id, amount: 150_000 })];

    await openOrderList([order], { customers: [createCustomer()], entries });

    await expectText('Đã ghi nợ 150.000 ₫');
    expect(screen.queryByText('COD 150.000 ₫')).toBeNull();
  });

  test('leads to a report of completed revenue', async () => {
    await openOrderList(ORDERS);

    await pressControls('Báo cáo đơn hàng', 'Năm');

    await expectLabelledAmount('01/2027, Doanh thu 150.000 ₫');
  });
});
