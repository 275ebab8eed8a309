import {
  bookNames,
  bookOf,
  books,
  formatRange,
  sumDecimals,
  sumFigures,
  type Book,
  type DateRange,
  type MovementCategory,
} from '@coop/domain'
import { drawFigureTable } from '../../platform/pdf/figure-table'
import type { Issue } from '../../platform/pdf/issue'
import type { Figure, Paper } from '../../platform/pdf/paper'
import type { AccountFigures, Holding } from '../figures/service'

export interface YearIssue extends Issue {
  period: Required<DateRange>
}

const alwaysShown: Record<Book, MovementCategory[]> = {
  savings: ['interest', 'dividend'],
  loans: ['interest'],
}

const inBook = (book: Book, accounts: AccountFigures[]): AccountFigures[] =>
  accounts.filter(({ type }) => bookOf(type) === book)

/** Savings, then loans. An account that shows no money in the period is left out. */
export function accountsWithFigures({ accounts }: Holding): AccountFigures[] {
  return books
    .flatMap((book) => inBook(book, accounts))
    .filter(({ opening, byCategory }) =>
      [opening, ...Object.values(byCategory)].some((amount) => amount !== '0.00')
    )
}

function drawCertificate(paper: Paper, { period }: YearIssue, holding: Holding): void {
  const { fullName, membershipNo, accounts } = holding
  const { interest, dividend } = sumFigures(inBook('savings', accounts)).byCategory
  const figures: Figure[] = [
    ['Interest on savings', interest],
    ['Dividend', dividend],
  ]
  const loans = inBook('loans', accountsWithFigures(holding))
  if (loans.length > 0) {
    const charged = sumDecimals([sumFigures(loans).byCategory.interest], -1)
    figures.push(['Interest charged on loans', charged])
  }
  paper.section('Interest certificate')
  paper.note(
    `This is to certify that the society entered these amounts in the accounts of ${fullName}, ` +
      `membership no. ${membershipNo}, from ${paper.date(period.from)} to ${paper.date(period.to)}.`,
    { size: 9.5 }
  )
  paper.figures(figures)
  for (const { accountNo, startsOn } of accounts) {
    if (!startsOn) continue
    const gap = `Account ${accountNo} has no figures before ${paper.date(startsOn)}`
    paper.note(`${gap}, so nothing earlier is counted here.`)
  }
}

/** Begins a member's statement of the year: the certificate, then a line for each account. */
export function drawYearPage(paper: Paper, issue: YearIssue, holding: Holding): void {
  const { society, period } = issue
  const { fullName, membershipNo } = holding
  paper.begin({
    title: 'Statement of the year',
    subtitle: formatRange(period, society.dateOrder),
    subject: `${fullName} · Membership no. ${membershipNo}`,
  })
  paper.facts([['Member', fullName]], [['Membership no.', membershipNo]])
  drawCertificate(paper, issue, holding)
  const accounts = accountsWithFigures(holding)
  if (accounts.length === 0) paper.note('The books show no money for this member in this period.')
  for (const book of books) {
    const lines = inBook(book, accounts).map((account) => ({
      ...account,
      names: [`${account.schemeName} ${account.accountNo}`],
    }))
    if (lines.length === 0) continue
    paper.section(`${bookNames[book]}, in ${society.currency}`)
    drawFigureTable(paper, { book, headings: ['Account'], lines, keep: alwaysShown[book] })
  }
  paper.signature()
}
