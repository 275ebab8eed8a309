import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import type {
  Correction,
  CorrectionFilter,
  Home,
  LockChange,
  MailStatus,
  Overview,
  Society,
  SocietyChanges,
} from '@coop/contracts'
import type { CalendarDate, DateRange } from '@coop/domain'
import type { RemoteFile } from '@/lib/downloads'
import { keptOffline } from '@/lib/queryClient'
import { api } from './api'
import { useGuardedUpdate } from './useGuardedUpdate'
import { homeKey } from './useHome'
import { usePagedQuery, type Paged } from './usePagedQuery'
import { useWrite, type Write } from './useWrite'

export function useOverview(): UseQueryResult<Overview> {
  return useQuery({
    queryKey: ['overview'],
    queryFn: ({ signal }) => api.reports.overview({ signal }),
    ...keptOffline,
  })
}

export function useMailStatus(): UseQueryResult<MailStatus> {
  return useQuery({
    queryKey: ['mail'],
    queryFn: ({ signal }) => api.societies.mailStatus({ signal }),
    ...keptOffline,
    staleTime: 0,
  })
}

export function useChangeSociety(opened: Society): Write<SocietyChanges, Society> {
  const client = useQueryClient()
  const guard = useGuardedUpdate(opened)
  return useWrite(
    async (values: SocietyChanges) => {
      const society = await guard(values, (body) => api.societies.update({ body }))
      client.setQueryData<Home>(homeKey, (home) => home && { ...home, society })
      return society
    },
    { done: 'Settings saved' }
  )
}

export function useSetLock(): Write<LockChange, unknown> {
  const client = useQueryClient()
  return useWrite(
    async (body: LockChange) => {
      const { through: lockedThrough } = await api.ledger.lock({ body })
      client.setQueryData<Home>(
        homeKey,
        (home) => home && { ...home, society: { ...home.society, lockedThrough } }
      )
    },
    { done: 'Lock saved' }
  )
}

export function useSocietyCorrections(filter: CorrectionFilter): Paged<Correction> {
  return usePagedQuery({
    queryKey: ['society-corrections', 'list', filter],
    persist: Object.values(filter).every((value) => !value),
    keepPrevious: true,
    fetchPage: ({ cursor, signal }) =>
      api.ledger.societyCorrections({ query: { ...filter, cursor }, signal }),
  })
}

export function useCorrection(id: string): UseQueryResult<Correction> {
  return useQuery({
    queryKey: ['society-corrections', id],
    queryFn: ({ signal }) => api.ledger.correction({ params: { id }, signal }),
    ...keptOffline,
  })
}

export function balancesFile(date: CalendarDate): RemoteFile {
  return { key: 'report/balances', getLink: () => api.reports.balancesLink({ query: { date } }) }
}

export function transactionsFile(query: DateRange): RemoteFile {
  return { key: 'report/transactions', getLink: () => api.reports.transactionsLink({ query }) }
}

export function correctionsFile(query: CorrectionFilter): RemoteFile {
  return { key: 'report/corrections', getLink: () => api.reports.correctionsLink({ query }) }
}
