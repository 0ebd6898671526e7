import { expect } from '@playwright/test';

import { test } from './AppDriver';

const BALANCE = /\d\s₫/;

function getCustomerRows(page) {
  return page
    .getByRole('button', { name: /0\d{3} \d{3} \d{3}|Chưa có số/ })
    .filter({ hasText: BALANCE });
}

test('a long list mounts one screenful until it is scrolled', async ({ app, page }) => {
  await app.openScenario('large');
  await app.getControl('Báo cáo nợ').waitFor();

  await page.clock.runFor(2_000);

  await expect(getCustomerRows(page)).toHaveCount(7);
});

test('scrolling a long list reaches the rows after its first screenful', async ({ app, page }) => {
  await app.openScenario('large');
  await getCustomerRows(page).first().hover();

  await page.mouse.wheel(0, 200);

  await expect(getCustomerRows(page).nth(20)).toBeAttached();
});

test('a long list fills a tall screen without a scroll', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 2_000 });

  await app.openScenario('large');

  await expect(getCustomerRows(page).nth(18)).toBeInViewport();
});
