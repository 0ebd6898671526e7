import { runInSlices, TaskCancelledError } from '../../src/state/runInSlices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each step moves the clock 10 ms without running timers, as blocking work would. */
function* runSteps(stepCount, log = []) {
  for (let step = 1; step <= stepCount; step++) {
    jest.setSystemTime(Date.now() + 10);
    log.push(`step ${step}`);
    yield step / stepCount;
  }
  return 'done';
}

test('runInSlices lets a pending timer run before a long task ends', async () => {
  const log = [];
  setTimeout(() => log.push('timer'), 0);

  void runInSlices(runSteps(3, log));
  await jest.runAllTimersAsync();

  expect(log).toEqual(['step 1', 'step 2', 'timer', 'step 3']);
});

test('runInSlices rejects once its signal is aborted', async () => {
  const controller = new AbortController();

  const result = runInSlices(runSteps(9), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toBeInstanceOf(TaskCancelledError);
});

describe('in the background on Android, where only idle callbacks run', () => {
  beforeEach(
    () => (globalThis.requestIdleCallback = (callback) => Promise.resolve().then(callback)),
  );
  afterEach(() => delete globalThis.requestIdleCallback);

  test('runInSlices ends a long task', async () => {
    expect(await runInSlices(runSteps(9))).toBe('done');
  });
});
