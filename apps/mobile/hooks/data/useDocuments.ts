import type { UseQueryResult } from '@tanstack/react-query'
import type { DocumentChanges, DocumentTab, NewDocument, SocietyDocument } from '@coop/contracts'
import type { RemoteFile } from '@/lib/downloads'
import { formOf, type PickedFile } from '@/lib/pickedFile'
import { api } from './api'
import { useGuardedUpdate } from './useGuardedUpdate'
import { useListedItem } from './useListedItem'
import { usePagedQuery, type Paged } from './usePagedQuery'
import { useRecordSaver } from './useRecordSaver'
import { documentsSource } from './useSavedLists'
import { useRemoval } from './useRemoval'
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

function formWith(file: PickedFile | null, { seen, ...details }: DocumentChanges): FormData {
  const form = file ? formOf(file) : new FormData()
  for (const [name, value] of Object.entries(details)) form.append(name, value ?? '')
  if (seen) form.append('seen', JSON.stringify(seen))
  return form
}

/** Uploads a new document, or edits the one given. */
export function useSaveDocument(document?: SocietyDocument): Write<DocumentDraft, SocietyDocument> {
  // Or one administrator's file could reach the readers that another has chosen.
  const guard = useGuardedUpdate(document, ['fileKey', 'memberId'])
  const save = useRecordSaver<DocumentDraft, SocietyDocument>(
    {
      create: ({ body: { details, file, onProgress }, idempotencyKey }) =>
        api.documents.upload({ form: formWith(file, details), onProgress, idempotencyKey }),
      marks: ({ details, file }) => [details.title, file?.name],
      update: ({ params, body: { details, file, onProgress } }) =>
        guard(details, (body) =>
          file
            ? api.documents.replaceFile({ params, form: formWith(file, body), onProgress })
            : api.documents.update({ params, body })
        ),
    },
    document?.id
  )
  return useWrite(save, { done: document ? 'Saved' : 'Uploaded', changes })
}

export function useDeleteDocument(id: string): Write<void, void> {
  return useRemoval(() => api.documents.remove({ params: { id } }), { done: 'Deleted', changes })
}
