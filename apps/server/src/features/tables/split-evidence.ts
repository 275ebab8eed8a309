import { textOf } from '@coop/domain'
import type { Line } from './grid'
import type { Header } from './header'
import { FIGURE, HABIT_ROWS, repeatsOf, runningBalances, subtracts } from './split-proof'

// In a row that is no longer than the others, 12,500 is either two cells, or one amount in a row
// that leaves out its last cell. It is taken as two only on evidence: two signs, or one habit.

export interface Split extends Line {
  column: string
  /** Where the amount starts. */
  at: number
  pieces: string[]
}

const PROOF = 2
const MONEY_HEADING = /bal|total|outstanding|arrear|amount|interest|principal/i
/** Cancelled vouchers leave gaps. */
const SERIES_GAP = 10
const ROUND_SUM = /(^|\D)\d\d?,\d[05]0/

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

/** The lines whose figure follows on from the one above or below, as voucher numbers do. */
function seriesIn(lines: Line[], at: number): { members: Set<number>; isTheRule: boolean } {
  const figures = lines
    .filter(({ cells }) => /^\d+$/.test(textOf(cells[at])))
    .map(({ line, cells }) => ({ line, figure: Number(cells[at]) }))
  const within = (least: number, most: number): number[] =>
    figures.flatMap(({ line, figure }, index) => {
      const steps = [-1, 1].map((by) => Math.abs(figure - (figures[index + by]?.figure ?? NaN)))
      return steps.some((step) => step >= least && step <= most) ? [line] : []
    })
  const consecutive = within(1, 1)
  const isTheRule = consecutive.length > figures.length / 2
  return { members: new Set(isTheRule ? within(0, SERIES_GAP) : consecutive), isTheRule }
}

/** Those of one amount column that the rest of the file does not bear out. */
function unprovenAt(splits: Split[], lines: Line[], header: Header, amounts: Set<number>): Split[] {
  const next = (splits[0]?.at ?? 0) + 1
  if (splits.length === 0 || !header.cells[next]) return splits
  const isMoney = (at: number): boolean =>
    amounts.has(at) || MONEY_HEADING.test(header.cells[at] ?? '')
  const nextIsMoney = isMoney(next)
  const doubted = new Set(splits.map(({ line }) => line))
  const plain = lines.filter(({ line }) => !doubted.has(line))
  const sure = [...plain, ...splits.filter((split) => ownSigns(split, nextIsMoney) >= PROOF)]

  const isUnused = plain.length > 0 && plain.every(({ cells }) => !textOf(cells[next]))
  const writingSigns = weightOf(countIn(plain, isWrittenInFull)) - Number(isUnused)
  // A second amount is a figure either way, so there it is the last column that tells.
  const telling = amounts.has(next) ? header.cells.length - 1 : next
  const usual = isMoney(telling) ? FIGURE : /^\d{1,3}$/
  const columnSigns = weightOf(countIn(sure, ({ cells }) => usual.test(textOf(cells[telling]))))
  if (nextIsMoney) {
    const balances = runningBalances(amounts.has(next) ? [] : lines, next - 1)
    return splits.filter(
      (split) =>
        !balances.has(split.line) && writingSigns + columnSigns + ownSigns(split, true) < PROOF
    )
  }

  const series = seriesIn(lines, next)
  const repeats = repeatsOf(plain, next - 1)
  return splits.filter((split) => {
    if (split.pieces[1]?.includes('.')) return true
    if (series.members.has(split.line) || repeats(split)) return false
    const fitsColumn = !series.isTheRule && !ROUND_SUM.test(split.pieces.join(','))
    return writingSigns + (fitsColumn ? columnSigns : 0) + ownSigns(split, false) < PROOF
  })
}

/** Of the rows that can be read both ways, those that nothing shows to be right as they stand. */
export function unprovenSplits(
  splits: Split[],
  lines: Line[],
  header: Header,
  amounts: Set<number>
): Split[] {
  const open = splits.filter((split) => !subtracts(split, split.at, amounts))
  // Rows of several lengths show that this file does leave out cells.
  if (lines.some(({ cells }) => cells.length !== lines[0]?.cells.length)) return open
  return [...amounts].flatMap((at) => {
    const here = open.filter((split) => split.at === at)
    return unprovenAt(here, lines, header, amounts)
  })
}
