import { setStringAsync } from 'expo-clipboard';
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createDeviceServices } from '../../src/adapters/createDeviceServices';
import { getPlatformTest } from '../support/platformTest';

// Each reply below is one that the module's native source can give.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-contacts/legacy', () => ({
  requestPermissionsAsync: jest.fn(),
  presentContactPickerAsync: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const { contacts, haptics, sharing, clipboard, links, systemUi, ids, ledgerStore } =
  createDeviceServices();
const FILE = { name: 'a.json', uri: 'file:///cache/a.json' };

afterEach(() => jest.clearAllMocks());

test.each([true, false])(
  'a denied contacts permission with canAskAgain %s opens no picker',
  async (canAskAgain) => {
    requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

    expect(await contacts.pickContact()).toEqual({ status: 'denied', canAskAgain });
    expect(presentContactPickerAsync).not.toHaveBeenCalled();
  },
);

test.each([
  [null, { status: 'cancelled' }],
  [undefined, { status: 'cancelled' }],
  [{}, { status: 'picked', name: '', phones: [] }],
  [
    { name: 'Mai', phoneNumbers: [{ number: '0900 000 001' }, {}] },
    { status: 'picked', name: 'Mai', phones: ['0900 000 001'] },
  ],
  [
    { firstName: 'Mai', middleName: 'Thị', lastName: 'Nguyễn' },
    { status: 'picked', name: 'Nguyễn Thị Mai', phones: [] },
  ],
])('the contact picker reply %j gives %j', async (reply, expected) => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  presentContactPickerAsync.mockResolvedValue(reply);

  expect(await contacts.pickContact()).toEqual(expected);
});

test('playTick uses the call that works on this platform', () => {
  impactAsync.mockResolvedValue();
  performAndroidHapticsAsync.mockResolvedValue();

  haptics.playTick();

  const calls = { ios: impactAsync.mock.calls, android: performAndroidHapticsAsync.mock.calls };
  expect(calls).toEqual({
    ios: [],
    android: [],
    [Platform.OS]: [[Platform.select({ ios: 'light', android: 'clock-tick' })]],
  });
});

test('playTick ignores a device that cannot vibrate', async () => {
  impactAsync.mockRejectedValue(new Error('Unavailable'));
  performAndroidHapticsAsync.mockRejectedValue(new Error('Unavailable'));

  expect(() => haptics.playTick()).not.toThrow();
  // Jest fails the test on an unhandled rejection, which Node reports before the next timer.
  await new Promise((resolve) => setTimeout(resolve, 0));
});

test('shareFile reports a device that cannot share', async () => {
  isAvailableAsync.mockResolvedValue(false);

  expect(await sharing.shareFile(FILE, 'application/json')).toBe('unavailable');
});

test('shareFile passes the URI and the type to the share sheet', async () => {
  isAvailableAsync.mockResolvedValue(true);

  await sharing.shareFile(FILE, 'application/json');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/a.json', {
    mimeType: 'application/json',
    dialogTitle: 'a.json',
  });
});

test.each([
  ['dismissedAction', 'dismissed'],
  ['sharedAction', undefined],
])('shareText maps the reply %s to %s', async (action, expected) => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action });

  expect(await sharing.shareText('Chào')).toBe(expected);
});

describe('shareFile of an image', () => {
  beforeEach(async () => {
    isAvailableAsync.mockResolvedValue(true);
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await sharing.shareFile({ name: 'a.png', uri: 'file:///cache/a.png' }, 'image/png');
  });

  getPlatformTest('ios')('offers no "Save Image" on iOS', () => {
    expect(Share.share.mock.calls).toEqual([
      [
        { url: 'file:///cache/a.png' },
        { excludedActivityTypes: ['com.apple.UIKit.activity.SaveToCameraRoll'] },
      ],
    ]);
    expect(shareAsync).not.toHaveBeenCalled();
  });

  getPlatformTest('android')('uses expo-sharing on Android', () => {
    expect(shareAsync).toHaveBeenCalledTimes(1);
    expect(Share.share).not.toHaveBeenCalled();
  });
});

test('captureImage decodes the base64 reply', async () => {
  captureRef.mockResolvedValue('iVBORw==');

  expect([...(await sharing.captureImage({}))]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});

test('copyText rejects when the clipboard refuses the text', async () => {
  setStringAsync.mockResolvedValue(false);

  await expect(clipboard.copyText('a')).rejects.toThrow('setStringAsync returned false');
});

test('openUrl opens a tel: link', async () => {
  await links.openUrl('tel:+12025550100');

  expect(openURL).toHaveBeenCalledWith('tel:+12025550100');
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('the theme %s sets the colour scheme %s', (preference, expected) => {
  setBackgroundColorAsync.mockResolvedValue(undefined);
  const setColorScheme = jest
    .spyOn(Appearance, 'setColorScheme')
    .mockImplementation(() => undefined);

  systemUi.applyTheme(preference, '#151718');

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

test('ids are distinct', () => {
  expect(new Set(Array.from({ length: 1_000 }, ids.createId)).size).toBe(1_000);
});

test("the store opens on AsyncStorage's own mock", async () => {
  expect(await ledgerStore.openLog()).toEqual({ status: 'empty' });
});
