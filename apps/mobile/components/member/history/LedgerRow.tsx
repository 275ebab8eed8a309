import { memo, type ReactElement } from 'react'
import type { Transaction } from '@coop/contracts'
import { type Decimal, type TransactionKind } from '@coop/domain'
import { Badge, Money, TableRow, Text, type Column } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import type { Formats } from '@/lib/format'
import {
  CORRECTED,
  isCorrected,
  sentenceOf,
  titleOf,
  transactionHref,
  TransactionRow,
} from './TransactionRow'

const DATE_WIDTH = 92
const DIGIT_WIDTH = 8.6
const LEAST_MONEY_WIDTH = 84
/** Gutters, padding, the gaps between columns, and the least that Details can do with. */
const OTHER_WIDTH = 190

/** Columns wide enough for every amount, or null where a pane of this width cannot hold them. */
export function ledgerColumns(rows: Transaction[], room: number, format: Formats): Column[] | null {
  const widthFor = (amounts: Decimal[]): number => {
    const longest = amounts.reduce((a, b) => (b.length > a.length ? b : a), '0.00')
    return Math.max(LEAST_MONEY_WIDTH, Math.ceil(format.money(longest).length * DIGIT_WIDTH))
  }
  const amount = widthFor(rows.map((row) => row.amount))
  const balance = widthFor(rows.map((row) => row.balanceAfter))
  if (DATE_WIDTH + 2 * amount + balance + OTHER_WIDTH > room) return null
  return [
    { title: 'Date', width: DATE_WIDTH },
    { title: 'Details' },
    { title: 'Debit', width: amount, align: 'right' },
    { title: 'Credit', width: amount, align: 'right' },
    { title: 'Balance', width: balance, align: 'right' },
  ]
}

interface TableLineProps {
  row: Transaction
  href: string
  columns: Column[]
}

function TableLine({ row, href, columns }: TableLineProps): ReactElement {
  const format = useFormat()
  const amountAs = (kind: TransactionKind): ReactElement | null =>
    row.kind === kind ? <Money amount={row.amount} tone={kind} /> : null
  const details = (
    <>
      <Text className="max-w-full shrink">{titleOf(row)}</Text>
      {isCorrected(row) && <Badge {...CORRECTED} />}
    </>
  )
  const balance = <Money strong amount={row.balanceAfter} />
  return (
    <TableRow
      href={href}
      label={sentenceOf(row, format)}
      columns={columns}
      cells={[format.date(row.date), details, amountAs('debit'), amountAs('credit'), balance]}
    />
  )
}

interface LedgerRowProps {
  row: Transaction
  base: string
  /** Null for the phone's form of the row. */
  columns: Column[] | null
}

export const LedgerRow = memo(function LedgerRow(props: LedgerRowProps): ReactElement {
  const { row, base, columns } = props
  const href = transactionHref(base, row.accountId, row.id)
  if (columns) return <TableLine row={row} href={href} columns={columns} />
  return <TransactionRow row={row} href={href} />
})
