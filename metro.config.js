const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  configPath: './tailwind.config.ts',
  // NativeWind defaults to 14, which would shrink every spacing class.
  inlineRem: 16,
  // tsconfig.json already lists NativeWind's types.
  disableTypeScriptGeneration: true,
});
