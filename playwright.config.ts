import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

const ADDRESS = `127.0.0.1:${process.env.PREVIEW_PORT ?? 4173}`;

export default defineConfig({
  fullyParallel: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://${ADDRESS}`,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    // Not Vietnam's zone, so that code which uses the device's zone fails.
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
  },
  webServer: {
    command: `serve dev/dist --no-clipboard --no-request-logging --listen tcp://${ADDRESS}`,
    url: `http://${ADDRESS}`,
    env: { NO_UPDATE_CHECK: '1' },
  },
  projects: [
    { name: 'browser', testDir: 'test/browser', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'test/browser', testMatch: 'screenshots.ts' },
    { name: 'bench', testDir: 'bench', testMatch: 'screens.ts', workers: 1 },
  ],
});
