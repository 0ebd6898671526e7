import { getDay, type Instant } from '../../calendar';
import { MAX_AMOUNT, MAX_PRODUCT_NAME_LENGTH, MAX_QUANTITY } from '../../limits';
import { Decimal, roundAmount } from '../../money';
import type { OrderStatus } from '../../orders/types';
import { foldText } from '../../search';
import { normalizeText, truncateText } from '../../text';
import { UserFacingError } from '../../UserFacingError';
import { VARIATION_SEPARATOR } from '../platformVersion';
import type { PlatformLine } from '../types';
import { parseCellInstant, type DateOrder } from './cellDates';
import { parseCellNumber } from './cellNumbers';
import type { OrderColumn, OrderFormat, OrderRow } from './orderFormats';
import { assertExternalId, createCellError, quoteCell } from './rowErrors';
import { getCell } from './TableFormat';

/** One product row, with the order-level cells that it repeats. */
export interface OrderLine {
  readonly row: OrderRow;
  readonly line: PlatformLine;
  readonly status: OrderStatus;
  readonly createdAt: Instant;
  readonly completedAt: Instant | null;
  readonly orderDiscount: number;
}

const DEFAULT_VARIATIONS = ['', 'mac dinh', 'default'];
const COMPLETION_COLUMNS = ['completedAt', 'deliveredAt'] as const;

function readNumber(
  row: OrderRow,
  format: OrderFormat,
  column: OrderColumn,
  maximum: number,
): number {
  const text = getCell(row, column);
  const value = text === '' ? 0 : parseCellNumber(text);
  if (value === null || value > maximum) throw createCellError(row, format, column);
  return value;
}

/** Math.round is half-up for the non-negative values that a cell can give. */
function readDiscount(row: OrderRow, format: OrderFormat, column: OrderColumn): number {
  return Math.round(readNumber(row, format, column, MAX_AMOUNT));
}

function readUnitPrice(row: OrderRow, format: OrderFormat): number {
  if (getCell(row, 'unitPrice') === '') throw createCellError(row, format, 'unitPrice');
  const unitPrice = readNumber(row, format, 'unitPrice', MAX_AMOUNT);
  // Đồng has no fractions.
  if (Number.isInteger(unitPrice)) return unitPrice;
  throw new UserFacingError('orderImport.errors.otherCurrency', {
    value: String(unitPrice),
    rowNumber: row.rowNumber,
  });
}

function readProductName(row: OrderRow, format: OrderFormat): string {
  // Truncation removes half an emoji, which can be all that the cell holds.
  const product = truncateText(getCell(row, 'productName'), MAX_PRODUCT_NAME_LENGTH);
  if (product === '') throw createCellError(row, format, 'productName');
  const variation = getCell(row, 'variation');
  const hasVariation = !DEFAULT_VARIATIONS.includes(foldText(variation));
  const productName = hasVariation ? product + VARIATION_SEPARATOR + variation : product;
  return truncateText(normalizeText(productName), MAX_PRODUCT_NAME_LENGTH);
}

function readLine(row: OrderRow, format: OrderFormat, status: OrderStatus): PlatformLine {
  const productName = readProductName(row, format);
  const quantity = readNumber(row, format, 'quantity', MAX_QUANTITY);
  if (!Number.isInteger(quantity) || quantity < 1) throw createCellError(row, format, 'quantity');
  const returnedQuantity =
    status === 'completed' ? readNumber(row, format, 'returnedQuantity', quantity) : 0;
  if (!Number.isInteger(returnedQuantity)) throw createCellError(row, format, 'returnedQuantity');
  const unitPrice = readUnitPrice(row, format);
  const discount = readDiscount(row, format, 'lineDiscount');
  const keptDiscount =
    returnedQuantity === 0
      ? discount
      : roundAmount(new Decimal(discount).times(quantity - returnedQuantity).dividedBy(quantity));
  return {
    productName,
    quantity,
    unitPrice,
    discount,
    returnedQuantity,
    returnedDiscount: discount - keptDiscount,
  };
}

function readInstant(
  row: OrderRow,
  format: OrderFormat,
  column: OrderColumn,
  dateOrder: DateOrder,
): Instant {
  const instant = parseCellInstant(getCell(row, column), dateOrder);
  if (instant === null) throw createCellError(row, format, column);
  return instant;
}

function readCompletedAt(
  row: OrderRow,
  format: OrderFormat,
  createdAt: Instant,
  dateOrder: DateOrder,
): Instant | null {
  const column = COMPLETION_COLUMNS.find((candidate) => getCell(row, candidate) !== '');
  if (column === undefined) return null;
  const completedAt = readInstant(row, format, column, dateOrder);
  // Days are compared, because a date can have lost its time.
  if (completedAt >= createdAt || getDay(completedAt) === getDay(createdAt)) return completedAt;
  // Excel swaps the day and the month of every date that allows it, so no row can be trusted.
  throw new UserFacingError('orderImport.errors.deliveredBeforeCreated', {
    rowNumber: row.rowNumber,
    deliveredAt: quoteCell(row, column),
    createdAt: quoteCell(row, 'createdAt'),
  });
}

/** Throws `RowError` to skip the row, and another `UserFacingError` to refuse the file. */
export function readOrderLine(row: OrderRow, format: OrderFormat, dateOrder: DateOrder): OrderLine {
  assertExternalId(row, format);
  const status = format.findStatus(
    foldText(getCell(row, 'status')),
    foldText(getCell(row, 'substatus')),
  );
  if (status === undefined) throw createCellError(row, format, 'status');
  const line = readLine(row, format, status);
  const createdAt = readInstant(row, format, 'createdAt', dateOrder);
  return {
    row,
    line,
    status,
    createdAt,
    completedAt: status === 'completed' ? readCompletedAt(row, format, createdAt, dateOrder) : null,
    orderDiscount:
      readDiscount(row, format, 'voucher') + readDiscount(row, format, 'bundleDiscount'),
  };
}
