import { accountTypes, bookOf, type Book, type CalendarDate } from '@coop/domain'
import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db } from '../../platform/database/database'
import { hasWords } from '../../platform/database/search'
import type { AccountRow, MemberRow } from '../../platform/database/tables'

export type Holder = Pick<MemberRow, 'id' | 'numberKey' | 'membershipNo' | 'fullName'>

const accountColumns = [
  ...['id', 'memberId', 'numberKey', 'accountNo', 'schemeId', 'schemeName'],
  ...['type', 'openedOn', 'balanceDate'],
] as const
export type ReportedAccount = Pick<AccountRow, (typeof accountColumns)[number]>

/** The members who had opened an account by a date. */
export interface HolderFilter extends Scope {
  to: CalendarDate
  book?: Book
  q?: string
}

function holders(db: Db, { societyId, to, book, q }: HolderFilter) {
  const types = accountTypes.filter((type) => !book || bookOf(type) === book)
  const held = db
    .selectFrom('accounts')
    .select('accounts.id')
    .where('accounts.societyId', '=', societyId)
    .where('accounts.memberId', '=', sql.ref<string>('members.id'))
    .where('openedOn', '<=', to)
    .where('type', 'in', types)
  return db
    .selectFrom('members')
    .where('members.societyId', '=', societyId)
    .where(hasWords(q, ['members.searchText']))
    .where(({ exists }) => exists(held))
}

export async function countHolders(db: Db, filter: HolderFilter): Promise<number> {
  const counted = holders(db, filter).select(sql<number>`count(*)`.as('count'))
  return (await counted.executeTakeFirstOrThrow()).count
}

export function selectHolders(
  db: Db,
  filter: HolderFilter,
  page: { afterKey: string; limit: number }
): Promise<Holder[]> {
  return holders(db, filter)
    .select(['id', 'numberKey', 'membershipNo', 'fullName'])
    .where('numberKey', '>', page.afterKey)
    .orderBy('numberKey')
    .limit(page.limit)
    .execute()
}

export async function selectAccountsOf(
  db: Db,
  { societyId, to }: HolderFilter,
  memberIds: string[]
): Promise<ReportedAccount[]> {
  if (memberIds.length === 0) return []
  const accounts = await db
    .selectFrom('accounts')
    .select(accountColumns)
    .where('societyId', '=', societyId)
    .where('memberId', 'in', memberIds)
    .where('openedOn', '<=', to)
    .execute()
  // Asked for this order, SQLite would walk every account of the society.
  return accounts.sort((one, other) => (one.numberKey < other.numberKey ? -1 : 1))
}
