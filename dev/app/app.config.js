const productionConfig = require('../../frontend/app.config');

const bundleId = `${productionConfig.ios.bundleIdentifier}.dev`;

module.exports = {
  ...productionConfig,
  name: 'Moonwake Dev',
  platforms: [...productionConfig.platforms, 'web'],
  ios: {...productionConfig.ios, bundleIdentifier: bundleId},
  android: {...productionConfig.android, package: bundleId},
  web: {
    bundler: 'metro',
    output: 'single',
    name: 'Moonwake',
    favicon: productionConfig.icon,
  },
};
