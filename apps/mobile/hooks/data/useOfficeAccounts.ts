import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { withOwnTerms } from '@coop/contracts'
import type { AccountChanges, AccountSearch, HeldAccount, NewAccount } from '@coop/contracts'
import { fold } from '@coop/domain'
import { api } from './api'
import { useGuardedUpdate } from './useGuardedUpdate'
import { usePagedQuery, type Paged } from './usePagedQuery'
import { useRecordSaver } from './useRecordSaver'
import { useRemoval } from './useRemoval'
import { useWrite, type Write } from './useWrite'

export function useAccountSearch(
  filter: Pick<AccountSearch, 'q' | 'status' | 'memberId' | 'schemeId'>
): Paged<HeldAccount> {
  return usePagedQuery({
    queryKey: ['office-accounts', filter],
    persist: !filter.q,
    keepPrevious: !filter.memberId,
    fetchPage: ({ cursor, signal }) =>
      api.accounts.search({ query: { ...filter, cursor }, signal }),
  })
}

const SUGGESTIONS = 5

async function suggest(q: string, signal?: AbortSignal): Promise<HeldAccount[]> {
  return (await api.accounts.search({ query: { q, limit: SUGGESTIONS }, signal })).items
}

export function useAccountSuggestions(q: string): UseQueryResult<HeldAccount[]> {
  return useQuery({
    queryKey: ['office-accounts', 'suggestions', q],
    queryFn: ({ signal }) => suggest(q, signal),
    enabled: q !== '',
    placeholderData: keepPreviousData,
  })
}

export function withNumber(accounts: HeldAccount[], number: string): HeldAccount | undefined {
  return accounts.find(({ accountNo }) => fold(accountNo) === fold(number))
}

/** The account that has exactly this number, which a search always gives first. */
export async function lookUpAccount(number: string): Promise<HeldAccount | undefined> {
  return withNumber(await suggest(number), number)
}

export function readAccount(id: string): Promise<HeldAccount> {
  return api.accounts.get({ params: { id } })
}

/** For one form, which opens one account or edits the one given. */
export function useSaveAccount(account?: HeldAccount): Write<NewAccount, HeldAccount> {
  const guard = useGuardedUpdate(account && withOwnTerms(account))
  const save = useRecordSaver<NewAccount, HeldAccount>(
    {
      create: api.accounts.create,
      marks: (body) => [body.accountNo, `${body.memberId} ${body.schemeId}`],
      update: ({ params, body }) => guard(body, (body) => api.accounts.update({ params, body })),
    },
    account?.id
  )
  return useWrite(save, { done: account ? 'Account saved' : 'Account opened' })
}

export function useChangeAccount(id: string): Write<AccountChanges, HeldAccount> {
  return useWrite((body: AccountChanges) => api.accounts.update({ params: { id }, body }))
}

export function useDeleteAccount(id: string): Write<void, void> {
  return useRemoval(() => api.accounts.remove({ params: { id } }))
}
