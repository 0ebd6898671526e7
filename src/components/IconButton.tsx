import type { ReactElement } from 'react';

import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: 'filled' | 'plain' | 'floating';
}

const ICON_COLORS = { filled: 'text', plain: 'textSecondary', floating: 'onPrimary' } as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, styles[variant]]}>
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
    bottom: 16,
    width: 56,
    height: 56,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
