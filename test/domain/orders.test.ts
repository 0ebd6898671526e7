import { deleteCustomer } from '../../src/domain/debts/customerCommands';
import { findLinkedEntry } from '../../src/domain/debts/lookup';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { listOrders } from '../../src/domain/orders/lookup';
import {
  addOrder,
  changeOrderStatuses,
  correctCompletionDay,
  deleteOrder,
  markOrderPaid,
  updateOrder,
} from '../../src/domain/orders/orderCommands';
import { filterOrders, NO_ORDER_FILTER } from '../../src/domain/orders/orderList';
import { recordOrderAsDebt } from '../../src/domain/orders/recordOrderAsDebt';
import { listAllowedStatuses } from '../../src/domain/orders/statusTransitions';
import { calculateOrderTotals } from '../../src/domain/orders/totals';
import { getErrorMessage } from '../support/errors';
import {
  createCustomer,
  createLedger,
  createOrder,
  createOrderInput,
  createOrderItem,
  NOW,
  runCommand,
} from '../support/records';

const orderId = 'order1';

function createLedgerWithOrder(overrides) {
  return createLedger({
    customers: [createCustomer()],
    orders: [createOrder({ id: orderId, ...overrides })],
  });
}

function changeStatus(ledger, status) {
  return runCommand(ledger, changeOrderStatuses, { orderIds: [orderId], status });
}

test.each([
  ['the customer pays shipping', {}, { goodsValue: 350_000, total: 380_000, cod: 280_000 }],
  [
    'the shop pays shipping',
    { shippingPaidBy: 'shop' },
    { goodsValue: 350_000, total: 350_000, cod: 250_000 },
  ],
  [
    'there is a discount',
    { discount: 50_000 },
    { goodsValue: 300_000, total: 330_000, cod: 230_000 },
  ],
  [
    'the discount exceeds the goods',
    { discount: 999_000 },
    { goodsValue: 0, total: 30_000, cod: 0 },
  ],
])('calculateOrderTotals when %s', (_name, overrides, expected) => {
  expect(calculateOrderTotals(createOrderInput(overrides))).toEqual(expected);
});

test.each([
  ['Chưa có tên khách', { customerName: ' ' }],
  ['Đơn cần có ít nhất một món', { items: [] }],
  ['Mỗi đơn có tối đa 200 món', { items: Array(201).fill(createOrderItem()) }],
  [
    'Tổng đơn tối đa là 10.000.000.000 ₫',
    { items: Array(200).fill(createOrderItem({ quantity: 99_999, unitPrice: 1e10 })) },
  ],
  ['Dài quá, tối đa 80 ký tự', { customerName: 'a'.repeat(81) }],
  ['Dài quá, tối đa 500 ký tự', { note: 'a'.repeat(501) }],
  ['Chưa có tên sản phẩm', { items: [createOrderItem({ productName: ' ' })] }],
  ['Số lượng từ 1 đến 99.999', { items: [createOrderItem({ quantity: 0 })], prepaid: 0 }],
  ['Số tiền tối đa là 10.000.000.000 ₫', { discount: 1e11, prepaid: 0 }],
  ['Trả trước không được lớn hơn tổng đơn 380.000 ₫', { prepaid: 380_001 }],
])('addOrder refuses with: %s', (message, overrides) => {
  expect(
    getErrorMessage(() => runCommand(EMPTY_LEDGER, addOrder, createOrderInput(overrides))),
  ).toBe(message);
});

test('addOrder accepts a prepaid amount equal to the total', () => {
  expect(
    listOrders(runCommand(EMPTY_LEDGER, addOrder, createOrderInput({ prepaid: 380_000 })).orders),
  ).toHaveLength(1);
});

test('the code of a deleted order is not reused', () => {
  const ledger = runCommand(createLedgerWithOrder({ status: 'cancelled' }), deleteOrder, orderId);

  expect(listOrders(runCommand(ledger, addOrder, createOrderInput()).orders)[0].code).toBe(
    'DH0002',
  );
});

test('deleteOrder refuses an order that is not cancelled', () => {
  expect(getErrorMessage(() => runCommand(createLedgerWithOrder(), deleteOrder, orderId))).toBe(
    'Chỉ xoá được đơn đã huỷ.',
  );
});

test('updateOrder keeps the channel of an imported order', () => {
  const ledger = createLedgerWithOrder({ channel: 'shopee', externalId: 'X1' });

  expect(
    listOrders(runCommand(ledger, updateOrder, createOrderInput({ orderId })).orders)[0].channel,
  ).toBe('shopee');
});

test.each([
  [['pending'], ['shipping', 'completed', 'cancelled']],
  [['shipping'], ['completed', 'cancelled']],
  [['completed'], ['shipping']],
  [['cancelled'], ['pending']],
  [
    ['pending', 'shipping'],
    ['completed', 'cancelled'],
  ],
  [['completed', 'cancelled'], []],
])('listAllowedStatuses(%j) returns %j', (statuses, expected) => {
  expect(listAllowedStatuses(statuses)).toEqual(expected);
});

