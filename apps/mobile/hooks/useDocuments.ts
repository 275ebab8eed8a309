import type { UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'
import type { DocumentTab, NewDocument, SocietyDocument } from '@coop/contracts'
import { randomId } from '@/lib/device/random'
import type { RemoteFile } from '@/lib/downloads'
import { formOf, type PickedFile } from '@/lib/pickedFile'
import { api } from './api'
import { useListedItem } from './useListedItem'
import { usePagedQuery, type Paged } from './usePagedQuery'
import { documentsSource } from './useSavedLists'
import { useWrite, type Write } from './useWrite'

const changes = [['documents']]

export function useDocuments(tab: DocumentTab): Paged<SocietyDocument> {
  return usePagedQuery(documentsSource(tab))
}

export function useDocumentSearch(q: string): Paged<SocietyDocument> {
  return usePagedQuery({
    queryKey: ['documents', 'list', 'office', q],
    persist: q === '',
    keepPrevious: true,
    fetchPage: ({ cursor, signal }) => api.documents.search({ query: { q, cursor }, signal }),
  })
}

export function useDocument(id: string): UseQueryResult<SocietyDocument> {
  return useListedItem('documents', id, api.documents.get)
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
