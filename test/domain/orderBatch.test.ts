import { listPackingLines } from '../../src/domain/orders/batch';
import { createBatchWorkbook } from '../../src/formatters/createBatchWorkbook';
import {
  formatBuyerConfirmation,
  formatBuyerName,
  formatCourierText,
} from '../../src/formatters/orderText';
import {
  createCustomer,
  createDebt,
  createLedger,
  createOrder,
  createOrderItem,
} from '../support/records';

const MAI = createOrder({ shippingFee: 30_000, prepaid: 50_000, note: 'Gọi trước' });
const BINH = createOrder({
  code: 'DH0002',
  customerName: 'Bình',
  phone: null,
  address: '',
  items: [
    createOrderItem({ productName: 'Phin nhôm', quantity: 2, unitPrice: 50_000 }),
    createOrderItem({ productName: 'cà phê  rang xay', quantity: 2 }),
  ],
});
const LEDGER = createLedger({ orders: [MAI, BINH], settings: { shopName: 'Cô Ba' } });

const splitLines = (text) => text.replaceAll('\u00a0', ' ').split('\n');

test('listPackingLines adds up a product whatever its letter case', () => {
  expect(listPackingLines([MAI, BINH])).toEqual([
    { productName: 'Cà phê rang xay', quantity: 3 },
    { productName: 'Phin nhôm', quantity: 2 },
  ]);
});

test('formatCourierText lists the filled fields of one order', () => {
  expect(splitLines(formatCourierText(LEDGER, [BINH]))).toEqual([
    'Người gửi: Cô Ba',
    'Mã đơn: DH0002',
    'Người nhận: Bình',
    'Hàng: 2 × Phin nhôm; 2 × cà phê  rang xay',
    'Thu hộ (COD): 400.000 ₫',
  ]);
});

test('formatCourierText ends several orders with their COD total', () => {
  expect(splitLines(formatCourierText(LEDGER, [MAI, BINH])).at(-1)).toBe(
    'Tổng thu hộ 2 đơn: 530.000 ₫',
  );
});

test('formatCourierText asks for no COD on an order recorded as a debt', () => {
  const order = createOrder({ status: 'completed' });
  const ledger = createLedger({
    orders: [order],
    customers: [createCustomer()],
    entries: [createDebt({ orderId: order.id, amount: 150_000 })],
  });

  expect(splitLines(formatCourierText(ledger, [order])).at(-1)).toBe('Thu hộ (COD): 0 ₫');
});

test("formatBuyerConfirmation shows the amounts and the address, without the courier's note", () => {
  expect(splitLines(formatBuyerConfirmation(LEDGER, MAI))).toEqual([
    'Cô Ba xác nhận đơn DH0001',
    '1 × Cà phê rang xay: 150.000 ₫',
    'Phí ship: 30.000 ₫',
    'Tổng cộng: 180.000 ₫',
    'Đã trả trước: 50.000 ₫',
    'Trả khi nhận hàng: 130.000 ₫',
    '',
    'Người nhận: Nguyễn Thị Mai',
    'Số điện thoại: 0900 000 001',
    'Địa chỉ: 12 Lê Lợi',
    '',
    'Bạn xem lại giúp shop nhé. Cảm ơn bạn!',
  ]);
});

test('formatBuyerConfirmation hides a shipping fee that the shop pays', () => {
  expect(formatBuyerConfirmation(LEDGER, { ...MAI, shippingPaidBy: 'shop' })).toContain(
    'Phí ship: miễn phí',
  );
});

test.each([
  [{ customerName: 'N*****A', buyerUsername: 'lan_do_92' }, 'lan_do_92'],
  [{ customerName: 'N*****A' }, 'Khách Shopee'],
  [{ customerName: 'Đỗ Lan', buyerUsername: 'lan_do_92' }, 'Đỗ Lan'],
])('formatBuyerName names the marketplace buyer %j', (fields, expected) => {
  expect(formatBuyerName(createOrder({ channel: 'shopee', externalId: 'X1', ...fields }))).toBe(
    expected,
  );
});

test("createBatchWorkbook writes each of an order's fields in its own type", () => {
  expect(createBatchWorkbook(LEDGER, [MAI])[0].rows[1].slice(2)).toEqual([
    'Nguyễn Thị Mai',
    '0900000001',
    '12 Lê Lợi',
    '1 × Cà phê rang xay',
    150_000,
    130_000,
    '',
    'Gọi trước',
  ]);
});
