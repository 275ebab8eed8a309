import type { Page } from '@coop/contracts'
import { expect, test } from 'vitest'
import { useServer } from '../../../test/use-server'

const server = await useServer()
const { admin, addPendingMember, openAccount } = await server.addSociety()
const { members, accounts } = admin.api

const anil = await addPendingMember({ membershipNo: '0042', fullName: 'Anil Anand' })
const tara = await addPendingMember({ membershipNo: '42', fullName: 'Tara Thrift' })
await addPendingMember({ membershipNo: '420', fullName: 'Émile 100%', email: 'e@example.org' })
await addPendingMember({
  membershipNo: '7',
  fullName: 'Zoë Rajkumar',
  phone: '98420',
  employeeNo: 'E-17',
})
for (const accountNo of ['TD-0042', 'TD-00421', 'SB 42']) await openAccount(anil.id, { accountNo })
await openAccount(tara.id, { accountNo: '42', schemeName: 'Shares' })
await openAccount(tara.id, { accountNo: 'X9' })
const elsewhere = await server.addSociety()
await elsewhere.openAccount((await elsewhere.addPendingMember({ membershipNo: '42' })).id)

type Search<Item> = (request: { query: { limit: number; cursor?: string } }) => Promise<Page<Item>>

/** One row a page, so that every search proves its paging too. */
async function found<Item>(list: Search<Item>, field: keyof Item, query: object) {
  const numbers: unknown[] = []
  let cursor: string | undefined
  do {
    const page = await list({ query: { ...query, limit: 1, cursor } })
    numbers.push(...page.items.map((item) => item[field]))
    cursor = page.nextCursor ?? undefined
  } while (cursor)
  return numbers
}
const findMembers = (q: string) => found(members.list, 'membershipNo', { q })
const findAccounts = (q: string, more = {}) => found(accounts.search, 'accountNo', { q, ...more })

test('an exact number comes first, then numbers that hold it, and each match comes once', async () => {
  expect(await findMembers('42')).toEqual(['42', '0042', '420', '7'])
  expect(await findMembers('0042')).toEqual(['0042'])
  expect(await findMembers('e@example')).toEqual(['420'])
  expect(await findMembers('100%')).toEqual(['420'])
  expect(await findMembers('_')).toEqual([])

  expect(await findAccounts('td-0042')).toEqual(['TD-0042', 'TD-00421'])
  expect(await findAccounts('sb 42')).toEqual(['SB 42'])
  expect(await findAccounts('42')).toEqual(['42', 'X9', 'SB 42', 'TD-0042', 'TD-00421'])
  expect(await findAccounts('anand')).toEqual(['SB 42', 'TD-0042', 'TD-00421'])
  expect(await findAccounts('tara shares')).toEqual(['42'])
  expect(await findAccounts('thrift', { memberId: tara.id })).toEqual(['42', 'X9'])
  expect(await findAccounts('42', { status: 'closed' })).toEqual([])
})

test('any part of a name finds it, with or without its accents', async () => {
  for (const q of ['kumar', 'zoe', 'ZOË raj', 'e-17']) expect(await findMembers(q)).toEqual(['7'])
  expect(await findMembers('emile')).toEqual(['420'])

  // In an Indian script a mark is a vowel, and tells two names apart.
  await addPendingMember({ membershipNo: 'H1', fullName: 'कमला' })
  await addPendingMember({ membershipNo: 'H2', fullName: 'कोमल' })
  expect(await findMembers('कमल')).toEqual(['H1'])
})

test('a search follows edits and deletions', async () => {
  const { id } = await addPendingMember({ membershipNo: 'Q1', fullName: 'Old Name' })
  const account = await openAccount(id, { accountNo: 'Z-77' })
  await members.update({ params: { id }, body: { membershipNo: 'Q2', fullName: 'New Name' } })
  await accounts.update({ params: { id: account.id }, body: { accountNo: 'Z-88' } })
  expect([await findMembers('old'), await findAccounts('77')]).toEqual([[], []])
  expect([await findMembers('new'), await findAccounts('new 88')]).toEqual([['Q2'], ['Z-88']])

  await accounts.remove({ params: { id: account.id } })
  await members.remove({ params: { id } })
  await addPendingMember({ membershipNo: 'Q2', fullName: 'Another' })
  expect(await findMembers('new')).toEqual([])
})
