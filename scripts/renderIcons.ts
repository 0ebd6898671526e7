import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium';

const STYLES_BY_FILE_NAME = {
  'icon.png': '',
  'icon-background.png': '#drawing { display: none }',
  // Android masks an adaptive icon and the splash image to about their central two thirds.
  'icon-foreground.png':
    '#background { display: none } #drawing { scale: 0.68; transform-origin: center }',
};

async function renderIcons(): Promise<void> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const [fileName, style] of Object.entries(STYLES_BY_FILE_NAME)) {
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${style}</style>${svg}`,
    );
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
