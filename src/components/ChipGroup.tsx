import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { RADII, SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { AppText } from './AppText';
import { Row } from './layout';
import { Touchable } from './Touchable';

/** Scrolls sideways through the screen margins when its content is wider than the screen. */
export function HorizontalScroll({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

interface ChipGroupProps<Value> {
  readonly label: string;
  readonly values: readonly Value[];
  readonly selectedValue: Value;
  readonly onSelect: (value: Value) => void;
  readonly getLabel: (value: Value) => string;
  /** Shows every chip, on as many lines as they need, instead of scrolling sideways. */
  readonly isWrapped?: boolean;
}

export function ChipGroup<Value extends string | number>({
  label,
  values,
  selectedValue,
  onSelect,
  getLabel,
  isWrapped = false,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const chips = (
    <Row
      gap={8}
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isWrapped && styles.wrapped]}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={4}
            onPress={() => onSelect(value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            <AppText isCompact variant="label" color={isSelected ? 'onPrimary' : 'text'}>
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
  return isWrapped ? chips : <HorizontalScroll>{chips}</HorizontalScroll>;
}

const useStyles = createStylesHook((colors) => ({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollContent: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  group: { minHeight: TOUCH_TARGET_SIZE },
  wrapped: { flexWrap: 'wrap', paddingVertical: 4 },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.inputBackground,
  },
  selected: { backgroundColor: colors.primary },
}));
