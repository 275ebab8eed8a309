import type { NewRun, NewScheme } from '@coop/contracts'
import { expect, test } from 'vitest'
import { refusalOf, useServer } from '../../../test/use-server'
import { verifyLedger } from '../verify/service'

const server = await useServer()
server.clock.set('2026-06-10T06:00:00Z')

const YEAR = {
  category: 'interest',
  fromMonth: '2025-04',
  toMonth: '2026-03',
  date: '2026-03-31',
} as const

async function office(terms: Partial<NewScheme> = { ratePercent: '7.25', method: 'daily' }) {
  const society = await server.addSociety()
  const { api } = society.admin
  const saver = await society.addMember()
  const { id: schemeId } = await api.schemes.create({
    body: { name: 'Thrift', type: 'deposit', ...terms },
  })
  const open = async (moves: Record<string, string>, more = {}) => {
    const account = await society.openAccount(saver.member.id, { schemeId, ...more })
    for (const [date, amount] of Object.entries(moves)) await society.post(account.id, date, amount)
    return account
  }
  const run = (more: Partial<NewRun> = {}, dryRun = false) =>
    api.interest.run({ body: { schemeId, ...YEAR, ...more }, query: { dryRun } })
  const balanceOf = async (params: { id: string }) => (await api.accounts.get({ params })).balance
  const newest = async (params: { id: string }) =>
    (await api.history.transactions({ params })).items[0]!
  return { ...society, api, saver, schemeId, open, run, balanceOf, newest }
}

const MOVES = {
  '2025-04-01': '10000',
  '2025-07-10': '1000',
  '2025-08-11': '1000',
  '2026-01-20': '-2000',
  '2026-01-21': '500',
}

test('I1 to I5: the four methods', async () => {
  const { open, run } = await office()
  await open(MOVES)
  const totalOf = async (more: Partial<NewRun>) => (await run(more, true)).total
  expect(await totalOf({})).toBe('802.66')
  expect(await totalOf({ method: 'monthly_lowest', day: 10 })).toBe('791.46')
  expect(await totalOf({ method: 'monthly_lowest', day: 10, roundTo: '1.00' })).toBe('791.00')
  expect(await totalOf({ method: 'on_day', day: 20 })).toBe('797.50')
  expect(await totalOf({ method: 'closing' })).toBe('761.25')

  const leap = await office()
  await leap.open({ '2023-03-01': '10000' })
  expect((await leap.run({ fromMonth: '2023-04', toMonth: '2024-03' })).total).toBe('726.99')
})

test('a run is posted once, its member reads the working, and an undo frees its months', async () => {
  const { api, saver, open, run, newest, balanceOf } = await office()
  const account = await open(MOVES)
  const posted = await run({ expectedTotal: '802.66' })
  const entry = await newest(account)
  expect(entry).toMatchObject({ category: 'interest', amount: '802.66', date: '2026-03-31' })
  const { working } = await saver.api.interest.working({ params: entry })
  expect(working).toMatchObject({
    basis: 'daily',
    ratePercent: '7.25',
    total: '802.66',
    paidBefore: '0.00',
  })
  expect(working?.months).toHaveLength(12)
  expect(working?.months[0]).toEqual({ month: '2025-04', balance: '10000.00', interest: '59.59' })

  const again = await refusalOf(
    run({ fromMonth: '2026-03', toMonth: '2026-04', date: '2026-05-01' })
  )
  expect(again).toMatchObject({ status: 409, current: { id: posted.id } })
  // Interest on the last day feeds no other run of the same period.
  expect((await run({ category: 'dividend' }, true)).total).toBe('802.66')

  const params = { id: posted.id! }
  expect((await api.interest.undo({ params, query: { dryRun: true } })).total).toBe('-802.66')
  expect(await balanceOf(account)).toBe('11302.66')
  for (let tries = 0; tries < 2; tries++) await api.interest.undo({ params })
  expect(await balanceOf(account)).toBe('10500.00')
  expect((await api.interest.get({ params })).batch.undoneBy).toBe('Sample Secretary')
  expect((await api.ledger.societyCorrections()).items).toMatchObject([{ action: 'undo_batch' }])
  expect((await refusalOf(run({ expectedTotal: '802.65' }))).code).toBe('stale_version')
  const outcomes = await Promise.allSettled([run(), run()])
  expect(outcomes.map((each) => each.status).sort()).toEqual(['fulfilled', 'rejected'])
  expect(await balanceOf(account)).toBe('11302.66')
})

test('the preview lists own rates, late openings and what it skips, and leaves out terms', async () => {
  const { api, open, run, post, addPendingMember, openAccount, saver, schemeId, newest } =
    await office({})
  const steady = { '2025-01-01': '1200' }
  await open(steady, { accountNo: 'A', ratePercent: '20' })
  await post((await open({}, { accountNo: 'B' })).id, '2026-01-01', '1200', { category: 'opening' })
  await api.accounts.update({
    params: await open(steady, { accountNo: 'C' }),
    body: { status: 'closed' },
  })
  await open(steady, { accountNo: 'D', termMonths: 24 })
  const other = await openAccount((await addPendingMember()).id, { schemeId, accountNo: 'E' })
  await post(other.id, '2025-01-01', '1200')
  const payee = await openAccount(saver.member.id, { schemeName: 'Savings' })

  const terms = {
    category: 'dividend',
    ratePercent: '10',
    method: 'monthly_lowest',
    payToSchemeId: payee.schemeId,
  } as const
  const { total, lines, skipped } = await run(terms, true)
  const shown = (rows: typeof lines) =>
    rows.map((row) => `${row.accountNo} ${row.amount} ${row.note}`)
  expect(total).toBe('270.00')
  expect(shown(lines)).toEqual([
    'A 240.00 Its own rate: 20% a year',
    'B 30.00 Days before its opening balance, on 1 Jan 2026, count as zero',
  ])
  expect(shown(skipped)).toEqual([
    'C 120.00 The account is closed',
    'E 120.00 The member has no account to pay into',
  ])
  await run(terms)
  expect(await newest(payee)).toMatchObject({
    description: 'Dividend on B, Apr 2025 to Mar 2026',
    balanceAfter: '270.00',
  })

  const paidFor = async (q: string) => {
    const params = { id: (await api.accounts.search({ query: { q, schemeId } })).items[0]!.id }
    return (await saver.api.interest.paidElsewhere({ params })).items
  }
  const [paid] = await paidFor('B')
  expect(paid).toMatchObject({ accountId: payee.id, category: 'dividend', amount: '30.00' })
  const reversal = { date: paid!.date, reason: 'Not due' }
  await api.ledger.reverse({ params: { id: paid!.transactionId }, body: reversal })
  expect(await paidFor('B')).toEqual([])
})

