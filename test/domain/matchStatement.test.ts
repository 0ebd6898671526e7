import { assertListsParcels, getStatementMatch } from '../../src/domain/couriers/matchStatement';
import { listStatementProblems } from '../../src/domain/couriers/statementProblems';
import { readStatementRows, splitStatementText } from '../../src/domain/couriers/statementRows';
import { SHEET_BREAK } from '../../src/domain/sheetBreak';
import { formatMessage } from '../../src/formatters/formatMessage';
import { getErrorMessage } from '../support/errors';
import { createParcel, createParcelLedger } from '../support/parcels';

function matchText(text, ledger = createParcelLedger()) {
  const rows = readStatementRows(splitStatementText(text));
  return getStatementMatch({ courier: 'GHTK', rows }, ledger);
}

function listOutcomes(text, ledger) {
  return [...matchText(text, ledger).parcels.values()].map(
    ({ order, outcome }) => `${order.code} ${outcome}`,
  );
}

test.each([
  'S100200301 460.000',
  '1\tS100200301\tBùi Thanh Thuỷ\t460000\t22000',
  '460,000;s100200301',
  'S100200301,460000,22000',
  'S100200301,"460,000",22000',
  '"S100200301";"460.000 ₫"',
  '| DH0001 | 460 000 đ |',
  "'S100200301\t460000.00",
  'Đơn S100200301: thu hộ 460.000đ, phí 22k.',
  'S100200301 460 000đ',
  '#DH0001 (460k)',
])('the row %j settles its order', (text) => {
  expect(listOutcomes(text)).toEqual(['DH0001 matched']);
});

test.each([
  ['S100200301', 'noAmount'],
  ['S100200301\t0\t22.000', 'noAmount'],
  ['S100200301\t-460.000', 'noAmount'],
  ['S100200301\t400.000\t22.000', 'otherAmount'],
  ['S100200301 1 460 000', 'otherAmount'],
  ['Mã vận đơn\tTiền COD\tPhí COD\nS100200301\t400.000\t0', 'otherAmount'],
  ['Mã vận đơn\tTiền COD\tPhí giao hàng\nS100200301\t\t22.000', 'noAmount'],
  ['Mã vận đơn\tGiá trị hàng\tTiền thu hộ\nS100200301\t460.000\t0', 'noAmount'],
])('the statement %j has the outcome %s', (text, outcome) => {
  expect(listOutcomes(text)).toEqual([`DH0001 ${outcome}`]);
});

test.each([
  'S100200301 0 22.000\nS100200301 460.000 0',
  'S100200301 460.000 0\nS100200301 0 22.000',
])('a parcel that is also listed with only its fee is settled: %j', (text) => {
  expect(listOutcomes(text)).toEqual(['DH0001 matched']);
});

test("another order's amount settles nothing", () => {
  expect(listOutcomes('S100200301 380.000\nS100200302 460.000')).toEqual([
    'DH0001 otherAmount',
    'DH0002 otherAmount',
  ]);
});

test('one row settles only one of two orders that share a tracking number', () => {
  const ledger = createParcelLedger(createParcel(4, 460_000, { trackingNumber: 'S100200301' }));

  expect(listOutcomes('S100200301 460.000', ledger)).toEqual(['DH0004 matched']);
});

test('a return fee matches with its sign', () => {
  const ledger = createParcelLedger(
    createParcel(4, 100_000, { status: 'cancelled', returnFee: 15_000 }),
  );

  expect(listOutcomes('S100200304\t0\t-15.000', ledger)).toEqual(['DH0004 matched']);
});

test('only the row of an unknown parcel is unmatched, among a title, a header and a total', () => {
  const text = 'Bảng kê ngày 09/01/2027\nMã vận đơn;Tiền COD\n\nS999999;90.000\nTổng cộng;90.000';

  expect(matchText(text).unmatchedRows.map(({ row }) => row.rowNumber)).toEqual([4]);
});

test.each([
  [{ codReceiptId: 'receipt1' }, 'Đơn này đã nhận tiền rồi.'],
  [{ courier: 'GHN' }, 'Đơn này do GHN giao.'],
  [{ courier: undefined }, 'Đơn này chưa có đơn vị giao hàng.'],
  [{ status: 'cancelled' }, 'Đơn này đã huỷ.'],
])('the row of an order with %j says why it settles nothing', (overrides, expected) => {
  const ledger = createParcelLedger(createParcel(4, 100_000, overrides));

  const problems = listStatementProblems(ledger, matchText('S100200304 100.000', ledger));

  expect(problems.map(({ reason }) => formatMessage(reason))).toEqual([expected]);
});

test("a sheet does not inherit the previous sheet's columns or row numbers", () => {
  const table = [['Khai giá', 'Tiền COD'], [SHEET_BREAK], ['S100200301', '460000']];

  expect(readStatementRows(table)).toEqual([
    { rowNumber: 1, cells: ['S100200301', '460000'], codCells: [] },
  ]);
});

test('text without a parcel is refused', () => {
  expect(getErrorMessage(() => assertListsParcels(matchText('Chào shop')))).toContain(
    'Không thấy dòng nào có mã vận đơn',
  );
});

test('text past the row limit is refused', () => {
  expect(getErrorMessage(() => matchText('\n'.repeat(20_000)))).toContain('hơn 20.000 dòng');
});

test.each([
  ['S100200304\t0\t32.000', 'matched'],
  ['S100200304\t-20.000', 'matched'],
  ['S100200304\t130.000\t32.000', 'otherAmount'],
])("a prepaid parcel's row %j gives %s", (text, outcome) => {
  const parcel = createParcel(4, 130_000, { prepaid: 130_000 });

  expect(listOutcomes(text, createParcelLedger(parcel))).toEqual([`DH0004 ${outcome}`]);
});

test('the value of the goods beside a COD column of 0 settles nothing', () => {
  const text = 'Mã vận đơn\tTiền hàng\tTiền COD\nS100200301\t460.000\t0';

  expect(listOutcomes(text)).toEqual(['DH0001 noAmount']);
});

test('a prepaid parcel that is still shipping is listed with what to do', () => {
  const parcel = createParcel(4, 130_000, { prepaid: 130_000, status: 'shipping' });
  const ledger = createParcelLedger(parcel);

  const [problem] = listStatementProblems(ledger, matchText('S100200304\t0\t32.000', ledger));

  expect(formatMessage(problem.reason)).toContain('chuyển đơn sang Hoàn thành');
});
