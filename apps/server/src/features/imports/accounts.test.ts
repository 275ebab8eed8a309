import { expect, test } from 'vitest'
import { ACCOUNTS, MEMBERS, useOffices } from '../../../test/imports'
import { refusalOf } from '../../../test/use-server'

const { office, officeWithAccount } = await useOffices()

test('a preview gives the control totals and saves nothing', async () => {
  const { send, api, balancesOf, accountOf, post } = await office()
  await send('members', MEMBERS)
  const file =
    ACCOUNTS +
    '0073,A1,Thrift,deposit,04/03/2020,"1,25,000.50",31/03/2025\n' +
    '0074,A2,thrift,deposit,1-Apr-21,0,\n0074,A3,Welfare,extra,1-Apr-21,-40,'
  const preview = await send('accounts', file, { dryRun: true })
  expect(preview).toMatchObject({ id: null, rowCount: 3, holders: 2, credits: '125000.50' })
  expect(preview.schemes).toEqual([
    { name: 'Thrift', accounts: 2, balance: '125000.50' },
    { name: 'Welfare', accounts: 1, balance: '-40.00' },
  ])
  expect(preview.sample[0]?.detail).toContain('opened 4 Mar 2020 · balance on 31 Mar 2025')
  expect((await api.accounts.search()).items).toEqual([])

  expect(await send('accounts', file)).toEqual({ ...preview, id: expect.any(String) })
  expect(await Promise.all(['A1', 'A2', 'A3'].map(balancesOf))).toEqual([[125000.5], [], [-40]])
  const early = await refusalOf(post((await accountOf('A1')).id, '2025-03-30', '5'))
  expect(early.message).toContain('already counts')
})

test('every fault is listed, and none of the good rows is saved', async () => {
  const { errorsOf, api } = await officeWithAccount()
  const members = 'membershipNo,fullName,email\n1,Good,\n0073,Twin,\nm2,A,a@\nM2,,\n1.23E+11,B,'
  expect(await errorsOf('members', members)).toEqual([
    '3 membershipNo: Zoë Rao already has the number 0073',
    expect.stringMatching(/^4 email: /),
    "5 fullName: This cell can't be empty",
    '5 membershipNo: M2 is also on line 4',
    expect.stringMatching(/^6 membershipNo: The spreadsheet shortened/),
  ])
  const accounts =
    '73,B1,S,lease,1/1/2020,,\n0073,td-0073,S,extra,1/1/2999,,\n0073,B2,S,deposit,1/1/2020,-1,1/1/2019'
  expect(await errorsOf('accounts', ACCOUNTS + accounts)).toEqual([
    '2 type: "lease" is not one of: deposit, contribution, extra, loan',
    expect.stringMatching(/^2 membershipNo: No member has the number 73. Did you mean 0073\?/),
    "3 openedOn: The date can't be after today",
    '3 accountNo: There is already an account td-0073',
    '4 balanceDate: This is before the account was opened',
    "4 openingBalance: A deposit account can't be below zero",
  ])
  expect((await api.members.list()).items).toHaveLength(3)
})

test('a balance is never passed over for its heading, nor parted from its date', async () => {
  const { send, answering } = await officeWithAccount()
  const headed = (heading: string) =>
    `Member No,A/c No,Scheme,Type,Opened On,${heading}\n0074,N1,Thrift,deposit,1/1/2020,5000`
  for (const heading of ['Opening Balance Rs.', 'Op. Balance', 'Balance B/F']) {
    expect(await send('accounts', headed(heading), { dryRun: true })).toMatchObject({
      credits: '5000.00',
    })
  }
  for (const heading of ['Opening Balance KES', 'Closing Balance', 'Balance (as on 31.03.2026)']) {
    const refusal = await refusalOf(send('accounts', headed(heading), { confirm: true }))
    expect(refusal.code).toBe('confirmation_required')
  }
  const named = await answering('accounts', headed('Balance (as on 31.03.2026)'), '2026-03-31')
  expect(named.sample[0]?.detail).toContain('balance on 31 Mar 2026')
  const closing = headed('Closing Balance').replace('N1', 'N2')
  expect(await answering('accounts', closing, 'openingBalance', 'opened')).toMatchObject({
    credits: '5000.00',
  })
  const counted = await send('members', 'Member No,Name\n5,Five\nTotal,1', { dryRun: true })
  expect(counted.rowCount).toBe(1)
})

test('the books begin with the opening balance, wherever it is moved', async () => {
  const { api, accountOf, historyOf, post } = await officeWithAccount()
  const account = { id: (await accountOf('TD-0073')).id }
  const params = { id: (await historyOf('TD-0073'))[0]!.id }
  const move = (date: string, version: number) =>
    api.ledger.edit({ params, body: { date, version } })
  const statement = (to: string) =>
    api.statements.link({ params: account, query: { from: '2021-04-01', to } })
  const outOfRange = { status: 422, code: 'date_out_of_range' }

  await move('2026-03-01', 1)
  expect(await refusalOf(post(account.id, '2026-02-01', '5'))).toMatchObject(outOfRange)
  expect(await refusalOf(statement('2026-02-28'))).toMatchObject(outOfRange)
  expect((await statement('2026-03-31')).fileName).toContain('2026-03-01 to 2026-03-31')
  const summary = (from: string, to: string) =>
    api.history.summary({ params: account, query: { from, to } })
  expect(await refusalOf(summary('2026-02-01', '2026-02-28'))).toMatchObject(outOfRange)
  expect(await summary('2026-02-01', '2026-03-31')).toMatchObject({
    opening: '100.00',
    credits: '0.00',
    closing: '100.00',
  })
  expect((await summary('2020-01-01', '2026-03-31')).opening).toBe('100.00')
  expect((await summary('2026-03-02', '2026-03-31')).opening).toBe('100.00')
  await move('2025-12-01', 2)
  await post(account.id, '2026-02-01', '5')
  expect(await refusalOf(move('2026-03-01', 3))).toMatchObject(outOfRange)
  const early = api.accounts.update({ params: account, body: { balanceDate: '2019-01-01' } })
  expect(await refusalOf(early)).toMatchObject(outOfRange)
  await api.ledger.remove({ params, query: { version: 3 } })
  expect((await accountOf('TD-0073')).balanceDate).toBeNull()
})

test('the same person without their zeros needs a confirmation', async () => {
  const { send } = await officeWithAccount()
  const refusal = await refusalOf(send('members', 'membershipNo,fullName\n73,zoë rao'))
  expect(refusal.code).toBe('confirmation_required')
  expect((await send('members', 'membershipNo,fullName\n73,Another')).rowCount).toBe(1)
})
