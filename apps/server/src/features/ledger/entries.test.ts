import type { Transaction } from '@coop/contracts'
import { expect, test } from 'vitest'
import { ACCOUNTS, MOVES, useOffices } from '../../../test/imports'
import { fileForm } from '../../../test/uploads'
import { refusalOf } from '../../../test/use-server'

const { office, officeWithAccount } = await useOffices()

async function twoAccounts() {
  const here = await office()
  const open = () => here.openAccount(here.admin.member.id)
  const [from, to] = [await open(), await open()]
  const paid = await here.post(from.id, '2026-03-01', '500', { forMonth: '2026-02' })
  const transfer = (amount: string) =>
    here.api.ledger.transfer({
      body: { fromAccountId: from.id, toAccountId: to.id, date: '2026-03-05', amount },
    })
  const reverse = (params: Transaction, date = '2026-03-09') =>
    here.api.ledger.reverse({ params, body: { date, reason: 'Cheque returned' } })
  const balances = () =>
    Promise.all([from, to].map(async (params) => (await here.api.accounts.get({ params })).balance))
  return { ...here, from, to, paid, transfer, reverse, balances }
}

test("E1: an imported balance is the period's opening, and never money in", async () => {
  const { send, accountOf, post, api } = await officeWithAccount()
  await send('accounts', `${ACCOUNTS}0074,TD-74,Thrift,deposit,1/1/2020,"2,50,000",1/4/2025`)
  const params = await accountOf('TD-74')
  await post(params.id, '2025-05-05', '2500')
  const summary = (from?: string) =>
    api.history.summary({ params, query: { from, to: '2026-03-31' } })
  const figures = { opening: '250000.00', credits: '2500.00', debits: '0.00', closing: '252500.00' }
  expect(await summary('2025-04-01')).toMatchObject({ ...figures, startsOn: null })
  expect(await summary('2024-04-01')).toMatchObject({ ...figures, startsOn: '2025-04-01' })
  expect(await summary()).toMatchObject({
    ...figures,
    byCategory: { payment: '2500.00', fee: '0.00' },
  })
})

test('an opening entry is an account’s first and only one, whenever it is posted', async () => {
  const { post, api, to } = await twoAccounts()
  const opening = (date: string) => post(to.id, date, '70', { category: 'opening' })
  const first = await post(to.id, '2026-02-01', '5')
  expect((await refusalOf(opening('2026-02-02'))).code).toBe('date_out_of_range')
  const row = await opening('2026-02-01')
  expect(row.balanceAfter).toBe('70.00')
  expect((await refusalOf(opening('2026-01-01'))).fields).toHaveProperty('category')
  expect((await refusalOf(post(to.id, '2026-01-31', '1'))).code).toBe('date_out_of_range')
  expect(
    (await refusalOf(api.accounts.update({ params: to, body: { balanceDate: null } }))).status
  ).toBe(422)
  await api.ledger.remove({ params: row, query: { version: 1 } })
  await api.ledger.edit({ params: first, body: { version: 1, category: 'opening' } })
  expect(await api.history.summary({ params: to })).toMatchObject({
    opening: '5.00',
    credits: '0.00',
  })
})

test('a category is never guessed, follows the kind by default, and filters the history', async () => {
  const { post, api, from: params, paid } = await twoAccounts()
  const said = await post(params.id, '2026-03-02', '9', { description: 'Interest' })
  const fee = await post(params.id, '2026-03-03', '-2', { category: 'fee' })
  expect([paid.category, said.category]).toEqual(['payment', 'payment'])
  expect(
    (await refusalOf(post(params.id, '2026-03-03', '-2', { category: 'payment' }))).fields
  ).toHaveProperty('category')
  const flip = (row: Transaction, kind: 'credit' | 'debit') =>
    api.ledger.edit({ params: row, body: { version: 1, kind } })
  expect([(await flip(said, 'debit')).category, (await flip(fee, 'credit')).category]).toEqual([
    'withdrawal',
    'fee',
  ])
  for (const [category, { id }] of [
    ['payment', paid],
    ['withdrawal', said],
    ['fee', fee],
  ] as const) {
    expect((await api.history.transactions({ params, query: { category } })).items).toMatchObject([
      { id },
    ])
  }
})

test('E2: a transfer is made, changed and deleted as a whole, or not at all', async () => {
  const { api, transfer, balances } = await twoAccounts()
  expect((await refusalOf(transfer('600'))).code).toBe('overdraft')
  expect(await balances()).toEqual(['500.00', '0.00'])
  const { from, to } = await transfer('200')
  expect([from.pairedId, to.pairedId]).toEqual([to.id, from.id])
  await api.ledger.edit({ params: to, body: { version: 1, amount: '300' } })
  expect(await balances()).toEqual(['200.00', '300.00'])
  expect(
    (await refusalOf(api.ledger.edit({ params: to, body: { version: 2, kind: 'debit' } }))).status
  ).toBe(422)
  await api.ledger.remove({ params: from, query: { version: 2 } })
  expect(await balances()).toEqual(['500.00', '0.00'])
})

