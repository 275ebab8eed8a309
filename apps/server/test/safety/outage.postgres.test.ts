import { once } from 'node:events'
import { connect, createServer, type AddressInfo, type Socket } from 'node:net'
import { expect, onTestFinished, test } from 'vitest'
import { startServer } from '../server'
import { freshStorage } from '../storage'
import { refusalOf } from '../use-server'

/** A wire to the tests' PostgreSQL that can be cut and mended. */
async function cuttableLine(databaseUrl: string) {
  const target = new URL(databaseUrl)
  const sockets = new Set<Socket>()
  const relay = createServer((near) => {
    const far = connect(Number(target.port || 5432), target.hostname)
    for (const socket of [near, far]) sockets.add(socket.on('error', () => socket.destroy()))
    near.pipe(far).pipe(near)
  })
  await once(relay.listen(0, '127.0.0.1'), 'listening')
  const { port } = relay.address() as AddressInfo
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    cut() {
      relay.close()
      for (const socket of sockets) socket.destroy()
    },
    mend: () => once(relay.listen(port, '127.0.0.1'), 'listening'),
  }
}

test('while PostgreSQL is away calls get 503, and then the server recovers by itself', async () => {
  const storage = await freshStorage()
  const line = await cuttableLine(storage.env.DATABASE_URL!)
  const server = await startServer({ DATABASE_URL: line.url, LOG_LEVEL: 'silent' })
  onTestFinished(() => server.stop().then(line.cut).then(storage.remove))
  const { admin, visitor, openAccount } = await server.addSociety()
  const params = { id: (await openAccount(admin.member.id)).id }
  const body = { date: '2026-01-01', kind: 'credit', amount: '1' } as const
  const post = (key: number) => admin.api.ledger.post({ params, body, idempotencyKey: `k${key}` })

  const keys = Array.from({ length: 30 }, (_, key) => key)
  const inFlight = keys.map((key) => post(key).catch((error) => error.status))
  await Promise.race(inFlight)
  line.cut()
  const failures = (await Promise.all(inFlight)).filter((outcome) => typeof outcome === 'number')
  expect(new Set(failures)).toEqual(new Set([503]))
  for (const call of [visitor.health.check, admin.api.home.get]) {
    expect(await refusalOf(call())).toMatchObject({ status: 503, code: 'unavailable' })
  }

  await line.mend()
  await Promise.all(keys.map(post))
  expect((await admin.api.home.get()).total).toBe('30.00')
})
