import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query'
import type { Account, Schedule } from '@coop/contracts'
import { keptOffline } from '@/lib/queryClient'
import { api } from './api'

/** Its key changes with the account, so an old schedule never stands beside a new balance. */
export function scheduleOptions({ id, revision, nextDeduction }: Account): {
  queryKey: QueryKey
  queryFn: (request: { signal: AbortSignal }) => Promise<Schedule>
} {
  return {
    queryKey: ['schedule', id, revision, nextDeduction],
    queryFn: ({ signal }) => api.loans.schedule({ params: { id }, signal }),
  }
}

export function useSchedule(account: Account, isOwn: boolean): UseQueryResult<Schedule> {
  return useQuery({ ...scheduleOptions(account), ...(isOwn && keptOffline) })
}
