import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { expect, test } from './support/fixtures'
import { webBuildDir } from './support/global-setup'

const BUDGET_BYTES = 850_000

// If this fails, `EXPO_ATLAS=true expo export -p web` shows what has grown.
test('Home shows with under 850 kB of gzipped JavaScript @phone', async ({ app, society }) => {
  const asha = await society.addMember()
  const account = await society.openAccount(asha.member.id)
  await society.post(account.id, '2026-03-05', '7531')

  const scripts: string[] = []
  await app.page.route('**/*.js', (route) => {
    scripts.push(new URL(route.request().url()).pathname)
    return route.continue()
  })
  await app.signIn(asha)
  await expect(app.text('₹7,531.00')).toBeVisible()

  const sizes = scripts.map((path) => gzipSync(readFileSync(join(webBuildDir, path))).length)
  expect(sizes).not.toHaveLength(0)
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(BUDGET_BYTES)
})
