import * as fc from 'fast-check';

import { parseOrderExport } from '../../src/domain/marketplace/parseOrderExport';
import { UserFacingError } from '../../src/domain/UserFacingError';
import { getErrorMessage, matchMessage } from '../support/errors';
import { createShopeeRows, parseShopeeRows } from '../support/exports';

test.each([
  ['a title and an empty row above the header', (rows) => [['Đơn tháng 12'], [], ...rows]],
  [
    'upper-case headers in NFD',
    ([header, row]) => [header.map((cell) => cell.toUpperCase().normalize('NFD')), row],
  ],
  ['another column order', (rows) => rows.map((row) => [...row].reverse())],
  ['blank rows and a repeated header', ([header, row]) => [header, ['', ' ', '-'], row, header]],
])('a file with %s gives the same orders', (_name, transformRows) => {
  expect(parseOrderExport(transformRows(createShopeeRows({})))).toEqual(parseShopeeRows({}));
});

test.each([
  '1250000',
  '1250000,00',
  '1 250 000,00',
  '1.250.000',
  '1,250,000.00',
  '1.25e+06',
  '1,25E+06',
  '1.250.000 ₫',
])('the price %s is 1.250.000', (text) => {
  expect(parseShopeeRows({ 'Giá gốc': text }).orders[0].items[0].unitPrice).toBe(1_250_000);
});

test.each([
  ['2026-12-03 21:15:00', '2026-12-03T14:15:00.000Z'],
  ['3-Dec-26 21:15', '2026-12-03T14:15:00.000Z'],
  ['46359.885417', '2026-12-03T14:15:00.000Z'],
  ['2026/12/3', '2026-12-02T17:00:00.000Z'],
  ['03/12/2026 21:15', '2026-12-03T14:15:00.000Z'],
  ['12/3/26 9:15 PM', '2026-12-03T14:15:00.000Z'],
  ['3.12.2026 12:15 SA', '2026-12-02T17:15:00.000Z'],
])('the date %s of an order whose id starts with 261203 is %s', (text, expected) => {
  expect(parseShopeeRows({ 'Ngày đặt hàng': text }).orders[0].createdAt).toBe(expected);
});

test('dates whose day and month cannot be told apart are refused', () => {
  expect(
    getErrorMessage(() =>
      parseShopeeRows({ 'Mã đơn hàng': 'ABCDEF', 'Ngày đặt hàng': '03/12/2026' }),
    ),
  ).toContain('ngày trước hay tháng trước');
});

test('a missing column is named', () => {
  const rows = createShopeeRows({}).map((row) => row.filter((_cell, index) => index !== 5));

  expect(getErrorMessage(() => parseOrderExport(rows))).toBe(
    'Tệp thiếu cột “Giá gốc”. Hãy tải lại tệp từ sàn.',
  );
});

test('a table of another kind is refused', () => {
  expect(getErrorMessage(() => parseOrderExport([['Tên', 'Số tiền']]))).toContain(
    'không phải tệp đơn hàng',
  );
});

test.each([
  [
    'Trạng Thái Đơn Hàng',
    'Giao thất bại',
    'Không hiểu “Giao thất bại” ở cột “Trạng Thái Đơn Hàng”',
  ],
  ['Số lượng', '0', 'Không hiểu “0” ở cột “Số lượng”'],
  ['Số lượng sản phẩm được hoàn trả', '3', 'Không hiểu “3”'],
  ['Giá gốc', '-', 'Cột “Giá gốc” để trống'],
  ['Giá gốc', '10000000000', 'Tổng đơn tối đa'],
  ['Ngày đặt hàng', '2026-02-30', 'Không hiểu “2026-02-30”'],
  ['Mã đơn hàng', '5.8E+17', 'bị bảng tính làm tròn'],
])('a row whose %s is %s is skipped with its reason', (column, text, reason) => {
  expect(parseShopeeRows({ [column]: text })).toMatchObject({
    orders: [],
    skippedRows: [{ rowNumber: 2, reason: matchMessage(reason) }],
  });
});

test('one invalid row skips its whole order, also when the rows are not adjacent', () => {
  const { skippedRows } = parseShopeeRows({}, { 'Mã đơn hàng': 'OTHER' }, { 'Số lượng': 'x' });

  expect(skippedRows).toMatchObject([
    { rowNumber: 2, reason: matchMessage('Cùng đơn với dòng 4 bị lỗi') },
    { rowNumber: 4 },
  ]);
});

