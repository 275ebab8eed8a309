import type { Scope } from '../../platform/context'
import type { Db, Tx } from '../../platform/database/database'
import type { SocietyRow } from '../../platform/database/tables'

export function selectSociety(db: Db, { societyId }: Scope): Promise<SocietyRow> {
  return db
    .selectFrom('societies')
    .selectAll()
    .where('id', '=', societyId)
    .executeTakeFirstOrThrow()
}

export function selectSocietyByCode(db: Db, code: string): Promise<SocietyRow | undefined> {
  return db.selectFrom('societies').selectAll().where('code', '=', code).executeTakeFirst()
}

export async function hasSocieties(db: Db): Promise<boolean> {
  return (await db.selectFrom('societies').select('id').limit(1).execute()).length > 0
}

export async function hasEverPosted(db: Db, { societyId }: Scope): Promise<boolean> {
  const used = await db
    .selectFrom('accounts')
    .select('id')
    .where('societyId', '=', societyId)
    .where('postings', '>', 0)
    .limit(1)
    .execute()
  return used.length > 0
}

export async function insertSociety(tx: Tx, row: SocietyRow): Promise<void> {
  await tx.insertInto('societies').values(row).execute()
}

export async function saveSociety(tx: Tx, { id, ...row }: SocietyRow): Promise<void> {
  await tx.updateTable('societies').set(row).where('id', '=', id).execute()
}
