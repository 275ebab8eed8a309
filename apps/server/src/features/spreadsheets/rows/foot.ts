import { countOf, formatFigure, sumMoney, textOf, toDecimal } from '@coop/domain'
import type { Line } from '../files/tab'
import { amountIn, isWhole, wordsOf, type Reading, type Slot } from './reading'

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
): { slot: Slot; said: bigint | null; read: bigint }[] {
  return slots.flatMap((slot) => {
    if (slot.column.type !== 'amount' || slot.name === 'balance') return []
    const said = amountIn(total, slot)
    const read = sumMoney(above.map((line) => amountIn(line, slot) ?? 0))
    return [{ slot, said: said === null ? null : BigInt(said), read }]
  })
}

const keysOf = ({ cells }: Line, needed: Slot[]): string[] =>
  needed.filter(({ column }) => column.type === 'number').map(({ place }) => textOf(cells[place]))

/** Whether a line lacks every number and date that a row needs. */
const isBare = ({ cells }: Line, needed: Slot[]): boolean =>
  needed.every(({ column, place }) => column.type === 'amount' || !DIGIT.test(textOf(cells[place])))

function saysTotal(line: Line, needed: Slot[]): boolean {
  const labels = isBare(line, needed) ? line.cells.map(textOf) : keysOf(line, needed)
  return labels.some((text) => HAS_TOTAL.test(text))
}

/** What the last of `lines` is. `unsure` is a whole row that may still be no part of the table. */
function roleOfLast(lines: Line[], reading: Reading): 'row' | 'total' | 'note' | 'unsure' {
  const [first, last] = [lines[0], lines.at(-1)]
  if (!first || !last || last.fault) return 'row'
  const needed = reading.slots.filter(({ isNeeded }) => isNeeded)
  const keys = keysOf(last, needed)
  if (keys.some((key) => ONLY_TOTAL.test(key))) return 'total'
  const lacksNumber = !DIGIT.test(keys.join())
  if (isWhole(last.cells, needed)) {
    const isUnlike = lacksNumber && DIGIT.test(keysOf(first, needed).join())
    return isUnlike || keys.some((key) => HAS_TOTAL.test(key)) ? 'unsure' : 'row'
  }

  const texts = last.cells.map(textOf).filter(Boolean)
  if (saysTotal(last, needed)) return 'total'
  if (texts.every((text) => WORDS.test(text))) return 'note'
  const sums = isBare(last, needed) ? sumsOf(last, lines.slice(0, -1), reading) : []
  const given = sums.filter(({ said }) => said !== null)
  return given.length > 0 && given.every(({ said, read }) => said === read) ? 'total' : 'row'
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

/** Parts the totals of departments or pages from the rows, unless the office says otherwise. */
export function takeSubtotals(lines: Line[], reading: Reading): { rows: Line[]; totals: Line[] } {
  const { slots, questions, problems } = reading
  const needed = slots.filter(({ isNeeded }) => isNeeded)
  // The last line has been settled as a row already.
  const totals = lines.slice(0, -1).filter((line) => !line.fault && saysTotal(line, needed))
  if (totals.length === 0) return { rows: lines, totals }
  const count = countOf(totals.length, 'line within the table looks', 'lines within the table look')
  const rows = totals.map((line) => problems.at(line.line, null, wordsOf(line)))
  const answer = questions.choose({ topic: 'subtotals', message: `${count} like a total.`, rows }, [
    { value: 'total', label: 'Totals: leave them out' },
    { value: 'row', label: 'Rows like the others' },
  ])
  const taken = new Set(answer === 'row' ? [] : totals)
  return { rows: lines.filter((line) => !taken.has(line)), totals: [...taken] }
}

/** Each total is that of the rows since the total before it, or else of all the rows above it. */
export function compareTotals(totals: Line[], rows: Line[], reading: Reading): void {
  const { problems, questions, notes, habits } = reading
  const figure = (units: bigint): string => formatFigure(toDecimal(units), habits.moneyStyle)
  const soFar = new Map<Slot, bigint>()
  const compared = new Set<number>()
  const differences: { line: number; message: string }[] = []
  let end = 0
  for (const total of totals) {
    const [start, { line }] = [end, total]
    while ((rows[end]?.line ?? line) < line) end++
    for (const { slot, said, read } of sumsOf(total, rows.slice(start, end), reading)) {
      const all = (soFar.get(slot) ?? 0n) + read
      soFar.set(slot, all)
      if (said === null) continue
      compared.add(line)
      if (said === read || said === all) continue
      const sum = figure(start === end ? all : read)
      const message = `The total of ${slot.heading} is ${figure(said)}, but its rows add up to ${sum}.`
      differences.push({ line, message })
    }
  }
  const [first] = differences
  if (first) {
    const place = problems.nameOf(first.line)
    questions.confirm({
      topic: 'total_differs',
      message: `${first.message} Go on with the rows as they are, in spite of ${place}?`,
      rows: differences.map(({ line, message }) => problems.at(line, null, message)),
    })
  } else if (compared.size > 0) {
    notes.push(`The totals on ${problems.nameAll([...compared])} agree with the rows.`)
  }
}
