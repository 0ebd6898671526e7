import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import withDebugInternetPermission from '../../plugins/withDebugInternetPermission';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  ),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

function listPermissions(isRemoved) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']);
}

test('the release manifest asks for READ_CONTACTS and nothing else', () => {
  expect(listPermissions(false)).toEqual(['android.permission.READ_CONTACTS']);
});

test.each(['INTERNET', 'VIBRATE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
  'the manifest removes %s, which a library would merge in',
  (name) => {
    expect(listPermissions(true)).toContain(`android.permission.${name}`);
  },
);

test('Android does not back the app up to the cloud', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the AsyncStorage database may grow to 512 MB', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

test('iOS asks only for contacts, in Vietnamese', () => {
  const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(descriptions).toEqual([
    ['NSContactsUsageDescription', expect.stringContaining('danh bạ')],
  ]);
});

test('the debug manifest gets INTERNET back', async () => {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'so-tiem-android-'));
  const manifestPath = path.join(platformProjectRoot, 'app', 'src', 'debug', 'AndroidManifest.xml');
  mkdirSync(path.dirname(manifestPath), { recursive: true });
  writeFileSync(
    manifestPath,
    '<manifest xmlns:android="http://schemas.android.com/apk/res/android"/>',
  );

  await withDebugInternetPermission({}).mods.android.dangerous({
    modRequest: { platformProjectRoot },
  });

  const debugManifest = readFileSync(manifestPath, 'utf8');
  rmSync(platformProjectRoot, { recursive: true });
  expect(debugManifest).toContain(
    'android:name="android.permission.INTERNET" tools:node="replace"',
  );
});

test('iOS declares a scene manifest, without which the iOS 27 SDK does not launch the app', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
    expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }),
  ]);
});

test("iOS includes the store in the device's own backup", () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('an uninstall on Android offers to keep the data', () => {
  expect(manifest.application[0].$['android:hasFragileUserData']).toBe('true');
});
