import { readFileSync } from 'node:fs'
import { expect, type Locator, type Page } from '@playwright/test'
import type Axe from 'axe-core'
import type { Session } from '@coop/contracts'

declare const axe: typeof Axe
const axeSource = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8')

/** The app in one browser tab. Screens underneath stay in the page, so only what shows is found. */
export function driveApp(page: Page) {
  const showing = (locator: Locator) => locator.filter({ visible: true })
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true })
  const field = (label: string) => showing(page.getByLabel(label, { exact: true }))
  const close = () => page.goto('/api/health')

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

    async chooseFile(name: string, buffer: Buffer, mimeType = '') {
      const chooser = page.waitForEvent('filechooser')
      await button('Choose file').click()
      await (await chooser).setFiles({ name, mimeType, buffer })
    },

    /** The next such request reaches the server, and its answer does not come back. */
    loseNextAnswer: (url: string) =>
      page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 }),

    /** Such requests wait until the function that this gives is called. */
    async hold(url: string) {
      let release = () => {}
      const released = new Promise<void>((resolve) => (release = resolve))
      await page.route(url, (route) => released.then(() => route.continue()))
      return release
    },

    /** Presses a button of the topmost dialog or sheet. */
    answer: (name: string) =>
      page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),

    /** Keeps what the tab has stored. An open app asks the server at times of its own. */
    close,

    /** Opens the app already signed in, in place of anyone who was. */
    async signIn({ token, member, society }: Session, path = '/') {
      await close()
      const session = JSON.stringify({ token, member, society, cacheKey: 'c0'.repeat(32) })
      await page.evaluate((stored) => {
        sessionStorage.clear()
        sessionStorage.setItem('session', stored)
      }, session)
      await page.goto(path)
    },

    goOffline: () => page.context().setOffline(true),
    goOnline: () => page.context().setOffline(false),

    /** The rows stand in this order on the screen, and Tab goes through them in it. */
    async expectRowOrder(rows: Locator, texts: RegExp[]) {
      await expect(rows).toHaveCount(texts.length)
      const [first, ...rest] = texts.map((hasText) => rows.filter({ hasText }))
      const topOf = async (row: Locator) => (await row.boundingBox())!.y
      let above = first!
      for (const row of rest) {
        await expect.poll(async () => (await topOf(row)) - (await topOf(above))).toBeGreaterThan(0)
        await above.focus()
        // A row may have two buttons of its own.
        for (let stop = 0; stop < 3 && !(await row.and(page.locator(':focus')).count()); stop++) {
          await page.keyboard.press('Tab')
        }
        await expect(row).toBeFocused()
        above = row
      }
    },

    async expectAccessible() {
      // Loading axe takes longer than running it, so a page gets it once.
      if (await page.evaluate(() => typeof axe === 'undefined')) await page.evaluate(axeSource)
      const violations = await page.evaluate(
        async () => (await axe.run({ resultTypes: ['violations'] })).violations
      )
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`)
      expect(findings).toEqual([])
    },
  }
}

export type App = ReturnType<typeof driveApp>
