import type { RowError } from '@coop/contracts'
import { countOf, textOf, type Cell } from '@coop/domain'
import { isBlank, type Line } from '../files/tab'
import { isWhole, type Reading, type Slot } from './reading'

/** 99,99,99,99,999.99 is the longest. */
const MOST_PIECES = 5
const ASKED_ONE_BY_ONE = 50
const AFTER_COMMA = /^\d{1,3}(?!\d)/

/** A row with some of its cells joined into one amount. */
interface Join {
  slot: Slot
  pieces: string[]
  cells: Cell[]
}

/** Each way in which joining cells at their commas makes one amount. */
function joinsIn({ cells, written }: Line, { slots, habits }: Reading): Join[] {
  const joins: Join[] = []
  for (const slot of slots) {
    const { place, column } = slot
    if (column.type !== 'amount') continue
    for (let end = place + 2; end <= place + MOST_PIECES; end++) {
      if (!AFTER_COMMA.test(String(cells[end - 1]))) break
      const pieces = cells.slice(place, end).map(String)
      const amount = pieces.join(',')
      // A quotation mark between them shows that they are two cells.
      if (!/\d$/.test(pieces[0] ?? '') || (written && !written.includes(amount))) break
      const joined = [...cells.slice(0, place), amount, ...cells.slice(end)]
      const reading = slot.read(joined)
      const isUsual = reading.ok && reading.decimalMark === habits.moneyStyle.decimalMark
      if (isUsual) joins.push({ slot, pieces, cells: joined })
    }
  }
  return joins
}

function bothReadings(line: Line, { slot, pieces }: Join, { problems }: Reading): RowError {
  const [first, ...rest] = pieces
  const apart = `${first}, with ${rest.join(' and ')} in the next column${rest[1] ? 's' : ''}`
  const message = `"${slot.heading}" is either ${pieces.join(',')} or else ${apart}.`
  return problems.at(line.line, slot.name, message)
}

function splitFault({ pieces }: Join): string {
  const amount = pieces.join(',')
  return `${amount} seems to be one amount, split at its comma. Put it in quotation marks.`
}

function askOne(row: RowError, { pieces }: Join, { questions }: Reading): string | null {
  return questions.choose(
    { topic: 'split_row', message: `Which is line ${row.line}?`, rows: [row] },
    [
      { value: 'joined', label: `One amount: ${pieces.join(',')}` },
      { value: 'apart', label: `Separate cells: ${pieces.join(' and ')}` },
    ]
  )
}

type Doubt = { line: Line; join: Join; hasOthers: boolean }

function askAbout(doubts: Doubt[], reading: Reading): void {
  const rows = doubts.map(({ line, join }) => bothReadings(line, join, reading))
  const count = countOf(doubts.length, 'row')
  const message = `${count} can be read in two ways, because a comma may be part of an amount.`
  const oneByOne = doubts.length > 1 && doubts.length <= ASKED_ONE_BY_ONE
  const forAll = reading.questions.choose({ topic: 'split_amount', message, rows }, [
    { value: 'apart', label: 'The comma separates two columns' },
    { value: 'joined', label: 'The comma is part of the amount' },
    ...(oneByOne ? [{ value: 'each', label: 'Ask me for each row' }] : []),
  ])
  doubts.forEach(({ line, join, hasOthers }, index) => {
    const row = rows[index]
    if ((forAll === 'each' && row ? askOne(row, join, reading) : forAll) !== 'joined') return
    if (!hasOthers) return void (line.cells = join.cells)
    line.fault = 'These cells can be joined in several ways. Put each amount in quotation marks.'
  })
}

/**
 * In a text file, an amount such as 12,500 without quotation marks falls into two cells. Where the
 * row is whole both as it stands and joined, the office is asked. Where it is whole only joined,
 * or is too long, it gets a fault.
 */
export function settleCommas(
  lines: Line[],
  { separator, width }: { separator: string; width: number },
  reading: Reading
): void {
  const { slots } = reading
  const fits = (cells: Cell[]): boolean => isBlank(cells.slice(width))
  const checks = slots.filter(({ column, name }) => column.isCheck || name === 'total')

  const doubts: Doubt[] = []
  for (const line of lines) {
    if (line.fault) continue
    // Joining moves the later cells left, which must not take away the row's own check.
    const ownChecks = checks.filter(({ place }) => textOf(line.cells[place]))
    const isValid = ({ cells }: Join): boolean =>
      fits(cells) && isWhole(cells, slots) && ownChecks.every(({ place }) => textOf(cells[place]))
    const joins = separator === ',' ? joinsIn(line, reading) : []
    const [join, other] = joins.filter(isValid)
    if (join && fits(line.cells) && isWhole(line.cells, slots)) {
      const again = joinsIn({ ...line, cells: join.cells }, reading).some(
        (next) => next.slot !== join.slot && isValid(next)
      )
      doubts.push({ line, join, hasOthers: !!other || again })
    } else if (join || !fits(line.cells)) {
      const likeliest = join ?? joins.at(-1)
      if (likeliest) line.faultIn = likeliest.slot.name
      line.fault = likeliest
        ? splitFault(likeliest)
        : `This row has ${line.cells.length} cells but there are ${width} headings. ` +
          `Put any cell that holds a "${separator}" in quotation marks.`
    }
  }
  if (doubts.length > 0) askAbout(doubts, reading)
}
