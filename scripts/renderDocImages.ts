import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium';

/** Each picture of the docs is a strip of the files that `npm run screenshots` writes. */
const STRIPS = {
  overview: ['light/debts', 'light/entry-payment', 'light/orders', 'dark/tax'],
  debts: ['light/debts', 'light/customer', 'light/entry-payment', 'light/paper-import-flagged'],
  collection: ['light/reminders', 'light/reminder', 'light/statement', 'light/debt-report'],
  orders: ['light/orders', 'light/order-form-suggestions', 'light/orders-batch', 'light/cod'],
  'tax-and-backup': ['light/tax', 'light/cash-book', 'light/tax-filing', 'light/settings'],
};

const STYLE = `
  body { margin: 0; padding: 16px; display: inline-flex; gap: 16px; background: #D8DEE6 }
  img { width: 300px; border-radius: 20px }`;

function createImageTag(name: string): string {
  return `<img src="data:image/png;base64,${readFileSync(`screenshots/390-${name}.png`, 'base64')}">`;
}

async function renderDocImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ deviceScaleFactor: 1.25 });
  for (const [stripName, names] of Object.entries(STRIPS)) {
    await page.setContent(
      `<!doctype html><style>${STYLE}</style>${names.map(createImageTag).join('')}`,
    );
    await page.locator('body').screenshot({ path: `docs/images/${stripName}.jpg`, quality: 85 });
  }
  await browser.close();
}

void renderDocImages();
