import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { ApiError } from '@coop/client'
import type { NewScheme, Scheme } from '@coop/contracts'
import { keptOffline } from '@/lib/queryClient'
import { api } from './api'
import { useGuardedUpdate } from './useGuardedUpdate'
import { useRecordSaver } from './useRecordSaver'
import { useRemoval } from './useRemoval'
import type { Loadable } from './useScreenData'
import { useWrite, type Write } from './useWrite'

const GONE = new ApiError(404, { code: 'not_found', message: 'There is no such scheme' })

export function useSchemes(): UseQueryResult<Scheme[]> {
  return useQuery({
    queryKey: ['schemes'],
    queryFn: async ({ signal }) => (await api.schemes.list({ signal })).items,
    ...keptOffline,
  })
}

export function useScheme(id: string): Loadable & { data: Scheme | undefined } {
  const { data: all, error, isFetching, dataUpdatedAt, refetch } = useSchemes()
  const data = all?.find((scheme) => scheme.id === id)
  const isGone = all && !data && !isFetching
  return { data, error: error ?? (isGone ? GONE : null), isFetching, dataUpdatedAt, refetch }
}

/** For one form, which adds one scheme or edits the one given. */
export function useSaveScheme(scheme?: Scheme): Write<NewScheme, Scheme> {
  const guard = useGuardedUpdate(scheme)
  const save = useRecordSaver<NewScheme, Scheme>(
    {
      create: api.schemes.create,
      marks: (body) => [body.name],
      update: ({ params, body }) => guard(body, (body) => api.schemes.update({ params, body })),
    },
    scheme?.id
  )
  return useWrite(save, { done: scheme ? 'Scheme saved' : 'Scheme added' })
}

export function useDeleteScheme(id: string): Write<void, void> {
  return useRemoval(() => api.schemes.remove({ params: { id } }), { done: 'Scheme deleted' })
}
