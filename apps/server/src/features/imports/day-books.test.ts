import { expect, test } from 'vitest'
import { ACCOUNTS, MOVES, useOffices } from '../../../test/imports'
import { bookOf } from '../../../test/tables'
import { fileForm } from '../../../test/uploads'
import { refusalOf } from '../../../test/use-server'

const { officeWithAccount } = await useOffices()

/** Rows of TD-0073, one a day from 2 March. */
const fileOf = (headings: string, ...rows: string[]) =>
  [`A/c No.,Date,${headings}`, ...rows.map((row, at) => `TD-0073,${at + 2}/3/26,${row}`)].join('\n')

test.each([
  ['amount', ['900.00', '-100.00'], []],
  ['amount', ['900.00 Cr', '100.00 Dr'], []],
  ['Receipts,Payments', ['900.00,', ',100.00'], []],
  ['debit,credit', [',900.00', ',0.00', '100.00,'], []],
  ['credit,debit,balance', ['900.00,,1000.00', ',-100.00,900.00'], ['yes']],
])('%s with %j is 900 in and 100 out', async (headings, rows, answers) => {
  const { answering, balancesOf } = await officeWithAccount()
  await answering('transactions', fileOf(headings, ...rows), ...answers)
  expect(await balancesOf('TD-0073')).toEqual([100, 1000, 900])
})

test('signs that leave the direction in doubt are never guessed at', async () => {
  const { send, errorsOf } = await officeWithAccount()
  const { questions } = await refusalOf(send('transactions', fileOf('amount', '900', '100')))
  expect(questions).toMatchObject([{ topic: 'all_credits' }])
  expect(await errorsOf('transactions', fileOf('debit,credit', '5,', '-5,'))).toEqual([
    expect.stringMatching(/^3 debit: .*minus sign/),
  ])
  expect(await errorsOf('transactions', fileOf('debit,credit', '0,'))).toHaveLength(1)
})

test("a running balance is followed from the account's own, or through a day book", async () => {
  const { send } = await officeWithAccount()
  await send('accounts', `${ACCOUNTS}0074,B1,Thrift,deposit,1/1/2020,,`)
  const check = (file: string) => send('transactions', file, { dryRun: true })
  const asked = async (...rows: string[]) =>
    (await check(fileOf('debit,credit,balance', ...rows))).questions[0]?.message
  expect(await asked(',900.00,1000.00', '100.00,,1300.00')).toMatch(/line 3 .* 1,300.00.* 900.00/)
  expect(await asked(',900.00,900.00')).toMatch(/line 2 .* 900.00.* 1,000.00/)
  const dayBook = `${fileOf('amount,balance', '900.00,5900.00', '-50,5850')}\nB1,4/3/26,7,5857`
  expect(await check(dayBook)).toMatchObject({
    questions: [],
    notes: [expect.stringContaining('agrees')],
  })
})

test('a category is read from its column, and never guessed', async () => {
  const { answering, historyOf } = await officeWithAccount()
  const rows = ['7,Interest,', '-2,FEE,', '5,Paid in,', '9,,Dividend', '3,Salary,']
  await answering('transactions', fileOf('amount,Category,Particulars', ...rows), 'yes')
  const categories = (await historyOf('TD-0073')).map(({ category }) => category)
  expect(categories).toEqual(['opening', 'interest', 'fee', 'payment', 'payment', 'payment'])
})

test('a file that overlaps an earlier import can bring only its new rows', async () => {
  const { send, answering, balancesOf } = await officeWithAccount()
  await send('transactions', fileOf('amount', '50', '-140'))
  const longer = await answering('transactions', fileOf('amount', '50', '-140', '7'), 'new')
  expect(longer).toMatchObject({ rowCount: 1, matches: 2, credits: '7.00', debits: '0.00' })
  expect(await balancesOf('TD-0073')).toEqual([100, 150, 10, 17])
})

test("a day book does not credit a posted sheet's money again", async () => {
  const { api, answering, balancesOf } = await officeWithAccount()
  const form = fileForm('sheet.csv', 'membershipNo,accountNo,due,recovered\n0073,TD-0073,500,500')
  const { id } = await api.recovery.upload({ form, query: { month: '2026-02' } })
  await api.recovery.post({ params: { id }, body: { date: '2026-02-28' } })
  const credits = ['3/3/26', '4/3/26', '3/4/26'].map((day) => `TD-0073,${day},credit,500,`)
  expect(await answering('transactions', MOVES + credits.join('\n'), 'new')).toMatchObject({
    warning: expect.stringMatching(/\(line 2\): a recovery sheet/),
  })
  expect(await balancesOf('TD-0073')).toEqual([100, 600, 1100, 1600])
})

test('a choice comes before the errors that it may clear, and errors name their tab', async () => {
  const { send, answering } = await officeWithAccount()
  const split = fileOf('amount,reference', '12,500', '-5000,')
  expect((await refusalOf(send('transactions', split, { confirm: true }))).status).toBe(409)
  expect((await answering('transactions', split, 'joined')).credits).toBe('12500.00')

  const tab = (no: string) => [
    ['accountNo', 'date', 'amount'],
    [no, '5/3/26', -1],
  ]
  const book = bookOf({ Feb: tab('TD-0073'), Mar: tab('X9') })
  expect((await refusalOf(answering('transactions', book, 'all'))).rows).toEqual([
    { line: 2, column: 'accountNo', message: 'Mar: No account has the number X9.' },
  ])
})
