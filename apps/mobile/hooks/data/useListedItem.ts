import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query'
import type { Page } from '@coop/contracts'
import type { keptOffline } from '@/lib/queryClient'

function newestListed<Item extends { id: string }>(
  client: QueryClient,
  resource: string,
  id: string
): { item: Item; at: number } | undefined {
  const lists = client.getQueryCache().findAll({ queryKey: [resource, 'list'] })
  const copies = lists.flatMap(({ state }) => {
    const { pages = [] } = (state.data ?? {}) as Partial<InfiniteData<Page<Item>>>
    const item = pages.flatMap((page) => page.items).find((listed) => listed.id === id)
    return item ? [{ item, at: state.dataUpdatedAt }] : []
  })
  return copies.sort((a, b) => b.at - a.at)[0]
}

/** One item of the lists under `[resource, 'list']`. It opens at once from them, offline too. */
export function useListedItem<Item extends { id: string }>(
  resource: string,
  id: string,
  get: (input: { params: { id: string }; signal: AbortSignal }) => Promise<Item>,
  keeping?: typeof keptOffline
): UseQueryResult<Item> {
  const client = useQueryClient()
  return useQuery({
    queryKey: [resource, 'item', id],
    queryFn: ({ signal }) => get({ params: { id }, signal }),
    initialData: () => newestListed<Item>(client, resource, id)?.item,
    initialDataUpdatedAt: () => newestListed(client, resource, id)?.at,
    // The list may itself be an old copy.
    refetchOnMount: 'always',
    ...keeping,
  })
}
