import type { CodeBatch, CodeBatches, ImportKind, ImportOptions } from '@coop/contracts'
import type { ImportOutcome, ImportProgress, PastImport, SignedLink } from '@coop/contracts'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query'
import { useId, useState } from 'react'
import { formOf, type PickedFile } from '@/lib/pickedFile'
import { api } from './api'
import { usePagedQuery, type Paged } from './usePagedQuery'
import { useWrite, type Write } from './useWrite'

export type Sending = UseMutationResult<
  ImportOutcome,
  Error,
  { file: PickedFile } & Partial<ImportOptions>
> & {
  /** How much of the file has gone up, from 0 to 1. */
  sent: number
}

export function usePastImports(): Paged<PastImport> {
  return usePagedQuery({
    queryKey: ['imports', 'list'],
    fetchPage: ({ cursor, signal }) => api.imports.list({ query: { cursor }, signal }),
  })
}

export function usePastImport(id: string): UseQueryResult<PastImport> {
  return useQuery({
    queryKey: ['imports', id],
    queryFn: ({ signal }) => api.imports.get({ params: { id }, signal }),
  })
}

/** Sends a file for a preview or to be saved, and keeps the answer. */
export function useSendImport(kind: ImportKind): Sending {
  const client = useQueryClient()
  const [sent, setSent] = useState(0)
  const mutation = useMutation({
    mutationFn: ({ file, ...query }: NonNullable<Sending['variables']>) => {
      setSent(0)
      return api.imports[kind]({ form: formOf(file), query, onProgress: setSent })
    },
    // After a failure too: a file that got no answer may have been saved all the same.
    onSettled: (_outcome, _error, { dryRun }) => void (dryRun || client.invalidateQueries()),
  })
  return { ...mutation, sent }
}

const PROGRESS_EVERY_MS = 700

/** Null when the server that answers is not the one at work, or none answers. */
export function useImportProgress(enabled: boolean): ImportProgress | null {
  // A key of its own, so that a preview's last count never opens the saving.
  const { data, isError } = useQuery({
    queryKey: ['importProgress', useId()],
    queryFn: ({ signal }) => api.imports.progress({ signal }),
    enabled,
    refetchInterval: PROGRESS_EVERY_MS,
    gcTime: 0,
  })
  return isError ? null : (data?.progress ?? null)
}

// The largest import can take minutes to undo on a small server.
const UNDO_TIMEOUT_MS = 600_000

export function useUndoImport(id: string): Write<void, PastImport> {
  return useWrite(() => api.imports.undo({ params: { id }, timeoutMs: UNDO_TIMEOUT_MS }), {
    done: 'Import undone',
  })
}

export function useCodeBatches(): UseQueryResult<CodeBatches> {
  return useQuery({
    queryKey: ['activationCodes'],
    queryFn: ({ signal }) => api.activationCodes.batches({ signal }),
  })
}

export function useReissueCodes(): Write<void, CodeBatch> {
  return useWrite(() => api.activationCodes.reissue(), { done: 'New codes made' })
}

export function templateLink(kind: ImportKind): Promise<SignedLink> {
  return api.imports.templateLink({ query: { kind } })
}

export function codesLink(id: string, format: 'csv' | 'pdf'): Promise<SignedLink> {
  return api.activationCodes.link({ params: { id }, query: { format } })
}
