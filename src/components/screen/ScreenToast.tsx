import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_SIZE, FLOATING_MARGIN, SCREEN_MARGIN } from '../../theme/metrics';
import { useVisibleToast } from '../Toast';
import { ToastCard } from '../ToastCard';

interface ScreenToastProps {
  readonly hasFooter: boolean;
  readonly hasFloatingButton: boolean;
}

const FLOATING_BUTTON_INSET = FLOATING_BUTTON_SIZE + 12;
/** With less width or more text than this, the toast goes above the floating button, not beside it. */
const SIDE_BY_SIDE_LIMITS = { minWidth: 375, maxLineLength: 22 };

/** Places the toast at the bottom of a screen's content, clear of what is pinned there. */
export function ScreenToast({
  hasFooter,
  hasFloatingButton,
}: ScreenToastProps): ReactElement | null {
  const toast = useVisibleToast();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  if (toast === null) return null;

  const lineLength = Math.max(toast.message.length, toast.detail?.length ?? 0);
  const fitsBesideButton =
    width / fontScale >= SIDE_BY_SIDE_LIMITS.minWidth &&
    lineLength <= SIDE_BY_SIDE_LIMITS.maxLineLength;
  // A footer or the tab bar already holds the safe area.
  const marginBottom = hasFooter || tabBarHeight !== undefined ? 0 : bottom;
  return (
    <KeyboardStickyView
      offset={{ opened: tabBarHeight ?? bottom }}
      style={[
        styles.toast,
        { marginBottom },
        hasFloatingButton && (fitsBesideButton ? styles.besideButton : styles.aboveButton),
      ]}
    >
      <ToastCard toast={toast} />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: FLOATING_MARGIN,
  },
  besideButton: { right: SCREEN_MARGIN + FLOATING_BUTTON_INSET },
  aboveButton: { bottom: FLOATING_MARGIN + FLOATING_BUTTON_INSET },
});
