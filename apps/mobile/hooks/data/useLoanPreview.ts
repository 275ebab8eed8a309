import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { LoanPreview, Schedule } from '@coop/contracts'
import { api } from './api'

/** It waits until there are terms to preview. */
export function useLoanPreview(query: LoanPreview | undefined): UseQueryResult<Schedule> {
  return useQuery({
    queryKey: ['loanPreview', query],
    queryFn: query ? ({ signal }) => api.loans.preview({ query, signal }) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
}
