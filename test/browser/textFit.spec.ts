import { expect } from '@playwright/test';

import { enterState } from './allStates';
import { test } from './AppDriver';
import { enlargeText, SMALL_VIEWPORT } from './displays';

test.use({ viewport: SMALL_VIEWPORT });

function countLines(locator) {
  return locator.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getClientRects().length;
  });
}

test('the overview shows the first balance at large text', async ({ app, page }) => {
  await enterState(app, 'backup-reminder');

  await enlargeText(page);

  await expect(page.getByText('3.200.000 ₫')).toBeInViewport({ ratio: 1 });
});

for (const [stateName, text] of [
  ['orders-filtered', 'Đơn hàng'],
  ['tax', 'Cả năm'],
  ['paper-import', 'Nhập từ sổ giấy'],
]) {
  test(`"${text}" stays on one line at large text`, async ({ app, page }) => {
    await enterState(app, stateName);

    await enlargeText(page);

    const label = page.getByText(text, { exact: true }).filter({ visible: true }).first();
    expect(await countLines(label)).toBe(1);
  });
}

test('a due day stays on one line', async ({ app, page }) => {
  await enterState(app, 'suppliers');

  expect(await countLines(page.getByText('Hẹn 15/01/2027'))).toBe(1);
});

test('a chip that starts selected is scrolled into view', async ({ app }) => {
  await enterState(app, 'cod-return');

  await expect(app.getControl('Trả hàng')).toBeInViewport({ ratio: 1 });
});
