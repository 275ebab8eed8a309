import { sql, type RawBuilder } from 'kysely'
import type { Db } from './database'

/** As many as can be looked up one by one in a few milliseconds. */
const FEW = 300

/** Selects that each give a text column named `key`, and together every key that can match. */
export type Candidates = RawBuilder<unknown>[]

/**
 * The keys from the first of `choices` that has only a few, or null if each has many. A search
 * starts from the few. Otherwise it reads in its own order, where matches soon fill a page.
 */
export async function fewKeys(db: Db, choices: Candidates[]): Promise<string[] | null> {
  for (const selects of choices) {
    const limited = selects.map((select) => sql`select * from (${select} limit ${FEW}) as part`)
    const { rows } = await sql<{ key: string }>`
      ${sql.join(limited, sql` union all `)} limit ${FEW}`.execute(db)
    if (rows.length < FEW) return rows.map((row) => row.key)
  }
  return null
}
