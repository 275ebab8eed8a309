import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { buildServerIn, launchServer } from '../../apps/server/test/app-server'

export const serverDir = join(import.meta.dirname, '../../apps/server')
export const webBuildDir = join(import.meta.dirname, '../../apps/mobile/dist')

/** One server serves every worker and size, since each test has a society of its own. */
export default async function globalSetup() {
  if (!existsSync(join(webBuildDir, 'index.html'))) {
    throw new Error('These tests drive the web build. Run `npm run build` first.')
  }
  buildServerIn(serverDir)
  const { address, stop } = await launchServer(serverDir)
  process.env.COOP_TEST_SERVER = JSON.stringify(address)
  return stop
}
