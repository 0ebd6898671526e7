import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStylesHook, useColors } from '../theme/theme';

interface ProgressBarProps {
  readonly label: string;
  /** From 0 to 1. A larger value fills the bar. */
  readonly progress: number;
  readonly color?: ColorName;
}

export function ProgressBar({
  label,
  progress,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const percent = Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: 8, borderRadius: 4 },
}));
