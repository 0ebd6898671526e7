import { groupBy } from '../lists';
import type { Message } from '../Message';
import { UserFacingError } from '../UserFacingError';
import { assembleOrder } from './assembleOrder';
import { detectDateOrder, type DateOrder } from './cellDates';
import type { ExportFormat } from './formats';
import { readOrderLine, type OrderLine } from './readOrderLine';
import { readTable, type ExportRow } from './readTable';
import type { ExportedOrder, OrderExport, SkippedRow } from './types';

/** Returns the refusal in place of throwing it. Any other error is a defect and propagates. */
function catchRefusal<Result>(read: () => Result): Result | UserFacingError {
  try {
    return read();
  } catch (error) {
    if (error instanceof UserFacingError) return error;
    throw error;
  }
}

/** Returns the order, or all of its rows as skipped: a partial order would have a wrong total. */
function readOrder(
  rows: readonly ExportRow[],
  format: ExportFormat,
  dateOrder: DateOrder,
): ExportedOrder | SkippedRow[] {
  if (rows.some(({ blockIndex }) => blockIndex !== rows[0]?.blockIndex)) {
    return rows.map(({ rowNumber }) => ({
      rowNumber,
      reason: { key: 'orderImport.skip.repeated' },
    }));
  }
  const results = rows.map((row) => catchRefusal(() => readOrderLine(row, format, dateOrder)));
  const invalidRow = rows.find((_row, index) => results[index] instanceof UserFacingError);
  if (invalidRow) {
    const siblingReason: Message = {
      key: 'orderImport.skip.sibling',
      values: {
        rowNumber: invalidRow.rowNumber,
      },
    };
    return rows.map(({ rowNumber }, index) => {
      const result = results[index];
      return {
        rowNumber,
        reason: result instanceof UserFacingError ? result : siblingReason,
      };
    });
  }
  const order = catchRefusal(() =>
    assembleOrder(rows[0] as ExportRow, results as OrderLine[], format.channel),
  );
  if (!(order instanceof UserFacingError)) return order;
  return rows.map(({ rowNumber }) => ({ rowNumber, reason: order }));
}

/** Reads a Shopee or TikTok Shop export. Throws `UserFacingError` when `rows` is neither. */
export function parseOrderExport(rows: readonly (readonly string[])[]): OrderExport {
  const { format, dataRows } = readTable(rows);
  const dateOrder = detectDateOrder(dataRows, format.channel);
  const results = [...groupBy(dataRows, (row) => row.externalId).values()].map((group) =>
    readOrder(group, format, dateOrder),
  );
  return {
    channel: format.channel,
    orders: results.flatMap((result) => (Array.isArray(result) ? [] : [result])),
    skippedRows: results
      .flatMap((result) => (Array.isArray(result) ? result : []))
      .sort((left, right) => left.rowNumber - right.rowNumber),
  };
}
