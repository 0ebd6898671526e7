import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { LabelledAction } from './Notice';
import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  readonly message: string;
  /** A second line that names who or what changed. */
  readonly detail?: string;
  readonly isError?: boolean;
  readonly action?: LabelledAction;
}

/** Replaces any visible toast, and returns a function that hides this one. */
type ShowToast = (toast: Toast) => () => void;

const ShowToastContext = createContext<ShowToast | null>(null);
const HideToastContext = createContext<(() => void) | null>(null);
const VisibleToastContext = createContext<Toast | null>(null);

const SHORT_MILLISECONDS = 2_500;
const LONG_MILLISECONDS = 6_000;

/** Holds the toast. The front screen or sheet draws it, since only that has the layout of its free space. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast: ShowToast = (nextToast) => {
    const { message, detail } = nextToast;
    setToast(nextToast);
    AccessibilityInfo.announceForAccessibility(detail ? `${message}, ${detail}` : message);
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
    <ShowToastContext value={showToast}>
      <HideToastContext value={hideToast}>
        <VisibleToastContext value={toast}>{children}</VisibleToastContext>
      </HideToastContext>
    </ShowToastContext>
  );
}

interface ToastScopeProps {
  /** False while `children` lie behind another screen or sheet, which then draws the toast. */
  readonly isInFront: boolean;
  readonly children: ReactNode;
}

export function ToastScope({ isInFront, children }: ToastScopeProps): ReactElement {
  const toast = useVisibleToast();
  return <VisibleToastContext value={isInFront ? toast : null}>{children}</VisibleToastContext>;
}

export function useVisibleToast(): Toast | null {
  return use(VisibleToastContext);
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext);
}

export function useHideToast(): () => void {
  return useRequiredContext(HideToastContext);
}
