import { createRequire } from 'node:module'
import { expect, test } from 'vitest'

const require = createRequire(import.meta.url)
const { isUnused } = require('../../bundling/unusedModules')

test('only the web build, whose real bundle is tested, leaves out parts of libraries', () => {
  const file = require.resolve('react-native-reanimated')
  const platforms = ['web', 'ios', 'android']
  expect(platforms.filter((platform) => isUnused(file, platform))).toEqual(['web'])
})
