import type { Decimal, MinorUnits, Month } from '@coop/domain'
import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'

/** The sheets that recover this much in all, latest first. */
export function selectMonthsRecovering(
  db: Db,
  { societyId }: Scope,
  total: Decimal
): Promise<{ id: string; month: Month; dueAmount: Decimal }[]> {
  return db
    .selectFrom('recoverySheets')
    .select(['id', 'month', 'dueAmount'])
    .where('societyId', '=', societyId)
    .where('recoveredAmount', '=', total)
    .orderBy('month', 'desc')
    .execute()
}

/** The sheet's id came from a scoped query. */
export function selectRecoveredByMember(
  db: Db,
  sheetId: string
): Promise<{ memberId: string; recovered: MinorUnits }[]> {
  return db
    .selectFrom('recoveryRows')
    .select(['memberId', sql<MinorUnits>`cast(sum(recovered) as bigint)`.as('recovered')])
    .where('sheetId', '=', sheetId)
    .where('recovered', '>', 0)
    .groupBy('memberId')
    .execute()
}
