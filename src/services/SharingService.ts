import type { View } from 'react-native';

import type { CacheFile } from './FileService';

export interface SharingService {
  /** Only iOS reports `dismissed`. */
  shareText(text: string): Promise<'dismissed' | void>;
  /** `presented` can be a cancel too: only an image on iOS reports `dismissed`. */
  shareFile(file: CacheFile, mimeType: string): Promise<'presented' | 'dismissed' | 'unavailable'>;
  /** Renders `view` as a PNG image. */
  captureImage(view: View): Promise<Uint8Array>;
}