test("a reversal is made once, and counts against its original's category and month", async () => {
  const { api, from: params, paid, reverse, transfer, balances } = await twoAccounts()
  const moved = await transfer('200')
  const back = await reverse(moved.to)
  expect(await balances()).toEqual(['500.00', '0.00'])
  expect((await refusalOf(reverse(moved.from))).status).toBe(409)
  expect((await refusalOf(reverse(back))).status).toBe(422)
  expect((await refusalOf(reverse(paid, '2026-02-28'))).fields).toHaveProperty('date')

  const reversal = await reverse(paid)
  expect(reversal).toMatchObject({
    kind: 'debit',
    category: 'reversal',
    countsAs: 'payment',
    forMonth: '2026-02',
  })
  expect((await api.history.transaction({ params: paid })).reversedById).toBe(reversal.id)
  expect((await api.history.summary({ params })).byCategory).toMatchObject({
    payment: '0.00',
    transfer: '0.00',
  })
  const amend = (row: Transaction) =>
    api.ledger.edit({ params: row, body: { version: 1, amount: '501' } })
  for (const row of [paid, reversal]) expect((await refusalOf(amend(row))).status).toBe(422)
  await api.ledger.remove({ params: reversal, query: { version: 1 } })
  expect(await amend(paid)).toMatchObject({ reversedById: null, balanceAfter: '501.00' })
})

test('a loan never goes above zero', async () => {
  const { openAccount, admin, post } = await office()
  const { id } = await openAccount(admin.member.id, { schemeName: 'Loan', type: 'loan' })
  await post(id, '2026-01-01', '-100')
  await post(id, '2026-03-01', '60')
  expect((await refusalOf(post(id, '2026-02-01', '40.01'))).message).toContain('₹0.01 more than')
  expect((await post(id, '2026-02-01', '40')).balanceAfter).toBe('-60.00')
})

test('E3: nothing up to the lock changes by any path, and moving it back is listed', async () => {
  const { api, send, undo, accountOf, post, balancesOf } = await officeWithAccount()
  const { id } = await accountOf('TD-0073')
  const imported = await send('transactions', `${MOVES}TD-0073,5/3/2026,credit,7,`)
  const [march, april] = [await post(id, '2026-03-20', '20'), await post(id, '2026-04-02', '2')]
  const upload = (recovered: number) =>
    api.recovery.upload({
      form: fileForm(
        'sheet.csv',
        `membershipNo,accountNo,due,recovered\n0073,TD-0073,50,${recovered}`
      ),
      query: { month: '2026-02', confirm: true, replace: true },
    })
  await api.recovery.post({ params: { id: (await upload(50)).id! }, body: { date: '2026-03-03' } })
  await api.ledger.lock({ body: { through: '2026-03-31' } })
  expect((await api.auth.me()).society.lockedThrough).toBe('2026-03-31')

  const before = await balancesOf('TD-0073')
  for (const change of [
    () => api.ledger.edit({ params: march, body: { version: 1, date: '2026-04-02' } }),
    () => api.ledger.edit({ params: april, body: { version: 1, date: '2026-03-20' } }),
    () => api.ledger.remove({ params: march, query: { version: 1 } }),
    () => post(id, '2026-03-31', '1'),
    () => send('transactions', `${MOVES}TD-0073,6/3/2026,credit,8,`),
    () => undo(imported),
    () => upload(40),
    () => api.accounts.update({ params: { id }, body: { schemeName: 'Another' } }),
    () => api.accounts.update({ params: { id }, body: { type: 'extra' } }),
  ]) {
    const { status, code, message } = await refusalOf(change())
    expect([status, code]).toEqual([422, 'books_locked'])
    expect(message).toContain('locked through 31 Mar 2026')
  }
  expect(await balancesOf('TD-0073')).toEqual(before)
  await api.ledger.reverse({ params: march, body: { date: '2026-04-02', reason: 'Returned' } })

  expect(
    (await refusalOf(api.ledger.lock({ body: { through: '2026-02-28' } }))).fields
  ).toHaveProperty('reason')
  await api.ledger.lock({ body: { through: '2026-02-28', reason: 'The auditor asked' } })
  expect((await api.ledger.societyCorrections()).items).toMatchObject([
    {
      action: 'unlock',
      reason: expect.stringMatching(/31 Mar 2026 to 28 Feb 2026: The auditor asked/),
    },
  ])
  await undo(imported)
})