test('an order in two exports pasted into one sheet counts once', () => {
  expect(parseOrderExport([...createShopeeRows({}), ...createShopeeRows({})])).toMatchObject({
    orders: [{ items: [{ quantity: 2 }] }],
    skippedRows: [],
  });
});

test.each(["'261203aaaa0001", '="261203AAAA0001"'])(
  'the id %s is read without its text markers',
  (text) => {
    expect(parseShopeeRows({ 'Mã đơn hàng': text }).orders[0].externalId).toBe('261203AAAA0001');
  },
);

test.each(['577,123,456,789,012,341', '577 123 456 789 012 341', '577123456789012341.0'])(
  'the id %s is read without its number format',
  (text) => {
    expect(parseShopeeRows({ 'Mã đơn hàng': text }).orders[0].externalId).toBe(
      '577123456789012341',
    );
  },
);

test('an id that is only a text marker is skipped', () => {
  expect(parseShopeeRows({ 'Mã đơn hàng': "'" }).orders).toEqual([]);
});

test('a file whose ids were rounded to 15 digits is refused', () => {
  expect(getErrorMessage(() => parseShopeeRows({ 'Mã đơn hàng': '580123456789012000' }))).toContain(
    'bị bảng tính làm tròn',
  );
});

test('a TikTok Shop file in which Excel swapped only some dates is refused', () => {
  const header = [
    'Order ID',
    'Order Status',
    'Product Name',
    'Quantity',
    'SKU Unit Original Price',
    'SKU Seller Discount',
    'Created Time',
  ];
  const rows = ['2026-05-12 10:00:00', '20/12/2026 10:00:00'].map((date, index) => [
    index + 'A',
    'Completed',
    'Trà',
    '1',
    '1000',
    '0',
    date,
  ]);

  expect(getErrorMessage(() => parseOrderExport([header, ...rows]))).toContain(
    'ngày trước hay tháng trước',
  );
});

test('an order whose products have different statuses is skipped', () => {
  expect(
    parseShopeeRows({}, { 'Trạng Thái Đơn Hàng': 'Đã hủy', 'Tên sản phẩm': 'Mứt' }).orders,
  ).toEqual([]);
});

test('a variation joins the product name', () => {
  expect(
    parseShopeeRows({ 'Tên phân loại hàng': 'Hộp 500 g' }).orders[0].items[0].productName,
  ).toBe('Trà sen - Hộp 500 g');
});

test('a masked phone is null', () => {
  expect(parseShopeeRows({}).orders[0].phone).toBeNull();
});

test.each([
  ['Đỗ Lan', 'lan_do_92', 'Đỗ Lan'],
  ['Đ*****n', 'lan_do_92', 'lan_do_92'],
  ['Đ*****n', 'l*****2', 'Khách Shopee'],
  ['', '', 'Khách Shopee'],
])('the recipient "%s" with the username "%s" is named %s', (recipient, username, expected) => {
  expect(
    parseShopeeRows({ 'Tên Người nhận': recipient, 'Người Mua': username }).orders[0].customerName,
  ).toBe(expected);
});

test("the buyer's username is kept beside the recipient", () => {
  expect(
    parseShopeeRows({ 'Tên Người nhận': 'Đỗ Lan', 'Người Mua': 'lan_do_92' }).orders[0]
      .buyerUsername,
  ).toBe('lan_do_92');
});

test('a name past its limit is truncated', () => {
  expect(parseShopeeRows({ 'Tên Người nhận': 'a'.repeat(81) }).orders[0].customerName).toHaveLength(
    80,
  );
});

test('arbitrary cells give a result or a refusal, and never another error', () => {
  const [header] = createShopeeRows();
  const cell = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('9e99', '99999', '0.5', '9'.repeat(400), '13/13/13', '01/02/03'),
  );
  fc.assert(
    fc.property(
      fc.array(fc.dictionary(fc.constantFrom(...header), cell, { maxKeys: 2 })),
      (rows) => {
        let outcome;
        try {
          outcome = parseShopeeRows(...rows).orders;
        } catch (error) {
          outcome = error;
        }
        expect(Array.isArray(outcome) || outcome instanceof UserFacingError).toBe(true);
      },
    ),
    { numRuns: 500 },
  );
});
