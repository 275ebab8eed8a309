import { expect, test } from 'vitest'
import { PASSWORD, signIn } from '../../../test/society'
import { refusalOf, useServer } from '../../../test/use-server'

const server = await useServer()
const society = await server.addSociety()
const { admin, post, openAccount } = society
const { ledger } = admin.api

async function saver() {
  const { member, api } = await society.addMember()
  const thrift = await openAccount(member.id)
  const shares = await openAccount(member.id, { type: 'contribution' })
  const listed = async () =>
    (await api.activity.list({})).items.map((row) => `${row.amount}${row.isNew ? ' new' : ''}`)
  return { api, thrift: thrift.id, shares: shares.id, listed }
}

test('an entry made late, a correction and a reversal come first, and are new until seen', async () => {
  const { api, thrift, shares, listed } = await saver()
  const march = await post(thrift, '2026-03-05', '500')
  const april = await post(shares, '2026-04-05', '600')
  await post((await openAccount(admin.member.id)).id, '2026-04-05', '1')
  expect((await api.home.get({})).unseen).toMatchObject({ count: 2, since: null })
  await api.activity.markSeen({})
  expect(await listed()).toEqual(['600.00', '500.00'])

  await post(thrift, '2026-03-06', '-40')
  await ledger.edit({ params: { id: march.id }, body: { version: 1, amount: '550' } })
  await ledger.reverse({
    params: { id: april.id },
    body: { date: '2026-04-06', reason: 'Bounced' },
  })
  expect(await listed()).toEqual(['600.00 new', '550.00 new', '40.00 new', '600.00'])
  expect((await api.home.get({})).unseen).toMatchObject({ count: 3, since: expect.any(String) })

  await api.activity.markSeen({})
  expect((await api.home.get({})).unseen.count).toBe(0)
})

test('an entry that comes between reading the list and marking it stays new', async () => {
  const { api, thrift, listed } = await saver()
  const { revision } = await api.activity.list({})
  await post(thrift, '2026-03-05', '500')
  await api.activity.markSeen({ query: { revision } })
  expect(await listed()).toEqual(['500.00 new'])
  await api.activity.markSeen({ query: { revision: (await api.activity.list({})).revision } })
  expect(await listed()).toEqual(['500.00'])
})

test('pages give every entry once, also while more are posted', async () => {
  const { api, thrift, shares } = await saver()
  const ids = []
  for (let day = 9; day > 0; day--) {
    ids.unshift((await post(day % 3 ? thrift : shares, `2026-03-0${day}`, '10')).id)
  }
  const paged: string[] = []
  let cursor: string | undefined
  do {
    const page = await api.activity.list({ query: { cursor, limit: 2 } })
    paged.push(...page.items.map(({ id }) => id))
    cursor = page.nextCursor ?? undefined
    await post(shares, '2026-03-01', '1')
  } while (cursor)
  expect(paged).toEqual(ids)
  expect((await refusalOf(api.activity.list({ query: { cursor: 'x' } }))).status).toBe(400)
})

test('the history that a member finds on registering is not new', async () => {
  const { id, membershipNo, activationCode } = await society.addPendingMember()
  await post((await openAccount(id)).id, '2026-03-05', '500')
  const [societyCode, username] = [society.code, 'newcomer']
  await society.visitor.auth.register({
    body: { societyCode, membershipNo, activationCode, username, password: PASSWORD },
  })
  const { api } = await signIn(server.url, societyCode, username)
  expect((await api.activity.list({})).items).toMatchObject([{ amount: '500.00', isNew: false }])
})
