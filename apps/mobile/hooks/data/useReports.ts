import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type {
  BookDay,
  DayEntry,
  MemberLine,
  SchemesReport,
  StatementFormat,
  YearProgress,
} from '@coop/contracts'
import type { Book, CalendarDate, DateRange } from '@coop/domain'
import type { RemoteFile } from '@/lib/downloads'
import { api } from './api'
import { usePagedQuery, type Paged } from './usePagedQuery'

/** These add up the whole society, which takes a large one several seconds. */
const TIMEOUT_MS = 60_000
const PROGRESS_EVERY_MS = 1000

export function useSchemesReport(query: DateRange): UseQueryResult<SchemesReport> {
  return useQuery({
    queryKey: ['reports', 'schemes', query],
    queryFn: ({ signal }) => api.audit.schemes({ query, signal, timeoutMs: TIMEOUT_MS }),
  })
}

export function useMembersReport(query: DateRange & { book: Book; q: string }): Paged<MemberLine> {
  return usePagedQuery({
    queryKey: ['reports', 'members', query],
    fetchPage: ({ cursor, signal }) => api.audit.members({ query: { ...query, cursor }, signal }),
  })
}

export function useDayBook(query: DateRange): UseQueryResult<{ items: BookDay[] }> {
  return useQuery({
    queryKey: ['reports', 'days', query],
    queryFn: ({ signal }) => api.audit.dayBook({ query, signal, timeoutMs: TIMEOUT_MS }),
  })
}

export function useDayEntries(date: CalendarDate): Paged<DayEntry> {
  return usePagedQuery({
    queryKey: ['reports', 'day', date],
    fetchPage: ({ cursor, signal }) => api.audit.dayEntries({ query: { date, cursor }, signal }),
  })
}

export type AuditReport = 'schemes' | 'members' | 'dayBook'

export function auditFile(
  report: AuditReport,
  range: DateRange,
  format: StatementFormat
): RemoteFile {
  return {
    key: `report/${report}/${format}`,
    getLink: () =>
      api.audit[`${report}Link`]({ query: { ...range, format }, timeoutMs: TIMEOUT_MS }),
  }
}

export function everyYearFile(query: DateRange): RemoteFile {
  return { key: 'report/years', getLink: () => api.statements.everyYearLink({ query }) }
}

/** Null until the server has started on the file, and where another server is making it. */
export function useEveryYearProgress(): YearProgress | null {
  const { data } = useQuery({
    queryKey: ['reports', 'progress'],
    queryFn: ({ signal }) => api.statements.everyYearProgress({ signal }),
    refetchInterval: PROGRESS_EVERY_MS,
    gcTime: 0,
  })
  return data?.progress ?? null
}
