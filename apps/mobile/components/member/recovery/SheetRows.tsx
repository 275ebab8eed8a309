import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import type { RecoveryRow } from '@coop/contracts'
import {
  CardList,
  Chips,
  EmptyState,
  PagedList,
  SearchField,
  Stretch,
  TableHeader,
  type EmptyStateProps,
} from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useTextRoom } from '@/hooks/ui/usePane'
import { useSheetRows, type RowFilter } from '@/hooks/data/useRecovery'
import { sheetColumns, SheetRow } from './SheetRow'

const TABLE_FROM = 600
const COLUMN_DIGITS = '9999999.99'.length

/** A wider amount would push its neighbours under the wrong titles. */
const fitsColumns = ({ dueAmount, recoveredAmount }: RecoveryRow): boolean =>
  Math.max(dueAmount.length, recoveredAmount.length) <= COLUMN_DIGITS

const filters = [
  { value: false, label: 'All' },
  { value: true, label: 'Outstanding only' },
]

/** What both lists share. A credited row leads to its transaction, for those who may see it. */
function useRowList(
  own: boolean,
  rows: RecoveryRow[] = []
): {
  keyOf: (row: RecoveryRow) => string
  renderRow: (row: RecoveryRow) => ReactElement
  tableHeader: ReactNode
} {
  const { member } = useIdentity()
  const asTable = useTextRoom() >= TABLE_FROM && rows.every(fitsColumns)
  const hrefOf = ({ memberId, accountId, transactionId }: RecoveryRow): string | undefined => {
    const path = `/accounts/${accountId}/transactions/${transactionId}`
    if (!transactionId) return undefined
    if (memberId === member.id) return path
    return member.role === 'admin' ? `/admin${path}` : undefined
  }
  return {
    keyOf: (row) => row.id,
    renderRow: (row) => <SheetRow {...{ row, own, asTable }} href={hrefOf(row)} />,
    tableHeader: asTable && <TableHeader columns={sheetColumns} />,
  }
}

export function OwnRows(props: { rows: RecoveryRow[]; header: ReactNode }): ReactElement {
  const message = 'If a deduction was made from your salary that month, tell the office.'
  return (
    <CardList
      {...useRowList(true, props.rows)}
      items={props.rows}
      header={props.header}
      placeholder={<EmptyState title="You are not on this sheet" message={message} />}
    />
  )
}

function emptyFor({ q }: RowFilter): EmptyStateProps {
  return q
    ? {
        icon: SearchX,
        title: 'No rows match',
        message: 'Try a name, a member or an account number.',
      }
    : { title: 'Nothing outstanding', message: 'Every row was recovered in full.' }
}

export function AllRows({ sheetId, header }: { sheetId: string; header: ReactNode }): ReactElement {
  const [filter, setFilter] = useState<RowFilter>({ q: '', outstandingOnly: false })
  const rows = useSheetRows(sheetId, filter)
  return (
    <PagedList
      {...useRowList(false, rows.items)}
      query={rows}
      empty={emptyFor(filter)}
      header={
        <>
          {header}
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
            <Stretch from={224}>
              <SearchField
                label="Search rows"
                value={filter.q}
                onChange={(q) => setFilter((now) => ({ ...now, q }))}
              />
            </Stretch>
            <Chips
              label="Rows to show"
              options={filters}
              value={filter.outstandingOnly}
              onChange={(outstandingOnly) => setFilter((now) => ({ ...now, outstandingOnly }))}
            />
          </View>
        </>
      }
    />
  )
}
