import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import type { TransactionRow } from '../../platform/database/tables'

export function selectFirstEntry(
  db: Db,
  { societyId, id }: Scope & { id: string }
): Promise<TransactionRow | undefined> {
  return db
    .selectFrom('transactions')
    .selectAll()
    .where((row) => row.and({ societyId, accountId: id }))
    .orderBy('position')
    .limit(1)
    .executeTakeFirst()
}
