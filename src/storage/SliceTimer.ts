export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(resolve, 0);
    // Android runs no timer in the background, where a copy must still end. Idle callbacks do run.
    globalThis.requestIdleCallback?.(() => resolve());
  });
}

/** Tells a long loop when to let input and rendering run. */
export class SliceTimer {
  private startTime = Date.now();

  constructor(private readonly sliceMilliseconds: number) {}

  isElapsed(): boolean {
    // The absolute value ends the slice when the clock is set back.
    return Math.abs(Date.now() - this.startTime) >= this.sliceMilliseconds;
  }

  async startNextSlice(): Promise<void> {
    await yieldToEventLoop();
    this.startTime = Date.now();
  }
}
