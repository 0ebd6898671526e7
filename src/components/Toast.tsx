import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_MILLISECONDS, RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import type { LabelledAction } from './Notice';
import { Touchable } from './Touchable';
import { useRequiredContext } from './useRequiredContext';

interface Toast {
  readonly message: string;
  readonly isError?: boolean;
  readonly action?: LabelledAction;
}

/** Replaces any visible toast, and returns a function that hides this one. */
type ShowToast = (toast: Toast) => () => void;

const ToastContext = createContext<ShowToast | null>(null);
const HideToastContext = createContext<(() => void) | null>(null);

const SHORT_MILLISECONDS = 2_500;
const LONG_MILLISECONDS = 6_000;
const TOAST_IN = FadeInUp.duration(MOTION_MILLISECONDS);
const TOAST_OUT = FadeOutUp.duration(MOTION_MILLISECONDS);

function ToastCard({ toast, onHide }: { toast: Toast; onHide: () => void }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { message, isError = false, action } = toast;
  return (
    <Animated.View
      role="status"
      entering={TOAST_IN}
      exiting={TOAST_OUT}
      style={[styles.toast, { top: top + 8 }]}
    >
      <Touchable onPress={onHide} style={styles.message}>
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          color={isError ? 'danger' : 'success'}
          size={24}
        />
        <AppText isCompact variant="label">
          {message}
        </AppText>
      </Touchable>
      {action ? (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            onHide();
            action.onPress();
          }}
        />
      ) : null}
    </Animated.View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast: ShowToast = (nextToast) => {
    setToast(nextToast);
    AccessibilityInfo.announceForAccessibility(nextToast.message);
    return () => setToast((visibleToast) => (visibleToast === nextToast ? null : visibleToast));
  };

  const hideToast = (): void => setToast(null);

  useEffect(() => {
    if (toast === null) return undefined;
    const duration = toast.action || toast.isError ? LONG_MILLISECONDS : SHORT_MILLISECONDS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <HideToastContext value={hideToast}>{children}</HideToastContext>
      {toast ? <ToastCard toast={toast} onHide={hideToast} /> : null}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext);
}

export function useHideToast(): () => void {
  return useRequiredContext(HideToastContext);
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: 16,
    right: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.totals,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14 },
}));