test('changeOrderStatuses refuses a transition that is not allowed', () => {
  expect(
    getErrorMessage(() => changeStatus(createLedgerWithOrder({ status: 'completed' }), 'pending')),
  ).toBe('Đơn DH0001 không chuyển sang trạng thái này được.');
});

test('changeOrderStatuses refuses a history longer than a backup holds', () => {
  const statusChanges = Array(5_000).fill(createOrder().statusChanges[0]);
  const ledger = createLedgerWithOrder({ statusChanges });

  expect(getErrorMessage(() => changeStatus(ledger, 'shipping'))).toBe(
    'Đơn đổi trạng thái quá nhiều lần',
  );
});

test('a status change is recorded', () => {
  expect(
    listOrders(changeStatus(createLedgerWithOrder(), 'shipping').orders)[0].statusChanges[1],
  ).toMatchObject({ from: 'pending', to: 'shipping', at: NOW });
});

test('a status change moves one order between the counts', () => {
  const { orders } = changeStatus(createLedgerWithOrder(), 'shipping');

  expect(filterOrders(orders, NO_ORDER_FILTER).countsByStatus).toEqual({
    all: 1,
    pending: 0,
    shipping: 1,
    completed: 0,
    cancelled: 0,
  });
});

test('entering completed sets completedAt', () => {
  expect(listOrders(changeStatus(createLedgerWithOrder(), 'completed').orders)[0].completedAt).toBe(
    NOW,
  );
});

test('leaving completed clears completedAt', () => {
  expect(
    listOrders(changeStatus(createLedgerWithOrder({ status: 'completed' }), 'shipping').orders)[0]
      .completedAt,
  ).toBeNull();
});

test('correctCompletionDay refuses a future day', () => {
  const ledger = createLedgerWithOrder({ status: 'completed' });

  expect(
    getErrorMessage(() => runCommand(ledger, correctCompletionDay, { orderId, day: '2027-01-11' })),
  ).toBe('Không chọn được ngày trong tương lai');
});

test('correctCompletionDay refuses a day before 2000', () => {
  const ledger = createLedgerWithOrder({ status: 'completed' });

  expect(
    getErrorMessage(() => runCommand(ledger, correctCompletionDay, { orderId, day: '1999-12-31' })),
  ).toContain('2000');
});

test('markOrderPaid leaves no COD to collect', () => {
  const [order] = listOrders(
    runCommand(
      createLedgerWithOrder({ shippingFee: 30_000, prepaid: 1_000 }),
      markOrderPaid,
      orderId,
    ).orders,
  );

  expect(order.prepaid).toBe(180_000);
});

test('recordOrderAsDebt refuses an order that is not completed', () => {
  expect(
    getErrorMessage(() =>
      runCommand(createLedgerWithOrder(), recordOrderAsDebt, {
        orderId,
        customerId: null,
        note: 'Đơn DH0001',
      }),
    ),
  ).toBe('Đơn này chưa hoàn thành.');
});

describe('an order recorded as a debt', () => {
  const ledger = runCommand(
    createLedgerWithOrder({ status: 'completed', prepaid: 50_000 }),
    recordOrderAsDebt,
    { orderId, customerId: 'customer1', note: 'Đơn DH0001' },
  );
  const unchangedAmounts = { items: [createOrderItem()], shippingFee: 0, prepaid: 50_000 };

  test('has an entry for its COD amount', () => {
    expect(findLinkedEntry(ledger, orderId)).toMatchObject({
      type: 'debt',
      amount: 100_000,
      note: 'Đơn DH0001',
    });
  });

  test.each([
    ['a second recording', recordOrderAsDebt, { orderId, customerId: null, note: 'Đơn DH0001' }],
    ['a status change', changeOrderStatuses, { orderIds: [orderId], status: 'shipping' }],
    ['an edit of its amounts', updateOrder, createOrderInput({ orderId })],
    ['a payment', markOrderPaid, orderId],
  ])('refuses %s', (_name, command, input) => {
    expect(getErrorMessage(() => runCommand(ledger, command, input))).toContain('đã ghi vào sổ nợ');
  });

  test('accepts an edit of its note', () => {
    expect(
      listOrders(
        runCommand(
          ledger,
          updateOrder,
          createOrderInput({ orderId, ...unchangedAmounts, note: 'Gọi trước' }),
        ).orders,
      )[0].note,
    ).toBe('Gọi trước');
  });

  test('is unlinked when the customer is deleted', () => {
    expect(
      findLinkedEntry(runCommand(ledger, deleteCustomer, 'customer1'), orderId),
    ).toBeUndefined();
  });
});
