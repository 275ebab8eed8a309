import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import { BATCH_ROWS } from '../../platform/database/row-sets'
import type { BatchRow, TransactionRow } from '../../platform/database/tables'

/** The batch of an import, a sheet or a run, unless it has been undone. */
export function selectBatchOf(
  db: Db,
  { societyId }: Scope,
  sourceId: string
): Promise<BatchRow | undefined> {
  return db
    .selectFrom('batches')
    .selectAll()
    .where((row) => row.and({ societyId, sourceId }))
    .where('undoneAt', 'is', null)
    .executeTakeFirst()
}

export function selectBatches(
  db: Db,
  { societyId }: Scope,
  page: { beforeId: string | undefined; limit: number }
): Promise<BatchRow[]> {
  let query = db.selectFrom('batches').selectAll().where('societyId', '=', societyId)
  if (page.beforeId) query = query.where('id', '<', page.beforeId)
  return query.orderBy('id', 'desc').limit(page.limit).execute()
}

export async function saveBatch(tx: Tx, row: BatchRow): Promise<void> {
  const { totals, undoneAt, undoneBy } = row
  await tx
    .insertInto('batches')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ totals, undoneAt, undoneBy }))
    .execute()
}

/** The entries that a batch still has, account by account. */
export async function selectEntries(db: Db, batch: BatchRow): Promise<TransactionRow[]> {
  const pages: TransactionRow[][] = []
  let last: Pick<TransactionRow, 'accountId' | 'position'> | undefined = {
    accountId: '',
    position: 0,
  }
  while (last) {
    const rows: TransactionRow[] = await db
      .selectFrom('transactions')
      .selectAll()
      .where((row) => row.and({ societyId: batch.societyId, batchId: batch.id }))
      .where(sql<boolean>`("accountId", position) > (${last.accountId}, ${last.position})`)
      .orderBy('accountId')
      .orderBy('position')
      .limit(BATCH_ROWS)
      .execute()
    pages.push(rows)
    last = rows[BATCH_ROWS - 1]
  }
  return ([] as TransactionRow[]).concat(...pages)
}
