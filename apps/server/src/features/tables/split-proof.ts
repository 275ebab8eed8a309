import { groupBy, textOf, type Cell } from '@coop/domain'
import type { Line } from './grid'

// Each of these is enough by itself to show that the cell at `at` and the next really are two.

export const FIGURE = /^-?\d+(\.\d+)?$/
/** So many rows make a habit. */
export const HABIT_ROWS = 5

const figureOf = (cell: Cell | undefined): number =>
  FIGURE.test(textOf(cell)) ? Number(cell) : NaN
const isNear = (left: number, right: number): boolean => Math.abs(left - right) < 0.005

/** As what is due, less what was recovered, gives what is outstanding. */
export function subtracts({ cells }: Line, at: number, amounts: Set<number>): boolean {
  return [at - 1, at].some((first) => {
    const [due = NaN, recovered = NaN, left = NaN] = cells.slice(first, first + 3).map(figureOf)
    return amounts.has(first) && amounts.has(first + 1) && isNear(due - recovered, left)
  })
}

/** The lines whose next cell differs by their amount from the one above or below, as balances do. */
export function runningBalances(lines: Line[], at: number): Set<number> {
  const carried = lines.filter(({ cells }, index) =>
    [lines[index - 1], lines[index + 1]].some((other) => {
      const change = figureOf(cells[at + 1]) - figureOf(other?.cells[at + 1])
      return isNear(Math.abs(change), figureOf(cells[at]))
    })
  )
  return new Set(carried.map(({ line }) => line))
}

/** Whether a line's next cells are where the plain lines have them: a code, or words like "Cash". */
export function repeatsOf(plain: Line[], at: number): (line: Line) => boolean {
  const [next, after] = [at + 1, at + 2]
  const inNext = groupBy(plain, ({ cells }) => textOf(cells[next]))
  const inAfter = groupBy(plain, ({ cells }) => textOf(cells[after]))
  const hasShortFigures = [...inNext.keys()].some((cell) => /^\d{1,3}$/.test(cell))
  return ({ cells }) => {
    const words = textOf(cells[after])
    const staysPut = /\p{L}/u.test(words) && inAfter.has(words) && !inNext.has(words)
    const repeats = inNext.get(textOf(cells[next]))?.length ?? 0
    return repeats >= HABIT_ROWS || (staysPut && hasShortFigures)
  }
}
