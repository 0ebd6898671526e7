import type { ReactElement } from 'react';

import {
  FLOATING_BUTTON_SIZE,
  FLOATING_MARGIN,
  SCREEN_MARGIN,
  TOUCH_TARGET_SIZE,
} from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { useFloatingButtonCorner } from './screen/Screen';
import { Touchable } from './Touchable';

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: 'filled' | 'plain' | 'floating';
  /** For a stepper, which may be pressed quickly. */
  readonly isRepeatable?: boolean;
}

const ICON_COLORS = { filled: 'text', plain: 'textSecondary', floating: 'onPrimary' } as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  isRepeatable,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  useFloatingButtonCorner(variant === 'floating');
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      isRepeatable={isRepeatable}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} size={variant === 'floating' ? 26 : 22} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  filled: { backgroundColor: colors.inputBackground },
  floating: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: FLOATING_MARGIN,
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
