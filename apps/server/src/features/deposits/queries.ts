import { POSTINGS_PER_ACCOUNT, type Position } from '@coop/domain'
import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { textSet } from '../../platform/database/row-sets'
import type { AccountRow } from '../../platform/database/tables'
import { heldAccounts, type HeldAccountRow } from '../accounts/service'

/** Spelled as in the index of these accounts, which is used only for these very words. */
const OPEN_WITH_A_TERM = sql<boolean>`accounts."termMonths" is not null and accounts.status = 'active'`

type Term = Pick<AccountRow, 'id' | 'openedOn' | 'termMonths' | 'maturesOn'>

export function selectOpenTerms(db: Db, { societyId }: Scope): Promise<Term[]> {
  return db
    .selectFrom('accounts')
    .select(['id', 'openedOn', 'termMonths', 'maturesOn'])
    .where('societyId', '=', societyId)
    .where(OPEN_WITH_A_TERM)
    .execute()
}

export function selectDeposits(db: Db, scope: Scope, ids: string[]): Promise<HeldAccountRow[]> {
  return heldAccounts(db, scope).where('accounts.id', 'in', textSet(db, ids)).execute()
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
