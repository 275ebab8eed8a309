import { moneyStyleFor } from '@coop/domain'
import { describe, expect, test } from 'vitest'
import { habits, read } from '../../../test/table-reading'
import { bookOf, withPart } from '../../../test/tables'

const DAY = '2026-03-04'
const HEADINGS = ['accountNo', 'date', 'amount']
const topicsIn = async (...file: Parameters<typeof read>) =>
  (await read(...file)).asked.map(({ topic }) => topic)

/** Rows are parted by spaces, and each gets an account number and a date. */
const fileOf = (headings: string, rows: string) =>
  [`accountNo,date,${headings}`, ...rows.split(' ').map((row) => `A1,${DAY},${row}`)].join('\n')

describe('a comma that may be part of an amount', () => {
  const file = fileOf('amount,reference', '500, 12,500 850,417')
  const readWith = async (...answers: string[]) =>
    (await read(file, { answers })).cells('amount', 'reference').slice(1)

  test('shows both readings, and is asked once for all rows or one by one', async () => {
    expect((await read(file)).asked).toMatchObject([
      {
        rows: [
          { line: 3, message: expect.stringMatching(/12,500 or else 12, with 500/) },
          { line: 4 },
        ],
      },
    ])
    const [apart, joined] = [await readWith('apart'), await readWith('joined')]
    expect(apart).toEqual([
      [1200, '500'],
      [85_000, '417'],
    ])
    expect(joined).toEqual([
      [1_250_000, null],
      [85_041_700, null],
    ])
    expect(await readWith('each', 'joined', 'apart')).toEqual([joined[0], apart[1]])
  })

  test.each([
    ['amount,reference', '12,000'],
    ['amount,reference', 'Rs.12,500/-'],
    ['amount,reference', '12,500.50,'],
    ['amount,reference,description', '1,25,123'],
    ['amount,reference,description', '12,500,CHQ2'],
  ])('%s with %s is asked about', async (headings, rows) => {
    expect(await topicsIn(fileOf(headings, rows))).toEqual(['split_amount'])
  })

  test.each([
    ['amount,reference', '5000,317 50,21 12.00,500 "12,500",700 "12","500"'],
    ['amount,balance', '500,500 250,750'],
  ])('%s with %s has only one reading', async (headings, rows) => {
    expect(await read(fileOf(headings, rows))).toMatchObject({ asked: [], errors: [] })
  })

  test.each(['12,000,rent', '1,25,000.50,x'])(
    '%s is too long, and its error says why',
    async (row) => {
      const { errors } = await read(fileOf('amount,reference', row))
      expect(errors).toEqual([expect.stringMatching(/^2 amount: .* split at its comma/)])
    }
  )

  test('is never joined where there is more than one way', async () => {
    const { errors } = await read(fileOf('amount,reference,description', '125,500,300'), {
      answers: ['joined'],
    })
    expect(errors).toEqual([expect.stringContaining('several ways')])
  })

  test('may be a decimal comma, where the society writes one', async () => {
    const german = { ...habits, moneyStyle: moneyStyleFor('de-DE', 'EUR') }
    const file = fileOf('amount,reference', '120,55')
    expect((await read(file, { habits: german, answers: ['joined'] })).rows[0]?.amount).toBe(12_055)
    expect(await topicsIn(file)).toEqual([])
  })
})

describe('under the table', () => {
  const members = (last: string, ...answers: string[]) =>
    read(`Member No,Name\n0101,One\n0102,Two\n${last}`, { kind: 'members', answers })

  test.each(['Total members,2', 'कुल,2', 'Secretary,President'])(
    '%s is asked about',
    async (last) => {
      expect(await members(last)).toMatchObject({
        rows: { length: 2 },
        asked: [{ topic: 'last_row' }],
      })
      expect((await members(last, 'total')).rows).toHaveLength(2)
      expect((await members(last, 'row')).rows).toHaveLength(3)
    }
  )

  test('a note needs a yes, and a half-done row is an error', async () => {
    expect((await members('Printed on 4/3/2026')).asked).toMatchObject([{ topic: 'under_table' }])
    expect((await members('0103,')).errors).toEqual(["4 fullName: This cell can't be empty"])
    const { errors } = await read(`${fileOf('amount,description', '5,')}\n,${DAY},5,Total dues`)
    expect(errors).toEqual(["3 accountNo: This cell can't be empty"])
  })

  test('a total is compared with the rows, whatever it is called', async () => {
    const ending = (last: string) => read(`${fileOf('debit,credit', ',900.00 100.00,')}\n${last}`)
    for (const last of ['Total,,100.00,900.00', 'Page total,,100.00,900.00', ',,100.00,900.00']) {
      expect(await ending(last)).toMatchObject({ rows: { length: 2 }, asked: [], errors: [] })
      expect((await ending(last)).notes).toContain('The totals on line 4 agree with the rows.')
    }
    const [question] = (await ending('Total,,100.00,9900.00')).asked
    expect(question?.message).toMatch(/credit is 9,900.00, .* add up to 900.00.* line 4/)
    expect((await ending(',,100.00,9900.00')).errors).toHaveLength(2)
  })
})

