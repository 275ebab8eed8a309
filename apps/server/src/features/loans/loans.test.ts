import { expect, test } from 'vitest'
import { loanTerms } from '../../../test/payroll'
import { usePayrollServer } from '../../../test/payroll-society'
import { refusalOf } from '../../../test/use-server'

const { setUp } = await usePayrollServer()

test('K1: a missed instalment is charged, carried, and earns no interest on its interest', async () => {
  const { api, openLoan, closeMonth, rowOf, read } = await setUp()
  const loan = await openLoan()
  const seen = []
  for (const month of ['2026-01', '2026-02', '2026-03', '2026-04']) {
    const sheet = await (month === '2026-02' ? closeMonth(month, [loan, '0']) : closeMonth(month))
    const { balance, behind } = await read(loan)
    seen.push([(await rowOf(sheet, loan))?.dueAmount, balance, behind].join(' '))
  }
  expect(seen).toEqual([
    '1120.00 -11000.00 0.00',
    '1110.00 -11110.00 1110.00',
    '2220.00 -9000.00 0.00',
    '1090.00 -8000.00 0.00',
  ])
  expect(await read(loan)).toMatchObject({
    nextDeduction: { month: '2026-05', amount: '1080.00', interest: '80.00' },
    loanProgress: {
      repaid: '4000.00',
      instalmentsLeft: 8,
      endsIn: '2026-12',
      interestSoFar: '430.00',
    },
  })
  const { items } = await api.history.transactions({ params: loan })
  expect(items.slice(0, 2).map((row) => row.category)).toEqual(['payment', 'interest'])
  expect(items.at(-1)).toMatchObject({
    date: '2025-12-20',
    category: 'withdrawal',
    amount: '12000.00',
  })
})

test('K2: the preview, the schedule and the sheets all give the same level instalments', async () => {
  const { api, openLoan, closeMonth, read } = await setUp()
  const terms = {
    ...{ principal: '100000', ratePercent: '10.5', instalments: 24, firstMonth: '2025-01' },
    ...({ openedOn: '2024-12-20', repayment: 'equal_instalments' } as const),
  }
  const loan = await openLoan(terms)
  const schedule = await api.loans.schedule({ params: loan })
  expect(await api.loans.preview({ query: terms })).toEqual(schedule)
  expect(schedule.totalInterest).toBe('11302.53')
  expect(schedule.items[0]).toMatchObject({ due: '4637.60', interest: '875.00' })
  expect(schedule.items[23]).toMatchObject({ month: '2026-12', due: '4637.73', owedAfter: '0.00' })
  for (const { month, due } of schedule.items) expect((await closeMonth(month)).dueAmount).toBe(due)
  expect(await read(loan)).toMatchObject({ balance: '0.00', behind: '0.00', nextDeduction: null })
})

test('K3: a loan takes no more than it owes, and once paid off is not asked for', async () => {
  const { society, openLoan, closeMonth, prepare, rowsOf } = await setUp()
  const loan = await openLoan()
  await closeMonth('2026-01')
  expect(await rowsOf(await prepare('2026-02'))).toHaveLength(1)
  expect((await refusalOf(society.post(loan.id, '2026-02-10', '11000.01'))).status).toBe(422)
  await society.post(loan.id, '2026-02-10', '11000')
  expect(await rowsOf(await prepare('2026-02'))).toEqual([])
})

test('preparing ahead counts the unposted months as posted', async () => {
  const { openLoan, prepare, edit, rowOf } = await setUp()
  const loan = await openLoan()
  await prepare('2026-01')
  await edit(await prepare('2026-02'), loan, { recoveredAmount: '0' })
  const march = await prepare('2026-03')
  expect(march.unpostedBefore).toEqual(['2026-01', '2026-02'])
  expect(await rowOf(march, loan)).toMatchObject({ dueAmount: '2220.00', interest: '110.00' })
})

test('what payroll deducts beyond the debt is blocked until a deposit is picked', async () => {
  const { society, api, openLoan, openThrift, prepare, edit, post, read, paymentIn } = await setUp()
  const [loan, thrift] = [await openLoan(), await openThrift({ firstMonth: '2026-01' })]
  const sheet = await prepare('2026-01')
  await api.recovery.allRecovered({ params: sheet })
  const counter = await society.post(loan.id, '2026-01-20', '11500')
  expect((await post(sheet, '2026-02-05', { dryRun: true })).blocked.items).toMatchObject([
    { needsDeposit: true, message: expect.stringContaining('₹500.00 more than LN-1 owes') },
  ])
  expect((await refusalOf(post(sheet, '2026-02-05'))).status).toBe(422)
  expect((await refusalOf(edit(sheet, loan, { excessAccountId: loan.id }))).fields).toHaveProperty(
    'excessAccountId'
  )

  await edit(sheet, loan, { excessAccountId: thrift.id })
  await post(sheet, '2026-02-05')
  expect(await read(loan)).toMatchObject({ balance: '0.00', behind: '0.00' })
  expect(await read(thrift)).toMatchObject({ balance: '2000.00', behind: '0.00' })
  expect((await paymentIn(loan, '2026-01'))?.excess).toBe('500.00')
  await edit(sheet, loan, { recoveredAmount: '600' })
  expect([(await read(loan)).balance, (await read(thrift)).balance]).toEqual(['-20.00', '1500.00'])

  // Paid off before the posting, it is charged nothing.
  await api.recovery.undo({ params: sheet })
  await api.ledger.edit({ params: counter, body: { amount: '12000', version: 1 } })
  expect((await post(sheet, '2026-02-05')).interestCharged).toBe('0.00')
  expect([(await read(loan)).balance, (await read(thrift)).balance]).toEqual(['0.00', '2100.00'])
})

