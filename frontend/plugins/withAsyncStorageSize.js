const {withGradleProperties} = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
// A limit, not an allocation. The default of 6 MB holds about 2,000 dreams.
const MAX_SIZE_MB = 1024;

module.exports = function withAsyncStorageSize(appConfig) {
  return withGradleProperties(appConfig, config => ({
    ...config,
    modResults: [
      ...config.modResults.filter(({key}) => key !== PROPERTY_KEY),
      {type: 'property', key: PROPERTY_KEY, value: String(MAX_SIZE_MB)},
    ],
  }));
};
