import type { PeriodTotals } from '@coop/contracts'
import { countOf, formatRange, type DateRange } from '@coop/domain'
import { Paper } from '../../platform/pdf/paper'
import { drawTable, type Column, type TableRow } from '../../platform/pdf/table'
import { drawAccountFacts, subjectOf, type AccountIssue } from './account-facts'
import { toStatementRow, type StoredRow } from './rows'

export interface StatementInput extends AccountIssue {
  period: Required<DateRange>
  totals: PeriodTotals
  /** Each a JSON list of `StoredRow`, oldest first: text crosses to a worker fastest. */
  batches: string[]
}

const columns: Column[] = [
  { heading: 'Date', holds: 'short' },
  { heading: 'Details', holds: 'words' },
  { heading: 'Reference', holds: 'words' },
  { heading: 'Debit', holds: 'amount' },
  { heading: 'Credit', holds: 'amount' },
  { heading: 'Balance', holds: 'amount' },
]

function balanceRow(label: string, amount: string | undefined, date = ''): TableRow {
  return { cells: [date, label, '', '', '', amount], isSum: true }
}

function drawLedger(paper: Paper, { batches, period, totals }: StatementInput): void {
  const { money } = paper
  const entries = batches
    .flatMap((batch) => JSON.parse(batch) as StoredRow[])
    .map(toStatementRow)
    .map(({ date, description, reference, debit, credit, balance }) => ({
      cells: [
        paper.date(date),
        description ?? (credit ? 'Credit' : 'Debit'),
        reference ?? '',
        debit ? money(debit) : '',
        credit ? money(credit) : '',
        money(balance),
      ],
    }))
  const count = entries.length > 0 ? countOf(entries.length, 'transaction') : 'No transactions'
  const rows = [
    balanceRow('Opening balance', money(totals.opening), paper.date(period.from)),
    ...entries,
    { cells: ['Total', count, '', money(totals.debits), money(totals.credits)], isSum: true },
    balanceRow('Closing balance', money(totals.closing), paper.date(period.to)),
  ]
  drawTable(paper, { columns, rows, carry: (label, { cells }) => balanceRow(label, cells.at(-1)) })
}

export default function renderStatement(input: StatementInput): Buffer {
  const { society, account, period, totals } = input
  const paper = new Paper(input, { title: `Account statement ${account.accountNo}` })
  const subtitle = formatRange(period, society.dateOrder)
  paper.begin({ title: 'Account statement', subtitle, subject: subjectOf(account) })
  drawAccountFacts(paper, input)
  paper.figures([
    ['Opening balance', totals.opening],
    ['Money in', totals.credits],
    ['Money out', totals.debits],
    ['Closing balance', totals.closing],
  ])
  drawLedger(paper, input)
  return paper.finish()
}
