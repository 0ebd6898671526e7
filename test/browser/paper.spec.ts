import { test } from './AppDriver';

const NOTEBOOK = `SỔ NỢ THÁNG 12
1. Cô Ba 350
2. Chú Tư 1250
3. Chị Thu 0900000001 1.200
4. Anh Hai 2tr5
5. Cô Ba 85
6. Bà Sáu 950`;

test('a notebook written in thousands is saved with its right total', async ({ app, page }) => {
  await app.openScenario();
  await app.pressControls('Nhập từ sổ giấy', 'Dán danh sách');
  await app.fillFields({ 'Danh sách khách nợ': NOTEBOOK });

  await app.pressControls('Đưa vào bảng', 'Đọc là nghìn đồng', /^Cùng khách/, 'Lưu tất cả');
  await app.waitForText('Đã ghi nợ cũ cho 5 khách');
  await page.reload();

  await app.expectLabelledAmount('Tổng tiền khách nợ: 6.335.000 ₫');
});
