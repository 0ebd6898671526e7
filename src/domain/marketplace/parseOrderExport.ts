import { groupBy } from '../lists';
import { UserFacingError } from '../UserFacingError';
import { assembleOrder } from './reading/assembleOrder';
import { detectDateOrder } from './reading/cellDates';
import { assertUnroundedIds, requireChannel } from './reading/fileChecks';
import { findOrphanRows } from './reading/findOrphanRows';
import { assertNoUnattributedRow, findTables } from './reading/findTables';
import { ORDER_FORMATS, type OrderFormat } from './reading/orderFormats';
import { readOrderLine, type OrderLine } from './reading/readOrderLine';
import {
  catchRowError,
  skipRow,
  skipWholeOrder,
  sortSkippedRows,
  type RowResult,
} from './reading/rowErrors';
import type { Rows, Table } from './reading/TableFormat';
import type { ExportedOrder, OrderExport, SkippedRow } from './types';

/** In đồng only a gift costs less. */
const MIN_EXPECTED_PRICE = 1_000;
/** One price from this amount up shows that the smaller ones are gifts. */
const MIN_CERTAIN_PRICE = 10_000;

function assertPricesInDong(results: readonly RowResult<OrderLine>[]): void {
  const pricedLines = results.flatMap(({ value }) => (value?.line.unitPrice ? [value] : []));
  if (pricedLines.some(({ line }) => line.unitPrice >= MIN_CERTAIN_PRICE)) return;
  const lowPriceLines = pricedLines.filter(({ line }) => line.unitPrice < MIN_EXPECTED_PRICE);
  const [first] = lowPriceLines;
  if (first && lowPriceLines.length > pricedLines.length / 2) {
    throw new UserFacingError('orderImport.errors.otherCurrency', {
      value: first.line.unitPrice,
      rowNumber: first.row.rowNumber,
    });
  }
}

function readTable({ format, rows }: Table<OrderFormat>): RowResult<OrderLine>[] {
  assertUnroundedIds(rows);
  const dateOrder = detectDateOrder(rows, format);
  const results = rows.map((row) =>
    catchRowError(row, () => readOrderLine(row, format, dateOrder)),
  );
  assertPricesInDong(results);
  return results;
}

/** Reads a Shopee or TikTok Shop order export. Throws `UserFacingError` when `rows` is neither. */
export function parseOrderExport(rows: Rows): OrderExport {
  const tables = findTables(rows, ORDER_FORMATS);
  const channel = requireChannel(tables);
  assertNoUnattributedRow(rows);
  const orphansById = new Map(tables.flatMap((table) => [...findOrphanRows(table.rows)]));
  const orders: ExportedOrder[] = [];
  const skippedRows: SkippedRow[][] = [];

  groupBy(tables.flatMap(readTable), ({ row }) => row.externalId).forEach((results, externalId) => {
    const faultyRow = results.find(({ reason }) => reason)?.row ?? orphansById.get(externalId);
    if (faultyRow) {
      skippedRows.push(skipWholeOrder(results, faultyRow));
      return;
    }
    try {
      orders.push(
        assembleOrder(
          results.map(({ value }) => value as OrderLine),
          channel,
        ),
      );
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      skippedRows.push(results.map(({ row }) => skipRow(row, error)));
    }
  });
  return { channel, orders, skippedRows: sortSkippedRows(skippedRows.flat()) };
}