test("the office may change a row's interest, before and after posting", async () => {
  const { api, openLoan, prepare, edit, post, rowOf, read } = await setUp()
  const loan = await openLoan()
  const sheet = await prepare('2026-01')
  await edit(sheet, loan, { interest: '0' })
  await prepare('2026-01')
  await api.recovery.allRecovered({ params: sheet })
  await post(sheet, '2026-02-05')
  expect(await read(loan)).toMatchObject({ balance: '-11000.00', behind: '0.00' })

  await edit(sheet, loan, { interest: '60' })
  expect((await rowOf(sheet, loan))?.dueAmount).toBe('1060.00')
  const nextDeduction = { interest: '110.60', amount: '1170.60' }
  expect(await read(loan)).toMatchObject({ balance: '-11060.00', behind: '60.00', nextDeduction })
})

test('a loan that the sheet leaves out is named, and can be added', async () => {
  const { api, openLoan, openThrift, upload, post, read } = await setUp()
  const [loan] = [await openLoan(), await openThrift()]
  const sheet = await upload('2026-01', ['1,TD-1,1500,1500'])
  const preview = await post(sheet, '2026-02-05', { dryRun: true })
  expect(preview.loansLeftOut.items).toMatchObject([{ accountNo: 'LN-1', dueAmount: '1120.00' }])
  expect(sheet.loansLeftOut).toEqual(preview.loansLeftOut)
  await api.recovery.post({ params: sheet, body: { date: '2026-02-05', addLoans: true } })
  expect(await read(loan)).toMatchObject({ balance: '-12120.00', behind: '1120.00' })
})

test('a loan from older books starts from what was owed, and its earlier rows are history', async () => {
  const { api, openLoan, uploadAndPost, closeMonth, post, read, paymentIn } = await setUp()
  const old = await uploadAndPost('2025-12', ['1,LN-1,1200,1200'], '2026-01-05')
  const loan = await openLoan({
    openedOn: '2024-03-01',
    balanceDate: '2026-01-06',
    firstMonth: null,
  })
  expect(loan).toMatchObject({ firstMonth: '2026-01', balance: '-12000.00' })
  expect((await api.history.transactions({ params: loan })).items).toMatchObject([
    { category: 'opening', date: '2026-01-06' },
  ])
  expect((await api.recovery.officeGet({ params: old })).waiting).toBe(false)
  expect((await post(old, '2026-01-10')).creditsAdded).toBe(0)
  expect(await paymentIn(loan, '2025-12')).toMatchObject({ status: 'credited', isHistory: true })
  await closeMonth('2026-01')
  expect((await read(loan)).balance).toBe('-11000.00')
})

test('a loan without terms takes an uploaded credit, and is not asked for or charged', async () => {
  const { society, member, uploadAndPost, prepare, rowsOf, read } = await setUp()
  const loan = await society.openAccount(member.id, {
    accountNo: 'LN',
    type: 'loan',
    schemeName: 'Old',
  })
  await society.post(loan.id, '2026-01-02', '-5000')
  await uploadAndPost('2026-01', ['1,LN,900,900'], '2026-02-05')
  expect(await read(loan)).toMatchObject({ balance: '-4100.00', behind: null, loanProgress: null })
  expect(await rowsOf(await prepare('2026-02'))).toEqual([])
})

test('a row saved before its loan was opened is charged when it is posted', async () => {
  const { openLoan, upload, post, read } = await setUp()
  const sheet = await upload('2026-01', ['1,LN-1,1120,1120'])
  const loan = await openLoan()
  expect((await read(loan)).nextDeduction).toMatchObject({ amount: '1110.00', interest: '110.00' })
  await post(sheet, '2026-02-05')
  expect(await read(loan)).toMatchObject({ balance: '-11000.00', behind: '0.00' })
})

test('bad terms get a message at their field, and a corrected principal moves the payout', async () => {
  const { api, openLoan, read } = await setUp()
  const faults = [
    ...[{ principal: '0' }, { principal: null }, { instalments: 0 }, { instalments: null }],
    ...[{ ratePercent: '101' }, { ratePercent: null }, { repayment: null }],
    ...[{ firstMonth: '2025-11' }, { balanceDate: '2025-01-01' }, { monthlyAmount: '5' }],
  ]
  for (const fault of faults) {
    expect(Object.keys((await refusalOf(openLoan(fault))).fields)).toEqual(Object.keys(fault))
  }
  const loan = await openLoan()
  await api.accounts.update({ params: loan, body: { principal: '21000' } })
  expect((await read(loan)).balance).toBe('-21000.00')
  await api.ledger.lock({ body: { through: loanTerms.openedOn } })
  expect((await refusalOf(openLoan({ accountNo: 'LN-2' }))).fields).toHaveProperty('openedOn')
})

test('an application opens one loan, for its own member, once it is approved', async () => {
  const { society, api, openLoan } = await setUp()
  const applicant = await society.addMember({ membershipNo: '2' })
  const params = await applicant.api.applications.create({
    body: { type: 'loan', subject: 'House repair', details: 'For the roof.' },
  })
  const applicationId = params.id
  const lend = (accountNo: string) =>
    society.openAccount(applicant.member.id, { ...loanTerms, accountNo, applicationId })
  expect((await refusalOf(lend('LN-2'))).status).toBe(422)
  await api.applications.decide({ params, body: { status: 'approved' } })
  expect((await refusalOf(openLoan({ applicationId }))).status).toBe(422)

  const { id } = await lend('LN-2')
  expect((await api.applications.get({ params })).loan).toEqual({ id, accountNo: 'LN-2' })
  expect((await refusalOf(lend('LN-3'))).status).toBe(409)
  expect((await api.accounts.search({ query: {} })).items).toHaveLength(1)
})
