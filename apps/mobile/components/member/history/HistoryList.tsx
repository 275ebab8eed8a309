import ReceiptText from 'lucide-react-native/icons/receipt-text'
import SearchX from 'lucide-react-native/icons/search-x'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import type { Transaction } from '@coop/contracts'
import { ALL_TIME, monthOf } from '@coop/domain'
import { Button, PagedList, TableHeader, type EmptyStateProps } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import type { HistoryRows } from '@/hooks/data/useHistoryRows'
import { useTextRoom } from '@/hooks/ui/usePane'
import { ledgerColumns, LedgerRow } from './LedgerRow'
import type { Filters } from './useFilters'

export const WIDE_PANE = 600

function emptyStateOf({ filter, choose, clear }: Filters, beforeBooks: boolean): EmptyStateProps {
  const action = { label: 'Show all transactions', variant: 'secondary', onPress: clear } as const
  if (beforeBooks) return { icon: ReceiptText, title: 'No records for this period', action }
  const hasPeriod = filter.from !== undefined || filter.to !== undefined
  if (filter.q && hasPeriod) {
    const wider = {
      ...action,
      label: 'Search all time',
      onPress: () => choose({ period: ALL_TIME }),
    }
    return { icon: SearchX, title: 'Nothing matches in this period', action: wider }
  }
  if (filter.q || filter.kind) {
    const message = 'Try other words, another amount, or All.'
    return { icon: SearchX, title: 'No transactions match', message, action }
  }
  if (hasPeriod) {
    return { icon: ReceiptText, title: 'No transactions in this period', action }
  }
  const message = 'Money in and out will show here once the office posts it.'
  return { icon: ReceiptText, title: 'No transactions yet', message }
}

function firstOfEachMonth(rows: Transaction[]): Set<Transaction> {
  return new Set(rows.filter((row, at) => monthOf(row.date) !== monthOf(rows[at - 1]?.date ?? '')))
}

interface HistoryListProps {
  rows: HistoryRows
  filters: Filters
  base: string
  header: ReactNode
  /** The period ends before the account's records start, so it may have had transactions. */
  beforeBooks: boolean
}

export function HistoryList(props: HistoryListProps): ReactElement {
  const { rows, filters, base, header, beforeBooks } = props
  const { items, stretch, showEarlier, showNewest } = rows
  const format = useFormat()
  const room = useTextRoom()
  const monthOpeners = useMemo(() => firstOfEachMonth(items ?? []), [items])
  const columns = useMemo(
    () => (room >= WIDE_PANE ? ledgerColumns(items ?? [], room, format) : null),
    [items, room, format]
  )
  return (
    <PagedList
      key={stretch}
      query={rows}
      keyOf={(row) => row.id}
      empty={emptyStateOf(filters, beforeBooks)}
      header={
        <>
          {header}
          {stretch && (
            <Button variant="secondary" label="Back to the newest" onPress={showNewest} />
          )}
        </>
      }
      tableHeader={columns && <TableHeader columns={columns} />}
      renderRow={(row) => (
        <LedgerRow row={row} base={base} opensMonth={monthOpeners.has(row)} columns={columns} />
      )}
      footer={
        showEarlier && (
          <Button
            variant="secondary"
            label="Show earlier transactions"
            needsInternet
            onPress={showEarlier}
          />
        )
      }
    />
  )
}
