import { useQueryClient } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import type { ActivityEntry } from '@coop/contracts'
import { warn } from '@/lib/errors'
import { useOnline } from '@/store/connectivity'
import { api } from './api'
import { homeKey, useHome } from './useHome'
import { usePagedQuery, type Paged } from './usePagedQuery'
import { useCatchUp } from './useRecentHistory'

const activityKey = ['activity']

/** The list of what is new. Showing it tells the server that the member has looked. */
export function useActivity(): Paged<ActivityEntry> {
  const client = useQueryClient()
  const home = useHome()
  const list = usePagedQuery({
    queryKey: activityKey,
    persist: true,
    fetchPage: ({ cursor, signal }) => api.activity.list({ query: { cursor }, signal }),
  })
  const listed = list.firstPage?.revision
  const known = home.data?.accounts.reduce((sum, { revision }) => sum + revision, 0)
  useCatchUp(activityKey, listed, known)
  useCatchUp(homeKey, known, listed)

  const isShown = [useIsFocused(), useOnline()].every(Boolean)
  const marksSeen = isShown && listed === known && (home.data?.unseen.count ?? 0) > 0
  useEffect(() => {
    if (!marksSeen) return
    // The list is not fetched again, so its marks stay while the member reads it.
    api.activity
      .markSeen({ query: { revision: listed } })
      .then(() => client.invalidateQueries({ queryKey: homeKey }))
      .catch(warn)
  }, [client, marksSeen, listed])

  // Home's few entries stand in until the list has caught up, and so also offline.
  if (!home.data || (listed ?? -1) >= (known ?? 0)) return list
  return {
    ...list,
    items: home.data.activity,
    dataUpdatedAt: home.dataUpdatedAt,
    hasMore: home.data.activity.length > 0,
    loadMore: () => void list.refetch({ cancelRefetch: false }),
  }
}
