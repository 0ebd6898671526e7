import { parseIncomeExport } from '../../src/domain/marketplace/parseIncomeExport';
import { parsePlatformFile } from '../../src/domain/marketplace/parsePlatformFile';
import { readSpreadsheetRows } from '../../src/files/spreadsheet';
import { incomeFiles } from '../fixtures/marketplace/misreads.json';
import { getErrorMessage, matchMessage } from '../support/errors';
import {
  createIncomeRows,
  createShopeeRows,
  createWorkbook,
  parseIncomeRows,
} from '../support/exports';

const AMOUNT = 'Tổng tiền đã thanh toán';
const DAY = 'Ngày hoàn thành thanh toán';
const ROW_TYPE = 'Đơn hàng / Sản phẩm';
const OTHER_ORDER = { 'Mã đơn hàng': '261203AAAA0002' };
const SUMMARY_SHEET = [
  ['Báo cáo doanh thu'],
  ['Tổng tiền đã thanh toán', '233500'],
  ['Thuế GTGT', '-3000'],
];
const FEE_SHEET = [
  ['STT', ROW_TYPE, 'Mã đơn hàng', 'Phí dịch vụ'],
  ...Array(50).fill(['1', 'Order', '261220AAAA0001', '-9000']),
];

describe.each(incomeFiles)('$name', ({ rows, expected }) => {
  test('gives the expected payouts', () => {
    const { channel, payouts } = parseIncomeExport(rows);

    expect({ channel, payouts }).toEqual(expected);
  });

  test('gives the same payouts between other sheets of a workbook', async () => {
    const { channel, payouts } = parseIncomeExport(
      await readSpreadsheetRows(createWorkbook(SUMMARY_SHEET, rows, FEE_SHEET)),
    );

    expect({ channel, payouts }).toEqual(expected);
  });
});

test('an advertising row is reported as skipped', () => {
  expect(parseIncomeExport(incomeFiles[1].rows).skippedRows).toMatchObject([
    { rowNumber: 3, reason: matchMessage('không phải tiền trả cho một đơn') },
  ]);
});

test("a product row is reported only when its order's row is missing", () => {
  expect(
    parseIncomeRows({}, { [ROW_TYPE]: 'Sku' }, { [ROW_TYPE]: 'Sku', ...OTHER_ORDER }).skippedRows,
  ).toMatchObject([{ rowNumber: 4 }]);
});

test('rows of one order and day add up', () => {
  expect(parseIncomeRows({}, { [AMOUNT]: '-55500', 'Thuế GTGT': '1000' }).payouts).toMatchObject([
    { amount: 200_000, withheldVat: 2_000, withheldPit: 3_000 },
  ]);
});

test('a payout in two exports pasted into one sheet counts once', () => {
  expect(parseIncomeExport([...createIncomeRows({}), ...createIncomeRows({})])).toEqual(
    parseIncomeRows({}),
  );
});

test.each(['-22000', '-22000.00', '−22.000 ₫', '(22,000)', '22000-', '-2.2e+04'])(
  'the amount %s is −22.000',
  (text) => {
    expect(parseIncomeRows({ [AMOUNT]: text }).payouts[0].amount).toBe(-22_000);
  },
);

test('a dash as the amount is 0', () => {
  expect(parseIncomeRows({ [AMOUNT]: '-' }).payouts[0].amount).toBe(0);
});

test("the order's id tells the day from the month in a file that was saved again", () => {
  expect(parseIncomeRows({ 'Ngày đặt hàng': '12/3/2026', [DAY]: '12/6/2026' }).payouts[0].day).toBe(
    '2026-12-06',
  );
});

test.each([
  [AMOUNT, '', 'để trống'],
  [AMOUNT, '10000000001', 'Không hiểu'],
  ['Thuế GTGT', 'n/a', 'Không hiểu “n/a” ở cột “Thuế GTGT”'],
  [DAY, '-', 'để trống'],
])('a row whose %s is "%s" skips its whole order', (column, text, reason) => {
  expect(parseIncomeRows({}, { [column]: text })).toMatchObject({
    payouts: [],
    skippedRows: [{ rowNumber: 2 }, { rowNumber: 3, reason: matchMessage(reason) }],
  });
});

test.each([
  ['an amount with a fraction', createIncomeRows({ [AMOUNT]: '20.9' }), 'không phải tiền đồng'],
  [
    'no tax column',
    createIncomeRows({}).map((cells) => cells.slice(0, -1)),
    'thiếu cột “Thuế TNCN”',
  ],
  [
    'two exports under one header',
    createIncomeRows({}, OTHER_ORDER, {}, OTHER_ORDER),
    'lặp lại y hệt',
  ],
  ['rounded ids', createIncomeRows({ 'Mã đơn hàng': '577123456789012000' }), 'làm tròn'],
  ['orders only', createShopeeRows({}), 'không phải tệp doanh thu'],
])('a file with %s is refused', (_name, rows, message) => {
  expect(getErrorMessage(() => parseIncomeExport(rows))).toContain(message);
});

test('parsePlatformFile reads both exports of a workbook that holds orders and payouts', async () => {
  expect(
    parsePlatformFile(
      await readSpreadsheetRows(createWorkbook(createIncomeRows({}), createShopeeRows({}))),
    ),
  ).toMatchObject([{ orders: [{ status: 'completed' }] }, { payouts: [{ amount: 255_500 }] }]);
});
