import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemUiService } from '../services/Services';

export const systemUi: SystemUiService = {
  applyTheme(preference, backgroundColor) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    // The root view shows only behind transitions, so a failure is harmless.
    setBackgroundColorAsync(backgroundColor).catch(() => undefined);
  },
  hideSplashScreen: hide,
};
