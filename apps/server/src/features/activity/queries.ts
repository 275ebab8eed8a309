import type { Position } from '@coop/domain'
import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import { prepared } from '../../platform/database/prepared'
import type { SeenAccountRow } from '../../platform/database/tables'
import { transactionColumns, type ShownTransactionRow } from '../ledger/service'

export type Holder = Scope & { memberId: string }

/** An account, and how far its holder has looked. */
export interface WatchedAccount {
  id: string
  revision: number
  seenRevision: number
  seenAt: number | null
}

export const selectWatched: (db: Db, holder: Holder) => Promise<WatchedAccount[]> = prepared(
  (db, { societyId, memberId }: Holder) =>
    db
      .selectFrom('accounts')
      .leftJoin('seenAccounts as seen', 'seen.accountId', 'accounts.id')
      .select(['accounts.id', 'accounts.revision', 'seen.seenAt'])
      .select(sql<number>`coalesce(seen.revision, 0)`.as('seenRevision'))
      .where('accounts.societyId', '=', societyId)
      .where('accounts.memberId', '=', memberId)
      .orderBy('accounts.id')
)

// These two take no scope: their account ids have all come through selectWatched.

interface ChangesBefore {
  accountId: string
  changedIn: number
  position: Position
  limit: number
}

/** An account's rows from the latest changed, as one stretch of an index. */
export const selectChanged: (db: Db, from: ChangesBefore) => Promise<ShownTransactionRow[]> =
  prepared((db, { accountId, changedIn, position, limit }: ChangesBefore) =>
    db
      .selectFrom('transactions')
      .select(transactionColumns)
      .where('accountId', '=', accountId)
      .where(sql<boolean>`("changedIn", position) < (${changedIn}, ${position})`)
      .orderBy('changedIn', 'desc')
      .orderBy('position', 'desc')
      .limit(limit)
  )

interface ChangesAfter {
  accountId: string
  revision: number
  limit: number
}

export const selectChangedAfter: (db: Db, after: ChangesAfter) => Promise<unknown[]> = prepared(
  (db, { accountId, revision, limit }: ChangesAfter) =>
    db
      .selectFrom('transactions')
      .select('changedIn')
      .where('accountId', '=', accountId)
      .where('changedIn', '>', revision)
      .orderBy('changedIn', 'desc')
      .limit(limit)
)

export async function saveSeen(tx: Tx, rows: SeenAccountRow[]): Promise<void> {
  if (rows.length === 0) return
  await tx
    .insertInto('seenAccounts')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('accountId').doUpdateSet((row) => ({
        revision: row.ref('excluded.revision'),
        seenAt: row.ref('excluded.seenAt'),
      }))
    )
    .execute()
}
