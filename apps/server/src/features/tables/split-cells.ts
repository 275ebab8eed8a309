import type { RowError } from '@coop/contracts'
import { textOf, type Cell } from '@coop/domain'
import type { PlainLayout } from './columns'
import { isBlank, type Grid } from './grid'

export interface Line {
  line: number
  cells: Cell[]
}

const BEFORE_COMMA = /^\D{0,6}(\d{1,3}(\.\d{3})*|\d+)$/
const AFTER_COMMA = /^\d{1,3}(\.\d+)?\D{0,6}$/
const THOUSANDS = /^000(\.\d+)?$/
const GROUPED = /^\D{0,6}[1-9]\d{0,2}(,\d\d)*,\d{3}(\.\d\d?)?(,|$)/

/**
 * Finds the rows of a text file in which an unquoted separator, as in 12,000, split one cell in
 * two. Read as they stand, they would give a wrong amount with no sign of it.
 */
export function findSplitCells(grid: Grid, lines: Line[], layout: PlainLayout): RowError[] {
  const { header, separator } = grid
  if (separator === null) return []
  const amounts = [...header.places].filter(
    ([name]) => separator === ',' && layout.columns[name]?.type === 'amount'
  )
  const suspectIn = (cells: Cell[]): [string, number] | undefined =>
    amounts.find(
      ([, at]) => AFTER_COMMA.test(String(cells[at + 1])) && BEFORE_COMMA.test(textOf(cells[at]))
    )
  const overflows = (cells: Cell[]): boolean => !isBlank(cells.slice(header.cells.length))

  // Rows beyond suspicion show how long a row is in this file, trailing separators and all.
  const plainRows = lines.filter(({ cells }) => !suspectIn(cells) && !overflows(cells))
  const lengths = new Set(plainRows.map(({ cells }) => cells.length))
  const isUnused = (at: number): boolean =>
    plainRows.length > 0 && plainRows.every(({ cells }) => !textOf(cells[at]))
  const beforeUnused = new Set(amounts.map(([, at]) => at).filter((at) => isUnused(at + 1)))
  const width = lengths.size > 0 ? Math.max(...lengths) : header.cells.length
  const columnAt = new Map([...header.places].map(([name, at]) => [at, layout.columns[name]]))

  /** Where the row has room for the second half, something else must give it away. */
  function isSplit(cells: Cell[], at: number): boolean {
    const [next, nextColumn] = [String(cells[at + 1]), columnAt.get(at + 1)]
    if (cells.length > width || THOUSANDS.test(next)) return true
    if (nextColumn?.type === 'amount' || !GROUPED.test(cells.slice(at).join(','))) return false
    const isRagged = cells.length < header.cells.length && !lengths.has(cells.length)
    const centsInText = nextColumn?.type === 'text' && /\.\d\d$/.test(next)
    return isRagged || centsInText || beforeUnused.has(at) || !header.cells[at + 1]
  }

  return lines.flatMap(({ line, cells }): RowError[] => {
    const [column, at = 0] = suspectIn(cells) ?? []
    if (column && isSplit(cells, at)) {
      const amount = `${textOf(cells[at])},${textOf(cells[at + 1])}`
      const message =
        `${amount} seems to be one amount, split at its comma into two columns. ` +
        'Put it in quotation marks, or write it without the comma and with two decimals.'
      return [{ line, column, message }]
    }
    if (!overflows(cells)) return []
    const message =
      `This row has ${cells.length} cells but there are ${header.cells.length} headings. ` +
      `Put any cell that holds a "${separator}" in quotation marks.`
    return [{ line, column: null, message }]
  })
}
