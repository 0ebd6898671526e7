import type { CellObject, WorkSheet } from '@e965/xlsx';

import { getStartOfDay, MILLISECONDS_PER_DAY, type Instant } from '../domain/calendar';
import type { Worksheet, WorksheetCell } from '../domain/Worksheet';
import { loadSheetJs } from './loadSheetJs';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Excel counts days from this one, and holds a time as a fraction of a day. */
const SERIAL_EPOCH = Date.parse(getStartOfDay('1899-12-30'));

/** The cell holds Vietnam's time, whatever the device's zone. */
function createDateCell(instant: Instant, format: string): CellObject {
  return { t: 'n', v: (Date.parse(instant) - SERIAL_EPOCH) / MILLISECONDS_PER_DAY, z: format };
}

function createCell(value: WorksheetCell): CellObject {
  if (typeof value === 'string') return { t: 's', v: value };
  if (typeof value === 'number') return { t: 'n', v: value, z: '#,##0' };
  if ('day' in value) return createDateCell(getStartOfDay(value.day), 'dd/mm/yyyy');
  return createDateCell(value.instant, 'dd/mm/yyyy hh:mm');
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
