import type { CollectionDefinition } from '../ledger/CollectionDefinition';
import {
  allowAbsent,
  allowNull,
  isAmount,
  isBoolean,
  isInstant,
  isName,
  isPhone,
  isPositiveAmount,
  isReference,
  isText,
  requireInteger,
  requireOneOf,
  requirePattern,
  requireText,
  type FieldRules,
} from '../ledger/fieldRules';
import { MAX_PRODUCT_NAME_LENGTH, MAX_QUANTITY } from '../limits';
import { MARKETPLACE_ORDER_FIELDS } from '../marketplace/orderFields';
import { getOrderNumber, ORDER_CODE_PATTERN } from './orderCode';
import { findAmountsError } from './orderRules';
import {
  CANCEL_REASONS,
  CHANNELS,
  ORDER_STATUSES,
  SHIPPING_PAYERS,
  type Order,
  type OrderItem,
  type StatusChange,
} from './types';

/** Keeps one order below the size of a value that Android can read. */
export const MAX_STATUS_CHANGE_COUNT = 5_000;

const isOrderStatus = requireOneOf(ORDER_STATUSES);

export const ORDER_ITEM_FIELDS: FieldRules<OrderItem> = {
  id: isReference,
  // Format 1 could import an empty name. Commands still refuse one.
  productName: requireText(MAX_PRODUCT_NAME_LENGTH),
  quantity: requireInteger(1, MAX_QUANTITY),
  unitPrice: isAmount,
};

export const STATUS_CHANGE_FIELDS: FieldRules<StatusChange> = {
  id: isReference,
  from: allowNull(isOrderStatus),
  to: isOrderStatus,
  at: isInstant,
};

export const ORDERS: CollectionDefinition<Order, 'codReceipts', 'items' | 'statusChanges'> = {
  fields: {
    id: isReference,
    code: requirePattern(ORDER_CODE_PATTERN),
    channel: requireOneOf(CHANNELS),
    customerName: isName,
    phone: isPhone,
    address: isText,
    discount: isAmount,
    shippingFee: isAmount,
    shippingPaidBy: requireOneOf(SHIPPING_PAYERS),
    prepaid: isAmount,
    note: isText,
    status: isOrderStatus,
    completedAt: allowNull(isInstant),
    createdAt: isInstant,
    updatedAt: isInstant,
    ...MARKETPLACE_ORDER_FIELDS,
    courier: allowAbsent(isName),
    trackingNumber: allowAbsent(isReference),
    isCompletedAtCorrected: allowAbsent(isBoolean),
    previousCompletedAt: allowAbsent(isInstant),
    cancelReason: allowAbsent(requireOneOf(CANCEL_REASONS)),
    returnFee: allowAbsent(isPositiveAmount),
    codReceiptId: allowAbsent(isReference),
  },
  references: { codReceiptId: 'codReceipts' },
  sumAmounts: ({ discount, shippingFee, prepaid, returnFee = 0 }) =>
    discount + shippingFee + prepaid + returnFee,
  // The month in UTC, which needs no date arithmetic.
  getGroupKey: ({ createdAt }) => createdAt.slice(0, 7),
  listUniqueKeys: ({ code, channel, externalId }) => [
    String(getOrderNumber(code)),
    ...(externalId === undefined ? [] : [`${channel}/${externalId}`]),
  ],
  findFault(order) {
    if (order.statusChanges.length > MAX_STATUS_CHANGE_COUNT) {
      return { key: 'backup.recordFaults.tooManyStatusChanges' };
    }
    if ((order.status === 'completed') !== (order.completedAt !== null)) {
      return { key: 'backup.recordFaults.completedAt' };
    }
    return findAmountsError(order) ?? undefined;
  },
};
