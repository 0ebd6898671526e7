import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { tapFilter } from './doubleTap';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
  /** For a keypad key or a stepper: the next press counts however soon it follows. */
  readonly isRepeatable?: boolean;
}

const PRESSED_STYLE = { opacity: 0.6 };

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
        if (tapFilter.acceptPress(event, isRepeatable)) onPress?.(event);
      }}
      {...pressableProps}
    />
  );
}
