import { Directory, File, Paths } from 'expo-file-system';

import { snapshotDirectory } from '../../src/adapters/snapshotDirectory';
import { readText } from '../support/readText';

// These run on the in-memory native module that expo-file-system ships for Jest.

afterEach(async () => {
  (await snapshotDirectory.listFileNames()).forEach(snapshotDirectory.removeFile);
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
