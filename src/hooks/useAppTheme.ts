import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemePreference } from '../domain/ledger/settings';
import { darkTheme, lightTheme, type Theme } from '../theme/theme';
import { useServices } from './useServices';

/** Resolves the owner's preference, applies it to the system UI, and then hides the splash screen. */
export function useAppTheme(preference: ThemePreference): Theme {
  const { systemUi } = useServices();
  const systemScheme = useColorScheme();
  const theme =
    (preference === 'system' ? systemScheme : preference) === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    systemUi.applyTheme(preference, theme.colors.background);
    systemUi.hideSplashScreen();
  }, [systemUi, preference, theme]);

  return theme;
}
