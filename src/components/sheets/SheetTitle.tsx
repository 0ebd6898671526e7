import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { MOTION_MILLISECONDS } from '../../theme/metrics';
import { AppText, Caption } from '../AppText';

interface SheetTitleProps {
  readonly title: string;
  readonly subtitle?: string;
}

/** Takes a screen reader's focus once the sheet is in place, as a native dialog would. */
export function SheetTitle({ title, subtitle }: SheetTitleProps): ReactElement {
  const view = useRef<View>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      // Only the phone platforms have `sendAccessibilityEvent`.
      if (view.current) AccessibilityInfo.sendAccessibilityEvent?.(view.current, 'focus');
    }, MOTION_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View ref={view} accessible style={styles.title}>
      <AppText role="heading" variant="heading" isCompact>
        {title}
      </AppText>
      {subtitle ? (
        <Caption numberOfLines={2} isCompact>
          {subtitle}
        </Caption>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ title: { flex: 1, paddingVertical: 4 } });
