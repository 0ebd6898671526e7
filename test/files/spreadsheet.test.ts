import { readFileSync } from 'node:fs';

import { zipSync } from 'fflate';

import { parseOrderExport } from '../../src/domain/marketplace/parseOrderExport';
import { calculateGoodsValue } from '../../src/domain/orders/totals';
import { readSpreadsheetRows } from '../../src/files/spreadsheet';
import expected from '../fixtures/marketplace/expected.json';
import { matchMessage } from '../support/errors';
import { createWorkbook } from '../support/exports';

function readFixture(fileName) {
  return new Uint8Array(readFileSync(`test/fixtures/marketplace/${fileName}`));
}

function readCsv(text) {
  return readSpreadsheetRows(new TextEncoder().encode(text));
}

test.each([
  ['shopee.xlsx', 'shopee'],
  ['shopee-semicolon.csv', 'shopee'],
  ['tiktok.csv', 'tiktok'],
  ['tiktok-row-per-cell.xlsx', 'tiktok'],
  ['tiktok-wrong-dimension.xlsx', 'tiktok'],
])('%s gives the expected %s orders', async (fileName, expectedChannel) => {
  const { channel, orders, skippedRows } = parseOrderExport(
    await readSpreadsheetRows(readFixture(fileName)),
  );

  expect({
    channel,
    skippedRowNumbers: skippedRows.map(({ rowNumber }) => rowNumber),
    orders: orders.map((order) => ({
      externalId: order.externalId,
      status: order.status,
      goodsValue: calculateGoodsValue(order),
      completedAt: order.completedAt,
    })),
  }).toEqual({ channel: expectedChannel, ...expected[expectedChannel] });
});

test.each([',', ';', '\t'])(
  'a CSV file without a byte-order mark, separated by %j, is read as UTF-8',
  async (separator) => {
    expect(await readCsv(`Mã${separator}Giá\r\n007${separator}=1+1`)).toEqual([
      ['Mã', 'Giá'],
      ['007', '=1+1'],
    ]);
  },
);

test('a date cell is read as its date and time', async () => {
  expect(
    await readSpreadsheetRows(createWorkbook([[{ t: 'n', v: 46359.5, z: 'm/d/yy h:mm' }]])),
  ).toEqual([['2026-12-03 12:00:00']]);
});

test('an 18-digit number cell is read with an exponent, because it has lost digits', async () => {
  expect(await readSpreadsheetRows(createWorkbook([[580000000000000000]]))).toEqual([['5.8e+17']]);
});

test('every sheet is read, with a break between two', async () => {
  expect(await readSpreadsheetRows(createWorkbook([['Bìa']], [['a', 'b']]))).toEqual([
    ['Bìa'],
    ['\f'],
    ['a', 'b'],
  ]);
});

test('20,000 rows are read', async () => {
  expect(await readCsv('a,b\n'.repeat(20_000))).toHaveLength(20_000);
});

test.each([
  ['20,001 rows', () => readCsv('a,b\n'.repeat(20_001)), 'Tệp có hơn 20.000 dòng'],
  [
    'a file above 20 MB',
    () => readSpreadsheetRows(new Uint8Array(20 * 1024 * 1024 + 1)),
    'giới hạn 20 MB',
  ],
  [
    'an archive above 100 MB unzipped',
    () =>
      readSpreadsheetRows(
        zipSync({ 'sheet.xml': new Uint8Array(101 * 1024 * 1024) }, { level: 1 }),
      ),
    'giới hạn 100 MB',
  ],
  [
    'a truncated workbook',
    () => readSpreadsheetRows(readFixture('shopee.xlsx').slice(0, 900)),
    'Tệp bị hỏng',
  ],
  [
    'an archive that is not a workbook',
    () => readSpreadsheetRows(zipSync({ 'a.txt': new Uint8Array(1) })),
    'Tệp bị hỏng',
  ],
  ['a CSV file that ends inside a row', () => readCsv('a,b,c\n1,2,3\n4,5'), 'bị cắt dở'],
  [
    'a CSV file in Latin-1',
    () => readSpreadsheetRows(Buffer.from('Cà phê,1', 'latin1')),
    'CSV UTF-8',
  ],
])('%s is refused', async (_name, readFile, message) => {
  await expect(readFile()).rejects.toEqual(matchMessage(message));
});
