import { useMemo, useState } from 'react'
import type { HistoryFilter } from '@coop/contracts'
import { ALL_TIME, rangeOf, type DateRange, type Period, type TransactionKind } from '@coop/domain'

interface Choices {
  period: Period
  kind: TransactionKind | undefined
  q: string
  /** Whether the search field has been asked for, where it is not always there. */
  searchOpened: boolean
}

export interface Filters extends Choices {
  searching: boolean
  range: DateRange
  filter: HistoryFilter
  choose: (choices: Partial<Choices>) => void
  clear: () => void
}

const EVERYTHING: Choices = { period: ALL_TIME, kind: undefined, q: '', searchOpened: false }

export function useFilters(): Filters {
  const [choices, setChoices] = useState(EVERYTHING)
  const { period, kind, q } = choices
  const range = useMemo(() => rangeOf(period), [period])
  const filter = useMemo(() => ({ ...range, kind, q: q || undefined }), [range, kind, q])
  return {
    ...choices,
    searching: choices.searchOpened || q !== '',
    range,
    filter,
    choose: (changed) => setChoices((current) => ({ ...current, ...changed })),
    clear: () => setChoices(EVERYTHING),
  }
}
