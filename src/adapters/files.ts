import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileService } from '../services/FileService';
import { appendToFile } from './appendToFile';
import { openFile } from './openFile';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a file, and where expo-contacts saves a photo on iOS. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'Contacts'];

export const files: FileService = {
  async pickFile() {
    // A JSON filter would grey out a backup that arrived through a chat app.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (asset === undefined) return null;
    const file = new File(asset.uri);
    return { byteCount: file.size, readBytes: () => file.bytes(), open: () => openFile(file) };
  },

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
