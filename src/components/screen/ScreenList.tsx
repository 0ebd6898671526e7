import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_CLEARANCE, SCREEN_MARGIN } from '../../theme/metrics';

/** A virtualised list with the screen margins, whose last row scrolls clear of a floating button. */
export function ScreenList<Item>(props: FlatListProps<Item>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + FLOATING_BUTTON_CLEARANCE;
  return (
    <FlatList
      tabIndex={0}
      initialNumToRender={7}
      maxToRenderPerBatch={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      {...props}
    />
  );
}
