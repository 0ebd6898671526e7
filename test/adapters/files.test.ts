import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { files } from '../../src/adapters/files';
import { snapshotDirectory } from '../../src/adapters/snapshotDirectory';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// These run on the in-memory native module that expo-file-system ships for Jest.

afterEach(async () => {
  files.clearCache();
  (await snapshotDirectory.listFileNames()).forEach(snapshotDirectory.removeFile);
});

function readText({ chunks }) {
  return Buffer.concat([...chunks]).toString();
}

function createPickerCopy(text) {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

test('pickFile accepts any type and resolves to null on cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('pickFile measures the file itself, because the picker can leave its size out', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: createPickerCopy('abc').uri }],
  });

  const file = await files.pickFile();

  expect([file.byteCount, readText(await file.open())]).toEqual([3, 'abc']);
});

test('createCacheFile replaces an earlier file and appends each part', async () => {
  files.createCacheFile('a.txt').append('old');

  const file = files.createCacheFile('a.txt');
  file.append('Sổ ');
  file.append('Tiệm');

  expect(await new File(file.uri).text()).toBe('Sổ Tiệm');
});

test('clearCache removes exports and picked copies', () => {
  const uris = [files.createCacheFile('a.txt').uri, createPickerCopy('abc').uri];

  files.clearCache();

  expect(uris.map((uri) => new File(uri).exists)).toEqual([false, false]);
});

test('a snapshot is appended to, renamed and read back', async () => {
  snapshotDirectory.appendToFile('partial.tmp', 'a');
  snapshotDirectory.appendToFile('partial.tmp', 'b');

  snapshotDirectory.renameFile('partial.tmp', 'daily-1.json');

  expect([
    await snapshotDirectory.listFileNames(),
    readText(await snapshotDirectory.openFile('daily-1.json')),
  ]).toEqual([['daily-1.json'], 'ab']);
});

test('snapshots lie in the cache on iOS and in the documents on Android', () => {
  snapshotDirectory.appendToFile('daily-1.json', 'a');

  const parent = Platform.select({ ios: Paths.cache, android: Paths.document });
  expect(new Directory(parent, 'ledger-snapshots').list()).toHaveLength(1);
});

test('removeFile does nothing for a missing snapshot', () => {
  expect(() => snapshotDirectory.removeFile('missing.json')).not.toThrow();
});
