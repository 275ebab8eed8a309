import { limits } from '@coop/contracts'
import iconv from 'iconv-lite'
import { chardet } from 'jschardet'
import Papa from 'papaparse'
import type { PlainLayout } from './columns'
import { isBlank, tooManyRows, unreadable, type Grid } from './grid'
import { bestOf, findHeader, TITLE_ROWS } from './header'

const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252']
const SEPARATORS = [',', ';', '\t', '|']
const HEAD_CHARACTERS = 100_000
const NO_CELLS: string[] = []
/** Old accounting programs end a file with it. */
const CTRL_Z = '\x1a'
const QUOTE_PROBLEM = 'A quotation mark here is never closed, or has text right after it'
const SPACE_PROBLEM =
  'A space stands before an opening quotation mark, so it quotes nothing. Remove the space.'

function problemIn(cells: string[], errors: unknown[], written: string): string | null {
  if (errors.length > 0) return QUOTE_PROBLEM
  const quotesNothing = (cell: string): boolean =>
    cell.startsWith(' ') &&
    /^ +"/.test(cell) &&
    !written.includes(`"${cell.replaceAll('"', '""')}"`)
  return cells.some(quotesNothing) ? SPACE_PROBLEM : null
}

/** A rough count, so that a file far too long is refused before the slow work on it. */
function refuseIfTooLong(bytes: Buffer): void {
  const unquoted = bytes.toString('latin1').replace(/"[^"]*"/g, (cell) => cell.slice(1, 2))
  const filledLine = /[^\s\0,;|"].*/g
  for (let count = 1; filledLine.test(unquoted); count++) {
    if (count > limits.tableRows + TITLE_ROWS) throw tooManyRows()
  }
}

/** CSV or TSV. The separator is the one under which the headings appear, whatever a title holds. */
export async function readTextGrid(bytes: Buffer, layout: PlainLayout): Promise<Grid> {
  refuseIfTooLong(bytes)
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: limits.tableBytes,
  })
  if (!encoding) throw await unreadable(bytes)
  const text = iconv.decode(bytes, encoding).replaceAll(CTRL_Z, '').replace(/\r\n?/g, '\n')
  const head = text.slice(0, HEAD_CHARACTERS)
  const best = bestOf(
    SEPARATORS.map((separator) => {
      const options = { delimiter: separator, newline: '\n', preview: TITLE_ROWS } as const
      return { separator, header: findHeader(Papa.parse<string[]>(head, options).data, layout) }
    })
  )
  if (!best || (best.header.places.size === 0 && head.includes('\0'))) throw await unreadable(bytes)

  const grid: Grid = { ...best, rows: [], problems: [] }
  let start = 0
  Papa.parse<string[]>(text, {
    delimiter: best.separator,
    newline: '\n',
    fastMode: false,
    step({ data, errors, meta }) {
      const line = grid.rows.length + 1
      const message = problemIn(data, errors, text.slice(start, meta.cursor))
      start = meta.cursor
      if (message) grid.problems.push({ line, column: null, message })
      grid.rows.push(message || isBlank(data) ? NO_CELLS : data)
    },
  })
  return grid
}
