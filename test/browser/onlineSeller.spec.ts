import { expect } from '@playwright/test';

import { test } from './AppDriver';

async function pasteMessage(app, message) {
  await app.pressControls('Dán tin nhắn');
  await app.fillFields({ 'Tin nhắn của khách': message });
  await app.pressControls('Điền vào đơn');
}

/** Saves two orders with COD amounts of 330.000 and 180.000, each with 30.000 of shipping. */
async function enterOrders(app) {
  await app.pressControls('Đơn hàng', 'Thêm đơn hàng');
  await pasteMessage(app, 'Đỗ Lan\n0900000002\n5/12 Trần Phú, Hải Châu, Đà Nẵng');
  await app.fillFields({
    'Tên sản phẩm, món 1': 'Cà phê rang xay',
    'Số lượng, món 1': '2',
    'Đơn giá, món 1': '150000',
    'Phí ship': '30000',
  });
  await app.pressControls('Lưu và thêm đơn');
  await pasteMessage(app, 'Lê Hạnh\n0900000003\n12 Lê Lợi, Quận 1, TP HCM\n1 cà phê rang xay');
  await app.pressControls(/^Thêm 1 món vào đơn/, 'Lưu đơn', 'Quay lại');
}

async function shipOrders(app) {
  await app.pressControls('Chọn đơn', 'Chọn tất cả', 'Xử lý 2 đơn', /^Nhập mã vận đơn/);
  await app.fillFields({
    'Mã vận đơn của DH0001': 'S100200301',
    'Mã vận đơn của DH0002': 'S100200302',
  });
  await app.pressControls('Lưu mã vận đơn', 'Xử lý 2 đơn', 'GHTK', 'Giao 2 đơn');
  await app.pressControls('Chọn đơn', 'Chọn tất cả', 'Xử lý 2 đơn', 'Hoàn thành');
}

test('pasted messages become received COD that is still there after a reload', async ({
  app,
  page,
}) => {
  await app.openScenario();
  await enterOrders(app);
  await shipOrders(app);
  await app.pressControls(/^Tiền COD/);
  await app.expectLabelledAmount('Đã giao, chưa nhận tiền: 510.000 ₫');
  await app.pressControls('Dò theo bảng kê của GHTK', /^Dán bảng kê/);
  await app.fillFields({
    'Nội dung bảng kê': 'S100200301\t330.000\t36.000\nS100200302\t0\t30.000',
  });
  await app.pressControls('Dò các đơn');
  await app.fillFields({ 'Thực nhận': '294000' });
  await app.pressControls('Đã nhận tiền COD');
  await app.waitForText('Đã nhận 294.000');

  await page.reload();

  await app.pressControls('Đơn hàng', /^Tiền COD/);
  await app.expectLabelledAmount('Đã giao, chưa nhận tiền: 180.000 ₫');
  await app.pressControls('Các lần nhận tiền', /^GHTK/);
  await app.expectLabelledAmount('Thực nhận từ GHTK: 294.000 ₫');
  await app.expectLabelledAmount('Phí shop chịu, ghi vào sổ chi: 6.000 ₫');
  await expect(app.getControl(/^Đỗ Lan/)).toHaveText(/330\.000.*DH0001 · S100200301/);
});
