import {
  chunks,
  POSTINGS_PER_ACCOUNT,
  type CalendarDate,
  type MinorUnits,
  type Position,
} from '@coop/domain'
import { sql } from 'kysely'
import type { Db } from '../../platform/database/database'
import { exactSum } from '../../platform/database/expressions'
import type { SheetRecord, TransactionRow } from '../../platform/database/tables'
import { BATCH_ROWS, inBatches, rowSet, textSet } from '../../platform/database/row-sets'

// Every id here has come through a query that took the caller's scope.

/** The credits of these rows, by transaction id. */
export async function selectCredits(
  db: Db,
  lines: readonly { transactionId: string | null }[]
): Promise<Map<string | null, TransactionRow>> {
  const credits = new Map<string | null, TransactionRow>()
  for (const batch of chunks(lines, BATCH_ROWS)) {
    const ids = textSet(
      db,
      batch.flatMap((line) => line.transactionId ?? [])
    )
    const rows = await db.selectFrom('transactions').selectAll().where('id', 'in', ids).execute()
    for (const row of rows) credits.set(row.id, row)
  }
  return credits
}

export interface Stretch {
  accountId: string
  after: Position
  before: Position
}

/** For each stretch, its last credit of that amount which came from no sheet. */
export function selectLookalikes(
  db: Db,
  wanted: (Stretch & { amount: MinorUnits })[]
): Promise<{ accountId: string; position: Position }[]> {
  return inBatches(wanted, async (batch) => {
    const { rows } = await sql<{ accountId: string; position: Position }>`
      select wanted."accountId", (
        select max(position) from transactions
        where "accountId" = wanted."accountId"
          and position > wanted."after" and position < wanted."before"
          and kind = 'credit' and amount = wanted.amount and "sheetId" is null
      ) as position
      from ${rowSet(db, batch)} as wanted`.execute(db)
    return rows.filter((row) => row.position !== null)
  })
}

/** Those of the accounts whose books begin with a balance brought in from after `date`. */
export function selectBroughtInAfter(
  db: Db,
  accountIds: string[],
  date: CalendarDate
): Promise<{ id: string; balanceDate: CalendarDate }[]> {
  return inBatches(accountIds, (batch) =>
    db
      .selectFrom('accounts')
      .select(['id', 'balanceDate'])
      .where('id', 'in', textSet(db, batch))
      .where('balanceDate', '>', date)
      .whereRef('balanceDate', '>', 'openedOn')
      .$narrowType<{ balanceDate: CalendarDate }>()
      .execute()
  )
}

export interface MoneyIn {
  amount: MinorUnits
  firstId: string
  lastId: string
  position: Position
}

/** Two probes a stretch: the running totals at its first and last credits give all between. */
export async function selectMoneyIn(db: Db, stretches: Stretch[]): Promise<MoneyIn[]> {
  const creditAt = (table: string, end: 'asc' | 'desc') => sql`
    ${sql.table(table)}."accountId" = stretch."accountId" and ${sql.table(table)}.position = (
      select position from transactions
      where "accountId" = stretch."accountId"
        and position > stretch."after" and position < stretch."before" and kind = 'credit'
        and category <> 'opening'
      order by position ${sql.raw(end)} limit 1
    )`
  const { rows } = await sql<MoneyIn>`
    select newest."creditsAfter" - oldest."creditsAfter" + oldest.amount as amount,
      oldest.id as "firstId", newest.id as "lastId", newest.position
    from ${rowSet(db, stretches)} as stretch
    cross join transactions as oldest cross join transactions as newest
    where ${creditAt('oldest', 'asc')} and ${creditAt('newest', 'desc')}`.execute(db)
  return rows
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
    .groupBy(sql`position / ${sql.lit(POSTINGS_PER_ACCOUNT)}`)
    .orderBy('day')
    .execute()
}
