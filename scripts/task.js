import { basename, join } from 'node:path'
import { build, install, pnpm, root } from './workspace.js'

// The scripts of package.json. Each first installs and builds whatever it needs.

const [name, ...args] = process.argv.slice(2)
const passedOn = args.map((arg) => JSON.stringify(arg)).join(' ')

/** In this process, so that a signal sent to npm reaches the server. */
async function runCommand() {
  build()
  await import('../apps/server/dist/cli.mjs')
}

const tasks = {
  serve: runCommand,
  demo: runCommand,
  build,
  async phone() {
    build()
    await import('./phone.js')
  },
  test() {
    install()
    pnpm('exec vitest run')
    pnpm('exec jest', { cwd: join(root, 'apps/mobile') })
  },
  e2e() {
    build()
    pnpm(`exec playwright test -c e2e ${passedOn}`)
  },
  bench() {
    build()
    pnpm(`exec tsx bench/run.ts ${passedOn}`)
  },
  lint() {
    install()
    pnpm(`exec eslint --max-warnings 0 ${passedOn}`)
  },
  'type-check'() {
    install()
    pnpm('exec turbo run type-check')
  },
  // npm runs this to pack the project or to install it from a git URL. pnpm runs it needlessly.
  prepare() {
    if (!basename(process.env.npm_execpath ?? '').startsWith('pnpm')) build()
  },
}

await tasks[name]()
