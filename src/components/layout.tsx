import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTextFit } from '../theme/TextFit';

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
  /** Tells that `children` holds compact text, which needs no line of its own at a large scale. */
  readonly isCompact?: boolean;
}

/**
 * `trailing` is right-aligned, and moves to its own line when it would squeeze `children`. At large
 * text both are left-aligned, one above the other.
 */
export function SplitRow({ children, trailing, isCompact = false }: SplitRowProps): ReactElement {
  const { isLargeText } = useTextFit();
  const isStacked = isLargeText && !isCompact;
  return (
    <View style={!isStacked && styles.split}>
      <View style={isLargeText ? styles.largeLeading : styles.leading}>{children}</View>
      <View style={isStacked ? styles.stackedTrailing : styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  split: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  leading: { flexGrow: 1, flexShrink: 1, flexBasis: '35%' },
  largeLeading: { maxWidth: '100%' },
  stackedTrailing: { alignItems: 'flex-start' },
  trailing: { marginLeft: 'auto', maxWidth: '100%', alignItems: 'flex-end' },
});
