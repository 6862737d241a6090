const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, so a cached transform is valid for one address only.
  cacheVersion: process.env.DAWNRUN_API_URL ?? 'simulator',
});
