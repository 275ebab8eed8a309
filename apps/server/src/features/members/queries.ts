import type { MemberSearch } from '@coop/contracts'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import { contains, searchWords } from '../../platform/database/expressions'
import type { MemberRow } from '../../platform/database/migrations/001-people'

export function selectMemberBy(
  db: Db,
  { societyId }: Scope,
  column: 'id' | 'numberKey' | 'usernameKey',
  value: string
): Promise<MemberRow | undefined> {
  return db
    .selectFrom('members')
    .selectAll()
    .where('societyId', '=', societyId)
    .where(column, '=', value)
    .executeTakeFirst()
}

export function searchMembers(
  db: Db,
  { societyId }: Scope,
  { q, status, limit }: MemberSearch,
  afterKey = ''
): Promise<MemberRow[]> {
  let query = db
    .selectFrom('members')
    .selectAll()
    .where('societyId', '=', societyId)
    .where('numberKey', '>', afterKey)
  if (status) query = query.where('status', '=', status)
  for (const word of searchWords(q)) query = query.where(contains('searchText', word))
  return query
    .orderBy('numberKey')
    .limit(limit + 1)
    .execute()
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
