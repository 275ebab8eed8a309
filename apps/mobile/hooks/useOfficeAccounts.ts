import type { AccountChanges, AccountSearch, HeldAccount, NewAccount } from '@coop/contracts'
import { api } from './api'
import { usePagedQuery, type Paged } from './usePagedQuery'
import { useWrite, type Write } from './useWrite'

export function useAccountSearch(
  filter: Pick<AccountSearch, 'q' | 'status' | 'memberId'>
): Paged<HeldAccount> {
  return usePagedQuery({
    queryKey: ['office-accounts', filter],
    persist: !filter.q,
    keepPrevious: !filter.memberId,
    fetchPage: ({ cursor, signal }) =>
      api.accounts.search({ query: { ...filter, cursor }, signal }),
  })
}

export function useOpenAccount(): Write<NewAccount, HeldAccount> {
  return useWrite((body: NewAccount) => api.accounts.create({ body }), { done: 'Account opened' })
}

export function useChangeAccount(id: string): Write<AccountChanges, HeldAccount> {
  return useWrite((body: AccountChanges) => api.accounts.update({ params: { id }, body }))
}

export function useDeleteAccount(id: string): Write<void, void> {
  return useWrite(() => api.accounts.remove({ params: { id } }))
}
