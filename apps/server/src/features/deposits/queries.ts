import { POSTINGS_PER_ACCOUNT, type Position } from '@coop/domain'
import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { sql } from 'kysely'
import { accountRecords, type HeldAccountRow } from '../accounts/service'

/** Spelled as in the index of these accounts, which is used only for these very words. */
const OPEN_WITH_A_TERM = sql<boolean>`accounts."termMonths" is not null and accounts.status = 'active'`

export function selectOpenDeposits(db: Db, scope: Scope): Promise<HeldAccountRow[]> {
  return accountRecords(db, scope)
    .innerJoin('members', 'members.id', 'accounts.memberId')
    .select(['members.fullName as memberName', 'members.membershipNo'])
    .where(OPEN_WITH_A_TERM)
    .execute()
}

export async function selectNewestPosition(
  db: Db,
  account: Scope & { id: string }
): Promise<Position | null> {
  const { newest } = await db
    .selectFrom('transactions')
    .select((rows) => rows.fn.max<Position | null>('position').as('newest'))
    .where('accountId', '=', account.id)
    .executeTakeFirstOrThrow()
  return newest
}

/** Whether the member's own money came in on more than one day. Reversed entries do not count. */
export async function wasPaidInParts(db: Db, account: Scope & { id: string }): Promise<boolean> {
  const { days } = await db
    .selectFrom('transactions')
    .select(sql<number>`count(distinct position / ${sql.lit(POSTINGS_PER_ACCOUNT)})`.as('days'))
    .where('accountId', '=', account.id)
    .where('category', 'in', ['opening', 'payment', 'transfer'])
    .where('reversedById', 'is', null)
    .executeTakeFirstOrThrow()
  return days > 1
}
