import { basename, join } from 'node:path'
import { prepareDriver } from './driver.js'
import { build, install, root, run } from './workspace.js'

// The scripts of package.json. Each first installs and builds whatever it needs.

const [name, ...args] = process.argv.slice(2)
const passedOn = args.map((arg) => JSON.stringify(arg)).join(' ')

/** Installs, then runs the steps side by side. If one fails, this process ends once all have. */
async function makeReady(steps = [build, prepareDriver]) {
  install()
  const outcomes = await Promise.all(steps.map((step) => step()))
  if (outcomes.includes(false)) process.exit(1)
}

/** A signal sent to npm ends only the shell in between, which would leave a server running. */
async function serveWith(...modules) {
  const parent = process.ppid
  await makeReady()
  setInterval(() => process.ppid === parent || process.kill(process.pid), 500).unref()
  for (const module of modules) await import(module)
}

const tasks = {
  serve: () => serveWith('../apps/server/dist/cli.mjs'),
  dev: () => serveWith('tsx', '../dev/start.ts'),
  phone: () => serveWith('tsx', '../dev/phone.ts'),
  build: makeReady,
  async test() {
    await makeReady([prepareDriver])
    run('vitest run')
    run('jest', { cwd: join(root, 'apps/mobile') })
  },
  async e2e() {
    await makeReady()
    run(`playwright test -c e2e ${passedOn}`)
  },
  async bench() {
    await makeReady()
    run(`tsx bench/run.ts ${passedOn}`)
  },
  lint() {
    install()
    run(`eslint --max-warnings 0 ${passedOn}`)
  },
  'type-check'() {
    install()
    run('turbo run type-check')
  },
  // npm runs this to pack the project or to install it from a git URL. pnpm runs it needlessly.
  // The driver is left out, since npm prepares it wherever the package is installed.
  async prepare() {
    if (!basename(process.env.npm_execpath ?? '').startsWith('pnpm')) await makeReady([build])
  },
}

await tasks[name]()
