import { readdir } from 'node:fs/promises'
import { addDays } from '@coop/domain'
import Papa from 'papaparse'
import { expect, test } from 'vitest'
import type { Person } from '../../../test/society'
import { refusalOf, useServer } from '../../../test/use-server'
import { addAccounts, newAccountRow } from '../accounts/service'
import { verifyLedger } from '../verify/service'
import { applyChanges } from '../ledger/service'
import { SchemeBook } from '../schemes/service'
import { authenticate } from '../sessions/service'

const server = await useServer()

async function rowsOf(reply: Response) {
  expect(reply.status).toBe(200)
  const options = { header: true, skipEmptyLines: true }
  return Papa.parse<Record<string, string>>(await reply.text(), options).data
}

const download = async (link: Promise<{ url: string }>) =>
  rowsOf(await fetch(server.url + (await link).url))

/** Accounts B-1 and up, each with `rows` credits of `amount` minor units on successive days. */
async function fill(admin: Person, counts: { accounts: number; rows: number }, amount: number) {
  const context = { ...server.platform, caller: await authenticate(server.platform, admin.token) }
  return context.db.write(admin.society.id, async (tx) => {
    const book = await SchemeBook.read(tx, context.caller)
    const accounts = Array.from({ length: counts.accounts }, (_, at) =>
      newAccountRow(book.findOrMake('Bulk', 'deposit'), {
        memberId: admin.member.id,
        accountNo: `B-${at + 1}`,
        openedOn: '2010-01-01',
      })
    )
    await book.saveNew(tx)
    await addAccounts(tx, accounts)
    const ids = accounts.map((account) => account.id)
    const entry = { kind: 'credit', amount, reference: null, description: null } as const
    const changes = ids.flatMap((accountId) =>
      Array.from({ length: counts.rows }, (_, day) => ({
        action: 'post' as const,
        accountId,
        entry: { ...entry, date: addDays('2010-01-01', day) },
      }))
    )
    await applyChanges(tx, context, changes)
    return ids
  })
}

test('totals by scheme follow every kind of change, and leave other societies out', async () => {
  const { admin, addPendingMember, openAccount, post } = await server.addSociety()
  const other = await server.addSociety()
  await other.post((await other.openAccount(other.admin.member.id)).id, '2026-01-01', '999')
  const { api } = admin
  const schemes = async () =>
    (await api.reports.overview({})).schemes.map(({ schemeId, ...row }) =>
      Object.values(row).join(' ')
    )
  expect(await api.reports.overview({})).toMatchObject({ total: '0.00', schemes: [] })

  const { id: memberId } = await addPendingMember()
  const [first, second] = [await openAccount(memberId), await openAccount(memberId)]
  const shares = await openAccount(memberId, { schemeName: 'Shares', type: 'contribution' })
  await post(first.id, '2026-01-01', '0.70')
  const edited = await post(second.id, '2026-01-01', '100')
  const deleted = await post(second.id, '2026-01-02', '5')
  await post(shares.id, '2026-01-01', '-20')
  await refusalOf(post(first.id, '2026-01-02', '-1'))
  await refusalOf(api.accounts.remove({ params: { id: first.id } }))
  await api.ledger.edit({ params: { id: edited.id }, body: { version: 1, amount: '200.10' } })
  await api.ledger.remove({ params: { id: deleted.id }, query: { version: 1 } })
  await api.accounts.update({ params: { id: first.id }, body: { status: 'closed' } })
  expect(await schemes()).toEqual([
    'Shares contribution 1 0 -20.00',
    'Thrift Deposit deposit 1 1 200.80',
  ])

  await api.accounts.update({ params: { id: shares.id }, body: { schemeName: 'Capital' } })
  await api.accounts.remove({ params: { id: (await openAccount(memberId)).id } })
  expect(await schemes()).toEqual([
    'Capital contribution 1 0 -20.00',
    'Thrift Deposit deposit 1 1 200.80',
  ])
  expect(await api.reports.overview({})).toMatchObject({
    total: '180.80',
    pendingMembers: 1,
    mail: 'not_set_up',
  })
})

