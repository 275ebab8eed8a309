import type { HistoryFilter, Transaction } from '@coop/contracts'
import { daysBetween } from '@coop/domain'
import { describe, expect, test } from 'vitest'
import { refusalOf, useServer } from '../../../test/use-server'
import { applyChanges } from '../ledger/service'
import { authenticate } from '../sessions/service'

const server = await useServer()
server.clock.set('2026-08-15T06:00:00Z')
const society = await server.addSociety()
const { admin, post } = society
const holder = await society.addMember()
const { history } = holder.api

const open = (overrides = {}) => society.openAccount(holder.member.id, overrides)
const summaryOf = (id: string, from?: string, to?: string) =>
  history.summary({ params: { id }, query: { from, to } })

async function balancesOf(id: string, query: HistoryFilter) {
  const { items } = await history.transactions({ params: { id }, query })
  return items.map((row) => row.balanceAfter)
}

async function accountOfTens(count: number) {
  const { id } = await open()
  const context = { ...server.platform, caller: await authenticate(server.platform, admin.token) }
  const entry = { date: '2026-03-05', kind: 'credit', amount: 1000, description: null } as const
  const changes = Array.from({ length: count }, (_, index) => ({
    action: 'post' as const,
    accountId: id,
    entry: { ...entry, reference: `R${index}.` },
  }))
  await context.db.write(context.caller.societyId, (tx) => applyChanges(tx, context, changes))
  return id
}

describe('paging', () => {
  test('H1: 1,201 rows of one date come once each, while more are posted', async () => {
    const id = await accountOfTens(1201)
    const seen: Transaction[] = []
    let cursor: string | undefined
    do {
      const page = await history.transactions({ params: { id }, query: { cursor, limit: 200 } })
      seen.push(...page.items)
      cursor = page.nextCursor ?? undefined
      await post(id, '2026-03-05', '10')
    } while (cursor)

    expect(new Set(seen.map((row) => row.id)).size).toBe(1201)
    expect(seen.map((row) => row.balanceAfter)).toEqual(
      Array.from({ length: 1201 }, (_, index) => `${12010 - index * 10}.00`)
    )
  })

  test('a long account: its recent history, its oldest row by search, and a rare debit', async () => {
    const id = await accountOfTens(2500)
    await post(id, '2026-03-05', '-5')
    const recent = await history.recent({ params: { id } })
    expect(recent.items).toHaveLength(100)
    expect([recent.account.balance, recent.summary.closing]).toEqual(['24995.00', '24995.00'])

    const query = { cursor: recent.nextCursor ?? '', limit: 1 }
    const next = await history.transactions({ params: { id }, query })
    expect(next).toMatchObject({ revision: 2, items: [{ balanceAfter: '24010.00' }] })
    expect(await balancesOf(id, { q: 'r0.' })).toEqual(['10.00'])
    expect(await balancesOf(id, { kind: 'debit' })).toEqual(['24995.00'])
  })

  test('a made-up cursor and an oversized page are refused', async () => {
    const params = { id: (await open()).id }
    for (const query of [{ cursor: 'nonsense' }, { limit: 201 }, { q: 'x'.repeat(101) }]) {
      expect((await refusalOf(history.transactions({ params, query }))).status).toBe(400)
    }
  })
})

