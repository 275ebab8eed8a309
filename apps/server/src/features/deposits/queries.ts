import type { Position } from '@coop/domain'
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
