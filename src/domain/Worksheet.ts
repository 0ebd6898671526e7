/** A string is always written as text and never as a formula. */
type WorksheetRow = readonly (string | number)[];

export interface Worksheet {
  readonly name: string;
  /** In characters. */
  readonly columnWidths: readonly number[];
  readonly rows: readonly WorksheetRow[];
}
