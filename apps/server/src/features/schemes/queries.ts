import type { MinorUnits } from '@coop/domain'
import { sql, type RawBuilder } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import { inBatches, rowSet, textSet } from '../../platform/database/row-sets'
import type { SchemeRow } from '../../platform/database/tables'

/** A scheme's balance can outgrow a safe integer, so it is read as text. */
export type SchemeRecord = Omit<SchemeRow, 'balance'> & { balance: string }

export function selectSchemes(db: Db, { societyId }: Scope, id?: string): Promise<SchemeRecord[]> {
  let query = db
    .selectFrom('schemes')
    .select(['id', 'societyId', 'name', 'nameKey', 'type', 'numberPrefix', 'compulsory'])
    .select(['monthlyAmount', 'ratePercent', 'method', 'day', 'roundTo'])
    .select(['activeAccounts', 'closedAccounts', sql<string>`cast(balance as text)`.as('balance')])
    .where('societyId', '=', societyId)
  if (id) query = query.where('id', '=', id)
  return query.orderBy('nameKey').orderBy('type').execute()
}

/** Leaves the totals to the accounts and the ledger. */
export async function updateSchemeRow(tx: Tx, record: SchemeRecord): Promise<void> {
  const { id, societyId, activeAccounts, closedAccounts, balance, ...terms } = record
  await tx
    .updateTable('schemes')
    .set(terms)
    .where((row) => row.and({ societyId, id }))
    .execute()
}

export async function deleteSchemeRow(tx: Tx, { societyId }: Scope, id: string): Promise<void> {
  await tx
    .deleteFrom('schemes')
    .where((row) => row.and({ societyId, id }))
    .execute()
}

export function selectAccountNumbers(
  db: Db,
  { societyId, id }: SchemeRecord
): Promise<{ id: string; accountNo: string }[]> {
  return db
    .selectFrom('accounts')
    .select(['id', 'accountNo'])
    .where((row) => row.and({ societyId, schemeId: id }))
    .execute()
}

/** An account shows its scheme's name and terms, so it changes whenever they do. */
export async function refreshAccounts(
  tx: Tx,
  schemeName: string,
  accounts: { id: string; searchText: string }[]
): Promise<void> {
  await inBatches(accounts, async (batch) => {
    const { rows } = await sql`
      update accounts
      set "schemeName" = ${schemeName}, "searchText" = given."searchText", revision = revision + 1
      from ${rowSet(tx, batch)} as given where accounts.id = given.id`.execute(tx)
    return rows
  })
}

/** Counts accounts, as they now stand, into their schemes' totals or out of them. */
export async function countInSchemes(tx: Tx, accountIds: string[], by: 1 | -1): Promise<void> {
  const sign = sql.lit(by)
  await inBatches(accountIds, async (batch) => {
    const { rows } = await sql`
      update schemes set "activeAccounts" = "activeAccounts" + ${sign} * counted.active,
        "closedAccounts" = "closedAccounts" + ${sign} * counted.closed,
        balance = balance + ${sign} * counted.total
      from (
        select "schemeId", count(*) filter (where status = 'active') as active,
          count(*) filter (where status = 'closed') as closed, sum(balance) as total
        from accounts where id in ${textSet(tx, batch)} group by "schemeId"
      ) as counted
      where schemes.id = counted."schemeId"`.execute(tx)
    return rows
  })
}

/** The statement that keeps the schemes' balances up with their accounts'. */
export function schemeBalanceMove(
  db: Db,
  moves: { schemeId: string; by: MinorUnits }[]
): RawBuilder<unknown> {
  return sql`
    update schemes set balance = balance + moved.total
    from (
      select "schemeId", sum("by") as total from ${rowSet(db, moves)} as given group by "schemeId"
    ) as moved
    where schemes.id = moved."schemeId"`
}
