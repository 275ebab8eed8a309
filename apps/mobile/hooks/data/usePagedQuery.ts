import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query'
import { useMemo } from 'react'
import type { Page } from '@coop/contracts'
import { keptOffline } from '@/lib/queryClient'
import { useOnline } from '@/store/connectivity'
import type { Loadable } from './useScreenData'

type Cursor = string | undefined

export interface PagedSource<Reply> {
  queryKey: QueryKey
  fetchPage: (request: { cursor: Cursor; signal: AbortSignal }) => Promise<Reply>
  /** Keep the first pages on the device for offline use. Leave it off for searches. */
  persist?: boolean
  /** While a changed search loads, go on showing the rows of the last one. */
  keepPrevious?: boolean
  enabled?: boolean
}

export interface Paged<Item> extends Loadable {
  /** Undefined until the first page is there. */
  items: Item[] | undefined
  hasMore: boolean
  loadMore: () => void
}

/** The same query, as `client.infiniteQuery` takes it. */
export function pagedOptions<Reply extends Page<unknown>>(
  source: PagedSource<Reply>
): UseInfiniteQueryOptions<Reply, Error, InfiniteData<Reply>, QueryKey, Cursor> {
  return infiniteQueryOptions({
    queryKey: source.queryKey,
    queryFn: ({ pageParam, signal }) =>
      source.fetchPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: undefined as Cursor,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    enabled: source.enabled,
    ...(source.persist && keptOffline),
  })
}

export function usePagedQuery<Reply extends Page<unknown>>(
  source: PagedSource<Reply>
): Paged<Reply['items'][number]> & { firstPage: Reply | undefined } {
  const online = useOnline()
  const query = useInfiniteQuery({
    ...pagedOptions(source),
    placeholderData: source.keepPrevious && online ? keepPreviousData : undefined,
  })
  const { data, error, isFetching, dataUpdatedAt, refetch, hasNextPage, fetchNextPage } = query
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data])
  const loadMore = async (): Promise<void> => {
    // The first call only joins a refresh that is under way; the page comes after it.
    if (isFetching && !query.isFetchingNextPage) await fetchNextPage({ cancelRefetch: false })
    await fetchNextPage({ cancelRefetch: false })
  }
  return {
    items,
    firstPage: data?.pages[0],
    error,
    isFetching,
    isEnabled: query.isEnabled,
    dataUpdatedAt,
    refetch,
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && loadMore()),
  }
}

/** For a list that comes whole, to show it as one that is paged. */
export function wholeList<Item>(query: Loadable, items: Item[] | undefined): Paged<Item> {
  const { error, isFetching, dataUpdatedAt, refetch } = query
  return {
    items,
    error,
    isFetching,
    dataUpdatedAt,
    refetch,
    hasMore: false,
    loadMore: () => undefined,
  }
}
