import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '../services/Services';

export const clipboard: ClipboardService = {
  async copyText(text) {
    if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
  },
  readText: () => getStringAsync(),
};
