import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { CodeBatchRow, MemberRow } from '../../platform/database/tables'
import { inPages, rowSet } from '../../platform/database/row-sets'

const LISTED_BATCHES = 50

export function selectBatches(
  db: Db,
  { societyId }: Scope,
  { since, id }: { since: number; id?: string }
): Promise<CodeBatchRow[]> {
  return db
    .selectFrom('codeBatches')
    .selectAll()
    .where((row) => row.and({ societyId, id }))
    .where('madeAt', '>', since)
    .orderBy('madeAt', 'desc')
    .limit(LISTED_BATCHES)
    .execute()
}

/** Without an id, all of the society's. */
export async function deleteBatches(tx: Tx, { societyId }: Scope, id?: string): Promise<void> {
  await tx
    .deleteFrom('codeBatches')
    .where((row) => row.and({ societyId, id }))
    .execute()
}

export function pendingMembers(db: Db, { societyId }: Scope): AsyncGenerator<MemberRow[]> {
  const query = db.selectFrom('members').selectAll()
  return inPages(
    query.where((row) => row.and({ societyId, status: 'pending' })),
    'numberKey'
  )
}

/** The rows came from `pendingMembers`, a batch at a time. */
export async function saveCodes(tx: Tx, rows: MemberRow[]): Promise<void> {
  if (rows.length === 0) return
  const codes = rows.map((row) => ({
    id: row.id,
    hash: row.activationHash,
    expiresAt: row.activationExpiresAt,
  }))
  await tx
    .updateTable('members')
    .from(rowSet(tx, codes).as('given'))
    .set(({ ref }) => ({
      activationHash: ref('given.hash'),
      activationExpiresAt: ref('given.expiresAt'),
    }))
    .whereRef('members.id', '=', 'given.id')
    .execute()
}
