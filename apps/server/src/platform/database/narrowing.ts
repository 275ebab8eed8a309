import { sql, type RawBuilder } from 'kysely'
import type { Db } from './database'

/** As many as can be looked up one by one in a few milliseconds. */
const FEW = 300
/** As many as are worth listing, since two such lists may share only a few: a full name's do. */
const SOME = 3000

/** Selects that each give a text column named `key`, and together every key that can match. */
export type Candidates = RawBuilder<unknown>[]

async function keysUnder(db: Db, selects: Candidates, most: number): Promise<string[] | null> {
  const limited = selects.map((select) => sql`select * from (${select} limit ${most}) as part`)
  const { rows } = await sql<{ key: string }>`
    ${sql.join(limited, sql` union all `)} limit ${most}`.execute(db)
  return rows.length < most ? rows.map((row) => row.key) : null
}

/**
 * A few keys, among which is every row that meets all the conditions, or null if there may be many.
 * A search starts from the few. Otherwise it reads in its own order, where matches soon fill a page.
 */
export async function fewKeys(db: Db, conditions: Candidates[]): Promise<string[] | null> {
  let shared: Set<string> | undefined
  for (const selects of conditions) {
    const keys = await keysUnder(db, selects, conditions.length > 1 ? SOME : FEW)
    if (!keys) continue
    shared = new Set(keys.filter((key) => shared?.has(key) ?? true))
    if (shared.size < FEW) return [...shared]
  }
  return null
}
