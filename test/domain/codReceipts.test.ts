import { getMonthRange } from '../../src/domain/calendar';
import { getCodOverview, listDeductions } from '../../src/domain/couriers/codOverview';
import {
  correctCodReceipt,
  deleteCodReceipt,
  listCodReceipts,
  receiveCod,
} from '../../src/domain/couriers/codReceipts';
import { getCodState } from '../../src/domain/couriers/codState';
import { listCourierFees } from '../../src/domain/couriers/courierExpenses';
import { updateCancellation } from '../../src/domain/couriers/returns';
import { setCourier } from '../../src/domain/couriers/shippingCommands';
import { findOrder } from '../../src/domain/orders/lookup';
import {
  changeOrderStatuses,
  deleteOrder,
  markOrderPaid,
  updateOrder,
} from '../../src/domain/orders/orderCommands';
import { recordOrderAsDebt } from '../../src/domain/orders/recordOrderAsDebt';
import { getErrorMessage } from '../support/errors';
import { importTogether, parseShopeeRows } from '../support/exports';
import { createParcel, createParcelLedger } from '../support/parcels';
import { createOrderInput, runCommand } from '../support/records';

const JANUARY = getMonthRange('2027-01');
const HELD_IDS = ['order1', 'order2', 'order3'];
const DEBT_INPUT = { orderId: 'order1', customerId: null, note: '' };

function receiveAmount(amount, orderIds = HELD_IDS, ledger = createParcelLedger()) {
  return runCommand(ledger, receiveCod, { courier: 'GHTK', orderIds, amount });
}

function listFeeAmounts(ledger, range = JANUARY) {
  return listCourierFees(ledger, range).map(({ amount }) => amount);
}

describe('getCodOverview', () => {
  test('totals each courier with its oldest completion day', () => {
    const completedAt = '2027-01-01T03:00:00.000Z';
    const ledger = createParcelLedger(createParcel(4, 100_000, { courier: 'GHN', completedAt }));

    expect(getCodOverview(ledger).couriers).toMatchObject([
      { courier: 'GHTK', heldTotal: 1_055_000, oldestDay: '2027-01-05' },
      { courier: 'GHN', heldTotal: 100_000, oldestDay: '2027-01-01' },
    ]);
  });

  test.each([
    ['has no courier', { courier: undefined }],
    ['is prepaid', { prepaid: 100_000 }],
    ['is shipping', { status: 'shipping' }],
    ['is cancelled', { status: 'cancelled' }],
  ])('does not count an order that %s', (_name, overrides) => {
    const ledger = createParcelLedger(createParcel(4, 100_000, overrides));

    expect(getCodOverview(ledger).heldOrders).toHaveLength(3);
  });

  test('does not count an order that became a debt', () => {
    const ledger = runCommand(createParcelLedger(), recordOrderAsDebt, DEBT_INPUT);

    expect(getCodOverview(ledger).heldTotal).toBe(595_000);
  });
});

describe('receiveCod', () => {
  test('leaves the unticked orders with the courier', () => {
    expect(getCodOverview(receiveAmount(440_000, ['order1'])).heldTotal).toBe(595_000);
  });

  test('books the fees beyond the shipping that customers paid', () => {
    expect(listFeeAmounts(receiveAmount(989_000))).toEqual([6_000]);
  });

  test('books nothing when the shipping that customers paid covers the fees', () => {
    expect(listFeeAmounts(receiveAmount(1_010_000))).toEqual([]);
  });

  test('books the whole fee when the shop pays the shipping', () => {
    const ledger = createParcelLedger(createParcel(4, 120_000, { shippingPaidBy: 'shop' }));

    expect(listFeeAmounts(receiveAmount(78_000, ['order4'], ledger))).toEqual([22_000]);
  });

  test('completes an order that was still shipping', () => {
    const ledger = createParcelLedger(createParcel(4, 100_000, { status: 'shipping' }));

    expect(findOrder(receiveAmount(80_000, ['order4'], ledger), 'order4').status).toBe('completed');
  });

  test('refuses more than the COD total', () => {
    expect(getErrorMessage(() => receiveAmount(9_890_000))).toBe(
      'Thực nhận không được lớn hơn tiền COD 1.055.000 ₫',
    );
  });

  test("refuses an order that is a customer's debt", () => {
    const ledger = runCommand(createParcelLedger(), recordOrderAsDebt, DEBT_INPUT);

    expect(getErrorMessage(() => receiveAmount(1, ['order1'], ledger))).toBe(
      'GHTK không còn giữ tiền của đơn DH0001.',
    );
  });
});

