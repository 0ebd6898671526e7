import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';

import { clipboard } from '../../src/adapters/clipboard';
import { createByteSource } from '../../src/domain/ByteSource';
import type { Services } from '../../src/services/Services';
import { MemoryCache } from './MemoryCache';

/** Picks real files, and downloads a file in place of sharing it. Shared text is copied. */
export function createBrowserFileServices(): Pick<Services, 'files' | 'sharing'> {
  const cache = new MemoryCache();
  return {
    files: {
      createCacheFile: cache.createCacheFile,
      clearCache: cache.clearCache,
      async pickFile() {
        const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
        if (file === undefined) return null;
        return {
          byteCount: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
          open: async () => createByteSource(new Uint8Array(await file.arrayBuffer())),
        };
      },
    },
    sharing: {
      shareText: clipboard.copyText,
      async shareFile({ name }, type) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(
          new Blob(cache.partsByName.get(name) as BlobPart[], { type }),
        );
        link.download = name;
        link.click();
        return 'presented';
      },
      async captureImage(view) {
        const response = await fetch(await captureRef(view, { format: 'png', result: 'data-uri' }));
        return new Uint8Array(await response.arrayBuffer());
      },
    },
  };
}
