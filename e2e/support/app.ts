import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Locator, type Page } from '@playwright/test'
import type { Session } from '@coop/contracts'

/** The app in one browser tab. Screens underneath stay in the page, so only what shows is found. */
export function driveApp(page: Page) {
  const showing = (locator: Locator) => locator.filter({ visible: true })
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true })
  const field = (label: string) => showing(page.getByLabel(label, { exact: true }))

  return {
    page,
    isWide: () => page.viewportSize()!.width >= 720,
    button,
    field,
    text: (text: string | RegExp) => showing(page.getByText(text)).first(),
    /** A pressable row, by any part of its text. */
    row: (name: string | RegExp) => page.getByRole('button', { name }).first(),
    tab: (name: string) => page.getByRole('tab', { name, exact: true }),
    heading: (name: string | RegExp) => page.getByRole('heading', { name, exact: true }),

    async fill(values: Record<string, string>) {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value)
    },

    /** Presses a button of the topmost dialog or sheet. */
    answer: (name: string) =>
      page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),

    /** Opens the app already signed in, in place of anyone who was. */
    async signIn({ token, member, society }: Session, path = '/') {
      await page.goto('/api/health')
      const session = JSON.stringify({ token, member, society, cacheKey: 'c0'.repeat(32) })
      await page.evaluate((stored) => {
        sessionStorage.clear()
        sessionStorage.setItem('session', stored)
      }, session)
      await page.goto(path)
    },

    /** Waits for the rest of the app to download, as it soon does by itself, and cuts the network. */
    async goOffline() {
      await page.waitForFunction(() =>
        performance.getEntriesByType('resource').some(({ name }) => name.includes('otherWebRoutes'))
      )
      await page.context().setOffline(true)
    },
    goOnline: () => page.context().setOffline(false),

    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze()
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`)
      expect(findings).toEqual([])
    },
  }
}

export type App = ReturnType<typeof driveApp>
