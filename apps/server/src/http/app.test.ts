import { expect, test } from 'vitest'
import { fileForm } from '../../test/uploads'
import { refusalOf, useServer } from '../../test/use-server'
import * as routesByFeature from '../features/routes'

const server = await useServer()
const { admin } = await server.addSociety()

async function send(method: string, path: string, body?: string) {
  const headers = { authorization: `Bearer ${admin.token}`, 'content-type': 'application/json' }
  const reply = await fetch(`${server.url}/api${path}`, { method, headers, body })
  return { status: reply.status, ...((await reply.json().catch(() => ({}))) as object) }
}

const member = (fullName: string) => JSON.stringify({ membershipNo: '1', fullName })

test.each([
  ['broken JSON', 'POST', '/admin/members', '{', 400],
  ['no body', 'POST', '/admin/members', undefined, 400],
  ['a NUL in text', 'POST', '/admin/members', member('a\0b'), 400],
  ['half a character', 'POST', '/admin/members', member('\ud83d'), 400],
  ['a body over 100 kB', 'POST', '/admin/members', member('x'.repeat(100_000)), 413],
  ['a misspelt option of a change', 'POST', '/admin/members?dryrun=true', member('A'), 400],
  ['a page over 200 rows', 'GET', '/admin/members?limit=201', undefined, 400],
  ['a made-up cursor', 'GET', '/admin/members?cursor=x', undefined, 400],
  ['an id that is none', 'GET', '/accounts/7', undefined, 404],
  ['a broken address', 'GET', '/accounts/%zz', undefined, 400],
  ['an unknown address', 'GET', '/nothing', undefined, 404],
])('%s gets a clear error', async (_name, method, path, body, status) => {
  const error = { code: expect.any(String), message: expect.any(String) }
  expect(await send(method, path, body)).toMatchObject({ status, error })
})

test('an option sent as a form field is refused, not passed over', async () => {
  const form = fileForm('members.csv', 'membershipNo,fullName\n7,Sample')
  form.set('dryRun', 'true')
  expect((await refusalOf(admin.api.imports.members({ form }))).fields).toHaveProperty('dryRun')
})

test('a page has 50 rows unless more are asked for', async () => {
  const society = await server.addSociety()
  await Promise.all(Array.from({ length: 50 }, () => society.addPendingMember()))
  expect((await society.admin.api.members.list()).items).toHaveLength(50)
  expect((await society.admin.api.members.list({ query: { limit: 200 } })).items).toHaveLength(51)
})

test('OpenAPI describes every call', async () => {
  const { paths } = (await send('GET', '/openapi.json')) as never as Record<string, object>
  for (const { endpoint } of Object.values(routesByFeature).flat()) {
    const path = `/api${endpoint.path.replace(/:(\w+)/g, '{$1}')}`
    expect(paths).toHaveProperty([path, endpoint.method.toLowerCase(), 'summary'], endpoint.summary)
  }
})
