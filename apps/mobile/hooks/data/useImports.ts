import { writeAnswers } from '@coop/contracts'
import type { Answers, CodeBatch, CodeBatches, ImportKind } from '@coop/contracts'
import type { ImportOutcome, ImportProgress, PastImport, SignedLink } from '@coop/contracts'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query'
import { useId } from 'react'
import { api } from './api'
import { useFilePreview, type Checked } from './fileChecks'
import { usePagedQuery, type Paged } from './usePagedQuery'
import type { MatchedFile } from './useTableFile'
import { useWrite, type Write } from './useWrite'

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

export function useImportPreview(
  kind: ImportKind,
  file: MatchedFile,
  options: { answers: Answers; enabled: boolean }
): UseQueryResult<Checked<ImportOutcome>> {
  return useFilePreview(['importPreview', kind], file, options, api.imports[kind])
}

export function useSaveImport(
  kind: ImportKind,
  file: MatchedFile
): UseMutationResult<ImportOutcome, Error, Answers> {
  const client = useQueryClient()
  return useMutation({
    mutationFn: (answers) =>
      api.imports[kind]({ query: { ...file, answers: writeAnswers(answers) } }),
    // After a failure too: a file that got no answer may have been saved all the same.
    onSettled: () => void client.invalidateQueries(),
  })
}

const PROGRESS_EVERY_MS = 700

/** Null when the server that answers is not the one at work, or none answers. */
export function useImportProgress(): ImportProgress | null {
  // A key of its own, so that a preview's last count never opens the saving.
  const { data, isError } = useQuery({
    queryKey: ['importProgress', useId()],
    queryFn: ({ signal }) => api.imports.progress({ signal }),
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
