import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { expect, test } from './support/fixtures'
import { webBuildDir } from './support/global-setup'

const BUDGET_BYTES = 400_000

// If this fails, look for an import of '@/components/ui' or of a form, list or chart in Home.
test('Home shows with under 400 kB of gzipped JavaScript @phone', async ({ app, society }) => {
  const asha = await society.addMember()
  const account = await society.openAccount(asha.member.id)
  await society.post(account.id, '2026-03-05', '7531')

  const scripts: string[] = []
  await app.page.route('**/*.js', (route) => {
    const { pathname } = new URL(route.request().url())
    if (pathname.includes('otherWebRoutes')) return undefined
    scripts.push(pathname)
    return route.continue()
  })
  await app.signIn(asha)
  await expect(app.text('₹7,531.00')).toBeVisible()

  const sizes = scripts.map((path) => gzipSync(readFileSync(join(webBuildDir, path))).length)
  expect(sizes).not.toHaveLength(0)
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(BUDGET_BYTES)
})
