import { memoizeByReference } from '../../memoizeByReference';
import { foldText } from '../../search';
import { UserFacingError } from '../../UserFacingError';
import { INCOME_FORMATS } from './incomeFormats';
import { ORDER_FORMATS } from './orderFormats';
import type { TableFormat } from './TableFormat';

export interface Header {
  readonly format: TableFormat;
  readonly columnIndexes: Partial<Record<string, number>>;
  readonly foundCount: number;
  readonly missingColumns: readonly string[];
}

const FORMATS: readonly TableFormat[] = [...ORDER_FORMATS, ...INCOME_FORMATS];
/** With fewer required columns than this, a row above a table belongs to a title or a summary. */
const MIN_FOUND_COUNT = 4;
/** Inside a table the threshold is lower: the rows below would be read under the wrong columns. */
const MIN_FOUND_COUNT_IN_TABLE = 2;

function foldHeader(text: string): string {
  return foldText(text).replace(/[\s*]/g, '');
}

const listFoldedHeaders = memoizeByReference((format: TableFormat) =>
  Object.entries(format.headers).map(
    ([column, header]) => [column, foldHeader(header ?? '')] as const,
  ),
);

function matchFormat(foldedCells: readonly string[], format: TableFormat): Header {
  const columnIndexes: Header['columnIndexes'] = {};
  for (const [column, header] of listFoldedHeaders(format)) {
    const index = foldedCells.indexOf(header);
    if (index >= 0) columnIndexes[column] = index;
  }
  const missingColumns = format.requiredColumns.filter((column) => !(column in columnIndexes));
  const foundCount = format.requiredColumns.length - missingColumns.length;
  return { format, columnIndexes, foundCount, missingColumns };
}

function assertReadable(header: Header, foldedCells: readonly string[]): void {
  const { format, columnIndexes, missingColumns } = header;
  if (missingColumns.length > 0) {
    const columns = missingColumns.map((column) => `“${format.headers[column]}”`).join(', ');
    throw new UserFacingError('orderImport.errors.missingColumns', { columns });
  }
  const isRepeated = (index = 0): boolean =>
    foldedCells.includes(foldedCells[index] ?? '', index + 1);
  if (format.requiredColumns.every((column) => isRepeated(columnIndexes[column]))) {
    throw new UserFacingError('orderImport.errors.sideBySide');
  }
}

/** Returns undefined when `cells` is no header. Throws `UserFacingError` for an incomplete one. */
export function matchHeader(cells: readonly string[], isInTable: boolean): Header | undefined {
  const foldedCells = cells.map(foldHeader);
  const header = FORMATS.map((format) => matchFormat(foldedCells, format)).reduce((best, next) =>
    next.foundCount > best.foundCount ? next : best,
  );
  if (header.foundCount < (isInTable ? MIN_FOUND_COUNT_IN_TABLE : MIN_FOUND_COUNT))
    return undefined;
  assertReadable(header, foldedCells);
  return header;
}
