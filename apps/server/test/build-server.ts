import { execSync } from 'node:child_process'
import { join } from 'node:path'

/** Workers and commands run from dist/, so it is rebuilt before the tests. */
export default function buildServer() {
  execSync('npm run --silent build', { cwd: join(import.meta.dirname, '..'), stdio: 'inherit' })
}
