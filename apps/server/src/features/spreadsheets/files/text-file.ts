import { limits } from '@coop/contracts'
import iconv from 'iconv-lite'
import { chardet } from 'jschardet'
import Papa from 'papaparse'
import { isBlank, MOST_LINES, tooManyRows, tooWide, unreadable, type Line, type Tab } from './tab'

const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252']
const SEPARATORS = [',', ';', '\t', '|']
const HEAD_CHARACTERS = 100_000
/** A spreadsheet program may save every one of its rows and columns, however empty. */
const [SPREADSHEET_ROWS, SPREADSHEET_COLUMNS] = [2 ** 20, 2 ** 14]
const LONGEST_LINE = 1_000_000
/** Old accounting programs end a file with it. */
const CTRL_Z = '\x1a'
const QUOTE_FAULT = 'A quotation mark here is never closed, or has text right after it'
const SPACE_FAULT =
  'A space stands before an opening quotation mark, so it quotes nothing. Remove the space.'

export async function decodeText(bytes: Buffer): Promise<string> {
  const options = { includeEncodings: ENCODINGS, maxBytes: limits.tableBytes }
  const { encoding } = chardet.detect(bytes, options)
  if (!encoding) throw await unreadable(bytes)
  return iconv.decode(bytes, encoding).replaceAll(CTRL_Z, '').replace(/\r\n?/g, '\n')
}

/** The parser takes in a row whole, so one that no spreadsheet could hold is refused before it. */
function refuseEndlessText(text: string): void {
  for (let [line, start] = [1, 0]; start < text.length; line++) {
    const end = text.indexOf('\n', start) + 1 || text.length
    if (end - start > LONGEST_LINE) throw tooWide(line)
    if (line > SPREADSHEET_ROWS) throw tooManyRows()
    start = end
  }
}

/** The one under which a row has the most known headings, whatever a title holds. */
function separatorOf(text: string, knownIn: (cells: string[]) => number): string {
  const head = text.slice(0, HEAD_CHARACTERS)
  const parse = (delimiter: string): Papa.ParseResult<string[]> =>
    Papa.parse<string[]>(head, {
      ...{ delimiter, delimitersToGuess: SEPARATORS, newline: '\n' },
      ...{ preview: limits.tableTitleRows, skipEmptyLines: true },
    })
  const candidates = [parse('').meta.delimiter, ...SEPARATORS]
  const known = candidates.map((each) => Math.max(0, ...parse(each).data.map(knownIn)))
  return candidates[known.indexOf(Math.max(...known))] ?? ','
}

function toLine(line: number, cells: string[], written: string, hasErrors: boolean): Line {
  if (!written.includes('"')) return { line, cells }
  const quotesNothing = (cell: string): boolean =>
    /^ +"/.test(cell) && !written.includes(`"${cell.replaceAll('"', '""')}"`)
  const fault = hasErrors ? QUOTE_FAULT : cells.some(quotesNothing) ? SPACE_FAULT : undefined
  return { line, cells, written, fault }
}

/** CSV or TSV, as far as `lastLine` if that is given. */
export function readText(
  text: string,
  knownIn: (cells: string[]) => number,
  lastLine?: number
): Tab {
  refuseEndlessText(text)
  const separator = separatorOf(text, knownIn)
  const lines: Line[] = []
  let [line, start] = [0, 0]
  Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: '\n',
    fastMode: false,
    step({ data, errors, meta }, parser) {
      const written = text.slice(start, meta.cursor)
      start = meta.cursor
      if (++line === lastLine) parser.abort()
      if (data.length > SPREADSHEET_COLUMNS) throw tooWide(line)
      if (isBlank(data)) return
      if (!isBlank(data.splice(limits.tableColumns))) throw tooWide(line)
      if (lines.push(toLine(line, data, written, errors.length > 0)) > MOST_LINES) {
        throw tooManyRows()
      }
    },
  })
  return { name: '', lines, merges: [], separator }
}
