import { sql } from 'kysely'
import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { DirectorRow } from '../../platform/database/tables'

export type Place = Pick<DirectorRow, 'sortOrder' | 'id'>

const inOrder = (db: Db, { societyId }: Scope) =>
  db.selectFrom('directors').where('societyId', '=', societyId).orderBy('sortOrder').orderBy('id')

export function selectDirectors(
  db: Db,
  scope: Scope,
  limit: number,
  after: Place = { sortOrder: -1, id: '' }
): Promise<DirectorRow[]> {
  return inOrder(db, scope)
    .selectAll()
    .where(sql<boolean>`("sortOrder", id) > (${after.sortOrder}, ${after.id})`)
    .limit(limit)
    .execute()
}

export function selectPlaces(db: Db, scope: Scope): Promise<Place[]> {
  return inOrder(db, scope).select(['sortOrder', 'id']).execute()
}

export function selectDirector(db: Db, scope: Scope, id: string): Promise<DirectorRow | undefined> {
  return inOrder(db, scope).selectAll().where('id', '=', id).executeTakeFirst()
}

export async function insertDirector(tx: Tx, row: DirectorRow): Promise<void> {
  await tx.insertInto('directors').values(row).execute()
}

export async function updateDirectorRow(
  tx: Tx,
  { societyId }: Scope,
  row: Place & Partial<DirectorRow>
): Promise<void> {
  await tx
    .updateTable('directors')
    .set(row)
    .where('societyId', '=', societyId)
    .where('id', '=', row.id)
    .execute()
}

export async function deleteDirectorRow(tx: Tx, { societyId }: Scope, id: string): Promise<void> {
  await tx.deleteFrom('directors').where('societyId', '=', societyId).where('id', '=', id).execute()
}
