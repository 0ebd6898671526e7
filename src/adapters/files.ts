import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ByteSource } from '../domain/ByteSource';
import { MAX_BACKUP_BYTES } from '../domain/limits';
import type { FileService, PickedFile } from '../services/FileService';
import { appendToFile } from './appendToFile';
import { openFile } from './openFile';

const EXPORT_DIRECTORY_NAME = 'exports';
const IMPORT_DIRECTORY_NAME = 'imports';
/** Where expo-document-picker copies a file, and where expo-contacts saves a photo on iOS. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'Contacts'];

/** A handle needs a file that can seek, and Android's document providers may give a pipe. */
async function openPickedFile(file: File): Promise<ByteSource> {
  // A file past the limit is refused by its size, and never read.
  if (Platform.OS !== 'android' || file.size > MAX_BACKUP_BYTES) return openFile(file);
  const directory = new Directory(Paths.cache, IMPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const copy = new File(directory, 'picked');
  await file.copy(copy, { overwrite: true });
  return openFile(copy);
}

async function pickFiles(multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    // A JSON filter would grey out a backup that arrived through a chat app.
    type: '*/*',
    multiple,
    // In Expo Go on Android the picker's copy lies outside the directories that the app may read.
    copyToCacheDirectory: Platform.OS !== 'android',
  });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return {
      name,
      byteCount: file.size,
      readBytes: () => file.bytes(),
      openBytes: () => openPickedFile(file),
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
      appendContent: (content) => appendToFile(file, content),
    };
  },

  clearCache() {
    for (const name of [EXPORT_DIRECTORY_NAME, IMPORT_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
