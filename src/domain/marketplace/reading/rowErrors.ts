import { MAX_REFERENCE_LENGTH } from '../../limits';
import type { Message } from '../../Message';
import { truncateText } from '../../text';
import { UserFacingError } from '../../UserFacingError';
import type { SkippedRow } from '../types';
import { SCIENTIFIC_NOTATION } from './cellNumbers';
import { getCell, type ExportRow, type TableFormat } from './TableFormat';

const MAX_QUOTED_LENGTH = 40;

/** A fault that skips one row. Any other `UserFacingError` refuses the whole file. */
export class RowError extends UserFacingError {}

export function quoteCell<Column extends string>(
  row: ExportRow<Column>,
  column: NoInfer<Column>,
): string {
  return truncateText(getCell(row, column), MAX_QUOTED_LENGTH);
}

export function createCellError<Column extends string>(
  row: ExportRow<Column>,
  format: TableFormat<Column>,
  column: NoInfer<Column>,
): RowError {
  const value = quoteCell(row, column);
  const messageKey = value === '' ? 'orderImport.skip.emptyCell' : 'orderImport.skip.invalidCell';
  return new RowError(messageKey, { column: format.headers[column] ?? '', value });
}

/** False for an empty cell, and for other text such as #REF!. */
export function hasId({ externalId }: ExportRow): boolean {
  return externalId.length <= MAX_REFERENCE_LENGTH && /^[A-Z\d][\w.,+-]*$/.test(externalId);
}

export function assertExternalId(row: ExportRow, format: TableFormat): void {
  const { externalId } = row;
  if (SCIENTIFIC_NOTATION.test(externalId)) {
    throw new RowError('orderImport.skip.roundedId', { value: externalId });
  }
  if (!hasId(row)) throw createCellError(row, format, 'externalId');
}

export type RowResult<Value> = { readonly row: ExportRow } & (
  | { readonly value: Value; readonly reason?: undefined }
  | { readonly value?: undefined; readonly reason: Message }
);

export function catchRowError<Value>(row: ExportRow, readValue: () => Value): RowResult<Value> {
  try {
    return { row, value: readValue() };
  } catch (error) {
    if (error instanceof RowError) return { row, reason: error };
    throw error;
  }
}

export function skipRow({ sheetNumber, rowNumber }: ExportRow, reason: Message): SkippedRow {
  return { sheetNumber, rowNumber, reason };
}

/** Skips every row of an order because of `faultyRow`: a part of it would have a wrong total. */
export function skipWholeOrder(
  results: readonly RowResult<unknown>[],
  faultyRow: ExportRow,
): SkippedRow[] {
  const siblingReason: Message = {
    key: 'orderImport.skip.sibling',
    values: { rowNumber: faultyRow.rowNumber },
  };
  return results.map(({ row, reason }) => skipRow(row, reason ?? siblingReason));
}

export function sortSkippedRows(rows: SkippedRow[]): SkippedRow[] {
  return rows.sort(
    (left, right) => left.sheetNumber - right.sheetNumber || left.rowNumber - right.rowNumber,
  );
}
