import { limits } from '@coop/contracts'
import { UNCOMPUTED_FORMULA, type Cell } from '@coop/domain'
import * as XLSX from '@e965/xlsx'
import * as codePages from '@e965/xlsx/dist/cpexcel.full.mjs'
import { Refusal } from '../../../platform/refusal'
import { isBlank, MOST_LINES, tooManyRows, tooWide, type Line, type Tab } from './tab'

// Workbooks from before Excel 97 are not in Unicode. This is how SheetJS says to read them.
XLSX.set_cptable(codePages)

/** Quoted text, an escaped character, a digit's place, or a mark that stands for itself. */
const PATTERN_PIECE = /"[^"]*"|\\.|[0 /-]/g
const PLAIN_NUMBER = /^-?(?!0\d)[\d.,\s]*(E[+-]\d+)?$/
const SIDE = /\b[dc]r\b|\\[dc]\\r/i

/** A number under a format such as "TD-"00\/00, which SheetJS would take for a fraction. */
function inPattern(number: number, format: string): string | null {
  const pieces = format.match(PATTERN_PIECE) ?? []
  const places = pieces.filter((piece) => piece === '0').length
  if (places === 0 || pieces.join('') !== format || !/^\d+$/.test(String(number))) return null
  const padded = String(number).padStart(places, '0')
  const spare = padded.length - places + 1
  const digits = [padded.slice(0, spare), ...padded.slice(spare)]
  return pieces
    .map((piece) => (piece === '0' ? digits.shift() : piece.replace(/^["\\]|"$/g, '')))
    .join('')
}

/** What a number's format makes of it, where that says more than grouping and decimals do. */
function shownOf(cell: XLSX.CellObject, number: number, format: string): string | null {
  if ((cell.w ?? format).endsWith('%')) return `${+(number * 100).toFixed(6)}%`
  if (cell.w) return PLAIN_NUMBER.test(cell.w.trim()) ? null : cell.w
  if (format === 'General') return null
  return SIDE.test(format) ? XLSX.utils.format_cell(cell) : inPattern(number, format)
}

function cellOf(cell: XLSX.CellObject | undefined): Cell {
  if (!cell) return null
  if (cell.t === 'z') return cell.f ? UNCOMPUTED_FORMULA : null
  if (cell.t === 'e') return XLSX.utils.format_cell(cell) || '#N/A'
  const { v: value = null, z: format = 'General' } = cell
  if (typeof value !== 'number' || typeof format !== 'string') return value
  const shown = shownOf(cell, value, format)
  return shown && shown !== String(value) ? { number: value, shown } : value
}

/** It walks the cells that exist, since a sheet's declared size can be anything. */
function toTab(name: string, sheet: XLSX.WorkSheet): Tab {
  const rows = (sheet as XLSX.DenseSheet)['!data'] ?? []
  const lines: Line[] = []
  for (const key in rows) {
    const [index, row = []] = [Number(key), rows[key]]
    const cells: Cell[] = []
    for (const place of Object.keys(row).map(Number)) {
      const cell = cellOf(row[place])
      if (isBlank([cell])) continue
      if (place >= limits.tableColumns) throw tooWide(index + 1)
      while (cells.length < place) cells.push(null)
      cells.push(cell)
    }
    // Its memory is needed for the rows that follow.
    row.length = 0
    const hidden = sheet['!rows']?.[index]?.hidden
    if (cells.length > 0) lines.push({ line: index + 1, cells, hidden })
    if (lines.length > MOST_LINES) throw tooManyRows()
  }
  const merges = (sheet['!merges'] ?? [])
    .filter(({ s, e }) => e.r > s.r)
    .map(({ s, e }) => ({ place: s.c, fromLine: s.r + 1, toLine: e.r + 1 }))
  return { name, lines, merges, separator: null }
}

/** Every tab that has something in it, as far as `lastLine` if that is given. Null if unreadable. */
export function readWorkbook(
  file: Buffer | string,
  lastLine?: number,
  isOds = false
): Tab[] | null {
  try {
    const { SheetNames, Sheets } = XLSX.read(file, {
      type: typeof file === 'string' ? 'string' : 'buffer',
      sheetRows: lastLine,
      dense: true,
      // The cells of an HTML table stay text, to be read in the society's way.
      raw: true,
      cellDates: true,
      // This brings each cell's format, and says which rows are hidden.
      cellStyles: true,
      // SheetJS loses some of an .ods file's formats, but the file says what each cell shows.
      cellText: isOds,
      cellHTML: false,
    })
    const tabs = SheetNames.map((name) => Sheets[name] && toTab(name, Sheets[name]))
    // A tab that could not be parsed is missing, and its rows must not be passed over.
    return tabs.every((tab) => !!tab) ? tabs.filter(({ lines }) => lines.length > 0) : null
  } catch (error) {
    if (error instanceof Refusal) throw error
    return null
  }
}
