import { expect, test } from 'vitest'
import { useOffices } from '../../../test/imports'
import { read } from '../../../test/table-reading'
import { bookOf, withPart } from '../../../test/tables'
import { fileForm } from '../../../test/uploads'

// Files that could pass for clean ones, and save other amounts than they mean.

const { office, officeWithAccount } = await useOffices()

const ACCOUNT = ['Member No', 'A/c No', 'Scheme', 'Type', 'Opened On']
const accountOf = (no: number, type = 'extra') => ['42', `E${no}`, 'Festival', type, '1/4/2025']
const accountsWith = (headings: string, rests: string[], type?: string) =>
  [`${ACCOUNT},${headings}`, ...rests.map((rest, at) => `${accountOf(at, type)},${rest}`)].join(
    '\n'
  )
const readAccounts = (file: string | Buffer, ...answers: string[]) =>
  read(file, { kind: 'accounts', answers })
const topicsOf = ({ asked }: { asked: { topic: string }[] }) => asked.map(({ topic }) => topic)

test.each([
  ['mostly words', accountsWith('Held', ['NA', 'NA', '5000'])],
  ['zero for a long way', accountsWith('Held', [...Array<string>(1500).fill('0'), '5000'])],
  ['not rounded', accountsWith('Held', ['5000.4567'])],
  [
    'a formula that is not rounded',
    bookOf({
      Accounts: [
        [...ACCOUNT, 'Held'],
        [...accountOf(1), 5000.4567],
      ],
    }),
  ],
])('a column of money is asked about though it is %s', async (_, file) => {
  expect(topicsOf(await readAccounts(file))).toEqual(['unread_column'])
})

test("a note in a money column's heading is asked about, unless it is only the currency", async () => {
  const askedFor = async (note: string) =>
    topicsOf(await readAccounts(accountsWith(`Opening Balance (${note})`, ['125'])))
  for (const note of ["in '000", 'Rs. in lakhs', '000']) {
    expect(await askedFor(note), note).toEqual(['unread_column'])
  }
  for (const note of ['₹', 'in Rs.', 'INR']) expect(await askedFor(note), note).toEqual([])
})

test('serial numbers, dates and addresses are no column of money', async () => {
  const rests = ['01,1.4.2020,12 Main Road', '02,2.4.2020,"4, Hill Street"']
  expect((await readAccounts(accountsWith('Sl,Born,Address', rests))).asked).toEqual([])
})

test('Dr counts under any heading, and in the heading itself', async () => {
  for (const heading of ['D/C', 'Nature']) {
    const file = accountsWith(`Opening Balance,${heading}`, ['5000,Dr', '70,Cr'])
    expect(topicsOf(await readAccounts(file))).toEqual(['unread_column'])
    expect((await readAccounts(file, 'side')).cells('side')).toEqual([['debit'], ['credit']])
  }
  const headed = await readAccounts(accountsWith('Balance (Dr)', ['5000', '7 Cr', '8 Dr', '0']))
  expect(headed.cells('openingBalance').flat()).toEqual([-500_000, 700, -800, 0])
})

test('an amount that is marked Cr is never saved as a debit or a debt', async () => {
  const loan = { schemeName: 'Loan', type: 'loan' } as const
  const mapping = { columns: { C: loan }, balanceDate: '2026-03-31' }
  for (const { errors } of [
    await read('accountNo,date,kind,amount\nA1,1/1/2026,debit,100 Cr'),
    await readAccounts(accountsWith('Balance,Dr/Cr', ['500 Cr,Dr'])),
    await readAccounts(accountsWith('Balance', ['500 Cr'], 'loan')),
    await read('M.No,Name,Loan\n1,Asha Rao,500 Cr', { kind: 'members', mapping }),
  ]) {
    expect(errors).toEqual([expect.stringContaining('is marked Cr')])
  }
})

