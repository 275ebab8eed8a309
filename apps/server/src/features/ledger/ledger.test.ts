import type { Transaction } from '@coop/contracts'
import { toDecimal } from '@coop/domain'
import { describe, expect, test } from 'vitest'
import { refusalOf, useServer } from '../../../test/use-server'

const server = await useServer()
const society = await server.addSociety()
const { admin, post } = society
const holder = await society.addMember()

async function accountWith(rows: [date: string, amount: string][], overrides = {}) {
  const { id } = await society.openAccount(holder.member.id, overrides)
  const posted: Transaction[] = []
  for (const [date, amount] of rows) posted.push(await post(id, date, amount))
  return { id, posted: posted as [Transaction, Transaction, Transaction, Transaction] }
}

/** Oldest first. */
async function balancesOf(id: string) {
  const rows = await server.platform.db.read
    .selectFrom('transactions')
    .select('balanceAfter')
    .where('accountId', '=', id)
    .orderBy('position')
    .execute()
  const balances = rows.map((row) => toDecimal(row.balanceAfter))
  const account = await holder.api.accounts.get({ params: { id } })
  expect(account.balance).toBe(balances.at(-1) ?? '0.00')
  return balances.join(' ').replaceAll('.00', '')
}

const edit = ({ id, version }: Transaction, changes: object) =>
  admin.api.ledger.edit({ params: { id }, body: { version, ...changes } })
const remove = ({ id, version }: Transaction, reason?: string) =>
  admin.api.ledger.remove({ params: { id }, query: { version, reason } })

describe('running balances', () => {
  test('L1: rows of one day keep their posting order', async () => {
    const { id } = await accountWith([
      ['2026-03-05', '1000'],
      ['2026-03-05', '200'],
      ['2026-03-05', '-50'],
      ['2026-03-06', '10'],
    ])
    expect(await balancesOf(id)).toBe('1000 1200 1150 1160')
  })

  test('L2: moving and back-dating recompute the later rows', async () => {
    const { id, posted } = await accountWith([
      ['2026-01-01', '900'],
      ['2026-02-01', '-100'],
      ['2026-03-01', '-300'],
    ])
    await edit(posted[1], { date: '2026-04-01' })
    expect(await balancesOf(id)).toBe('900 600 500')
    expect(await post(id, '2026-01-15', '50')).toMatchObject({ balanceAfter: '950.00' })
    expect(await balancesOf(id)).toBe('900 950 650 550')
  })

  test('L3: deleting recomputes, unless it would overdraw', async () => {
    const { id, posted } = await accountWith([
      ['2026-01-01', '500'],
      ['2026-01-02', '70'],
      ['2026-01-03', '70'],
      ['2026-01-04', '-100'],
    ])
    await remove(posted[1])
    await remove(posted[2])
    expect(await refusalOf(remove(posted[0]))).toMatchObject({ status: 422, code: 'overdraft' })
    expect(await balancesOf(id)).toBe('500 400')
  })

  test('L4: a back-dated debit is refused by the later row that it overdraws', async () => {
    const { id } = await accountWith([
      ['2026-01-01', '1000'],
      ['2026-03-01', '-900'],
      ['2026-04-01', '2000'],
    ])
    const refusal = await refusalOf(post(id, '2026-02-01', '-200'))
    expect(refusal.fields.amount).toContain('below zero on 1 Mar 2026')
    await post(id, '2026-02-01', '-100')
    expect(await balancesOf(id)).toBe('1000 900 0 2000')
  })

  test('L5: small change adds up exactly', async () => {
    const { id, posted } = await accountWith([
      ['2026-01-01', '0.70'],
      ['2026-01-01', '0.10'],
      ['2026-01-01', '-0.80'],
    ])
    expect(posted[2].balanceAfter).toBe('0.00')
    expect((await refusalOf(post(id, '2026-01-01', '10.005'))).fields.amount).toContain('decimals')
  })

  test('a contribution account may go below zero', async () => {
    const { id } = await accountWith([['2026-01-01', '-40']], { type: 'contribution' })
    expect(await balancesOf(id)).toBe('-40')
  })
})

