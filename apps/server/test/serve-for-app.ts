import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json } from 'node:stream/consumers'
import type { NewSociety } from '@coop/contracts'
import { createSociety, setupToken } from '../src/features/setup/service'
import { startServer } from './server'

// The app's tests run this as a child process (`node --import tsx`), after a server build. It
// prints its addresses on one line, and stops when its input closes. The control port does
// what the API cannot: POST /societies with a NewSociety. Its argument is a mail server's URL.

const server = await startServer({ SMTP_URL: process.argv[2] ?? '' })
const setupUrl = `${server.url}/setup?token=${await setupToken(server.platform)}`

const control = createServer(async (request, response) => {
  const result = await createSociety(server.platform, (await json(request)) as NewSociety)
  response.setHeader('content-type', 'application/json').end(JSON.stringify(result))
})

control.listen(0, '127.0.0.1', () => {
  const controlUrl = `http://127.0.0.1:${(control.address() as AddressInfo).port}`
  console.log(JSON.stringify({ url: server.url, controlUrl, setupUrl }))
})

process.stdin.resume().on('close', () => void server.stop().then(() => process.exit()))
