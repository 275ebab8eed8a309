import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { Home } from '@coop/contracts'
import { homeKey, keptOffline } from '@/lib/queryClient'
import { api } from './api'

export { homeKey }

/** Feeds the Accounts list too, so the two cannot disagree. */
export function useHome(): UseQueryResult<Home> {
  return useQuery({
    queryKey: homeKey,
    queryFn: ({ signal }) => api.home.get({ signal }),
    ...keptOffline,
  })
}
