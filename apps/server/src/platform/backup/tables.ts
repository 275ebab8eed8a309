import { sql } from 'kysely'
import Libsql from 'libsql'
import type { Db } from '../database/database'
import { migrations } from '../database/migrate'
import { BATCH_ROWS } from '../database/row-sets'

export interface TableShape {
  name: string
  primaryKey: string[]
}

export type Row = Record<string, string | number | null>

/**
 * Our tables, each after those that it refers to. They are read from a scratch run of the
 * migrations, which gives one answer for both engines and leaves out other programs' tables.
 */
export function ourTables(): TableShape[] {
  const scratch = new Libsql(':memory:')
  for (const [, script] of migrations) scratch.exec(script)
  const names = (query: string): string[] => scratch.prepare(query).raw().all().flat() as string[]

  const ordered: TableShape[] = []
  const seen = new Set<string>()
  function visit(name: string): void {
    if (seen.has(name)) return
    seen.add(name)
    names(`select "table" from pragma_foreign_key_list('${name}')`).forEach(visit)
    const primaryKey = names(`select name from pragma_table_info('${name}') where pk order by pk`)
    if (primaryKey.length === 0) throw new Error(`${name} needs a primary key to be backed up`)
    ordered.push({ name, primaryKey })
  }
  names(`select name from sqlite_schema where type = 'table' and name not glob 'sqlite_*'`).forEach(
    visit
  )
  scratch.close()
  return ordered
}

/** All of a table, in key order. */
export async function* rowBatches(db: Db, { name, primaryKey }: TableShape): AsyncGenerator<Row[]> {
  const key = sql.join(primaryKey.map((column) => sql.id(column)))
  let after = sql`true`
  for (;;) {
    const { rows } = await sql<Row>`
      select * from ${sql.id(name)} where ${after} order by ${key} limit ${BATCH_ROWS}
    `.execute(db)
    const last = rows.at(-1)
    if (!last) return
    yield rows
    after = sql`(${key}) > (${sql.join(primaryKey.map((column) => last[column]))})`
  }
}