test('a total too large for a JavaScript number is exact', async () => {
  const { admin } = await server.addSociety()
  await fill(admin, { accounts: 101, rows: 1 }, 99_999_999_999_999)
  expect((await admin.api.reports.overview({})).total).toBe('100999999999998.99')
})

test("the auditor's files are right at the edges of their dates, and keep text as text", async () => {
  const { admin, addMember, openAccount, post } = await server.addSociety()
  const holder = await addMember({ fullName: '=1+1' })
  const open = (accountNo: string, openedOn = '2020-01-01') =>
    openAccount(holder.member.id, { accountNo, openedOn })
  const [ten, nine, imported] = [await open('A10'), await open('A9'), await open('A11')]
  await open('A12', '2026-04-01')
  const body = { balanceDate: '2026-04-01' }
  await admin.api.accounts.update({ params: { id: imported.id }, body })
  await post(ten.id, '2026-02-28', '1000')
  await post(ten.id, '2026-03-31', '-250.50', { description: '@cmd, "x"' })
  await post(ten.id, '2026-04-01', '7')
  await post(nine.id, '2026-03-01', '5')
  const { balancesLink, transactionsLink, overview } = admin.api.reports

  const balances = await download(balancesLink({ query: { date: '2026-03-31' } }))
  expect(balances.map((row) => [row['Account No'], row.Balance, row.Note])).toEqual([
    ['A9', '5.00', ''],
    ['A10', '749.50', ''],
    ['A11', '', 'No figures before 1 Apr 2026'],
  ])
  expect(balances[0]?.Member).toBe("'=1+1")

  const march = await download(
    transactionsLink({ query: { from: '2026-03-01', to: '2026-03-31' } })
  )
  expect(march).toMatchObject([
    { 'Account No': 'A9', Date: '2026-03-01', Debit: '', Credit: '5.00', Balance: '5.00' },
    {
      Description: '\'@cmd, "x"',
      Debit: '250.50',
      Balance: '749.50',
      'Posted By': 'Sample Secretary',
    },
  ])

  const refusals = await Promise.all(
    [
      transactionsLink({ query: { from: '2026-03-20', to: '2026-03-10' } }),
      balancesLink({ query: { date: '2999-01-01' } }),
      holder.api.reports.balancesLink({ query: { date: '2026-03-31' } }),
      holder.api.reports.overview({}),
    ].map(refusalOf)
  )
  expect(refusals.map(({ status }) => status)).toEqual([400, 422, 403, 403])
  expect((await overview({})).total).toBe('761.50')
})

test('a long file holds every row once, as of one moment, and leaves nothing behind', async () => {
  const { admin, post } = await server.addSociety()
  const ids = await fill(admin, { accounts: 502, rows: 13 }, 100)
  const link = async () =>
    server.url + (await admin.api.reports.transactionsLink({ query: {} })).url
  await (await fetch(await link())).body?.cancel()

  const reply = await fetch(await link())
  await post(ids.at(-1)!, '2010-01-01', '5')
  const rows = await rowsOf(reply)
  const expected = ids.flatMap((_, account) =>
    Array.from({ length: 13 }, (_, day) => `B-${account + 1} ${day + 1}.00`)
  )
  expect(rows.map((row) => `${row['Account No']} ${row.Balance}`)).toEqual(expected)
  const names = await readdir(server.platform.settings.dataDir)
  expect(names.filter((name) => name.startsWith('spool'))).toEqual([])
})

test('a new application is counted as waiting', async () => {
  const { admin } = await server.addSociety()
  const { applications, reports } = admin.api
  const body = { type: 'other', subject: 'A request', details: 'Please see to it.' } as const
  await applications.create({ body })
  expect((await reports.overview({})).applicationsToDecide).toBe(1)
})

test('verifying the books finds a kept total that has drifted', async () => {
  const { admin, code, openAccount } = await server.addSociety()
  await openAccount(admin.member.id)
  const { db } = server.platform
  expect(await db.scan(verifyLedger)).toContain('Every balance agrees')
  await db.write(admin.society.id, (tx) =>
    tx
      .updateTable('schemes')
      .set({ balance: 1 })
      .where('societyId', '=', admin.society.id)
      .execute()
  )
  await expect(db.scan(verifyLedger)).rejects.toThrow(`${code} Thrift Deposit`)
})
