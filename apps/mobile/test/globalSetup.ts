import { join } from 'node:path'
import { buildServerIn, launchServer } from '../../server/test/app-server'

/** One real server for the whole run. Each test makes a society of its own on it. */
export default async function globalSetup() {
  const serverDir = join(__dirname, '../../server')
  buildServerIn(serverDir)
  const { address, stop } = await launchServer(serverDir)
  process.env.EXPO_PUBLIC_SERVER_URL = address.url
  process.env.TEST_CONTROL_URL = address.controlUrl
  Object.assign(globalThis, { stopTestServer: stop })
}