test('recalculating posts only the differences, and lists those that the ledger refuses', async () => {
  const { api, open, run, post, newest, saver } = await office({
    ratePercent: '12',
    method: 'closing',
  })
  const steady = { '2025-01-01': '1000' }
  const [more, less, emptied, same] = [
    await open(steady),
    await open(steady),
    await open(steady),
    await open(steady),
  ]
  const params = { id: (await run()).id! }
  await post(more.id, '2026-02-01', '500')
  await post(less.id, '2026-02-01', '-250')
  await post(emptied.id, '2026-02-01', '-100')
  await post(emptied.id, '2026-04-05', '-1020')
  await api.accounts.update({ params: same, body: { ratePercent: '50' } })

  const recalculate = (dryRun = false) =>
    api.interest.recalculate({ params, body: { date: '2026-05-01' }, query: { dryRun } })
  const preview = await recalculate(true)
  expect(preview.lines.map((line) => line.amount)).toEqual(['60.00', '-30.00'])
  expect(preview.skipped).toMatchObject([
    { amount: '-12.00', note: expect.stringContaining('below zero') },
  ])
  expect((await recalculate()).total).toBe('30.00')
  expect((await recalculate()).total).toBe('0.00')
  const taken = await newest(less)
  expect(taken).toMatchObject({ kind: 'debit', category: 'interest', amount: '30.00' })
  expect((await saver.api.interest.working({ params: taken })).working).toMatchObject({
    total: '90.00',
    paidBefore: '120.00',
  })
  expect((await api.interest.get({ params })).total).toBe('510.00')
  expect((await api.interest.entries({ params })).items).toHaveLength(6)
  expect(await server.platform.db.scan(verifyLedger)).toContain('Every balance agrees')
})

test('an account that moves to another scheme is not paid twice for the same months', async () => {
  const { api, open, run } = await office()
  const account = await open(MOVES)
  await run()
  const { schemeId } = await api.accounts.update({ params: account, body: { schemeName: 'Other' } })
  const second = await run({ schemeId, ratePercent: '5', method: 'daily' }, true)
  expect(second).toMatchObject({ total: '0.00', skipped: [{ accountId: account.id }] })
})

test('bad terms get a message at their field, and the lock stops every step', async () => {
  const { api, open, run } = await office({})
  await open(MOVES)
  const good = { ratePercent: '7', method: 'daily' } as const
  const faults: [Partial<NewRun>, string][] = [
    [{ ratePercent: null }, 'ratePercent'],
    [{ ratePercent: '-1' }, 'ratePercent'],
    [{ ratePercent: '100.01' }, 'ratePercent'],
    [{ method: null }, 'method'],
    [{ method: 'on_day' }, 'day'],
    [{ toMonth: '2026-06', date: '2026-06-10' }, 'toMonth'],
    [{ toMonth: '2025-03' }, 'toMonth'],
    [{ date: '2026-03-30' }, 'date'],
  ]
  for (const [fault, field] of faults) {
    expect(Object.keys((await refusalOf(run({ ...good, ...fault }))).fields)).toEqual([field])
  }
  const params = { id: (await run(good)).id! }
  await api.ledger.lock({ body: { through: '2026-03-31' } })
  for (const step of [
    () => run({ ...good, category: 'dividend' }),
    () => api.interest.undo({ params }),
  ]) {
    expect(await refusalOf(step())).toMatchObject({ status: 422, code: 'books_locked' })
  }
})

test('recalculating never adds to, or takes from, a figure that was changed by hand', async () => {
  const { api, open, run, post, newest } = await office({ ratePercent: '12', method: 'closing' })
  const saving = () => open({ '2025-01-01': '1000' })
  const accounts = [await saving(), await saving(), await saving()] as const
  const params = { id: (await run()).id! }
  for (const { id } of accounts) await post(id, '2026-02-01', '-250')
  const [edited, reversed, deleted] = accounts
  await api.ledger.edit({ params: await newest(edited), body: { version: 1, amount: '90' } })
  const reversal = { date: '2026-04-02', reason: 'Not entitled' }
  await api.ledger.reverse({ params: await newest(reversed), body: reversal })
  await api.ledger.remove({ params: await newest(deleted), query: { version: 1 } })

  const { total, skipped } = await api.interest.recalculate({
    params,
    body: { date: '2026-05-01' },
  })
  expect(total).toBe('0.00')
  const left = { amount: '90.00', note: expect.stringContaining('by hand') }
  expect(skipped).toMatchObject([reversed, deleted].map(({ id }) => ({ accountId: id, ...left })))
})
