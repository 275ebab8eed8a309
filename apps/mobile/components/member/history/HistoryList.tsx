import ReceiptText from 'lucide-react-native/icons/receipt-text'
import SearchX from 'lucide-react-native/icons/search-x'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import type { Account } from '@coop/contracts'
import { ALL_TIME } from '@coop/domain'
import { Button, PagedList, TableHeader, type EmptyStateProps } from '@/components/ui'
import { useFormat } from '@/hooks/ui/useFormat'
import type { HistoryRows } from '@/hooks/data/useHistoryRows'
import { useHome } from '@/hooks/data/useHome'
import { useTextRoom } from '@/hooks/ui/usePane'
import { useWindow } from '@/hooks/ui/useWindow'
import { ledgerColumns, LedgerRow } from './LedgerRow'
import type { Filters } from './useFilters'

export const WIDE_PANE = 600
/** About how tall the header, the hero and the controls are, and a row in each of its forms. */
const HEIGHTS = { above: 480, tableRow: 45, row: 61 }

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
  if (filter.q || filter.kind || filter.category) {
    const message = 'Try other words, another amount, or all entries.'
    return { icon: SearchX, title: 'No transactions match', message, action }
  }
  if (hasPeriod) {
    return { icon: ReceiptText, title: 'No transactions in this period', action }
  }
  const message = 'Money in and out will show here once the office posts it.'
  return { icon: ReceiptText, title: 'No transactions yet', message }
}

interface HistoryListProps {
  account: Account
  rows: HistoryRows
  filters: Filters
  base: string
  header: ReactNode
  /** The period ends before the account's records start, so it may have had transactions. */
  beforeBooks: boolean
}

export function HistoryList(props: HistoryListProps): ReactElement {
  const {
    account: { id, type },
    rows,
    filters,
    base,
    header,
    beforeBooks,
  } = props
  const { items, stretch, showEarlier, showNewest } = rows
  const format = useFormat()
  // Nothing is new in an account that is not the reader's own.
  const seen = useHome().data?.unseen.seenRevisions[id] ?? Infinity
  const room = useTextRoom()
  const { height } = useWindow()
  const columns = useMemo(
    () => (room >= WIDE_PANE ? ledgerColumns(items ?? [], type, room, format) : null),
    [items, type, room, format]
  )
  return (
    <PagedList
      key={stretch}
      query={rows}
      firstRows={Math.max(
        1,
        Math.ceil((height - HEIGHTS.above) / HEIGHTS[columns ? 'tableRow' : 'row'])
      )}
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
        <LedgerRow {...{ row, type, base, columns }} q={filters.q} isNew={row.changedIn > seen} />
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
