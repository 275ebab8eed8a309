import { expect, test } from 'vitest'
import { usePayrollServer } from '../../../test/payroll-society'
import { fileForm } from '../../../test/uploads'
import { refusalOf } from '../../../test/use-server'

const { setUp, download } = await usePayrollServer()

/** January is prepared: Asha owes 1,120 on each of two loans and 1,500 of thrift, and Ben 800. */
async function prepared() {
  const office = await setUp()
  const { society, api, openThrift, openLoan, prepare, rowsOf } = office
  await openThrift({ accountNo: 'A-1', firstMonth: '2026-01' })
  for (const accountNo of ['LN-10', 'LN-9']) await openLoan({ accountNo })
  const ben = await society.addPendingMember({ membershipNo: '2', fullName: 'Ben Paul' })
  await society.openAccount(ben.id, { accountNo: 'A-2', monthlyAmount: '800' })
  const sheet = await prepare('2026-01')
  const answer = (lines: string[], query = {}) =>
    api.recovery.upload({
      form: fileForm('answer.csv', lines.join('\n')),
      query: { month: '2026-01', replace: true, ...query },
    })
  const recovered = async () =>
    (await rowsOf(sheet)).map((row) => `${row.accountNo} ${row.recoveredAmount}`)
  return { ...office, sheet, answer, recovered }
}

test("payroll's own list reads back as everything recovered", async () => {
  const { api, sheet, answer, rowsOf } = await prepared()
  const before = await rowsOf(sheet)
  const outcome = await answer(await download(await api.recovery.payrollLink({ params: sheet })))
  expect(outcome).toMatchObject({
    unansweredRows: 0,
    outstanding: '0.00',
    differences: { count: 0 },
  })
  expect(await rowsOf(sheet)).toMatchObject(before.map(({ id, interest }) => ({ id, interest })))
})

test('a short total goes to loans and then to savings, each by account number', async () => {
  const { answer, recovered } = await prepared()
  await answer(['Membership No,Total', '1,1500', '2,800'])
  expect(await recovered()).toEqual(['A-1 0.00', 'LN-9 1120.00', 'LN-10 380.00', 'A-2 800.00'])
  const refusal = await refusalOf(answer(['Membership No,Total', '1,3740.01', '2,-1', '2,5']))
  expect(refusal.rows.map(({ line, message }) => `${line} ${message}`)).toEqual([
    expect.stringMatching(/^2 This is more than the ₹3,740.00 that is due/),
    "3 The amount recovered can't be negative",
    '4 A-2 is also on line 3',
  ])
})

test('a wide file shares a scheme among its accounts, and what it omits is asked about', async () => {
  const { answer, recovered } = await prepared()
  const heading = 'Membership No,Surety Loan,Thrift Deposit'
  const refusal = await refusalOf(answer([heading, '1,2000,1600']))
  expect(refusal.questions).toMatchObject([
    { topic: 'not_in_file', rows: [{ message: 'Ben Paul, A-2' }] },
  ])
  await answer([heading, '1,2000,1600'], { confirm: true })
  expect(await recovered()).toEqual(['A-1 1600.00', 'LN-9 1120.00', 'LN-10 880.00', 'A-2 0.00'])
  expect((await refusalOf(answer([heading, '2,5.00,800.00']))).rows).toMatchObject([
    { column: 'Surety Loan', message: 'Ben Paul has no active account in this scheme' },
  ])
})

test("a long file's own arrears are taken as given", async () => {
  const { answer, rowsOf, sheet } = await prepared()
  const heading = 'membershipNo,accountNo,due,recovered,arrears'
  const refusal = await refusalOf(answer([heading, '2,A-2,900.00,900.00,901.00']))
  expect(refusal.rows).toMatchObject([{ column: 'arrears' }])
  await answer([heading, '2,A-2,900.00,900.00,100.00'])
  expect(await rowsOf(sheet)).toMatchObject([{ dueAmount: '900.00', arrears: '100.00' }])
})
