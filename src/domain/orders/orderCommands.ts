import { assertRecordDay } from '../assertions';
import { moveToDay, type Day } from '../calendar';
import { deleteRecord, putRecord } from '../ledger/changes';
import { updateSettings } from '../ledger/settings';
import type { CommandContext, Ledger, LedgerChange } from '../ledger/types';
import { parseOptionalPhone } from '../phone';
import { normalizeText } from '../text';
import { UserFacingError } from '../UserFacingError';
import { MAX_STATUS_CHANGE_COUNT } from './collections';
import { findOrder } from './lookup';
import { formatOrderCode } from './orderCode';
import { assertUnlocked } from './orderLocks';
import { assertFieldLimits, findAmountsError, normalizeTrackingNumber } from './orderRules';
import { listAllowedStatuses, moveOrderToStatus } from './statusTransitions';
import { calculateOrderTotals, type OrderAmounts } from './totals';
import type { Channel, Order, OrderItem, OrderStatus } from './types';

export interface OrderInput extends OrderAmounts {
  readonly channel: Channel;
  readonly customerName: string;
  readonly phone: string;
  readonly address: string;
  readonly note: string;
  /** When absent, an edit keeps the order's. */
  readonly trackingNumber?: string;
  readonly items: readonly Omit<OrderItem, 'id'>[];
}

type OrderFields = Pick<Order, keyof OrderInput>;

export function requireOrder(ledger: Ledger, orderId: string): Order {
  const order = findOrder(ledger, orderId);
  if (order === undefined) throw new UserFacingError('orders.errors.orderMissing');
  return order;
}

function normalizeFields(input: OrderInput, { createId }: CommandContext): OrderFields {
  const customerName = normalizeText(input.customerName);
  if (customerName === '') throw new UserFacingError('common.validation.nameRequired');
  const amountsError = findAmountsError(input);
  if (amountsError) throw amountsError;
  const trackingNumber = normalizeTrackingNumber(input.trackingNumber ?? '');
  const fields = {
    channel: input.channel,
    customerName,
    phone: parseOptionalPhone(input.phone),
    address: normalizeText(input.address),
    discount: input.discount,
    shippingFee: input.shippingFee,
    shippingPaidBy: input.shippingPaidBy,
    prepaid: input.prepaid,
    note: normalizeText(input.note),
    items: input.items.map(({ productName, quantity, unitPrice }) => ({
      id: createId(),
      productName: normalizeText(productName),
      quantity,
      unitPrice,
    })),
    ...(trackingNumber !== '' && { trackingNumber }),
  };
  assertFieldLimits(fields);
  return fields;
}

export function addOrder(
  ledger: Ledger,
  input: OrderInput,
  context: CommandContext,
): LedgerChange[] {
  const { now, createId } = context;
  const { nextOrderNumber } = ledger.settings;
  const order: Order = {
    id: createId(),
    code: formatOrderCode(nextOrderNumber),
    ...normalizeFields(input, context),
    status: 'pending',
    completedAt: null,
    createdAt: now,
    updatedAt: now,
    statusChanges: [{ id: createId(), from: null, to: 'pending', at: now }],
  };
  return [
    putRecord('orders', order),
    ...updateSettings(ledger, { nextOrderNumber: nextOrderNumber + 1 }),
  ];
}

function serializeAmounts(order: OrderAmounts): string {
  const { items, discount, shippingFee, shippingPaidBy, prepaid } = order;
  const lines = items.map(({ quantity, unitPrice }) => [quantity, unitPrice]);
  return JSON.stringify([lines, discount, shippingFee, shippingPaidBy, prepaid]);
}

export function updateOrder(
  ledger: Ledger,
  input: OrderInput & { readonly orderId: string },
  context: CommandContext,
): LedgerChange[] {
  const { trackingNumber, ...previousOrder } = requireOrder(ledger, input.orderId);
  if (serializeAmounts(input) !== serializeAmounts(previousOrder)) {
    assertUnlocked(ledger, previousOrder);
  }
  // The channel is part of an imported order's identity: changing it would allow a duplicate.
  const channel = previousOrder.externalId === undefined ? input.channel : previousOrder.channel;
  const fields = normalizeFields(
    { ...input, channel, trackingNumber: input.trackingNumber ?? trackingNumber },
    context,
  );
  return [putRecord('orders', { ...previousOrder, ...fields, updatedAt: context.now })];
}

/** Returns the order after a status change by the owner, which must be an allowed one. */
export function transitionOrder(
  ledger: Ledger,
  orderId: string,
  status: OrderStatus,
  context: CommandContext,
): Order {
  const order = requireOrder(ledger, orderId);
  if (!listAllowedStatuses([order.status]).includes(status)) {
    throw new UserFacingError('orders.errors.transition', { code: order.code });
  }
  assertUnlocked(ledger, order);
  if (order.statusChanges.length >= MAX_STATUS_CHANGE_COUNT) {
    throw new UserFacingError('backup.recordFaults.tooManyStatusChanges');
  }
  const { courier, ...movedOrder } = moveOrderToStatus(order, status, context);
  return {
    ...movedOrder,
    // A restored order is back in the shop.
    ...(courier !== undefined && status !== 'pending' && { courier }),
    ...(order.completedAt !== null && { previousCompletedAt: order.completedAt }),
  };
}

/** Moves all of the orders or none. */
export function changeOrderStatuses(
  ledger: Ledger,
  input: { readonly orderIds: readonly string[]; readonly status: OrderStatus },
  context: CommandContext,
): LedgerChange[] {
  return [...new Set(input.orderIds)].map((orderId) =>
    putRecord('orders', transitionOrder(ledger, orderId, input.status, context)),
  );
}

export function correctCompletionDay(
  ledger: Ledger,
  input: { readonly orderId: string; readonly day: Day },
  { now }: CommandContext,
): LedgerChange[] {
  const order = requireOrder(ledger, input.orderId);
  if (order.completedAt === null) throw new UserFacingError('orders.errors.notCompleted');
  assertRecordDay(input.day, now);
  const completedAt = moveToDay(order.completedAt, input.day, now);
  return [
    putRecord('orders', { ...order, completedAt, isCompletedAtCorrected: true, updatedAt: now }),
  ];
}

/** Counts the COD amount as prepaid, so that the courier does not collect it again. */
export function markOrderPaid(
  ledger: Ledger,
  orderId: string,
  { now }: CommandContext,
): LedgerChange[] {
  const order = requireOrder(ledger, orderId);
  assertUnlocked(ledger, order);
  const prepaid = calculateOrderTotals(order).total;
  return [putRecord('orders', { ...order, prepaid, updatedAt: now })];
}

export function deleteOrder(ledger: Ledger, orderId: string): LedgerChange[] {
  const order = requireOrder(ledger, orderId);
  if (order.status !== 'cancelled') {
    throw new UserFacingError('orders.errors.notCancelled');
  }
  assertUnlocked(ledger, order);
  return [deleteRecord('orders', order)];
}
