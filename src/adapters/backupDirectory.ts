import { Directory, File } from 'expo-file-system';

import type { BackupDirectoryService } from '../services/BackupDirectoryService';

function isCancellation(error: unknown): boolean {
  return (error as { code?: string }).code === 'ERR_PICKER_CANCELLED';
}

/** A tree URI ends in the encoded volume and path, such as `primary%3ADocuments%2FShop`. */
function getDirectoryName(uri: string): string {
  return decodeURIComponent(uri).split(/[:/]/).filter(Boolean).at(-1) ?? uri;
}

/** Android's Storage Access Framework, which needs no permission in the manifest. */
export const backupDirectory: BackupDirectoryService = {
  async pickDirectory() {
    try {
      const { uri } = await Directory.pickDirectoryAsync();
      return { uri, name: getDirectoryName(uri) };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },

  isAccessible: (directoryUri) => new Directory(directoryUri).exists,

  createFile(directoryUri, fileName) {
    // `File.create` throws on a content URI.
    const file = new Directory(directoryUri).createFile(fileName, 'application/json');
    return { uri: file.uri, appendText: (text) => file.write(text, { append: true }) };
  },

  removeFile(fileUri) {
    const file = new File(fileUri);
    if (file.exists) file.delete();
  },
};
