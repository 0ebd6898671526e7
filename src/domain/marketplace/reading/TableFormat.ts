import type { MarketplaceChannel } from '../types';

export type Rows = readonly (readonly string[])[];

/** One platform's export in one language. docs/order-import.md describes each. */
export interface TableFormat<Column extends string = string> {
  readonly channel: MarketplaceChannel;
  readonly headers: { readonly externalId: string } & Partial<Record<Column, string>>;
  readonly requiredColumns: readonly Column[];
  /** True when the platform writes 31/12/2026, and false when it writes the year first. */
  readonly isDayFirst: boolean;
}

export interface ExportRow<Column extends string = string> {
  readonly sheetNumber: number;
  readonly rowNumber: number;
  /** Without a spreadsheet's text markers, and in upper case. */
  readonly externalId: string;
  readonly cells: readonly string[];
  readonly columnIndexes: Partial<Record<Column, number>>;
}

/** A header and the rows under it, up to the next header or the end of the sheet. */
export interface Table<Format extends TableFormat> {
  readonly format: Format;
  readonly rows: ExportRow<Format extends TableFormat<infer Column> ? Column : never>[];
}

/** Trimmed. An absent column gives ''. */
export function getRawCell<Column extends string>(
  { cells, columnIndexes }: Pick<ExportRow<Column>, 'cells' | 'columnIndexes'>,
  column: NoInfer<Column>,
): string {
  const index = columnIndexes[column];
  return index === undefined ? '' : (cells[index] ?? '').trim();
}

/** Like `getRawCell`, but a dash is an empty cell too. */
export function getCell<Column extends string>(
  row: ExportRow<Column>,
  column: NoInfer<Column>,
): string {
  const text = getRawCell(row, column);
  return text === '-' ? '' : text;
}
