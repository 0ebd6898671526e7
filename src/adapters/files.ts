import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileService, PickedFile } from '../services/FileService';
import { appendToFile } from './appendToFile';
import { openFile } from './openFile';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a file, and where expo-contacts saves a photo on iOS. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'Contacts'];

async function pickFiles(multiple: boolean): Promise<PickedFile[]> {
  // A JSON filter would grey out a backup that arrived through a chat app.
  const { assets } = await getDocumentAsync({ type: '*/*', multiple, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return {
      name,
      byteCount: file.size,
      readBytes: () => file.bytes(),
      open: () => openFile(file),
    };
  });
}

export const files: FileService = {
  pickFile: async () => (await pickFiles(false))[0] ?? null,
  pickFiles: () => pickFiles(true),

  createCacheFile(fileName) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    return {
      name: fileName,
      uri: file.uri,
      append: (content) => appendToFile(file, content),
    };
  },

  clearCache() {
    for (const name of [EXPORT_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
