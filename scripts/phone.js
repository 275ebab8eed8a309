import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { root } from './workspace.js'

// Serves the demo to this network, and starts Expo's dev server with the app pointed at it.

const require = createRequire(import.meta.url)
const { lanNetwork } = require('lan-network')

const port = process.env.PORT || '3100'
const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || (await lanNetwork()).address
const serverUrl = `http://${address}:${port}`

const demo = spawn(process.execPath, [join(root, 'apps/server/dist/cli.mjs'), 'demo'], {
  env: { ...process.env, HOST: process.env.HOST || '0.0.0.0', PORT: port },
  stdio: ['ignore', 'pipe', 'inherit'],
})
let expo

function startExpo() {
  console.log(`\nThe app will use ${serverUrl}. Put the phone on this computer's network.\n`)
  const cli = require.resolve('expo/bin/cli')
  expo = spawn(process.execPath, [cli, 'start', ...process.argv.slice(3)], {
    cwd: join(root, 'apps/mobile'),
    env: {
      ...process.env,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
    },
    stdio: 'inherit',
  }).on('exit', stopBoth)
}

function stopBoth(code) {
  if (typeof code === 'number') process.exitCode ||= code
  demo.kill()
  expo?.kill()
}

demo.on('exit', stopBoth).stdout.on('data', (text) => {
  process.stdout.write(text)
  if (!expo && text.includes('To start afresh')) startExpo()
})
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth)
