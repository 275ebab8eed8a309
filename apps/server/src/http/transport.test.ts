import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { get } from 'node:https'
import { once } from 'node:events'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fastify } from 'fastify'
import { expect, onTestFinished, test } from 'vitest'
import { certificateFor } from '../../test/mail-server'
import { startServer } from '../../test/server'
import { useServer } from '../../test/use-server'
import { readSettings } from '../platform/settings'
import { insistOnHttps, requireEncryptedTransit, transportOptions } from './transport'

const server = await useServer()

/** What a server with this TRUST_PROXY makes of a request. Nothing is sent over a network. */
async function seenBy(TRUST_PROXY: string, remoteAddress: string, headers = {}) {
  const settings = readSettings({ TRUST_PROXY })
  const app = fastify(transportOptions(settings))
  insistOnHttps(app, settings)
  app.get('/', async (request) => request.ip)
  const reply = await app.inject({ url: '/', remoteAddress, headers })
  return reply.statusCode === 200 ? reply.body : 'refused'
}

test("a client's address is believed only from a declared proxy", async () => {
  const proxied = { 'x-forwarded-for': '192.0.2.1, 10.1.1.1', 'x-forwarded-proto': 'https' }
  expect(await seenBy('', '127.0.0.1', proxied)).toBe('127.0.0.1')
  expect(await seenBy('false', '127.0.0.1', proxied)).toBe('127.0.0.1')
  expect(await seenBy('true', '172.17.0.1', proxied)).toBe('10.1.1.1')
  expect(await seenBy('true', '::ffff:127.0.0.1', proxied)).toBe('10.1.1.1')
  expect(await seenBy('10.0.0.5, 10.1.0.0/16', '10.0.0.5', proxied)).toBe('192.0.2.1')
})

test('behind a proxy, what came round it or came to it unencrypted is refused', async () => {
  const claim = { 'x-forwarded-proto': 'https' }
  expect(await seenBy('true', '198.51.100.7', claim)).toBe('refused')
  expect(await seenBy('10.0.0.5', '10.0.0.6', claim)).toBe('refused')
  expect(await seenBy('10.0.0.5', '10.0.0.5', { 'x-forwarded-proto': 'http' })).toBe('refused')
  expect(await seenBy('10.0.0.5', '10.0.0.5')).toBe('10.0.0.5')
  expect(await seenBy('10.0.0.5', '127.0.0.1')).toBe('127.0.0.1')
})

test('plain HTTP is for loopback only, and transport settings are checked', () => {
  const check = (env: NodeJS.ProcessEnv) => () => requireEncryptedTransit(readSettings(env))
  for (const HOST of ['', 'localhost', '127.0.0.2', '::1']) expect(check({ HOST })).not.toThrow()
  for (const HOST of ['0.0.0.0', '::', '192.168.1.9', '127.0.0.1.example.org']) {
    expect(check({ HOST })).toThrow(/Plain HTTP/)
    expect(check({ HOST, TRUST_PROXY: '0' })).toThrow(/Plain HTTP/)
    expect(check({ HOST, TRUST_PROXY: 'true' })).not.toThrow()
  }
  expect(check({ TRUST_PROXY: 'nginx' })).toThrow(/TRUST_PROXY must be/)
  expect(check({ TRUST_PROXY: '0.0.0.0/0' })).toThrow(/TRUST_PROXY must be/)
  expect(check({ TLS_CERT_FILE: 'a.pem' })).toThrow(/together/)
  const notPem = import.meta.filename
  expect(check({ TLS_CERT_FILE: notPem, TLS_KEY_FILE: notPem })).toThrow(/PEM/)
  expect(check({ PORT: 'eighty' })).toThrow(/PORT must be a number/)
})

test('with a certificate it speaks HTTPS, and tells browsers to keep to it', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'coop-tls-'))
  const pem = await certificateFor('localhost')
  const env = { TLS_CERT_FILE: join(folder, 'cert.pem'), TLS_KEY_FILE: join(folder, 'key.pem') }
  await writeFile(env.TLS_CERT_FILE, pem.cert)
  await writeFile(env.TLS_KEY_FILE, pem.key)
  const secure = await startServer(env)
  onTestFinished(() => secure.stop().then(() => rm(folder, { recursive: true })))

  const asking = get(`${secure.url}/api/health`, { ca: pem.cert, servername: 'localhost' })
  const [reply] = await once(asking, 'response')
  expect(reply.resume().statusCode).toBe(200)
  expect(reply.headers['strict-transport-security']).toBe('max-age=31536000')
  await expect(fetch(`${secure.url.replace('https', 'http')}/api/health`)).rejects.toThrow()
})

test("the app's pages may run only their own scripts, and cannot be framed", async () => {
  const { headers } = await fetch(`${server.url}/accounts`)
  expect(headers.get('content-security-policy')).toMatch(/^default-src 'self';.*ancestors 'none'/)
  expect(headers.get('content-security-policy')).not.toContain('script-src')
  expect(headers.get('referrer-policy')).toBe('no-referrer')
  expect(headers.get('strict-transport-security')).toBeNull()
})

test('a long reply is compressed and a short one is not', async () => {
  const society = await server.addSociety()
  for (let count = 0; count < 20; count++) await society.addPendingMember()
  const list = (limit: number) =>
    fetch(`${server.url}/api/admin/members?limit=${limit}`, {
      headers: { authorization: `Bearer ${society.admin.token}` },
    })
  const long = await list(50)
  const compressedBytes = Number(long.headers.get('content-length'))
  expect(long.headers.get('content-encoding')).toBe('gzip')
  expect((await long.text()).length).toBeGreaterThan(compressedBytes * 4)
  expect((await list(1)).headers.get('content-encoding')).toBeNull()
})
