import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_CLEARANCE, SCREEN_MARGIN, SCREENFUL_ROW_COUNT } from '../../theme/metrics';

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

/** A virtualised list with the screen margins, whose last row scrolls clear of a floating button. */
export function ScreenList<Item>(listProps: ScreenListProps<Item>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + FLOATING_BUTTON_CLEARANCE;
  return (
    <FlatList
      tabIndex={0}
      initialNumToRender={SCREENFUL_ROW_COUNT}
      maxToRenderPerBatch={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      {...listProps}
    />
  );
}
