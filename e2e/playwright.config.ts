import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import { defineConfig } from '@playwright/test'

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

// With neither CHROMIUM_PATH nor one of these on PATH, Playwright looks for its own download.
const browserOnPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => BROWSER_NAMES.map((name) => join(folder, name)))
  .find((file) => existsSync(file))

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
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
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? browserOnPath,
      args: ['--disable-background-networking', '--disable-component-update'],
    },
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
