import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_MILLISECONDS = 350;
const DOUBLE_TAP_DISTANCE = 48;

interface Tap {
  readonly x: number;
  readonly y: number;
  /** In milliseconds. */
  readonly timestamp: number;
}

interface TapFilter {
  /** Returns true if `event` follows the last press closely in both time and position. */
  readonly isSecondTap: (event: GestureResponderEvent) => boolean;
  /**
   * Records a press, and returns false if it is a second tap. `isRepeatable` is for a keypad key or
   * a stepper, after which the next press always counts.
   */
  readonly acceptPress: (event: GestureResponderEvent, isRepeatable: boolean) => boolean;
}

/** Returns null for a press by TalkBack or a hardware keyboard, which has no position. */
function readTap(event: GestureResponderEvent): Tap | null {
  const { pageX, pageY, timestamp } = event.nativeEvent;
  if (!pageX && !pageY) return null;
  // The time of the touch, not of this call, which a slow render delays. A click has `timeStamp`.
  return { x: pageX, y: pageY, timestamp: timestamp ?? event.timeStamp };
}

export function createTapFilter(): TapFilter {
  let firstTap: Tap | null = null;

  function isSecondTap(event: GestureResponderEvent): boolean {
    const tap = readTap(event);
    if (tap === null || firstTap === null) return false;
    return (
      tap.timestamp - firstTap.timestamp < DOUBLE_TAP_MILLISECONDS &&
      Math.hypot(tap.x - firstTap.x, tap.y - firstTap.y) <= DOUBLE_TAP_DISTANCE
    );
  }

  function acceptPress(event: GestureResponderEvent, isRepeatable: boolean): boolean {
    const isAccepted = !isSecondTap(event);
    // An ignored tap restarts the interval, so that a triple tap also does one thing.
    firstTap = isAccepted && isRepeatable ? null : readTap(event);
    return isAccepted;
  }

  return { isSecondTap, acceptPress };
}

/** Shared by all controls, because a second tap lands on whatever the first one put there. */
export const tapFilter = createTapFilter();
