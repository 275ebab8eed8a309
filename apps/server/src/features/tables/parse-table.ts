import { limits } from '@coop/contracts'
import {
  countOf,
  readCell,
  textOf,
  type Cell,
  type CellHabits,
  type CellReading,
  type DecimalMark,
} from '@coop/domain'
import { Refusal } from '../../platform/refusal'
import type { PlainColumn, PlainLayout } from './columns'
import { takeFooter } from './footer'
import { isBlank, tooManyRows, type Grid, type Line } from './grid'
import type { Header } from './header'
import { RowProblems } from './problems'
import { findSplitCells, type Reading } from './split-cells'
import { readTextGrid } from './text-grid'
import { isWorkbook, readWorkbookGrid } from './workbook-grid'

/** A line number, then a value for each of the layout's columns; false where it is unreadable. */
export type Values = [line: number, ...(string | number | null | false)[]]

export interface ParsedTable {
  rows: Values[]
  problems: RowProblems
  notes: string[]
  columns: string[]
}

const MARK_NAMES = { '.': 'a decimal point', ',': 'a decimal comma' }
const LISTED_HEADINGS = 12

/** A heading such as "Date (MM/DD/YYYY)" casts doubt on the dates that it would read otherwise. */
function readerOf(
  column: PlainColumn,
  heading: string,
  habits: CellHabits
): (cell: Cell) => CellReading {
  const named = /\b(?:(mm\W?dd)|dd\W?mm)\W?yy/i.exec(heading)
  const order = named?.[1] ? 'mdy' : 'dmy'
  if (!named || order === habits.order) return (cell) => readCell(cell, column, habits)
  return (cell) => {
    const [ours, theirs] = [
      readCell(cell, column, habits),
      readCell(cell, column, { ...habits, order }),
    ]
    if (!ours.ok || !theirs.ok || ours.value === theirs.value) return ours
    const message = `The heading and the society's settings read "${textOf(cell)}" as different days.`
    return { ok: false, message: `${message} Write it as 4 Mar 2026 or 2026-03-04.` }
  }
}

function linesOf({ rows, header }: Grid): Line[] {
  const places = [...header.places.values()]
  return rows.flatMap((cells, index) => {
    if (index < header.line || isBlank(cells)) return []
    const repeatsHeader = places.every((at) => cells[at] === header.cells[at])
    return repeatsHeader ? [] : [{ line: index + 1, cells }]
  })
}

function unreadColumnsNote({ cells, places }: Header): string[] {
  const read = new Set(places.values())
  const unread = cells.filter((cell, at) => cell && !read.has(at)).map((cell) => cell.slice(0, 40))
  if (unread.length === 0) return []
  const more = unread.length > LISTED_HEADINGS ? ' and more' : ''
  return [`These columns are not read: ${unread.slice(0, LISTED_HEADINGS).join(', ')}${more}.`]
}

function readLines(
  lines: Line[],
  { header, layout, habits }: Reading,
  problems: RowProblems
): Values[] {
  const columns = Object.entries(layout.columns).map(([name, column]) => {
    const place = header.places.get(name) ?? -1
    return { name, column, place, read: readerOf(column, header.cells[place] ?? '', habits) }
  })
  const marked: Record<DecimalMark, (() => void)[]> = { '.': [], ',': [] }

  const rows = lines.map(({ line, cells }) => {
    const values: Values = [line]
    for (const { name, column, place, read } of columns) {
      const cell = cells[place] ?? null
      const reading = read(cell)
      const missing = reading.ok && reading.value === null && !column.optional
      const at = values.push(reading.ok && !missing && reading.value) - 1
      if (!reading.ok) problems.add(line, name, reading.message)
      else if (missing) problems.add(line, name, "This cell can't be empty")
      else if (reading.decimalMark) {
        const others = MARK_NAMES[reading.decimalMark === '.' ? ',' : '.']
        marked[reading.decimalMark].push(() => {
          values[at] = false
          problems.add(
            line,
            name,
            `"${textOf(cell)}" disagrees with other amounts, which use ${others}`
          )
        })
      }
    }
    return values
  })

  // One file has one decimal mark: that of most cells, or in a tie the society's.
  const lead = marked['.'].length - marked[','].length
  const pointWins = lead === 0 ? habits.moneyStyle.decimalMark !== ',' : lead > 0
  for (const refuse of marked[pointWins ? ',' : '.']) refuse()
  return rows
}

function refuseBadHeader({ problems, cells }: Header): void {
  if (problems.length === 0) return
  const found = cells.filter(Boolean).slice(0, LISTED_HEADINGS).join(', ').slice(0, 200)
  const message = found
    ? `The headings are not as expected. The file has: ${found}`
    : 'This file has no headings. Start from the template.'
  throw new Refusal('file_refused', message, { rows: problems })
}

export async function parseTable(
  bytes: Buffer,
  layout: PlainLayout,
  habits: CellHabits
): Promise<ParsedTable> {
  const grid = isWorkbook(bytes)
    ? await readWorkbookGrid(bytes, layout)
    : await readTextGrid(bytes, layout)
  const { header } = grid
  refuseBadHeader(header)

  const notes = unreadColumnsNote(header)
  const filled = linesOf(grid)
  // Such as the rest of a column of serial numbers.
  const places = [...header.places.values()]
  const lines = filled.filter(({ cells }) => places.some((at) => textOf(cells[at])))
  if (lines.length < filled.length) {
    const count = countOf(filled.length - lines.length, 'line')
    notes.push(`Left out: ${count} with nothing in the columns that are read.`)
  }
  const footer = takeFooter(lines, header, layout)
  notes.push(...footer.notes)
  if (lines.length > limits.tableRows) throw tooManyRows()
  if (lines.length + grid.problems.length + footer.problems.length === 0) {
    throw new Refusal('file_refused', 'This file has headings but no rows')
  }

  const problems = new RowProblems()
  const reading = { header, layout, habits }
  const broken = [...grid.problems, ...footer.problems, ...findSplitCells(grid, lines, reading)]
  for (const { line, column, message } of broken) problems.add(line, column, message)
  const brokenLines = new Set(broken.map(({ line }) => line))
  const whole = lines.filter(({ line }) => !brokenLines.has(line))
  const rows = readLines(whole, reading, problems)
  for (const line of brokenLines) rows.push([line, false])
  return { rows, problems, notes, columns: [...header.places.keys()] }
}
