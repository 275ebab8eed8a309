import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { CorrectionRow } from '../../platform/database/migrations/002-ledger'

export interface CorrectionFilter {
  id?: string
  accountId?: string
  transactionId?: string
}

/** Newest first. */
export function selectCorrections(
  db: Db,
  { societyId }: Scope,
  { id, accountId, transactionId }: CorrectionFilter,
  page: { beforeId: string | undefined; limit: number }
): Promise<CorrectionRow[]> {
  let query = db.selectFrom('corrections').selectAll().where('societyId', '=', societyId)
  if (id) query = query.where('id', '=', id)
  if (accountId) query = query.where('accountId', '=', accountId)
  if (transactionId) query = query.where('transactionId', '=', transactionId)
  if (page.beforeId) query = query.where('id', '<', page.beforeId)
  return query.orderBy('id', 'desc').limit(page.limit).execute()
}
