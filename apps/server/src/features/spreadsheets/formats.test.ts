import { buffer } from 'node:stream/consumers'
import { limits } from '@coop/contracts'
import { addDays, moneyStyleFor, toDecimal } from '@coop/domain'
import fc from 'fast-check'
import iconv from 'iconv-lite'
import { describe, expect, onTestFinished, test } from 'vitest'
import { habits, read } from '../../../test/table-reading'
import {
  bookOf,
  claimingSize,
  paddedCell,
  withPart,
  withStrayCell,
  workbookOf,
} from '../../../test/tables'
import { samplePdf, samplePhoto } from '../../../test/uploads'
import { csvStream } from '../../platform/csv'
import { Refusal } from '../../platform/refusal'

const seeded = { seed: 20260304, numRuns: 200 }
const HEAD = 'accountNo,date,amount,description'
const HEADINGS = HEAD.split(',')
const DAY = '2026-03-04'

describe('one sheet, however it is saved', () => {
  const header = ['Account No.', 'AMOUNT (Rs)', 'Remarks', 'Date']
  const [zoe, jose] = ['Zoë Müller’s café bill', 'José, René and Françoise']
  const rows = [header, ['0073', '12000', zoe, '04/03/2026'], ['TD-9', '80.5', jose, '4-Mar-26']]
  const text = (separator: string, end = '\r\n') =>
    rows.map((row) => row.map((cell) => `"${cell}"`).join(separator)).join(end)
  const html = rows.map((row) => `<tr><td>${row.join('</td><td>')}</td></tr>`).join('')
  const day = new Date(DAY)
  const typed = (no: string | { t: 'n'; v: number; z: string }) => ({
    Cover: [['Read me']],
    Ledger: [['Ledger'], header, [no, 12000, zoe, day], [], ['TD-9', 80.5, jose, day]],
  })
  const padded = typed({ t: 'n', v: 73, z: '0000' })

  test.each<[string, string | Buffer]>([
    ['UTF-8', text(',')],
    ['with a byte-order mark', `\ufeff${text(',')}`],
    ['UTF-16 with tabs', iconv.encode(text('\t'), 'utf16le', { addBOM: true })],
    ['Windows-1252', iconv.encode(text(';'), 'windows-1252')],
    ['old Mac line ends', text('|', '\r')],
    ['ending in Ctrl-Z', `${text(',')}\r\n\x1a`],
    ['under a title', `Ledger, March, 2026\n\n${text(';', '\n;;;\n')}\nTotal;12080.5`],
    ['.xlsx', bookOf(padded)],
    ['.xls', bookOf(padded, 'xls')],
    ['.ods', bookOf(typed('0073'), 'ods')],
    ['an HTML table named .xls', `<html><body><table>${html}</table></body></html>`],
  ])('%s', async (name, file) => {
    const { cells, errors, asked } = await read(file)
    expect([errors, asked]).toEqual([[], []])
    expect(cells('accountNo', 'amount', 'description', 'date')).toEqual([
      ['0073', 1_200_000, zoe, DAY],
      ['TD-9', 8050, jose, DAY],
    ])
  })
})

test.each(['utf8', 'windows-1252'])('a lone accent far down a file in %s is kept', async (as) => {
  const file = `${HEAD}\n${`A,${DAY},5,a plain English note\n`.repeat(20_000)}A,${DAY},5,Zoë\n`
  expect((await read(iconv.encode(file, as))).rows.at(-1)?.description).toBe('Zoë')
})

test('a workbook from Excel 95 keeps its quotes and currency signs', async () => {
  const [blank, typed] = ['##########', 'D’Souza €5']
  const file = bookOf({ Ledger: [HEADINGS, ['A', DAY, 5, blank]] }, 'biff5')
  iconv.encode(typed, 'windows-1252').copy(file, file.indexOf(blank))
  expect((await read(file)).cells('description')).toEqual([[typed]])
})

