const { readdirSync, writeFileSync } = require('node:fs')
const { join } = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')
const { isUnused } = require('./bundling/unusedModules')

const config = getDefaultConfig(__dirname)
const leftOut = { type: 'sourceFile', filePath: require.resolve('./bundling/leftOut') }

// The address is compiled into the bundle, so another address must not reuse the cache.
config.cacheVersion = `server:${process.env.EXPO_PUBLIC_SERVER_URL ?? ''}`

// A module runs when it is first used, so starting the app costs only what Home uses.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

config.resolver.assetExts.push('woff2')

// The router needs the name of every route before it has downloaded them.
const routeNames = readdirSync(join(__dirname, 'app'), { recursive: true })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => `./${file.replaceAll('\\', '/')}`)
writeFileSync(join(__dirname, 'bundling/routeNames.json'), JSON.stringify(routeNames.sort()))

config.resolver.resolveRequest = (context, name, platform) => {
  const resolved = context.resolveRequest(context, name, platform)
  const unused = resolved.type === 'sourceFile' && isUnused(resolved.filePath, platform)
  return unused ? leftOut : resolved
}

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
})
