import { useDeferredValue, type ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_CLEARANCE, SCREEN_MARGIN } from '../../theme/metrics';

export interface ScreenListProps<Item> extends FlatListProps<Item> {
  readonly data: readonly Item[];
  /** Identifies the search and filters. When it changes, the first rows paint ahead of the rest. */
  readonly filterKey?: string;
}

const FIRST_PAINT_ROW_COUNT = 4;

/** A virtualised list with the screen margins, whose last row scrolls clear of a floating button. */
export function ScreenList<Item>({
  data,
  filterKey,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + FLOATING_BUTTON_CLEARANCE;
  const isFirstPaint = useDeferredValue(filterKey) !== filterKey;
  return (
    <FlatList
      data={isFirstPaint ? data.slice(0, FIRST_PAINT_ROW_COUNT) : data}
      tabIndex={0}
      initialNumToRender={7}
      maxToRenderPerBatch={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      {...listProps}
    />
  );
}
