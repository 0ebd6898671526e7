import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { AmountText, CARD_HORIZONTAL_INSET } from './AmountText';
import { Caption } from './AppText';
import { Icon } from './Icon';
import { Row } from './layout';
import { Touchable } from './Touchable';

interface SummaryTotal {
  readonly label: string;
  readonly value: string;
  readonly onPress?: () => void;
}

type TotalPosition = 'left' | 'right' | 'line';

/** Upper bounds of the mean character widths at font scale 1, in dp. */
const LABEL_CHARACTER_WIDTH = 7.4;
const VALUE_CHARACTER_WIDTH = 9.4;
const CHEVRON_SIZE = 18;

function estimateWidth({ label, value, onPress }: SummaryTotal, fontScale: number): number {
  return Math.max(
    label.length * LABEL_CHARACTER_WIDTH * fontScale,
    value.length * VALUE_CHARACTER_WIDTH * fontScale + (onPress ? CHEVRON_SIZE : 0),
  );
}

function Total({
  label,
  value,
  onPress,
  position,
}: SummaryTotal & { position: TotalPosition }): ReactElement {
  const accessibleName = `${label}: ${value}`;
  const content = (
    <>
      <Caption isCompact color="onSummarySecondary">
        {label}
      </Caption>
      <Row gap={0} style={position === 'line' && styles.lineValue}>
        <AmountText color="onSummary">{value}</AmountText>
        {onPress ? (
          <Icon name="chevron-right" color="onSummarySecondary" size={CHEVRON_SIZE} />
        ) : null}
      </Row>
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={accessibleName}
      onPress={onPress}
      style={[styles[position], styles.pressable]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={accessibleName} style={styles[position]}>
      {content}
    </View>
  );
}

/** Two totals in the corners of a `SummaryCard`, or one on each line where they do not fit. */
export function SummaryTotals({ totals }: { totals: readonly SummaryTotal[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const compactScale = Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  const combinedWidth = totals.reduce((sum, total) => sum + estimateWidth(total, compactScale), 0);
  const isSideBySide = totals.length === 2 && combinedWidth <= width - CARD_HORIZONTAL_INSET;

  function getPosition(index: number): TotalPosition {
    if (!isSideBySide) return 'line';
    return index === 0 ? 'left' : 'right';
  }

  return (
    <View style={isSideBySide && styles.sideBySide}>
      {totals.map((total, index) => (
        <Total key={total.label} {...total} position={getPosition(index)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap' },
  left: { flexGrow: 1, alignItems: 'flex-start' },
  right: { flexGrow: 1, alignItems: 'flex-end' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
  },
  lineValue: { marginLeft: 'auto' },
  pressable: { minHeight: TOUCH_TARGET_SIZE },
});
