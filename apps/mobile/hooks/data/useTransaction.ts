import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useEffect } from 'react'
import type { Correction, HistoryPage, Transaction, TransactionDetail } from '@coop/contracts'
import { isGone } from '@/lib/errors'
import { api } from './api'
import { olderKey } from './useHistoryRows'
import { useHome } from './useHome'
import { usePagedQuery, type Paged } from './usePagedQuery'
import { recentKey, useKeptInStep, useRecentHistory } from './useRecentHistory'

const transactionKey = (id: string): QueryKey => ['transactions', id]

export function useTransaction(id: string): UseQueryResult<TransactionDetail> {
  return useQuery({
    queryKey: transactionKey(id),
    queryFn: ({ signal }) => api.history.transaction({ params: { id }, signal }),
    staleTime: 0,
    // Once closed, the list's row is the fresher copy to open on.
    gcTime: 0,
  })
}

/** A row found to be changed or deleted brings its account's history up to date. */
export function useAccountTransaction(
  accountId: string,
  id: string
): UseQueryResult<TransactionDetail> {
  const client = useQueryClient()
  const query = useTransaction(id)
  const { account } = useRecentHistory(accountId)
  const holder = query.data?.account
  useKeptInStep(transactionKey(id), holder?.id === accountId ? holder.revision : undefined, account)
  const isDeleted = isGone(query.error)
  useEffect(() => {
    if (isDeleted) void client.invalidateQueries({ queryKey: recentKey(accountId) })
  }, [client, accountId, isDeleted])
  return query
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

/** Fetched afresh together with the history, so that neither tells of what the other lacks. */
export function useAccountCorrections(id: string, persist: boolean): Paged<Correction> {
  const client = useQueryClient()
  useEffect(() => {
    void client.invalidateQueries({ queryKey: ['history', id] }, { cancelRefetch: false })
  }, [client, id])
  return usePagedQuery({
    queryKey: ['history', id, 'corrections'],
    fetchPage: ({ cursor, signal }) =>
      api.ledger.accountCorrections({ params: { id }, query: { cursor }, signal }),
    persist,
  })
}
