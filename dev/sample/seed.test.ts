import { expect, test } from 'vitest'
import { createClient } from '@coop/client'
import { todayIn } from '@coop/domain'
import { PASSWORD, signIn } from '../../apps/server/test/society'
import { useServer } from '../../apps/server/test/use-server'
import { DAY_MS } from '../../apps/server/src/platform/clock'
import { seedDemo } from './seed'

const server = await useServer()
// In the morning, so that the society's day does not end during the test.
server.clock.set('2027-01-06T04:00:00Z')

test('the printed sign-ins work, and a later start adds only the days since', async () => {
  const { societyCode, password, people } = await seedDemo(server.platform)
  const accountsOf = async (username: string) =>
    (await (await signIn(server.url, societyCode, username, password)).api.accounts.mine()).items
  for (const { username, role } of people) {
    expect((await signIn(server.url, societyCode, username, password)).member.role).toBe(role)
  }
  const first = await accountsOf('member')
  expect(first.map((account) => account.status)).toEqual([
    'active',
    'active',
    'active',
    'closed',
    'active',
    'active',
  ])
  expect(first[0]).toMatchObject({ behind: '1000.00', nextDeduction: { amount: '3500.00' } })
  expect(first[4]).toMatchObject({ type: 'loan', behind: '0.00', principal: '120000.00' })
  const { api } = await signIn(server.url, societyCode, 'member', password)
  const { items } = await api.activity.list({ query: { limit: 200 } })
  const postedOn = items.map(({ postedAt }) => todayIn('Asia/Kolkata', Date.parse(postedAt)))
  expect(postedOn).toEqual(items.map(({ date }) => date))

  await seedDemo(server.platform)
  expect(await accountsOf('member')).toEqual(first)

  server.clock.advance(200 * DAY_MS)
  const { pending } = await seedDemo(server.platform)
  expect((await accountsOf('member'))[0]?.revision).toBeGreaterThan(first[0]!.revision)
  const body = { societyCode, ...pending!, username: 'newcomer', password: PASSWORD }
  const registered = await createClient({ serverUrl: server.url }).auth.register({ body })
  expect(registered.status).toBe('active')
})
