import { expect } from '@playwright/test';

import { test } from './AppDriver';
import { openCompletedOrder, openMai } from './steps';

async function openSample(app, steps) {
  await app.openScenario('sample');
  for (const runStep of steps) await runStep(app);
}

async function fillNewOrder(app) {
  await app.openScenario('empty');
  await app.pressControls('Đơn hàng', 'Thêm đơn hàng');
  await app.fillFields({
    'Tên khách': 'Đỗ Lan',
    'Tên sản phẩm, món 1': 'Cà phê',
    'Đơn giá, món 1': '150.000',
  });
}

test('twice on "Giao hàng" ships the order and does not complete it', async ({ app }) => {
  await fillNewOrder(app);
  await app.pressControls('Lưu đơn');

  await app.doubleTap('Giao hàng');

  await app.pressControls('Quay lại');
  await expect(app.getControl(/^DH0001/)).toContainText('Đang giao');
});

test('twice on "Lưu đơn" leaves the new order pending', async ({ app }) => {
  await fillNewOrder(app);

  await app.doubleTap('Lưu đơn');

  await app.pressControls('Quay lại');
  await expect(app.getControl(/^DH0001/)).toContainText('Chờ xử lý');
});

test('twice on "Đã nhận tiền" leaves the amount unchanged and unsaved', async ({ app }) => {
  await openSample(app, openMai);
  await app.pressControls('Mã QR');

  await app.doubleTap('Đã nhận tiền');

  await expect(app.getControl('Thu 1.250.000 ₫')).toBeVisible();
});

test('twice on "Đưa vào bảng" leaves the rows to be reviewed', async ({ app }) => {
  await app.openScenario('empty');
  await app.pressControls('Nhập từ sổ giấy', 'Dán danh sách');
  await app.fillFields({ 'Danh sách khách nợ': 'Chị Mai 250k' });

  await app.doubleTap('Đưa vào bảng');

  await expect(app.getField('Tên khách, dòng 1')).toHaveValue('Chị Mai');
});

test('twice on "Lưu ước tính" saves one estimate', async ({ app, page }) => {
  await app.openScenario('empty');
  await app.pressControls('Thuế', 'Tự nhập');
  await app.fillFields({ 'Doanh thu': '1.200.000.000' });

  await app.doubleTap('Lưu ước tính');

  await expect(page.getByRole('button', { name: /^Cả năm 2026/ })).toHaveCount(1);
});

test('twice on "Ghi vào sổ nợ" picks no customer', async ({ app, page }) => {
  await openSample(app, openCompletedOrder);

  // The middle of the button lies between two rows of the list that opens.
  await app.doubleTap('Ghi vào sổ nợ', { heightFraction: 0.15 });

  await expect(page.getByRole('dialog').getByRole('searchbox')).toBeVisible();
});

test('the second tap does not close the sheet that the first one opened', async ({ app }) => {
  await openSample(app, openMai);

  await app.doubleTap('Tuỳ chọn khác');

  await expect(app.getControl('Xoá khách')).toBeVisible();
});

test('the second tap does not switch to the tab that a save uncovers', async ({ app, page }) => {
  await app.openScenario('empty');
  await app.pressControls('Nhập từ sổ giấy');
  await app.fillFields({ 'Tên khách, dòng 1': 'Chị Mai', 'Số tiền, dòng 1': '250.000' });

  await app.doubleTap(/^Lưu tất cả/, { widthFraction: 0.9 });

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Sổ nợ');
});

test('the second tap on a save button does not press the undo that appears', async ({ app }) => {
  await openSample(app, openMai);
  await app.pressControls('Thu tiền', '5', '000');

  await app.doubleTap('Thu 5.000 ₫', { widthFraction: 0.88 });

  await app.expectLabelledAmount('Còn nợ: 1.245.000 ₫');
});

test('the second tap does not focus the field that appears', async ({ app, page }) => {
  await app.openScenario('empty');
  await app.pressControls('Cài đặt', /^Tài khoản nhận tiền/, /^Ngân hàng/);
  const field = page.getByLabel('Số tài khoản', { exact: true });

  // The bank list lies over the field, and picking a bank uncovers it.
  await app.doubleTapAt(await field.boundingBox(), { heightFraction: 0.15 });

  await expect(app.getField('Số tài khoản')).not.toBeFocused();
});

test('twice on a keypad key types two digits', async ({ app }) => {
  await openSample(app, openMai);
  await app.pressControls('Thu tiền');

  await app.doubleTap('5');

  await expect(app.getControl('Thu 55 ₫')).toBeVisible();
});

test('twice on the quantity stepper adds two', async ({ app }) => {
  await fillNewOrder(app);

  await app.doubleTap(/^Thêm một/);

  await expect(app.getField('Số lượng, món 1')).toHaveValue('3');
});
