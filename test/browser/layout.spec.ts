import { expect } from '@playwright/test';
import axe from 'axe-core';

import { CRASH_STATE, enterState, STATES, waitForPaint } from './allStates';
import { test } from './AppDriver';
import { enlargeText, SMALL_VIEWPORT } from './displays';
import { findCoveredControls } from './findCoveredControls';

/** Returns the text that leaves the screen sideways, and the amounts that are cut short or wrapped. */
function findOverflowingText(page) {
  return page.evaluate(() => {
    function isInsideHorizontalScroll(element) {
      if (element === null) return false;
      const { overflowX, overflowY } = getComputedStyle(element);
      return (
        (overflowX === 'auto' && overflowY === 'hidden') ||
        isInsideHorizontalScroll(element.parentElement)
      );
    }

    function isOverflowing(element) {
      const { left, right } = element.getBoundingClientRect();
      const isOffScreen = left < -1 || right > window.innerWidth + 1;
      const isAmount = /\d{3}(\u00a0₫)?$/.test(element.textContent);
      const isCutShort = isAmount && element.scrollWidth > element.clientWidth + 1;
      const isBareAmount = /^[+−]?[\d.]+\u00a0₫$/.test(element.textContent);
      const isWrapped =
        isBareAmount &&
        element.clientHeight > 1.5 * parseFloat(getComputedStyle(element).lineHeight);
      return isCutShort || isWrapped || (isOffScreen && !isInsideHorizontalScroll(element));
    }

    return [...document.querySelectorAll('#root div[dir="auto"], #root h1, #root input')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .filter(isOverflowing)
      .map((element) => element.textContent);
  });
}

async function findAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`),
  );
}

for (const name of Object.keys(STATES)) {
  test.describe(name, () => {
    test.use({ viewport: SMALL_VIEWPORT, expectsConsoleErrors: name === CRASH_STATE });

    test('is accessible in both themes and fits 320 dp at font scale 2', async ({ app, page }) => {
      await enterState(app, name);
      expect.soft(await findCoveredControls(page)).toEqual([]);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await waitForPaint(page);
        expect.soft(await findAccessibilityViolations(page)).toEqual([]);
      }

      // A swiped row is off screen by design.
      if (name === 'entry-swiped') return;
      expect.soft(await findOverflowingText(page)).toEqual([]);
      await enlargeText(page);
      expect.soft(await findOverflowingText(page)).toEqual([]);
    });
  });
}
