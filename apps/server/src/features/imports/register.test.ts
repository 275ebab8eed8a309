import { expect, test } from 'vitest'
import { ACCOUNTS, MEMBERS, useOffices } from '../../../test/imports'
import { refusalOf } from '../../../test/use-server'

const { office, officeWithAccount } = await useOffices()

const HEAD = 'Register as on 31 March 2026\n\nSl,M.No,Emp No,Name,Shares,Thrift Deposit,Surety Loan'
const ONE = '1,101,E-1,Asha Rao,"20,000","1,24,500.50","2,30,000"'
const TWO = '2,102,E-2,Imran Khan,"5,000",0,'
const columns = {
  E: { schemeName: 'Shares', type: 'contribution', numberPrefix: 'SH' },
  F: { schemeName: 'Thrift Deposit', type: 'deposit' },
  G: { schemeName: 'Surety Loan', type: 'loan' },
}
const matched = (more: object = {}) => ({
  mapping: JSON.stringify({ columns: { ...columns, ...more }, balanceDate: '2026-03-31' }),
})

test('one register brings in members, accounts and balances, and is undone whole', async () => {
  const { send, undo, api, accountOf, historyOf } = await office()
  const file = [HEAD, ONE, TWO, ',,,Total,"25,000","1,24,500.50","2,30,000"'].join('\n')
  const unmatched = await send('members', file, { dryRun: true })
  expect(unmatched.questions.map(({ topic }) => topic)).toEqual(Array(3).fill('unread_column'))

  const imported = await send('members', file, matched())
  expect(imported).toMatchObject({
    rowCount: 2,
    notes: expect.arrayContaining(['The totals on line 6 agree with the rows.']),
    schemes: [
      { name: 'Shares', accounts: 2, balance: '25000.00' },
      { name: 'Thrift Deposit', accounts: 2, balance: '124500.50' },
      { name: 'Surety Loan', accounts: 1, balance: '-230000.00', isOwed: true },
    ],
  })
  expect((await api.schemes.list()).items).toMatchObject([
    { numberPrefix: 'SH', balance: '25000.00' },
    { numberPrefix: 'SL-', balance: '-230000.00' },
    { numberPrefix: 'TD-', balance: '124500.50' },
  ])
  expect(await accountOf('TD-102')).toMatchObject({ balance: '0.00', memberName: 'Imran Khan' })
  expect(await historyOf('SL-101')).toMatchObject([
    { date: '2026-03-31', kind: 'debit', category: 'opening', amount: '230000.00' },
  ])
  expect((await api.members.list({ query: { q: 'Asha' } })).items[0]?.employeeNo).toBe('E-1')

  await undo(imported)
  expect((await api.accounts.search()).items).toEqual([])
  expect((await api.members.list()).items).toHaveLength(1)
})

test('a grown register adds only what is new, by its remembered columns', async () => {
  const { send, answering, balancesOf } = await office()
  await send('members', `${HEAD}\n${ONE}`, matched())
  const grown = await answering('members', [HEAD, ONE, TWO].join('\n'), '2026-03-31', 'yes')
  expect(grown).toMatchObject({ rowCount: 1, matches: 1, credits: '5000.00' })
  expect(await Promise.all(['SH101', 'SH102'].map(balancesOf))).toEqual([[20000], [5000]])
})

test('a register never drops a balance because the member has an empty account', async () => {
  const { send, errorsOf } = await office()
  await send('members', MEMBERS)
  await send('accounts', `${ACCOUNTS}0073,T1,Thrift,deposit,1/1/2020,,`)
  const file = 'Member No,Thrift,As on\n0073,500,1/1/2026\n0074,-1,1/1/2026\n0075,5,1/1/2026'
  expect(await errorsOf('accounts', file)).toEqual([
    expect.stringMatching(/^2 Thrift: There is already an account T1/),
    "3 Thrift: A deposit account can't be below zero",
    expect.stringMatching(/^4 membershipNo: .* import the file as members/),
  ])
})

test('two schemes may not share a number prefix', async () => {
  const same = matched({ E: { schemeName: 'Term Deposit', type: 'deposit' } })
  const refusal = await refusalOf((await office()).send('members', `${HEAD}\n${ONE}`, same))
  expect(refusal.message).toContain('another number prefix')
})

test('a loan comes in with what is owed, and with its terms where the file has them', async () => {
  const { send, errorsOf, accountOf } = await officeWithAccount()
  const head = 'Member No,A/c No,Scheme,Type,Opened On,Balance,Rate,Instalments left,First month\n'
  const loan = (no: string, rest: string) => `0074,${no},Surety,Loan,1/1/2024,${rest}\n`
  expect(
    await errorsOf('accounts', head + loan('L1', '9.00,120,2.5,soon') + loan('L2', '-9'))
  ).toEqual([
    expect.stringMatching(/^2 firstMonth: /),
    expect.stringMatching(/^2 ratePercent: /),
    expect.stringMatching(/^2 instalments: /),
    expect.stringMatching(/^3 openingBalance: This differs in sign/),
  ])
  await send('accounts', head + loan('L1', '12000,10.5%,12,Apr 2026') + loan('L2', '5000.00,,,'))
  expect(await accountOf('L1')).toMatchObject({
    ...{ balance: '-12000.00', balanceDate: '2024-01-01', principal: '12000.00' },
    ...{
      ratePercent: '10.5',
      instalments: 12,
      repayment: 'equal_principal',
      firstMonth: '2026-04',
    },
  })
  expect(await accountOf('L2')).toMatchObject({ balance: '-5000.00', principal: null })
})

test('Dr makes a balance negative, in its cell or in a column of its own', async () => {
  const { send, balancesOf } = await officeWithAccount()
  const row = (no: string, rest: string) => `\n0074,${no},Festival,extra,1/4/2025,${rest}`
  const head = 'Member No,A/C No,Scheme,Type,Opened On,Opening Balance,Dr/Cr'
  await send(
    'accounts',
    head + row('E1', '5000.00,Dr') + row('E2', '500.00 Dr,') + row('E3', '7,Cr')
  )
  expect(await Promise.all(['E1', 'E2', 'E3'].map(balancesOf))).toEqual([[-5000], [-500], [7]])
})
