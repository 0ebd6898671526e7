import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { files } from '../../src/adapters/files';
import { readText } from '../support/readText';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// These run on the in-memory native module that expo-file-system ships for Jest.

afterEach(() => files.clearCache());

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
