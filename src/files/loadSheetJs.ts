export type SheetJs = typeof import('@e965/xlsx');

/** SheetJS is large, so it loads on first use and not at start. */
export function loadSheetJs(): Promise<SheetJs> {
  return import('@e965/xlsx');
}
