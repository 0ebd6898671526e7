import { expect } from '@playwright/test';

import { test } from './AppDriver';

const ADDRESS =
  'Phòng 1205, toà Landmark 3, chung cư Vinhomes Central Park, 720A đường Điện Biên Phủ, phường 22, quận Bình Thạnh, thành phố Hồ Chí Minh';

test('the address field shows all of a pasted address', async ({ app, page }) => {
  await app.openScenario('empty');
  await app.pressControls('Đơn hàng', 'Thêm đơn hàng', 'Dán tin nhắn');

  await app.fillFields({ 'Tin nhắn của khách': `Đỗ Lan\n0900000002\n${ADDRESS}` });
  await app.pressControls('Điền vào đơn');

  const field = page.getByLabel('Địa chỉ giao hàng');
  await expect(field).toHaveValue(ADDRESS);
  await expect
    .poll(() => field.evaluate((input) => input.scrollHeight - input.clientHeight))
    .toBe(0);
});

test('a new order in progress comes back after a reload', async ({ app, page }) => {
  await app.openScenario();
  await app.pressControls('Đơn hàng', 'Thêm đơn hàng');
  await app.fillFields({ 'Tên khách': 'Đỗ Lan' });

  await page.reload();

  await expect(page.getByLabel('Tên khách')).toHaveValue('Đỗ Lan');
});
