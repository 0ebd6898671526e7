import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Services } from '../services/Services';

export const haptics: Services['haptics'] = {
  playTick() {
    // `impactAsync` needs the VIBRATE permission on Android, which the app does not ask for.
    const feedback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
        : impactAsync(ImpactFeedbackStyle.Light);
    // The entry is saved whether or not the phone can vibrate.
    feedback.catch(() => undefined);
  },
};
