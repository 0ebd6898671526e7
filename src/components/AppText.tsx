import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStylesHook } from '../theme/theme';
import {
  FONT_FAMILIES,
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type FontWeight,
  type TextVariant,
} from '../theme/typography';

export interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly weight?: FontWeight;
  readonly align?: 'center' | 'right';
  /** For text in a fixed space, such as a control or an amount. It scales up less. */
  readonly isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isCompact = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        styles.text,
        styles[variant],
        colorStyles[color],
        weight && styles[weight],
        align && styles[align],
        style,
      ]}
      {...textProps}
    />
  );
}

/** Secondary text under or beside a main line. */
export function Caption(props: AppTextProps): ReactElement {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}

export function SectionTitle(props: AppTextProps): ReactElement {
  return <AppText role="heading" variant="emphasis" {...props} />;
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  regular: { fontFamily: FONT_FAMILIES.regular },
  medium: { fontFamily: FONT_FAMILIES.medium },
  semiBold: { fontFamily: FONT_FAMILIES.semiBold },
  bold: { fontFamily: FONT_FAMILIES.bold },
  text: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useColorStyles = createStylesHook((colors) => {
  const entries = Object.entries(colors).map(([name, color]) => [name, { color }]);
  return Object.fromEntries(entries) as Record<ColorName, { color: string }>;
});
