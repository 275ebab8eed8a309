import { basename } from 'node:path'
import { globSync } from 'tinyglobby'
import { build } from 'tsdown'

const cwd = import.meta.dirname

// Node 20 cannot start a worker from TypeScript, so each *.thread.ts is built for tests too.
const files = ['src/cli.ts', ...globSync('src/**/*.thread.ts', { cwd })]

await build({
  cwd,
  config: false,
  entry: Object.fromEntries(files.map((file) => [basename(file, '.ts'), file])),
  deps: { alwaysBundle: [/^@coop\//] },
  logLevel: 'warn',
})
