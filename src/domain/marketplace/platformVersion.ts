import { createAmountLimitError } from '../assertions';
import { MAX_AMOUNT, MAX_QUANTITY } from '../limits';
import { formatInteger, Decimal, roundAmount, sumAmounts } from '../money';
import { findAmountsError } from '../orders/orderRules';
import { calculateGoodsValue } from '../orders/totals';
import { ORDER_STATUSES, type OrderStatus } from '../orders/types';
import { compareText } from '../text';
import { UserFacingError } from '../UserFacingError';
import type { NetOrder, PlatformLine, PlatformVersion } from './types';

type Item = NetOrder['items'][number];

/** The platform collects the money and pays the courier. */
export const PLATFORM_SHIPPING = { shippingFee: 0, shippingPaidBy: 'customer' } as const;
export const VARIATION_SEPARATOR = ' - ';

/** Positive when `left` is further along than `right`. */
export function compareStatuses(left: OrderStatus, right: OrderStatus): number {
  return ORDER_STATUSES.indexOf(left) - ORDER_STATUSES.indexOf(right);
}

/** 0 when both have one product and one price. */
export function compareItems(left: Item, right: Item): number {
  return compareText(left.productName, right.productName) || left.unitPrice - right.unitPrice;
}

/** Returns one line for each product and price, sorted, with `combineValues` applied to each amount. */
export function combineLines(
  lines: readonly PlatformLine[],
  combineValues: (left: number, right: number) => number,
): PlatformLine[] {
  const combined: PlatformLine[] = [];
  for (const line of [...lines].sort(compareItems)) {
    const previous = combined.at(-1);
    if (previous === undefined || compareItems(previous, line) !== 0) {
      combined.push(line);
      continue;
    }
    combined[combined.length - 1] = {
      ...line,
      quantity: combineValues(previous.quantity, line.quantity),
      discount: combineValues(previous.discount, line.discount),
      returnedQuantity: combineValues(previous.returnedQuantity, line.returnedQuantity),
      returnedDiscount: combineValues(previous.returnedDiscount, line.returnedDiscount),
    };
  }
  return combined;
}

/** A file without the variation column has "Trà" for the line that another file calls "Trà - 500 g". */
function omitShortenedLines({ lines }: PlatformVersion, other: PlatformVersion): PlatformLine[] {
  const otherOnlyLines = other.lines.filter((line) =>
    lines.every((own) => compareItems(own, line) !== 0),
  );
  return lines.filter(
    ({ productName, unitPrice }) =>
      !otherOnlyLines.some(
        (line) =>
          line.unitPrice === unitPrice &&
          line.productName.startsWith(productName + VARIATION_SEPARATOR),
      ),
  );
}

function getGreater<Text extends string | null>(left: Text, right: Text): Text {
  return (left ?? '') > (right ?? '') ? left : right;
}

/** Every amount only grows, so the order of the files and their repeats have no effect. */
export function mergeVersions(left: PlatformVersion, right: PlatformVersion): PlatformVersion {
  const lead = compareStatuses(left.status, right.status);
  const later = lead > 0 ? left : right;
  return {
    status: later.status,
    lines: combineLines(
      [...omitShortenedLines(left, right), ...omitShortenedLines(right, left)],
      Math.max,
    ),
    orderDiscount: Math.max(left.orderDiscount, right.orderDiscount),
    completedAt: getGreater(left.completedAt, right.completedAt),
    trackingNumber:
      (lead !== 0 && later.trackingNumber) || getGreater(left.trackingNumber, right.trackingNumber),
  };
}

export function hasReturns({ lines }: PlatformVersion): boolean {
  return lines.some((line) => line.returnedQuantity > 0);
}

function sumLines(lines: readonly PlatformLine[]): Pick<NetOrder, 'items' | 'discount'> {
  return {
    items: lines.map(({ productName, quantity, unitPrice }) => ({
      productName,
      quantity,
      unitPrice,
    })),
    discount: sumAmounts(lines, (line) => line.discount),
  };
}

/** Returns the order as it was placed. */
export function ignoreReturns({ status, lines, orderDiscount }: PlatformVersion): NetOrder {
  const { items, discount } = sumLines(lines);
  return { status, items, discount: discount + orderDiscount };
}

/** A full return cancels the order, and a cancelled order keeps its quantities. */
export function subtractReturns(version: PlatformVersion): NetOrder {
  const { status, lines, orderDiscount } = version;
  if (status !== 'completed' || !hasReturns(version)) return ignoreReturns(version);
  const keptLines = lines
    .filter((line) => line.quantity > line.returnedQuantity)
    .map((line) => ({
      ...line,
      quantity: line.quantity - line.returnedQuantity,
      discount: Math.max(line.discount - line.returnedDiscount, 0),
    }));
  if (keptLines.length === 0) return { ...ignoreReturns(version), status: 'cancelled' };

  const kept = sumLines(keptLines);
  const orderedValue = calculateGoodsValue(sumLines(lines));
  const keptShare = Decimal.min(calculateGoodsValue(kept), orderedValue).dividedBy(
    orderedValue || 1,
  );
  return {
    status,
    items: kept.items,
    discount: kept.discount + roundAmount(keptShare.times(orderDiscount)),
  };
}

/** Throws `UserFacingError` when an order could not hold `version`. */
export function assertWithinLimits(version: PlatformVersion): void {
  const { items, discount } = ignoreReturns(version);
  if (discount > MAX_AMOUNT) throw createAmountLimitError();
  if (items.some(({ quantity }) => quantity > MAX_QUANTITY)) {
    throw new UserFacingError('orderImport.skip.quantityTooLarge', {
      limit: formatInteger(MAX_QUANTITY),
    });
  }
  // Without the discount, so that the total stays within the limit after any return.
  const amountsError = findAmountsError({ items, discount: 0, prepaid: 0, ...PLATFORM_SHIPPING });
  if (amountsError) throw amountsError;
}
