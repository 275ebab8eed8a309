import {
  noop,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useEffect } from 'react'
import type { Account, PaymentPage, RecentHistory } from '@coop/contracts'
import { keptOffline } from '@/lib/queryClient'
import { api } from './api'
import { homeKey, useHome } from './useHome'
import { paymentsKey, paymentsOptions } from './usePayments'
import { scheduleOptions } from './useSchedule'

/** Lets Home finish drawing before a slow connection is given more to do. */
const PREFETCH_DELAY_MS = 300

/** A new recovery sheet changes Payments without changing the account. */
const PAYMENTS_SAVED_FOR_MS = 60 * 60_000

export const recentKey = (accountId: string): QueryKey => ['history', accountId, 'recent']

function recentOptions(id: string): {
  queryKey: QueryKey
  queryFn: (request: { signal: AbortSignal }) => Promise<RecentHistory>
} {
  return {
    queryKey: recentKey(id),
    queryFn: ({ signal }) => api.history.recent({ params: { id }, signal }),
  }
}

/** Fetches a query again once something else shows that the account has moved on without it. */
export function useCatchUp(queryKey: QueryKey, has?: number, known?: number): void {
  const client = useQueryClient()
  const key = JSON.stringify(queryKey)
  useEffect(() => {
    if (has === undefined || known === undefined || has >= known) return
    void client.invalidateQueries({ queryKey: JSON.parse(key) as QueryKey })
  }, [client, key, has, known])
}

/** Whichever of a query and the account's history is the older is fetched again. */
export function useKeptInStep(queryKey: QueryKey, has?: number, account?: Account): void {
  useCatchUp(queryKey, has, account?.revision)
  useCatchUp(recentKey(account?.id ?? ''), account?.revision, has)
}

export interface AccountState {
  recent: UseQueryResult<RecentHistory>
  /** The newest that is known of the account, which Home may know before its history does. */
  account: Account | undefined
  isOwn: boolean
}

export function useRecentHistory(accountId: string): AccountState {
  const home = useHome()
  const listed = home.data?.accounts.find(({ id }) => id === accountId)
  const isOwn = listed !== undefined
  // What an administrator opens of other members is not kept on the device.
  const recent = useQuery({ ...recentOptions(accountId), ...(isOwn && keptOffline) })
  const opened = recent.data?.account
  useKeptInStep(homeKey, listed?.revision, opened)
  // A recovery sheet changes what is due with no new revision, so then the later answer counts.
  const lead = (listed?.revision ?? 0) - (opened?.revision ?? 0)
  const homeIsNewer = listed && (!opened || (lead || home.dataUpdatedAt - recent.dataUpdatedAt) > 0)
  return { recent, account: homeIsNewer ? listed : opened, isOwn }
}

async function saveAccount(client: QueryClient, account: Account): Promise<void> {
  const { id, revision } = account
  const saved = client.getQueryData<RecentHistory>(recentKey(id))
  if (saved?.account.revision !== revision) {
    await client.query({ ...recentOptions(id), ...keptOffline, staleTime: 0 }).catch(noop)
  }
  const payments = client.getQueryData<InfiniteData<PaymentPage>>(paymentsKey(id))
  const staleTime = payments?.pages[0]?.revision === revision ? PAYMENTS_SAVED_FOR_MS : 0
  await client.infiniteQuery({ ...paymentsOptions(id), staleTime }).catch(noop)
  if (account.loanProgress?.endsIn) {
    await client.query({ ...scheduleOptions(account), ...keptOffline, staleTime }).catch(noop)
  }
}

/** Keeps each account's recent history, payments and schedule on the device, fetching what has changed. */
export function useHistoryPrefetch(): void {
  const client = useQueryClient()
  const { data, dataUpdatedAt } = useHome()
  useEffect(() => {
    let wanted = true
    const timer = setTimeout(async () => {
      for (const account of data?.accounts ?? []) if (wanted) await saveAccount(client, account)
    }, PREFETCH_DELAY_MS)
    return () => {
      wanted = false
      clearTimeout(timer)
    }
  }, [client, data, dataUpdatedAt])
}
