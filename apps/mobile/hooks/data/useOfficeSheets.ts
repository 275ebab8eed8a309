import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'
import type {
  OfficeSheet,
  OfficeSheetDetail,
  SheetOutcome,
  SignedLink,
  UploadOutcome,
} from '@coop/contracts'
import { isCalendarDate, type CalendarDate, type Month } from '@coop/domain'
import { messageOf } from '@/lib/errors'
import { formOf, type PickedFile } from '@/lib/pickedFile'
import { keptOffline } from '@/lib/queryClient'
import { toast } from '@/store/overlays'
import { api } from './api'
import { usePagedQuery, type Paged } from './usePagedQuery'
import { useRemoval } from './useRemoval'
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

export interface SheetFile {
  month: Month
  file: PickedFile
}

export interface SheetUploadFlow {
  check: (upload: SheetFile) => void
  forget: () => void
  preview: UploadOutcome | undefined
  error: Error | null
  /** How much of the file has been sent, while a check or a save is under way. */
  progress: number | null
  /** Saves what was previewed, and gives the sheet's id. */
  save: (onSaved: (id: string) => void) => void
}

export function useSheetUpload(): SheetUploadFlow {
  const [sent, setSent] = useState(0)
  const send = ({ month, file }: SheetFile, query: object): Promise<UploadOutcome> => {
    setSent(0)
    const form = formOf(file)
    return api.recovery.upload({ query: { month, ...query }, form, onProgress: setSent })
  }
  const check = useMutation({ mutationFn: (upload: SheetFile) => send(upload, { dryRun: true }) })
  const write = useWrite(
    ({ upload, seen }: { upload: SheetFile; seen: UploadOutcome }) =>
      send(upload, {
        ...consentTo(seen),
        replace: !!seen.replaces,
        version: seen.replaces?.version,
      }),
    { done: 'Sheet saved' }
  )
  const { variables: upload, data: seen } = check
  return {
    check: check.mutate,
    forget: check.reset,
    preview: seen,
    error: check.error,
    progress: check.isPending || write.busy ? sent : null,
    save(onSaved) {
      if (!upload || !seen) return
      write.save({ upload, seen }).then(
        ({ id }) => onSaved(id),
        (error: unknown) => {
          toast(messageOf(error), 'error')
          // What was previewed no longer holds, so it is worked out again.
          check.mutate(upload)
        }
      )
    },
  }
}

/** Agrees only to what a preview showed: anything new since then is refused. */
function consentTo(seen: SheetOutcome): { confirm: boolean; version: number } {
  return { confirm: seen.alreadyThere.count > 0, version: seen.version }
}

/** A change to a sheet that is previewed first, and then made as it was seen. */
export interface PreviewedStep {
  preview: UseQueryResult<SheetOutcome>
  commit: Write<SheetOutcome, unknown>
}

function usePreview(
  key: unknown[],
  queryFn: () => Promise<SheetOutcome>,
  enabled = true
): PreviewedStep['preview'] {
  const queryKey = ['sheetPreview', ...key]
  return useQuery({ queryKey, queryFn, enabled, gcTime: 0, refetchOnWindowFocus: false })
}

/** Posts the sheet on `date` or, given `from`, moves that day's credits to it. */
export function useDatedStep(id: string, date: CalendarDate, from?: CalendarDate): PreviewedStep {
  const send = (query: { dryRun?: boolean; confirm?: boolean }): Promise<SheetOutcome> =>
    from
      ? api.recovery.redate({ params: { id }, query, body: { date, from }, timeoutMs })
      : api.recovery.post({ params: { id }, query, body: { date }, timeoutMs })
  const ready = isCalendarDate(date) && date !== from
  const done = from ? 'Posting date changed' : 'Posted to accounts'
  return {
    preview: usePreview([id, date, from], () => send({ dryRun: true }), ready),
    commit: useWrite((seen: SheetOutcome) => send(consentTo(seen)), { done }),
  }
}

export function useSheetRemoval(id: string): PreviewedStep {
  const params = { id }
  return {
    preview: usePreview([id, 'removal'], () => api.recovery.previewRemoval({ params, timeoutMs })),
    commit: useRemoval(
      ({ version }: SheetOutcome) => api.recovery.remove({ params, query: { version }, timeoutMs }),
      { done: 'Sheet deleted' }
    ),
  }
}
