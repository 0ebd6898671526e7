import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type ColorName, type Tone } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';

export function Dot({ color, size = 8 }: { color: ColorName; size?: number }): ReactElement {
  const backgroundColor = useColors()[color];
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}

interface BadgeProps {
  readonly label: string;
  readonly tone?: Tone;
  readonly dotColor?: ColorName;
}

export function Badge({ label, tone = 'neutral', dotColor }: BadgeProps): ReactElement {
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {dotColor ? <Dot color={dotColor} /> : null}
      <AppText isCompact variant="badge" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
});