test('a column of figures is left unread only if the office says so', async () => {
  const file = `Sr,accountNo,date,amount,Town,Interest\n1,A1,${DAY},5,Pune,70\n2,A1,${DAY},5,Goa,\n3`
  expect((await read(file)).asked).toMatchObject([{ message: expect.stringContaining('Interest') }])
  expect(await read(file, { mapping: { columns: { F: 'skip' } } })).toMatchObject({
    asked: [],
    notes: [expect.stringContaining('Sr, Town, Interest'), expect.stringContaining('1 line')],
  })
  const unheaded = bookOf({ Book: [HEADINGS, ['A1', DAY, 5, null, 70]] })
  expect(await topicsIn(unheaded)).toEqual(['unread_column'])
})

test('a known heading does not hide figures that this file has no use for', async () => {
  const file = 'Member No,Name,Opened,Total\n1,Asha,long ago,500.00'
  expect(await read(file, { kind: 'members' })).toMatchObject({
    errors: [],
    asked: [{ topic: 'unread_column', message: expect.stringContaining('Total') }],
  })
})

test('hidden rows count only if the office says so', async () => {
  const tabs = { Book: [HEADINGS, ['A1', DAY, 9], ['A1', DAY, 5000]] }
  const file = bookOf(tabs, 'xlsx', { '!rows': [{}, {}, { hidden: true }] })
  expect((await read(file)).asked).toMatchObject([{ topic: 'hidden_rows', rows: [{ line: 3 }] }])
  expect((await read(file, { answers: ['skip'] })).rows).toHaveLength(1)
  expect((await read(file, { answers: ['read'] })).rows).toHaveLength(2)

  const ods = withPart(bookOf(tabs, 'ods'), 'content.xml', (xml) =>
    xml.replace('<table:table-row', '$& table:visibility="filter"')
  )
  expect(await topicsIn(ods)).toEqual(['hidden_rows'])
})

test('several tabs are offered, all together or each alone', async () => {
  const Feb = [HEADINGS, ['A1', DAY, 9]]
  const file = bookOf({ Feb, Notes: [['Checked']], Mar: [['March'], HEADINGS, ['A1', DAY, 7]] })
  const amounts = async (options: Parameters<typeof read>[1]) =>
    (await read(file, options)).cells('amount').flat()
  expect(await topicsIn(file)).toEqual(['tabs'])
  expect(await amounts({ answers: ['all'] })).toEqual([900, 700])
  expect(await amounts({ answers: ['2'] })).toEqual([700])
  expect(await amounts({ mapping: { tabs: ['Mar'] } })).toEqual([700])
  const unlike = bookOf({
    Feb,
    Mar: [
      ['date', 'accountNo', 'amount'],
      [DAY, 'A1', 7],
    ],
  })
  await expect(read(unlike, { answers: ['all'] })).rejects.toThrow('different headings')
})

test('names that were saved as question marks are asked about', async () => {
  expect(await topicsIn('Member No,Name\n1,???? ???', { kind: 'members' })).toEqual([
    'lost_letters',
  ])
  expect(await topicsIn(fileOf('amount,description', '5,Paid?'))).toEqual([])
})

test('a mapping reads a file with other headings, or with none', async () => {
  const columns = { A: 'date', B: 'accountNo', C: 'amount' }
  const row = `${DAY};A1;5,50`
  for (const [file, headingRow] of [
    [`Buch\nTag;Konto;Betrag\n${row}`, 2],
    [row, 0],
  ] as const) {
    const { cells } = await read(file, { mapping: { columns, headingRow } })
    expect(cells('accountNo', 'date', 'amount')).toEqual([['A1', DAY, 550]])
  }
  const twice = read(fileOf('amount,Sum', '5,6'), { mapping: { columns: { D: 'amount' } } })
  expect(await twice).toMatchObject({
    rows: [{ amount: 600 }],
    asked: [{ topic: 'unread_column' }],
  })
  await expect(read(row, { mapping: { columns: { A: 'colour' } } })).rejects.toThrow('Column A')
})