test('a file has one decimal mark', async () => {
  const amountsIn = (...cells: string[]) =>
    read([HEAD, ...cells.map((cell) => `A,${DAY},"${cell}"`)].join('\n'))
  expect((await amountsIn('12,000', '1,25,000.50', 'Rs. 750', ' 80.5 ', '12,50')).errors).toEqual([
    '6 amount: "12,50" disagrees with other amounts, which use a decimal point',
  ])
  const commas = await amountsIn('12,50', '1.234,5', '7')
  expect(commas.cells('amount').flat()).toEqual([1250, 123_450, 700])
})

test('every fault is listed at once, by the line that a spreadsheet shows', async () => {
  const lines = ['A,31/04/2026,2.500,"two\nlines"', `,${DAY},5`, `A,${DAY},5,b,c`]
  const file = [HEAD, '', ...lines, `A,${DAY},5, "rent"`, `A,${DAY},5,"open`].join('\n')
  expect((await read(file)).errors.sort()).toEqual([
    expect.stringMatching(/^3 amount: .*thousands/),
    expect.stringMatching(/^3 date: .*not a real date/),
    "4 accountNo: This cell can't be empty",
    expect.stringMatching(/^5 null: This row has 5 cells/),
    expect.stringMatching(/^6 null: A space .* Remove the space/),
    expect.stringMatching(/^7 null: A quotation mark/),
  ])
})

