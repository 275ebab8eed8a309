import type { NewTransaction } from '@coop/contracts'
import { expect, test } from 'vitest'
import { refusalOf, useServer } from '../../../test/use-server'

const server = await useServer()
const { admin, openAccount } = await server.addSociety()
const { ledger, accounts } = admin.api
const slip = { date: '2026-03-05', kind: 'credit', amount: '500', reference: 'R-1' } as const

async function accountWithSlip() {
  const params = await openAccount(admin.member.id)
  const send = (changes: Partial<NewTransaction> = {}, idempotencyKey?: string) =>
    ledger.post({
      params,
      query: { askIfRepeated: true },
      body: { ...slip, ...changes },
      idempotencyKey,
    })
  return { params, send, first: await send({}, params.id) }
}

test('the same slip is asked about, but its own retry is not, and a yes posts it once', async () => {
  const { params, send, first } = await accountWithSlip()
  expect((await send({}, params.id)).id).toBe(first.id)
  expect(await refusalOf(send({ reference: 'r-1', description: 'Cash' }, 'second'))).toMatchObject({
    code: 'confirmation_required',
    message: 'This account already has a credit of ₹500.00 on 5 Mar 2026, with the reference r-1.',
  })

  const agreed = await ledger.post({ params, body: slip, idempotencyKey: 'second' })
  expect((await send({}, 'second')).id).toBe(agreed.id)
  expect((await accounts.get({ params })).balance).toBe('1000.00')
})

test('a slip that differs, or whose twin was reversed, is not asked about', async () => {
  const { params, send, first } = await accountWithSlip()
  const others = [
    { date: '2026-03-04' },
    { date: '2026-03-06' },
    { amount: '500.01' },
    { reference: null },
  ]
  for (const changes of others) await send(changes)
  await send({ kind: 'debit' })
  await ledger.reverse({ params: first, body: { date: slip.date, reason: 'Cheque returned' } })
  await send()
  expect((await accounts.get({ params })).balance).toBe('2000.01')
})
