import { parseIncomeExport } from './parseIncomeExport';
import { parseOrderExport } from './parseOrderExport';
import { findTables } from './reading/findTables';
import { INCOME_FORMATS } from './reading/incomeFormats';
import { ORDER_FORMATS } from './reading/orderFormats';
import type { Rows } from './reading/TableFormat';
import type { PlatformExport } from './types';

/** Reads an order export, an income export, or a workbook that holds both. */
export function parsePlatformFile(rows: Rows): PlatformExport[] {
  if (findTables(rows, INCOME_FORMATS).length === 0) return [parseOrderExport(rows)];
  const hasOrders = findTables(rows, ORDER_FORMATS).length > 0;
  return [...(hasOrders ? [parseOrderExport(rows)] : []), parseIncomeExport(rows)];
}
