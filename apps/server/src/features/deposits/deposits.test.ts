import type { NewAccount } from '@coop/contracts'
import { expect, test } from 'vitest'
import { refusalOf, useServer } from '../../../test/use-server'
import { verifyLedger } from '../verify/service'

const server = await useServer()
server.clock.set('2027-03-10T06:00:00Z')
const society = await server.addSociety()
const { api } = society.admin
const saver = await society.addMember()

async function deposit(terms: Partial<NewAccount> & { openedOn: string }, amount?: string) {
  const account = await society.openAccount(saver.member.id, { schemeName: 'Fixed', ...terms })
  if (amount) await society.post(account.id, terms.openedOn, amount)
  return api.accounts.get({ params: account })
}

const t1 = () => deposit({ openedOn: '2026-01-31', termMonths: 12, ratePercent: '8.5' }, '100000')
const historyOf = async (params: { id: string }) =>
  (await api.history.transactions({ params })).items.reverse()

test('T1 to T3: the maturity date and the expected value', async () => {
  expect(await t1()).toMatchObject({ maturesOn: '2027-01-31', maturityValue: '108774.80' })
  expect(
    await deposit({ openedOn: '2025-12-31', termMonths: 14, ratePercent: '9' }, '50000')
  ).toMatchObject({ maturesOn: '2027-02-28', maturityValue: '55473.98' })
  expect(
    await deposit({
      openedOn: '2026-06-01',
      termMonths: 18,
      ratePercent: '7.5',
      monthlyAmount: '5000',
    })
  ).toMatchObject({ maturesOn: '2027-12-01', maturityValue: '95502.35' })
  const plain = await society.openAccount(saver.member.id)
  expect(plain).toMatchObject({ maturesOn: null, maturityValue: null })
})

test('a deposit keeps the rate that its scheme had, and the office may type over the result', async () => {
  const scheme = await api.schemes.create({
    body: { name: 'Kept', type: 'deposit', ratePercent: '8.5' },
  })
  const params = await deposit(
    { schemeId: scheme.id, openedOn: '2026-01-31', termMonths: 12 },
    '100000'
  )
  await api.schemes.update({ params: scheme, body: { ratePercent: '3' } })
  expect((await api.accounts.get({ params })).maturityValue).toBe('108774.80')
  const body = { maturesOn: '2027-02-02', maturityValue: '108800' }
  expect(await api.accounts.update({ params, body })).toMatchObject({
    ...body,
    maturityValue: '108800.00',
  })
  const { interest } = await api.deposits.payoutPreview({ params, query: { date: '2027-02-02' } })
  expect(interest).toBe('8800.00')
})

test('paying out credits the rest of the interest, moves the balance and closes, once', async () => {
  const params = await t1()
  await society.post(params.id, '2026-07-31', '4000', { category: 'interest' })
  const thrift = await society.openAccount(saver.member.id)
  const request = {
    params,
    body: { date: '2027-02-01', toAccountId: thrift.id },
    idempotencyKey: 'once',
  }
  for (let tries = 0; tries < 2; tries++) {
    expect(await api.deposits.payOut(request)).toMatchObject({ status: 'closed', balance: '0.00' })
  }
  const rows = await historyOf(params)
  expect(rows.map((row) => `${row.category} ${row.amount}`)).toEqual([
    'payment 100000.00',
    'interest 4000.00',
    'interest 4774.80',
    'transfer 108774.80',
  ])
  expect((await api.accounts.get({ params: thrift })).balance).toBe('108774.80')
  const { working } = await saver.api.interest.working({ params: rows[2]! })
  expect(working).toMatchObject({
    basis: 'single_deposit',
    total: '8774.80',
    paidBefore: '4000.00',
  })
  expect(working?.months[0]).toEqual({ month: '2026-01', balance: '100000.00', interest: '708.33' })
  expect((await saver.api.interest.working({ params: rows[1]! })).working).toBeNull()
  expect(await server.platform.db.scan(verifyLedger)).toContain('Every balance agrees')
})

test('the office types the interest before maturity, when behind, or after money moved', async () => {
  const reasonOf = async (params: { id: string }, date = '2027-03-01') =>
    (await api.deposits.payoutPreview({ params, query: { date } })).mustTypeBecause
  const early = await t1()
  expect(await reasonOf(early, '2027-01-30')).toBe('early')
  const refusal = await refusalOf(
    api.deposits.payOut({ params: early, body: { date: '2027-01-30' } })
  )
  expect(Object.keys(refusal.fields)).toEqual(['interest'])
  await api.deposits.payOut({ params: early, body: { date: '2027-01-30', interest: '0' } })
  expect((await historyOf(early)).at(-1)).toMatchObject({
    category: 'withdrawal',
    amount: '100000.00',
  })

  const monthly = { openedOn: '2026-01-01', termMonths: 3, ratePercent: '7', monthlyAmount: '100' }
  expect(await reasonOf(await deposit(monthly, '200'))).toBe('behind')
  expect(await reasonOf(await deposit(monthly, '300'))).toBeNull()
  // An extra instalment would otherwise be taken out of the interest.
  expect(await reasonOf(await deposit(monthly, '400'))).toBe('added_to')
  // A late top-up would otherwise earn for the whole term.
  const topped = await t1()
  const more = await society.post(topped.id, '2027-01-30', '100000')
  expect(await reasonOf(topped)).toBe('added_to')
  await api.ledger.reverse({ params: more, body: { date: '2027-01-30', reason: 'Returned' } })
  expect(await reasonOf(topped)).toBeNull()
  const drawn = await t1()
  await society.post(drawn.id, '2026-05-01', '-1')
  expect(await reasonOf(drawn)).toBe('taken_out')
  expect(await reasonOf(await deposit({ openedOn: '2026-01-01', termMonths: 3 }, '5'))).toBe(
    'no_rate'
  )
})

test('renewing opens a new term with the whole value, or changes nothing', async () => {
  const params = await t1()
  const body = { date: '2027-01-31', accountNo: params.accountNo, termMonths: 6, ratePercent: '8' }
  expect((await refusalOf(api.deposits.renew({ params, body }))).status).toBe(409)
  expect(await historyOf(params)).toHaveLength(1)
  const renewed = await api.deposits.renew({ params, body: { ...body, accountNo: 'FD-NEW' } })
  expect(renewed).toMatchObject({
    balance: '108774.80',
    maturesOn: '2027-07-31',
    maturityValue: '113169.30',
  })
  const soon = async (by?: string) =>
    (await api.deposits.maturing({ query: { by } })).items.map((account) => account.id)
  expect(await soon()).not.toContain(renewed.id)
  expect(await soon('2027-07-31')).toContain(renewed.id)
  expect(await soon('2027-07-31')).not.toContain(params.id)
})

test('maturing deposits are paged, soonest first, and counted on every page', async () => {
  const { admin, openAccount } = await server.addSociety()
  const numbers = []
  for (const termMonths of [24, 6, 12, 600])
    numbers.push((await openAccount(admin.member.id, { termMonths })).accountNo)
  const first = await admin.api.deposits.maturing({ query: { limit: 2 } })
  const rest = await admin.api.deposits.maturing({ query: { cursor: first.nextCursor! } })
  const listed = [...first.items, ...rest.items].map(({ accountNo }) => accountNo)
  expect(listed).toEqual([numbers[1], numbers[2], numbers[0]])
  expect([first.count, rest.count, rest.nextCursor]).toEqual([3, 3, null])
})
