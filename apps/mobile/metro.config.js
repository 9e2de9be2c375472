const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/global.css',
  // NativeWind's own default of 14 would shrink a 44 pt control to 38.5 pt.
  inlineRem: 16,
});
