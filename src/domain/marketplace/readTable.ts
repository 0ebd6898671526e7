import { foldText } from '../search';
import { UserFacingError } from '../UserFacingError';
import { EXPORT_FORMATS, REQUIRED_COLUMNS, type Column, type ExportFormat } from './formats';

export interface ExportRow {
  readonly rowNumber: number;
  /** Counts the headers above the row: exports pasted into one sheet each bring their own. */
  readonly blockIndex: number;
  /** Without a spreadsheet's text markers, and in upper case. */
  readonly externalId: string;
  /** Trimmed. An empty cell and an absent column both give ''. */
  readonly getCell: (column: Column) => string;
}

interface Header {
  readonly format: ExportFormat;
  readonly rowIndex: number;
  readonly columnIndexes: Partial<Record<Column, number>>;
  readonly missingHeaders: readonly string[];
}

const MAX_HEADER_ROW_INDEX = 30;
/** With more required columns missing than this, the row is not a header of that format. */
const MAX_MISSING_COLUMN_COUNT = 3;
/** As in '123 and ="123". */
const TEXT_MARKERS = /^'|^=?"|"$/g;
/** A spreadsheet keeps 15 digits of a number, and writes zeros for the rest. */
const ROUNDED_ID = /^\d{15}0{3,}$/;
const DESCRIPTION_PREFIX = 'platform unique order id';

function matchHeader(foldedCells: string[], rowIndex: number, format: ExportFormat): Header {
  const columnIndexes: Header['columnIndexes'] = {};
  for (const [column, header] of Object.entries(format.headers)) {
    const index = foldedCells.indexOf(foldText(header));
    if (index >= 0) columnIndexes[column as Column] = index;
  }
  const missingHeaders = REQUIRED_COLUMNS.filter((column) => !(column in columnIndexes)).map(
    (column) => format.headers[column],
  );
  return { format, rowIndex, columnIndexes, missingHeaders };
}

function findHeader(rows: readonly (readonly string[])[]): Header {
  const header = rows
    .slice(0, MAX_HEADER_ROW_INDEX)
    .flatMap((cells, rowIndex) => {
      const foldedCells = cells.map(foldText);
      return EXPORT_FORMATS.map((format) => matchHeader(foldedCells, rowIndex, format));
    })
    .find(({ missingHeaders }) => missingHeaders.length <= MAX_MISSING_COLUMN_COUNT);
  if (header === undefined) throw new UserFacingError('orderImport.errors.unknownFormat');
  if (header.missingHeaders.length > 0) {
    const columns = header.missingHeaders.map((name) => `“${name}”`).join(', ');
    throw new UserFacingError('orderImport.errors.missingColumns', { columns });
  }
  return header;
}

function cleanCell(cell: string | undefined): string {
  const text = (cell ?? '').trim();
  return text === '-' ? '' : text;
}

/** Detects the platform and returns the data rows, without blank, header and description rows. */
export function readTable(rows: readonly (readonly string[])[]): {
  format: ExportFormat;
  dataRows: ExportRow[];
} {
  const { format, rowIndex, columnIndexes } = findHeader(rows);
  const idHeader = foldText(format.headers.externalId);
  let blockIndex = 0;
  const dataRows = rows.flatMap((cells, index): ExportRow[] => {
    if (index <= rowIndex || cells.every((cell) => cleanCell(cell) === '')) return [];
    const getCell = (column: Column): string => cleanCell(cells[columnIndexes[column] ?? -1]);
    const externalId = getCell('externalId').replace(TEXT_MARKERS, '').trim().toUpperCase();
    const foldedId = foldText(externalId);
    if (foldedId === idHeader) blockIndex++;
    if (foldedId === idHeader || foldedId.startsWith(DESCRIPTION_PREFIX)) return [];
    return [{ rowNumber: index + 1, blockIndex, externalId, getCell }];
  });
  if (dataRows.length > 0 && dataRows.every(({ externalId }) => ROUNDED_ID.test(externalId))) {
    throw new UserFacingError('orderImport.skip.roundedId', {
      value: dataRows[0]?.externalId ?? '',
    });
  }
  return { format, dataRows };
}
