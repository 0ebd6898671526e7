import { getDay } from '../../../src/domain/calendar';
import { setCourier } from '../../../src/domain/couriers/shippingCommands';
import { setDueDay } from '../../../src/domain/debts/customerCommands';
import { listRecords } from '../../../src/domain/ledger/records';
import { listOrders } from '../../../src/domain/orders/lookup';
import { changeOrderStatuses } from '../../../src/domain/orders/orderCommands';
import { recordOrderAsDebt } from '../../../src/domain/orders/recordOrderAsDebt';
import type { SampleBuilder } from '../SampleBuilder';

function completeOrder(builder: SampleBuilder, hoursAgo: number, code: string): string {
  const orderId = listOrders(builder.ledger.orders).find((order) => order.code === code)
    ?.id as string;
  builder.runCommand(hoursAgo, setCourier, { orderId, courier: null });
  builder.runCommand(hoursAgo, changeOrderStatuses, { orderIds: [orderId], status: 'completed' });
  return orderId;
}

/** Completes two of the generated marketplace orders early enough for their payouts. */
export function completeMarketplaceSamples(builder: SampleBuilder): void {
  completeOrder(builder, 170, 'DH0117');
  completeOrder(builder, 122, 'DH0118');
}

/** Hands two orders over in person. One buyer has not paid, and has promised to pay today. */
export function completeChatSamples(builder: SampleBuilder): void {
  const orderId = completeOrder(builder, 60, 'DH0119');
  builder.runCommand(60, recordOrderAsDebt, { orderId, customerId: null, note: 'Đơn DH0119' });
  const customerId = listRecords(builder.ledger.customers).at(-1)?.id as string;
  builder.runCommand(59, setDueDay, { customerId, dueDay: getDay(builder.now) });
  completeOrder(builder, 28, 'DH0120');
}
