import { MAX_SPREADSHEET_ROW_COUNT } from '../limits';
import { formatInteger } from '../money';
import { foldText } from '../search';
import { isSheetBreak } from '../sheetBreak';
import { UserFacingError } from '../UserFacingError';

/** A row of a courier's statement that may describe a parcel. */
export interface StatementRow {
  /** Starts at 1 in each sheet. */
  readonly rowNumber: number;
  readonly cells: readonly string[];
  /** The cells under a COD heading. Empty when the statement has none. */
  readonly codCells: readonly string[];
}

export interface Statement {
  readonly courier: string;
  readonly rows: readonly StatementRow[];
}

/** The cells of a file or of pasted text. */
export type StatementTable = readonly (readonly string[])[];

const COD_HEADING = /^(?!.*\b(?:phi|cuoc|ngay|ma|trang thai|fee|date)\b)\D*\b(?:cod|thu ho)\b\D*$/;
const VALUE_HEADING = /khai gia|gia tri (?:hang|khai|don|bao hiem)|declared/;
const CELL_SEPARATOR = /[\t;|]/;
const AMOUNT_WITH_SPACES = /(?<![\w./])\d{1,3}(?:\s\d{3})+(?![\d.])/g;
const AMOUNT_WITH_COMMAS = /^-?\d{1,3}(?:,\d{3})+\D*$/;

/** A line without a cell separator is split into words. */
function splitLine(line: string): string[] {
  if (CELL_SEPARATOR.test(line)) return line.split(CELL_SEPARATOR);
  return line
    .replace(AMOUNT_WITH_SPACES, (amount) => amount.replace(/\s/g, '.'))
    .split(/[\s:"()]+/)
    .map((word) => word.replace(/[.,]+$/, ''))
    .flatMap((word) => (AMOUNT_WITH_COMMAS.test(word) ? word : word.split(',')));
}

export function splitStatementText(text: string): string[][] {
  const lines = text.split(/\r\n?|\n/);
  if (lines.length > MAX_SPREADSHEET_ROW_COUNT) {
    throw new UserFacingError('cod.statement.tooManyLines', {
      limit: formatInteger(MAX_SPREADSHEET_ROW_COUNT),
    });
  }
  return lines.map(splitLine);
}

/** Pasted prose is split into single words, which stand for no columns and so make no header. */
function isHeader(cells: readonly string[]): boolean {
  return (
    !cells.some((cell) => /\d{3}/.test(cell)) &&
    cells.some((cell) => cell.trim().includes(' ')) &&
    cells.filter((cell) => cell.trim() !== '').length > 1 &&
    cells.some((cell) => COD_HEADING.test(foldText(cell)))
  );
}

/**
 * Drops headers and blank rows. It also drops a declared value beside a COD column: that value
 * often equals the COD amount on a row that pays nothing.
 */
export function readStatementRows(table: StatementTable): StatementRow[] {
  let codColumns: boolean[] = [];
  let valueColumns: boolean[] = [];
  let sheetBreakIndex = -1;
  return table.flatMap((rawCells, index) => {
    if (isSheetBreak(rawCells)) {
      codColumns = [];
      valueColumns = [];
      sheetBreakIndex = index;
      return [];
    }
    if (isHeader(rawCells)) {
      const headings = rawCells.map(foldText);
      codColumns = headings.map((heading) => COD_HEADING.test(heading));
      valueColumns = headings.map((heading) => VALUE_HEADING.test(heading));
      return [];
    }
    const trimmedCells = rawCells.map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));
    const cells = trimmedCells.filter((cell, column) => cell !== '' && !valueColumns[column]);
    const codCells = trimmedCells.filter((_cell, column) => codColumns[column]);
    return cells.length === 0 ? [] : { rowNumber: index - sheetBreakIndex, cells, codCells };
  });
}
