import { addDays, dateAt, type AccountType } from '@coop/domain'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { useServer } from '../../../test/use-server'
import { authenticate } from '../sessions/service'
import { applyChanges, LedgerRefusal, type LedgerChange } from './service'

const server = await useServer()
const society = await server.addSociety()
const { db } = server.platform
const caller = await authenticate(server.platform, society.admin.token)
const context = { ...server.platform, caller }

interface ModelRow {
  id: string
  account: number
  date: string
  signed: number
}

/** The whole ledger in its plainest form: sort by date, keeping posting order, and add up. */
function modelHistory(rows: ModelRow[], account: number) {
  let [balanceAfter, creditsAfter] = [0, 0]
  return rows
    .filter((row) => row.account === account)
    .sort((left, right) => left.date.localeCompare(right.date))
    .map(({ id, date, signed }) => {
      balanceAfter += signed
      creditsAfter += Math.max(signed, 0)
      return { id, date, balanceAfter, creditsAfter }
    })
}

const types: AccountType[] = ['deposit', 'extra']

const operation = fc.record({
  action: fc.constantFrom('post', 'post', 'post', 'edit', 'delete'),
  account: fc.nat(types.length - 1),
  target: fc.nat(),
  // Few days and small amounts, so that ties and overdrafts are common.
  date: fc.nat(6).map((days) => addDays('2026-02-25', days)),
  signed: fc.integer({ min: -60, max: 100 }).filter(Boolean),
})
type Operation = typeof operation extends fc.Arbitrary<infer Value> ? Value : never

const storedRows = (accountIds: string[]) =>
  db.read
    .selectFrom('transactions')
    .selectAll()
    .where('accountId', 'in', accountIds)
    .orderBy('position')
    .execute()

/** Applies a batch to both, and gives the model as it then stands. */
async function applyBatch(model: ModelRow[], accountIds: string[], batch: Operation[]) {
  const untouched = await storedRows(accountIds)
  const changes: LedgerChange[] = []
  const posted = new Map<number, ModelRow>()
  let next = [...model]
  for (const { action, account, target, date, signed } of batch) {
    const kind = signed > 0 ? 'credit' : 'debit'
    const entry = {
      date,
      kind,
      amount: Math.abs(signed),
      reference: null,
      description: null,
    } as const
    const [row] = action === 'post' ? [] : untouched.splice(target % untouched.length, 1)
    if (!row) {
      posted.set(changes.length, { id: '', account, date, signed })
      next.push(posted.get(changes.length)!)
      changes.push({ action: 'post', accountId: accountIds[account]!, entry })
    } else if (action === 'edit') {
      next = next.map((old) => (old.id === row.id ? { ...old, date, signed } : old))
      changes.push({ action, row, entry })
    } else {
      next = next.filter((old) => old.id !== row.id)
      changes.push({ action: 'delete', row })
    }
  }

  const writing = db.write(caller.societyId, (tx) => applyChanges(tx, context, changes))
  const overdrawn = modelHistory(next, 0).find((row) => row.balanceAfter < 0)
  if (overdrawn) {
    const refusal = await writing.catch((error) => error)
    expect(refusal).toBeInstanceOf(LedgerRefusal)
    expect(refusal.message).toContain(`below zero on ${Number(overdrawn.date.slice(8))} `)
    return model
  }
  const ids = await writing
  for (const [index, row] of posted) row.id = ids[index]!
  return next
}

test('any mix of postings, edits and deletions agrees with a plain model', async () => {
  const batches = fc.array(fc.array(operation, { minLength: 1, maxLength: 4 }), { minLength: 15 })
  const property = fc.asyncProperty(batches, async (script) => {
    const accountIds: string[] = []
    for (const type of types) {
      accountIds.push((await society.openAccount(caller.member.id, { type })).id)
    }
    let model: ModelRow[] = []
    for (const batch of script) {
      model = await applyBatch(model, accountIds, batch)
      for (const [account, id] of accountIds.entries()) {
        const expected = modelHistory(model, account)
        const stored = (await storedRows([id])).map((row) => ({
          ...row,
          date: dateAt(row.position),
        }))
        expect(stored).toMatchObject(expected)
        const totals = db.read.selectFrom('accounts').select(['balance', 'credits'])
        expect(await totals.where('id', '=', id).executeTakeFirst()).toEqual({
          balance: expected.at(-1)?.balanceAfter ?? 0,
          credits: expected.at(-1)?.creditsAfter ?? 0,
        })
      }
    }
  })
  await fc.assert(property, { seed: 20260331, numRuns: 25 })
})