describe('a settled order', () => {
  const ledger = receiveAmount(989_000);
  const [{ id: receiptId }] = listCodReceipts(ledger);

  test.each([
    ['a second receipt', receiveCod, { courier: 'GHTK', orderIds: ['order1'], amount: 1 }],
    ['reopening', changeOrderStatuses, { orderIds: ['order1'], status: 'shipping' }],
    ['other amounts', updateOrder, createOrderInput({ orderId: 'order1' })],
    ['being marked paid', markOrderPaid, 'order1'],
    ['becoming a debt', recordOrderAsDebt, DEBT_INPUT],
    ['another courier', setCourier, { orderId: 'order1', courier: 'GHN' }],
  ])('refuses %s', (_name, command, input) => {
    expect(getErrorMessage(() => runCommand(ledger, command, input))).toContain(
      'Đơn DH0001 đã nằm trong một lần nhận tiền COD',
    );
  });

  test('stays settled after an edit of its note', () => {
    const input = { ...findOrder(ledger, 'order1'), orderId: 'order1', note: 'Khách quen' };

    const edited = runCommand(ledger, updateOrder, input);

    expect(getCodState(edited, findOrder(edited, 'order1'))).toBe('received');
  });

  test('is held again when its receipt is deleted', () => {
    expect(getCodOverview(runCommand(ledger, deleteCodReceipt, receiptId)).heldTotal).toBe(
      1_055_000,
    );
  });

  test("has its fee moved with the receipt's day", () => {
    const corrected = runCommand(ledger, correctCodReceipt, { receiptId, day: '2026-12-31' });

    expect(listFeeAmounts(corrected)).toEqual([]);
    expect(listFeeAmounts(corrected, getMonthRange('2026-12'))).toEqual([6_000]);
  });
});

test('an import leaves the status and amounts of a settled order that was typed by hand', () => {
  const typedOrder = createParcel(4, 100_000, { channel: 'shopee' });
  const ledger = receiveAmount(80_000, ['order4'], createParcelLedger(typedOrder));
  const file = parseShopeeRows({ 'Mã vận đơn': 'S100200304', 'Trạng Thái Đơn Hàng': 'Đã hủy' });

  expect(findOrder(importTogether(ledger, [file], ['order4']), 'order4')).toMatchObject({
    status: 'completed',
    items: [{ unitPrice: 80_000 }],
    prepaid: 0,
  });
});

describe('a return fee that the courier deducts', () => {
  const ledger = receiveAmount(
    974_000,
    [...HELD_IDS, 'order4'],
    createParcelLedger(createParcel(4, 100_000, { status: 'cancelled', returnFee: 15_000 })),
  );

  test('is not booked a second time', () => {
    expect(listFeeAmounts(ledger)).toEqual([6_000]);
  });

  test('is not offered again', () => {
    expect(listDeductions(ledger, 'GHTK', '2027-01-10')).toEqual([]);
  });

  test.each([
    ['deleting its order', deleteOrder, 'order4'],
    ['restoring its order', changeOrderStatuses, { orderIds: ['order4'], status: 'pending' }],
    ['another amount', updateCancellation, { orderId: 'order4', reason: null, returnFee: 0 }],
  ])('refuses %s', (_name, command, input) => {
    expect(getErrorMessage(() => runCommand(ledger, command, input))).toContain(
      'lần nhận tiền COD',
    );
  });
});

describe('a prepaid parcel whose shipping fee the courier deducts', () => {
  const deliveredLedger = createParcelLedger(createParcel(4, 130_000, { prepaid: 130_000 }));
  const ledger = receiveAmount(969_000, [...HELD_IDS, 'order4'], deliveredLedger);

  test('is offered as a deduction', () => {
    expect(listDeductions(deliveredLedger, 'GHTK', '2027-01-10')).toMatchObject([{ id: 'order4' }]);
  });

  test("does not make the customer's shipping fee an expense of the shop", () => {
    expect(listFeeAmounts(ledger)).toEqual([6_000]);
  });

  test('is not offered again', () => {
    expect(listDeductions(ledger, 'GHTK', '2027-01-10')).toEqual([]);
  });

  test('still has no COD amount', () => {
    expect(getCodState(ledger, findOrder(ledger, 'order4'))).toBe('none');
  });
});
