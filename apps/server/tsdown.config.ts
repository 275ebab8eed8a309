import { globSync } from 'tinyglobby'
import { basename } from 'node:path'
import { defineConfig } from 'tsdown'

// Node 20 cannot start a worker from TypeScript, so each *.thread.ts is built for tests too.
const threads = globSync('src/**/*.thread.ts', { cwd: import.meta.dirname })

export default defineConfig({
  entry: Object.fromEntries(
    ['src/cli.ts', ...threads].map((file) => [basename(file, '.ts'), file])
  ),
  deps: { alwaysBundle: [/^@coop\//] },
  logLevel: 'warn',
})
