import { spawn, type ChildProcess } from 'node:child_process'
import { join } from 'node:path'
import type { NewSociety } from '@coop/contracts'
import { serverPackageDir } from '../src/platform/paths'

// The built command line, in a process of its own. `env` is usually `freshStorage().env`.
// TEST_CLI in it names another copy of the command line to run.

type Env = Record<string, string>

const builtCli = join(serverPackageDir, 'dist', 'cli.mjs')

const NO_SETTINGS = { HOST: '', TLS_CERT_FILE: '', TLS_KEY_FILE: '', TRUST_PROXY: '' }

const running = new Set<ChildProcess>()

/** Ends whatever a failed test has left running. */
export function killCommands() {
  for (const child of running) child.kill('SIGKILL')
}
process.on('exit', killCommands)

function start(args: string[], env: Env) {
  const child = spawn(process.execPath, [env.TEST_CLI ?? builtCli, ...args], {
    env: { ...process.env, ...NO_SETTINGS, ...env },
  })
  running.add(child)
  const printed = { stdout: '', stderr: '' }
  child.stdout.setEncoding('utf8').on('data', (text) => (printed.stdout += text))
  child.stderr.setEncoding('utf8').on('data', (text) => (printed.stderr += text))
  // A command that refuses early never reads its input.
  child.stdin.on('error', () => undefined)
  const exited = new Promise<number | null>((resolve) => child.on('close', resolve))
  void exited.then(() => running.delete(child))
  return { child, printed, exited }
}

export async function runCommand(args: string[], env: Env, stdin = '') {
  const { child, printed, exited } = start(args, env)
  child.stdin.end(stdin)
  return { code: await exited, ...printed }
}

/** Runs `society create`, for `enterSociety(url, details)` once a server is up. */
export async function createSocietyByCommand(env: Env, details: NewSociety) {
  const { adminPassword, ...options } = details
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
    String(value),
  ])
  return runCommand(['society', 'create', ...flags, '--password-stdin'], env, `${adminPassword}\n`)
}

/** Resolves once the server listens, and rejects with its output if it ends first. */
export async function spawnServer(env: Env) {
  const { child, printed, exited } = start(['serve'], { PORT: '0', ...env })
  const output = () => printed.stdout + printed.stderr

  /** The match, as soon as it has been printed. */
  const waitFor = (pattern: RegExp) =>
    new Promise<RegExpExecArray>((resolve, reject) => {
      const look = () => {
        const match = pattern.exec(printed.stdout)
        if (match) resolve(match)
        else child.stdout.once('data', look)
      }
      look()
      void exited.then(() => reject(new Error(`The server ended early:\n${output()}`)))
    })

  /** Gives the exit code, which is null after SIGKILL. */
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal)
    return exited
  }

  const url = (await waitFor(/Coop Portal is running at (\S+)\s/))[1]!
  return { url, process: child, output, waitFor, stop }
}
