import type { HistoryFilter } from '@coop/contracts'
import { netNames, type HistorySearch, type Position, type Totals } from '@coop/domain'
import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { contains } from '../../platform/database/expressions'
import { prepared } from '../../platform/database/prepared'
import { rowSet } from '../../platform/database/row-sets'
import { transactionColumns, type ShownTransactionRow } from '../ledger/service'

export type AccountScope = Scope & { accountId: string }

/** Up to `limit` rows strictly between two positions. */
export type Stretch = AccountScope & { after: Position; before: Position; limit: number }

type StretchQuery<Args> = (db: Db, args: Args) => Promise<ShownTransactionRow[]>

const rowsOf = (db: Db, { societyId, accountId }: AccountScope) =>
  db
    .selectFrom('transactions')
    .where('societyId', '=', societyId)
    .where('accountId', '=', accountId)

const rowsIn = (db: Db, stretch: Stretch) =>
  rowsOf(db, stretch)
    .select(transactionColumns)
    .where('position', '>', stretch.after)
    .where('position', '<', stretch.before)
    .limit(stretch.limit)

export const selectNewest: StretchQuery<Stretch> = prepared((db, stretch: Stretch) =>
  rowsIn(db, stretch).orderBy('position', 'desc')
)

// Spelled as in their indexes, which are used only for these very words.
const DEBITS = sql<boolean>`kind = 'debit'`
const NOT_EVERYDAY = sql<boolean>`category not in ('payment', 'withdrawal')`

/**
 * Most entries are credits and payments, so only the others have an index. The positions come from
 * a subquery, since SQLite would otherwise walk the whole account.
 */
export function selectNewestFiltered(
  db: Db,
  stretch: Stretch,
  { kind, category }: HistoryFilter
): Promise<ShownTransactionRow[]> {
  let positions = db
    .selectFrom('transactions')
    .select('position')
    .where('accountId', '=', stretch.accountId)
    .where('position', '>', stretch.after)
    .where('position', '<', stretch.before)
    .orderBy('position', 'desc')
    .limit(stretch.limit)
  if (kind) positions = positions.where('kind', '=', kind)
  if (category) positions = positions.where('category', '=', category)
  if (category === 'withdrawal' || kind === 'debit') positions = positions.where(DEBITS)
  if (category && category !== 'payment' && category !== 'withdrawal') {
    positions = positions.where(NOT_EVERYDAY)
  }
  return rowsOf(db, stretch)
    .select(transactionColumns)
    .where('position', 'in', positions)
    .orderBy('position', 'desc')
    .execute()
}

export function selectNewestFound(
  db: Db,
  stretch: Stretch,
  { words, amounts }: HistorySearch,
  { kind, category }: HistoryFilter
): Promise<ShownTransactionRow[]> {
  let query = rowsIn(db, stretch).where((any) => {
    const byWords = any.and(words.map((word) => contains('searchText', word)))
    return amounts ? any.or([any.between('amount', amounts.least, amounts.most), byWords]) : byWords
  })
  if (kind) query = query.where('kind', '=', kind)
  if (category) query = query.where('category', '=', category)
  return query.orderBy('position', 'desc').execute()
}

type Place = AccountScope & { position: Position }

/** The running totals of the last row before a place, if there is one. */
export const selectTotalsBefore: (db: Db, place: Place) => Promise<Totals[]> = prepared(
  (db, place: Place) =>
    rowsOf(db, place)
      .select(['balanceAfter as balance', 'creditsAfter as credits', ...netNames])
      .where('position', '<', place.position)
      .orderBy('position', 'desc')
      .limit(1)
)

type Running = Pick<Totals, 'balance' | 'credits'> & { position: Position }

/** One index probe for each position, however long the account. The answers are in order. */
export async function selectRunningBefore(
  db: Db,
  { societyId, accountId }: AccountScope,
  positions: Position[]
): Promise<Running[]> {
  const places = positions.map((at) => ({ at }))
  const { rows } = await sql<Running>`
    select place.at as position,
      coalesce(found."balanceAfter", 0) as balance, coalesce(found."creditsAfter", 0) as credits
    from ${rowSet(db, places)} as place
    left join transactions as found
    on found."societyId" = ${societyId} and found."accountId" = ${accountId} and found.position = (
      select max(position) from transactions where "accountId" = ${accountId} and position < place.at
    )
    order by place.at`.execute(db)
  return rows
}

type Between = Omit<Stretch, 'limit'>
type HighestRow = Pick<ShownTransactionRow, 'position' | 'balanceAfter'>

/** The first of the highest rows. It reads the whole stretch. */
export const selectHighestBetween: (db: Db, stretch: Between) => Promise<HighestRow[]> = prepared(
  (db, stretch: Between) =>
    rowsOf(db, stretch)
      .select(['position', 'balanceAfter'])
      .where('position', '>', stretch.after)
      .where('position', '<', stretch.before)
      .orderBy('balanceAfter', 'desc')
      .orderBy('position')
      .limit(1)
)

export const selectAnyCorrection: (db: Db, scope: AccountScope) => Promise<{ id: string }[]> =
  prepared((db, { societyId, accountId }: AccountScope) =>
    db
      .selectFrom('corrections')
      .select('id')
      .where('societyId', '=', societyId)
      .where('accountId', '=', accountId)
      .limit(1)
  )
