import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, readFileSync } from 'node:fs'
import { delimiter, dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

// This runs before anything is installed, so it may use only what comes with Node.

export const root = join(dirname(fileURLToPath(import.meta.url)), '..')

const { packageManager, engines } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'))

const leastNode = engines.node.replace('>=', '')
if (process.versions.node.localeCompare(leastNode, 'en', { numeric: true }) < 0) {
  console.error(`Coop Portal needs Node ${leastNode} or later, and this is ${process.version}.`)
  process.exit(1)
}

const tools = join(root, 'node_modules', '.bin')

Object.assign(process.env, {
  PATH: tools + delimiter + process.env.PATH,
  DO_NOT_TRACK: '1',
  TURBO_TELEMETRY_DISABLED: '1',
  EXPO_NO_TELEMETRY: '1',
  // Expo needs neither an account nor its own servers here.
  EXPO_OFFLINE: '1',
})

// Installing this package from a git URL passes on npm's settings, which are not meant for pnpm.
for (const name of Object.keys(process.env)) {
  if (/^npm_config_(global|location|force|only|omit|production|dry_run)$/i.test(name)) {
    delete process.env[name]
  }
}

/** Ends this process if the command fails. The shell is for Windows, where tools are batch files. */
export function run(command, options = {}) {
  const { status } = spawnSync(command, { cwd: root, shell: true, stdio: 'inherit', ...options })
  if (status !== 0) process.exit(status ?? 1)
}

// Progress goes to standard error, which leaves standard output to the command that was asked for.
const asProgress = { stdio: ['inherit', 2, 2] }

/** npx fetches pnpm the first time, so that npm is all that anyone needs. */
export function install() {
  const pnpm = existsSync(join(tools, 'pnpm'))
    ? 'pnpm'
    : `npx --yes --prefer-offline --loglevel=error ${packageManager}`
  run(`${pnpm} install --ignore-scripts --config.confirm-modules-purge=false`, asProgress)
}

/** Whether it worked. Turborepo builds only what has changed. */
export async function build() {
  console.error('Building what has changed. The first time takes a few minutes.')
  const turbo = spawn('turbo run build', { cwd: root, shell: true, ...asProgress })
  const [status] = await once(turbo, 'close')
  return status === 0
}
