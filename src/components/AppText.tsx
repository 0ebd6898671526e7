import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';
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
  /** For text in a fixed space, such as a control or a figure. It scales up less. */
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
  const colors = useColors();
  const textStyle = TEXT_STYLES[variant];
  const fontFamily = weight ? FONT_FAMILIES[weight] : textStyle.fontFamily;
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        textStyle,
        { color: colors[color], fontFamily, textAlign: align, flexShrink: 1 },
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
