import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { HeldAccount, MaturingPage, Payout, PayoutPreview, Renewal } from '@coop/contracts'
import { isCalendarDate } from '@coop/domain'
import { api } from './api'
import { usePagedQuery, type Paged } from './usePagedQuery'
import { useOnceOnly, type OnceOnly } from './usePosting'

export function useMaturing(): Paged<HeldAccount> & { firstPage?: MaturingPage } {
  return usePagedQuery({
    queryKey: ['maturing'],
    fetchPage: ({ cursor, signal }) => api.deposits.maturing({ query: { cursor }, signal }),
  })
}

export function usePayoutPreview(id: string, date: string): UseQueryResult<PayoutPreview> {
  return useQuery({
    queryKey: ['payout', id, date],
    queryFn: ({ signal }) =>
      api.deposits.payoutPreview({ params: { id }, query: { date }, signal }),
    enabled: isCalendarDate(date),
    gcTime: 0,
  })
}

export function usePayOut(id: string): OnceOnly<Payout> {
  return useOnceOnly<Payout>(
    (request) => api.deposits.payOut({ params: { id }, ...request }),
    'Deposit paid out and closed'
  )
}

export function useRenew(id: string): OnceOnly<Renewal> {
  return useOnceOnly<Renewal>(
    (request) => api.deposits.renew({ params: { id }, ...request }),
    'Deposit renewed'
  )
}
