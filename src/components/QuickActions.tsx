import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../theme/metrics';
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
  const { isNarrow } = useTextFit();
  return (
    <Row gap={4} style={styles.row}>
      {actions.map(({ icon, label, accessibleName, onPress }) => (
        <Touchable
          key={icon}
          aria-label={accessibleName ?? label}
          onPress={onPress}
          style={[styles.action, !isNarrow && styles.equalWidth]}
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
  action: { flexGrow: 1, flexShrink: 1, minWidth: TOUCH_TARGET_SIZE, alignItems: 'center', gap: 4 },
  equalWidth: { flexBasis: 0 },
});
