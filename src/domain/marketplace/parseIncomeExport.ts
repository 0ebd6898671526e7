import { createAmountLimitError } from '../assertions';
import { MAX_AMOUNT } from '../limits';
import { groupBy } from '../lists';
import { foldText } from '../search';
import { UserFacingError } from '../UserFacingError';
import { selectMoreCompletePayout, getPayoutKey, sumPayouts } from './payouts/payoutAmounts';
import { detectDateOrder } from './reading/cellDates';
import { assertUnroundedIds, requireChannel } from './reading/fileChecks';
import { findTables } from './reading/findTables';
import { INCOME_FORMATS, type IncomeFormat, type IncomeRow } from './reading/incomeFormats';
import { readPayoutRow } from './reading/readPayoutRow';
import {
  catchRowError,
  createCellError,
  quoteCell,
  skipRow,
  skipWholeOrder,
  sortSkippedRows,
} from './reading/rowErrors';
import { getCell, type Rows, type Table } from './reading/TableFormat';
import type { ExportedPayout, IncomeExport, SkippedRow } from './types';

const ORDER_ROW_TYPES = ['order', 'don hang'];
/** A row of this type repeats the amounts of its order's row. */
const PRODUCT_ROW_TYPE = 'sku';

type TableContent = Omit<IncomeExport, 'channel'>;

function getRowType(row: IncomeRow): string {
  return foldText(getCell(row, 'rowType'));
}

function addUpRows(rows: readonly ExportedPayout[]): ExportedPayout {
  const payout = rows[0] as ExportedPayout;
  if (rows.length === 1) return payout;
  const amounts = sumPayouts(rows);
  if (Object.values(amounts).some((amount) => Math.abs(amount) > MAX_AMOUNT))
    throw createAmountLimitError();
  return { ...payout, ...amounts, rowCount: rows.length };
}

/** Two equal rows add up, but several orders paid twice are two exports under one header. */
function assertNoOverlap(rows: readonly ExportedPayout[]): void {
  const paidRows = rows.filter(({ amount }) => amount > 0);
  const repeats = groupBy(paidRows, (row) => `${getPayoutKey(row)}/${row.amount}`);
  if ([...repeats.values()].filter((group) => group.length > 1).length > 1) {
    throw new UserFacingError('orderImport.errors.repeatedPayouts');
  }
}

function skipOtherRow(row: IncomeRow, format: IncomeFormat): SkippedRow {
  const value = quoteCell(row, 'rowType');
  if (value === '') return skipRow(row, createCellError(row, format, 'rowType'));
  return skipRow(row, { key: 'orderImport.skip.otherRowType', values: { value } });
}

function readTable({ format, rows }: Table<IncomeFormat>): TableContent {
  const orderRows = rows.filter((row) => ORDER_ROW_TYPES.includes(getRowType(row)));
  assertUnroundedIds(orderRows);
  const dateOrder = detectDateOrder(rows, format);
  const resultsById = groupBy(
    orderRows.map((row) => catchRowError(row, () => readPayoutRow(row, format, dateOrder))),
    ({ row }) => row.externalId,
  );
  const skippedRows = rows.flatMap((row) => {
    const rowType = getRowType(row);
    const isCounted =
      ORDER_ROW_TYPES.includes(rowType) ||
      (rowType === PRODUCT_ROW_TYPE && resultsById.has(row.externalId));
    return isCounted ? [] : [skipOtherRow(row, format)];
  });
  const payoutRows: ExportedPayout[] = [];
  resultsById.forEach((results) => {
    const faultyRow = results.find(({ reason }) => reason)?.row;
    if (faultyRow) skipWholeOrder(results, faultyRow).forEach((row) => skippedRows.push(row));
    else results.forEach(({ value }) => payoutRows.push(value as ExportedPayout));
  });
  assertNoOverlap(payoutRows);
  return { payouts: [...groupBy(payoutRows, getPayoutKey).values()].map(addUpRows), skippedRows };
}

/** Reads a Shopee or TikTok Shop income export. Throws `UserFacingError` when `rows` is neither. */
export function parseIncomeExport(rows: Rows): IncomeExport {
  const tables = findTables(rows, INCOME_FORMATS);
  const channel = requireChannel(tables);
  const contents = tables.map(readTable);
  // Each table is one export, and two exports can hold the same payout.
  const repeats = groupBy(
    contents.flatMap(({ payouts }) => payouts),
    getPayoutKey,
  );
  return {
    channel,
    payouts: [...repeats.values()].map((payouts) => payouts.reduce(selectMoreCompletePayout)),
    skippedRows: sortSkippedRows(contents.flatMap(({ skippedRows }) => skippedRows)),
  };
}
