const { existsSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const INTERNET = 'android.permission.INTERNET';
const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

/** @param {string} manifestPath */
async function addInternetPermission(manifestPath) {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherPermissions = (document.manifest['uses-permission'] ?? []).filter(
    (permission) => permission.$['android:name'] !== INTERNET,
  );
  // A build type's manifest outranks the main one, so "replace" overrides the removal there.
  document.manifest['uses-permission'] = [
    ...otherPermissions,
    { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(
    manifestPath,
    AndroidConfig.Manifest.ensureToolsAvailable(document),
  );
}

/**
 * The main manifest removes INTERNET. Debug builds need it back to reach Metro.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const sourceDirectory = path.join(androidConfig.modRequest.platformProjectRoot, 'app', 'src');
      const manifestPaths = DEBUG_BUILD_TYPES.map((buildType) =>
        path.join(sourceDirectory, buildType, 'AndroidManifest.xml'),
      );
      await Promise.all(manifestPaths.filter(existsSync).map(addInternetPermission));
      return androidConfig;
    },
  ]);
};
