import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Caption } from './AppText';
import { WrapRow } from './layout';

interface ListHeadingProps {
  readonly title: string;
  /** The section's totals. */
  readonly captionParts?: readonly string[];
}

export function ListHeading({ title, captionParts = [] }: ListHeadingProps): ReactElement {
  return (
    <WrapRow style={styles.heading}>
      <Caption isCompact role="heading" weight="semiBold">
        {title}
      </Caption>
      {captionParts.length > 0 ? <Caption isCompact>{captionParts.join(' · ')}</Caption> : null}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', rowGap: 0, marginTop: 16 },
});
