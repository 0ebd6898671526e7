/** The row between two sheets of a workbook. To a reader that trims its cells it is a blank row. */
export const SHEET_BREAK = '\f';

export function isSheetBreak(cells: readonly string[]): boolean {
  return cells.length === 1 && cells[0] === SHEET_BREAK;
}
