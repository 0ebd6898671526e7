import { Directory, File, Paths } from 'expo-file-system';

import { backupDirectory } from '../../src/adapters/backupDirectory';

// The replies follow the Android source of expo-file-system. Files lie in its in-memory module.

const directory = new Directory(Paths.document, 'picked');

beforeEach(() => directory.create({ idempotent: true }));
afterEach(() => {
  jest.restoreAllMocks();
  if (directory.exists) directory.delete();
});

function createCodedError(code) {
  return Object.assign(new Error(`Rejected with code ${code}`), { code });
}

test.each([
  ['primary%3ADocuments/', 'Documents'],
  ['1A2B-3C4D%3ADocuments%2FS%E1%BB%95%20ti%E1%BB%87m/', 'Sổ tiệm'],
])('pickDirectory names the tree %s as %s', async (treeId, name) => {
  const uri = `content://com.android.externalstorage.documents/tree/${treeId}`;
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue({ uri });

  expect(await backupDirectory.pickDirectory()).toEqual({ uri, name });
});

test('pickDirectory resolves to null on PickerCancelledException', async () => {
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValue(createCodedError('ERR_PICKER_CANCELLED'));

  expect(await backupDirectory.pickDirectory()).toBeNull();
});

test('pickDirectory rejects when the phone has no picker', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(createCodedError('ERR_UNEXPECTED'));

  await expect(backupDirectory.pickDirectory()).rejects.toThrow('ERR_UNEXPECTED');
});

test('isAccessible is true for a directory that exists', () => {
  expect(backupDirectory.isAccessible(directory.uri)).toBe(true);
});

test('isAccessible is false for a missing directory, as a revoked one appears to be', () => {
  directory.delete();

  expect(backupDirectory.isAccessible(directory.uri)).toBe(false);
});

test('a created file holds each appended part', async () => {
  const file = backupDirectory.createFile(directory.uri, 'a.json');

  file.appendText('Sổ ');
  file.appendText('Tiệm');

  expect(await new File(file.uri).text()).toBe('Sổ Tiệm');
});

test('createFile throws when the provider creates no file', () => {
  jest.spyOn(Directory.prototype, 'createFile').mockImplementation(() => {
    throw createCodedError('ERR_UNABLE_TO_CREATE');
  });

  expect(() => backupDirectory.createFile(directory.uri, 'a.json')).toThrow('UNABLE_TO_CREATE');
});

test('appendText throws when the disk is full', () => {
  const file = backupDirectory.createFile(directory.uri, 'a.json');
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('write failed: ENOSPC');
  });

  expect(() => file.appendText('a')).toThrow('ENOSPC');
});

test('removeFile removes a file', () => {
  const { uri } = backupDirectory.createFile(directory.uri, 'a.json');

  backupDirectory.removeFile(uri);

  expect(directory.list()).toEqual([]);
});

test('removeFile does nothing for a file that the owner has deleted', () => {
  expect(() => backupDirectory.removeFile(new File(directory, 'a.json').uri)).not.toThrow();
});
