import type { CellObject, Range, WorkBook, WorkSheet } from '@e965/xlsx';

import { MAX_SPREADSHEET_ROW_COUNT } from '../domain/limits';
import { formatInteger } from '../domain/money';
import { SHEET_BREAK } from '../domain/sheetBreak';
import { UserFacingError } from '../domain/UserFacingError';
import { loadSheetJs, type SheetJs } from './loadSheetJs';
import { assertCompleteCsv, assertSpreadsheetSize, assertUnzippedSize } from './spreadsheetChecks';

const MAX_COLUMN_COUNT = 200;
/** Rows read past the limit, so that blank rows at the limit cannot hide data after them. */
const LOOKAHEAD_ROW_COUNT = 100;

/** An .xlsx file is a ZIP archive, which starts with "PK". */
function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 0x03;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserFacingError('orderImport.errors.notUtf8');
  }
}

function readWorkbook(sheetJs: SheetJs, content: Uint8Array | string): WorkBook {
  try {
    if (typeof content !== 'string') assertUnzippedSize(content);
    return sheetJs.read(content, {
      type: typeof content === 'string' ? 'string' : 'array',
      // TikTok Shop declares a dimension that is smaller than its data.
      nodim: true,
      dense: true,
      // Keeps CSV cells as text, so that an 18-digit id is not rounded.
      raw: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
      sheetRows: MAX_SPREADSHEET_ROW_COUNT + LOOKAHEAD_ROW_COUNT,
    });
  } catch (error) {
    throw error instanceof UserFacingError
      ? error
      : new UserFacingError('orderImport.errors.damaged');
  }
}

function formatCell({ SSF }: SheetJs, cell: CellObject | undefined, date1904: boolean): string {
  const value = cell?.v;
  if (typeof value !== 'number') return String(value ?? '');
  if (cell?.z && SSF.is_date(cell.z)) return SSF.format('yyyy-mm-dd hh:mm:ss', value, { date1904 });
  // A spreadsheet keeps 15 digits. The exponent shows that a longer number has lost some.
  if (Math.abs(value) >= 1e15) return value.toExponential();
  // Six decimals keep the seconds of an unformatted date, and never read as a group of thousands.
  return Number.isInteger(value) ? String(value) : value.toFixed(6);
}

/** Only the top cell of a merge holds its value, as when an order's id spans the order's rows. */
function fillMergedCells(rows: string[][], merges: readonly Range[]): void {
  // Overlapping merges are invalid, and would otherwise cost time without bound.
  let remainingCellCount = rows.length * MAX_COLUMN_COUNT;
  for (const { s: start, e: end } of merges) {
    const value = start.c === end.c ? rows[start.r]?.[start.c] : undefined;
    if (!value) continue;
    for (const cells of rows.slice(start.r + 1, end.r + 1)) {
      if (--remainingCellCount < 0) throw new UserFacingError('orderImport.errors.damaged');
      while (cells.length < start.c) cells.push('');
      cells[start.c] = value;
    }
  }
}

function readSheet(sheetJs: SheetJs, sheet: WorkSheet | undefined, date1904: boolean): string[][] {
  const rows = Array.from(sheet?.['!data'] ?? [], (cells: CellObject[] | undefined) =>
    Array.from(cells?.slice(0, MAX_COLUMN_COUNT) ?? [], (cell) =>
      formatCell(sheetJs, cell, date1904),
    ),
  );
  if (rows.slice(MAX_SPREADSHEET_ROW_COUNT).some((cells) => cells.join('').trim() !== '')) {
    const limit = formatInteger(MAX_SPREADSHEET_ROW_COUNT);
    throw new UserFacingError('orderImport.errors.tooManyRows', { limit });
  }
  fillMergedCells(rows, sheet?.['!merges'] ?? []);
  return rows.slice(0, MAX_SPREADSHEET_ROW_COUNT);
}

/** Returns every sheet of an .xlsx or .csv file as text, with a `SHEET_BREAK` row between two. */
export async function readSpreadsheetRows(bytes: Uint8Array): Promise<string[][]> {
  assertSpreadsheetSize(bytes.length);
  const content = isZip(bytes) ? bytes : decodeUtf8(bytes);
  const sheetJs = await loadSheetJs();
  const { SheetNames, Sheets, Workbook } = readWorkbook(sheetJs, content);
  const date1904 = Workbook?.WBProps?.date1904 === true;
  const rows = SheetNames.flatMap((name, index) => [
    ...(index > 0 ? [[SHEET_BREAK]] : []),
    ...readSheet(sheetJs, Sheets[name], date1904),
  ]);
  if (typeof content === 'string') {
    assertCompleteCsv(
      content,
      rows.reduce((width, cells) => Math.max(width, cells.length), 0),
    );
  }
  return rows;
}
