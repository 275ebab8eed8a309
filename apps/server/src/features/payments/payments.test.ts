import { expect, test } from 'vitest'
import { sheetsOf } from '../../../test/sheets'
import { refusalOf, useServer } from '../../../test/use-server'

const server = await useServer()
// Already 1 October in Kolkata.
server.clock.set('2026-09-30T19:00:00Z')
const society = await server.addSociety()
const { upload, uploadAndPost } = sheetsOf(society)
const holder = await society.addMember({ membershipNo: '1' })

async function paymentsOf({ id }: { id: string }, limit = 50) {
  const months = []
  for (let cursor: string | undefined | null; cursor !== null;) {
    const page = await holder.api.payments.list({ params: { id }, query: { cursor, limit } })
    months.push(...page.items)
    cursor = page.nextCursor
  }
  return months
}

test('each salary month has its status, and a credited one its transaction', async () => {
  const account = await society.openAccount(holder.member.id, { accountNo: 'TD' })
  await uploadAndPost('2026-02', ['1,TD,2500,2500'], '2026-03-05')
  await uploadAndPost('2026-03', ['1,TD,2500,1500'], '2026-04-05')
  await uploadAndPost('2026-04', ['1,TD,2500,3000'], '2026-05-05')
  await uploadAndPost('2026-05', ['1,TD,2500,0'], '2026-06-05')
  await upload('2026-07', ['1,RD,100,100'], { confirm: true })
  await upload('2026-08', ['1,TD,2500,2500'])

  const payments = await paymentsOf(account)
  expect(payments.map((p) => [p.month, p.status, p.outstanding, p.creditedOn])).toEqual([
    ['2026-10', 'no_sheet', null, null],
    ['2026-09', 'no_sheet', null, null],
    ['2026-08', 'recovered_not_credited', '0.00', null],
    ['2026-07', 'not_recovered', null, null],
    ['2026-06', 'no_sheet', null, null],
    ['2026-05', 'not_recovered', '2500.00', null],
    ['2026-04', 'advance', '-500.00', '2026-05-05'],
    ['2026-03', 'part_paid', '1000.00', '2026-04-05'],
    ['2026-02', 'credited', '0.00', '2026-03-05'],
  ])
  expect(await paymentsOf(account, 2)).toEqual(payments)
  const params = { id: account.id }
  const { items } = await holder.api.history.transactions({ params })
  expect(payments.slice(-3).map((p) => p.transactionId)).toEqual(items.map((row) => row.id))

  await society.admin.api.accounts.update({ params, body: { status: 'closed' } })
  expect((await society.admin.api.payments.list({ params })).items[0]?.month).toBe('2026-08')
  const director = await society.addMember({ role: 'board' })
  expect((await refusalOf(director.api.payments.list({ params }))).status).toBe(404)

  const openedSince = await society.openAccount(holder.member.id, { accountNo: 'rd' })
  expect((await paymentsOf(openedSince)).at(-1)).toMatchObject({
    month: '2026-07',
    recovered: '100.00',
    status: 'recovered_not_credited',
  })
})

test('an account that no sheet names shows just the months with money in', async () => {
  const account = await society.openAccount(holder.member.id)
  expect(await paymentsOf(account)).toEqual([])
  const only = await society.post(account.id, '2026-06-30', '700')
  await society.post(account.id, '2026-07-01', '-50')
  await society.post(account.id, '2026-07-01', '100.10')
  await society.post(account.id, '2026-07-15', '-20')
  await society.post(account.id, '2026-07-31', '200.20')
  await society.post(account.id, '2026-08-10', '-5')

  const payments = await paymentsOf(account, 2)
  expect(payments.map((p) => [p.month, p.status, p.recovered, p.transactionId])).toEqual([
    ['2026-07', 'money_in', '300.30', null],
    ['2026-06', 'money_in', '700.00', only.id],
  ])
})

test('earlier payments stay once sheets begin, and an account that one leaves out is told', async () => {
  const account = await society.openAccount(holder.member.id, { accountNo: 'SC' })
  await society.post(account.id, '2025-10-01', '9000', { category: 'opening' })
  await society.post(account.id, '2025-11-05', '500')
  await society.post(account.id, '2025-12-31', '40', { category: 'interest' })
  await uploadAndPost('2026-01', ['1,SC,500,500'], '2026-02-05')
  await society.post(account.id, '2026-03-05', '500', { forMonth: '2026-02' })
  await society.post(account.id, '2026-04-05', '450')

  expect(
    (await paymentsOf(account)).slice(-5).map((p) => [p.month, p.status, p.recovered])
  ).toEqual([
    ['2026-04', 'money_in', '450.00'],
    ['2026-03', 'not_recovered', null],
    ['2026-02', 'credited', '500.00'],
    ['2026-01', 'credited', '500.00'],
    ['2025-11', 'money_in', '500.00'],
  ])
  const { items } = await holder.api.recovery.list()
  const leftOutOf = (month: string) => items.find((sheet) => sheet.month === month)?.leftOut
  expect([leftOutOf('2026-01'), leftOutOf('2026-03')]).toMatchObject([[], [{ accountNo: 'SC' }]])
})
