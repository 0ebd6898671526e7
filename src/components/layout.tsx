import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  readonly gap?: number;
}

export function Column({ gap = 12, style, ...viewProps }: StackProps): ReactElement {
  return <View style={[{ gap }, style]} {...viewProps} />;
}

export function Row({ gap = 12, style, ...viewProps }: StackProps): ReactElement {
  return <View style={[styles.row, { gap }, style]} {...viewProps} />;
}

/** Takes the space that its siblings leave. */
export function Fill({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.fill, style]} {...viewProps} />;
}

/** Lays its children side by side, and moves one to the next line when it does not fit. */
export function WrapRow({ gap = 8, style, ...viewProps }: StackProps): ReactElement {
  return <View style={[styles.row, styles.wrap, { gap }, style]} {...viewProps} />;
}

interface SplitRowProps {
  readonly children: ReactNode;
  readonly trailing: ReactNode;
}

/** `trailing` is right-aligned, and moves to its own line when it would squeeze `children`. */
export function SplitRow({ children, trailing }: SplitRowProps): ReactElement {
  return (
    <View style={[styles.row, styles.wrap, styles.split]}>
      <View style={styles.leading}>{children}</View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  split: { columnGap: 12 },
  leading: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  trailing: { marginLeft: 'auto', maxWidth: '100%', alignItems: 'flex-end' },
});
