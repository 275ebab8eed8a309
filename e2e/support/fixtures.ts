import { test as base, expect } from '@playwright/test'
import { reachServer } from '../../apps/server/test/app-server'
import type { TestSociety } from '../../apps/server/test/society'
import { driveApp, type App } from './app'

export { PASSWORD } from '../../apps/server/test/society'
export { expect, type App }

interface Fixtures {
  /** A new society, with its administrator signed in to the API. */
  society: TestSociety
  app: App
  /** The app in a second browser, for another person or device. */
  otherApp: App
}

export const test = base.extend<Fixtures, { server: ReturnType<typeof reachServer> }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    ({}, provide) => provide(reachServer(JSON.parse(process.env.COOP_TEST_SERVER!))),
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  society: async ({ server }, provide) => provide(await server.addSociety()),
  app: async ({ page }, provide) => {
    const crashes: Error[] = []
    page.on('pageerror', (error) => crashes.push(error))
    await provide(driveApp(page))
    expect(crashes).toEqual([])
  },
  otherApp: async ({ browser }, provide) => {
    const context = await browser.newContext()
    await provide(driveApp(await context.newPage()))
    await context.close()
  },
})
