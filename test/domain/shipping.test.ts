import { getMonthRange } from '../../src/domain/calendar';
import { listReturnFees } from '../../src/domain/couriers/courierExpenses';
import { listCouriers } from '../../src/domain/couriers/courierNames';
import {
  cancelOrders,
  countRefusedParcels,
  updateCancellation,
} from '../../src/domain/couriers/returns';
import {
  completeOrders,
  setTrackingNumbers,
  shipOrders,
} from '../../src/domain/couriers/shippingCommands';
import { findOrder } from '../../src/domain/orders/lookup';
import { changeOrderStatuses, updateOrder } from '../../src/domain/orders/orderCommands';
import { getErrorMessage } from '../support/errors';
import { createLedger, createOrder, createOrderInput, NOW, runCommand } from '../support/records';

const orderId = 'order1';
const orderIds = [orderId];
const JANUARY = getMonthRange('2027-01');

function createOrderLedger(overrides, settings) {
  return createLedger({ orders: [createOrder({ id: orderId, ...overrides })], settings });
}

describe('shipOrders', () => {
  const shipWithCourier = (courier, ledger = createOrderLedger()) =>
    runCommand(ledger, shipOrders, { orderIds, courier });

  test('records the courier', () => {
    expect(findOrder(shipWithCourier('GHN'), orderId)).toMatchObject({
      status: 'shipping',
      courier: 'GHN',
    });
  });

  test('offers the last courier first', () => {
    expect(listCouriers(shipWithCourier('Anh Tư'))[0]).toBe('Anh Tư');
  });

  test('keeps the spelling of a known courier', () => {
    expect(shipWithCourier(' viettel post ').settings.lastCourier).toBe('Viettel Post');
  });

  test('clears the last courier when the shop delivers', () => {
    const ledger = shipWithCourier(null, createOrderLedger({}, { lastCourier: 'GHN' }));

    expect(ledger.settings).not.toHaveProperty('lastCourier');
  });

  test('gives a marketplace order no courier', () => {
    const ledger = shipWithCourier(
      'GHN',
      createOrderLedger({ channel: 'shopee', externalId: '2701' }),
    );

    expect(findOrder(ledger, orderId)).not.toHaveProperty('courier');
  });

  test('refuses a courier name that a backup could not hold', () => {
    expect(getErrorMessage(() => shipWithCourier('a'.repeat(81)))).toBe('Dài quá, tối đa 80 ký tự');
  });
});

describe('a tracking number', () => {
  const ledger = createOrderLedger({ trackingNumber: 'S1' });
  const setNumber = (trackingNumber) =>
    findOrder(runCommand(ledger, setTrackingNumbers, [{ orderId, trackingNumber }]), orderId);

  test('is trimmed', () => {
    expect(setNumber(' S2 ').trackingNumber).toBe('S2');
  });

  test('is removed by blank text', () => {
    expect(setNumber(' ')).not.toHaveProperty('trackingNumber');
  });

  test('is refused when a backup could not hold it', () => {
    expect(getErrorMessage(() => setNumber('1'.repeat(65)))).toBe('Dài quá, tối đa 64 ký tự');
  });

  test('survives an edit that does not name it', () => {
    const input = createOrderInput({ orderId, trackingNumber: undefined });

    expect(findOrder(runCommand(ledger, updateOrder, input), orderId).trackingNumber).toBe('S1');
  });
});

describe('a refused parcel', () => {
  const ledger = runCommand(
    createOrderLedger({ status: 'shipping', courier: 'GHN' }),
    cancelOrders,
    { orderIds, reason: 'refused', returnFee: 15_000 },
  );

  test('has its return fee as an expense of the day of cancellation', () => {
    expect(listReturnFees(ledger, JANUARY)).toMatchObject([{ day: '2027-01-10', amount: 15_000 }]);
  });

  test('keeps that day when the fee is corrected in a later month', () => {
    const input = { orderId, reason: 'refused', returnFee: 18_000 };
    const corrected = runCommand(ledger, updateCancellation, input, '2027-02-03T03:00:00.000Z');

    expect(listReturnFees(corrected, JANUARY)).toMatchObject([{ amount: 18_000 }]);
  });

  test('is counted for its phone, however that is typed', () => {
    expect(countRefusedParcels(ledger, '+84 900 000 001')).toBe(1);
  });

  test('is not counted for another phone', () => {
    expect(countRefusedParcels(ledger, '0900000002')).toBe(0);
  });

  test.each(['cancelReason', 'returnFee', 'courier'])('loses %s when it is restored', (field) => {
    const restored = runCommand(ledger, changeOrderStatuses, { orderIds, status: 'pending' });

    expect(findOrder(restored, orderId)).not.toHaveProperty(field);
  });
});

describe('a completed order', () => {
  const ledger = createOrderLedger({
    status: 'completed',
    completedAt: '2026-12-30T03:00:00.000Z',
  });

  test.each([
    [true, '2026-12-30T03:00:00.000Z'],
    [false, NOW],
  ])(
    'that is reopened and completed with keepsEarlierDay %s has %s',
    (keepsEarlierDay, expected) => {
      const reopened = runCommand(ledger, changeOrderStatuses, { orderIds, status: 'shipping' });

      const completed = runCommand(reopened, completeOrders, { orderIds, keepsEarlierDay });

      expect(findOrder(completed, orderId).completedAt).toBe(expected);
    },
  );
});
