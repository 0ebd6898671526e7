import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADII, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTextFit } from '../theme/TextFit';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'segmentTrack' },
  tinted: { foreground: 'info', background: 'infoBackground' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  success: { foreground: 'onPrimary', background: 'success' },
  link: { foreground: 'primary', background: 'transparent' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly icon?: IconName;
  readonly isLoading?: boolean;
  readonly isDisabled?: boolean;
  /** Shares the width of a `WrapRow` with its siblings. */
  readonly isExpanded?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isExpanded = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = isDisabled
    ? ({ foreground: 'textSecondary', background: 'inputBackground' } as const)
    : BUTTON_VARIANTS[variant];
  const isSmall = variant === 'tinted' || variant === 'link';
  // Buttons that share a row give up their icons and some text size before they wrap.
  const { isNarrow, isLargeText } = useTextFit();
  const isTight = isExpanded && isNarrow;
  const hasIconRoom = !isTight || !(isSmall || isLargeText);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isSmall && styles.small,
        variant === 'link' && styles.link,
        isExpanded && styles.expanded,
        { backgroundColor: colors[background] },
      ]}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors[foreground]} /> : null}
      {icon && hasIconRoom && !isLoading ? (
        <Icon name={icon} color={foreground} size={isSmall ? 18 : 20} />
      ) : null}
      <AppText
        variant={isSmall || isTight ? 'label' : 'emphasis'}
        weight="semiBold"
        color={foreground}
        align="center"
        isCompact
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 54,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.pill,
  },
  small: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 12, gap: 6 },
  link: { paddingHorizontal: 0, minWidth: TOUCH_TARGET_SIZE },
  expanded: { flexGrow: 1, paddingHorizontal: 6 },
});
