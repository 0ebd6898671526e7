import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharingService } from '../services/SharingService';

/** "Save Image" needs a photo permission text, and iOS ends an app that uses it without one. */
const SAVE_IMAGE_ACTIVITY = 'com.apple.UIKit.activity.SaveToCameraRoll';

export const sharing: SharingService = {
  async shareText(text) {
    const { action } = await Share.share({ message: text });
    return action === Share.dismissedAction ? 'dismissed' : undefined;
  },

  async shareFile(file, mimeType) {
    // expo-sharing cannot exclude an activity.
    if (Platform.OS === 'ios' && mimeType.startsWith('image/')) {
      const { action } = await Share.share(
        { url: file.uri },
        { excludedActivityTypes: [SAVE_IMAGE_ACTIVITY] },
      );
      return action === Share.dismissedAction ? 'dismissed' : 'presented';
    }
    if (!(await isAvailableAsync())) return 'unavailable';
    await shareAsync(file.uri, { mimeType, dialogTitle: file.name });
    return 'presented';
  },

  async captureImage(view) {
    // The library's own temporary file would lie outside the cache that "delete all" clears.
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  },
};
