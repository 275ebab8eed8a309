import { readFileSync } from 'node:fs'
import { createSecureContext } from 'node:tls'
import proxyAddr from '@fastify/proxy-addr'
import type { FastifyInstance, FastifyRequest, FastifyServerOptions } from 'fastify'
import { MINUTE_MS } from '../platform/clock'
import { isLoopback } from '../platform/loopback'
import { OperatorError, Refusal } from '../platform/refusal'
import type { Settings } from '../platform/settings'

type Trust = (address: string, hop: number) => boolean

const HSTS = 'max-age=31536000'
const isNearby = proxyAddr.compile(['loopback', 'linklocal', 'uniquelocal'])

/** With `true`, one nearby proxy is believed, so a client cannot add a hop of its own. */
function trustOf({ trustProxy }: Settings): Trust | false {
  if (!trustProxy) return false
  if (trustProxy === true) return (address, hop) => hop === 0 && isNearby(address, hop)
  return proxyAddr.compile(trustProxy)
}

function certificateOf({ tls }: Settings): { cert: Buffer; key: Buffer } | undefined {
  if (!tls) return undefined
  try {
    const certificate = { cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) }
    createSecureContext(certificate)
    return certificate
  } catch (error) {
    throw new OperatorError(
      'TLS_CERT_FILE and TLS_KEY_FILE must be a certificate and its key, both in PEM form ' +
        `(${(error as Error).message}).`
    )
  }
}

/** Run before anything is opened or made. */
export function requireEncryptedTransit(settings: Settings): void {
  const { host, trustProxy } = settings
  if (certificateOf(settings) || trustProxy || isLoopback(host)) return
  throw new OperatorError(
    `Plain HTTP on ${host} would let others read passwords and balances. Do one of these:\n` +
      '  - For HTTPS, set TLS_CERT_FILE and TLS_KEY_FILE to a certificate and its key.\n' +
      "  - Behind a proxy that does HTTPS, set TRUST_PROXY to the proxy's address.\n" +
      '  - To serve this machine only, leave HOST unset.'
  )
}

export function transportOptions(settings: Settings): FastifyServerOptions {
  const https = certificateOf(settings)
  return {
    ...(https && { https }),
    trustProxy: trustOf(settings),
    // Time for the largest document to come up over a poor signal.
    requestTimeout: 15 * MINUTE_MS,
    connectionTimeout: 5 * MINUTE_MS,
    // A request that slips in during a shutdown is answered, and its connection then closed.
    return503OnClosing: false,
  }
}

/** Whether it went round the proxy, or the proxy says that it came unencrypted. */
function cameInTheClear({ socket, headers, protocol }: FastifyRequest, trust: Trust): boolean {
  if (protocol === 'https') return false
  const peer = socket.remoteAddress ?? ''
  return trust(peer, 0) ? 'x-forwarded-proto' in headers : !isLoopback(peer)
}

/** Plain loopback gets no hook at all. */
export function insistOnHttps(app: FastifyInstance, settings: Settings): void {
  const trust = trustOf(settings)
  if (!settings.tls && !trust) return
  app.addHook('onRequest', (request, reply, done) => {
    if (trust && !settings.tls && cameInTheClear(request, trust)) {
      return done(new Refusal('forbidden', 'This server answers only at its https address'))
    }
    reply.header('strict-transport-security', HSTS)
    done()
  })
}
