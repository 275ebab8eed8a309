// Metro runs a module at its first use, except where it is a default import: that is first checked
// for being CommonJS. These libraries are made of hundreds of modules that import each other so,
// and none of those is CommonJS.
const DEFAULT_IMPORTERS = /node_modules[\\/](axios|react-native-web|zod)[\\/]/
const importInterop = (name) => (name.startsWith('.') ? 'none' : 'babel')

module.exports = (api) => {
  api.cache(true)
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    overrides: [
      {
        test: (file = '') => DEFAULT_IMPORTERS.test(file),
        plugins: [['@babel/plugin-transform-modules-commonjs', { importInterop }]],
      },
    ],
  }
}
