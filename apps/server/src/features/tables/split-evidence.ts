import { textOf } from '@coop/domain'
import type { Line } from './grid'
import type { Header } from './header'

// In a row that is no longer than the others, 12,500 is either two cells, or one amount in a row
// that leaves out its last cell. It is taken as two only on evidence: two signs, or one habit.

export interface Split extends Line {
  column: string
  /** Where the amount starts. */
  at: number
  pieces: string[]
}

const PROOF = 2
/** So many rows make a habit. */
const HABIT_ROWS = 5
const MONEY_HEADING = /bal|total|outstanding|arrear|amount|interest|principal/i
const FIGURE = /^-?\d+(\.\d+)?$/

const weightOf = (rows: number): number => (rows >= HABIT_ROWS ? PROOF : Math.min(rows, 1))
const countIn = (lines: Line[], holds: (line: Line) => boolean): number =>
  lines.reduce((sum, line) => sum + Number(holds(line)), 0)

/** Most amounts are under a hundred thousand, and round. A cheque's number is neither. */
function ownSigns({ pieces }: Split, nextIsMoney: boolean): number {
  const isLarge = /\d{3}/.test(pieces[0] ?? '')
  const [, second = ''] = pieces
  if (pieces.length > 2 || !/^\d{3}/.test(second)) return 0
  if (nextIsMoney) return isLarge ? PROOF : 0
  return Number(isLarge) + Number(/^\d\d[^05]$/.test(second))
}

/** A spreadsheet writes a row's empty last cells, and quotes a cell that holds a comma. */
function isWrittenInFull({ cells }: Line): boolean {
  return !textOf(cells.at(-1)) || cells.some((cell) => String(cell).includes(','))
}

/** Those of one amount column that the rest of the file does not bear out. */
function unprovenAt(splits: Split[], plain: Line[], header: Header, amounts: Set<number>): Split[] {
  const next = (splits[0]?.at ?? 0) + 1
  if (!header.cells[next]) return splits
  const isMoney = (at: number): boolean =>
    amounts.has(at) || MONEY_HEADING.test(header.cells[at] ?? '')
  const nextIsMoney = isMoney(next)
  const sure = [...plain, ...splits.filter((split) => ownSigns(split, nextIsMoney) >= PROOF)]

  // A second amount is a figure either way, so there it is the last column that tells.
  const telling = amounts.has(next) ? header.cells.length - 1 : next
  const usual = isMoney(telling) ? FIGURE : /^\d{1,3}$/
  const isUnused = plain.length > 0 && plain.every(({ cells }) => !textOf(cells[next]))
  const fileSigns =
    weightOf(countIn(plain, isWrittenInFull)) +
    weightOf(countIn(sure, ({ cells }) => usual.test(textOf(cells[telling])))) -
    Number(isUnused)

  const figures = new Set([...plain, ...splits].map(({ cells }) => textOf(cells[next])))
  return splits.filter((split) => {
    const second = split.pieces[1] ?? ''
    if (nextIsMoney) return fileSigns + ownSigns(split, true) < PROOF
    if (second.includes('.')) return true
    const isInSeries =
      /^\d{3}$/.test(second) &&
      [-1, 1].some((step) => figures.has(String(Number(second) + step).padStart(3, '0')))
    return !isInSeries && fileSigns + ownSigns(split, false) < PROOF
  })
}

/** Of the rows that can be read both ways, those that nothing shows to be right as they stand. */
export function unprovenSplits(
  splits: Split[],
  lines: Line[],
  header: Header,
  amounts: Set<number>
): Split[] {
  // Rows of several lengths show that this file does leave out cells.
  if (lines.some(({ cells }) => cells.length !== lines[0]?.cells.length)) return splits
  return [...amounts].flatMap((at) => {
    const here = splits.filter((split) => split.at === at)
    if (here.length === 0) return []
    const doubted = new Set(here.map(({ line }) => line))
    const plain = lines.filter(({ line }) => !doubted.has(line))
    return unprovenAt(here, plain, header, amounts)
  })
}
