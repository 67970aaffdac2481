const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, and Metro's cache key ignores the environment.
  cacheVersion: `apiUrl=${process.env.VESTLINE_API_URL}`,
});
