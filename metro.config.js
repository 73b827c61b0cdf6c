const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the server's address, so a new address needs a new cache.
  cacheVersion: process.env.SKLYANKA_SERVER_URL ?? '',
})
