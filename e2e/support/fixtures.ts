import { test as base, expect } from '@playwright/test'
import { launchServer, reachServer } from '../../apps/server/test/app-server'
import { startMailServer } from '../../apps/server/test/mail-server'
import type { TestSociety } from '../../apps/server/test/society'
import { driveApp, type App } from './app'
import { serverDir } from './global-setup'

export { PASSWORD } from '../../apps/server/test/society'
export { expect, type App }

interface Fixtures {
  /** A new society, with its administrator signed in to the API. */
  society: TestSociety
  app: App
  /** The app in a second browser, for another person or device. */
  otherApp: App
  /** A second server which, unlike the usual one, has a mail server. */
  mailingServer: ReturnType<typeof reachServer> & { mailsTo: (address: string) => string[] }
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
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  mailingServer: async ({}, provide) => {
    const smtp = await startMailServer()
    const { address, stop } = await launchServer(serverDir, smtp.url)
    await provide({ ...reachServer(address), mailsTo: smtp.mailsTo })
    await stop()
    smtp.stop()
  },
  otherApp: async ({ browser }, provide) => {
    const context = await browser.newContext()
    await provide(driveApp(await context.newPage()))
    await context.close()
  },
})
