import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '../theme/metrics';
import { useTextFit } from '../theme/TextFit';
import { createStylesHook } from '../theme/theme';
import { AppText } from './AppText';
import { HorizontalScroll } from './ChipGroup';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  readonly label: string;
  readonly values: readonly Value[];
  readonly selectedValue: Value;
  readonly onSelect: (value: Value) => void;
  readonly getLabel: (value: Value) => string;
  /** A count shown above each label. */
  readonly getCount?: (value: Value) => string;
}

/** More segments than this keep their labels on one line, and scroll where they do not fit. */
const MAX_FIXED_SEGMENT_COUNT = 3;

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  onSelect,
  getLabel,
  getCount,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useTextFit();
  const isScrollable = values.length > MAX_FIXED_SEGMENT_COUNT;
  const labelVariant = isNarrow ? 'caption' : 'label';
  const track = (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        const textProps = {
          color: isSelected ? 'text' : 'textSecondary',
          align: 'center',
          isCompact: true,
        } as const;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            aria-label={getCount ? `${getLabel(value)} (${getCount(value)})` : getLabel(value)}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              !isScrollable && styles.shrinkable,
              !isScrollable && (isNarrow ? styles.tight : styles.equalWidth),
              isSelected && styles.selected,
            ]}
          >
            {getCount ? (
              <AppText {...textProps} weight="semiBold">
                {getCount(value)}
              </AppText>
            ) : null}
            <AppText
              {...textProps}
              variant={getCount ? 'badge' : labelVariant}
              weight={isSelected ? 'semiBold' : 'medium'}
            >
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
  return isScrollable ? <HorizontalScroll>{track}</HorizontalScroll> : track;
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexGrow: 1,
    padding: 4,
    borderRadius: RADII.sheet,
    backgroundColor: colors.segmentTrack,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 36,
    minWidth: 44,
    paddingHorizontal: 5,
    paddingVertical: 4,
    borderRadius: RADII.summary,
  },
  shrinkable: { flexShrink: 1 },
  tight: { paddingHorizontal: 3 },
  equalWidth: { flexBasis: 0 },
  selected: { backgroundColor: colors.segmentSelected, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
