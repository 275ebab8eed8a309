import { POSTINGS_PER_ACCOUNT, type MinorUnits, type Month, type Position } from '@coop/domain'
import { sql } from 'kysely'
import type { Db } from '../../platform/database/database'

/** Some of an account's payments: all those for one salary month, or for none in one month. */
export interface MoneyIn {
  forMonth: Month | null
  amount: MinorUnits
  count: number
  /** Of one of them. */
  id: string
  position: Position
}

const POSITIONS_PER_MONTH = POSTINGS_PER_ACCOUNT * 100

/** Leaves out what has been reversed, and the credits of a sheet's rows. */
export async function selectMoneyIn(
  db: Db,
  account: { id: string },
  { withTransfers }: { withTransfers: boolean }
): Promise<MoneyIn[]> {
  const { rows } = await sql<MoneyIn>`
    select "forMonth", cast(sum(amount) as bigint) as amount, count(*) as count, min(id) as id,
      min(position) as position
    from transactions
    where "accountId" = ${account.id} and kind = 'credit' and "reversedById" is null
      and case when "forMonth" is null
        then category in ('payment', ${withTransfers ? 'transfer' : 'payment'})
        else "sheetId" is null and category <> 'reversal' end
    group by "forMonth",
      case when "forMonth" is null then position / ${sql.lit(POSITIONS_PER_MONTH)} end`.execute(db)
  return rows
}
