import type { MemberSearch } from '@coop/contracts'
import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Database, Db, Tx } from '../../platform/database/database'
import type { MemberRow } from '../../platform/database/tables'
import { selectHits, type Hit, type TermSearch } from '../../platform/database/term-search'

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
  db: Database,
  scope: Scope,
  { status, limit }: MemberSearch,
  search: TermSearch
): Promise<Hit<MemberRow>[]> {
  return selectHits(db, scope, search, {
    columns: sql`members.*`,
    table: 'members',
    from: sql`members`,
    joins: [],
    filters: status ? [sql`members.status = ${status}`] : [],
    limit: limit + 1,
    sources: [{ terms: 'memberTerms', from: sql`members` }],
  })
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

export async function deleteMemberRow(tx: Tx, { societyId }: Scope, id: string): Promise<void> {
  await tx.deleteFrom('members').where('societyId', '=', societyId).where('id', '=', id).execute()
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
