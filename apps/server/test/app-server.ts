import { execSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import type { NewSociety } from '@coop/contracts'
import { enterSociety, societyDetails } from './society'

// How the app's tests, in Jest and in Playwright, start and reach `serve-for-app.ts`.

export interface ServerAddress {
  url: string
  controlUrl: string
  setupUrl?: string
}

export function buildServerIn(serverDir: string) {
  execSync('npm run --silent build', { cwd: serverDir, stdio: 'inherit' })
}

export async function launchServer(serverDir: string, smtpUrl = '') {
  const child = spawn(process.execPath, ['--import', 'tsx', 'test/serve-for-app.ts', smtpUrl], {
    cwd: serverDir,
    stdio: ['pipe', 'pipe', 'inherit'],
  })
  const exited = once(child, 'exit')
  const address = await new Promise<ServerAddress>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('controlUrl')) resolve(JSON.parse(line) as ServerAddress)
    })
    void exited.then(() => reject(new Error('The test server stopped before it was ready')))
  })
  async function stop() {
    child.stdin.end()
    await exited
  }
  return { address, stop }
}

export function reachServer({ url, controlUrl }: ServerAddress, request = fetch) {
  async function addSociety(overrides: Partial<NewSociety> = {}) {
    const details = societyDetails(overrides)
    await request(`${controlUrl}/societies`, { method: 'POST', body: JSON.stringify(details) })
    return enterSociety(url, details)
  }

  return { url, addSociety }
}
