import { addMonths, laterMonth, monthOf, type CalendarDate, type Month } from '@coop/domain'
import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import { inBatches, rowSet, textSet } from '../../platform/database/row-sets'
import { selectLastPostedMonth } from './queries'

interface Start {
  type: string
  openedOn: CalendarDate
  balanceDate?: CalendarDate | null
}

/** The month after the last posted sheet, and never before the account's books begin. */
export async function readFirstMonthRule(db: Db, scope: Scope): Promise<(start: Start) => Month> {
  const lastPosted = await selectLastPostedMonth(db, scope)
  return ({ type, openedOn, balanceDate }) => {
    const opened = monthOf((type === 'loan' && balanceDate) || openedOn)
    return lastPosted ? laterMonth(opened, addMonths(lastPosted, 1)) : opened
  }
}

/** Gives a first month to those of the accounts that have just come by terms, and to every loan. */
export async function setFirstMonths(tx: Tx, scope: Scope, ids: readonly string[]): Promise<void> {
  const firstMonthOf = await readFirstMonthRule(tx, scope)
  await inBatches(ids, async (batch) => {
    const { rows } = await sql<Start & { id: string }>`
      select id, type, "openedOn", "balanceDate" from accounts
      where id in ${textSet(tx, batch)} and "firstMonth" is null and (
        type = 'loan' or coalesce("monthlyAmount", (
          select "monthlyAmount" from schemes where schemes.id = accounts."schemeId"
        )) > 0
      )`.execute(tx)
    if (rows.length === 0) return rows
    const months = rows.map((row) => ({ id: row.id, month: firstMonthOf(row) }))
    await sql`update accounts set "firstMonth" = given.month from ${rowSet(tx, months)} as given
      where accounts.id = given.id`.execute(tx)
    return rows
  })
}
