import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';

interface CardProps extends ViewProps {
  readonly gap?: number;
  readonly highlight?: 'primary' | 'danger' | 'warning';
}

export function Card({ gap = 8, highlight, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, highlight && styles[highlight], { gap }, style]} {...viewProps} />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  primary: { borderColor: colors.primary },
  danger: { borderColor: colors.danger },
  warning: { borderColor: colors.warning },
}));
