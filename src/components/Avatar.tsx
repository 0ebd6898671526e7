import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../theme/colors';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface CircleProps {
  readonly tone: Tone;
  readonly size?: number;
  readonly children: ReactNode;
}

export function Circle({ tone, size = 42, children }: CircleProps): ReactElement {
  const backgroundColor = useColors()[TONES[tone].background];
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.circle, shape, { backgroundColor }]}>
      {children}
    </View>
  );
}

export function IconCircle({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  return (
    <Circle tone={tone} size={40}>
      <Icon name={icon} color={TONES[tone].foreground} size={20} />
    </Circle>
  );
}

const AVATAR_TONES = ['info', 'success', 'warning', 'danger'] as const;

/** Vietnamese names end with the given name, so the last two words identify a person best. */
function getInitials(name: string): string {
  const words = name.split(/\s+/);
  const capitalizedWords = words.filter((word) => word[0] !== word[0]?.toLowerCase());
  return (capitalizedWords.length > 0 ? capitalizedWords : words)
    .slice(-2)
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

export function Avatar({ name }: { name: string }): ReactElement {
  const codeSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = AVATAR_TONES[codeSum % AVATAR_TONES.length] ?? 'info';
  return (
    <Circle tone={tone}>
      <AppText weight="semiBold" color={TONES[tone].foreground} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
