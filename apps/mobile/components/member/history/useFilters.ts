import { useMemo, useState } from 'react'
import type { HistoryFilter } from '@coop/contracts'
import { ALL_TIME, rangeOf, type DateRange, type Period } from '@coop/domain'

export type EntryFilter = Pick<HistoryFilter, 'kind' | 'category'>

interface Choices {
  period: Period
  entries: EntryFilter
  q: string
  /** Whether the search field has been asked for, where it is not always there. */
  searchOpened: boolean
  /** These two are kept here, so that they outlast a turn of the device. */
  openSheet: 'period' | 'entries' | null
  figuresOpened: boolean
}

export interface Filters extends Choices {
  searching: boolean
  range: DateRange
  filter: HistoryFilter
  choose: (choices: Partial<Choices>) => void
  clear: () => void
}

const EVERYTHING = { period: ALL_TIME, entries: {}, q: '', searchOpened: false }
const AT_FIRST: Choices = { ...EVERYTHING, openSheet: null, figuresOpened: false }

export function useFilters(): Filters {
  const [choices, setChoices] = useState(AT_FIRST)
  const { period, entries, q } = choices
  const range = useMemo(() => rangeOf(period), [period])
  const filter = useMemo(() => ({ ...range, ...entries, q: q || undefined }), [range, entries, q])
  const choose: Filters['choose'] = (changed) => setChoices((now) => ({ ...now, ...changed }))
  return {
    ...choices,
    searching: choices.searchOpened || q !== '',
    range,
    filter,
    choose,
    clear: () => choose(EVERYTHING),
  }
}
