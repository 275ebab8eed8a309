import type { Batch, BatchTotal, Page, PageQuery } from '@coop/contracts'
import { toInstant } from '../../platform/clock'
import type { Context, Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { BatchRow, TransactionRow } from '../../platform/database/tables'
import { readCursor, textKey, toPage } from '../../platform/paging'
import { selectBatches, selectBatchOf, selectEntries } from './queries'

export { selectBatchOf } from './queries'
export { runBatch, type Plan, type Planner, type Review, type RunOptions } from './run'

export function toBatch(row: BatchRow): Batch {
  const { id, kind, sourceId, title, postedBy, undoneBy, undoneAt } = row
  return {
    ...{ id, kind, sourceId, title, postedBy, undoneBy },
    totals: JSON.parse(row.totals) as BatchTotal[],
    postedAt: toInstant(row.postedAt),
    undoneAt: undoneAt === null ? null : toInstant(undoneAt),
  }
}

/** What undoing an import, a sheet's posting or a run must delete. Null if it has no batch. */
export async function entriesOf(
  db: Db,
  scope: Scope,
  sourceId: string
): Promise<TransactionRow[] | null> {
  const batch = await selectBatchOf(db, scope, sourceId)
  return batch ? selectEntries(db, batch) : null
}

export async function listBatches(
  { db, caller }: Context,
  { cursor, limit }: PageQuery
): Promise<Page<Batch>> {
  const beforeId = readCursor(cursor, textKey)
  const rows = await selectBatches(db.read, caller, { beforeId, limit: limit + 1 })
  return toPage(rows, limit, (row) => row.id, toBatch)
}
