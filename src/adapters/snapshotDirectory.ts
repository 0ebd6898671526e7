import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { SnapshotDirectory } from '../storage/SnapshotDirectory';
import { appendToFile } from './appendToFile';
import { openFile } from './openFile';

function getDirectory(): Directory {
  // iCloud copies the documents directory off the phone, but skips the cache.
  return new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'ledger-snapshots');
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

export const snapshotDirectory: SnapshotDirectory = {
  async listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  openFile: (fileName) => openFile(getFile(fileName)),
  appendToFile(fileName, text) {
    const file = getFile(fileName);
    if (!file.exists) file.create({ intermediates: true });
    appendToFile(file, text);
  },
  renameFile: (fileName, newFileName) => getFile(fileName).rename(newFileName),
  removeFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
