import { POSTINGS_PER_ACCOUNT, type MinorUnits, type Month, type Position } from '@coop/domain'
import { sql, type RawBuilder } from 'kysely'
import type { Db } from '../../platform/database/database'
import { exactSum } from '../../platform/database/expressions'
import { inBatches, rowSet } from '../../platform/database/row-sets'
import type { SheetRecord, TransactionRow } from '../../platform/database/tables'

// Every id here has come through a query that took the caller's scope.

/** By way of the sheet's index. Asked directly, SQLite reads the account's whole history. */
export function isFromSheet(
  entry: string,
  sheetId: string | RawBuilder<unknown>,
  accountId: RawBuilder<unknown>
): RawBuilder<boolean> {
  return sql`${sql.id(entry, 'accountId')} = ${accountId} and ${sql.id(entry, 'position')} in (
    select position from transactions as own
    where own."sheetId" = ${sheetId} and own."accountId" = ${accountId})`
}

/** What a sheet has posted to these accounts. */
export function selectSheetEntries(
  db: Db,
  sheet: SheetRecord,
  accountIds: string[]
): Promise<TransactionRow[]> {
  return inBatches(accountIds, async (batch) => {
    const given = rowSet(
      db,
      batch.map((id) => ({ id }))
    )
    const { rows } = await sql<TransactionRow>`
      select entry.* from ${given} as given cross join transactions as entry
      where ${isFromSheet('entry', sheet.id, sql`given.id`)}`.execute(db)
    return rows
  })
}

export interface Wanted {
  accountId: string
  month: Month
  after: Position
  before: Position
  kind: TransactionRow['kind']
  category: TransactionRow['category']
  amount: MinorUnits
}

/** The entries like those wanted that came from no sheet: for no month, or for that very one. */
export function selectLookalikes(db: Db, wanted: Wanted[]): Promise<TransactionRow[]> {
  return inBatches(wanted, async (batch) => {
    const alike = sql`
      select entry.* from wanted cross join transactions as entry
      where entry."accountId" = wanted."accountId" and entry.kind = wanted.kind
        and entry.category = wanted.category and entry.amount = wanted.amount
        and "sheetId" is null and "reversedById" is null`
    // Without the subquery, SQLite reads the account's whole history for the month's entries.
    const { rows } = await sql<TransactionRow>`
      with wanted as ${rowSet(db, batch)}
      ${alike} and "forMonth" is null and position > wanted."after" and position < wanted."before"
      union all ${alike} and "forMonth" = wanted.month and position in (
        select position from transactions
        where "accountId" = wanted."accountId" and "forMonth" = wanted.month and "sheetId" is null
      )`.execute(db)
    return rows
  })
}

/** A sheet's credits, added up by their date. */
export function selectPostings(
  db: Db,
  sheet: SheetRecord
): Promise<{ day: Position; credits: number; amount: string }[]> {
  return db
    .selectFrom('transactions')
    .select(sql<Position>`min(position)`.as('day'))
    .select([sql<number>`count(*)`.as('credits'), exactSum('amount').as('amount')])
    .where('sheetId', '=', sheet.id)
    .where('kind', '=', 'credit')
    .groupBy(sql`position / ${sql.lit(POSTINGS_PER_ACCOUNT)}`)
    .orderBy('day')
    .execute()
}
