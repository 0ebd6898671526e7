import { expect } from '@playwright/test';

import { enterState } from './allStates';
import { test } from './AppDriver';
import { LARGE_VIEWPORT, SMALL_VIEWPORT } from './displays';
import { findCoveredControls } from './findCoveredControls';

for (const viewport of [LARGE_VIEWPORT, SMALL_VIEWPORT]) {
  for (const name of ['toast-floating-button', 'toast-footer', 'entry-write-failed']) {
    test(`the toast of ${name} covers no pinned control at ${viewport.width} dp`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize(viewport);

      await enterState(app, name);

      await expect(page.getByRole('status')).toBeInViewport({ ratio: 1 });
      expect(await findCoveredControls(page)).toEqual([]);
    });
  }
}

test('a sheet that the keyboard shortens keeps its focused field in view', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SMALL_VIEWPORT);

  await enterState(app, 'sheet-keyboard');

  await expect(app.getField('Tên chủ tài khoản')).toBeInViewport({ ratio: 1 });
});
