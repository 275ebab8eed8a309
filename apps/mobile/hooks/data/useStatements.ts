import { useQuery } from '@tanstack/react-query'
import type { Account, StatementFormat, Transaction } from '@coop/contracts'
import type { DateRange } from '@coop/domain'
import type { RemoteFile } from '@/lib/downloads'
import { api } from './api'
import { useFormat } from '@/hooks/ui/useFormat'
import { recentKey, useCatchUp } from './useRecentHistory'

/** Asks for the account again, so that a saved statement is judged by what the server has now. */
export function useStatementFiles(
  shown: Account,
  { from, to }: DateRange
): Record<StatementFormat, RemoteFile> {
  const params = { id: shown.id }
  const { data: latest } = useQuery({
    queryKey: ['statement', shown.id],
    queryFn: ({ signal }) => api.accounts.get({ params, signal }),
    gcTime: 0,
  })
  useCatchUp(recentKey(shown.id), shown.revision, latest?.revision)
  const revision = Math.max(shown.revision, latest?.revision ?? 0)
  const today = useFormat().today()
  const lastDay = to && to < today ? to : today
  const fileOf = (format: StatementFormat): RemoteFile => ({
    key: ['statement', shown.id, from, to, format].join('/'),
    version: `${revision}/${lastDay}`,
    getLink: () => api.statements.link({ params, query: { from, to, format } }),
  })
  return { pdf: fileOf('pdf'), csv: fileOf('csv') }
}

/** A back-dated posting changes the balances on a receipt without changing the row's version. */
export function receiptFile({ id, version, balanceAfter }: Transaction): RemoteFile {
  return {
    key: `receipt/${id}`,
    version: `${version}/${balanceAfter}`,
    getLink: () => api.statements.receiptLink({ params: { id } }),
  }
}
