import { noop, useQueryClient, type QueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import type { Application, Director, DocumentTab, Page, SocietyDocument } from '@coop/contracts'
import { api } from './api'
import { useHome } from './useHome'
import { pagedOptions, type PagedSource } from './usePagedQuery'

// Apart from their features' hooks, which Home has no need to download.

/** Leaves a slow connection to Home and the accounts' history first. */
const SAVE_DELAY_MS = 2000

export const boardSource: PagedSource<Page<Director>> = {
  queryKey: ['board', 'list'],
  persist: true,
  fetchPage: ({ cursor, signal }) => api.board.list({ query: { cursor }, signal }),
}

export const ownApplicationsSource: PagedSource<Page<Application>> = {
  queryKey: ['applications', 'list', 'mine'],
  persist: true,
  fetchPage: ({ cursor, signal }) => api.applications.mine({ query: { cursor }, signal }),
}

export function documentsSource(tab: DocumentTab): PagedSource<Page<SocietyDocument>> {
  return {
    queryKey: ['documents', 'list', tab],
    persist: true,
    fetchPage: ({ cursor, signal }) => api.documents.list({ query: { tab, cursor }, signal }),
  }
}

const sources: PagedSource<Page<unknown>>[] = [
  ownApplicationsSource,
  documentsSource('reports'),
  documentsSource('forms'),
  boardSource,
]

async function saveIfMissing(
  client: QueryClient,
  source: PagedSource<Page<unknown>>
): Promise<void> {
  const { queryKey } = source
  if (client.getQueryData(queryKey) !== undefined) return
  await client.infiniteQuery(pagedOptions(source)).catch(noop)
  // It is only a fallback: opening the list still asks the server.
  await client.invalidateQueries({ queryKey, refetchType: 'none' })
}

/** Fetches once each list that the device lacks, so that it shows offline though never opened. */
export function useSavedLists(): void {
  const client = useQueryClient()
  const { dataUpdatedAt } = useHome()
  useEffect(() => {
    if (dataUpdatedAt === 0) return undefined
    let wanted = true
    const timer = setTimeout(async () => {
      for (const source of sources) if (wanted) await saveIfMissing(client, source)
    }, SAVE_DELAY_MS)
    return () => {
      wanted = false
      clearTimeout(timer)
    }
  }, [client, dataUpdatedAt])
}