describe('periods', async () => {
  const { id } = await open({ openedOn: '2026-03-01' })
  await post(id, '2026-04-01', '5000', { description: 'Opening deposit' })
  await post(id, '2026-04-30', '500', { description: 'Salary recovery, April', reference: 'R_1' })
  await post(id, '2026-05-31', '500', { description: 'Salary recovery, May', reference: 'RX1' })
  await post(id, '2026-06-10', '-200', { description: 'Café, 100% refund' })

  test('H2: a period opens and closes at the true balances', async () => {
    expect(await summaryOf(id, '2026-05-01', '2026-05-31')).toMatchObject({
      opening: '5500.00',
      credits: '500.00',
      debits: '0.00',
      closing: '6000.00',
    })
    const july = { from: '2026-07-01', to: '2026-07-31' }
    expect(await summaryOf(id, july.from, july.to)).toMatchObject({
      opening: '5800.00',
      closing: '5800.00',
    })
    expect(await balancesOf(id, july)).toEqual([])
    expect(await balancesOf(id, { kind: 'debit' })).toEqual(['5800.00'])
    expect(await summaryOf(id)).toMatchObject({ credits: '6000.00', debits: '200.00' })
  })

  test('H4: both ends are inclusive, and a backward range is an error at the field', async () => {
    expect(await balancesOf(id, { from: '2026-05-31', to: '2026-05-31' })).toEqual(['6000.00'])
    const backward = { from: '2026-03-20', to: '2026-03-10' }
    for (const call of [balancesOf(id, backward), summaryOf(id, backward.from, backward.to)].map(
      refusalOf
    )) {
      expect(await call).toMatchObject({
        status: 400,
        fields: { to: 'The end date is before the start date' },
      })
    }
  })

  test('the chart runs evenly from the opening date to today, and no further', async () => {
    const { points } = await summaryOf(id, '2020-01-01', '2030-01-01')
    expect(points).toHaveLength(120)
    expect(points[0]).toEqual({ date: '2026-03-01', balance: '0.00' })
    expect(points.at(-1)).toEqual({ date: '2026-08-15', balance: '5800.00' })
    const gaps = points.slice(1).map((point, index) => daysBetween(points[index]!.date, point.date))
    expect(new Set(gaps)).toEqual(new Set([1, 2]))

    expect((await summaryOf(id, '2026-06-09', '2026-06-10')).points).toEqual([
      { date: '2026-06-09', balance: '6000.00' },
      { date: '2026-06-10', balance: '5800.00' },
    ])
    expect((await summaryOf(id, '2027-01-01')).points).toEqual([])
  })

  test.each([
    ['may SALARY', ['6000.00']],
    ['CAFÉ', ['5800.00']],
    ['r_1', ['5500.00']],
    ['%', ['5800.00']],
    ['₹5,000', ['5000.00']],
    ['-200.00', ['5800.00']],
    ['500', ['6000.00', '5500.00']],
    ["' or 1=1 --", []],
  ])('searching for %s', async (q, balances) => {
    expect(await balancesOf(id, { q })).toEqual(balances)
  })

  test('a search keeps to the period and the kind', async () => {
    expect(await balancesOf(id, { q: '500', to: '2026-04-30' })).toEqual(['5500.00'])
    expect(await balancesOf(id, { q: '500', kind: 'debit' })).toEqual([])
  })
})

test('a transaction shows the balance on both sides, who posted it and its corrections', async () => {
  const { id } = await open({ type: 'extra' })
  const row = await post(id, '2026-03-01', '-40')
  const body = { version: 1, amount: '45', reason: 'Misread' }
  await admin.api.ledger.edit({ params: { id: row.id }, body })
  expect(await history.transaction({ params: { id: row.id } })).toMatchObject({
    balanceBefore: '0.00',
    balanceAfter: '-45.00',
    postedByName: 'Sample Secretary',
    account: { id },
    corrections: [{ before: { amount: '40.00' }, after: { amount: '45.00' }, reason: 'Misread' }],
  })
})

test("only the holder and the society's administrators see a history", async () => {
  const { id } = await open()
  const row = await post(id, '2026-03-01', '10')
  const callsBy = ({ api }: typeof holder) => [
    () => api.history.transactions({ params: { id }, query: {} }),
    () => api.history.summary({ params: { id }, query: {} }),
    () => api.history.recent({ params: { id } }),
    () => api.history.transaction({ params: { id: row.id } }),
  ]
  const boardMember = await society.addMember({ role: 'board' })
  const otherAdmin = (await server.addSociety()).admin
  for (const call of [...callsBy(boardMember), ...callsBy(otherAdmin)]) {
    expect((await refusalOf(call())).status).toBe(404)
  }
  for (const call of callsBy(admin)) expect(JSON.stringify(await call())).toContain('"10.00"')
})

test('a transfer names its other account only to someone who may see it', async () => {
  const { member, api } = await society.addMember()
  const from = await society.openAccount(member.id)
  await society.post(from.id, '2026-03-01', '500')
  const own = await society.openAccount(member.id)
  const other = await society.openAccount(society.admin.member.id)
  for (const to of [own, other]) {
    const body = { fromAccountId: from.id, toAccountId: to.id, date: '2026-03-02', amount: '10' }
    await society.admin.api.ledger.transfer({ body })
  }
  const { items } = await api.history.transactions({
    params: { id: from.id },
    query: { category: 'transfer' },
  })
  const details = await Promise.all(
    items.map(({ id }) => api.history.transaction({ params: { id } }))
  )
  expect(details.map(({ pairedAccount }) => pairedAccount?.id)).toEqual([undefined, own.id])
})
