import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createTapFilter } from './doubleTap';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
  /** For a keypad key or a stepper: the next press counts however soon it follows. */
  readonly isRepeatable?: boolean;
}

const PRESSED_STYLE = { opacity: 0.6 };

/** Shared by all controls, because a second tap lands on whatever the first one put there. */
const acceptTap = createTapFilter();

function acceptPress(event: GestureResponderEvent, isRepeatable: boolean): boolean {
  const { pageX, pageY, timestamp } = event.nativeEvent;
  // A press by TalkBack or a hardware keyboard has no position.
  if (!pageX && !pageY) return true;
  // The time of the touch, not of this call, which a slow render delays. Browsers spell it timeStamp.
  return acceptTap({ x: pageX, y: pageY, timestamp: timestamp ?? event.timeStamp, isRepeatable });
}

/**
 * The base of everything that can be tapped, so that each has a role and a pressed state, and
 * ignores the second tap of a double tap.
 */
export function Touchable({
  style,
  onPress,
  isRepeatable = false,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      onPress={(event) => {
        if (acceptPress(event, isRepeatable)) onPress?.(event);
      }}
      {...pressableProps}
    />
  );
}
