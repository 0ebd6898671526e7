import { waitFor } from '@testing-library/react-native';

import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { listRecords } from '../../src/domain/ledger/records';
import { readSpreadsheetRows } from '../../src/files/spreadsheet';
import { addExpense, addSale } from '../support/cashRecords';
import { createDebtorLedger, recordSale } from '../support/flows';
import {
  expectLabelledAmount,
  expectText,
  fillFields,
  pickDate,
  pressControls,
  pressTwice,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const LEDGER = addExpense(addSale(EMPTY_LEDGER, '2027-01-09', 5_000), '2027-01-08', 2_000);

async function openCashBook(ledger = LEDGER) {
  const app = await renderApp({ ledger });
  await pressControls('Thuế', 'Sổ thu chi');
  return app;
}

async function readEntries({ readStoredLedger }) {
  return listRecords((await readStoredLedger()).cashEntries);
}

test('two taps, the digits and save record a sale today', async () => {
  const app = await renderApp();

  await pressControls('Thuế', 'Ghi doanh thu', '7', '000', 'Lưu 7.000 ₫');

  expect(await readEntries(app)).toMatchObject([
    { type: 'sale', amount: 7_000, day: '2027-01-10' },
  ]);
});

test('a double tap on save records one sale', async () => {
  const app = await openCashBook(EMPTY_LEDGER);
  await pressControls('Ghi doanh thu', '7', '000');

  await pressTwice('Lưu 7.000 ₫');

  await expectText(/^Đã ghi doanh thu/);
  expect(await readEntries(app)).toHaveLength(1);
});

test('a sum on the keypad is saved as its result', async () => {
  await openCashBook(EMPTY_LEDGER);

  await pressControls('Ghi doanh thu', '2', 'Nhân', '3', '000', 'Cộng', '4', 'Lưu 6.004 ₫');

  await expectLabelledAmount('Doanh thu: 6.004 ₫');
});

test('saving without an amount shows a message', async () => {
  await openCashBook();

  await pressControls('Ghi chi', 'Lưu 0 ₫');

  await expectText('Chưa có số tiền');
});

test('an expense is stored with its category, note and voucher', async () => {
  const app = await openCashBook(EMPTY_LEDGER);
  await pressControls('Ghi chi', '9', '000', 'Lãi vay', 'Có chứng từ');
  await fillFields({ 'Ghi chú': 'Ngân hàng' });

  await pressControls('Lưu 9.000 ₫');

  expect(await readEntries(app)).toMatchObject([
    { type: 'expense', amount: 9_000, category: 'interest', note: 'Ngân hàng', hasVoucher: true },
  ]);
});

test('the book moves to the month of a back-dated entry', async () => {
  await openCashBook();
  await pressControls('Ghi doanh thu', '7', '000', /^Ngày:/);
  await pickDate('20/11/2026');

  await pressControls('Lưu 7.000 ₫');

  await expectText('Tháng 11/2026');
});

test("a month's total goes to the past month that the book shows", async () => {
  const app = await openCashBook(EMPTY_LEDGER);
  await pressControls('Kỳ trước');

  await recordSale(9_000, 'Cả tháng');

  expect(await readEntries(app)).toMatchObject([{ day: '2026-12-31' }]);
});

test('a single sale is dated today while the book shows a past month', async () => {
  const app = await openCashBook(EMPTY_LEDGER);
  await pressControls('Kỳ trước');

  await recordSale(9_000);

  expect(await readEntries(app)).toMatchObject([{ day: '2027-01-10' }]);
});

test('the month shows the difference of revenue and spending', async () => {
  await openCashBook();

  await expectLabelledAmount('Thu trừ chi: 3.000 ₫');
});

test('a month without records says so', async () => {
  await openCashBook();

  await pressControls('Kỳ trước');

  await expectText('Tháng này chưa có khoản nào');
});

test('an entry can be edited', async () => {
  await openCashBook();

  await pressControls(/^Bán tại quầy/, 'Sửa', '8', '000', 'Lưu 8.000 ₫', 'Lưu thay đổi');

  await expectLabelledAmount('Doanh thu: 8.000 ₫');
});

test('an entry can be deleted', async () => {
  await openCashBook();

  await pressControls(/^Nhập hàng/, 'Xoá', 'Xoá khoản');

  await expectLabelledAmount('Chi: 0 ₫');
});

test('a deletion can be undone', async () => {
  await openCashBook();

  await pressControls(/^Nhập hàng/, 'Xoá', 'Xoá khoản', 'Hoàn tác');

  await expectLabelledAmount('Chi: 2.000 ₫');
});

test.each([
  [/^Đã gồm/, 'Doanh thu: 9.000 ₫'],
  [/^Chưa gồm/, 'Doanh thu: 14.000 ₫'],
])('a month\'s total over an existing day, answered %s, gives "%s"', async (answer, expected) => {
  await openCashBook();

  await recordSale(9_000, 'Cả tháng');
  await pressControls(answer);

  await expectLabelledAmount(expected);
});

test("a sale inside a recorded day's total adds nothing", async () => {
  await openCashBook(addSale(EMPTY_LEDGER, '2027-01-10', 9_000, { span: 'day' }));

  await recordSale(1_000);
  await pressControls(/^Đã nằm trong số tổng/);

  await expectText(/9\.000 trừ 1\.000 đã ghi riêng/);
  await expectLabelledAmount('Doanh thu: 9.000 ₫');
});

test("a day's credit sales lead to their customer", async () => {
  await openCashBook(createDebtorLedger({ settings: { areCreditSalesInCounterTotals: false } }));

  await pressControls(/^Bán thiếu/, /^Nguyễn Thị Mai/);

  await expectText('Thu tiền');
});

test('the year view lists each month', async () => {
  await openCashBook();

  await pressControls('Tuỳ chọn khác', 'Xem cả năm');

  await expectLabelledAmount('01/2027, Doanh thu 5.000 ₫, Chi 2.000 ₫');
});

test('the export totals the month', async () => {
  const { getSharedFile } = await openCashBook();

  await pressControls('Tuỳ chọn khác', 'Xuất Excel');

  const { bytes } = await waitFor(getSharedFile);
  expect(await readSpreadsheetRows(new Uint8Array(bytes))).toContainEqual([
    '',
    'Tổng cộng',
    '5000',
    '2000',
  ]);
});
