import type { RowError } from '@coop/contracts'
import { readCell, textOf, type Cell, type CellHabits } from '@coop/domain'
import type { PlainLayout } from './columns'
import { isBlank, type Grid, type Line } from './grid'
import type { Header } from './header'
import { unprovenSplits, type Split } from './split-evidence'

export interface Reading {
  header: Header
  layout: PlainLayout
  habits: CellHabits
}

const BEFORE_COMMA = /^\D{0,6}(\d{1,3}(\.\d{3})*|\d+)$/
const AFTER_COMMA = /^\d{1,3}(\.\d+)?\D{0,6}$/
const THOUSANDS = /^000(\.\d+)?$/
const GROUPED = /^[^\d,]{0,6}[1-9]\d{0,2}(,\d\d)*,\d{3}(,\d{3})*(\.\d\d?)?[^\d,]{0,6}(?=,|$)/
const WITH_DECIMALS = /^[^\d,]{0,6}[\d.]+,\d\d?[^\d,]{0,6}(?=,|$)/
/** 99,99,99,99,999.99 is the longest. */
const MOST_PIECES = 5

/** The cells from `at` on that would make one amount. */
function piecesAt(cells: Cell[], at: number, { habits }: Reading): string[] | undefined {
  const text = cells.slice(at, at + MOST_PIECES).join(',')
  const usesComma = habits.moneyStyle.decimalMark === ','
  return (GROUPED.exec(text) ?? (usesComma ? WITH_DECIMALS.exec(text) : null))?.[0].split(',')
}

/** Whether the cells after the amount would suit the columns that joining it moves them to. */
function readsJoined({ cells, at, pieces }: Split, { header, layout, habits }: Reading): boolean {
  return [...header.places].every(([name, place]) => {
    const column = layout.columns[name]
    if (!column || place <= at) return true
    const reading = readCell(cells[place + pieces.length - 1] ?? null, column, habits)
    return reading.ok && (reading.value !== null || column.optional)
  })
}

function splitProblem({ line, column, pieces }: Split): RowError {
  const [first = '', second] = pieces
  const message =
    `${pieces.join(',')} seems to be one amount, split at its comma into two columns. ` +
    `Put it in quotation marks. If ${first.trim()} and ${second} really are two cells, ` +
    'write the amount with two decimals, or save the file as .xlsx.'
  return { line, column, message }
}

function overflowProblem({ line, cells }: Line, { header, separator }: Grid): RowError {
  const message =
    `This row has ${cells.length} cells but there are ${header.cells.length} headings. ` +
    `Put any cell that holds a "${separator}" in quotation marks.`
  return { line, column: null, message }
}

/**
 * Finds the rows of a text file in which an unquoted separator, as in 12,000, split one cell in
 * two. Read as they stand, they would give a wrong amount with no sign of it.
 */
export function findSplitCells(grid: Grid, lines: Line[], reading: Reading): RowError[] {
  const { header, separator } = grid
  if (separator === null) return []
  const amounts = [...header.places].filter(
    ([name]) => separator === ',' && reading.layout.columns[name]?.type === 'amount'
  )
  const suspectsIn = ({ cells }: Line): [string, number][] =>
    amounts.filter(
      ([, at]) => AFTER_COMMA.test(String(cells[at + 1])) && BEFORE_COMMA.test(textOf(cells[at]))
    )
  const overflows = ({ cells }: Line): boolean => !isBlank(cells.slice(header.cells.length))

  // Rows beyond suspicion show how long a row is in this file, trailing separators and all.
  const [plain, suspects]: [Line[], Line[]] = [[], []]
  for (const each of lines) {
    if (overflows(each) || suspectsIn(each).length > 0) suspects.push(each)
    else plain.push(each)
  }
  const lengths = new Set(plain.map(({ cells }) => cells.length))
  const width = lengths.size > 0 ? Math.max(...lengths) : header.cells.length

  const problems: RowError[] = []
  const twoWay: Split[] = []
  for (const each of suspects) {
    const { cells } = each
    const splits = suspectsIn(each).map(([column, at]) => {
      const whole = piecesAt(cells, at, reading)
      return { ...each, column, at, whole, pieces: whole ?? cells.slice(at, at + 2).map(textOf) }
    })
    const likeliest = splits.find(({ whole }) => whole) ?? splits[0]
    const certain =
      splits.find(({ at }) => THOUSANDS.test(String(cells[at + 1]))) ??
      (cells.length > width ? likeliest : undefined)
    if (certain) problems.push(splitProblem(certain))
    else if (overflows(each)) problems.push(overflowProblem(each, grid))
    else twoWay.push(...splits.filter((split) => split.whole && readsJoined(split, reading)))
  }
  const unproven = unprovenSplits(twoWay, lines, header, new Set(amounts.map(([, at]) => at)))
  return [...problems, ...unproven.map(splitProblem)]
}
