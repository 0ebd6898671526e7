import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';

import { clipboard } from '../../src/adapters/clipboard';
import { createByteSource } from '../../src/domain/ByteSource';
import type { PickedFile } from '../../src/services/FileService';
import type { Services } from '../../src/services/Services';
import { MemoryCache } from './MemoryCache';

function toPickedFile(file: File): PickedFile {
  const readBytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
  return {
    name: file.name,
    byteCount: file.size,
    readBytes,
    openBytes: () => readBytes().then(createByteSource),
  };
}

async function pickFiles(multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ base64: false, multiple });
  return (assets ?? []).flatMap(({ file }) => (file ? [toPickedFile(file)] : []));
}

/** Picks real files, and downloads a file in place of sharing it. Shared text is copied. */
export function createBrowserFileServices(): Pick<Services, 'files' | 'sharing'> {
  const cache = new MemoryCache();
  return {
    files: {
      createCacheFile: cache.createCacheFile,
      clearCache: cache.clearCache,
      pickFile: async () => (await pickFiles(false))[0] ?? null,
      pickFiles: () => pickFiles(true),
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
