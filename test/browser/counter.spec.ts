import { expect } from '@playwright/test';

import { enterState } from './allStates';
import { test } from './AppDriver';
import { enlargeText, SMALL_VIEWPORT } from './displays';

test.use({ viewport: SMALL_VIEWPORT });

test('the overview shows a customer and the balance at 320 dp and font scale 2', async ({
  app,
  page,
}) => {
  await enterState(app, 'debts');

  await enlargeText(page);

  const balanceBox = await page.getByText('3.200.000').boundingBox();
  const tabBox = await page.getByRole('tab').first().boundingBox();
  expect(balanceBox.y + balanceBox.height).toBeLessThanOrEqual(tabBox.y);
});
