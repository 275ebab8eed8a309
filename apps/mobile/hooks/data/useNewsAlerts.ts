import { noop, useQueryClient, type QueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useEffect } from 'react'
import type { Headline, NewsItem, Page } from '@coop/contracts'
import { notify, onNoticeOpened } from '@/lib/device/notifications'
import { warn } from '@/lib/errors'
import { noticeOf } from '@/lib/newsNotice'
import { keptOffline } from '@/lib/queryClient'
import { toast } from '@/store/overlays'
import { api } from './api'
import { pagedOptions, type PagedSource } from './usePagedQuery'

// The greatest id seen. It lives in the session's cache, so each sign-in starts without one.
const SEEN_KEY = ['newsSeen']

async function tell(fresh: Headline[]): Promise<void> {
  const notices = fresh.map(noticeOf).reverse()
  const shown = await notify(notices).catch(warn)
  const newest = notices.at(-1)
  if (!shown && newest) toast(`${newest.title}: ${fresh[0]?.title}`, 'info')
}

/** Tells of each item that has not been seen before, except on a session's first load. */
function announce(client: QueryClient, newestFirst: Headline[]): void {
  const seen = client.getQueryData<string>(SEEN_KEY)
  const newest = newestFirst[0]?.id ?? ''
  if (seen !== undefined && newest <= seen) return
  client.setQueryDefaults(SEEN_KEY, keptOffline)
  client.setQueryData(SEEN_KEY, newest)
  if (seen !== undefined) void tell(newestFirst.filter(({ id }) => id > seen))
}

export function newsSource(client: QueryClient): PagedSource<Page<NewsItem>> {
  return {
    queryKey: ['news', 'list'],
    persist: true,
    fetchPage: async ({ cursor, signal }) => {
      const page = await api.news.list({ query: { cursor }, signal })
      if (cursor === undefined) announce(client, page.items)
      return page
    },
  }
}

/** Home has only three headlines. The list knows of the rest, and keeps their text for offline. */
async function catchUp(client: QueryClient, headlines: Headline[]): Promise<void> {
  const seen = client.getQueryData<string>(SEEN_KEY)
  if (seen === undefined) announce(client, headlines)
  if ((headlines[0]?.id ?? '') <= (seen ?? '')) return
  await client.infiniteQuery({ ...pagedOptions(newsSource(client)), staleTime: 0 }).catch(noop)
  announce(client, headlines)
}

export function useNewsAlerts(headlines: Headline[]): void {
  const client = useQueryClient()
  useEffect(() => void catchUp(client, headlines), [client, headlines])
  useEffect(() => onNoticeOpened((href) => router.navigate(href)), [])
}
