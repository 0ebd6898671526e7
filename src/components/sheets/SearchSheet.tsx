import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../../theme/metrics';
import { SearchField } from '../fields/SearchField';
import { ScreenList, type ScreenListProps } from '../screen/ScreenList';
import { Sheet } from './Sheet';

interface SearchSheetProps<Item> extends ScreenListProps<Item> {
  readonly title: string;
  readonly subtitle?: string;
  readonly search: ComponentProps<typeof SearchField>;
}

/** A picker for a long list, with a search field above it. */
export function SearchSheet<Item>({
  title,
  subtitle,
  search,
  ...listProps
}: SearchSheetProps<Item>): ReactElement {
  const list = (
    <>
      <View style={styles.search}>
        <SearchField {...search} />
      </View>
      <ScreenList initialNumToRender={10} contentContainerStyle={styles.list} {...listProps} />
    </>
  );
  return <Sheet title={title} subtitle={subtitle} list={list} />;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 },
  list: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
});
