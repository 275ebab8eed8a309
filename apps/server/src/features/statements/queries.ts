import type { Position } from '@coop/domain'
import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { jsonRows } from '../../platform/database/expressions'
import { storedColumns } from './rows'

/** An account's rows strictly between two positions. */
export type Stretch = Scope & { accountId: string; after: Position; before: Position }

const BATCH_ROWS = 2000

const rowsIn = (db: Db, stretch: Stretch) =>
  db
    .selectFrom('transactions')
    .where('societyId', '=', stretch.societyId)
    .where('accountId', '=', stretch.accountId)
    .where('position', '>', stretch.after)
    .where('position', '<', stretch.before)
    .orderBy('position')

export async function hasMoreRowsThan(db: Db, stretch: Stretch, count: number): Promise<boolean> {
  const beyond = await rowsIn(db, stretch).select('position').limit(1).offset(count).execute()
  return beyond.length > 0
}

/** JSON lists for `statementRows`, oldest first. The database writes them faster than a driver reads. */
export async function* selectBatches(db: Db, stretch: Stretch): AsyncGenerator<string> {
  let after: Position | null = stretch.after
  while (after !== null) {
    const batch = rowsIn(db, { ...stretch, after })
      .select(storedColumns)
      .limit(BATCH_ROWS)
    const found: { json: string; last: Position | null; count: number } = await db
      .selectFrom(batch.as('batch'))
      .select(jsonRows(db, storedColumns, 'position').as('json'))
      .select([sql<Position | null>`max(position)`.as('last'), sql<number>`count(*)`.as('count')])
      .executeTakeFirstOrThrow()
    if (found.count > 0) yield found.json
    after = found.count === BATCH_ROWS ? found.last : null
  }
}
