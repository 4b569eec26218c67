const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';
const SIZE_MEGABYTES = 512;

/** Android's default of 6 MB holds about 15,000 articles. */
module.exports = function withLargeAsyncStorage(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== PROPERTY_NAME),
      { type: 'property', key: PROPERTY_NAME, value: String(SIZE_MEGABYTES) },
    ];
    return gradleConfig;
  });
};
