import {
  noop,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useEffect } from 'react'
import type { OwnSheet, Page, RecoveryRow } from '@coop/contracts'
import { api } from './api'
import { pagedOptions, usePagedQuery, type Paged, type PagedSource } from './usePagedQuery'

const sheetsKey = ['recovery', 'list']

export function useSheets(): Paged<OwnSheet> {
  return usePagedQuery({
    queryKey: sheetsKey,
    persist: true,
    fetchPage: ({ cursor, signal }) => api.recovery.list({ query: { cursor, limit: 24 }, signal }),
  })
}

/** The list holds each sheet whole, so every month in it opens at once, and offline. */
export function useSheet(id: string): UseQueryResult<OwnSheet> {
  const list = useQueryClient().getQueryState<InfiniteData<Page<OwnSheet>>>(sheetsKey)
  return useQuery({
    queryKey: ['recovery', id],
    queryFn: ({ signal }) => api.recovery.get({ params: { id }, signal }),
    initialData: list?.data?.pages.flatMap((page) => page.items).find((sheet) => sheet.id === id),
    initialDataUpdatedAt: list?.dataUpdatedAt,
  })
}

export interface RowFilter {
  q: string
  only?: 'outstandingOnly' | 'exceptionsOnly'
}

function rowsSource(id: string, { q, only }: RowFilter): PagedSource<Page<RecoveryRow>> {
  const query = { q: q || undefined, ...(only && { [only]: true }) }
  return {
    queryKey: ['recovery', id, 'rows', query],
    persist: q === '',
    keepPrevious: true,
    fetchPage: ({ cursor, signal }) =>
      api.recovery.rows({ params: { id }, query: { ...query, cursor }, signal }),
  }
}

/** Asks for the first rows together with their sheet, and not after it has been drawn. */
export function useRowsAhead(id: string): void {
  const client = useQueryClient()
  useEffect(() => {
    void client.infiniteQuery(pagedOptions(rowsSource(id, { q: '' }))).catch(noop)
  }, [client, id])
}

export function useSheetRows(id: string, filter: RowFilter): Paged<RecoveryRow> {
  const rows = usePagedQuery(rowsSource(id, filter))
  // Rows may stay while a search loads, but never under another month's heading.
  const ofAnotherSheet = rows.items?.[0] !== undefined && rows.items[0].sheetId !== id
  return ofAnotherSheet ? { ...rows, items: undefined, hasMore: false } : rows
}
