import { forecast, toDecimal, toMinor } from '@coop/domain'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { useServer } from '../../../test/use-server'

const server = await useServer()

const steps = fc.record({
  action: fc.constantFrom('post', 'post', 'edit', 'edit', 'delete'),
  pick: fc.nat(),
  date: fc.integer({ min: 1, max: 5 }).map((day) => `2026-03-0${day}`),
  kind: fc.constantFrom('credit', 'debit'),
  amount: fc.integer({ min: 1, max: 50_000 }),
})

test('the forecast of a posting, an edit or a deletion is what the ledger then does', async () => {
  const { admin, openAccount } = await server.addSociety()
  const { ledger, history, accounts } = admin.api
  const params = { id: (await openAccount(admin.member.id, { type: 'extra' })).id }
  const readRows = async () => (await history.transactions({ params, query: {} })).items.reverse()

  let rows = await readRows()
  for (const { action, pick, ...row } of fc.sample(steps, { seed: 7, numRuns: 70 })) {
    const old = action === 'post' ? undefined : rows[pick % rows.length]
    const deleting = action === 'delete' && old
    const query = { date: deleting ? old.date : row.date, replacing: old?.id }
    const foreseen = forecast(await ledger.outlook({ params, query }), deleting ? undefined : row)

    const body = { ...row, amount: toDecimal(row.amount) }
    const saved = deleting
      ? await ledger.remove({ params: { id: old.id }, query: { version: old.version } })
      : old
        ? await ledger.edit({ params: { id: old.id }, body: { ...body, version: old.version } })
        : await ledger.post({ params, body })
    const oldIndex = old ? rows.indexOf(old) : Infinity
    rows = await readRows()
    const newIndex = saved ? rows.findIndex(({ id }) => id === saved.id) : Infinity
    const moved = rows.slice(Math.min(oldIndex, newIndex)).map((each) => toMinor(each.balanceAfter))

    expect(toDecimal(foreseen.balance)).toBe((await accounts.get({ params })).balance)
    if (saved) expect(toDecimal(foreseen.after)).toBe(saved.balanceAfter)
    expect(foreseen.shortfall?.balance ?? 0).toBe(Math.min(0, ...moved))
  }
})
