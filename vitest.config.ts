import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: [
      'packages/*/src/**/*.test.ts',
      'apps/server/{src,test}/**/*.test.ts',
      'apps/mobile/test/native/*.spec.ts',
      'dev/*.test.ts',
      'dev/sample/*.test.ts',
    ],
    // What only PostgreSQL can do is tested when the suite runs on it.
    exclude: process.env.TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts'],
    globalSetup: 'apps/server/test/build-server.ts',
    // Loading the server anew for each file would cost as much as its tests. No test mocks a module.
    isolate: false,
    // Vitest would leave one core idle, which on two cores is half of them.
    maxWorkers: '100%',
    // Generous, so that a busy machine fails no test.
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
})
