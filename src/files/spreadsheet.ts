import type { CellObject, WorkBook } from '@e965/xlsx';

import { MAX_SPREADSHEET_ROW_COUNT } from '../domain/limits';
import { formatInteger } from '../domain/money';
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

/** Returns each sheet as text, the one with the most cells first. */
function readSheets(sheetJs: SheetJs, workbook: WorkBook): string[][][] {
  const date1904 = workbook.Workbook?.WBProps?.date1904 === true;
  const countCells = (rows: string[][]): number =>
    rows.reduce((count, cells) => count + cells.length, 0);
  return Object.values(workbook.Sheets)
    .map((sheet) =>
      Array.from(sheet['!data'] ?? [], (cells: CellObject[] | undefined) =>
        Array.from(cells?.slice(0, MAX_COLUMN_COUNT) ?? [], (cell) =>
          formatCell(sheetJs, cell, date1904),
        ),
      ),
    )
    .sort((left, right) => countCells(right) - countCells(left));
}

/** Returns the widest row, which in an export is the header. */
function findWidestRow(rows: string[][]): string[] {
  return rows.reduce((widest, cells) => (cells.length > widest.length ? cells : widest), []);
}

/** Returns the largest sheet of an .xlsx or .csv file as text. Index 0 is the file's row 1. */
export async function readSpreadsheetRows(bytes: Uint8Array): Promise<string[][]> {
  assertSpreadsheetSize(bytes.length);
  const content = isZip(bytes) ? bytes : decodeUtf8(bytes);
  const sheetJs = await loadSheetJs();
  const [rows = [], ...otherSheets] = readSheets(sheetJs, readWorkbook(sheetJs, content));

  if (rows.slice(MAX_SPREADSHEET_ROW_COUNT).some((cells) => cells.join('').trim() !== '')) {
    const limit = formatInteger(MAX_SPREADSHEET_ROW_COUNT);
    throw new UserFacingError('orderImport.errors.tooManyRows', { limit });
  }
  const header = findWidestRow(rows);
  if (
    otherSheets.some((sheet) => sheet.length > 1 && findWidestRow(sheet).join() === header.join())
  ) {
    throw new UserFacingError('orderImport.errors.severalSheets');
  }
  if (typeof content === 'string') assertCompleteCsv(content, header.length);
  return rows.slice(0, MAX_SPREADSHEET_ROW_COUNT);
}
