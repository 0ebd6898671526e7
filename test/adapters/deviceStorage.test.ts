import { File } from 'expo-file-system';

import { deviceStorage } from '../../src/adapters/deviceStorage';

// These run on the in-memory native module that expo-file-system ships for Jest.

afterEach(async () => {
  jest.restoreAllMocks();
  await deviceStorage.multiRemove(await deviceStorage.getAllKeys());
});

test('a value that was never set is null', async () => {
  expect(await deviceStorage.getItem('device/orderDraft')).toBeNull();
});

test('a shorter value replaces the earlier one', async () => {
  await deviceStorage.setItem('device/orderDraft', 'Nguyễn Thị Mai');

  await deviceStorage.setItem('device/orderDraft', 'Tư');

  expect(await deviceStorage.multiGet(['device/orderDraft'])).toEqual([
    ['device/orderDraft', 'Tư'],
  ]);
});

test('a write that fails leaves the earlier value', async () => {
  await deviceStorage.setItem('device/orderDraft', 'Mai');
  jest.spyOn(File.prototype, 'open').mockImplementation(() => {
    throw new Error('write failed: ENOSPC');
  });

  await expect(deviceStorage.setItem('device/orderDraft', 'Tư')).rejects.toThrow('ENOSPC');

  expect(await deviceStorage.getItem('device/orderDraft')).toBe('Mai');
});

test('getAllKeys lists the keys that were set and not removed', async () => {
  await deviceStorage.setItem('device/orderDraft', '1');
  await deviceStorage.setItem('device/backupDirectory', '2');

  await deviceStorage.multiRemove(['device/orderDraft', 'device/missing']);

  expect(await deviceStorage.getAllKeys()).toEqual(['device/backupDirectory']);
});
