import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IsScreenCoveredContext } from '../components/screen/IsScreenCoveredContext';
import { ToastScope } from '../components/Toast';

interface ScreenLayoutProps {
  readonly children: ReactElement;
}

function ScreenLayout({ children }: ScreenLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <IsScreenCoveredContext value={!isFocused}>
      <ToastScope isInFront={isFocused}>{children}</ToastScope>
    </IsScreenCoveredContext>
  );
}

/** A navigator's `screenLayout`: only the focused screen draws the toast, and it renders first. */
export function renderScreenLayout({ children }: ScreenLayoutProps): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}
