import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { emulateFontScale } from './displays';

const STATE_DIRECTORY = path.resolve('test/browser/states');
const loadModule = createRequire(STATE_DIRECTORY);

/** Every screen, sheet and state: the dev scenario to open, then the steps that lead to it. */
export const STATES = Object.assign(
  {},
  ...readdirSync(STATE_DIRECTORY).map(
    (name) => loadModule(path.join(STATE_DIRECTORY, name)).STATES,
  ),
);

export const CRASH_STATE = 'start-crash';

export async function enterState(app, name) {
  const [scenario, ...steps] = STATES[name];
  await emulateFontScale(app.page);
  await app.openScenario(scenario);
  for (const runStep of steps) await runStep(app);
  await waitForPaint(app.page);
}

/** Waits for a pressed control to lose its pressed look, and for deferred renders. */
export function waitForPaint(page) {
  return page.evaluate(
    () => new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 150)),
  );
}
