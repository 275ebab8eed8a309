import { expect, test } from 'vitest'
import { refusalOf, useServer } from '../../../test/use-server'

const server = await useServer()

test('a name, in any case or spacing, and a type find a scheme or make it', async () => {
  const { admin, openAccount } = await server.addSociety()
  const { schemes } = admin.api
  const thrift = await schemes.create({ body: { name: 'Thrift Fund', type: 'deposit' } })
  const open = (schemeName: string, type: 'deposit' | 'extra') =>
    openAccount(admin.member.id, { schemeName, type })
  expect(await open('thrift  FUND', 'deposit')).toMatchObject({
    schemeId: thrift.id,
    schemeName: 'Thrift Fund',
  })
  expect((await open('Thrift Fund', 'extra')).schemeId).not.toBe(thrift.id)
  expect(
    (await refusalOf(schemes.create({ body: { name: 'THRIFTFUND', type: 'deposit' } }))).status
  ).toBe(409)
  expect((await refusalOf(schemes.remove({ params: thrift }))).code).toBe('has_history')
  expect(
    (await refusalOf(schemes.update({ params: thrift, body: { type: 'loan' } }))).fields
  ).toHaveProperty('type')
  const unused = await schemes.create({ body: { name: 'Unused', type: 'extra' } })
  await schemes.remove({ params: unused })
  expect((await schemes.list()).items).toHaveLength(2)
})

test("an account follows its scheme's name and terms, unless it has terms of its own", async () => {
  const { admin, openAccount } = await server.addSociety()
  const { schemes, accounts } = admin.api
  const scheme = await schemes.create({
    body: { name: 'Thrift', type: 'deposit', monthlyAmount: '500', ratePercent: '6' },
  })
  for (const own of [{}, { monthlyAmount: '900', ratePercent: '7' }, { monthlyAmount: '0' }]) {
    await openAccount(admin.member.id, { schemeId: scheme.id, ...own })
  }
  await schemes.update({
    params: scheme,
    body: { name: 'Savings', monthlyAmount: '600', ratePercent: '6.5' },
  })
  const { items } = await accounts.search({ query: { q: 'savings' } })
  expect(
    items.map((each) => `${each.schemeName} ${each.monthlyAmount} ${each.ratePercent}`)
  ).toEqual(['Savings 600.00 6.5', 'Savings 900.00 7', 'Savings null 6.5'])
})
