import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { Fill } from '../layout';
import { ScreenToast } from './ScreenToast';

interface ScreenProps {
  readonly children: ReactNode;
  /** Pinned to the bottom, and above the keyboard while it is open. */
  readonly footer?: ReactNode;
  readonly onFooterHeightChange?: (height: number) => void;
}

const SetHasFloatingButtonContext = createContext<((value: boolean) => void) | null>(null);

/** The themed background of a screen, clear of the status bar and of side cut-outs. */
export function Screen({ children, footer, onFooterHeightChange }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [hasFloatingButton, setHasFloatingButton] = useState(false);
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <Fill>
        <SetHasFloatingButtonContext value={setHasFloatingButton}>
          {children}
        </SetHasFloatingButtonContext>
        <ScreenToast hasFooter={Boolean(footer)} hasFloatingButton={hasFloatingButton} />
      </Fill>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? bottom }}
          style={[styles.footer, tabBarHeight === undefined && { paddingBottom: bottom }]}
        >
          <View
            onLayout={({ nativeEvent }) => onFooterHeightChange?.(nativeEvent.layout.height)}
            style={styles.footerContent}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** Keeps the enclosing screen's toast clear of its corner while `isFloating` is true. */
export function useFloatingButtonCorner(isFloating: boolean): void {
  const setHasFloatingButton = use(SetHasFloatingButtonContext);
  useEffect(() => {
    if (!isFloating) return undefined;
    setHasFloatingButton?.(true);
    return () => setHasFloatingButton?.(false);
  }, [isFloating, setHasFloatingButton]);
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  footerContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
}));
