const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const config = getDefaultConfig(__dirname)

// The address is compiled into the bundle, so another address must not reuse the cache.
config.cacheVersion = `server:${process.env.EXPO_PUBLIC_SERVER_URL ?? ''}`

// A module runs when it is first used, so starting the app costs only what Home uses.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

config.resolver.assetExts.push('woff2')

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
})
