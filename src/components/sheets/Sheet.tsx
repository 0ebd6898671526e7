import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_MILLISECONDS, RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { IconButton } from '../IconButton';
import { Row } from '../layout';
import { useVisibleToast } from '../Toast';
import { ToastCard } from '../ToastCard';
import { Touchable } from '../Touchable';
import { useAndroidBackButton } from '../useAndroidBackButton';
import { useCloseSheet } from './SheetProvider';
import { SheetScrollView } from './SheetScrollView';
import { SheetTitle } from './SheetTitle';

export interface SheetProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Scrolls when the sheet is taller than the screen. */
  readonly children?: ReactNode;
  /** A virtualised list in place of `children`. The sheet then takes the full height. */
  readonly list?: ReactNode;
  /** Pinned under the content. */
  readonly footer?: ReactNode;
  /** Replaces closing when the owner dismisses the sheet. */
  readonly onDismiss?: () => void;
  /** Keeps the sheet open, so that nothing can be entered while all data is being replaced. */
  readonly isLocked?: boolean;
}

// Reanimated skips these when the system asks for reduced motion.
const BACKDROP_IN = FadeIn.duration(MOTION_MILLISECONDS);
const BACKDROP_OUT = FadeOut.duration(MOTION_MILLISECONDS);
const SHEET_IN = SlideInDown.duration(MOTION_MILLISECONDS);
const SHEET_OUT = SlideOutDown.duration(MOTION_MILLISECONDS);

export function Sheet({
  title,
  subtitle,
  children,
  list,
  footer,
  onDismiss,
  isLocked = false,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const closeSheet = useCloseSheet();
  const dismissSheet = (): void => (isLocked ? undefined : (onDismiss ?? closeSheet)());
  useAndroidBackButton(dismissSheet);
  const flingDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(dismissSheet);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={dismissSheet}
      style={styles.fill}
    >
      <Animated.View entering={BACKDROP_IN} exiting={BACKDROP_OUT} style={styles.backdrop} />
      {/* The animated view fills the screen: Reanimated would freeze a frame that resizes on entry. */}
      <Animated.View entering={SHEET_IN} exiting={SHEET_OUT} style={styles.fill}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={[styles.container, { paddingTop: top + 8 }]}
        >
          <Touchable
            aria-hidden
            tabIndex={-1}
            onPress={dismissSheet}
            style={StyleSheet.absoluteFill}
          />
          <SheetToast />
          <View
            style={[styles.sheet, Boolean(list) && styles.fill, { paddingBottom: bottom + 12 }]}
          >
            <GestureDetector gesture={flingDown}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Row>
                  <SheetTitle title={title} subtitle={subtitle} />
                  <IconButton icon="close" label={t('common.close')} onPress={dismissSheet} />
                </Row>
              </View>
            </GestureDetector>
            {list ?? <SheetScrollView>{children}</SheetScrollView>}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </View>
  );
}

/** Sits above the sheet, and shortens a sheet that fills the screen, so it covers none of it. */
function SheetToast(): ReactElement | null {
  const styles = useStyles();
  const toast = useVisibleToast();
  return toast ? (
    <View style={styles.toast}>
      <ToastCard toast={toast} />
    </View>
  ) : null;
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end' },
  toast: { marginHorizontal: SCREEN_MARGIN, marginBottom: 8 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  header: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 4 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.strongBorder,
  },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
}));
