import type { QueryKey } from '@tanstack/react-query'
import type { Payment, PaymentPage } from '@coop/contracts'
import { api } from './api'
import { pagedOptions, usePagedQuery, type Paged, type PagedSource } from './usePagedQuery'

const MONTHS_PER_PAGE = 24

export const paymentsKey = (accountId: string): QueryKey => ['payments', accountId]

const paymentsOf = (id: string): PagedSource<PaymentPage> => ({
  queryKey: paymentsKey(id),
  persist: true,
  fetchPage: ({ cursor, signal }) =>
    api.payments.list({ params: { id }, query: { cursor, limit: MONTHS_PER_PAGE }, signal }),
})

/** For fetching ahead, so that the Payments tab opens offline without ever having been opened. */
export function paymentsOptions(accountId: string): ReturnType<typeof pagedOptions<PaymentPage>> {
  return pagedOptions(paymentsOf(accountId))
}

export function usePayments(accountId: string): Paged<Payment> & { firstPage?: PaymentPage } {
  return usePagedQuery(paymentsOf(accountId))
}
