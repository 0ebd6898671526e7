import type { CellObject, WorkSheet } from '@e965/xlsx';

import type { Worksheet } from '../domain/Worksheet';
import { loadSheetJs } from './loadSheetJs';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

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
