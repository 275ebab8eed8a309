import { defineConfig } from '@playwright/test'
import { testLaunchOptions } from './support/browser'

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // A toast lasts 3.5 s, which a stalled machine can miss. A test that needed this is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // Not the society's language or zone, so that nothing passes by leaning on the browser's.
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    launchOptions: testLaunchOptions,
  },
  // A test tagged @phone or @tablet runs at that one size. Any other runs at all three.
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } }, grepInvert: /@tablet/ },
    {
      name: 'portrait',
      use: { viewport: { width: 820, height: 1180 } },
      grepInvert: /@phone|@tablet/,
    },
    { name: 'landscape', use: { viewport: { width: 1180, height: 820 } }, grepInvert: /@phone/ },
  ],
})
