import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { serveSample } from './serve-sample'

// Serves the sample society to this network, and starts Expo's dev server pointed at it.

const load = createRequire(import.meta.url)
// It is published for `require` only.
const { lanNetwork } = load('lan-network') as typeof import('lan-network')
const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || (await lanNetwork()).address

function startExpo(url: string): void {
  const serverUrl = `http://${address}:${new URL(url).port}`
  console.log(`\nThe app will use ${serverUrl}. Put the phone on this computer's network.\n`)
  const cli = load.resolve('expo/bin/cli')
  const expo = spawn(process.execPath, [cli, 'start', ...process.argv.slice(3)], {
    cwd: join(import.meta.dirname, '../apps/mobile'),
    env: {
      ...process.env,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
    },
    stdio: 'inherit',
  }).on('exit', (code) => {
    process.exitCode ||= code ?? 0
    process.kill(process.pid)
  })
  process.on('exit', () => expo.kill())
}

await serveSample({ ...process.env, HOST: process.env.HOST || '0.0.0.0' }, startExpo)
