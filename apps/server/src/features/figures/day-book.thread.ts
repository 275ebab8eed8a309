import type { BookDay, DayEntry } from '@coop/contracts'
import {
  bookOf,
  countOf,
  entryDetails,
  formatRange,
  groupBy,
  sumDecimals,
  type Book,
} from '@coop/domain'
import type { Issue } from '../../platform/pdf/issue'
import { Paper } from '../../platform/pdf/paper'
import { drawTable, type Column, type TableRow } from '../../platform/pdf/table'
import type { ReportPeriod } from './period'

export interface DayBookInput extends Issue {
  period: ReportPeriod
  days: BookDay[]
  /** Each a JSON list of `DayEntry`, in order. */
  batches: string[]
}

const sides = [
  { kind: 'debit', sum: 'debits' },
  { kind: 'credit', sum: 'credits' },
] as const

const wordColumns: Column[] = [
  { heading: 'Date', holds: 'short' },
  { heading: 'Account', holds: 'short' },
  { heading: 'Member', holds: 'words' },
  { heading: 'Details', holds: 'words' },
]

const detailsOf = (entry: DayEntry): string =>
  [entryDetails(entry.type, entry), entry.reference].filter(Boolean).join(' · ')

function drawDays(paper: Paper, { days, batches }: DayBookInput): void {
  const entries = batches.flatMap((batch) => JSON.parse(batch) as DayEntry[])
  const hasLoans = entries.some(({ type }) => bookOf(type) === 'loans')
  const shown: Book[] = hasLoans ? ['savings', 'loans'] : ['savings']
  const amounts = shown.flatMap((book) => sides.map((side) => ({ book, ...side })))

  const entryRow = (entry: DayEntry): TableRow => ({
    cells: [
      ...[paper.date(entry.date), entry.accountNo, entry.fullName, detailsOf(entry)],
      ...amounts.map(({ book, kind }) =>
        bookOf(entry.type) === book && entry.kind === kind ? paper.amount(entry.amount) : ''
      ),
    ],
  })
  const totalRow = (date: string, label: string, of: BookDay[]): TableRow => ({
    isSum: true,
    cells: [
      ...[
        date,
        '',
        label,
        countOf(
          of.reduce((sum, day) => sum + day.entries, 0),
          'transaction'
        ),
      ],
      ...amounts.map(({ book, sum }) => paper.amount(sumDecimals(of.map((day) => day[book][sum])))),
    ],
  })

  const byDate = groupBy(entries, ({ date }) => date)
  const rows = days.flatMap((day) => [
    ...(byDate.get(day.date) ?? []).map(entryRow),
    totalRow(paper.date(day.date), 'Total for the day', [day]),
  ])
  const amountColumns = amounts.map(({ book, kind }): Column => {
    return { heading: `${book === 'loans' ? 'Loan' : 'Savings'} ${kind}`, holds: 'amount' }
  })
  drawTable(paper, {
    columns: [...wordColumns, ...amountColumns],
    rows: [...rows, totalRow('', 'Total for the period', days)],
    isSigned: true,
  })
}

export default function renderDayBook(input: DayBookInput): Buffer {
  const { society, period } = input
  const paper = new Paper(input, { title: 'Day book', landscape: true })
  const subject = `Amounts in ${society.currency}`
  paper.begin({ title: 'Day book', subtitle: formatRange(period, society.dateOrder), subject })
  paper.note(`${subject}. Opening balances are left out, since no money moved.`)
  drawDays(paper, input)
  paper.signature()
  return paper.finish()
}
