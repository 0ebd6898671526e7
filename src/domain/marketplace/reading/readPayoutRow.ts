import { getDay } from '../../calendar';
import { MAX_AMOUNT } from '../../limits';
import { UserFacingError } from '../../UserFacingError';
import type { ExportedPayout } from '../types';
import { parseCellInstant, type DateOrder } from './cellDates';
import { negateAmount, parseSignedCellNumber } from './cellNumbers';
import type { IncomeColumn, IncomeFormat, IncomeRow } from './incomeFormats';
import { assertExternalId, createCellError, quoteCell } from './rowErrors';
import { getCell, getRawCell } from './TableFormat';

const DONG_SYMBOLS = /^(?:vn[dđ]|[₫đ]|)$/i;

function createCurrencyError(row: IncomeRow, column: IncomeColumn): UserFacingError {
  return new UserFacingError('orderImport.errors.otherCurrency', {
    value: quoteCell(row, column),
    rowNumber: row.rowNumber,
  });
}

/** Throws `RowError` to skip the row, and another `UserFacingError` to refuse the file. */
export function readPayoutRow(
  row: IncomeRow,
  format: IncomeFormat,
  dateOrder: DateOrder,
): ExportedPayout {
  function readAmount(column: IncomeColumn): number {
    const text = getCell(row, column);
    const amount = text === '' ? 0 : parseSignedCellNumber(text);
    if (amount === null || Math.abs(amount) > MAX_AMOUNT)
      throw createCellError(row, format, column);
    // Đồng has no fractions.
    if (!Number.isInteger(amount)) throw createCurrencyError(row, column);
    return amount;
  }

  if (!DONG_SYMBOLS.test(getCell(row, 'currency'))) throw createCurrencyError(row, 'currency');
  assertExternalId(row, format);
  const paidAt = parseCellInstant(getCell(row, 'day'), dateOrder);
  if (paidAt === null) throw createCellError(row, format, 'day');
  // A dash is 0, but an empty payout is unknown.
  if (getRawCell(row, 'amount') === '') throw createCellError(row, format, 'amount');
  return {
    externalId: row.externalId,
    day: getDay(paidAt),
    amount: readAmount('amount'),
    // The file has withheld tax as a deduction, and a refund of it as a credit.
    withheldVat: negateAmount(readAmount('withheldVat')),
    withheldPit: negateAmount(readAmount('withheldPit')),
  };
}
