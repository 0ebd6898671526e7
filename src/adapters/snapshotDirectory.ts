import { Directory, File, Paths } from 'expo-file-system';

import type { SnapshotDirectory } from '../storage/SnapshotDirectory';
import { appendToFile } from './appendToFile';
import { openFile } from './openFile';

const DIRECTORY_NAME = 'ledger-snapshots';

function getDirectory(): Directory {
  return new Directory(Paths.document, DIRECTORY_NAME);
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

/** Version 1.0.0 kept its snapshots on iOS in the cache, which the system can purge. */
function moveCachedSnapshots(): void {
  const cachedDirectory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (!cachedDirectory.exists) return;
  getDirectory().create({ idempotent: true });
  for (const file of cachedDirectory.list()) file.moveSync(getFile(file.name), { overwrite: true });
  cachedDirectory.delete();
}

export const snapshotDirectory: SnapshotDirectory = {
  async listFileNames() {
    moveCachedSnapshots();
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
