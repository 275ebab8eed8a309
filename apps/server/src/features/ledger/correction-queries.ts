import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { CorrectionRow } from '../../platform/database/tables'

export interface CorrectionFilter {
  id?: string
  accountId?: string
  transactionId?: string
}

/** Spelled as in the society's index, which is used only for these very words. */
const NO_ROWS_OF_UNDONE_BATCHES = sql<boolean>`(action not in ('undo_import', 'undo_batch') or "accountId" is null)`

/** Newest first. The society's own list has an undone batch as one entry. */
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
  if (!id && !accountId && !transactionId) query = query.where(NO_ROWS_OF_UNDONE_BATCHES)
  if (page.beforeId) query = query.where('id', '<', page.beforeId)
  return query.orderBy('id', 'desc').limit(page.limit).execute()
}
