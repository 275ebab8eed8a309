import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { hasWords } from '../../platform/database/search'
import type { CorrectionRow } from '../../platform/database/tables'

export interface CorrectionSearch {
  id?: string
  accountId?: string
  transactionId?: string
  q?: string
  /** Instants: the first that is wanted, and the first that is not. */
  madeFrom?: number
  madeBefore?: number
}

export type NamedCorrection = CorrectionRow & {
  memberName: string | null
  membershipNo: string | null
}

/** Spelled as in two indexes, which are used only for these very words. */
const NO_ROWS_OF_UNDONE_BATCHES = sql<boolean>`(action not in ('undo_import', 'undo_batch') or "accountId" is null)`

/** Newest first. The society's own list has an undone batch as one entry. */
export function selectCorrections(
  db: Db,
  { societyId }: Scope,
  { id, accountId, transactionId, q, madeFrom, madeBefore }: CorrectionSearch,
  page: { beforeId: string | undefined; limit: number }
): Promise<NamedCorrection[]> {
  let query = db
    .selectFrom('corrections')
    .leftJoin('members', 'members.id', 'corrections.memberId')
    .selectAll('corrections')
    .select(['members.fullName as memberName', 'members.membershipNo'])
    .where('corrections.societyId', '=', societyId)
    .where(hasWords(q, ['corrections.searchText', 'members.searchText']))
  if (id) query = query.where('corrections.id', '=', id)
  if (accountId) query = query.where('accountId', '=', accountId)
  if (transactionId) query = query.where('transactionId', '=', transactionId)
  if (!id && !accountId) query = query.where(NO_ROWS_OF_UNDONE_BATCHES)
  if (madeFrom !== undefined) query = query.where('correctedAt', '>=', madeFrom)
  if (madeBefore !== undefined) query = query.where('correctedAt', '<', madeBefore)
  if (page.beforeId) query = query.where('corrections.id', '<', page.beforeId)
  return query.orderBy('corrections.id', 'desc').limit(page.limit).execute()
}
