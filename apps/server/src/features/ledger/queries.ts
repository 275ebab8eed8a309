import { MAX_MONEY, type MinorUnits, type Position, type Shift, type Totals } from '@coop/domain'
import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { AccountRow, TransactionRow } from '../../platform/database/tables'
import { inBatches, rowSet, textSet } from '../../platform/database/row-sets'

const ledgerColumns = [
  ...['id', 'accountNo', 'type', 'status', 'openedOn', 'balanceDate'],
  ...['balance', 'credits', 'postings', 'lastPosition'],
] as const

export type LedgerAccount = Pick<AccountRow, (typeof ledgerColumns)[number]>
export type AccountCounters = Pick<
  AccountRow,
  'id' | 'balance' | 'credits' | 'postings' | 'lastPosition'
>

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
        found."balanceAfter" as balance, found."creditsAfter" as credits
      from ${rowSet(db, batch)} as place
      cross join transactions as found
      where found."accountId" = place."accountId" and found.position = (
        select max(position) from transactions
        where "accountId" = place."accountId" and position <= place.position
      )`.execute(db)
    return rows
  })
}

export async function deleteTransactions(tx: Tx, ids: string[]): Promise<void> {
  await inBatches(ids, (batch) =>
    tx.deleteFrom('transactions').where('id', 'in', textSet(tx, batch)).execute()
  )
}

type AccountShift = Shift & { accountId: string }

/** The most that one edit makes. */
const FEW_SHIFTS = 2

function shiftOne(tx: Tx, shift: AccountShift): Promise<unknown> {
  return tx
    .updateTable('transactions')
    .set((column) => ({
      balanceAfter: column('balanceAfter', '+', shift.balance),
      creditsAfter: column('creditsAfter', '+', shift.credits),
    }))
    .where('accountId', '=', shift.accountId)
    .where('position', '>', shift.after)
    .where('position', '<', shift.before)
    .execute()
}

/** A join suits many shifts, but SQLite moves a long stretch much faster without one. */
export async function shiftBalances(tx: Tx, shifts: AccountShift[]): Promise<void> {
  if (shifts.length <= FEW_SHIFTS) {
    for (const shift of shifts) await shiftOne(tx, shift)
    return
  }
  await inBatches(shifts, async (batch) => {
    const { rows } = await sql`
      with shift as materialized ${rowSet(tx, batch)}
      update transactions
      set "balanceAfter" = "balanceAfter" + shift.balance,
        "creditsAfter" = "creditsAfter" + shift.credits
      from shift
      where transactions."accountId" = shift."accountId"
        and position > shift."after" and position < shift."before"`.execute(tx)
    return rows
  })
}

/** For each stretch of an account, its first row with a balance outside the allowed range. */
export function selectBadBalances(
  db: Db,
  stretches: (Place & { lowest: MinorUnits })[]
): Promise<(Place & { balance: MinorUnits })[]> {
  return inBatches(stretches, async (batch) => {
    // Unless it is materialized, SQLite reads a stretch out of its JSON again for each row.
    const { rows } = await sql<Place & { balance: MinorUnits }>`
      with stretch as materialized ${rowSet(db, batch)}
      select bad."accountId", bad.position, bad."balanceAfter" as balance
      from stretch cross join transactions as bad
      where bad."accountId" = stretch."accountId" and bad.position = (
        select min(position) from transactions
        where "accountId" = stretch."accountId" and position >= stretch.position
          and ("balanceAfter" < stretch.lowest or "balanceAfter" > ${MAX_MONEY})
      )`.execute(db)
    return rows
  })
}

export async function saveCounters(tx: Tx, counters: AccountCounters[]): Promise<void> {
  await inBatches(counters, async (batch) => {
    const { rows } = await sql`
      update accounts
      set balance = given.balance, credits = given.credits, postings = given.postings,
        "lastPosition" = given."lastPosition", revision = revision + 1
      from ${rowSet(tx, batch)} as given
      where accounts.id = given.id`.execute(tx)
    return rows
  })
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
