import { test as baseTest, expect } from '@playwright/test';

import { DOUBLE_TAP_MILLISECONDS } from '../../src/components/doubleTap';

/** 18:00 on Sunday 10 January 2027 in Vietnam. */
const START_TIME = new Date('2027-01-10T11:00:00.000Z');
const CONTROL_ROLES = ['radio', 'checkbox', 'switch', 'tab', 'link'];

/** Operates the app by role and label, as its owner would. */
class AppDriver {
  constructor(readonly page) {}

  async openScenario(scenario) {
    await this.page.goto(scenario ? `/?scenario=${scenario}` : '/');
  }

  /** A string must match the whole name. */
  getControl(name) {
    const options = { name, exact: true };
    const buttons = this.page.getByRole('button', options);
    return CONTROL_ROLES.reduce(
      (controls, role) => controls.or(this.page.getByRole(role, options)),
      buttons,
    ).first();
  }

  getField(label) {
    const options = { name: label, exact: true };
    return this.page.getByRole('textbox', options).or(this.page.getByRole('searchbox', options));
  }

  /** Advances the page's clock before each press, so that two presses are never a double tap. */
  async pressControls(...names) {
    for (const name of names) {
      await this.page.clock.fastForward(DOUBLE_TAP_MILLISECONDS);
      await this.getControl(name).click();
    }
  }

  async doubleTap(name, options) {
    const control = this.getControl(name);
    await control.click({ trial: true });
    await this.doubleTapAt(await control.boundingBox(), options);
  }

  /**
   * Clicks twice at one point of a box. The page's clock is paused and stepped, so that on any
   * machine the second click comes 200 ms later and lands on what the first one rendered.
   */
  async doubleTapAt({ x, y, width, height }, { widthFraction = 0.5, heightFraction = 0.5 } = {}) {
    const { clock, mouse } = this.page;
    await clock.pauseAt((await this.page.evaluate(() => Date.now())) + 5_000);
    for (let clickCount = 0; clickCount < 2; clickCount++) {
      await mouse.click(x + width * widthFraction, y + height * heightFraction);
      for (let stepCount = 0; stepCount < 10; stepCount++) await clock.runFor(20);
    }
    await clock.resume();
  }

  async fillFields(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) await this.getField(label).fill(text);
  }

  async swipeRow(name, distance) {
    const control = this.getControl(name);
    await control.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await control.boundingBox();
    await this.page.mouse.move(x + width / 2, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }

  /** `file` is a path or a Playwright file payload. */
  async pickFile(buttonName, file) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressControls(buttonName);
    await (await chooser).setFiles(file);
  }

  /** Returns the path of the file that the button produces. */
  async downloadFile(buttonName) {
    const download = this.page.waitForEvent('download');
    await this.pressControls(buttonName);
    return (await download).path();
  }

  async waitForText(text) {
    const match = this.page.getByText(text).filter({ visible: true }).first();
    await expect(match).toBeVisible();
    await match.scrollIntoViewIfNeeded();
  }

  /** Asserts on an amount that has its label in its accessible name, such as a total. */
  async expectLabelledAmount(name) {
    await expect(this.page.getByRole('group', { name, exact: true }).first()).toBeVisible();
  }
}

/** Every browser test fails on a console error, or on a request that would leave the machine. */
export const test = baseTest.extend({
  expectsConsoleErrors: [false, { option: true }],
  app: async ({ page, baseURL, expectsConsoleErrors }, provide) => {
    const consoleErrors = [];
    const outsideRequests = [];
    page.on('pageerror', (error) => consoleErrors.push(error.message));
    page.on(
      'console',
      (message) => message.type() === 'error' && consoleErrors.push(message.text()),
    );
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        outsideRequests.push(route.request().url());
        return route.abort();
      },
    );
    await page.clock.setSystemTime(START_TIME);

    await provide(new AppDriver(page));

    expect(outsideRequests).toEqual([]);
    if (!expectsConsoleErrors) expect(consoleErrors).toEqual([]);
  },
});
