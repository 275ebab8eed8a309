// Metro runs a module when it is first used, unless it is a default import: that is loaded at once,
// to see whether it is CommonJS. Our code and these libraries import only ES modules from their own
// folders, so they are compiled without that check.
const LIBRARIES = /node_modules[\\/](@tanstack|axios|lucide-react-native|react-native-web|zod)[\\/]/
const ownImports = {
  test: (file = '') => !file.includes('node_modules') || LIBRARIES.test(file),
  plugins: [['@babel/plugin-transform-modules-commonjs', { importInterop }]],
}

function importInterop(name) {
  return name.startsWith('.') && !name.endsWith('.json') ? 'none' : 'babel'
}

module.exports = (api) => {
  api.cache(true)
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    overrides: [ownImports],
  }
}
