import { utils, write } from '@e965/xlsx';

import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { commitImport, createImportPlan } from '../../src/domain/marketplace/importing/importPlan';
import { parseIncomeExport } from '../../src/domain/marketplace/parseIncomeExport';
import { parseOrderExport } from '../../src/domain/marketplace/parseOrderExport';
import { createContext, runCommand } from './records';

const SHOPEE_ROW = {
  'Mã đơn hàng': '261203AAAA0001',
  'Ngày đặt hàng': '2026-12-03 09:15',
  'Trạng Thái Đơn Hàng': 'Hoàn thành',
  'Tên sản phẩm': 'Trà sen',
  'Tên phân loại hàng': '',
  'Giá gốc': '150000.00',
  'Người bán trợ giá': '0.00',
  'Số lượng': '2',
  'Số lượng sản phẩm được hoàn trả': '0',
  'Thời gian hoàn thành đơn hàng': '2026-12-05 10:00',
  'Mã vận đơn': '',
  'Tên Người nhận': 'N*****A',
  'Số điện thoại': '******34',
  'Người Mua': '',
  'Mã giảm giá của Shop': '0.00',
  'SKU phân loại hàng': '',
};

const INCOME_ROW = {
  'Đơn hàng / Sản phẩm': 'Order',
  'Mã đơn hàng': '261203AAAA0001',
  'Ngày đặt hàng': '2026-12-03',
  'Ngày hoàn thành thanh toán': '2026-12-06',
  'Tổng tiền đã thanh toán': '255500',
  'Thuế GTGT': '-3000',
  'Thuế TNCN': '-1500',
};

function createRows(defaultRow, overrides) {
  return [
    Object.keys(defaultRow),
    ...overrides.map((cells) => Object.values({ ...defaultRow, ...cells })),
  ];
}

/** Returns a header and one row for each set of cells that differ from a completed order. */
export function createShopeeRows(...overrides) {
  return createRows(SHOPEE_ROW, overrides);
}

export function parseShopeeRows(...overrides) {
  return parseOrderExport(createShopeeRows(...overrides));
}

/** Like `createShopeeRows`, for the payout of that order. */
export function createIncomeRows(...overrides) {
  return createRows(INCOME_ROW, overrides);
}

export function parseIncomeRows(...overrides) {
  return parseIncomeExport(createIncomeRows(...overrides));
}

export function formatCsv(rows) {
  return rows.map((cells) => `${cells.join(',')}\n`).join('');
}

/** Each sheet is a list of rows or a SheetJS worksheet. */
export function createWorkbook(...sheets) {
  const workbook = utils.book_new();
  sheets.forEach((sheet) =>
    utils.book_append_sheet(workbook, Array.isArray(sheet) ? utils.aoa_to_sheet(sheet) : sheet),
  );
  return new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx' }));
}

export function planExports(ledger, ...exports) {
  return createImportPlan(ledger, exports, createContext());
}

/** Imports `exports` in one commit. */
export function importTogether(ledger, exports, acceptedOrderIds = []) {
  const plan = planExports(ledger, ...exports);
  return runCommand(ledger, commitImport, { plan, acceptedOrderIds: new Set(acceptedOrderIds) });
}

/** Imports each of `exports` in a commit of its own. */
export function importInSequence(exports, ledger = EMPTY_LEDGER) {
  return exports.reduce((current, content) => importTogether(current, [content]), ledger);
}
