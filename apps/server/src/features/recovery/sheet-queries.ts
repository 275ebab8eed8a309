import type { Month } from '@coop/domain'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { SheetRecord } from '../../platform/database/tables'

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

/** Those that have never been posted. */
export async function countSheetsToPost(db: Db, { societyId }: Scope): Promise<number> {
  const { count } = await db
    .selectFrom('recoverySheets')
    .select((rows) => rows.fn.countAll<number>().as('count'))
    .where('societyId', '=', societyId)
    .where('postedOn', 'is', null)
    .executeTakeFirstOrThrow()
  return count
}

export async function saveSheetRecord(tx: Tx, sheet: SheetRecord): Promise<void> {
  const { id: _id, societyId: _societyId, month: _month, ...changeable } = sheet
  await tx
    .insertInto('recoverySheets')
    .values(sheet)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changeable))
    .execute()
}

export async function deleteSheetRows(tx: Tx, sheet: SheetRecord): Promise<void> {
  await tx.deleteFrom('recoveryRows').where('sheetId', '=', sheet.id).execute()
}

export async function deleteSheetRecord(tx: Tx, sheet: SheetRecord): Promise<void> {
  await deleteSheetRows(tx, sheet)
  await tx.deleteFrom('recoverySheets').where('id', '=', sheet.id).execute()
}
