import { screen } from '@testing-library/react-native';

import { listOrders } from '../../src/domain/orders/lookup';
import { fillNewOrder } from '../support/flows';
import {
  expectLabelledAmount,
  expectText,
  fillFields,
  findControl,
  deferNextWrite,
  pressControls,
  pressTwice,
} from '../support/interactions';
import { openOrder, openOrderList, pasteMessage } from '../support/orderFlows';
import { createCustomer, createOrder } from '../support/records';
import { renderApp } from '../support/renderApp';

describe('the order form', () => {
  test('leads to the detail of the saved, pending order', async () => {
    await renderApp();
    await fillNewOrder();

    await pressControls('Lưu đơn');

    expect(screen.getByRole('heading', { name: 'DH0001' })).toBeOnTheScreen();
    await expectText('Chờ xử lý');
  });

  test('makes one order when save is pressed twice during a pending write', async () => {
    const { backend, readStoredLedger } = await renderApp();
    await fillNewOrder();
    const finishWrite = deferNextWrite(backend);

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

    await fillFields(texts);
    await pressControls('Lưu đơn');

    await expectText(message);
  });

  test('fills the recipient from a pasted message', async () => {
    const { clipboard } = await renderApp();
    clipboard.readText.mockResolvedValue('Tên: Đỗ Lan, sđt: +84900000002, đ/c: 5/12 Trần Phú');

    await pressControls(
      'Đơn hàng',
      'Thêm đơn hàng',
      'Dán tin nhắn',
      'Dán từ bộ nhớ tạm',
      'Điền vào đơn',
    );

    const values = ['Tên khách', 'Số điện thoại', 'Địa chỉ giao hàng'].map(
      (label) => screen.getByLabelText(label).props.value,
    );
    expect(values).toEqual(['Đỗ Lan', '0900 000 002', '5/12 Trần Phú']);
  });

  test('says which fields a pasted message lacks', async () => {
    await openOrderList([]);
    await pressControls('Thêm đơn hàng');

    await pasteMessage('0900000002');

    await expectText('Không thấy tên, địa chỉ');
  });

  test("clears a repeated order's address when another recipient is pasted", async () => {
    await openOrder();
    await pressControls('Tuỳ chọn khác', 'Tạo đơn tương tự');

    await pasteMessage('Đỗ Lan 0900000002');

    expect(screen.getByLabelText('Địa chỉ giao hàng')).toHaveDisplayValue('');
  });

  test("clears a repeated order's address when a customer without one is picked", async () => {
    await openOrder({}, { customers: [createCustomer({ name: 'Trần Bình', phone: null })] });
    await pressControls('Tuỳ chọn khác', 'Tạo đơn tương tự');

    await fillFields({ 'Tên khách': 'binh' });
    await pressControls('Trần Bình');

    expect(screen.getByLabelText('Địa chỉ giao hàng')).toHaveDisplayValue('');
  });

  test('adds no proposed product before it is confirmed', async () => {
    await openOrderList([createOrder()]);
    await pressControls('Thêm đơn hàng');

    await pasteMessage('Đỗ Lan 0900000002\nlấy 2 gói cà phê');

    expect(await findControl('Thêm 1 món vào đơn')).toBeOnTheScreen();
    await expectLabelledAmount('Tiền hàng: 0 ₫');
  });

  test('adds a proposed product once it is confirmed', async () => {
    await openOrderList([createOrder()]);
    await pressControls('Thêm đơn hàng');
    await pasteMessage('Đỗ Lan 0900000002\nlấy 2 gói cà phê');

    await pressControls('Thêm 1 món vào đơn');

    await expectLabelledAmount('Tiền hàng: 300.000 ₫');
  });

  test('warns about a phone that refused a parcel', async () => {
    await openOrderList([createOrder({ status: 'cancelled', cancelReason: 'refused' })]);
    await pressControls('Thêm đơn hàng');

    await fillFields({ 'Số điện thoại': '+84 900 000 001' });

    await expectText('Số này đã không nhận hàng 1 lần.');
  });

  test('asks before it saves a discount above the goods value', async () => {
    const { readStoredLedger } = await renderApp();
    await fillNewOrder();

    await fillFields({ 'Giảm giá': '200000' });
    await pressControls('Lưu đơn', 'Sửa lại');

    expect(listOrders((await readStoredLedger()).orders)).toEqual([]);
  });

  test('saves a confirmed discount above the goods value with a goods value of 0', async () => {
    await renderApp();
    await fillNewOrder();

    await fillFields({ 'Giảm giá': '200000' });
    await pressControls('Lưu đơn', 'Vẫn lưu');

    await expectText('Đã lưu đơn DH0001');
    await expectLabelledAmount('Tiền hàng: 0 ₫');
  });

  test('keeps only the channel and the shipping terms for the next order', async () => {
    const { readStoredLedger } = await renderApp();
    await fillNewOrder();
    await pressControls('Zalo', 'Shop trả ship');
    await fillFields({
      'Phí ship': '30000',
      'Khách trả trước': '50000',
      'Địa chỉ giao hàng': '12 Lê Lợi',
    });

    await pressControls('Lưu và thêm đơn');
    await fillFields({
      'Tên khách': 'Bình',
      'Tên sản phẩm, món 1': 'Trà',
      'Đơn giá, món 1': '20000',
    });
    await pressControls('Lưu đơn');

    expect(listOrders((await readStoredLedger()).orders)[0]).toMatchObject({
      code: 'DH0002',
      channel: 'zalo',
      shippingFee: 30_000,
      shippingPaidBy: 'shop',
      prepaid: 0,
      address: '',
    });
  });

  test('restores a new order after a restart', async () => {
    const { backend, deviceStorage } = await renderApp();
    await fillNewOrder();

    screen.unmount();
    await renderApp({ backend, deviceStorage });

    await expectLabelledAmount('Tiền hàng: 150.000 ₫');
  });

  test('returns from a restored order to the order list', async () => {
    const { backend, deviceStorage } = await renderApp();
    await fillNewOrder();
    screen.unmount();
    await renderApp({ backend, deviceStorage });

    await pressControls('Lưu đơn', 'Quay lại');

    expect(await findControl('DH0001')).toBeVisible();
  });

  test('asks before it discards a restored order', async () => {
    const { backend, deviceStorage } = await renderApp();
    await fillNewOrder();
    screen.unmount();
    await renderApp({ backend, deviceStorage });

    await pressControls('Quay lại');

    await expectText('Bỏ phần đang nhập?');
  });

  test.each(['Lưu đơn', 'Lưu và thêm đơn'])('restores nothing after "%s"', async (label) => {
    const { backend, deviceStorage } = await renderApp();
    await fillNewOrder();
    await pressControls(label);

    screen.unmount();
    await renderApp({ backend, deviceStorage });

    await expectText('Chưa có khách nợ');
    expect(screen.queryByLabelText('Địa chỉ giao hàng')).toBeNull();
  });

  test("fills an earlier customer's address from a suggestion", async () => {
    await openOrderList([createOrder()]);
    await pressControls('Thêm đơn hàng');

    await fillFields({ 'Số điện thoại': '0900' });
    await pressControls('0900 000 001 · 12 Lê Lợi');

    expect(screen.getByLabelText('Địa chỉ giao hàng')).toHaveDisplayValue('12 Lê Lợi');
  });

  test("fills an earlier product's price from a suggestion", async () => {
    await openOrderList([createOrder()]);
    await pressControls('Thêm đơn hàng');

    await fillFields({ 'Tên sản phẩm, món 1': 'ca phe' });
    await pressControls('Cà phê rang xay');

    await expectLabelledAmount('Tiền hàng: 150.000 ₫');
  });

  test('copies an order as a new, unpaid one', async () => {
    const { readStoredLedger } = await openOrder({ status: 'completed', prepaid: 150_000 });

    await pressControls('Tuỳ chọn khác', 'Tạo đơn tương tự', 'Lưu đơn');

    expect(screen.getByRole('heading', { name: 'DH0002' })).toBeOnTheScreen();
    expect(listOrders((await readStoredLedger()).orders)[0]).toMatchObject({
      status: 'pending',
      prepaid: 0,
      address: '12 Lê Lợi',
    });
  });

  test('saves a tracking number on an existing order', async () => {
    const { readStoredLedger } = await openOrder();
    await pressControls('Tuỳ chọn khác', 'Sửa đơn');

    await fillFields({ 'Mã vận đơn': 'GHN123' });
    await pressControls('Lưu đơn');

    expect(listOrders((await readStoredLedger()).orders)[0].trackingNumber).toBe('GHN123');
  });
});