test('an .ods cell is read as it shows, whatever its sign or its zeros', async () => {
  const rows = [
    ['accountNo', 'date', 'amount'],
    [42, '2026-03-04', -900],
    ['A1', '2026-03-04', 100],
  ]
  const file = withPart(bookOf({ Ledger: rows }, 'ods'), 'content.xml', (xml) =>
    xml.replace('>-900<', '>900.00 Cr<').replace('>100<', '>100.00 Dr<').replace('>42<', '>0042<')
  )
  expect((await read(file)).cells('accountNo', 'amount')).toEqual([
    ['0042', 90_000],
    ['A1', -10_000],
  ])
})

test('a comma is asked about in a row that leaves its running balance empty', async () => {
  const file = 'accountNo,date,amount,reference,balance\nA1,1/1/2026,12,500,'
  expect(topicsOf(await read(file))).toEqual(['split_amount'])
})

test('totals within the table are asked about, left out and compared', async () => {
  const mapping = {
    columns: { C: { schemeName: 'Thrift', type: 'deposit' } },
    balanceDate: '2026-03-31',
  } as const
  const register = (second: number) =>
    'M.No;Name;Thrift\n1;Asha Rao;10\n2;Imran Khan;20\nTotal members;2;30\n' +
    `3;Zoë Rao;5\n;Sub total;${second}\n4;Ravi Nair;7\n;Grand total;42`
  const readWith = (second: number, ...answers: string[]) =>
    read(register(second), { kind: 'members', mapping, answers })
  expect((await readWith(5)).asked).toMatchObject([
    { topic: 'subtotals', rows: [{ line: 4 }, { line: 6 }] },
  ])
  const table = await readWith(5, 'total')
  expect(table.cells('membershipNo').flat()).toEqual(['1', '2', '3', '4'])
  expect(table).toMatchObject({ asked: [], errors: [] })
  expect(table.notes.at(-1)).toMatch(/^The totals on lines 4, 6\D+8 agree/)
  expect((await readWith(6, 'total')).asked).toMatchObject([
    { topic: 'total_differs', rows: [{ line: 6 }] },
  ])
})

test('a remembered choice that goes against the headings is asked about', async () => {
  const { send } = await officeWithAccount()
  const file = (day: number) => `Account,Date,Debit,Credit\nTD-0073,${day}/1/2026,50.00,`
  const mapping = JSON.stringify({ columns: { C: 'credit', D: 'debit' } })
  expect((await send('transactions', file(2), { mapping })).credits).toBe('50.00')
  expect(await send('transactions', file(3), { dryRun: true })).toMatchObject({
    credits: '50.00',
    questions: [{ message: expect.stringContaining('"Debit" is read as Credit') }],
  })
})

test('figures under no heading are asked about in every file', async () => {
  const { send } = await office()
  await send(
    'members',
    bookOf({
      A: [
        ['M.No', 'Name'],
        [1, 'Asha Rao', 41],
      ],
    }),
    { confirm: true }
  )
  const next = bookOf({
    A: [
      ['M.No', 'Name'],
      [2, 'Imran Khan', 5000],
    ],
  })
  expect((await send('members', next, { dryRun: true })).questions).toHaveLength(1)
})

test("a register is not taken for payroll's file, or for another scheme's register", async () => {
  const { send, api } = await office()
  const register = 'M.No,Name,Fund\n1,Asha Rao,5000'
  const as = (schemeName: string) =>
    JSON.stringify({ columns: { C: { schemeName, type: 'deposit' } }, balanceDate: '2026-03-31' })
  await send('members', register, { mapping: as('Fund') })
  const query = { month: '2026-04', dryRun: true }
  const sheet = await api.recovery.upload({ form: fileForm('list.csv', register), query })
  expect(sheet.questions.map(({ topic }) => topic)).toEqual(['other_kind'])
  const other = await send('members', register, { mapping: as('Welfare'), confirm: true })
  expect(other.schemes).toMatchObject([{ name: 'Welfare', balance: '5000.00' }])
})
