const { dirname, join } = require('node:path')

const iconsDir = dirname(require.resolve('lucide-react-native/icons/house'))

function project(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  return {
    ...preset,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|gifted-charts-core))',
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      '\\.css$|^react-native-reanimated$': '<rootDir>/test/fakes/nothing.ts',
      '^@/(.*)$': '<rootDir>/$1',
      '^lucide-react-native/icons/(.*)$': join(iconsDir, '$1.js'),
      // Only its Node build makes real requests here.
      '^axios$': require.resolve('axios'),
      ...preset.moduleNameMapper,
    },
  }
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/globalSetup.ts',
  globalTeardown: '<rootDir>/test/globalTeardown.ts',
  // With an empty cache, the first test also waits while Babel compiles the whole app.
  testTimeout: 360_000,
  maxWorkers: 2,
}
