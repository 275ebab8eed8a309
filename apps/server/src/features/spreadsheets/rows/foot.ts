import { formatFigure, sumMoney, textOf, toDecimal } from '@coop/domain'
import type { Line } from '../files/tab'
import { amountIn, isWhole, wordsOf, type Reading } from './reading'

const FOOT_LINES = 10
const ONLY_TOTAL = /^(grand )?totals?( rs| amount)?\W{0,3}$/i
const HAS_TOTAL = /\b(sub)?totals?\b/i
const WORDS = /\p{L}[^\p{L}\w]*\s|^\D+$/u
const DIGIT = /\d/

/** What a totals row says of each column of amounts, and what the rows above it add up to. */
function sumsOf(
  total: Line,
  above: Line[],
  { slots }: Reading
): { heading: string; said: bigint; read: bigint }[] {
  return slots.flatMap((slot) => {
    const said = slot.name === 'balance' ? null : amountIn(total, slot)
    if (said === null) return []
    const read = sumMoney(above.map((line) => amountIn(line, slot) ?? 0))
    return [{ heading: slot.heading, said: BigInt(said), read }]
  })
}

/** What the last of `lines` is. `unsure` is a whole row that may still be no part of the table. */
function roleOfLast(lines: Line[], reading: Reading): 'row' | 'total' | 'note' | 'unsure' {
  const [first, last] = [lines[0], lines.at(-1)]
  if (!first || !last || last.fault) return 'row'
  const needed = reading.slots.filter(({ isNeeded }) => isNeeded)
  const keysOf = ({ cells }: Line): string[] =>
    needed.filter(({ column }) => column.type === 'number').map(({ place }) => textOf(cells[place]))
  const keys = keysOf(last)
  if (keys.some((key) => ONLY_TOTAL.test(key))) return 'total'
  const lacksNumber = !DIGIT.test(keys.join())
  if (isWhole(last.cells, needed)) {
    const isUnlike = lacksNumber && DIGIT.test(keysOf(first).join())
    return isUnlike || keys.some((key) => HAS_TOTAL.test(key)) ? 'unsure' : 'row'
  }

  const texts = last.cells.map(textOf).filter(Boolean)
  const isBare = needed.every(
    ({ column, place }) => column.type === 'amount' || !DIGIT.test(textOf(last.cells[place]))
  )
  const labels = isBare ? texts : keys
  if (labels.some((text) => HAS_TOTAL.test(text))) return 'total'
  if (texts.every((text) => WORDS.test(text))) return 'note'
  const sums = isBare ? sumsOf(last, lines.slice(0, -1), reading) : []
  return sums.length > 0 && sums.every(({ said, read }) => said === read) ? 'total' : 'row'
}

/** Takes what stands under the table off the end of `lines`, and gives its totals row, if any. */
export function takeFoot(lines: Line[], reading: Reading): Line | undefined {
  const { questions, problems, notes } = reading
  const remark = (line: Line): ReturnType<typeof problems.at> =>
    problems.at(line.line, null, wordsOf(line))
  const isLeftOut = (line: Line): boolean => {
    const message = `Is ${problems.nameOf(line.line)} a row of the table, or a total under it?`
    const answer = questions.choose({ topic: 'last_row', message, rows: [remark(line)] }, [
      { value: 'total', label: 'A total or a note: leave it out' },
      { value: 'row', label: 'A row like the others' },
    ])
    return answer !== 'row'
  }

  const [totals, remarks]: [Line[], Line[]] = [[], []]
  for (const line of lines.slice(-FOOT_LINES).reverse()) {
    const role = roleOfLast(lines, reading)
    if (role === 'row' || (role === 'unsure' && !isLeftOut(line))) break
    ;(role === 'note' ? remarks : totals).unshift(line)
    lines.pop()
  }
  if (remarks.length > 0) {
    const message = 'Under the table are words that make no whole row. Leave them out?'
    questions.confirm({ topic: 'under_table', message, rows: remarks.map(remark) })
  }
  if (totals.length > 0) {
    notes.push(`Left out as a total: ${problems.nameAll(totals.map(({ line }) => line))}.`)
  }
  return totals[0]
}

export function compareTotals(total: Line, above: Line[], reading: Reading): void {
  const { problems, questions, notes, habits } = reading
  const sums = sumsOf(total, above, reading)
  const figure = (units: bigint): string => formatFigure(toDecimal(units), habits.moneyStyle)
  const differences = sums
    .filter(({ said, read }) => said !== read)
    .map(
      ({ heading, said, read }) =>
        `The total of ${heading} is ${figure(said)}, but its rows add up to ${figure(read)}.`
    )
  const place = problems.nameOf(total.line)
  if (differences.length > 0) {
    questions.confirm({
      topic: 'total_differs',
      message: `${differences[0]} Go on with the rows as they are, in spite of ${place}?`,
      rows: differences.map((message) => problems.at(total.line, null, message)),
    })
  } else if (sums.length > 0) notes.push(`The totals on ${place} agree with the rows.`)
}