describe('retries and races', () => {
  test('L6: one key makes one row', async () => {
    const { id } = await accountWith([])
    const send = (idempotencyKey: string, amount = '500', kind: 'credit' | 'debit' = 'credit') =>
      admin.api.ledger.post({
        params: { id },
        body: { date: '2026-03-05', kind, amount },
        idempotencyKey,
      })
    await refusalOf(send('first', '1', 'debit'))
    const [one, two] = await Promise.all([send('first'), send('first')])
    expect([two, await send('first', '500.00')]).toEqual([one, one])
    expect(await refusalOf(send('first', '600'))).toMatchObject({ status: 409 })
    await send('second')
    expect(await balancesOf(id)).toBe('500 1000')
  })

  test('L7: parallel debits never overdraw', async () => {
    const { id } = await accountWith([['2026-01-01', '100']])
    const debits = Array.from({ length: 50 }, () => post(id, '2026-01-02', '-10'))
    const outcomes = await Promise.allSettled(debits)
    expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(10)
    expect(await balancesOf(id)).toBe('100 90 80 70 60 50 40 30 20 10 0')
  })

  test('a change from a stale version is refused', async () => {
    const { id, posted } = await accountWith([['2026-01-01', '100']])
    await edit(posted[0], { amount: '110' })
    expect(await refusalOf(edit(posted[0], { amount: '120' }))).toMatchObject({ status: 409 })
    expect(await refusalOf(remove(posted[0]))).toMatchObject({ code: 'stale_version' })
    expect(await balancesOf(id)).toBe('110')
  })
})

describe('rules', () => {
  test('a closed account takes no change until it is reopened', async () => {
    const { id, posted } = await accountWith([['2026-01-01', '100']])
    await admin.api.accounts.update({ params: { id }, body: { status: 'closed' } })
    const changes = [
      post(id, '2026-01-02', '1'),
      edit(posted[0], { amount: '1' }),
      remove(posted[0]),
    ]
    for (const refusal of await Promise.all(changes.map(refusalOf))) {
      expect(refusal.code).toBe('account_closed')
    }
    await admin.api.accounts.update({ params: { id }, body: { status: 'active' } })
    await post(id, '2026-01-02', '1')
    expect(await balancesOf(id)).toBe('100 101')
  })

  test('an amount and a balance stop at 999,999,999,999.99', async () => {
    const { id } = await accountWith([['2026-01-02', '999999999999.99']])
    expect(await refusalOf(post(id, '2026-01-03', '1000000000000'))).toMatchObject({ status: 400 })
    for (const date of ['2026-01-01', '2026-01-03']) {
      expect(await refusalOf(post(id, date, '0.01'))).toMatchObject({ code: 'limit_exceeded' })
    }
    expect(await balancesOf(id)).toBe('999999999999.99')
  })

  test('corrections keep who, why, and the old and new values', async () => {
    const { id, posted } = await accountWith([['2026-01-01', '100']])
    expect(await edit(posted[0], { amount: '100.00' })).toMatchObject({ version: 1 })
    await remove(await edit(posted[0], { amount: '150', reason: 'Mistyped' }), 'Wrong account')
    const { items } = await holder.api.ledger.accountCorrections({ params: { id } })
    expect(items).toMatchObject([
      { action: 'delete', before: { amount: '150.00' }, after: null, reason: 'Wrong account' },
      {
        action: 'edit',
        before: { amount: '100.00' },
        after: { amount: '150.00' },
        correctedBy: 'Sample Secretary',
      },
    ])
  })

  test("H3: dates run from the opening date to today in the society's time zone", async () => {
    const { id } = await accountWith([], { openedOn: '2026-03-01' })
    const now = new Date().toISOString()
    server.clock.set('2026-03-31T19:00:00Z')
    expect(await post(id, '2026-04-01', '1')).toMatchObject({ date: '2026-04-01' })
    expect((await refusalOf(post(id, '2026-04-02', '1'))).fields.date).toContain('after today')
    expect((await refusalOf(post(id, '2026-02-28', '1'))).fields.date).toContain('1 Mar 2026')
    server.clock.set(now)
  })
})
