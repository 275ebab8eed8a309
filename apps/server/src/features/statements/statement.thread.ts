import { bookOf, figureColumns, formatRange, type CalendarDate } from '@coop/domain'
import { Paper, type Figure } from '../../platform/pdf/paper'
import { drawAccountFacts, subjectOf, type AccountIssue } from './account-facts'
import { drawLedger, type Ledger } from './ledger-table'

export interface StatementInput extends AccountIssue, Ledger {
  /** The day that was asked for, where the account's books start later. */
  askedFrom: CalendarDate | undefined
}

function drawSummary(paper: Paper, { account, totals }: StatementInput): void {
  const book = bookOf(account.type)
  const figures = figureColumns(book, [totals]).map(({ heading, of }): Figure => [
    heading,
    of(totals),
  ])
  if (book === 'loans') return paper.figures(figures)
  paper.figures([
    ['Opening balance', totals.opening],
    ['Money in', totals.credits],
    ['Money out', totals.debits],
    ['Closing balance', totals.closing],
  ])
  const categories = figures.slice(1, -1)
  // With only money paid in and out, this would repeat the figures above.
  if (categories.length > 2) paper.figures(categories, { small: true })
}

export default function renderStatement(input: StatementInput): Buffer {
  const { society, account, period, askedFrom } = input
  const title = bookOf(account.type) === 'loans' ? 'Loan statement' : 'Account statement'
  const paper = new Paper(input, { title: `${title} ${account.accountNo}` })
  const subtitle = formatRange(period, society.dateOrder)
  paper.begin({ title, subtitle, subject: subjectOf(account) })
  drawAccountFacts(paper, input)
  if (askedFrom) {
    const [start, asked] = [paper.date(period.from), paper.date(askedFrom)]
    paper.note(
      `This statement starts on ${start}, not ${asked}. The account has no earlier figures.`
    )
  }
  drawSummary(paper, input)
  drawLedger(paper, account.type, input)
  return paper.finish()
}
