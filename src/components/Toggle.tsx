import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  readonly label: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** React Native's `Switch` handles its own touches, so a double tap would toggle it twice. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.textSecondary },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.background },
}));
