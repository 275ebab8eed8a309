import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { ServerStatus } from '@coop/contracts'
import { keptOffline } from '@/lib/queryClient'
import { api } from './api'

export function useServerStatus(): UseQueryResult<ServerStatus> {
  return useQuery({
    queryKey: ['server-status'],
    queryFn: ({ signal }) => api.health.serverStatus({ signal }),
    ...keptOffline,
  })
}
