import type { MemberSearch } from '@coop/contracts'
import { fold, numberKeyOf, searchTextOf } from '@coop/domain'
import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { MemberRow } from '../../platform/database/tables'
import { contains } from '../../platform/database/expressions'
import { hasWords, selectRanked, type Ranked } from '../../platform/database/search'

export function selectMemberBy(
  db: Db,
  { societyId }: Scope,
  column: 'id' | 'numberKey' | 'usernameKey' | 'employeeKey',
  value: string
): Promise<MemberRow | undefined> {
  return db
    .selectFrom('members')
    .selectAll()
    .where('societyId', '=', societyId)
    .where(column, '=', value)
    .executeTakeFirst()
}

export function selectMembers(
  db: Db,
  { societyId }: Scope,
  { status, limit }: MemberSearch,
  afterKey = ''
): Promise<MemberRow[]> {
  let query = db
    .selectFrom('members')
    .selectAll()
    .where('societyId', '=', societyId)
    .where('numberKey', '>', afterKey)
  if (status) query = query.where('status', '=', status)
  return query
    .orderBy('numberKey')
    .limit(limit + 1)
    .execute()
}

export function searchMembers(
  db: Db,
  { societyId }: Scope,
  { q = '', status, ...page }: MemberSearch
): Promise<Ranked<MemberRow>[]> {
  let matches = db
    .selectFrom('members')
    .selectAll()
    .where('societyId', '=', societyId)
    .where(hasWords(q, ['searchText']))
  if (status) matches = matches.where('status', '=', status)
  const best = [
    sql<boolean>`"numberKey" = ${numberKeyOf(q)}`,
    sql<boolean>`"employeeKey" = ${fold(q)}`,
    contains(sql`lower("membershipNo")`, fold(q)),
  ]
  return selectRanked(matches, { best, numberKey: 'numberKey' }, page)
}

export async function selectMembershipNumbers(db: Db, { societyId }: Scope): Promise<string[]> {
  const rows = await db
    .selectFrom('members')
    .select('membershipNo')
    .where('societyId', '=', societyId)
    .execute()
  return rows.map((row) => row.membershipNo)
}

/** Whether they posted an entry or a batch, or made a correction. No foreign key guards these. */
export async function isNamedInBooks(db: Db, { societyId, id }: MemberRow): Promise<boolean> {
  const { rows } = await sql`
    select 1 from batches where "societyId" = ${societyId} and "postedById" = ${id}
    union all
    select 1 from corrections where "societyId" = ${societyId} and "correctedById" = ${id}
    union all
    select 1 from transactions where "postedBy" = ${id}
      and "accountId" in (select id from accounts where "societyId" = ${societyId})
    limit 1`.execute(db)
  return rows.length > 0
}

export async function hasOtherActiveAdmin(db: Db, scope: Scope, id: string): Promise<boolean> {
  const others = await db
    .selectFrom('members')
    .select('id')
    .where('societyId', '=', scope.societyId)
    .where('status', '=', 'active')
    .where('role', '=', 'admin')
    .where('id', '!=', id)
    .limit(1)
    .execute()
  return others.length > 0
}

export async function updateMemberRow(tx: Tx, { id, societyId, ...row }: MemberRow): Promise<void> {
  await tx
    .updateTable('members')
    .set(row)
    .where('societyId', '=', societyId)
    .where('id', '=', id)
    .execute()
}

/** The corrections of their deleted accounts go on saying whose those were. */
export async function deleteMemberRow(
  tx: Tx,
  { societyId, id, fullName }: MemberRow
): Promise<void> {
  await tx.deleteFrom('members').where('societyId', '=', societyId).where('id', '=', id).execute()
  await tx
    .updateTable('corrections')
    .set({ formerMemberName: fullName })
    .set({ searchText: sql`"searchText" || ${`\n${searchTextOf(fullName)}`}` })
    .where((row) => row.and({ societyId, memberId: id }))
    .execute()
}

export async function countPendingMembers(db: Db, { societyId }: Scope): Promise<number> {
  const { count } = await db
    .selectFrom('members')
    .select((all) => all.fn.countAll<number>().as('count'))
    .where('societyId', '=', societyId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow()
  return count
}
