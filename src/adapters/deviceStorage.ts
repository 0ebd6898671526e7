import { Directory, File, Paths } from 'expo-file-system';

import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { appendToFile } from './appendToFile';

const DIRECTORY_NAME = 'device-values';
const PARTIAL_FILE_NAME = 'device-value.tmp';

function getDirectory(): Directory {
  return new Directory(Paths.document, DIRECTORY_NAME);
}

/** `key` must contain no dot. */
function getFile(key: string): File {
  return new File(getDirectory(), key.replaceAll('/', '.'));
}

async function getItem(key: string): Promise<string | null> {
  const file = getFile(key);
  return file.exists ? file.text() : null;
}

/** One file for each value, so that the backup directory outlives a loss of AsyncStorage. */
export const deviceStorage: KeyValueStorage = {
  getItem,

  async setItem(key, value) {
    const file = new File(Paths.document, PARTIAL_FILE_NAME);
    file.create({ overwrite: true });
    appendToFile(file, value);
    getDirectory().create({ idempotent: true });
    file.moveSync(getFile(key), { overwrite: true });
  },

  async getAllKeys() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(({ name }) => name.replaceAll('.', '/')) : [];
  },

  multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)] as const)),

  async multiRemove(keys) {
    for (const file of keys.map(getFile)) if (file.exists) file.delete();
  },
};
