const { withGradleProperties } = require('expo/config-plugins');

/** Raises Android's AsyncStorage limit from 6 MB to four times the offline cache's budget. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const otherProperties = gradleConfig.modResults.filter((property) => property.key !== key);
    gradleConfig.modResults = [...otherProperties, { type: 'property', key, value: '64' }];
    return gradleConfig;
  });
};
