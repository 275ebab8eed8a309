import { startOfDay, type CalendarDate } from '@coop/domain'
import type { Db, Tx } from '../../platform/database/database'
import type { TransactionRow } from '../../platform/database/tables'

export async function isFromAccountsImport(
  db: Db,
  { societyId, importId }: TransactionRow
): Promise<boolean> {
  if (!importId) return false
  const origin = await db
    .selectFrom('imports')
    .select('kind')
    .where((row) => row.and({ societyId, id: importId }))
    .executeTakeFirst()
  return origin?.kind === 'accounts'
}

export async function hasOtherRowBefore(
  db: Db,
  { societyId, accountId, id }: TransactionRow,
  date: CalendarDate
): Promise<boolean> {
  const earlier = await db
    .selectFrom('transactions')
    .select('id')
    .where((row) => row.and({ societyId, accountId }))
    .where('position', '<', startOfDay(date))
    .where('id', '!=', id)
    .limit(1)
    .execute()
  return earlier.length > 0
}

export async function moveBalanceDate(
  tx: Tx,
  { societyId, accountId }: TransactionRow,
  balanceDate: CalendarDate | null
): Promise<void> {
  await tx
    .updateTable('accounts')
    .set({ balanceDate })
    .where((row) => row.and({ societyId, id: accountId }))
    .execute()
}
