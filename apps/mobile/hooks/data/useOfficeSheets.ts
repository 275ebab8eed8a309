import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import { writeAnswers } from '@coop/contracts'
import type { Answers, OfficeSheet, OfficeSheetDetail, SheetOutcome } from '@coop/contracts'
import type { SheetPosting, SignedLink, UploadOutcome } from '@coop/contracts'
import { isCalendarDate, type CalendarDate, type Month } from '@coop/domain'
import { keptOffline } from '@/lib/queryClient'
import { api } from './api'
import { useFilePreview, type Checked } from './fileChecks'
import { usePagedQuery, type Paged } from './usePagedQuery'
import { useRemoval } from './useRemoval'
import type { MatchedFile } from './useTableFile'
import { useWrite, type Write } from './useWrite'

// A preview does all the work of the real step, which for the longest sheet takes a while.
const timeoutMs = 300_000

export function useOfficeSheets(): Paged<OfficeSheet> {
  return usePagedQuery({
    queryKey: ['officeSheets', 'list'],
    persist: true,
    fetchPage: ({ cursor, signal }) => api.recovery.officeList({ query: { cursor }, signal }),
  })
}

export function useOfficeSheet(id: string): UseQueryResult<OfficeSheetDetail> {
  return useQuery({
    queryKey: ['officeSheets', id],
    queryFn: ({ signal }) => api.recovery.officeGet({ params: { id }, signal }),
    ...keptOffline,
  })
}

export function nextSheetLink(id: string): Promise<SignedLink> {
  return api.recovery.nextSheetLink({ params: { id } })
}

export function payrollLink(id: string): Promise<SignedLink> {
  return api.recovery.payrollLink({ params: { id } })
}

export function usePrepareSheet(): Write<Month, OfficeSheetDetail> {
  const client = useQueryClient()
  const prepare = async (month: Month): Promise<OfficeSheetDetail> => {
    const sheet = await api.recovery.prepare({ body: { month }, timeoutMs })
    // Its screen opens next, and need not wait for the same answer again.
    client.setQueryData(['officeSheets', sheet.id], sheet)
    return sheet
  }
  return useWrite(prepare, { done: 'Sheet prepared' })
}

export function useAllRecovered(id: string): Write<void, SheetOutcome> {
  return useWrite(() => api.recovery.allRecovered({ params: { id }, timeoutMs }))
}

export function useUndoAllRecovered(id: string): Write<void, SheetOutcome> {
  return useWrite(() => api.recovery.undoAllRecovered({ params: { id }, timeoutMs }))
}

/** Agrees only to what a preview showed: anything new since then is refused. */
export interface Consent<Outcome = SheetOutcome> {
  seen: Outcome
  answers: Answers
}

export type SheetFile = MatchedFile & { month: Month }

export function useUploadPreview(
  file: SheetFile,
  options: { answers: Answers; enabled: boolean }
): UseQueryResult<Checked<UploadOutcome>> {
  return useFilePreview(['sheetPreview', 'upload'], file, options, api.recovery.upload)
}

export function useSaveUpload(file: SheetFile): Write<Consent<UploadOutcome>, UploadOutcome> {
  const save = ({ seen, answers }: Consent<UploadOutcome>): Promise<UploadOutcome> => {
    const replacing = { replace: !!seen.replaces, version: seen.replaces?.version }
    return api.recovery.upload({ query: { ...file, ...replacing, answers: writeAnswers(answers) } })
  }
  return useWrite(save, { done: 'Sheet saved' })
}

/** A change to a sheet that is previewed first, and then made as it was seen. */
export interface PreviewedStep {
  preview: UseQueryResult<SheetOutcome>
  commit: Write<Consent, unknown>
}

type Send = (query: {
  dryRun?: boolean
  version?: number
  answers?: string
}) => Promise<SheetOutcome>

function usePreview(
  key: unknown[],
  queryFn: () => Promise<SheetOutcome>,
  enabled = true
): PreviewedStep['preview'] {
  const queryKey = ['sheetPreview', ...key]
  return useQuery({ queryKey, queryFn, enabled, gcTime: 0, refetchOnWindowFocus: false })
}

function useStep(key: unknown[], send: Send, done: string, ready = true): PreviewedStep {
  const commit = ({ seen, answers }: Consent): Promise<SheetOutcome> =>
    send({ version: seen.version, answers: writeAnswers(answers) })
  return {
    preview: usePreview(key, () => send({ dryRun: true }), ready),
    commit: useWrite(commit, { done }),
  }
}

export function usePostingStep(id: string, body: SheetPosting): PreviewedStep {
  const send: Send = (query) => api.recovery.post({ params: { id }, query, body, timeoutMs })
  return useStep([id, 'post', body], send, 'Posted to accounts', isCalendarDate(body.date))
}

/** Moves the credits of the day `from` to `date`. */
export function useRedatingStep(id: string, from: CalendarDate, date: CalendarDate): PreviewedStep {
  const body = { date, from }
  const send: Send = (query) => api.recovery.redate({ params: { id }, query, body, timeoutMs })
  const ready = isCalendarDate(date) && date !== from
  return useStep([id, 'redate', body], send, 'Posting date changed', ready)
}

export function useUndoStep(id: string): PreviewedStep {
  const send: Send = (query) => api.recovery.undo({ params: { id }, query, timeoutMs })
  return useStep([id, 'undo'], send, 'Posting undone')
}

export function useSheetRemoval(id: string): PreviewedStep {
  const params = { id }
  const remove = ({ seen: { version } }: Consent): Promise<unknown> =>
    api.recovery.remove({ params, query: { version }, timeoutMs })
  return {
    preview: usePreview([id, 'removal'], () => api.recovery.previewRemoval({ params, timeoutMs })),
    commit: useRemoval(remove, { done: 'Sheet deleted' }),
  }
}
