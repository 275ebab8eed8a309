import type { Page, Payment } from '@coop/contracts'
import { api } from './api'
import { pagedOptions, usePagedQuery, type Paged, type PagedSource } from './usePagedQuery'

const MONTHS_PER_PAGE = 24

const paymentsOf = (id: string): PagedSource<Page<Payment>> => ({
  queryKey: ['payments', id],
  persist: true,
  fetchPage: ({ cursor, signal }) =>
    api.payments.list({ params: { id }, query: { cursor, limit: MONTHS_PER_PAGE }, signal }),
})

/** For fetching ahead, so that the Payments tab opens offline without ever having been opened. */
export function paymentsOptions(accountId: string): ReturnType<typeof pagedOptions<Page<Payment>>> {
  return pagedOptions(paymentsOf(accountId))
}

export function usePayments(accountId: string): Paged<Payment> {
  return usePagedQuery(paymentsOf(accountId))
}
