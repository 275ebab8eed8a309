import type { AddressInfo, Socket } from 'node:net'
import { networkInterfaces } from 'node:os'
import type { FastifyInstance } from 'fastify'
import { codeOf } from '../../platform/database/failures'
import { OperatorError } from '../../platform/refusal'
import type { Settings } from '../../platform/settings'

const SHUTDOWN_DEADLINE_MS = 30_000
const IDLE_CHECK_MS = 50

function listenError(error: unknown, { host, port }: Settings): unknown {
  const noSuchHost = `This machine has no address ${host}. Check HOST.`
  const messages: Record<string, string> = {
    EADDRINUSE: `Port ${port} is in use. Stop the program that has it, or set PORT to another.`,
    EACCES: `This user may not listen on port ${port}. Set PORT to 1024 or above.`,
    EADDRNOTAVAIL: noSuchHost,
    ENOTFOUND: noSuchHost,
    EAI_AGAIN: noSuchHost,
  }
  const message = messages[codeOf(error)]
  return message ? new OperatorError(message) : error
}

function reachableHosts(host: string): string[] {
  if (host !== '0.0.0.0' && host !== '::') return [host.includes(':') ? `[${host}]` : host]
  const others = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
  return ['127.0.0.1', ...others.map(({ address }) => address)]
}

/** Repeats are ignored, since npm passes on a Ctrl-C that the terminal has already delivered. */
function stopSignal(): Promise<unknown> {
  return new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop))
}

/** Lets the requests in flight finish, but waits for no connection that is merely open. */
async function drain(app: FastifyInstance, sockets: Set<Socket>): Promise<void> {
  const deadline = Date.now() + SHUTDOWN_DEADLINE_MS
  const check = setInterval(() => {
    app.server.closeIdleConnections()
    const late = Date.now() > deadline
    for (const socket of sockets) if (late || socket.bytesRead === 0) socket.destroy()
  }, IDLE_CHECK_MS)
  await app.close().finally(() => clearInterval(check))
}

/** Serves until SIGINT or SIGTERM. `announce` adds to the line that gives the address. */
export async function listenUntilStopped(
  app: FastifyInstance,
  settings: Settings,
  announce: (url: string) => void
): Promise<void> {
  const sockets = new Set<Socket>()
  app.server.on('connection', (socket: Socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)))
  })
  try {
    await app.listen({ host: settings.host, port: settings.port }).catch((error: unknown) => {
      throw listenError(error, settings)
    })
    const stopped = stopSignal()
    const { port } = app.server.address() as AddressInfo
    const scheme = settings.tls ? 'https' : 'http'
    const [url = '', ...others] = reachableHosts(settings.host).map(
      (host) => `${scheme}://${host}:${port}`
    )
    console.log(`Coop Portal is running at ${[url, ...others].join(' and ')}`)
    announce(url)
    await stopped
  } finally {
    await drain(app, sockets)
  }
}
