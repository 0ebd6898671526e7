import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ToastScope } from '../components/Toast';

interface ScreenLayoutProps {
  readonly children: ReactElement;
}

function ScreenLayout({ children }: ScreenLayoutProps): ReactElement {
  return <ToastScope isInFront={useIsFocused()}>{children}</ToastScope>;
}

/** A navigator's `screenLayout`: only the focused screen draws the toast. */
export function renderScreenLayout({ children }: ScreenLayoutProps): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}
