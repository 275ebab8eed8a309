import { isIP } from 'node:net'
import proxyAddr from '@fastify/proxy-addr'

const isLoopbackAddress = proxyAddr.compile('loopback')

/** Whether traffic to this name or address stays inside the machine, and so needs no TLS. */
export function isLoopback(host: string): boolean {
  const bare = host.replace(/^\[(.*)\]$/, '$1').toLowerCase()
  return bare === 'localhost' || (isIP(bare) !== 0 && isLoopbackAddress(bare, 0))
}
