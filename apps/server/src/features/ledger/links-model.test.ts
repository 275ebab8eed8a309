import { ApiError } from '@coop/client'
import { addDays, mapCategories, toDecimal } from '@coop/domain'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { useServer } from '../../../test/use-server'
import { verifyLedger } from '../verify/service'

const server = await useServer()
const { admin, openAccount } = await server.addSociety()
const { ledger, history } = admin.api

interface Row {
  id: string
  account: number
  date: string
  signed: number
  countsAs: string
  pair?: Row
  reverses?: Row
}

const types = ['deposit', 'extra', 'loan'] as const
const day = fc.nat(8).map((days) => addDays('2026-02-25', days))

const operation = fc.record({
  action: fc.constantFrom('post', 'post', 'post', 'transfer', 'reverse', 'move', 'delete', 'lock'),
  account: fc.nat(2),
  target: fc.nat(),
  date: day,
  signed: fc.integer({ min: -80, max: 100 }).filter(Boolean),
  category: fc.constantFrom(undefined, 'interest', 'dividend', 'fee', 'opening'),
})
type Operation = typeof operation extends fc.Arbitrary<infer Value> ? Value : never

const rank = (row: Row) => row.date + (row.countsAs === 'opening' ? 0 : 1)
const inOrder = (rows: Row[], account: number) =>
  rows
    .filter((row) => row.account === account)
    .sort((left, right) => rank(left).localeCompare(rank(right)))
const sumOf = (rows: Row[]) => rows.reduce((sum, row) => sum + row.signed, 0)

/** Whether books could stand like this, by the plainest reading of the rules. */
function isSound(rows: Row[]) {
  if (rows.some((row) => row.reverses && row.date < row.reverses.date)) return false
  return types.every((type, account) =>
    inOrder(rows, account).every((row, index, all) => {
      const balance = sumOf(all.slice(0, index + 1))
      if (row.countsAs === 'opening' && index > 0) return false
      return type === 'deposit' ? balance >= 0 : type === 'extra' || balance <= 0
    })
  )
}

/** The rows that an operation takes out and puts in, and the call that asks for it. */
async function stepOf(
  rows: Row[],
  ids: string[],
  { action, account, target, date, signed, category }: Operation
) {
  const amount = toDecimal(Math.abs(signed))
  const row = rows[target % rows.length]
  if (action === 'transfer') {
    const other = (account + 1) % 3
    const from: Row = { id: '', account, date, signed: -Math.abs(signed), countsAs: 'transfer' }
    from.pair = { ...from, account: other, signed: Math.abs(signed), pair: from }
    const body = { fromAccountId: ids[account]!, toAccountId: ids[other]!, date, amount }
    return {
      out: [],
      added: [from, from.pair],
      call: async () => (await ledger.transfer({ body })).from,
    }
  }
  if (!row || action === 'post') {
    const kind = signed > 0 ? 'credit' : 'debit'
    const countsAs = category ?? (signed > 0 ? 'payment' : 'withdrawal')
    const call = () =>
      ledger.post({ params: { id: ids[account]! }, body: { date, kind, amount, category } })
    return { out: [], added: [{ id: '', account, date, signed, countsAs }], call }
  }
  const both = row.pair ? [row, row.pair] : [row]
  const barred = rows.some((other) => other.reverses === row)
  const { version } = await history.transaction({ params: row })
  if (action === 'reverse') {
    const added: Row[] = both.map((old) => ({
      ...old,
      id: '',
      date,
      signed: -old.signed,
      reverses: old,
    }))
    if (added[1]) [added[0]!.pair, added[1].pair] = [added[1], added[0]]
    const call = () => ledger.reverse({ params: row, body: { date, reason: 'Why' } })
    return { out: [], added, call, barred: barred || !!row.reverses || row.countsAs === 'opening' }
  }
  if (action === 'delete')
    return {
      out: both,
      added: [],
      barred,
      call: () => ledger.remove({ params: row, query: { version } }),
    }
  const moved = date === row.date ? [] : both
  return {
    out: [],
    added: [],
    moved,
    barred: barred && moved.length > 0,
    call: () => ledger.edit({ params: row, body: { version, date } }),
  }
}

async function expectSameFigures(rows: Row[], ids: string[], from: string) {
  for (const [account, id] of ids.entries()) {
    const own = inOrder(rows, account)
    const stored = (await history.transactions({ params: { id } })).items.reverse()
    expect(stored.map((row) => [row.id, row.balanceAfter])).toEqual(
      own.map((row, index) => [row.id, toDecimal(sumOf(own.slice(0, index + 1)))])
    )
    const within = own.filter((row) => row.date >= from && row.countsAs !== 'opening')
    expect(await history.summary({ params: { id }, query: { from } })).toMatchObject({
      opening: toDecimal(sumOf(own) - sumOf(within)),
      credits: toDecimal(sumOf(within.filter((row) => row.signed > 0))),
      byCategory: mapCategories((name) =>
        toDecimal(sumOf(within.filter((row) => row.countsAs === name)))
      ),
    })
  }
}

test('categories, openings, transfers, reversals and the lock agree with a plain model', async () => {
  const property = fc.asyncProperty(
    fc.array(operation, { minLength: 40 }),
    day,
    async (script, from) => {
      const ids: string[] = []
      for (const type of types) ids.push((await openAccount(admin.member.id, { type })).id)
      let [rows, lock]: [Row[], string] = [[], '']
      for (const each of [...script, { ...script[0]!, action: 'lock', signed: 1 } as const]) {
        if (each.action === 'lock') {
          lock = each.signed > 0 ? '' : each.date
          await ledger.lock({ body: { through: lock || null, reason: 'Why' } })
          continue
        }
        const { out, added, moved = [], barred = false, call } = await stepOf(rows, ids, each)
        const kept = rows.filter((row) => !out.includes(row))
        const next = [
          ...kept.map((row) => (moved.includes(row) ? { ...row, date: each.date } : row)),
          ...added,
        ]
        const dates = [...out, ...added, ...moved]
          .map((row) => row.date)
          .concat(moved.map(() => each.date))
        const isAllowed = !barred && isSound(next) && dates.every((date) => date > lock)
        const reply = await call().catch((error: unknown) => error)
        expect(reply instanceof ApiError && reply.status < 500, JSON.stringify(each)).toBe(
          !isAllowed
        )
        if (!isAllowed) continue
        const { id, pairedId } = (reply ?? {}) as { id: string; pairedId: string }
        added.forEach((row, index) => (row.id = index ? pairedId : id))
        for (const row of moved) row.date = each.date
        rows = [...kept, ...added]
      }
      await expectSameFigures(rows, ids, from)
    }
  )
  await fc.assert(property, { seed: 20260401, numRuns: 12 })
  expect(await server.platform.db.scan(verifyLedger)).toContain('Every balance agrees')
})
