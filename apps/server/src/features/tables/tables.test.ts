import { buffer } from 'node:stream/consumers'
import { limits, mimeTypes } from '@coop/contracts'
import { addDays, moneyStyleFor, toDecimal } from '@coop/domain'
import fc from 'fast-check'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import iconv from 'iconv-lite'
import { describe, expect, test } from 'vitest'
import { habits, layout, read } from '../../../test/table-reading'
import { claimingSize, paddedCell, workbookOf } from '../../../test/tables'
import { csvStream } from '../../platform/csv'
import { Refusal } from '../../platform/refusal'

const seeded = { seed: 20260304, numRuns: 200 }
const amountsIn = (...cells: string[]) =>
  read(['accountNo,amount', ...cells.map((cell) => `A,"${cell}"`)].join('\n'))

describe('one sheet, however it is saved', () => {
  const rows = [
    ['Account No.', 'AMOUNT (Rs)', 'Remarks', 'Date'],
    ['0073', '12000', 'Zoë Müller’s café bill', '04/03/2026'],
    ['TD-9', '80.5', 'José, René and Françoise', '4-Mar-26'],
  ]
  const text = (separator: string, end = '\r\n') =>
    rows.map((row) => row.map((cell) => `"${cell}"`).join(separator)).join(end)
  const [header = [], first = [], second = []] = rows
  const day = new Date('2026-03-04')

  test.each<[string, string | Buffer]>([
    ['UTF-8', text(',')],
    ['with a byte-order mark', `\ufeff${text(',')}`],
    ['UTF-16 with tabs', iconv.encode(text('\t'), 'utf16le', { addBOM: true })],
    ['Windows-1252', iconv.encode(text(';'), 'windows-1252')],
    ['old Mac line ends', text('|', '\r')],
    ['ending in Ctrl-Z', `${text(',')}\x1a`],
    ['with Ctrl-Z on a line of its own', `${text(',')}\r\n\x1a`],
    [
      'signed under its total',
      `${text(',')}\nTotal,12080.5\n\nPrepared by: A. Rao\nSecretary,,President`,
    ],
    ['under a title', `Ledger, March, 2026\n\n${text(';', '\n;;;\n')}\nTotal;;12080.5`],
    [
      'as a workbook',
      workbookOf(
        [['Read me']],
        [
          ['Ledger'],
          header,
          [paddedCell(73), 12000, first[2] ?? '', day],
          [],
          ['TD-9', 80.5, second[2] ?? '', day],
        ]
      ),
    ],
  ])('%s', async (name, file) => {
    const { values, errors } = await read(file)
    expect(errors).toEqual([])
    expect(values).toEqual([
      ['0073', 1_200_000, first[2], '2026-03-04'],
      ['TD-9', 8050, second[2], '2026-03-04'],
    ])
  })
})

test.each(['utf8', 'windows-1252'])(
  'a lone accent far down a file in %s is kept',
  async (encoding) => {
    const file = `accountNo,amount,note\n${'A,5,a plain English note\n'.repeat(20_000)}A,5,Zoë\n`
    expect((await read(iconv.encode(file, encoding))).values.at(-1)?.[2]).toBe('Zoë')
  }
)

test('a file has one decimal mark', async () => {
  expect((await amountsIn('12,000', '1,25,000.50', 'Rs. 750', ' 80.5 ', '12,50')).errors).toEqual([
    '6 amount: "12,50" disagrees with other amounts, which use a decimal point',
  ])
  const commas = await amountsIn('12,50', '1.234,5', '7')
  expect(commas.values.map((row) => row[1])).toEqual([1250, 123_450, 700])
})

test('every fault is listed at once, by the line that a spreadsheet shows', async () => {
  const file =
    'accountNo,amount,note,date\n\nA,2.500,"two\nlines",31/04/2026\n,5\nA,5,a,b,c\nA,5,"open'
  expect((await read(file)).errors.sort()).toEqual([
    expect.stringMatching(/^3 amount: .*thousands/),
    expect.stringMatching(/^3 date: .*not a real date/),
    "4 accountNo: This cell can't be empty",
    expect.stringMatching(/^5 null: This row has 5 cells/),
    expect.stringMatching(/^6 null: A quotation mark/),
  ])
})