test('a workbook cell is read as its author saw it', async () => {
  const { cells, errors } = await read(
    workbookOf([
      HEADINGS,
      [{ xml: ' s="2"><f>A1+1</f><v>74</v>' }, DAY, 5, { xml: ' t="str"><f>""</f><v></v>' }],
      [paddedCell(75), DAY, paddedCell(5)],
      [{ xml: ' s="3"><v>726</v>' }, DAY, '5 Cr'],
      [{ xml: ' s="3"><v>12326</v>' }, DAY, { xml: ' s="4"><v>500</v>' }],
      [123456789012, DAY, { xml: '><f>X1</f><v></v>' }],
      ['A1', DAY, { xml: ' t="e"><f>X1</f><v>#DIV/0!</v>' }],
    ])
  )
  expect(cells('accountNo', 'amount')).toEqual([
    ['0074', 500],
    ['0075', 500],
    ['TD-07/26', 500],
    ['TD-123/26', -50_000],
    ['123456789012', undefined],
    ['A1', undefined],
  ])
  expect(errors).toEqual([
    expect.stringMatching(/^6 amount: This formula has no result/),
    expect.stringMatching(/^7 amount: .*#DIV\/0!/),
  ])
})

test.each(['1', 'true'])('a workbook with date1904="%s" counts from 1904', async (flag) => {
  const workbook = workbookOf([HEADINGS, ['A', { xml: ' s="1"><v>44623</v>' }, 5]])
  const file = withPart(workbook, 'xl/workbook.xml', (xml) =>
    xml.replace('<sheets>', `<workbookPr date1904="${flag}"/>$&`)
  )
  expect((await read(file)).rows[0]?.date).toBe(DAY)
})

test.each(['Asia/Kolkata', 'America/Chicago'])(
  'a date cell is the same day in %s',
  async (zone) => {
    const { TZ } = process.env
    onTestFinished(() => void (TZ ? (process.env.TZ = TZ) : delete process.env.TZ))
    process.env.TZ = zone
    const dates = [`${DAY}T00:00:00`, DAY, `${DAY}T23:30:00Z`].map((iso) => ({
      xml: ` t="d"><v>${iso}</v>`,
    }))
    const rows = [...dates, new Date(DAY)].map((date) => ['A', date, 5])
    const { cells } = await read(workbookOf([HEADINGS, ...rows]))
    expect(cells('date').flat()).toEqual([DAY, DAY, DAY, DAY])
  }
)

test("a heading's own order of day and month is not passed over", async () => {
  const file = 'accountNo,amount,Date (MM/DD/YYYY)\nA,5,04/01/2026\nA,5,2026-04-01'
  expect((await read(file)).errors).toEqual([expect.stringMatching(/^2 date: .*different days/)])
})

test('merged cells fill their rows, but a merged amount counts once', async () => {
  const rows = [
    ['Account', 'Date', 'Amount'],
    [null, null, 'Debit', 'Credit'],
    ['X-1', DAY, null, 900],
    [null, DAY, 100],
  ]
  const down = (c: number, r: number) => ({ s: { c, r }, e: { c, r: r + 1 } })
  const file = bookOf({ Book: rows }, 'xlsx', { '!merges': [down(0, 0), down(0, 2), down(3, 2)] })
  expect((await read(file)).cells('accountNo', 'debit', 'credit')).toEqual([
    ['X-1', null, 90_000],
    ['X-1', 10_000, null],
  ])
})

describe('a file that is refused whole', () => {
  const workbook = workbookOf([HEADINGS, ['A', DAY, 5]])
  const rowsOf = (count: number) => `${HEAD}\n${'A,,5\n'.repeat(count)}`

  test.each<[string, string | Buffer, string]>([
    ['empty', '', 'no headings'],
    ['without rows', rowsOf(0), 'no rows'],
    ['with other headings', 'account,sum\nA,5', 'The file has: account, sum'],
    ['with a heading twice', `${HEAD},Amount\nA,${DAY},5,,6`, 'not as expected'],
    ['a damaged .xls', Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'), 'a password'],
    ['a cut-off workbook', workbook.subarray(0, 300), "can't be read"],
    ['a photo', samplePhoto(), '.png'],
    ['a PDF', samplePdf(), '.pdf'],
    ['one row too long', rowsOf(limits.tableRows + 1), 'at most 200,000 rows'],
    [
      'with a cell in the last column',
      withStrayCell(workbook),
      'Line 1048576 goes on past column IV',
    ],
    ['with a row of commas', `${rowsOf(1)}${','.repeat(100_000)}`, 'at most 256 columns'],
    [
      'an .ods file that repeats one cell a billion times',
      withPart(bookOf({ Ledger: [[1]] }, 'ods'), 'content.xml', (xml) =>
        xml
          .replace('<table:table-row', '$& table:number-rows-repeated="1000000"')
          .replace('<table:table-cell', '$& table:number-columns-repeated="1000"')
      ),
      'too many cells',
    ],
    ['too large unpacked', claimingSize(workbook, limits.tableUnpackedBytes), '100 MB'],
    ['larger than it claims', claimingSize(workbook, 10), "can't be read"],
  ])('%s', async (name, file, words) => {
    await expect(read(file)).rejects.toThrow(words)
  })
})

test('what our own writer saves reads back the same', async () => {
  const text = fc
    .string({ unit: fc.constantFrom(...'=+-@\'",;|0137 /<>bé₹क'), minLength: 1 })
    .filter((each) => each === each.trim())
  const row = fc.tuple(fc.stringMatching(/^\d[0-9A-D/-]{0,13}$/), fc.nat(9000), fc.integer(), text)
  const style = fc.constantFrom(habits.moneyStyle, moneyStyleFor('de-DE', 'EUR'))
  await fc.assert(
    fc.asyncProperty(fc.array(row, { minLength: 1 }), style, async (drawn, moneyStyle) => {
      const rows = drawn.map(
        ([no, days, ...rest]) => [no, addDays('2000-01-01', days), ...rest] as const
      )
      const cells = rows.map(([no, date, units, note]) => [
        no,
        { date },
        { amount: toDecimal(units) },
        note,
      ])
      const file = csvStream({ header: HEADINGS, batches: [cells] }, moneyStyle)
      expect((await read(await buffer(file))).cells(...HEADINGS)).toEqual(rows)
    }),
    seeded
  )
})

test('a damaged file is read or refused, and never crashes the reader', async () => {
  const rows = [HEADINGS, ['A', DAY, '1,200.50', 'x']]
  const text = Buffer.from(`${HEAD}\nA,${DAY},"1,200.50",x\nB,${DAY},7,"y"\n`)
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 6 })
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(text, workbookOf(rows)), edits, async (whole, changes) => {
      const file = Buffer.from(whole)
      for (const [at, byte] of changes) file[at % file.length] = byte
      const outcome = await read(file).catch((error: unknown) => error)
      if (outcome instanceof Error) expect(outcome).toBeInstanceOf(Refusal)
    }),
    { ...seeded, numRuns: 600 }
  )
})
