import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { buildServerIn } from '../../apps/server/test/app-server'

export const serverDir = join(import.meta.dirname, '../../apps/server')
export const webBuildDir = join(import.meta.dirname, '../../apps/mobile/dist')

export default function globalSetup() {
  if (!existsSync(join(webBuildDir, 'index.html'))) {
    throw new Error('These tests drive the web build. Run `npm run build` first.')
  }
  buildServerIn(serverDir)
}
