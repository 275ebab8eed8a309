import { basename, join } from 'node:path'
import { build, install, root, run } from './workspace.js'

// The scripts of package.json. Each first installs and builds whatever it needs.

const [name, ...args] = process.argv.slice(2)
const passedOn = args.map((arg) => JSON.stringify(arg)).join(' ')

/** A signal sent to npm ends only the shell in between, which would leave a server running. */
async function serveWith(program) {
  const parent = process.ppid
  build()
  setInterval(() => process.ppid === parent || process.kill(process.pid), 500).unref()
  await import(program)
}

const tasks = {
  serve: () => serveWith('../apps/server/dist/cli.mjs'),
  demo: () => serveWith('../apps/server/dist/cli.mjs'),
  phone: () => serveWith('./phone.js'),
  build,
  test() {
    install()
    run('vitest run')
    run('jest', { cwd: join(root, 'apps/mobile') })
  },
  e2e() {
    build()
    run(`playwright test -c e2e ${passedOn}`)
  },
  bench() {
    build()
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
  prepare() {
    if (!basename(process.env.npm_execpath ?? '').startsWith('pnpm')) build()
  },
}

await tasks[name]()
