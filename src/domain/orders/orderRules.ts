import { assertMaxLength, createAmountLimitError } from '../assertions';
import {
  MAX_AMOUNT,
  MAX_ORDER_ITEM_COUNT,
  MAX_NAME_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  MAX_QUANTITY,
  MAX_REFERENCE_LENGTH,
  MAX_TEXT_LENGTH,
} from '../limits';
import { formatInteger, formatMoney } from '../money';
import { normalizeText } from '../text';
import { UserFacingError } from '../UserFacingError';
import { calculateOrderTotals, isTotalWithinLimit, type OrderAmounts } from './totals';
import type { Order } from './types';

export function createTotalLimitError(): UserFacingError {
  return new UserFacingError('orders.errors.totalTooLarge', { limit: formatMoney(MAX_AMOUNT) });
}

export function normalizeTrackingNumber(text: string): string {
  const trackingNumber = normalizeText(text);
  assertMaxLength(trackingNumber, MAX_REFERENCE_LENGTH);
  return trackingNumber;
}

/** Checks the rules that span several fields of an order. */
export function findAmountsError(order: OrderAmounts): UserFacingError | null {
  if (order.items.length === 0) return new UserFacingError('orders.errors.noItems');
  if (order.items.length > MAX_ORDER_ITEM_COUNT) {
    return new UserFacingError('orders.errors.tooManyItems', { limit: MAX_ORDER_ITEM_COUNT });
  }
  if (!isTotalWithinLimit(order)) return createTotalLimitError();
  const { total } = calculateOrderTotals(order);
  if (order.prepaid > total) {
    return new UserFacingError('orders.errors.prepaidAboveTotal', { total: formatMoney(total) });
  }
  return null;
}

/** Refuses the typed values that a backup could not hold. */
export function assertFieldLimits(
  order: Pick<
    Order,
    'customerName' | 'phone' | 'address' | 'note' | 'items' | 'discount' | 'shippingFee'
  >,
): void {
  assertMaxLength(order.customerName, MAX_NAME_LENGTH);
  assertMaxLength(order.phone ?? '', MAX_REFERENCE_LENGTH);
  assertMaxLength(order.address, MAX_TEXT_LENGTH);
  assertMaxLength(order.note, MAX_TEXT_LENGTH);
  const amounts = [order.discount, order.shippingFee, ...order.items.map((item) => item.unitPrice)];
  if (Math.max(...amounts) > MAX_AMOUNT) throw createAmountLimitError();
  for (const { productName, quantity } of order.items) {
    if (productName === '') throw new UserFacingError('orders.errors.productRequired');
    assertMaxLength(productName, MAX_PRODUCT_NAME_LENGTH);
    if (quantity < 1 || quantity > MAX_QUANTITY) {
      throw new UserFacingError('orders.errors.quantity', { limit: formatInteger(MAX_QUANTITY) });
    }
  }
}
