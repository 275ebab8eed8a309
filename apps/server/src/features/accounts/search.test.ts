import type { Page } from '@coop/contracts'
import { expect, test } from 'vitest'
import { fileForm } from '../../../test/uploads'
import { useServer } from '../../../test/use-server'

const server = await useServer()
const { admin, addPendingMember, openAccount } = await server.addSociety()
const { members, accounts } = admin.api

const anil = await addPendingMember({ membershipNo: '0042', fullName: 'Anil Anand' })
const tara = await addPendingMember({ membershipNo: '42', fullName: 'Tara Thrift' })
await addPendingMember({ membershipNo: '420', fullName: 'Émile 100%', email: 'e@example.org' })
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

test('an exact number comes first, then whole words, and each match comes once', async () => {
  expect(await findMembers('42')).toEqual(['42', '0042', '420'])
  expect(await findMembers('0042')).toEqual(['0042'])
  expect(await findMembers('an')).toEqual(['0042'])
  expect(await findMembers('ÉMI 100%')).toEqual(['420'])
  expect(await findMembers('e@example')).toEqual(['420'])
  expect(await findMembers('%')).toEqual([])

  expect(await findAccounts('td-0042')).toEqual(['TD-0042', 'TD-00421'])
  expect(await findAccounts('sb 42')).toEqual(['SB 42'])
  expect(await findAccounts('42')).toEqual(['42', 'X9', 'SB 42', 'TD-0042', 'TD-00421'])
  expect(await findAccounts('anand')).toEqual(['TD-0042', 'TD-00421', 'SB 42'])
  expect(await findAccounts('tara shares')).toEqual(['42'])
  expect(await findAccounts('thrift', { memberId: tara.id })).toEqual(['42', 'X9'])
  expect(await findAccounts('42', { status: 'closed' })).toEqual([])
})

test('words and filters that fit hundreds of rows find the same as those that fit a few', async () => {
  const { api } = (await server.addSociety()).admin
  const numbers = Array.from({ length: 700 }, (_, at) => at + 1)
  const csv = (header: string, line: (no: number) => string) => ({
    form: fileForm('rows.csv', [header, ...numbers.map(line)].join('\n')),
  })
  const nameOf = (no: number) => (no <= 351 ? 'Kumar' : 'Rajkumar')
  const schemeOf = (no: number) => (no >= 350 ? 'Festival' : 'Shares')
  await api.imports.members(csv('membershipNo,fullName', (no) => `${no},${nameOf(no)}`))
  const header = 'membershipNo,accountNo,schemeName,type,openedOn'
  await api.imports.accounts(csv(header, (no) => `${no},A${no},${schemeOf(no)},extra,2020-01-01`))

  const find = (q: string, more = {}) => found(api.accounts.search, 'accountNo', { q, ...more })
  expect(await find('festival kumar', { status: 'active' })).toEqual(['A350', 'A351'])
  expect(await find('festival kumar a35')).toEqual(['A350', 'A351'])
  expect(await find('festival umar')).toEqual([])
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
