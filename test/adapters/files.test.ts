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

test('pickFile resolves to null on cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test('pickFile accepts any type', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await files.pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('pickFile measures the file itself, because the picker can leave its size out', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: createPickerCopy('abc').uri }],
  });

  const file = await files.pickFile();

  expect(file.byteCount).toBe(3);
});

test('a picked file opens with its content', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: createPickerCopy('abc').uri }],
  });

  const file = await files.pickFile();

  expect(readText(await file.openBytes())).toBe('abc');
});

test("only iOS uses the picker's own copy, which Expo Go on Android cannot read", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await files.pickFiles();

  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(
    Platform.select({ ios: true, android: false }),
  );
});

test('clearCache leaves no copy of a file that was opened', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: createPickerCopy('abc').uri }] });
  await (await files.pickFile()).openBytes();

  files.clearCache();

  expect(Paths.cache.list()).toEqual([]);
});

test('createCacheFile replaces an earlier file', async () => {
  files.createCacheFile('a.txt').appendContent('old');

  const file = files.createCacheFile('a.txt');
  file.appendContent('new');

  expect(await new File(file.uri).text()).toBe('new');
});

test('a cache file holds each appended part', async () => {
  const file = files.createCacheFile('a.txt');

  file.appendContent('Sổ ');
  file.appendContent('Tiệm');

  expect(await new File(file.uri).text()).toBe('Sổ Tiệm');
});

test('clearCache removes exports and picked copies', () => {
  const uris = [files.createCacheFile('a.txt').uri, createPickerCopy('abc').uri];

  files.clearCache();

  expect(uris.map((uri) => new File(uri).exists)).toEqual([false, false]);
});

test('a snapshot holds each appended part', async () => {
  snapshotDirectory.appendToFile('partial.tmp', 'a');
  snapshotDirectory.appendToFile('partial.tmp', 'b');

  expect(readText(await snapshotDirectory.openFile('partial.tmp'))).toBe('ab');
});

test('renameFile moves a snapshot to its new name', async () => {
  snapshotDirectory.appendToFile('partial.tmp', 'a');

  snapshotDirectory.renameFile('partial.tmp', 'daily-1.json');

  expect(await snapshotDirectory.listFileNames()).toEqual(['daily-1.json']);
  expect(readText(await snapshotDirectory.openFile('daily-1.json'))).toBe('a');
});

test('snapshots are stored in the document directory, which the system never purges', () => {
  snapshotDirectory.appendToFile('daily-1.json', 'a');

  expect(new Directory(Paths.document, 'ledger-snapshots').list()).toHaveLength(1);
});

test('a listing moves the snapshots of version 1.0.0 out of the cache', async () => {
  const cachedFile = new File(Paths.cache, 'ledger-snapshots', 'daily-1.json');
  cachedFile.create({ intermediates: true });
  cachedFile.write('a');

  const fileNames = await snapshotDirectory.listFileNames();

  expect(fileNames).toEqual(['daily-1.json']);
  expect(cachedFile.exists).toBe(false);
  expect(readText(await snapshotDirectory.openFile('daily-1.json'))).toBe('a');
});

test('removeFile does nothing for a missing snapshot', () => {
  expect(() => snapshotDirectory.removeFile('missing.json')).not.toThrow();
});
