import { subscribe } from 'node:diagnostics_channel'
import type { FastifyInstance } from 'fastify'
import { describe, expect, test } from 'vitest'
import { ourTables, rowBatches } from '../../../src/platform/backup/tables'
import { MINUTE_MS } from '../../../src/platform/clock'
import { signIn } from '../../society'
import { refusalOf, useServer } from '../../use-server'
import { booksExpectations } from './books'
import { monthsExpectations } from './months'
import {
  audiences,
  expectations as general,
  openToAll,
  ownSessionOnly,
  type Call,
} from './expectations'
import { paperExpectations } from './paper'
import { DATE, makeThings, PRIVATE, SHARED, type Things } from './things'

const served: string[] = []
subscribe('fastify.initialization', (message) => {
  const { fastify } = message as { fastify: FastifyInstance }
  fastify.addHook('onRoute', ({ method, url }) => {
    if (url.startsWith('/api/') && method !== 'HEAD') served.push(`${method} ${url.slice(4)}`)
  })
})

const server = await useServer()
const society = await server.addSociety({ name: SHARED })
const elsewhere = await server.addSociety()
const people = {
  nobody: { token: '' },
  disabled: await society.addMember({ role: 'admin' }),
  outsider: elsewhere.admin,
  colleague: await society.addMember(),
  board: await society.addMember({ role: 'board' }),
  admin: society.admin,
  owner: await society.addMember({ fullName: PRIVATE }),
}
type Who = keyof typeof people
const everyone = Object.keys(people) as Who[]
await society.admin.api.members.update({
  params: people.disabled.member,
  body: { status: 'disabled' },
})
const lasting = await makeThings(society, people.owner)

async function send(route: string, { ids = [], query = '', body }: Call, token: string) {
  const [method, pattern = ''] = route.split(' ')
  const unused = [...ids]
  const path = pattern.replace(/:\w+/g, () => unused.shift()!.id!)
  const isJson = body && !(body instanceof FormData)
  const reply = await fetch(`${server.url}/api${path}?${query}`, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : (body as FormData),
  })
  return { status: reply.status, text: await reply.text() }
}

const tables = ourTables()

/** Every row of the society, in every table. */
async function contents() {
  await server.platform.background.settled()
  const rows: string[] = []
  for (const table of tables) {
    for await (const { json } of rowBatches(server.platform.db.read, table)) {
      const batch: Record<string, unknown>[] = JSON.parse(json)
      const own = batch.filter((row) => (row.societyId ?? row.id) === society.admin.society.id)
      rows.push(...own.map((row) => JSON.stringify(row)))
    }
  }
  return rows
}

/** Null for someone who gets through. */
function refusalFor(who: Who, audience: keyof typeof audiences, call: Call) {
  if (who === 'nobody' || who === 'disabled') return 401
  if (who === 'outsider') return call.outsiderGets ?? (call.ids ? 404 : null)
  if ((audiences[audience] as readonly Who[]).includes(who)) return null
  // Reviewers may read an application, so there is nothing to hide from them by a 404.
  if (audience === 'owner' && who !== 'colleague') return 403
  return audience === 'admin' || audience === 'reviewers' ? 403 : 404
}

function expectNoLeak(route: string, who: Who, text: string) {
  const boardMayKnow = /recovery-sheets|applications/.test(route)
  if (who === 'owner' || who === 'admin' || (who === 'board' && boardMayKnow)) return
  const secrets = [PRIVATE, people.owner.member.id, lasting.account.id]
  if (who !== 'colleague' && who !== 'board') secrets.push(SHARED, society.admin.society.id)
  // An outsider's upload is told about the numbers that it gave itself.
  const told = who === 'outsider' && text.includes('file_refused') ? '' : text
  expect(
    secrets.filter((secret) => told.includes(secret)),
    `${who} saw`
  ).toEqual([])
}

/** A change that names things gets its own, so that it spoils no other call's. */
async function thingsFor(route: string, callOn: (things: Things) => Call) {
  const reads = route.startsWith('GET') && !route.includes('activation-codes')
  if (reads || callOn.length === 0) return lasting
  // The owner would otherwise reach the limit on one day's applications.
  await server.platform.db.write(society.admin.society.id, (tx) =>
    tx.updateTable('applicationSteps').set({ changedAt: 0 }).execute()
  )
  return makeThings(society, people.owner)
}

