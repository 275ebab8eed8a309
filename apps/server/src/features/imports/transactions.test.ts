import iconv from 'iconv-lite'
import { expect, test } from 'vitest'
import { ACCOUNTS, MEMBERS, MOVES, useOffices } from '../../../test/imports'
import { workbookOf } from '../../../test/tables'
import { refusalOf } from '../../../test/use-server'

const { office, officeWithAccount } = await useOffices()

test("rows of one day keep the file's order, and newest first is read upwards", async () => {
  const { send, balancesOf } = await officeWithAccount()
  const day = ['credit,400', 'debit,450', 'Cr,300', 'DR,325']
  await send('transactions', MOVES + day.map((row) => `TD-0073,5/3/2026,${row}`).join('\n'))
  const bank =
    'Transaction Date,Transaction Type,Account Number,Debit Amount,Credit Amount,Balance\n' +
    '07/03/2026,BP,td-0073,90,,5\n07/03/2026,BGC,td-0073,,60,95\n06/03/2026,BGC,td-0073,0,10,35'
  expect((await send('transactions', bank)).notes).toEqual([
    'These columns are not read: Transaction Type.',
    expect.stringContaining('bottom up'),
    'The running balance agrees with the rows.',
  ])
  expect(await balancesOf('TD-0073')).toEqual([100, 500, 50, 350, 25, 35, 95, 5])
})

test('identical rows both post, but the same file is taken once, in any form', async () => {
  const { send, balancesOf } = await officeWithAccount()
  const file = MOVES + 'TD-0073,2026-03-05,credit,250,Café dues\n'.repeat(2)
  const preview = await send('transactions', file, { dryRun: true })
  expect(preview.notes).toEqual([expect.stringContaining('identical to an earlier one (line 3)')])
  const both = await Promise.allSettled([send('transactions', file), send('transactions', file)])
  expect(both.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])

  const row = ['TD-0073', new Date('2026-03-05'), 'Cr', 250, 'Café dues']
  const utf16 = iconv.encode(file.replaceAll(',', '\t'), 'utf16le', { addBOM: true })
  for (const again of [file, utf16, workbookOf([MOVES.trim().split(','), row, row])]) {
    const refusal = await refusalOf(send('transactions', again, { confirm: true }))
    expect([refusal.status, refusal.code]).toEqual([409, 'already_imported'])
  }
  expect(await balancesOf('TD-0073')).toEqual([100, 350, 600])
})

test('rows that match transactions already there need a confirmation', async () => {
  const { send, post, accountOf, balancesOf } = await officeWithAccount()
  await post((await accountOf('TD-0073')).id, '2026-03-05', '250')
  const file =
    MOVES + 'TD-0073,5/3/26,credit,250,a\nTD-0073,5/3/26,credit,250,b\nTD-0073,4/3/26,debit,1,'
  expect(await send('transactions', file, { dryRun: true })).toMatchObject({
    matches: 1,
    warning: expect.stringContaining('(line 2)'),
    from: '2026-03-04',
  })
  expect((await refusalOf(send('transactions', file))).status).toBe(409)
  expect(await balancesOf('TD-0073')).toEqual([100, 350])
  await send('transactions', file, { confirm: true })
  expect(await balancesOf('TD-0073')).toEqual([100, 99, 349, 599, 849])
})

test("the ledger's refusals come by line, and an unread row causes no false one", async () => {
  const { errorsOf, balancesOf } = await officeWithAccount()
  const overdraft = 'TD-0073,2/3/26,debit,150,'
  expect(await errorsOf('transactions', `${MOVES}X,1/3/26,credit,,\n${overdraft}`)).toEqual([
    '2 amount: The row needs an amount of more than zero',
    '2 accountNo: No account has the number X.',
    '3 amount: This would take TD-0073 below zero on 2 Mar 2026, to −₹50.00',
  ])
  expect(await errorsOf('transactions', `${MOVES}TD73,1/3/26,credit,90,\n${overdraft}`)).toEqual([
    '2 accountNo: No account has the number TD73. Did you mean TD-0073?',
  ])
  const early = 'TD-0073,31/12/25,credit,5,\nTD-0073,1/3/26,credit,-5,'
  expect(await errorsOf('transactions', MOVES + early)).toEqual([
    expect.stringMatching(/^2 date: The opening balance/),
    expect.stringMatching(/^3 amount: .*minus sign/),
  ])
  expect(await balancesOf('TD-0073')).toEqual([100])
})

test("amounts follow the society's marks, and text stays text", async () => {
  const { send, historyOf } = await officeWithAccount({ locale: 'de-DE', currency: 'EUR' })
  await send('transactions', `${MOVES}TD-0073,4.3.2026,credit,2.500,=1+1 <b>x</b>`)
  expect((await historyOf('TD-0073'))[1]).toMatchObject({
    amount: '2500.00',
    description: '=1+1 <b>x</b>',
  })
})

test('a file of several slices is refused whole, with the lines at fault in each', async () => {
  const { send, errorsOf, balancesOf } = await office()
  await send('members', MEMBERS)
  await send(
    'accounts',
    ACCOUNTS + [...'ABC'].map((no) => `0073,${no},T,deposit,1/1/2020,,`).join('\n')
  )
  const filler = Array.from({ length: 8000 }, (_, at) => `${'AB'[at % 2]},2/1/2020,credit,1,`)
  const fileWith = (...last: string[]) => MOVES + [...filler, ...last].join('\n')
  const faulty = fileWith('C,3/1/2020,debit,1,', 'B,3/1/2020,debit,4001,')
  expect(await errorsOf('transactions', faulty)).toEqual([
    expect.stringMatching(/^8002 amount: This would take C below zero/),
    expect.stringMatching(/^8003 amount: This would take B below zero/),
  ])
  expect(await balancesOf('A')).toEqual([])

  await send('transactions', fileWith('C,3/1/2020,credit,7,', 'A,3/1/2020,debit,3999,'))
  const last = await Promise.all([...'ABC'].map(async (no) => (await balancesOf(no)).at(-1)))
  expect(last).toEqual([1, 4000, 7])
})
