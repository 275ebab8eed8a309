import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { Home } from '@coop/contracts'
import { homeKey, keptOffline } from '@/lib/queryClient'
import { api } from './api'

export { homeKey }

export const homeOptions = queryOptions({
  queryKey: homeKey,
  queryFn: ({ signal }) => api.home.get({ signal }),
  ...keptOffline,
})

/** Feeds the Accounts list too, so the two cannot disagree. */
export function useHome(): UseQueryResult<Home> {
  return useQuery(homeOptions)
}
