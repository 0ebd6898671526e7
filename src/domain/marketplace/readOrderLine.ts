import type { Instant } from '../calendar';
import { MAX_AMOUNT, MAX_PRODUCT_NAME_LENGTH, MAX_QUANTITY, MAX_REFERENCE_LENGTH } from '../limits';
import { Decimal, parseAmount } from '../money';
import type { OrderStatus } from '../orders/types';
import { foldText } from '../search';
import { normalizeText, truncateText } from '../text';
import { UserFacingError } from '../UserFacingError';
import { parseCellInstant, type DateOrder } from './cellDates';
import type { Column, ExportFormat } from './formats';
import type { ExportRow } from './readTable';

/** One product row, with the order-level cells that it repeats. */
export interface OrderLine {
  readonly status: OrderStatus;
  readonly createdAt: Instant;
  readonly completedAt: Instant;
  readonly productName: string;
  readonly quantity: number;
  readonly returnedQuantity: number;
  readonly unitPrice: number;
  readonly lineDiscount: number;
  readonly orderDiscount: number;
}

export const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?e\+?\d{1,2}$/i;
/** Exactly three digits after the separator are thousands, so they are left to `parseAmount`. */
const DECIMAL_NUMBER = /^\d+(?:[.,](?:\d\d?|\d{4,}))?$/;
const DEFAULT_VARIATIONS = ['', 'mac dinh', 'default'];
const MAX_QUOTED_LENGTH = 40;

function parseCellNumber(text: string): number | null {
  if (/^\d+(?:\.00)?$/.test(text)) return Number(text);
  if (!DECIMAL_NUMBER.test(text) && !SCIENTIFIC_NOTATION.test(text)) return parseAmount(text);
  return new Decimal(text.replace(',', '.')).toNumber();
}

/** Throws `UserFacingError` with the reason to skip the row. */
export function readOrderLine(
  row: ExportRow,
  format: ExportFormat,
  dateOrder: DateOrder,
): OrderLine {
  function createCellError(column: Column): UserFacingError {
    const value = truncateText(row.getCell(column), MAX_QUOTED_LENGTH);
    const messageKey = value === '' ? 'orderImport.skip.emptyCell' : 'orderImport.skip.invalidCell';
    return new UserFacingError(messageKey, { column: format.headers[column] ?? '', value });
  }

  function readNumber(column: Column, maximum: number, valueWhenEmpty: number | null): number {
    const text = row.getCell(column);
    const value = text === '' ? valueWhenEmpty : parseCellNumber(text);
    if (value === null || value > maximum) throw createCellError(column);
    return value;
  }

  // Math.round is half-up for the non-negative values that a cell can give.
  const readMoney = (column: Column, valueWhenEmpty: number | null): number =>
    Math.round(readNumber(column, MAX_AMOUNT, valueWhenEmpty));

  function readInstant(column: Column): Instant {
    const instant = parseCellInstant(row.getCell(column), dateOrder);
    if (instant === null) throw createCellError(column);
    return instant;
  }

  const { externalId } = row;
  if (SCIENTIFIC_NOTATION.test(externalId)) {
    throw new UserFacingError('orderImport.skip.roundedId', { value: externalId });
  }
  if (externalId === '' || externalId.length > MAX_REFERENCE_LENGTH)
    throw createCellError('externalId');

  const status = format.findStatus(
    foldText(row.getCell('status')),
    foldText(row.getCell('substatus')),
  );
  if (status === undefined) throw createCellError('status');

  const product = row.getCell('productName');
  if (product === '') throw createCellError('productName');
  const variation = row.getCell('variation');
  const hasVariation = !DEFAULT_VARIATIONS.includes(foldText(variation));
  const productName = normalizeText(hasVariation ? `${product} - ${variation}` : product);

  const quantity = readNumber('quantity', MAX_QUANTITY, null);
  if (!Number.isInteger(quantity) || quantity < 1) throw createCellError('quantity');
  const returnedQuantity = status === 'completed' ? readNumber('returnedQuantity', quantity, 0) : 0;
  if (!Number.isInteger(returnedQuantity)) throw createCellError('returnedQuantity');

  const createdAt = readInstant('createdAt');
  const completionColumn = (['completedAt', 'deliveredAt'] as const).find(
    (column) => status === 'completed' && row.getCell(column) !== '',
  );
  return {
    status,
    createdAt,
    completedAt: completionColumn ? readInstant(completionColumn) : createdAt,
    productName: truncateText(productName, MAX_PRODUCT_NAME_LENGTH),
    quantity,
    returnedQuantity,
    unitPrice: readMoney('unitPrice', null),
    lineDiscount: readMoney('lineDiscount', 0),
    orderDiscount: readMoney('orderDiscount', 0),
  };
}
