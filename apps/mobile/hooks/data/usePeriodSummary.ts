import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import type { RecentHistory, Summary } from '@coop/contracts'
import { booksStartAfter, isInRange, type CalendarDate, type DateRange } from '@coop/domain'
import { isSaved, savedFrom, summariseSaved } from '@/lib/savedHistory'
import { useOnline } from '@/store/connectivity'
import { api } from './api'
import { useFormat } from '@/hooks/ui/useFormat'
import { recentKey, useCatchUp } from './useRecentHistory'

export interface PeriodSummary {
  summary: Summary | undefined
  /** The server can't be reached, so the summary leaves out all before this day. */
  partialFrom: CalendarDate | null
  /** The period ends before this day, on which the books start, so it has no summary. */
  booksStart?: CalendarDate
  isLoading: boolean
  retry?: () => void
}

/** Worked out on the device whenever the saved rows reach back far enough. */
export function usePeriodSummary(
  id: string,
  recent: RecentHistory | undefined,
  range: DateRange
): PeriodSummary {
  const online = useOnline()
  const today = useFormat().today()
  const revision = recent?.account.revision
  const booksStart = recent && booksStartAfter(recent.account, range.to)
  const saved = useMemo(() => {
    if (!range.from && !range.to) return recent?.summary
    return recent && isSaved(recent, range) ? summariseSaved(recent, range, today) : undefined
  }, [recent, range, today])

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['history', id, 'summary', revision, range],
    queryFn: ({ signal }) => api.history.summary({ params: { id }, query: range, signal }),
    enabled: recent !== undefined && !saved && !booksStart,
  })
  useCatchUp(recentKey(id), revision, data?.revision)

  if (booksStart) return { summary: undefined, partialFrom: null, booksStart, isLoading: false }
  const summary = saved ?? (data?.revision === revision ? data : undefined)
  const unreachable = !online || (error !== null && !isFetching)
  const from = recent && savedFrom(recent)
  if (summary || !unreachable || !from) return { summary, partialFrom: null, isLoading: !summary }
  return {
    summary: isInRange(from, range) ? summariseSaved(recent, { ...range, from }, today) : undefined,
    partialFrom: from,
    isLoading: false,
    retry: () => void refetch(),
  }
}
