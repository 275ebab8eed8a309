import type { RowError } from '@coop/contracts'
import { textOf, type Cell } from '@coop/domain'
import type { PlainLayout } from './columns'
import type { Line } from './grid'
import type { Header } from './header'

const TOTAL = /^(grand )?totals?( rs| amount)?\W{0,3}$/i
const SIGNED =
  /^(sign(ed|ature)|sd\/-|(prepared|checked|approved|verified) by|(hon\S* )?(secretary|treasurer|president|chair(man|person)|manager|accountant)\W*$)/i
const AMOUNT = /^\D{0,6}\d[\d\s.,]*\D{0,6}$/
const FIGURE_OR_CONTACT = /^[\d\s.,]+$|^\+[\d\s()-]+$|\w@\w/
const WORDS = /\p{L}[^\p{L}\w]*\s|^\D+$/u
const FOOTER_ROWS = 10

/** The required columns in which a row has nothing. */
function lacking({ cells }: Line, header: Header, { columns }: PlainLayout): string[] {
  return [...header.places]
    .filter(([name, at]) => !columns[name]?.optional && !textOf(cells[at]))
    .map(([name]) => name)
}

/** An account may be called Treasurer: money, a telephone or an address shows its row to be real. */
function holdsData({ cells }: Line, header: Header, { columns }: PlainLayout): boolean {
  const amounts = [...header.places].filter(([name]) => columns[name]?.type === 'amount')
  return (
    amounts.some(([, at]) => AMOUNT.test(textOf(cells[at]))) ||
    cells.some((cell) => FIGURE_OR_CONTACT.test(textOf(cell)))
  )
}

function roleOf(line: Line, header: Header, layout: PlainLayout): string | undefined {
  const cellsOf = (type: string): string[] =>
    [...header.places]
      .filter(([name]) => layout.columns[name]?.type === type && !layout.columns[name].optional)
      .map(([, at]) => textOf(line.cells[at]))
  const isTotal = (cell: Cell): boolean => TOTAL.test(textOf(cell))
  const isPartial = lacking(line, header, layout).length > 0
  if (cellsOf('number').some(isTotal) || (isPartial && line.cells.some(isTotal))) return 'a total'
  const isSigned = cellsOf('number').some((cell) => SIGNED.test(cell))
  return isSigned && !holdsData(line, header, layout) ? 'a signature' : undefined
}

/** Words alone, and too few of them for a row. It may still be a row that was left half done. */
function noteProblem(line: Line, header: Header, layout: PlainLayout): RowError | undefined {
  const [missing] = lacking(line, header, layout)
  const filled = line.cells.map(textOf).filter(Boolean)
  if (!missing || !filled.every((cell) => WORDS.test(cell))) return undefined
  const message =
    `This line has no ${missing}, and seems to be a note or a signature under the table. ` +
    'Delete it, or fill in the row.'
  return { line: line.line, column: null, message }
}

/** Takes what stands under the table off the end of `lines`, and says what became of it. */
export function takeFooter(
  lines: Line[],
  header: Header,
  layout: PlainLayout
): { notes: string[]; problems: RowError[] } {
  const [notes, problems]: [string[], RowError[]] = [[], []]
  for (const line of lines.slice(-FOOTER_ROWS).reverse()) {
    const role = roleOf(line, header, layout)
    const problem = role ? undefined : noteProblem(line, header, layout)
    if (role) notes.unshift(`Line ${line.line} is ${role}, and is left out.`)
    else if (problem) problems.push(problem)
    else break
    lines.pop()
  }
  return { notes, problems }
}
