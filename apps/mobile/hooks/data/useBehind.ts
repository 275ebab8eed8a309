import type { BehindAccount, BehindFilter, BehindPage, SignedLink } from '@coop/contracts'
import { api } from './api'
import { usePagedQuery, type Paged } from './usePagedQuery'

export function useBehind(filter: BehindFilter): Paged<BehindAccount> & { firstPage?: BehindPage } {
  return usePagedQuery({
    queryKey: ['behind', filter],
    keepPrevious: true,
    fetchPage: ({ cursor, signal }) =>
      api.payments.behind({ query: { ...filter, cursor }, signal }),
  })
}

export function behindLink(query: BehindFilter): Promise<SignedLink> {
  return api.payments.behindLink({ query })
}