test('a space before a quotation mark, and a note under the table, are named', async () => {
  const file = 'accountNo,amount,note\nA, "1,500",\nB,5, "rent"\nC, 7, x\nPrinted on 4/3/2026'
  expect((await read(file)).errors).toEqual([
    expect.stringMatching(/^2 null: A space .* Remove the space/),
    expect.stringMatching(/^3 null: A space/),
    expect.stringMatching(/^5 null: .* a note or a signature .* Delete it/),
  ])
  const { errors } = await read(`accountNo,amount,note\nA,5,\n,5,\n,,${'आ'.repeat(300_000)}1`)
  expect(errors).toContain("4 amount: This cell can't be empty")
})

test('a row is not mistaken for a signature, nor a quoted cell for a stray quotation mark', async () => {
  for (const row of ['Treasurer,Rs. 500,', 'SIGNED-01,500/-,', 'B,500," ""Shanti"", 4th Road"']) {
    const { values, errors } = await read(
      `accountNo,amount,note\nA,5,\n${row}\nSecretary,,Chairman`
    )
    expect([values.map(([, amount]) => amount), errors]).toEqual([[500, 50000], []])
  }
  const people = { columns: { accountNo: { type: 'number' }, note: { type: 'text' } } } as const
  const file = 'accountNo,note,contact\nMANAGER,Asha,a@example.org\nSecretary,President,'
  expect((await read(file, people)).values).toEqual([['MANAGER', 'Asha']])
  expect(
    (await read('accountNo,note,contact\nMANAGER,Asha,+91 98400', people)).values
  ).toHaveLength(1)
})

