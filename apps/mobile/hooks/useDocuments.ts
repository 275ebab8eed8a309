import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useState } from 'react'
import type { DocumentTab, NewDocument, Page, SocietyDocument } from '@coop/contracts'
import { randomId } from '@/lib/device/random'
import type { RemoteFile } from '@/lib/downloads'
import { formOf, type PickedFile } from '@/lib/pickedFile'
import { api } from './api'
import { usePagedQuery, type Paged } from './usePagedQuery'
import { useWrite, type Write } from './useWrite'

const LISTS = ['documents', 'list']
const changes = [['documents']]

export function useDocuments(tab: DocumentTab): Paged<SocietyDocument> {
  return usePagedQuery({
    queryKey: [...LISTS, tab],
    persist: true,
    fetchPage: ({ cursor, signal }) => api.documents.list({ query: { tab, cursor }, signal }),
  })
}

export function useDocumentSearch(q: string): Paged<SocietyDocument> {
  return usePagedQuery({
    queryKey: [...LISTS, 'office', q],
    persist: q === '',
    keepPrevious: true,
    fetchPage: ({ cursor, signal }) => api.documents.search({ query: { q, cursor }, signal }),
  })
}

/** Starts from a list that has it, so it shows at once, and offline. */
export function useDocument(id: string): UseQueryResult<SocietyDocument> {
  const client = useQueryClient()
  const listed = (): { item: SocietyDocument; at: number } | undefined =>
    client
      .getQueryCache()
      .findAll({ queryKey: LISTS })
      .flatMap(({ state }) => {
        const { pages = [] } = (state.data ?? {}) as Partial<InfiniteData<Page<SocietyDocument>>>
        const item = pages.flatMap((page) => page.items).find((each) => each.id === id)
        return item ? [{ item, at: state.dataUpdatedAt }] : []
      })
      .sort((a, b) => b.at - a.at)[0]
  return useQuery({
    queryKey: ['documents', id],
    queryFn: ({ signal }) => api.documents.get({ params: { id }, signal }),
    initialData: () => listed()?.item,
    initialDataUpdatedAt: () => listed()?.at,
    staleTime: 0,
  })
}

export function documentFile({ id, fileKey, sizeBytes }: SocietyDocument): RemoteFile {
  const getLink: RemoteFile['getLink'] = () => api.documents.link({ params: { id } })
  return { key: `document/${id}`, version: fileKey, sizeBytes, getLink }
}

export interface DocumentDraft {
  details: NewDocument
  /** None keeps the file that the document has. */
  file: PickedFile | null
  onProgress: (share: number) => void
}

/** Uploads a new document, or with an id edits that one. */
export function useSaveDocument(id?: string): Write<DocumentDraft, SocietyDocument> {
  const [idempotencyKey] = useState(randomId)
  const save = ({ details, file, onProgress }: DocumentDraft): Promise<SocietyDocument> => {
    if (id && !file) return api.documents.update({ params: { id }, body: details })
    const form = file ? formOf(file) : new FormData()
    for (const [name, value] of Object.entries(details)) form.append(name, value ?? '')
    return id
      ? api.documents.replaceFile({ params: { id }, form, onProgress })
      : api.documents.upload({ form, onProgress, idempotencyKey })
  }
  return useWrite(save, { done: id ? 'Saved' : 'Uploaded', changes })
}

export function useDeleteDocument(id: string): Write<void, void> {
  return useWrite(() => api.documents.remove({ params: { id } }), { done: 'Deleted', changes })
}
