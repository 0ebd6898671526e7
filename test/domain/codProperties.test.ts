import * as fc from 'fast-check';

import { getCodOverview } from '../../src/domain/couriers/codOverview';
import { deleteCodReceipt, receiveCod } from '../../src/domain/couriers/codReceipts';
import { cancelOrders } from '../../src/domain/couriers/returns';
import { completeOrders, setCourier, shipOrders } from '../../src/domain/couriers/shippingCommands';
import { deleteCustomer } from '../../src/domain/debts/customerCommands';
import { listRecords } from '../../src/domain/ledger/records';
import { commitImport } from '../../src/domain/marketplace/importing/importPlan';
import { sumAmounts } from '../../src/domain/money';
import {
  changeOrderStatuses,
  deleteOrder,
  markOrderPaid,
  updateOrder,
} from '../../src/domain/orders/orderCommands';
import { recordOrderAsDebt } from '../../src/domain/orders/recordOrderAsDebt';
import { calculateOrderTotals } from '../../src/domain/orders/totals';
import { UserFacingError } from '../../src/domain/UserFacingError';
import { readBackup, writeBackup } from '../support/backups';
import { parseShopeeRows, planExports } from '../support/exports';
import { createParcel, createParcelLedger } from '../support/parcels';
import { createOrderInput, runCommand } from '../support/records';

const getFirstId = (collection) => listRecords(collection)[0]?.id ?? '';

/** Shopee reports as cancelled or completed the parcels that were typed by hand as `orderIds`. */
function createImportInput(ledger, orderIds, amount) {
  const rows = orderIds.map((orderId) => ({
    'Mã đơn hàng': `261203AAAA000${orderId.at(-1)}`,
    'Mã vận đơn': `S10020030${orderId.at(-1)}`,
    'Trạng Thái Đơn Hàng': amount === 0 ? 'Đã hủy' : 'Hoàn thành',
  }));
  return {
    plan: planExports(ledger, parseShopeeRows(...rows)),
    acceptedOrderIds: new Set(orderIds),
  };
}

/** Each returns a command and its input. */
const ACTIONS = [
  ({ orderIds, courier }) => [shipOrders, { orderIds, courier }],
  ({ orderIds }) => [completeOrders, { orderIds, keepsEarlierDay: true }],
  ({ orderIds, amount }) => [cancelOrders, { orderIds, reason: 'refused', returnFee: amount }],
  ({ orderIds }) => [changeOrderStatuses, { orderIds, status: 'shipping' }],
  ({ orderIds }) => [changeOrderStatuses, { orderIds, status: 'pending' }],
  ({ orderIds, amount }) => [receiveCod, { orderIds, courier: 'GHTK', amount }],
  ({ orderIds, courier, amount }) => [receiveCod, { orderIds, courier, amount }],
  ({ orderIds: [orderId], courier }) => [setCourier, { orderId, courier }],
  ({ orderIds: [orderId], amount }) => [
    updateOrder,
    createOrderInput({ orderId, prepaid: amount }),
  ],
  ({ orderIds: [orderId] }) => [markOrderPaid, orderId],
  ({ orderIds: [orderId] }) => [recordOrderAsDebt, { orderId, customerId: null, note: '' }],
  ({ orderIds: [orderId] }) => [deleteOrder, orderId],
  ({ orderIds, amount }, ledger) => [commitImport, createImportInput(ledger, orderIds, amount)],
  (_step, ledger) => [deleteCodReceipt, getFirstId(ledger.codReceipts)],
  (_step, ledger) => [deleteCustomer, getFirstId(ledger.customers)],
];

const INITIAL_LEDGER = createParcelLedger(
  createParcel(4, 100_000, { status: 'shipping', channel: 'shopee' }),
  createParcel(6, 200_000, { channel: 'shopee' }),
  createParcel(5, 150_000, { status: 'pending', courier: undefined }),
);

function applyStep(ledger, step) {
  try {
    return runCommand(ledger, ...ACTIONS[step.actionIndex](step, ledger));
  } catch (error) {
    if (error instanceof UserFacingError) return ledger;
    throw error;
  }
}

const stepArbitrary = fc.record({
  actionIndex: fc.nat(ACTIONS.length - 1),
  orderIds: fc.array(fc.constantFrom('order1', 'order2', 'order4', 'order5', 'order6'), {
    minLength: 1,
    maxLength: 2,
  }),
  courier: fc.constantFrom('GHTK', 'GHN', null),
  amount: fc.constantFrom(0, 15_000, 90_000, 400_000),
});
const ledgerArbitrary = fc
  .array(stepArbitrary, { maxLength: 40, size: 'max' })
  .map((steps) => steps.reduce(applyStep, INITIAL_LEDGER));

function listDebtOrderIds(ledger) {
  return listRecords(ledger.debtEntries).map(({ orderId }) => orderId);
}

describe('after any commands', () => {
  test('COD held plus COD received equals COD delivered', () => {
    fc.assert(
      fc.property(ledgerArbitrary, (ledger) => {
        const deliveredOrders = listRecords(ledger.orders).filter(
          ({ id, status, courier }) =>
            status === 'completed' && courier && !listDebtOrderIds(ledger).includes(id),
        );
        const receivedTotal = sumAmounts(
          listRecords(ledger.codReceipts),
          ({ codTotal }) => codTotal,
        );

        expect(getCodOverview(ledger).heldTotal + receivedTotal).toBe(
          sumAmounts(deliveredOrders, (order) => calculateOrderTotals(order).cod),
        );
      }),
    );
  });

  test("no order is both a customer's debt and a courier's", () => {
    fc.assert(
      fc.property(ledgerArbitrary, (ledger) => {
        const courierOrders = [
          ...getCodOverview(ledger).heldOrders,
          ...listRecords(ledger.orders).filter(({ codReceiptId }) => codReceiptId),
        ];

        expect(courierOrders.filter(({ id }) => listDebtOrderIds(ledger).includes(id))).toEqual([]);
      }),
    );
  });

  test('the backup restores the same orders and receipts', () => {
    fc.assert(
      fc.property(ledgerArbitrary, (ledger) => {
        const { orders, codReceipts } = readBackup(writeBackup(ledger));

        expect([orders, codReceipts]).toEqual([ledger.orders, ledger.codReceipts]);
      }),
    );
  });
});