test('a failed formula is not taken for an empty cell', async () => {
  const rows = [
    ['accountNo', 'amount', 'date'],
    ['A', 5, { xml: ' t="e"><f>X1</f><v>#N/A</v>' }],
  ]
  expect((await read(workbookOf(rows))).errors).toEqual([expect.stringMatching(/^2 date: .*#N\/A/)])
})

test('a workbook cell is read as its author saw it', async () => {
  const { values, errors } = await read(
    workbookOf([
      ['accountNo', 'amount', 'note'],
      [{ xml: ' s="2"><f>A1+1</f><v>74</v>' }, 5, { xml: ' t="str"><f>""</f><v></v>' }],
      [{ xml: ' s="2"><v>75.0</v>' }, 5],
      [{ xml: ' s="3"><v>726</v>' }, 5],
      [{ xml: ' s="3"><v>12326</v>' }, { xml: ' s="4"><v>500</v>' }],
      ['A', 5, { xml: '><f>X1</f><v></v>' }],
    ])
  )
  expect(values.map(([number]) => number)).toEqual(['0074', '0075', 'TD-07/26', 'TD-123/26', 'A'])
  expect(errors).toEqual([
    '5 amount: "500 Dr" is not an amount',
    expect.stringMatching(/^6 note: This formula has no result/),
  ])
})

test.each(['1', 'true'])(
  'a workbook with date1904="%s" counts its days from 1904',
  async (flag) => {
    const day = { xml: ' s="1"><v>44623</v>' }
    const parts = unzipSync(
      workbookOf([
        ['accountNo', 'amount', 'date'],
        ['A', 5, day],
      ])
    )
    const book = strFromU8(parts['xl/workbook.xml']!)
    parts['xl/workbook.xml'] = strToU8(
      book.replace('<sheets>', `<workbookPr date1904="${flag}"/>$&`)
    )
    expect((await read(Buffer.from(zipSync(parts)))).values[0]?.[3]).toBe('2026-03-04')
  }
)

test("a heading's own order of day and month is not passed over", async () => {
  const file = 'accountNo,amount,Date (MM/DD/YYYY)\nA,5,04/01/2026\nA,5,2026-04-01'
  expect((await read(file)).errors).toEqual([expect.stringMatching(/^2 date: .*different days/)])
})

test('spare serial numbers and a total are left out, and the preview says so', async () => {
  const file = 'Sr,A/c No,Amount in Rs.\n1,A,5\n2,B,Nil\n3,,\n4,,\n,Total,5'
  const { values, notes } = await read(file)
  expect(values.map((row) => row.slice(0, 2))).toEqual([
    ['A', 500],
    ['B', 0],
  ])
  expect(notes.join(' ')).toMatch(/Left out: 2 lines .* Line 6 is a total/)
})

test('numbers keep the zeros that their format shows, all the way down a long sheet', async () => {
  const rows = Array.from({ length: 3000 }, (_, no) => [paddedCell(no), no])
  const { values } = await read(workbookOf([['accountNo', 'amount'], ...rows]))
  expect(values.map(([no]) => no)).toEqual(rows.map((_, no) => String(no).padStart(4, '0')))
})

describe('a file that is refused whole', () => {
  const sheet = [
    ['accountNo', 'amount'],
    ['A', 5],
  ]
  const rowsOf = (count: number) => `accountNo,amount\n${'A,5\n'.repeat(count)}`

  test.each<[string, string | Buffer, string]>([
    ['empty', '', 'no headings'],
    ['without rows', rowsOf(0), 'no rows'],
    ['with other headings', 'account,sum\nA,5', 'The file has: account, sum'],
    ['with a heading twice', 'accountNo,amount,Amount\nA,5,6', 'not as expected'],
    [
      'an old .xls',
      Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'),
      '(.xls), or has a password. Save it as .xlsx',
    ],
    [
      'an .ods',
      Buffer.from(zipSync({ mimetype: strToU8(mimeTypes.ods) }, { level: 0 })),
      '(.ods). Save it as .xlsx',
    ],
    ['a cut-off workbook', workbookOf(sheet).subarray(0, 300), "can't be read"],
    ['with two such sheets', workbookOf(sheet, sheet), '"Sheet1" and "Sheet2"'],
    ['one row too long', rowsOf(limits.tableRows + 1), 'at most 200,000 rows'],
    ['too large unpacked', claimingSize(workbookOf(sheet), limits.tableUnpackedBytes), '100 MB'],
    ['larger than it claims', claimingSize(workbookOf(sheet), 10), "can't be read"],
  ])('%s', async (name, file, words) => {
    await expect(read(file)).rejects.toThrow(words)
  })
})

test('what our own writer saves reads back the same', async () => {
  const text = fc
    .string({ unit: fc.constantFrom(...'=+-@\'",;|0137 /<>bé₹क'), minLength: 1 })
    .filter((each) => each === each.trim())
  const row = fc.tuple(fc.stringMatching(/^[0-9A-D/-]{1,14}$/), fc.integer(), text, fc.nat(9000))
  const style = fc.constantFrom(habits.moneyStyle, moneyStyleFor('de-DE', 'EUR'))
  await fc.assert(
    fc.asyncProperty(fc.array(row, { minLength: 1 }), style, async (drawn, moneyStyle) => {
      const rows = drawn.map(([no, units, note, days]) => {
        return [no, units, note, addDays('2000-01-01', days)] as const
      })
      const cells = rows.map(([no, units, note, date]) => [
        no,
        { amount: toDecimal(units) },
        note,
        { date },
      ])
      const file = csvStream({ header: Object.keys(layout.columns), batches: [cells] }, moneyStyle)
      expect((await read(await buffer(file))).values).toEqual(rows)
    }),
    seeded
  )
})

test('a damaged file is read or refused, and never crashes the reader', async () => {
  const rows = [
    ['accountNo', 'amount', 'note'],
    ['A', '1,200.50', 'x'],
  ]
  const files = [Buffer.from('accountNo,amount,note\nA,"1,200.50",x\nB,7,"y"\n'), workbookOf(rows)]
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 6 })
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), edits, async (whole, changes) => {
      const file = Buffer.from(whole)
      for (const [at, byte] of changes) file[at % file.length] = byte
      const outcome = await read(file).catch((error: unknown) => error)
      if (outcome instanceof Error) expect(outcome).toBeInstanceOf(Refusal)
    }),
    { ...seeded, numRuns: 600 }
  )
})
