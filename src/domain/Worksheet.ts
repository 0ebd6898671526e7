import type { Day, Instant } from './calendar';

/** A string is always written as text and never as a formula. The objects become date cells. */
export type WorksheetCell = string | number | { readonly day: Day } | { readonly instant: Instant };

type WorksheetRow = readonly WorksheetCell[];

export interface Worksheet {
  readonly name: string;
  /** In characters. */
  readonly columnWidths: readonly number[];
  readonly rows: readonly WorksheetRow[];
}
