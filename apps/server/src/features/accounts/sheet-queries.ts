import { sql } from 'kysely'
import type { Tx } from '../../platform/database/database'
import { inBatches, textSet } from '../../platform/database/row-sets'

// Recovery sheets name accounts, so their rows are kept up in the write that changes one.

/**
 * Rows stay with their member when an account changes hands. One that came to an account by its
 * number, and is not yet posted, leaves it again if that number turns out to be a slip.
 */
export async function releaseSheetRows(
  tx: Tx,
  { id, memberId, numberKey }: { id: string; memberId: string; numberKey: string }
): Promise<void> {
  await sql`
    update "recoveryRows" set "accountId" = null, posted = 0, "isHistory" = 0
    where "accountId" = ${id} and (
      "memberId" != ${memberId} or "linkedLater" = 1 and posted = 0 and "numberKey" != ${numberKey}
    )`.execute(tx)
}

/** Gives these accounts the rows that name them by number alone, and marks an older loan's history. */
export async function linkSheetRows(tx: Tx, accountIds: string[]): Promise<void> {
  await inBatches(accountIds, async (batch) => {
    const ids = textSet(tx, batch)
    await sql`
      update "recoveryRows" set "accountId" = named.id, "linkedLater" = 1, posted = 0
      from accounts as named
      where named.id in ${ids} and "recoveryRows"."accountId" is null
        and "recoveryRows"."memberId" = named."memberId"
        and "recoveryRows"."numberKey" = named."numberKey"
        and not exists (
          select 1 from "recoveryRows" as own
          where own."accountId" = named.id and own.month = "recoveryRows".month
        )`.execute(tx)
    const { rows } = await sql`
      update "recoveryRows"
      set "isHistory" = case when "balanceDate" is not null and month < "firstMonth" then 1 else 0 end
      from accounts as loan
      where loan.id in ${ids} and loan.type = 'loan' and "accountId" = loan.id and posted = 0`.execute(
      tx
    )
    return rows
  })
}
