import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { root } from './workspace.js'

// The embedded database's driver is native code, which must match this computer and this Node.

const DRIVER = 'better-sqlite3-multiple-ciphers'
const PROGRESS_MS = 15_000

const NEEDS = `
The database driver could not be compiled. It needs Python 3, make and a C++ compiler:
  Debian or Ubuntu   sudo apt install build-essential python3
  macOS              xcode-select --install
  Windows            the "Tools for Native Modules" option of Node's installer
Install them, then run this command again.`

function driverLoads() {
  const trial = `require('${DRIVER}')(':memory:').close()`
  return spawnSync(process.execPath, ['-e', trial], { cwd: root }).status === 0
}

/** Whether it is ready. Its own install step downloads a binary if there is one, or else compiles. */
export async function prepareDriver() {
  if (driverLoads()) return true
  console.error('Compiling the database driver. This takes about two minutes, and is done once.')
  const started = Date.now()
  const report = (what) => console.error(`${what} (${Math.round((Date.now() - started) / 1000)} s)`)
  const progress = setInterval(report, PROGRESS_MS, 'Still compiling the database driver')

  const env = { JOBS: 'max', ...process.env }
  const compiler = spawn(`pnpm rebuild ${DRIVER}`, { cwd: root, shell: true, env })
  const output = []
  for (const stream of [compiler.stdout, compiler.stderr]) {
    stream.on('data', (piece) => output.push(piece))
  }
  const [status] = await once(compiler, 'close')
  clearInterval(progress)
  if (status === 0) report('The database driver is ready')
  else console.error(Buffer.concat(output) + NEEDS)
  return status === 0
}
