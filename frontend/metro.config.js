const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // The default on a phone is 14, which would shrink every spacing class.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
