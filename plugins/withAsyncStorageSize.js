const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
/** Holds two generations of a ledger at the backup limit. The default is 6 MB. */
const DATABASE_MEGABYTES = 512;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(
        (item) => item.type !== 'property' || item.key !== PROPERTY_KEY,
      ),
      { type: 'property', key: PROPERTY_KEY, value: String(DATABASE_MEGABYTES) },
    ];
    return gradleConfig;
  });
};
