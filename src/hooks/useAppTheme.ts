import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from '../theme/theme';
import { useSetting } from './useLedger';
import { useServices } from './useServices';

/** Resolves the owner's preference, applies it to the system UI, and then lifts the splash screen. */
export function useAppTheme(): Theme {
  const { systemUi } = useServices();
  const preference = useSetting('theme');
  const systemScheme = useColorScheme();
  const theme =
    (preference === 'system' ? systemScheme : preference) === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    systemUi.applyTheme(preference, theme.colors.background);
    systemUi.hideSplashScreen();
  }, [systemUi, preference, theme]);

  return theme;
}
