import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharingService } from '../services/SharingService';

export const sharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile(file, mimeType) {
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
