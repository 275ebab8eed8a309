import { bookNames, books, formatRange, laterStartsNote } from '@coop/domain'
import { drawFigureTable } from '../../platform/pdf/figure-table'
import type { Issue } from '../../platform/pdf/issue'
import { Paper } from '../../platform/pdf/paper'
import type { FigureReport } from './figure-files'
import type { ReportPeriod } from './period'

export interface FiguresInput extends Issue, FigureReport {
  title: string
  period: ReportPeriod
}

/** A title, the headings, one line, its total and the signature. */
const SHORTEST_SIGNED_TABLE = 190

export default function renderFigures(input: FiguresInput): Buffer {
  const { society, title, period, headings, lines, laterStarts } = input
  const paper = new Paper(input, { title, landscape: true })
  const subject = `Amounts in ${society.currency}`
  paper.begin({ title, subtitle: formatRange(period, society.dateOrder), subject })
  if (laterStarts > 0) paper.note(laterStartsNote(laterStarts))
  const used = books.filter((book) => lines[book].length > 0)
  if (used.length === 0) paper.note('No account had been opened by the end of this period.')
  for (const book of used) {
    const isSigned = book === used.at(-1)
    if (isSigned) paper.makeRoom(SHORTEST_SIGNED_TABLE)
    paper.section(`${bookNames[book]}, in ${society.currency}`)
    drawFigureTable(paper, { book, headings, lines: lines[book], isSigned })
  }
  paper.signature()
  return paper.finish()
}
