import { useInfiniteQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useMemo, useState } from 'react'
import { limits, type HistoryFilter, type RecentHistory, type Transaction } from '@coop/contracts'
import { filterRows, isSaved } from '@/lib/savedHistory'
import { api } from './api'
import { useIdentity } from './useIdentity'
import { pagedOptions, type Paged } from './usePagedQuery'
import { recentKey, useCatchUp } from './useRecentHistory'

/** With fewer saved rows than this to show, older ones are fetched without waiting for a scroll. */
const SCREENFUL = 20

/** The most pages held at once. Past them the list starts afresh, so memory stays bounded. */
const PAGES_HELD = 25
const FORGET_AFTER_MS = 30_000

export const olderKey = (accountId: string): QueryKey => ['history', accountId, 'older']

export interface HistoryRows extends Paged<Transaction> {
  /** Rows older than those on the device may match, and none of them has been fetched. */
  savedOnly: boolean
  /** The rows are from before the account's latest change, while their pages are fetched again. */
  outdated: boolean
  /** Names the stretch of history that is held; null for the newest. */
  stretch: string | null
  showEarlier?: () => void
  showNewest: () => void
}

interface Reach {
  search: string
  stretch: string | null
}

/**
 * The saved rows that match come first and at once; the server is asked only for what lies before
 * them. Pages of another revision are never joined on, so the running balances always add up.
 */
export function useHistoryRows(
  id: string,
  recent: UseQueryResult<RecentHistory>,
  filter: HistoryFilter
): HistoryRows {
  const { moneyStyle } = useIdentity().society
  const saved = recent.data
  const revision = saved?.account.revision
  const search = JSON.stringify(filter)
  const [lastReach, setReach] = useState<Reach>()
  const reach = lastReach?.search === search ? lastReach : undefined
  const stretch = reach?.stretch ?? null

  const newest = useMemo(
    () => saved && (stretch ? [] : filterRows(saved.items, filter, moneyStyle)),
    [saved, stretch, filter, moneyStyle]
  )
  const start = stretch ?? (saved && !isSaved(saved, filter) ? saved.nextCursor : null)
  const older = useInfiniteQuery({
    ...pagedOptions({
      queryKey: [...olderKey(id), revision, filter, start],
      fetchPage: ({ cursor = start ?? undefined, signal }) => {
        const query = { ...filter, cursor, limit: limits.maxPageRows }
        return api.history.transactions({ params: { id }, query, signal })
      },
      enabled: start !== null && (reach !== undefined || (newest?.length ?? 0) < SCREENFUL),
    }),
    staleTime: 'static',
    // Nothing leads straight back to an earlier stretch, so it is let go at once.
    gcTime: stretch ? 0 : FORGET_AFTER_MS,
  })
  useCatchUp(recentKey(id), revision, older.data?.pages.at(-1)?.revision)

  const { items, pages } = useMemo(() => {
    const agreeing = older.data?.pages.filter((page) => page.revision === revision) ?? []
    return { pages: agreeing, items: newest?.concat(...agreeing.map((page) => page.items)) }
  }, [newest, older.data, revision])
  const savedOnly = start !== null && pages.length === 0
  const next = pages.at(-1)?.nextCursor ?? null
  const isFull = pages.length >= PAGES_HELD
  const hasMore = savedOnly || (next !== null && !isFull)
  const isOvertaken = pages.length < (older.data?.pages.length ?? 0)

  const loadMore = (): void => {
    if (!hasMore) return
    if (!reach) setReach({ search, stretch })
    if (isOvertaken) void recent.refetch({ cancelRefetch: false })
    else void older.fetchNextPage({ cancelRefetch: false })
  }

  // A change to the account outdates the older pages. The list stays as it was until as many have
  // been fetched again, or it would shrink and lose the reader's place.
  const list = search + stretch
  const at = recent.dataUpdatedAt
  const [drawn, setDrawn] = useState({ list, items, at, depth: 0 })
  const isRefilling = drawn.list === list && pages.length < drawn.depth && hasMore
  if (!isRefilling && drawn.items !== items) {
    setDrawn({ list, items, at, depth: pages.length })
  }
  const refill = useEffectEvent(loadMore)
  const needsPage = isRefilling && older.fetchStatus === 'idle' && !older.error && !isOvertaken
  useEffect(() => void (needsPage && refill()), [needsPage, pages.length, revision])

  const isUnknown = savedOnly && items?.length === 0 && !isRefilling
  return {
    items: isUnknown ? undefined : isRefilling ? drawn.items : items,
    outdated: isRefilling,
    hasMore: hasMore && !isUnknown,
    loadMore,
    error: older.error ?? recent.error,
    isFetching: older.isFetching || recent.isFetching,
    dataUpdatedAt: isRefilling ? drawn.at : at,
    refetch: (how) => {
      if (older.error) loadMore()
      return recent.refetch(how)
    },
    savedOnly,
    stretch,
    showEarlier: isFull && next ? () => setReach({ search, stretch: next }) : undefined,
    showNewest: () => setReach(undefined),
  }
}
