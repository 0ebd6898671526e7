import { putRecord } from '../ledger/changes';
import { putSettings } from '../ledger/settings';
import type { CommandContext, Ledger, LedgerChange } from '../ledger/types';
import { requireOrder, transitionOrder } from '../orders/orderCommands';
import { assertNotSettled } from '../orders/orderLocks';
import { normalizeTrackingNumber } from '../orders/orderRules';
import type { Order } from '../orders/types';
import { normalizeCourier } from './courierNames';

/** Null means that the shop delivers the order itself. */
export type CourierChoice = string | null;

/** A platform delivers an imported order with its own courier, so the order takes none. */
function assignCourier(
  ledger: Ledger,
  { courier: previousCourier, ...order }: Order,
  courier: CourierChoice,
): Order {
  if (courier === null || order.externalId !== undefined) return order;
  return { ...order, courier: normalizeCourier(ledger, courier) };
}

function saveLastCourier(ledger: Ledger, courier: string | undefined): LedgerChange[] {
  const { lastCourier, ...settings } = ledger.settings;
  if (courier === lastCourier) return [];
  return [putSettings(courier === undefined ? settings : { ...settings, lastCourier: courier })];
}

/** Ships all of the orders or none, and stores the courier as the default. */
export function shipOrders(
  ledger: Ledger,
  input: { readonly orderIds: readonly string[]; readonly courier: CourierChoice },
  context: CommandContext,
): LedgerChange[] {
  const orders = [...new Set(input.orderIds)].map((orderId) =>
    assignCourier(ledger, transitionOrder(ledger, orderId, 'shipping', context), input.courier),
  );
  const ownOrder = orders.find(({ externalId }) => externalId === undefined);
  return [
    ...orders.map((order) => putRecord('orders', order)),
    ...(ownOrder ? saveLastCourier(ledger, ownOrder.courier) : []),
  ];
}

/** Corrects the courier of an order that has left the shop. */
export function setCourier(
  ledger: Ledger,
  input: { readonly orderId: string; readonly courier: CourierChoice },
  { now }: CommandContext,
): LedgerChange[] {
  const order = requireOrder(ledger, input.orderId);
  assertNotSettled(order);
  return [putRecord('orders', { ...assignCourier(ledger, order, input.courier), updatedAt: now })];
}

/** A blank `trackingNumber` removes the order's. */
export function setTrackingNumbers(
  ledger: Ledger,
  inputs: readonly { readonly orderId: string; readonly trackingNumber: string }[],
  { now }: CommandContext,
): LedgerChange[] {
  return inputs.flatMap((input) => {
    const { trackingNumber: previousNumber = '', ...order } = requireOrder(ledger, input.orderId);
    const trackingNumber = normalizeTrackingNumber(input.trackingNumber);
    if (trackingNumber === previousNumber) return [];
    const fields = trackingNumber === '' ? {} : { trackingNumber };
    return putRecord('orders', { ...order, ...fields, updatedAt: now });
  });
}

export interface CompletionInput {
  readonly orderIds: readonly string[];
  /** When absent, each order keeps its courier. */
  readonly courier?: CourierChoice;
  /** Gives a reopened order its earlier completion time. */
  readonly keepsEarlierDay?: boolean;
}

/** Completes all of the orders or none. */
export function completeOrders(
  ledger: Ledger,
  { orderIds, courier, keepsEarlierDay = false }: CompletionInput,
  context: CommandContext,
): LedgerChange[] {
  return [...new Set(orderIds)].map((orderId) => {
    const { previousCompletedAt } = requireOrder(ledger, orderId);
    const order = transitionOrder(ledger, orderId, 'completed', context);
    return putRecord('orders', {
      ...(courier === undefined ? order : assignCourier(ledger, order, courier)),
      ...(keepsEarlierDay &&
        previousCompletedAt !== undefined && {
          completedAt: previousCompletedAt,
          isCompletedAtCorrected: true,
        }),
    });
  });
}
