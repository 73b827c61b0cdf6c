const { readdirSync } = require('node:fs')
const { join } = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const source = join(__dirname, 'src')

// Metro would load each module at its first use. Ours declare stored state and listeners as they load, so a screen
// would find its state unread, and signing out would miss whatever had not been opened.
async function getTransformOptions() {
  const files = readdirSync(source, { recursive: true })
  const blockList = Object.fromEntries(files.map(file => [join(source, file), true]))
  return { transform: { inlineRequires: { blockList } } }
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the server's address, so a new address needs a new cache.
  cacheVersion: process.env.SKLYANKA_SERVER_URL ?? '',
  transformer: { getTransformOptions },
})
