import {
  endOfDay,
  netNames,
  positionOf,
  type CalendarDate,
  type MinorUnits,
  type Position,
  type Totals,
} from '@coop/domain'
import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import { inBatches, rowSet, textSet } from '../../platform/database/row-sets'
import type { AccountRow, TransactionRow } from '../../platform/database/tables'
import type { Posting } from './changes'

const ledgerColumns = [
  ...['id', 'accountNo', 'schemeId', 'schemeName', 'type', 'status', 'openedOn', 'balanceDate'],
  ...['balance', 'credits', 'postings', 'lastPosition', 'revision'],
  'memberId',
  ...netNames,
] as const

export type LedgerAccount = Pick<AccountRow, (typeof ledgerColumns)[number]>
export type AccountRevision = Pick<AccountRow, 'id' | 'revision'>

export interface Place {
  accountId: string
  position: Position
}

// The joins below take no scope: their account ids have all come through selectLedgerAccounts.

export function selectLedgerAccounts(
  db: Db,
  scope: Scope,
  ids: string[]
): Promise<LedgerAccount[]> {
  return inBatches(ids, (batch) =>
    db
      .selectFrom('accounts')
      .select(ledgerColumns)
      .where('societyId', '=', scope.societyId)
      .where('id', 'in', textSet(db, batch))
      .execute()
  )
}

/** The account's entries of a posting's date, kind and amount, but for those since reversed. */
export function selectLikeEntries(
  db: Db,
  { societyId }: Scope,
  { accountId, entry: { date, kind, amount } }: Posting
): Promise<Pick<TransactionRow, 'reference'>[]> {
  return db
    .selectFrom('transactions')
    .select('reference')
    .where((row) => row.and({ societyId, accountId, kind, amount }))
    .where((row) => row.between('position', positionOf(date, 0), endOfDay(date)))
    .where('reversedById', 'is', null)
    .execute()
}

export function selectTransaction(
  db: Db,
  { societyId }: Scope,
  id: string
): Promise<TransactionRow | undefined> {
  return db
    .selectFrom('transactions')
    .selectAll()
    .where('societyId', '=', societyId)
    .where('id', '=', id)
    .executeTakeFirst()
}

/** The totals of the last row at or before each place. A place with no such row is left out. */
export function selectTotalsAt(db: Db, places: Place[]): Promise<(Place & Totals)[]> {
  return inBatches(places, async (batch) => {
    const { rows } = await sql<Place & Totals>`
      select place."accountId", place.position,
        found."balanceAfter" as balance, found."creditsAfter" as credits,
        ${sql.join(netNames.map((name) => sql.id('found', name)))}
      from ${rowSet(db, batch)} as place
      cross join transactions as found
      where found."accountId" = place."accountId" and found.position = (
        select max(position) from transactions
        where "accountId" = place."accountId" and position <= place.position
      )`.execute(db)
    return rows
  })
}

/** Rows strictly between two positions, which are to move by `by` and must stay in a range. */
interface MovedStretch {
  accountId: string
  after: Position
  before: Position
  by: MinorUnits
  lowest: MinorUnits
  highest: MinorUnits
}

/** For each stretch, its first row that would leave the range, with the balance it would have. */
export function selectBadBalances(
  db: Db,
  stretches: MovedStretch[]
): Promise<(Place & { balance: MinorUnits })[]> {
  return inBatches(stretches, async (batch) => {
    // Unless it is materialized, SQLite reads a stretch out of its JSON again for each row.
    const { rows } = await sql<Place & { balance: MinorUnits }>`
      with stretch as materialized ${rowSet(db, batch)}
      select bad."accountId", bad.position, bad."balanceAfter" + stretch."by" as balance
      from stretch cross join transactions as bad
      where bad."accountId" = stretch."accountId" and bad.position = (
        select min(position) from transactions
        where "accountId" = stretch."accountId"
          and position > stretch."after" and position < stretch."before"
          and "balanceAfter" + stretch."by" not between stretch.lowest and stretch.highest
      )`.execute(db)
    return rows
  })
}

export async function hasOtherRowUpTo(db: Db, place: Place, exceptIds: string[]): Promise<boolean> {
  const rows = await db
    .selectFrom('transactions')
    .select('id')
    .where('accountId', '=', place.accountId)
    .where('position', '<=', place.position)
    .where('id', 'not in', textSet(db, exceptIds))
    .limit(1)
    .execute()
  return rows.length > 0
}

/** Those of the accounts that have moved on from these revisions, or are gone. */
export function selectChangedAccounts(db: Db, known: AccountRevision[]): Promise<{ id: string }[]> {
  return inBatches(known, async (batch) => {
    const { rows } = await sql<{ id: string }>`
      select id from ${rowSet(db, batch)} as known
      where revision is distinct from (select revision from accounts where id = known.id)`.execute(
      db
    )
    return rows
  })
}

/** Read afresh, since the lock may have moved after the request began. */
export async function selectLock(db: Db, { societyId }: Scope): Promise<CalendarDate | null> {
  const society = db.selectFrom('societies').select('lockedThrough').where('id', '=', societyId)
  return (await society.executeTakeFirstOrThrow()).lockedThrough
}

export async function updateLock(
  tx: Tx,
  { societyId }: Scope,
  lockedThrough: CalendarDate | null
): Promise<void> {
  await tx.updateTable('societies').set({ lockedThrough }).where('id', '=', societyId).execute()
}

/** The first of the lowest rows strictly between two positions. */
export function selectLowestBetween(
  db: Db,
  account: Scope & { id: string },
  after: Position,
  before: Position
): Promise<Pick<TransactionRow, 'position' | 'balanceAfter'> | undefined> {
  return db
    .selectFrom('transactions')
    .select(['position', 'balanceAfter'])
    .where('societyId', '=', account.societyId)
    .where('accountId', '=', account.id)
    .where('position', '>', after)
    .where('position', '<', before)
    .orderBy('balanceAfter')
    .orderBy('position')
    .limit(1)
    .executeTakeFirst()
}
