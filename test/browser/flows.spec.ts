import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { QRPay } from 'vietnam-qr-pay';

import { test } from './AppDriver';

const MAI = /^Nguyễn Thị Mai 0900 000 001/;

function decodePayment(image) {
  const { data, width, height } = PNG.sync.read(image);
  const { consumer, amount } = new QRPay(jsQR(new Uint8ClampedArray(data), width, height).data);
  return { bankBin: consumer.bankBin, accountNumber: consumer.bankNumber, amount };
}

const MAI_PAYMENT = { bankBin: '970403', accountNumber: '0011012345678', amount: '1250000' };

test("a grocery's day from an empty app is still there after a reload", async ({ app, page }) => {
  await app.openScenario();
  await app.pressControls('Nhập từ sổ giấy');
  await app.getField('Tên khách, dòng 1').click();
  await page.keyboard.type('Chị Mai\n0900000001\n500000\nChú Tư\n\n1tr2');
  await app.pressControls('Lưu tất cả', /^Chị Mai/, 'Ghi nợ', '4', '5', '000', 'Ghi nợ 45.000 ₫');
  await app.pressControls('Thu tiền', '2', '0', '0', '000', 'Thu 200.000 ₫');
  await app.expectLabelledAmount('Còn nợ: 345.000 ₫');

  await page.reload();

  await app.expectLabelledAmount('Tổng tiền khách nợ: 1.545.000 ₫');
  await expect(app.getControl(/^Đã thu hôm nay.*200.000/)).toBeVisible();
});

test("an online seller's day from an empty app is still there after a reload", async ({
  app,
  page,
}) => {
  await app.openScenario();
  await app.pressControls('Đơn hàng', 'Nhập đơn từ tệp');
  await app.pickFile('Chọn tệp', 'test/fixtures/marketplace/shopee.xlsx');
  await app.pressControls('Nhập 8 đơn', 'Xem đơn hàng', 'Thêm đơn hàng', 'Zalo', 'Dán tin nhắn');
  await app.fillFields({ 'Tin nhắn của khách': 'Đỗ Lan\n0900000002\n5/12 Trần Phú, Đà Nẵng' });
  await app.pressControls('Điền vào đơn');
  await app.fillFields({ 'Tên sản phẩm, món 1': 'tra sen' });
  await app.pressControls(/^Trà sen/, 'Lưu đơn', 'Giao hàng');
  await app.waitForText('Đã chuyển sang Đang giao');

  await page.reload();

  await app.pressControls('Đơn hàng');
  await expect(app.getControl(/^DH0009/)).toHaveText(/Zalo.*Đang giao.*Đỗ Lan.*COD 155.000/);
  await app.pressControls('Thuế');
  await app.expectLabelledAmount('3 đơn hoàn thành: 730.000 ₫');
});

test('acceptance 12: a downloaded backup file restores after delete all', async ({ app }) => {
  await app.openScenario('sample');
  await app.pressControls('Thuế', 'Lưu ước tính', 'Cài đặt');
  const backupPath = await app.downloadFile(/^Sao lưu ra tệp/);
  await app.pressControls('Xoá toàn bộ dữ liệu');
  await app.fillFields({ 'Gõ XOA để xác nhận': 'xoá' });
  await app.pressControls('Xoá hết');

  await app.pickFile('Khôi phục từ tệp', backupPath);
  await app.expectLabelledAmount('Khách: hiện tại 0, bản sao lưu 16');
  await app.pressControls('Khôi phục');
  await app.waitForText('Đã khôi phục dữ liệu');

  const [before, after] = [backupPath, await app.downloadFile(/^Sao lưu ra tệp/)].map(
    (filePath) => {
      const { exportedAt, settings, ...collections } = JSON.parse(readFileSync(filePath, 'utf8'));
      return collections;
    },
  );
  expect(after).toEqual(before);
  expect(after).toMatchObject({
    debtEntries: { length: 100 },
    orders: { length: 128 },
    taxEstimates: { length: 2 },
  });
});

test('the preview recovers a lost store from the snapshot of an earlier page load', async ({
  app,
  page,
}) => {
  await app.openScenario();
  await app.pickFile('Đã có bản sao lưu?', 'test/fixtures/backup-v1.json');
  await app.pressControls('Khôi phục');
  await app.waitForText('Đã khôi phục dữ liệu');

  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => /^(head|page)/.test(key))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await page.reload();
  await app.pressControls(/^Lấy lại bản/, 'Khôi phục');

  await app.expectLabelledAmount('Tổng tiền khách nợ: 300.000 ₫');
});

test('a wide window shows the preview at the width of a phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });

  await app.openScenario('sample');

  expect((await page.getByRole('tablist').boundingBox()).width).toBe(430);
});

test('the QR code on a dark screen decodes to the account and the balance', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.openScenario('sample');

  await app.pressControls(MAI, 'Mã QR');
  await app.waitForText('LE THI BA');

  expect(decodePayment(await page.screenshot())).toEqual(MAI_PAYMENT);
});

test('the shared reminder image still scans after JPEG compression', async ({ app, page }) => {
  await app.openScenario('sample');
  await app.pressControls(MAI, 'Nhắc nợ');
  const image = readFileSync(await app.downloadFile('Gửi ảnh'));

  await page.setContent(`<img src="data:image/png;base64,${image.toString('base64')}">`);
  const compressedImage = await page.screenshot({ type: 'jpeg', quality: 30 });
  await page.setContent(`<img src="data:image/jpeg;base64,${compressedImage.toString('base64')}">`);

  expect(decodePayment(await page.screenshot())).toEqual(MAI_PAYMENT);
});

for (const [distance, title] of [
  [120, 'Ghi nợ'],
  [-120, 'Thu tiền'],
]) {
  test(`swiping an overview row by ${distance} opens ${title}`, async ({ app, page }) => {
    await app.openScenario('sample');

    await app.swipeRow(/^Trần Văn Bình/, distance);

    await expect(page.getByRole('dialog', { name: title })).toContainText('Trần Văn Bình');
  });
}

test('swiping an entry offers to delete it', async ({ app }) => {
  await app.openScenario('sample');
  await app.pressControls(MAI);

  await app.swipeRow(/^Thu tiền .*Chuyển khoản/, -130);
  await app.pressControls('Xoá', 'Xoá khoản');

  await app.expectLabelledAmount('Còn nợ: 1.450.000 ₫');
});

test('a swiped entry closes when a new entry takes its position', async ({ app }) => {
  await app.openScenario('sample');
  await app.pressControls(MAI);
  await app.swipeRow(/^Thu tiền .*Chuyển khoản/, -130);
  await expect(app.getControl('Xoá')).toBeVisible();

  await app.pressControls('Ghi nợ', '285.000', /^Ghi nợ 285/);

  await expect(app.getControl('Xoá')).toBeHidden();
});

test('tapping the backdrop closes a sheet', async ({ app, page }) => {
  await app.openScenario('sample');
  await app.pressControls(MAI, 'Tuỳ chọn khác');
  await app.waitForText('Xoá khách');

  await page.mouse.click(195, 200);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the lists of a large ledger are virtualised', async ({ app, page }) => {
  await app.openScenario('large');

  await app.pressControls('Đơn hàng');
  await app.waitForText('DH20000');

  expect(await page.getByRole('button', { includeHidden: true }).count()).toBeLessThan(120);
});
