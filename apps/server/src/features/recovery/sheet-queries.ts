import type { Month, Recovery } from '@coop/domain'
import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import { inBatches, textSet } from '../../platform/database/row-sets'
import type { MemberRow, SheetRecord } from '../../platform/database/tables'

export function selectSheetBy(
  db: Db,
  { societyId }: Scope,
  column: 'id' | 'month',
  value: string
): Promise<SheetRecord | undefined> {
  return db
    .selectFrom('recoverySheets')
    .selectAll()
    .where('societyId', '=', societyId)
    .where(column, '=', value)
    .executeTakeFirst()
}

/** Newest first. */
export function selectSheets(
  db: Db,
  { societyId }: Scope,
  { before = '9999', limit }: { before?: Month; limit: number }
): Promise<SheetRecord[]> {
  return db
    .selectFrom('recoverySheets')
    .selectAll()
    .where('societyId', '=', societyId)
    .where('month', '<', before)
    .orderBy('month', 'desc')
    .limit(limit)
    .execute()
}

/** Every sheet's month and posting date, oldest first. */
export function selectSheetMonths(
  db: Db,
  { societyId }: Scope
): Promise<Pick<SheetRecord, 'month' | 'postedOn'>[]> {
  return db
    .selectFrom('recoverySheets')
    .select(['month', 'postedOn'])
    .where('societyId', '=', societyId)
    .orderBy('month')
    .execute()
}

/** Those that have never been posted. */
export async function countSheetsToPost(db: Db, scope: Scope): Promise<number> {
  return (await selectSheetMonths(db, scope)).filter((sheet) => !sheet.postedOn).length
}

/** Those never posted, and those with a row that has come by an account since. */
export async function selectWaitingSheetIds(db: Db, { societyId }: Scope): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    select id from "recoverySheets" where "societyId" = ${societyId} and ("postedOn" is null or (
      select 1 from "recoveryRows" where "sheetId" = "recoverySheets".id
        and posted = 0 and "isHistory" = 0 and recovered > 0 and "accountId" is not null limit 1
    ) = 1)`.execute(db)
  return new Set(rows.map((row) => row.id))
}

export type ReversedRow = Recovery & { id: string; sheetId: string; answered: number }

/** The rows of these sheets whose credits have been reversed. */
export async function selectReversedRows(db: Db, sheetIds: string[]): Promise<ReversedRow[]> {
  const { rows } = await sql<ReversedRow>`
    select own.id, own."sheetId", due, recovered, answered
    from transactions as credit cross join "recoveryRows" as own
    where credit."sheetId" in ${textSet(db, sheetIds)} and credit."sheetId" is not null
      and "reversedById" is not null and kind = 'credit'
      and own."accountId" = credit."accountId" and own.month = "forMonth"`.execute(db)
  return rows
}

export type Holder = Pick<
  MemberRow,
  'id' | 'membershipNo' | 'numberKey' | 'fullName' | 'employeeNo'
>

/** The members of accounts or rows that came through the caller's scope, by id. */
export async function selectHolders(
  db: Db,
  held: readonly { memberId: string }[]
): Promise<Map<string, Holder>> {
  const holders = await inBatches([...new Set(held.map((one) => one.memberId))], (batch) =>
    db
      .selectFrom('members')
      .select(['id', 'membershipNo', 'numberKey', 'fullName', 'employeeNo'])
      .where('id', 'in', textSet(db, batch))
      .execute()
  )
  return new Map(holders.map((holder) => [holder.id, holder]))
}

/** The active loans that have terms and owe something, but no row in the month. */
export async function selectLoansWithoutRow(db: Db, sheet: SheetRecord): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from accounts
    where "societyId" = ${sheet.societyId} and status = 'active' and instalments is not null
      and balance < 0 and (
        select 1 from "recoveryRows" where "accountId" = accounts.id and month = ${sheet.month}
      ) is null`.execute(db)
  return rows.map((row) => row.id)
}

export async function saveSheetRecord(tx: Tx, sheet: SheetRecord): Promise<void> {
  const { id: _id, societyId: _societyId, month: _month, ...changeable } = sheet
  await tx
    .insertInto('recoverySheets')
    .values(sheet)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changeable))
    .execute()
}

export async function deleteSheetRecord(tx: Tx, sheet: SheetRecord): Promise<void> {
  await tx.deleteFrom('recoveryRows').where('sheetId', '=', sheet.id).execute()
  await tx.deleteFrom('recoverySheets').where('id', '=', sheet.id).execute()
}
