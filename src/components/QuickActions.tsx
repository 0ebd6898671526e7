import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTextFit } from '../theme/TextFit';
import { AppText } from './AppText';
import { IconCircle } from './Avatar';
import type { IconName } from './Icon';
import { Row } from './layout';
import { Touchable } from './Touchable';

export interface QuickAction {
  readonly icon: IconName;
  readonly label: string;
  /** Read by a screen reader where `label` is a short form. It must contain `label`. */
  readonly accessibleName?: string;
  readonly onPress: () => void;
}

/** A tab's secondary actions: round icons with a word under each. */
export function QuickActions({ actions }: { actions: readonly QuickAction[] }): ReactElement {
  const { isNarrow, isLargeText } = useTextFit();
  return (
    <Row gap={4} style={[styles.row, isNarrow && !isLargeText && styles.widenedRow]}>
      {actions.map(({ icon, label, accessibleName, onPress }) => (
        <Touchable
          key={icon}
          aria-label={accessibleName ?? label}
          onPress={onPress}
          style={styles.action}
        >
          <IconCircle icon={icon} tone="info" />
          <AppText variant="badge" weight="medium" align="center" isCompact>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  // Keeps the labels on one line by using most of the screen margins.
  widenedRow: { marginHorizontal: -16 },
  action: { flex: 1, alignItems: 'center', gap: 4 },
});
