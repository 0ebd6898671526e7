import { calculateSettledTotals } from '../../../src/domain/couriers/codFees';
import { receiveCod } from '../../../src/domain/couriers/codReceipts';
import { updateCancellation } from '../../../src/domain/couriers/returns';
import { setCourier, setTrackingNumbers } from '../../../src/domain/couriers/shippingCommands';
import { updateSettings } from '../../../src/domain/ledger/settings';
import { listOrders } from '../../../src/domain/orders/lookup';
import { getOrderNumber } from '../../../src/domain/orders/orderCode';
import type { Order, OrderStatus } from '../../../src/domain/orders/types';
import type { SampleBuilder } from '../SampleBuilder';

const TRACKING_PREFIXES = { GHTK: 'S100200', GHN: 'GYN7K' };
type SampleCourier = keyof typeof TRACKING_PREFIXES;

function assignCourier(builder: SampleBuilder, orders: Order[], courier: SampleCourier): void {
  for (const { id: orderId, code } of orders) {
    const trackingNumber = TRACKING_PREFIXES[courier] + getOrderNumber(code);
    builder.runCommand(72, setCourier, { orderId, courier });
    builder.runCommand(72, setTrackingNumbers, [{ orderId, trackingNumber }]);
  }
}

/** Gives couriers to the latest chat orders. The newest completed order stays without one. */
export function addCourierSamples(builder: SampleBuilder): void {
  const listChatOrders = (status: OrderStatus): Order[] =>
    listOrders(builder.ledger.orders).filter(
      (order) => order.status === status && !['shopee', 'tiktok'].includes(order.channel),
    );
  const completedOrders = listChatOrders('completed').slice(1);
  assignCourier(builder, listChatOrders('shipping'), 'GHTK');
  assignCourier(builder, completedOrders.slice(0, 4), 'GHTK');
  assignCourier(builder, completedOrders.slice(4, 6), 'GHN');

  const paidOrders = completedOrders.slice(6, 9);
  const { codTotal, customerShippingTotal } = calculateSettledTotals(paidOrders);
  assignCourier(builder, paidOrders, 'GHTK');
  builder.runCommand(48, receiveCod, {
    courier: 'GHTK',
    orderIds: paidOrders.map(({ id }) => id),
    amount: codTotal - customerShippingTotal - 9_000,
  });

  const refusedOrders = listChatOrders('cancelled').slice(0, 1);
  assignCourier(builder, refusedOrders, 'GHTK');
  for (const { id: orderId } of refusedOrders) {
    builder.runCommand(24, updateCancellation, { orderId, reason: 'refused', returnFee: 15_000 });
  }
  builder.runCommand(24, updateSettings, { lastCourier: 'GHTK' });
}
