import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Caption } from './AppText';
import { WrapRow } from './layout';

interface ListHeadingProps {
  readonly title: string;
  /** The section's totals. */
  readonly figures: readonly string[];
}

export function ListHeading({ title, figures }: ListHeadingProps): ReactElement {
  return (
    <WrapRow style={styles.heading}>
      <Caption isCompact role="heading" weight="semiBold">
        {title}
      </Caption>
      {figures.length > 0 ? <Caption isCompact>{figures.join(' · ')}</Caption> : null}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', rowGap: 0, marginTop: 16 },
});
