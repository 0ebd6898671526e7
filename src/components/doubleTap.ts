export const DOUBLE_TAP_MILLISECONDS = 350;
const DOUBLE_TAP_DISTANCE = 48;

export interface Tap {
  readonly x: number;
  readonly y: number;
  /** In milliseconds. */
  readonly timestamp: number;
  /** True for a keypad key or a stepper, which is pressed quickly on purpose. */
  readonly isRepeatable: boolean;
}

/** Returns a function that records `tap`, and returns false if it only repeats the previous one. */
export function createTapFilter(): (tap: Tap) => boolean {
  let previousTap: Tap | null = null;
  return function acceptTap(tap) {
    const isIgnored =
      previousTap !== null &&
      !previousTap.isRepeatable &&
      tap.timestamp - previousTap.timestamp < DOUBLE_TAP_MILLISECONDS &&
      Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) <= DOUBLE_TAP_DISTANCE;
    // An ignored tap restarts the interval, so that a triple tap also does one thing.
    previousTap = isIgnored ? { ...tap, isRepeatable: false } : tap;
    return !isIgnored;
  };
}
