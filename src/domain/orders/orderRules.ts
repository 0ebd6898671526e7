import { MAX_AMOUNT, MAX_ORDER_ITEM_COUNT, MAX_REFERENCE_LENGTH } from '../limits';
import { formatMoney } from '../money';
import { normalizeText } from '../text';
import { UserFacingError } from '../UserFacingError';
import { calculateOrderTotals, isTotalWithinLimit, type OrderAmounts } from './totals';

export function createTotalLimitError(): UserFacingError {
  return new UserFacingError('orders.errors.totalTooLarge', { limit: formatMoney(MAX_AMOUNT) });
}

export function normalizeTrackingNumber(text: string): string {
  const trackingNumber = normalizeText(text);
  if (trackingNumber.length > MAX_REFERENCE_LENGTH) {
    throw new UserFacingError('common.validation.tooLong', { maxLength: MAX_REFERENCE_LENGTH });
  }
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
