import { nextNumberAfter } from '@coop/domain'
import { expect, test } from 'vitest'
import { refusalOf, useServer } from '../../../test/use-server'

const server = await useServer()

async function societyWithSchemes() {
  const society = await server.addSociety()
  const { schemes, accounts } = society.admin.api
  const compulsory = { type: 'deposit', compulsory: true } as const
  await schemes.create({ body: { ...compulsory, name: 'Thrift', numberPrefix: 'TD-' } })
  await schemes.create({ body: { ...compulsory, name: 'Shares', numberPrefix: 'SC-' } })
  await schemes.create({ body: { name: 'Festival', type: 'extra', numberPrefix: 'FF-' } })
  const numbers = async () => (await accounts.search()).items.map((account) => account.accountNo)
  return { ...society, members: society.admin.api.members, numbers }
}

test.each([
  [['ADMIN'], null],
  [['ADMIN', '9', '10', '2'], '11'],
  [['M-0099', 'm-0007', 'STAFF900'], 'M-0100'],
  [['99999999999999999999'], '100000000000000000000'],
])('after %j comes %s', (numbers, next) => {
  expect(nextNumberAfter(numbers)).toBe(next)
})

test('a new member gets the compulsory accounts once, and the next number moves on', async () => {
  const { members, numbers } = await societyWithSchemes()
  const request = { body: { membershipNo: '0041', fullName: 'New Saver' }, idempotencyKey: 'one' }
  await Promise.all([members.create(request), members.create(request)])
  expect(await numbers()).toEqual(['SC-0041', 'TD-0041'])
  expect(await members.nextNumber()).toEqual({ membershipNo: '0042' })

  await members.create({ body: { membershipNo: '0042', fullName: 'Clerk', openAccounts: false } })
  expect(await numbers()).toHaveLength(2)
})

test('an account number that is taken stops the whole step', async () => {
  const { admin, members, numbers, openAccount } = await societyWithSchemes()
  await openAccount(admin.member.id, { accountNo: 'td-5' })
  const refusal = await refusalOf(members.create({ body: { membershipNo: '5', fullName: 'Late' } }))
  expect(refusal.fields.membershipNo).toMatch(/TD-5.*Sample Secretary/)
  expect(await numbers()).toEqual(['td-5'])
  expect((await members.list({ query: { q: 'late' } })).items).toEqual([])
})
