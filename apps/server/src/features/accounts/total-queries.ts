import type { MinorUnits } from '@coop/domain'
import { sql, type RawBuilder } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { SchemeTotalRow } from '../../platform/database/tables'
import { inBatches, rowSet } from '../../platform/database/row-sets'

export interface BalanceMove {
  accountId: string
  by: MinorUnits
}

/** `figures` sums the active accounts, closed accounts and balance to add, over `given`. */
async function addToTotals(
  tx: Tx,
  { societyId }: Scope,
  given: BalanceMove[],
  figures: RawBuilder<unknown>
): Promise<void> {
  await inBatches(given, async (batch) => {
    const { rows } = await sql`
      insert into "schemeTotals" as kept
        ("societyId", "schemeName", type, "activeAccounts", "closedAccounts", balance)
      select accounts."societyId", accounts."schemeName", accounts.type, ${figures}
      from ${rowSet(tx, batch)} as given cross join accounts
      where accounts."societyId" = ${societyId} and accounts.id = given."accountId"
      group by accounts."societyId", accounts."schemeName", accounts.type
      on conflict ("societyId", "schemeName", type) do update set
        "activeAccounts" = kept."activeAccounts" + excluded."activeAccounts",
        "closedAccounts" = kept."closedAccounts" + excluded."closedAccounts",
        balance = kept.balance + excluded.balance`.execute(tx)
    return rows
  })
}

/** Counts accounts, as they now stand, into their schemes' totals or out of them. */
export function countInTotals(tx: Tx, scope: Scope, ids: string[], by: 1 | -1): Promise<void> {
  const given = ids.map((accountId) => ({ accountId, by }))
  const figures = sql`
    sum(case when accounts.status = 'active' then given."by" else 0 end),
    sum(case when accounts.status = 'closed' then given."by" else 0 end),
    sum(accounts.balance * given."by")`
  return addToTotals(tx, scope, given, figures)
}

export function moveTotals(tx: Tx, scope: Scope, moves: BalanceMove[]): Promise<void> {
  return addToTotals(tx, scope, moves, sql`0, 0, sum(given."by")`)
}

export function selectSchemeTotals(
  db: Db,
  { societyId }: Scope
): Promise<(Omit<SchemeTotalRow, 'societyId' | 'balance'> & { balance: string })[]> {
  return db
    .selectFrom('schemeTotals')
    .select(['schemeName', 'type', 'activeAccounts', 'closedAccounts'])
    .select(sql<string>`cast(balance as text)`.as('balance'))
    .where('societyId', '=', societyId)
    .where((any) => any.or([any('activeAccounts', '>', 0), any('closedAccounts', '>', 0)]))
    .orderBy('schemeName')
    .orderBy('type')
    .execute()
}
