import type { CellObject, WorkBook, WorkSheet } from '@e965/xlsx';
import { strFromU8, unzipSync } from 'fflate';

import {
  BYTES_PER_MEGABYTE,
  MAX_SPREADSHEET_BYTES,
  MAX_SPREADSHEET_ROW_COUNT,
  MAX_UNZIPPED_SPREADSHEET_BYTES,
} from '../domain/limits';
import { formatInteger } from '../domain/money';
import { UserFacingError } from '../domain/UserFacingError';
import type { Worksheet } from '../domain/Worksheet';

type SheetJs = typeof import('@e965/xlsx');
type CellRows = (CellObject | undefined)[][];

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const MAX_COLUMN_COUNT = 200;
/** Rows read past the limit, so that blank rows at the limit cannot hide data after them. */
const LOOKAHEAD_ROW_COUNT = 100;

/** SheetJS is large, so it loads on first use and not at start. */
function loadSheetJs(): Promise<SheetJs> {
  return import('@e965/xlsx');
}

export function assertSpreadsheetSize(byteCount: number): void {
  if (byteCount <= MAX_SPREADSHEET_BYTES) return;
  const limit = MAX_SPREADSHEET_BYTES / BYTES_PER_MEGABYTE;
  throw new UserFacingError('orderImport.errors.fileTooLarge', { limit });
}

/** Reads the ZIP directory only: the filter declines to inflate any entry. */
function assertUnzippedSize(bytes: Uint8Array): void {
  let unzippedByteCount = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      unzippedByteCount += originalSize;
      return false;
    },
  });
  if (unzippedByteCount <= MAX_UNZIPPED_SPREADSHEET_BYTES) return;
  const limit = MAX_UNZIPPED_SPREADSHEET_BYTES / BYTES_PER_MEGABYTE;
  throw new UserFacingError('orderImport.errors.unzippedTooLarge', { limit });
}

function readWorkbook(sheetJs: SheetJs, bytes: Uint8Array): WorkBook {
  try {
    // An .xlsx file is a ZIP archive, which starts with "PK". Anything else is read as UTF-8 text.
    const isXlsx = bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 0x03;
    if (isXlsx) assertUnzippedSize(bytes);
    return sheetJs.read(isXlsx ? bytes : strFromU8(bytes), {
      type: isXlsx ? 'array' : 'string',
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
  // Two decimals, because three would read as a group of thousands.
  return Number.isInteger(value) ? String(value) : value.toFixed(2);
}

function getCellRows(sheet: WorkSheet): CellRows {
  return Array.from(sheet['!data'] ?? [], (cells) => cells?.slice(0, MAX_COLUMN_COUNT) ?? []);
}

function countCells(rows: CellRows): number {
  return rows.reduce((count, cells) => count + cells.length, 0);
}

/** Returns the largest sheet of an .xlsx or .csv file as text. Index 0 is the file's row 1. */
export async function readSpreadsheetRows(bytes: Uint8Array): Promise<string[][]> {
  assertSpreadsheetSize(bytes.length);
  const sheetJs = await loadSheetJs();
  const workbook = readWorkbook(sheetJs, bytes);
  const date1904 = workbook.Workbook?.WBProps?.date1904 === true;
  const [cellRows = []] = Object.values(workbook.Sheets)
    .map(getCellRows)
    .sort((left, right) => countCells(right) - countCells(left));
  const rows = cellRows.map((cells) =>
    Array.from(cells, (cell) => formatCell(sheetJs, cell, date1904)),
  );
  if (rows.slice(MAX_SPREADSHEET_ROW_COUNT).some((cells) => cells.join('').trim() !== '')) {
    const limit = formatInteger(MAX_SPREADSHEET_ROW_COUNT);
    throw new UserFacingError('orderImport.errors.tooManyRows', { limit });
  }
  return rows.slice(0, MAX_SPREADSHEET_ROW_COUNT);
}

function createCell(value: string | number): CellObject {
  return typeof value === 'number' ? { t: 'n', v: value, z: '#,##0' } : { t: 's', v: value };
}

export async function writeSpreadsheet(worksheets: readonly Worksheet[]): Promise<Uint8Array> {
  const { utils, write } = await loadSheetJs();
  const workbook = utils.book_new();
  for (const { name, columnWidths, rows } of worksheets) {
    const lastCell = { r: rows.length - 1, c: columnWidths.length - 1 };
    const sheet: WorkSheet = {
      '!data': rows.map((row) => row.map(createCell)),
      '!ref': utils.encode_range({ r: 0, c: 0 }, lastCell),
      '!cols': columnWidths.map((wch) => ({ wch })),
    };
    utils.book_append_sheet(workbook, sheet, name);
  }
  const options = { type: 'array', bookType: 'xlsx', bookSST: true, compression: true } as const;
  return new Uint8Array(write(workbook, options) as ArrayBuffer);
}
