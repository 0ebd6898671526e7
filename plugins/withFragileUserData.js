const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Makes an uninstall offer to keep the app's data, on Android 10 and later.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withFragileUserData(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:hasFragileUserData'] = 'true';
    return manifestConfig;
  });
};
