import { listOrders } from '../../src/domain/orders/lookup';
import {
  expectLabelledAmount,
  expectText,
  findControl,
  fireAndSettle,
  press,
  queryControl,
} from '../support/interactions';
import { openOrderList } from '../support/orderFlows';
import { createOrder } from '../support/records';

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
    expect(listOrders((await readStoredLedger()).orders).map(({ status }) => status)).toEqual([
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

    await expectLabelledAmount('01/2027, Doanh thu 150.000 ₫');
  });
});
