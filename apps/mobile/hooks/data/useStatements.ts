import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import type { Account, Society, StatementFormat, Transaction } from '@coop/contracts'
import type { DateRange } from '@coop/domain'
import type { RemoteFile } from '@/lib/downloads'
import { api } from './api'
import { useFormat } from '@/hooks/ui/useFormat'
import { useHome } from './useHome'
import { useIdentity } from './useIdentity'
import { recentKey, useCatchUp, useRecentHistory } from './useRecentHistory'

const letterheadOf = ({ name, address, registrationNo }: Society): string =>
  [name, address, registrationNo].join('/')

/**
 * Asks for the account again, so that a saved copy is judged by what the server has now. `heading`
 * stands for all that is printed above the figures.
 */
function usePrintedAccount(id: string): { revision: number | undefined; heading: string } {
  const { data: latest } = useQuery({
    queryKey: ['statement', id],
    queryFn: ({ signal }) => api.accounts.get({ params: { id }, signal }),
    gcTime: 0,
  })
  const { member, society } = useIdentity()
  const { recent, account } = useRecentHistory(id)
  useCatchUp(recentKey(id), account?.revision, latest?.revision)
  // Only a member's own account can be on screen before the server has named its holder.
  const own = { memberName: member.fullName, membershipNo: member.membershipNo }
  const { memberName, membershipNo } = latest ?? recent.data?.account ?? own
  const { accountNo, schemeName } = latest ?? account ?? {}
  const heading = [letterheadOf(society), memberName, membershipNo, accountNo, schemeName]
  return { revision: latest?.revision, heading: heading.join('/') }
}

export function useStatementFiles(
  shown: Account,
  { from, to }: DateRange
): Record<StatementFormat, RemoteFile> {
  const params = { id: shown.id }
  const { revision = 0, heading } = usePrintedAccount(shown.id)
  const today = useFormat().today()
  const lastDay = to && to < today ? to : today
  const fileOf = (format: StatementFormat): RemoteFile => ({
    key: ['statement', shown.id, from, to, format].join('/'),
    version: [Math.max(shown.revision, revision), lastDay, heading].join('/'),
    getLink: () => api.statements.link({ params, query: { from, to, format } }),
  })
  return { pdf: fileOf('pdf'), csv: fileOf('csv') }
}

/** A back-dated posting or a reversal changes a receipt without changing the row's version. */
export function useReceiptFile(transaction: Transaction): RemoteFile {
  const { id, accountId, version, balanceAfter, reversedById } = transaction
  return {
    key: `receipt/${id}`,
    version: [version, balanceAfter, reversedById, usePrintedAccount(accountId).heading].join('/'),
    getLink: () => api.statements.receiptLink({ params: { id } }),
  }
}

/** A member's own is judged by Home, which is asked again. The office's is made afresh each time. */
export function useYearStatementFile(memberId: string): (range: DateRange) => RemoteFile {
  const { data: home, refetch } = useHome()
  useEffect(() => void refetch(), [refetch])
  const today = useFormat().today()
  const printed = home?.member.id === memberId && [
    ...[letterheadOf(home.society), home.member.fullName, home.member.membershipNo],
    ...home.accounts.flatMap(({ id, revision, schemeName }) => [id, revision, schemeName]),
  ]
  return ({ from, to = today }) => ({
    key: ['year', memberId, from, to].join('/'),
    version: printed ? [...printed, to < today ? to : today].join('/') : undefined,
    getLink: () => api.statements.yearLink({ query: { from, to, memberId } }),
  })
}
