import type { View } from 'react-native';

import type { CacheFile } from './FileService';

export interface SharingService {
  shareText(text: string): Promise<void>;
  /** The share sheet resolves alike on cancel and on success, hence `presented`. */
  shareFile(file: CacheFile, mimeType: string): Promise<'presented' | 'unavailable'>;
  /** Renders `view` as a PNG image. */
  captureImage(view: View): Promise<Uint8Array>;
}
