import { useIsFocused, useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenVisibilityContext } from '../components/screen/ScreenVisibilityContext';
import { ToastScope } from '../components/Toast';

interface ScreenLayoutProps {
  readonly route: { readonly key: string };
  readonly children: ReactElement;
}

function ScreenLayout({ route, children }: ScreenLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  const isUnselectedTab = useNavigationState(
    ({ type, routes, index }) => type === 'tab' && routes[index]?.key !== route.key,
  );
  const unfocusedVisibility = isUnselectedTab ? 'hidden' : 'covered';
  return (
    <ScreenVisibilityContext value={isFocused ? 'focused' : unfocusedVisibility}>
      <ToastScope isInFront={isFocused}>{children}</ToastScope>
    </ScreenVisibilityContext>
  );
}

/** A navigator's `screenLayout`: only the focused screen draws the toast, and it renders first. */
export function renderScreenLayout({ route, children }: ScreenLayoutProps): ReactElement {
  return <ScreenLayout route={route}>{children}</ScreenLayout>;
}