const expectations = {
  ...general,
  ...monthsExpectations,
  ...booksExpectations,
  ...paperExpectations,
}
const linkRoutes = Object.keys(expectations).filter((route) => route.endsWith('/link'))
const fileRouteOf = (route: string) => route.replace(/link$/, 'file')

test('every route that the server has states who may call it', () => {
  const stated = [...Object.keys(expectations), ...linkRoutes.map(fileRouteOf)]
  expect(served.toSorted()).toEqual([...stated, ...openToAll, ...ownSessionOnly].sort())
})

test.each(ownSessionOnly)('%s needs a live session', async (route) => {
  for (const { token } of [people.nobody, people.disabled]) {
    expect((await send(route, { body: {} }, token)).status).toBe(401)
  }
})

test.each(Object.entries(expectations))('%s', async (route, [audience, callOn]) => {
  const call = callOn?.(await thingsFor(route, callOn)) ?? {}
  const before = await contents()
  const admitted: Who[] = []
  for (const who of everyone) {
    const refusal = refusalFor(who, audience, call)
    if (refusal === null) admitted.push(who)
    if (refusal === null && who !== 'outsider') continue
    const { status, text } = await send(route, call, people[who].token)
    expect(status < 300 ? null : status, `${who}: ${text}`).toBe(refusal)
    expectNoLeak(route, who, text)
  }
  expect(await contents(), 'what those who were kept out changed').toEqual(before)

  // That the same call works for the right people shows that the refusals were about who asked.
  for (const who of admitted.filter((name) => name !== 'outsider')) {
    const { status, text } = await send(route, call, people[who].token)
    expect(status, `${who}: ${text}`).toBeLessThan(300)
    expectNoLeak(route, who, text)
  }
})

test("an outsider's own things cannot be pointed at the society's", async () => {
  const own = await makeThings(elsewhere, await elsewhere.addMember())
  const { accounts, documents, ledger } = elsewhere.admin.api
  const body = { memberId: people.owner.member.id }
  const params = { id: own.application.id, attachmentId: lasting.attachment.id }
  const calls = [
    ledger.outlook({
      params: own.account,
      query: { date: DATE, replacing: lasting.transaction.id },
    }),
    accounts.update({ params: own.emptyAccount, body }),
    documents.update({ params: own.document, body }),
    own.owner.api.applications.attachmentLink({ params }),
    own.owner.api.applications.detach({ params }),
  ]
  for (const { status } of await Promise.all(calls.map(refusalOf))) expect(status).toBe(404)
})

describe.each(linkRoutes)('the link from %s', (route) => {
  test('works only unaltered, for five minutes, and while its session lives', async () => {
    const [, callOn] = expectations[route]!
    const call = callOn?.(await thingsFor(route, callOn)) ?? {}
    const { token, api } = await signIn(server.url, society.code, 'secretary')
    const newLink = async (): Promise<string> =>
      JSON.parse((await send(route, call, token)).text).url
    const statusOf = async (link: string) => {
      const reply = await fetch(server.url + link)
      await reply.arrayBuffer()
      return reply.status
    }
    const link = await newLink()
    expect(link).not.toContain(token)
    expect(await statusOf(link)).toBe(200)

    for (const who of everyone) {
      expect((await send(fileRouteOf(route), call, people[who].token)).status).toBe(403)
    }
    const lastChanged = link.slice(0, -1) + (link.endsWith('A') ? 'B' : 'A')
    const idChanged = link.replace(call.ids?.[0]?.id ?? '?', (id) =>
      id === '?' ? '?x=1&' : lasting.emptyAccount.id
    )
    for (const altered of [lastChanged, idChanged, `${link}&to=2026-01-01`]) {
      expect(await statusOf(altered), altered).toBe(403)
    }

    server.clock.advance(5 * MINUTE_MS)
    expect(await statusOf(link)).toBe(403)
    const fresh = await newLink()
    await api.auth.logout()
    expect(await statusOf(fresh)).toBe(401)
  })
})
