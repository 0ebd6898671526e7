import { useEffect, useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useColors } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import type { LabelledAction } from './Notice';
import { Touchable } from './Touchable';

interface SwipeAction extends LabelledAction {
  readonly icon: IconName;
  readonly color: 'primary' | 'danger' | 'success';
}

interface SwipeRowProps extends ComponentProps<typeof ListRow> {
  /** An open row closes when its list reuses it for another record. */
  readonly recordId: string;
  /** Revealed by a swipe to the left. */
  readonly rightActions: readonly SwipeAction[];
  /** Revealed by a swipe to the right. */
  readonly leftActions?: readonly SwipeAction[];
}

const ACTION_WIDTH = 84;

/**
 * A side with one action runs it when the swipe ends; a side with several offers them as buttons.
 * A screen reader gets all of them as custom actions.
 */
export function SwipeRow({
  recordId,
  rightActions,
  leftActions = [],
  ...rowProps
}: SwipeRowProps): ReactElement {
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const actions = [...leftActions, ...rightActions];

  useEffect(() => {
    const openRow = isRevealed ? swipeable.current : null;
    return () => openRow?.close();
  }, [isRevealed, recordId]);

  function runAction(action: SwipeAction | undefined): void {
    swipeable.current?.close();
    action?.onPress();
  }

  // The buttons exist only during a swipe, which keeps a long list cheap to mount.
  function renderActions(sideActions: readonly SwipeAction[], gapStyle: ViewStyle): ReactElement {
    return (
      <View style={[styles.actions, gapStyle, { width: sideActions.length * ACTION_WIDTH }]}>
        {isRevealed
          ? sideActions.map((action) => (
              <Touchable
                key={action.label}
                onPress={() => runAction(action)}
                style={[styles.action, { backgroundColor: colors[action.color] }]}
              >
                <Icon name={action.icon} color="onPrimary" />
                <AppText variant="badge" color="onPrimary" isCompact>
                  {action.label}
                </AppText>
              </Touchable>
            ))
          : null}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={
        leftActions.length > 0 ? () => renderActions(leftActions, styles.leftGap) : undefined
      }
      renderRightActions={() => renderActions(rightActions, styles.rightGap)}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      onSwipeableWillOpen={(direction) => {
        // `direction` is the way the row moved, so "left" reveals the right side.
        const sideActions = direction === 'left' ? rightActions : leftActions;
        if (sideActions.length === 1) runAction(sideActions[0]);
      }}
    >
      <ListRow
        {...rowProps}
        onPress={isRevealed ? undefined : rowProps.onPress}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          runAction(actions.find(({ label }) => label === nativeEvent.actionName))
        }
      />
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  leftGap: { marginRight: 12 },
  rightGap: { marginLeft: 12 },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
