import { router, useLocalSearchParams } from 'expo-router'
import { useEffect, useState, type ReactElement } from 'react'
import type { OwnSheet } from '@coop/contracts'
import { formatMonth, hasRole } from '@coop/domain'
import { Screen } from '@/components/layout'
import { QueryState, SegmentedTabs, Stepper } from '@/components/ui'
import { useIdentity } from '@/hooks/data/useIdentity'
import { useSheet, useSheets } from '@/hooks/data/useRecovery'
import { isGone } from '@/lib/errors'
import { AllRows, OwnRows } from './SheetRows'
import { SheetTotalsCard } from './SheetTotalsCard'

const views = [
  { value: 'all', label: 'All members' },
  { value: 'own', label: 'My deductions' },
] as const

/** Steps through the months that have a sheet, and keeps the search and the filter. */
function MonthStepper({ sheet }: { sheet: OwnSheet }): ReactElement {
  const { items = [], hasMore, isFetching, error, loadMore } = useSheets()
  const older = items.find(({ month }) => month < sheet.month)
  const newer = items.filter(({ month }) => month > sheet.month).at(-1)
  const needsMore = !older && hasMore && !isFetching && !error
  useEffect(() => {
    if (needsMore) loadMore()
  }, [needsMore, loadMore])
  return (
    <Stepper
      label={formatMonth(sheet.month)}
      unit="month"
      onPrevious={older && (() => router.setParams({ id: older.id }))}
      onNext={newer && (() => router.setParams({ id: newer.id }))}
    />
  )
}

function SheetView({ sheet }: { sheet: OwnSheet }): ReactElement {
  const seesAll = hasRole(useIdentity().member.role, 'board')
  const [chosen, setView] = useState<'all' | 'own'>()
  const view = chosen ?? 'all'
  const source = seesAll ? 'from all members' : 'from your salary'
  const header = (
    <>
      <MonthStepper sheet={sheet} />
      {sheet.rowCount > 0 && <SheetTotalsCard totals={sheet} source={source} />}
      {seesAll && (
        <SegmentedTabs
          label="Rows"
          options={views}
          value={view}
          onChange={setView}
          autoFocus={chosen !== undefined}
        />
      )}
    </>
  )
  return seesAll && view === 'all' ? (
    <AllRows sheetId={sheet.id} header={header} />
  ) : (
    <OwnRows sheet={sheet} header={header} />
  )
}

export function SheetScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useSheet(id)
  return (
    <Screen title="Recovery sheet" back="/recovery" scroll={!query.data || isGone(query.error)}>
      <QueryState query={query}>{(sheet) => <SheetView sheet={sheet} />}</QueryState>
    </Screen>
  )
}
