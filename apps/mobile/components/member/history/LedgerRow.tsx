import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import type { Transaction } from '@coop/contracts'
import {
  accountRules,
  fold,
  shownBalance,
  type AccountType,
  type Decimal,
  type TransactionKind,
} from '@coop/domain'
import { Badge, Money, TableRow, Text, type Column } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import type { Formats } from '@/lib/format'
import { colors } from '@/lib/theme'
import { enteredLate, lookOf, sentenceOf } from './entryLooks'
import { transactionHref, TransactionRow, type TransactionRowProps } from './TransactionRow'

const DATE_WIDTH = 92
const DIGIT_WIDTH = 8.6
const LEAST_MONEY_WIDTH = 84
/** Gutters, padding, the gaps between columns, and the least that Details can do with. */
const OTHER_WIDTH = 190

/** Columns wide enough for every amount, or null where a pane of this width cannot hold them. */
export function ledgerColumns(
  rows: Transaction[],
  type: AccountType,
  room: number,
  format: Formats
): Column[] | null {
  const widthFor = (amounts: Decimal[]): number => {
    const longest = amounts.reduce((a, b) => (b.length > a.length ? b : a), '0.00')
    return Math.max(LEAST_MONEY_WIDTH, Math.ceil(format.money(longest).length * DIGIT_WIDTH))
  }
  const widthOf = (kind: TransactionKind): number =>
    widthFor(rows.filter((row) => row.kind === kind).map((row) => row.amount))
  const [debit, credit] = [widthOf('debit'), widthOf('credit')]
  const balance = widthFor(rows.map((row) => shownBalance(type, row.balanceAfter)))
  if (DATE_WIDTH + debit + credit + balance + OTHER_WIDTH > room) return null
  const { isSavings } = accountRules[type]
  return [
    { title: 'Date', width: DATE_WIDTH },
    { title: 'Details' },
    { title: isSavings ? 'Debit' : 'Added', width: debit, align: 'right' },
    { title: isSavings ? 'Credit' : 'Repaid', width: credit, align: 'right' },
    { title: isSavings ? 'Balance' : 'Owed', width: balance, align: 'right' },
  ]
}

function TableLine(
  props: TransactionRowProps & { columns: Column[]; more: string[] }
): ReactElement {
  const { row, type, base, isNew, more, columns } = props
  const format = useFormat()
  const look = lookOf(row, type, isNew)
  const moves = row.category !== 'opening'
  const amountAs = (kind: TransactionKind): ReactElement | null =>
    moves && row.kind === kind ? <Money amount={row.amount} tone={kind} /> : null
  const details = (
    <>
      <look.icon size={16} color={colors[look.tone]} />
      <View className="min-w-20 flex-1 flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
        <Text className="shrink">
          {look.title}
          {more.length > 0 && (
            <Text variant="caption" tone="muted">
              {`\n${more.join(' · ')}`}
            </Text>
          )}
        </Text>
        {look.marks.map((mark) => (
          <Badge key={mark.label} {...mark} />
        ))}
      </View>
    </>
  )
  const balance = <Money strong amount={shownBalance(type, row.balanceAfter)} />
  return (
    <TableRow
      href={transactionHref(base, row.accountId, row.id)}
      label={sentenceOf(row, type, look, format, more)}
      columns={columns}
      cells={[format.date(row.date), details, amountAs('debit'), amountAs('credit'), balance]}
    />
  )
}

/** The reference, if a search matched it and it is not the row's title already. */
function matchedReference({ reference, description }: Transaction, q: string): string | undefined {
  if (!q || !reference || !description) return undefined
  const matches = fold(q)
    .split(/\s+/)
    .some((word) => fold(reference).includes(word))
  return matches ? `Ref. ${reference}` : undefined
}

interface LedgerRowProps extends Pick<TransactionRowProps, 'row' | 'type' | 'base' | 'isNew'> {
  q: string
  /** Null for the phone's form of the row. */
  columns: Column[] | null
}

export const LedgerRow = memo(function LedgerRow(props: LedgerRowProps): ReactElement {
  const { q, columns, ...entry } = props
  const format = useFormat()
  // Where there is room. A new entry far down the list would otherwise look as if it had always been there.
  const entered =
    columns !== null && entry.isNew && !entry.row.sheetId && enteredLate(entry.row, format)
  const more = [matchedReference(entry.row, q), entered && `entered ${format.day(entered)}`].filter(
    (part) => typeof part === 'string'
  )
  return columns ? (
    <TableLine {...{ ...entry, more, columns }} />
  ) : (
    <TransactionRow {...entry} more={more} />
  )
})
