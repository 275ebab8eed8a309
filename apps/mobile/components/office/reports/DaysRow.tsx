import type { ReactElement } from 'react'
import type { BookDay } from '@coop/contracts'
import { bookNames, books, countOf, sumDecimals, type Book } from '@coop/domain'
import { View } from 'react-native'
import { ListRow, Money, TableRow, Text, type Column } from '@/components/ui'

export const dayColumns: Column[] = [
  { title: 'Date' },
  { title: 'Debit', width: 200, align: 'right' },
  { title: 'Credit', width: 200, align: 'right' },
]

interface DaysRowProps {
  title: string
  days: BookDay[]
  /** Whether each amount says which book it is in. */
  hasLoans: boolean
  asTable: boolean
  onPress?: () => void
}

/** The debits and credits of some days. A side with nothing on it is left out. */
export function DaysRow({ title, days, hasLoans, asTable, onPress }: DaysRowProps): ReactElement {
  const sideOf = (kind: 'debit' | 'credit', book: Book): ReactElement | null => {
    const amount = sumDecimals(days.map((day) => day[book][`${kind}s`]))
    if (amount === '0.00') return null
    return (
      <View key={book + kind} className="flex-row flex-wrap items-center justify-end gap-x-2">
        {hasLoans && (
          <Text variant="caption" tone="muted">
            {bookNames[book]}
          </Text>
        )}
        <Money strong amount={amount} kind={kind} />
      </View>
    )
  }
  const entries = days.reduce((sum, day) => sum + day.entries, 0)
  const subtitle = countOf(entries, 'transaction')
  if (!asTable) {
    const value = books.flatMap((book) => [sideOf('credit', book), sideOf('debit', book)])
    return <ListRow {...{ title, subtitle, onPress, value }} />
  }
  const cells = [
    <View key="days" className="shrink">
      <Text strong>{title}</Text>
      <Text variant="caption" tone="muted">
        {subtitle}
      </Text>
    </View>,
    ...(['debit', 'credit'] as const).map((kind) => (
      <View key={kind}>{books.map((book) => sideOf(kind, book))}</View>
    )),
  ]
  return <TableRow {...{ cells, onPress }} columns={dayColumns} />
}
