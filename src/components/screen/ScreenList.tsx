import { useState, type ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_CLEARANCE, SCREEN_MARGIN, SCREENFUL_ROW_COUNT } from '../../theme/metrics';

declare module 'react-native' {
  // FlatList has this prop, and its hand-written types omit it.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  interface FlatListProps<ItemT> {
    /** Skips the rows whose item and `renderItem` are unchanged. */
    strictMode?: boolean;
  }
}

export interface ScreenListProps<Item> extends FlatListProps<Item> {
  readonly data: readonly Item[];
}

/**
 * A `keyExtractor` for a long list whose rows hold no typed input. A search or a save then updates
 * the mounted rows instead of replacing them, and their measured positions stay valid.
 */
export function getIndexKey(_item: unknown, index: number): string {
  return String(index);
}

/** The rows that are added each time the first ones leave part of the screen empty. */
const FILL_ROW_COUNT = 3;

/**
 * A virtualised list with the screen margins, whose last row scrolls clear of a floating button.
 * Until it is scrolled it holds one screenful, so opening, searching and saving render no hidden rows.
 */
export function ScreenList<Item>({
  data,
  initialNumToRender = SCREENFUL_ROW_COUNT,
  ListFooterComponent,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [rowLimit, setRowLimit] = useState(initialNumToRender);
  const isTruncated = data.length > rowLimit;
  const paddingBottom = isTruncated ? 0 : bottom + FLOATING_BUTTON_CLEARANCE;

  function fillScreen(): void {
    // `onEndReached` fires once for each content height, so a list that is exactly at its limit also grows.
    if (data.length >= rowLimit) setRowLimit(rowLimit + FILL_ROW_COUNT);
  }

  return (
    <FlatList
      strictMode
      tabIndex={0}
      data={isTruncated ? data.slice(0, rowLimit) : data}
      initialNumToRender={initialNumToRender}
      maxToRenderPerBatch={5}
      windowSize={5}
      onScroll={() => setRowLimit(Infinity)}
      onEndReached={fillScreen}
      onEndReachedThreshold={0.02}
      ListFooterComponent={isTruncated ? null : ListFooterComponent}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      {...listProps}
    />
  );
}
