import { screen } from '@testing-library/react-native';

import { listOrders } from '../../src/domain/orders/lookup';
import { fillNewOrder } from '../support/flows';
import {
  expectLabelledAmount,
  expectText,
  fill,
  holdNextWrite,
  press,
  pressTwice,
} from '../support/interactions';
import { openOrder, openOrderList } from '../support/orderFlows';
import { createOrder } from '../support/records';
import { renderApp } from '../support/renderApp';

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
    expect(listOrders((await readStoredLedger()).orders)).toHaveLength(1);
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

    await expectLabelledAmount('Tiền hàng: 150.000 ₫');
  });

  test('copies an order under a new code, without its payment', async () => {
    const { readStoredLedger } = await openOrder({ status: 'completed', prepaid: 150_000 });

    await press('Tuỳ chọn khác', 'Tạo đơn tương tự', 'Lưu đơn');

    expect(screen.getByRole('heading', { name: 'DH0002' })).toBeOnTheScreen();
    expect(listOrders((await readStoredLedger()).orders)[0]).toMatchObject({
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
