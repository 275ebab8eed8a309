import type { PeriodTotals } from '@coop/contracts'
import {
  bookOf,
  countOf,
  entryDetails,
  shownBalance,
  type AccountType,
  type DateRange,
  type Decimal,
} from '@coop/domain'
import type { Paper } from '../../platform/pdf/paper'
import { drawTable, type Column, type TableRow } from '../../platform/pdf/table'
import { statementRows } from './rows'

/** One account's period. */
export interface Ledger {
  period: Required<DateRange>
  totals: PeriodTotals
  /** From `selectBatches`: text crosses to a worker fastest. */
  batches: string[]
}

const ledgerWords = {
  savings: {
    opening: 'Opening balance',
    closing: 'Closing balance',
    amounts: ['Debit', 'Credit', 'Balance'],
  },
  loans: {
    opening: 'Owed at the start',
    closing: 'Owed at the end',
    amounts: ['Added', 'Taken off', 'You owe'],
  },
} as const

const wordColumns: Column[] = [
  { heading: 'Date', holds: 'short' },
  { heading: 'Details', holds: 'words' },
  { heading: 'Reference', holds: 'words' },
]

function balanceRow(label: string, amount: string | undefined, date = ''): TableRow {
  return { cells: [date, label, '', '', '', amount], isSum: true }
}

export function drawLedger(paper: Paper, type: AccountType, ledger: Ledger): void {
  const { period, totals, batches } = ledger
  const words = ledgerWords[bookOf(type)]
  const money = (amount: Decimal | null): string => (amount ? paper.money(amount) : '')
  const balance = (amount: Decimal): string => money(shownBalance(type, amount))
  const entries = batches
    .flatMap(statementRows)
    // The opening line stands for it.
    .filter(({ category }) => category !== 'opening')
    .map((row) => ({
      cells: [
        ...[
          paper.date(row.date),
          entryDetails(type, row) + (row.isReversed ? ' (reversed)' : ''),
          row.reference ?? '',
        ],
        ...[money(row.debit), money(row.credit), balance(row.balance)],
      ],
    }))
  const count = entries.length > 0 ? countOf(entries.length, 'transaction') : 'No transactions'
  drawTable(paper, {
    columns: [
      ...wordColumns,
      ...words.amounts.map((heading): Column => ({ heading, holds: 'amount' })),
    ],
    rows: [
      balanceRow(words.opening, balance(totals.opening), paper.date(period.from)),
      ...entries,
      { cells: ['Total', count, '', money(totals.debits), money(totals.credits)], isSum: true },
      balanceRow(words.closing, balance(totals.closing), paper.date(period.to)),
    ],
    carry: (label, { cells }) => balanceRow(label, cells.at(-1)),
  })
}
