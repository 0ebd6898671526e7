import { createAmountLimitError } from '../assertions';
import { MAX_AMOUNT, MAX_NAME_LENGTH, MAX_REFERENCE_LENGTH, MAX_TEXT_LENGTH } from '../limits';
import { Decimal, roundAmount, sumAmounts } from '../money';
import { findAmountsError } from '../orders/orderRules';
import { isValidPhone, normalizePhone } from '../phone';
import { normalizeText, truncateText } from '../text';
import { UserFacingError } from '../UserFacingError';
import { DEFAULT_CUSTOMER_NAMES } from './formats';
import { SCIENTIFIC_NOTATION, type OrderLine } from './readOrderLine';
import type { ExportRow } from './readTable';
import type { ExportedOrder, MarketplaceChannel } from './types';

/** The platform collects the money and pays the courier. */
export const PLATFORM_SHIPPING = { shippingFee: 0, shippingPaidBy: 'customer' } as const;

function subtractReturns(line: OrderLine): OrderLine {
  if (line.returnedQuantity === 0) return line;
  const quantity = line.quantity - line.returnedQuantity;
  const lineDiscount = new Decimal(line.lineDiscount).times(quantity).dividedBy(line.quantity);
  return { ...line, quantity, lineDiscount: roundAmount(lineDiscount) };
}

function readCustomer(
  { getCell }: ExportRow,
  channel: MarketplaceChannel,
): Pick<ExportedOrder, 'customerName' | 'phone' | 'address'> {
  const name = getCell('recipient') || getCell('username') || DEFAULT_CUSTOMER_NAMES[channel];
  const address = [getCell('address'), getCell('province')].filter(Boolean).join(', ');
  return {
    customerName: truncateText(normalizeText(name), MAX_NAME_LENGTH),
    // A masked phone contains asterisks, and so is not valid.
    phone: isValidPhone(getCell('phone')) ? normalizePhone(getCell('phone')) : null,
    address: truncateText(normalizeText(address), MAX_TEXT_LENGTH),
  };
}

/** Combines the lines of one order. Throws `UserFacingError` with the reason to skip it. */
export function assembleOrder(
  firstRow: ExportRow,
  lines: readonly OrderLine[],
  channel: MarketplaceChannel,
): ExportedOrder {
  const { status: fileStatus, createdAt, completedAt } = lines[0] as OrderLine;
  if (lines.some((line) => line.status !== fileStatus)) {
    throw new UserFacingError('orderImport.skip.mixedStatuses');
  }
  const keptLines = lines.map(subtractReturns).filter((line) => line.quantity > 0);
  const isFullyReturned = keptLines.length === 0;
  const status = isFullyReturned ? 'cancelled' : fileStatus;
  const countedLines = isFullyReturned ? lines : keptLines;

  const items = countedLines.map(({ productName, quantity, unitPrice }) => ({
    productName,
    quantity,
    unitPrice,
  }));
  const orderDiscount = lines.find((line) => line.orderDiscount > 0)?.orderDiscount ?? 0;
  const discount = sumAmounts(countedLines, (line) => line.lineDiscount) + orderDiscount;
  if (discount > MAX_AMOUNT) throw createAmountLimitError();
  const amountsError = findAmountsError({ items, discount, prepaid: 0, ...PLATFORM_SHIPPING });
  if (amountsError) throw amountsError;

  // A spreadsheet can round a long tracking number, which is then of no use.
  const trackingNumber = firstRow.getCell('trackingNumber').replace(SCIENTIFIC_NOTATION, '');
  return {
    externalId: firstRow.externalId,
    status,
    items,
    discount,
    createdAt,
    completedAt: status === 'completed' ? completedAt : null,
    ...readCustomer(firstRow, channel),
    trackingNumber: truncateText(trackingNumber, MAX_REFERENCE_LENGTH),
  };
}
