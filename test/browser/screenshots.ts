import { CRASH_STATE, enterState, STATES, waitForPaint } from './allStates';
import { test } from './AppDriver';
import { enlargeText, LARGE_VIEWPORT, SMALL_VIEWPORT } from './displays';

async function captureThemes(page, displayName, stateName) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await page.screenshot({ path: `screenshots/${displayName}-${colorScheme}/${stateName}.png` });
  }
}

for (const name of Object.keys(STATES)) {
  test.describe(name, () => {
    test.use({ expectsConsoleErrors: name === CRASH_STATE, deviceScaleFactor: 2 });

    test('at 390 × 844', async ({ app, page }) => {
      await page.setViewportSize(LARGE_VIEWPORT);
      await enterState(app, name);
      await captureThemes(page, '390', name);
    });

    test('at 320 × 640', async ({ app, page }) => {
      await page.setViewportSize(SMALL_VIEWPORT);
      await enterState(app, name);
      await captureThemes(page, '320', name);
      await enlargeText(page);
      await captureThemes(page, '320-large-text', name);
    });
  });
}
