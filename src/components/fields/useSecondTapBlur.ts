import { useRef } from 'react';
import type { FocusEvent, GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_MILLISECONDS, tapFilter } from '../doubleTap';

interface SecondTapBlur {
  /** For the `onStartShouldSetResponderCapture` of a view around the input. */
  readonly recordTouch: (event: GestureResponderEvent) => boolean;
  /** For the input's `onFocus`. */
  readonly blurAfterSecondTap: (event: FocusEvent) => void;
}

/** A text input takes the focus natively, so the focus that a second tap gives it is taken back. */
export function useSecondTapBlur(): SecondTapBlur {
  const blurDeadline = useRef(0);
  return {
    recordTouch: (event) => {
      const isSecondTap = tapFilter.isSecondTap(event);
      blurDeadline.current = isSecondTap ? performance.now() + DOUBLE_TAP_MILLISECONDS : 0;
      return false;
    },
    blurAfterSecondTap: (event) => {
      if (performance.now() < blurDeadline.current) event.currentTarget.blur();
    },
  };
}
