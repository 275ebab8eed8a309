import { sql } from 'kysely'
import type { Db } from './database'

/** Reads every page in use, and compares each index with its table. PostgreSQL has its own tools. */
export async function checkPages(db: Db): Promise<void> {
  if (db.engine !== 'sqlite') return
  const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check(1)`.execute(db)
  const verdict = rows[0]?.integrity_check
  if (verdict !== 'ok') throw Object.assign(new Error(verdict), { code: 'SQLITE_CORRUPT' })
}
