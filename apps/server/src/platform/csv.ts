import { Readable } from 'node:stream'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { chunks, type CalendarDate, type Decimal, type MoneyStyle } from '@coop/domain'
import Papa from 'papaparse'

/** A plain string is text, and stays text in a spreadsheet whatever it holds. */
export type CsvCell = string | number | null | { amount: Decimal } | { date: CalendarDate }
export type CsvRow = readonly CsvCell[]

export interface CsvTable {
  header: readonly string[]
  /** Asked for one at a time, as fast as the reader takes them. */
  batches: AsyncIterable<readonly CsvRow[]> | Iterable<readonly CsvRow[]>
}

// Without it Excel reads the file in the system's old code page.
const BYTE_ORDER_MARK = '\ufeff'
const ROWS_PER_WRITE = 1000

const READS_AS_FORMULA = /^'*\s*[=+\-@＝＋－＠]/
// Figures alone, but for short whole numbers: 0073 would lose its zeros, and 3/12 become a date.
const READS_AS_ANOTHER_VALUE = /^(?![1-9]\d{0,10}$)[(.]?\d[\d\s.,/:%()Ee+-]*$/

function asText(text: string): string {
  if (READS_AS_FORMULA.test(text)) return `'${text}`
  return READS_AS_ANOTHER_VALUE.test(text) ? `${text}\t` : text
}

/** Where money has a decimal comma, Excel expects that comma, and semicolons between cells. */
function linesOf(rows: readonly CsvRow[], { decimalMark }: MoneyStyle): string {
  const hasDecimalComma = decimalMark === ','
  const write = (cell: CsvCell): string | number | null => {
    if (typeof cell === 'string') return asText(cell)
    if (cell === null || typeof cell === 'number') return cell
    if ('date' in cell) return cell.date
    return hasDecimalComma ? cell.amount.replace('.', ',') : cell.amount
  }
  const text = Papa.unparse(
    rows.map((row) => row.map(write)),
    {
      delimiter: hasDecimalComma ? ';' : ',',
      // A spreadsheet may be set to split at the other separators too.
      quotes: (value: unknown) => typeof value === 'string' && /[;\t]|,(?!\d\d$)/.test(value),
    }
  )
  return `${text}\r\n`
}

async function* piecesOf({ header, batches }: CsvTable, style: MoneyStyle): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + linesOf([header], style)
  for await (const batch of batches) {
    for (const rows of chunks(batch, ROWS_PER_WRITE)) {
      yield linesOf(rows, style)
      await nextTurn()
    }
  }
}

export function csvStream(table: CsvTable, style: MoneyStyle): Readable {
  return Readable.from(piecesOf(table, style), { objectMode: false })
}
