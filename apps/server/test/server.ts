import { deepStrictEqual } from 'node:assert'
import type { NewSociety } from '@coop/contracts'
import type { FastifyInstance } from 'fastify'
import { createSociety } from '../src/features/setup/service'
import { buildApp } from '../src/http/app'
import { closePlatform, openPlatform } from '../src/platform/open-platform'
import { readSettings } from '../src/platform/settings'
import { enterSociety, societyDetails } from './society'
import { freshStorage } from './storage'

/** Runs at the real speed, from wherever a test puts it. */
function movableClock() {
  let offset = 0
  return {
    now: () => Date.now() + offset,
    advance: (milliseconds: number) => void (offset += milliseconds),
    set: (instant: string) => void (offset = Date.parse(instant) - Date.now()),
  }
}

/** A reply with a field that its contract lacks, or without one that it has, becomes a 500. */
function holdRepliesToContracts(app: FastifyInstance) {
  app.addHook('preSerialization', async (request, reply, payload) => {
    const schema = request.routeOptions.config.endpoint?.reply
    if (schema && reply.statusCode < 300) {
      const sent: unknown = JSON.parse(JSON.stringify(payload))
      deepStrictEqual(sent, schema.parse(sent))
    }
    return payload
  })
}

/** The real app on a loopback port, with a database of its own. */
export async function startServer(env: Record<string, string> = {}) {
  const storage = await freshStorage()
  const clock = movableClock()
  const settings = readSettings({ ...storage.env, ...env })
  const platform = { ...(await openPlatform(settings)), clock }
  const app = await buildApp(platform)
  holdRepliesToContracts(app)
  const url = await app.listen({ host: '127.0.0.1', port: 0 })

  async function addSociety(overrides: Partial<NewSociety> = {}) {
    const details = societyDetails(overrides)
    await createSociety(platform, details)
    return enterSociety(url, details)
  }

  async function stop() {
    app.server.closeAllConnections()
    await app.close()
    await closePlatform(platform)
    await storage.remove()
  }

  return { url, app, platform, clock, addSociety, stop }
}
