import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type {
  Batch,
  EntryWorking,
  InterestRun,
  NewRun,
  Recalculation,
  RunEntry,
  RunOutcome,
} from '@coop/contracts'
import { keptOffline } from '@/lib/queryClient'
import { api } from './api'
import { usePagedQuery, type Paged } from './usePagedQuery'
import { useWrite, type Write } from './useWrite'

export function useBatches(): Paged<Batch> {
  return usePagedQuery({
    queryKey: ['batches'],
    fetchPage: ({ cursor, signal }) => api.batches.list({ query: { cursor }, signal }),
  })
}

export function useRuns(): Paged<InterestRun> {
  return usePagedQuery({
    queryKey: ['runs', 'list'],
    fetchPage: ({ cursor, signal }) => api.interest.list({ query: { cursor }, signal }),
  })
}

export function useRun(id: string): UseQueryResult<InterestRun> {
  return useQuery({
    queryKey: ['runs', id],
    queryFn: ({ signal }) => api.interest.get({ params: { id }, signal }),
  })
}

export function useRunEntries(id: string): Paged<RunEntry> {
  return usePagedQuery({
    queryKey: ['runs', id, 'entries'],
    fetchPage: ({ cursor, signal }) =>
      api.interest.entries({ params: { id }, query: { cursor }, signal }),
  })
}

export function previewRun(body: NewRun): Promise<RunOutcome> {
  return api.interest.run({ body, query: { dryRun: true } })
}

export function usePostRun(): Write<NewRun, RunOutcome> {
  return useWrite((body: NewRun) => api.interest.run({ body }), { done: 'Posted to the accounts' })
}

export function useRecalculation(
  id: string,
  date: string,
  enabled: boolean
): UseQueryResult<RunOutcome> {
  return useQuery({
    queryKey: ['recalculation', id, date],
    queryFn: ({ signal }) =>
      api.interest.recalculate({ params: { id }, body: { date }, query: { dryRun: true }, signal }),
    enabled,
    gcTime: 0,
  })
}

export function useRecalculate(id: string): Write<Recalculation, RunOutcome> {
  return useWrite((body: Recalculation) => api.interest.recalculate({ params: { id }, body }), {
    done: 'Differences posted',
  })
}

export function useUndoRun(id: string): Write<void, RunOutcome> {
  return useWrite(() => api.interest.undo({ params: { id } }), { done: 'Run undone' })
}

export function useWorking(id: string): UseQueryResult<{ working: EntryWorking | null }> {
  return useQuery({
    queryKey: ['working', id],
    queryFn: ({ signal }) => api.interest.working({ params: { id }, signal }),
    ...keptOffline,
  })
}
