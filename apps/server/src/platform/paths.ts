import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'

const { resolve } = createRequire(import.meta.url)

export const serverPackageDir: string = dirname(resolve('#package'))

export const webAppDir: string = join(serverPackageDir, '..', 'mobile', 'dist')

/** The built form of `NAME.thread.ts`, to start a worker with. */
export function threadFile(name: string): string {
  return join(serverPackageDir, 'dist', `${name}.thread.mjs`)
}
