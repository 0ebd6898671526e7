import { getMonthRange } from '../../src/domain/calendar';
import { getCodOverview, listDeductions } from '../../src/domain/couriers/codOverview';
import { listCodReceipts, receiveCod } from '../../src/domain/couriers/codReceipts';
import { listCourierFees } from '../../src/domain/couriers/courierExpenses';
import { returnSettledOrder } from '../../src/domain/couriers/returns';
import { findOrder } from '../../src/domain/orders/lookup';
import { listCompletedOrders } from '../../src/domain/orders/revenue';
import { readBackup, writeBackup } from '../support/backups';
import { getErrorMessage } from '../support/errors';
import { createParcel, createParcelLedger } from '../support/parcels';
import { runCommand } from '../support/records';

const JANUARY = getMonthRange('2027-01');
const RETURN = { orderId: 'order1', reason: 'returned', returnFee: 15_000 };
const SETTLED_LEDGER = runCommand(
  createParcelLedger(createParcel(4, 100_000, { status: 'cancelled', returnFee: 10_000 })),
  receiveCod,
  { courier: 'GHTK', orderIds: ['order1', 'order2', 'order4'], amount: 784_000 },
);

describe('an order that is returned after its COD was received', () => {
  const ledger = runCommand(SETTLED_LEDGER, returnSettledOrder, RETURN);

  test('leaves the revenue', () => {
    const orderIds = listCompletedOrders(ledger.orders, JANUARY).map(({ id }) => id);

    expect(orderIds.sort()).toEqual(['order2', 'order3']);
  });

  test('is cancelled through the allowed transitions', () => {
    expect(findOrder(ledger, 'order1').statusChanges.slice(1)).toMatchObject([
      { from: 'completed', to: 'shipping' },
      { from: 'shipping', to: 'cancelled' },
    ]);
  });

  test('keeps the totals of its receipt', () => {
    expect(listCodReceipts(ledger)).toMatchObject([{ codTotal: 840_000, amount: 784_000 }]);
  });

  test("keeps the shop's share of that receipt's fees", () => {
    expect(listCourierFees(ledger, JANUARY)).toMatchObject([{ amount: 6_000 }]);
  });

  test('is not held by the courier again', () => {
    expect(getCodOverview(ledger).heldTotal).toBe(215_000);
  });

  test("offers its return fee to the courier's next payment", () => {
    expect(listDeductions(ledger, 'GHTK', '2027-01-10')).toMatchObject([{ returnFee: 15_000 }]);
  });

  test('survives a backup', () => {
    expect(readBackup(writeBackup(ledger)).orders).toEqual(ledger.orders);
  });
});

test('returnSettledOrder refuses a cancelled order whose fee a receipt deducted', () => {
  const input = { ...RETURN, orderId: 'order4' };

  expect(getErrorMessage(() => runCommand(SETTLED_LEDGER, returnSettledOrder, input))).toBe(
    'Đơn DH0004 không chuyển sang trạng thái này được.',
  );
});
