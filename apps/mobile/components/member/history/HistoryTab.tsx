import type { ReactElement, ReactNode } from 'react'
import type { Account } from '@coop/contracts'
import { lifetimeOf } from '@coop/domain'
import { Sheet } from '@/components/ui'
import type { HistoryRows } from '@/hooks/data/useHistoryRows'
import type { PeriodSummary } from '@/hooks/data/usePeriodSummary'
import type { AccountState } from '@/hooks/data/useRecentHistory'
import { useFormat } from '@/hooks/ui/useFormat'
import { EntryChoices } from './EntryChoices'
import { HistoryControls } from './HistoryControls'
import { HistoryList } from './HistoryList'
import { HistoryNotes } from './HistoryNotes'
import { PeriodChoices } from './PeriodChoices'
import { PeriodFigures } from './PeriodFigures'
import type { Filters } from './useFilters'

interface HistoryTabProps {
  account: Account
  recent: AccountState['recent']
  rows: HistoryRows
  summary: PeriodSummary
  filters: Filters
  base: string
  /** The hero and the tabs, which scroll with the rows. */
  header: ReactNode
  /** A link to the account's corrections, if it has any. */
  corrections: ReactNode
  hasHistory: boolean
  isWide: boolean
}

export function HistoryTab(props: HistoryTabProps): ReactElement {
  const { account, recent, rows, summary, filters, base, corrections, hasHistory, isWide } = props
  const { choose, openSheet, figuresOpened } = filters
  const lifetime = lifetimeOf(account, useFormat().today())
  const { type } = account
  const { items = [], nextCursor } = recent.data ?? {}
  const close = (): void => choose({ openSheet: null })
  const header = (
    <>
      {props.header}
      {hasHistory && <HistoryControls {...{ type, filters, lifetime, isWide }} />}
      <HistoryNotes {...{ account, recent, rows, summary }} />
      {!hasHistory && corrections}
      {hasHistory && (isWide || !filters.searching) && (
        <PeriodFigures
          {...summary}
          type={type}
          isWide={isWide}
          opened={figuresOpened}
          onToggle={() => choose({ figuresOpened: !figuresOpened })}
        >
          {corrections}
        </PeriodFigures>
      )}
    </>
  )
  return (
    <>
      <HistoryList
        {...{ account, rows, filters, base, header }}
        beforeBooks={!!summary.booksStart}
      />
      <Sheet title="Period" visible={openSheet === 'period'} onClose={close}>
        <PeriodChoices
          period={filters.period}
          lifetime={lifetime}
          onChange={(period) => choose({ period, openSheet: null })}
        />
      </Sheet>
      <Sheet title="Show" visible={openSheet === 'entries'} onClose={close}>
        <EntryChoices
          type={type}
          used={nextCursor ? undefined : new Set(items.map((row) => row.category))}
          entries={filters.entries}
          onChange={(entries) => choose({ entries, openSheet: null })}
        />
      </Sheet>
    </>
  )
}
