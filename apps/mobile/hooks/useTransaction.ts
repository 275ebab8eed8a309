import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query'
import type { Correction, HistoryPage, Transaction, TransactionDetail } from '@coop/contracts'
import { api } from './api'
import { olderKey } from './useHistoryRows'
import { useHome } from './useHome'
import { usePagedQuery, type Paged } from './usePagedQuery'
import { useRecentHistory } from './useRecentHistory'

export function useTransaction(id: string): UseQueryResult<TransactionDetail> {
  return useQuery({
    queryKey: ['transactions', id],
    queryFn: ({ signal }) => api.history.transaction({ params: { id }, signal }),
    staleTime: 0,
    // Once closed, the list's row is the fresher copy to open on.
    gcTime: 0,
  })
}

/** The row as a list last showed it, so that its detail opens at once, and offline. */
export function useListedTransaction(
  accountId: string,
  id: string
): { row: Transaction; updatedAt: number } | undefined {
  const home = useHome()
  const { recent } = useRecentHistory(accountId)
  const older = useQueryClient()
    .getQueriesData<InfiniteData<HistoryPage>>({
      queryKey: [...olderKey(accountId), recent.data?.account.revision],
    })
    .flatMap(([, data]) => data?.pages ?? [])
  const isIt = (row: Transaction): boolean => row.id === id
  const inHistory = [recent.data, ...older].flatMap((page) => page?.items.find(isIt) ?? [])[0]
  if (inHistory) return { row: inHistory, updatedAt: recent.dataUpdatedAt }
  const onHome = home.data?.activity.find(isIt)
  return onHome && { row: onHome, updatedAt: home.dataUpdatedAt }
}

export function useAccountCorrections(id: string, persist: boolean): Paged<Correction> {
  return usePagedQuery({
    queryKey: ['history', id, 'corrections'],
    fetchPage: ({ cursor, signal }) =>
      api.ledger.accountCorrections({ params: { id }, query: { cursor }, signal }),
    persist,
  })
}
