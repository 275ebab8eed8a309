import { addDays, rangeOf, todayIn, yearPeriod } from '@coop/domain'
import { expect, test } from 'vitest'
import { fileForm } from '../../../test/uploads'
import { useServer } from '../../../test/use-server'

const server = await useServer()
const society = await server.addSociety()
const { admin, post, openAccount } = society

test('Home totals the active accounts by type, and lists the rows posted last across accounts', async () => {
  const { member, api } = await society.addMember()
  const thrift = await openAccount(member.id)
  const shares = await openAccount(member.id, { type: 'contribution' })
  const closed = await openAccount(member.id, { type: 'extra' })
  for (const day of [1, 2, 3, 4, 5, 6, 7]) await post(thrift.id, `2026-03-0${day}`, `${day}00`)
  await post(shares.id, '2026-03-06', '-0.50')
  await post(closed.id, '2026-01-01', '99')
  await admin.api.accounts.update({ params: { id: closed.id }, body: { status: 'closed' } })
  await post((await openAccount(admin.member.id)).id, '2026-04-01', '1')

  const home = await api.home.get({})
  expect(home).toMatchObject({
    member: { id: member.id },
    total: '2799.50',
    totalsByType: { deposit: '2800.00', contribution: '-0.50', extra: '0.00' },
    accounts: [{ id: thrift.id }, { id: shares.id }, { id: closed.id, balance: '99.00' }],
  })
  const amounts = home.activity.map((row) => row.amount)
  expect(amounts).toEqual(['99.00', '0.50', '700.00', '600.00', '500.00'])
})

test('rows that were posted together come in the order of their accounts', async () => {
  const { member, api } = await society.addMember()
  const accounts = []
  for (let made = 0; made < 8; made++) accounts.push(await openAccount(member.id))
  const rows = accounts.map(({ accountNo }) => `${accountNo},2026-03-05,credit,10`).reverse()
  const file = ['accountNo,date,kind,amount', ...rows].join('\n')
  await admin.api.imports.transactions({ form: fileForm('a.csv', file) })

  const { activity } = await api.home.get({})
  expect(activity.map((row) => row.accountId)).toEqual(accounts.slice(0, 5).map(({ id }) => id))
})

test('a member with no accounts has an empty Home', async () => {
  const { api } = await society.addMember()
  expect(await api.home.get({})).toMatchObject({ total: '0.00', accounts: [], activity: [] })
})

test('Home keeps what is owed apart, and totals what savings earned this year and last', async () => {
  const { member, api } = await society.addMember()
  const thrift = await openAccount(member.id)
  const loan = await openAccount(member.id, { type: 'loan', schemeName: 'Surety Loan' })
  const today = todayIn('Asia/Kolkata', server.clock.now())
  const endOfLastYear = addDays(rangeOf(yearPeriod(today, 4)).from!, -1)
  await post(thrift.id, endOfLastYear, '70', { category: 'interest' })
  await post(thrift.id, today, '30.25', { category: 'interest' })
  await post(thrift.id, today, '12', { category: 'dividend' })
  await post(loan.id, today, '-5000')
  await post(loan.id, today, '-50', { category: 'interest' })
  expect(await api.home.get({})).toMatchObject({
    total: '112.25',
    owed: '5050.00',
    earnedThisYear: { interest: '30.25', dividend: '12.00' },
    earnedLastYear: { interest: '70.00', dividend: '0.00' },
  })
})
