import { memoizeByReference } from '../../memoizeByReference';
import { foldText } from '../../search';
import { isSheetBreak } from '../../sheetBreak';
import { UserFacingError } from '../../UserFacingError';
import { matchHeader, type Header } from './matchHeader';
import { ORDER_FORMATS } from './orderFormats';
import { getRawCell, type ExportRow, type Rows, type Table, type TableFormat } from './TableFormat';

/** Below these rows of a sheet, only a row with few numbers is tried as a header. */
const MAX_TITLE_ROW_COUNT = 30;
const MAX_NUMBER_COUNT_IN_HEADER = 2;
/** As in '123 and ="123". */
const TEXT_MARKERS = /^'|^=?"|"$|^-$/g;
const FORMATTED_NUMBER = /^(\d{1,3}(?:[.,\s]\d{3})+|\d+)(?:[.,]00?)?$/;
const DESCRIPTION_PREFIX = 'PLATFORM UNIQUE ORDER ID';
const PLATFORM_ID = /^\s*(?:\d{6}[A-Z\d]{8}|\d{18})\s*$/;
const TOTAL_LABEL =
  /^(?:tong(?: cong| so| tien)?|cong|(?:grand |sub)?total|sum)(?: ?[:(].*| \d.*)?$/;

/** Two spellings of one id would import its order twice. */
function normalizeId(text: string): string {
  const id = text.replace(TEXT_MARKERS, '').trim().toUpperCase();
  return FORMATTED_NUMBER.exec(id)?.[1]?.replace(/\D/g, '') ?? id;
}

function isBlank(cell: string): boolean {
  return /^\s*-?\s*$/.test(cell);
}

function hasManyNumbers(cells: readonly string[]): boolean {
  let numberCount = 0;
  return cells.some((cell) => /^\s*-?\d/.test(cell) && ++numberCount > MAX_NUMBER_COUNT_IN_HEADER);
}

/** A total has no date, and its id cell is empty or holds the label. */
function isTotalRow(row: ExportRow): boolean {
  if (getRawCell(row, 'createdAt') !== '' || getRawCell(row, 'day') !== '') return false;
  const labels = row.externalId === '' ? row.cells : [row.externalId];
  return labels.some((label) => TOTAL_LABEL.test(foldText(label)));
}

function isOrderRow(cells: readonly string[]): boolean {
  return (
    cells.some((cell) => PLATFORM_ID.test(cell)) &&
    cells.some(
      (cell) =>
        /^\s*\D/.test(cell) &&
        ORDER_FORMATS.some((format) => format.findStatus(foldText(cell), '')),
    )
  );
}

interface Workbook {
  readonly tables: Table<TableFormat>[];
  /** The first row that is under no header and looks like an order's. */
  readonly unattributedRow:
    { readonly sheetNumber: number; readonly rowNumber: number } | undefined;
}

const splitWorkbook = memoizeByReference((rows: Rows): Workbook => {
  const tables: Table<TableFormat>[] = [];
  let unattributedRow: Workbook['unattributedRow'];
  let header: Header | undefined;
  let sheetNumber = 1;
  let rowNumber = 0;
  for (const cells of rows) {
    rowNumber++;
    if (isSheetBreak(cells)) [header, sheetNumber, rowNumber] = [undefined, sheetNumber + 1, 0];
    if (cells.every(isBlank)) continue;

    const canBeHeader = rowNumber <= MAX_TITLE_ROW_COUNT || !hasManyNumbers(cells);
    const nextHeader = canBeHeader ? matchHeader(cells, header !== undefined) : undefined;
    if (nextHeader) {
      header = nextHeader;
      tables.push({ format: header.format, rows: [] });
    } else if (header) {
      const { columnIndexes } = header;
      const externalId = normalizeId(getRawCell({ cells, columnIndexes }, 'externalId'));
      const row = { sheetNumber, rowNumber, externalId, cells, columnIndexes };
      if (!externalId.startsWith(DESCRIPTION_PREFIX) && !isTotalRow(row))
        tables.at(-1)?.rows.push(row);
    } else if (unattributedRow === undefined && isOrderRow(cells)) {
      unattributedRow = { sheetNumber, rowNumber };
    }
  }
  return { tables, unattributedRow };
});

/** Returns the tables in one of `formats`, without blank, description and total rows. */
export function findTables<Format extends TableFormat>(
  rows: Rows,
  formats: readonly Format[],
): Table<Format>[] {
  return splitWorkbook(rows).tables.filter((table): table is Table<Format> =>
    formats.includes(table.format as Format),
  );
}

/** Order rows on a sheet with no known header cannot be read, and must not be dropped. */
export function assertNoUnattributedRow(rows: Rows): void {
  const { unattributedRow } = splitWorkbook(rows);
  if (unattributedRow) throw new UserFacingError('orderImport.errors.strayRow', unattributedRow);
}
