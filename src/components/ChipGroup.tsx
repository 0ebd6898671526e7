import { useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { RADII, SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { AppText } from './AppText';
import { Row } from './layout';
import { Touchable } from './Touchable';

interface HorizontalScrollProps {
  readonly ref?: Ref<ScrollView>;
  readonly children: ReactNode;
}

/** Scrolls sideways through the screen margins when its content is wider than the screen. */
export function HorizontalScroll({ ref, children }: HorizontalScrollProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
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
  const { width: windowWidth } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  // A chip that is selected later was pressed, so it is already in view.
  const [initialValue] = useState(selectedValue);

  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const overflow = layout.x + layout.width + 2 * SCREEN_MARGIN - windowWidth;
    if (overflow > 0)
      scrollView.current?.scrollTo({ x: overflow + SCREEN_MARGIN, animated: false });
  }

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
            onLayout={value === initialValue ? revealChip : undefined}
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
  return isWrapped ? chips : <HorizontalScroll ref={scrollView}>{chips}</HorizontalScroll>;
}

const useStyles = createStylesHook((colors) => ({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollContent: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  group: { minHeight: TOUCH_TARGET_SIZE },
  wrapped: { flexWrap: 'wrap', paddingVertical: 4 },
  chip: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.inputBackground,
  },
  selected: { backgroundColor: colors.primary },
}));
