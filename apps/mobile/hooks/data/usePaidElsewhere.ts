import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { PaidElsewhere } from '@coop/contracts'
import { keptOffline } from '@/lib/queryClient'
import { api } from './api'

/** These entries do not change the account that earned them, so each visit asks again. */
export function usePaidElsewhere(
  id: string,
  isOwn: boolean
): UseQueryResult<{ items: PaidElsewhere[] }> {
  return useQuery({
    queryKey: ['history', id, 'paidElsewhere'],
    queryFn: ({ signal }) => api.interest.paidElsewhere({ params: { id }, signal }),
    staleTime: 0,
    ...(isOwn && keptOffline),
  })
}
