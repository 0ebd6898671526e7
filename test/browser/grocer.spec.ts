import { readFileSync } from 'node:fs';

import { read, utils } from '@e965/xlsx';
import { expect } from '@playwright/test';

import { test } from './AppDriver';

const SEARCH = 'Tìm tên hoặc số điện thoại';
const NOTEBOOK = `Sổ nợ cuối năm
1. Chị Kim Thu 0900000001 350
2. Chú Tư 1.200
3. Cô Ba 105
4. Ba bún bò 85`;

async function pickDate(app, pickerName, date) {
  await app.pressControls(pickerName);
  await app.fillFields({ 'Ngày/tháng/năm': date });
  await app.pressControls('Xong');
}

async function expectTotalAfterReload(app, total) {
  await app.page.reload();
  await app.expectLabelledAmount(`Tổng tiền khách nợ: ${total}`);
}

test.beforeEach(async ({ app }) => {
  await app.openScenario();
  await app.pressControls('Nhập từ sổ giấy', 'Dán danh sách');
  await app.fillFields({ 'Danh sách khách nợ': NOTEBOOK });
  await app.doubleTap('Đưa vào bảng');
  await app.doubleTap('Đọc là nghìn đồng');
  await pickDate(app, /^Nợ từ ngày/, '01/11/2026');
  await app.doubleTap('Lưu tất cả');
  await app.expectLabelledAmount('Tổng tiền khách nợ: 1.740.000 ₫');
});

test('a first purchase from the search is booked once', async ({ app }) => {
  await app.fillFields({ [SEARCH]: 'anh hai' });
  await app.doubleTap(/^Thêm khách “Anh Hai”/);
  await app.pressControls('3', '5');
  await app.doubleTap('Ghi nợ 35 ₫');
  await app.doubleTap('Lưu là 35.000 ₫');
  await app.waitForText('Đã ghi nợ 35.000');

  await expectTotalAfterReload(app, '1.775.000 ₫');
});

test('deleting a mistaken payment brings back the promised day', async ({ app }) => {
  await app.pressControls(/^Cô Ba/, 'Tuỳ chọn khác');
  await pickDate(app, 'Hẹn trả', '15/01/2027');
  await app.pressControls('Tuỳ chọn khác', 'Bớt nợ', '5', '000');
  await app.doubleTap(/^Bớt 5\.000/);
  await app.pressControls('Thu tiền', /^Trả hết/);
  await pickDate(app, /^Ngày:/, '20/10/2026');
  await app.doubleTap(/^Thu 100/);
  await app.doubleTap(/^Lùi nợ cũ/);
  await app.expectLabelledAmount('Còn nợ: 0 ₫');

  await app.pressControls(/^Thu tiền .*100\.000/, 'Xoá');
  await app.doubleTap('Xoá khoản');

  await app.expectLabelledAmount('Còn nợ: 100.000 ₫');
  await app.waitForText('Hẹn 15/01/2027');
});

test('a move, its undo and a merge keep the total', async ({ app }) => {
  await app.pressControls(/^Cô Ba/, /^Nợ cũ/, 'Chuyển sang khách khác', /^Chú Tư/);
  await app.doubleTap('Chuyển sang khách này');
  await app.expectLabelledAmount('Còn nợ: 0 ₫');
  await app.doubleTap('Hoàn tác');
  await app.pressControls('Tuỳ chọn khác', 'Gộp với khách khác');
  await app.doubleTap(/^Ba bún bò/);
  await app.doubleTap('Gộp thành một khách');
  await app.waitForText('Đã gộp');

  await expectTotalAfterReload(app, '1.740.000 ₫');
  await app.waitForText('3 khách còn nợ');
});

test('a reminder is remembered after a reload', async ({ app, page }) => {
  await app.pressControls('Nhắc nợ (4)');
  await app.doubleTap('Chia sẻ cho Chú Tư');
  await app.waitForText('Đã nhắc hôm nay');

  await page.reload();

  await expect(app.getControl('Nhắc nợ (3)')).toBeVisible();
});

test('the Excel debt book has the total of the overview', async ({ app }) => {
  await app.pressControls(/^Báo cáo/);

  const workbook = read(readFileSync(await app.downloadFile('Xuất sổ nợ ra Excel')));

  const rows = utils.sheet_to_json(workbook.Sheets[workbook.SheetNames[0]], { header: 1 });
  expect(rows.at(-1)).toEqual(['Tổng cộng', '', 1_740_000, 0]);
});

test('a purchase that is paid off is one expense in the cash book', async ({ app, page }) => {
  await app.pressControls('Nợ mối hàng', 'Thêm mối hàng');
  await app.fillFields({ 'Tên mối hàng': 'Vựa gạo' });
  await app.doubleTap('Lưu mối hàng');
  await app.pressControls('Nhập thiếu', '8', '5', '0', '000');
  await app.doubleTap('Nhập thiếu 850.000 ₫');
  await app.pressControls('Trả tiền', /^Trả hết/);
  await app.doubleTap('Trả 850.000 ₫');
  await app.expectLabelledAmount('Tiệm còn nợ: 0 ₫');
  await expectTotalAfterReload(app, '1.740.000 ₫');

  await app.pressControls('Thuế', /Sổ thu chi/);

  await expect(page.getByRole('button', { name: /Vựa gạo/ })).toHaveText([/Nhập hàng.*850\.000/]);
});
