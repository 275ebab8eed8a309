import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import type { OwnSheet, RecoveryRow } from '@coop/contracts'
import {
  CardList,
  Chips,
  EmptyState,
  Notice,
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
  { value: undefined, label: 'All' },
  { value: 'outstandingOnly', label: 'Outstanding' },
] as const

const officeFilters = [...filters, { value: 'exceptionsOnly', label: 'Exceptions' }] as const

/** What both lists share. A credited row leads to its transaction, for those who may see it. */
function useRowList(
  own: boolean,
  rows: RecoveryRow[] = [],
  onOpen?: (row: RecoveryRow) => void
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
    renderRow: (row) => (
      <SheetRow
        {...{ row, own, asTable }}
        href={hrefOf(row)}
        onPress={onOpen && (() => onOpen(row))}
      />
    ),
    tableHeader: asTable && <TableHeader columns={sheetColumns} />,
  }
}

export function OwnRows({ sheet, header }: { sheet: OwnSheet; header: ReactNode }): ReactElement {
  const message = 'If a deduction was made from your salary that month, tell the office.'
  const leftOut = sheet.leftOut.map(({ schemeName, accountNo }) => `${schemeName} (${accountNo})`)
  return (
    <CardList
      {...useRowList(true, sheet.ownRows)}
      items={sheet.ownRows}
      header={header}
      placeholder={<EmptyState title="You are not on this sheet" message={message} />}
      footer={
        leftOut.length > 0 &&
        sheet.ownRows.length > 0 && (
          <Notice
            message={`This sheet has no deduction for ${leftOut.join(', ')}. If one was made, tell the office.`}
          />
        )
      }
    />
  )
}

export const noRowMatches: EmptyStateProps = {
  icon: SearchX,
  title: 'No deductions match',
  message: 'Try a name, a member or an account number.',
}

function emptyFor({ q, only }: RowFilter): EmptyStateProps {
  if (q) return noRowMatches
  if (!only) return { title: 'This sheet has no rows' }
  return { title: only === 'exceptionsOnly' ? 'No exceptions' : 'Nothing outstanding' }
}

interface AllRowsProps {
  sheetId: string
  header: ReactNode
  /** For the office, where a row opens to be changed. */
  onOpen?: (row: RecoveryRow) => void
}

export function AllRows({ sheetId, header, onOpen }: AllRowsProps): ReactElement {
  const [filter, setFilter] = useState<RowFilter>({ q: '' })
  const rows = useSheetRows(sheetId, filter)
  return (
    <PagedList
      {...useRowList(false, rows.items, onOpen)}
      query={rows}
      empty={emptyFor(filter)}
      header={
        <>
          {header}
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
            <Stretch from={224}>
              <SearchField
                label="Search by name or number"
                value={filter.q}
                onChange={(q) => setFilter((now) => ({ ...now, q }))}
              />
            </Stretch>
            <Chips<RowFilter['only']>
              label="Rows to show"
              options={onOpen ? officeFilters : filters}
              value={filter.only}
              onChange={(only) => setFilter((now) => ({ ...now, only }))}
            />
          </View>
        </>
      }
    />
  )
}
