import Sqlite from 'better-sqlite3-multiple-ciphers'
import { sql, type RawBuilder } from 'kysely'
import type { Db, Tx } from '../database/database'
import { migrations } from '../database/migrate'
import { BATCH_ROWS, parsedRows } from '../database/row-sets'

export interface TableShape {
  name: string
  columns: string[]
  primaryKey: string[]
}

/** Rows as a JSON list of objects. The database writes and reads it, which is far faster than we do. */
export interface RowBatch {
  json: string
  count: number
}

/**
 * Our tables, each after those that it refers to. They are read from a scratch run of the
 * migrations, which gives one answer for both engines and leaves out other programs' tables.
 * `only` stops at an earlier schema.
 */
export function ourTables(only?: string[]): TableShape[] {
  const scratch = new Sqlite(':memory:')
  for (const [name, script] of migrations) if (!only || only.includes(name)) scratch.exec(script)
  const names = (query: string): string[] => scratch.prepare<[], string>(query).pluck().all()

  const ordered: TableShape[] = []
  const seen = new Set<string>()
  function visit(name: string): void {
    if (seen.has(name)) return
    seen.add(name)
    names(`select "table" from pragma_foreign_key_list('${name}')`).forEach(visit)
    const primaryKey = names(`select name from pragma_table_info('${name}') where pk order by pk`)
    if (primaryKey.length === 0) throw new Error(`${name} needs a primary key to be backed up`)
    const columns = names(`select name from pragma_table_info('${name}')`)
    ordered.push({ name, columns, primaryKey })
  }
  names(`select name from sqlite_schema where type = 'table' and name not glob 'sqlite_*'`).forEach(
    visit
  )
  scratch.close()
  return ordered
}

const listOf = (columns: string[]): RawBuilder<unknown> =>
  sql.join(columns.map((column) => sql.id(column)))

/** All of a table, in key order. */
export async function* rowBatches(db: Db, table: TableShape): AsyncGenerator<RowBatch> {
  const [name, key] = [sql.id(table.name), listOf(table.primaryKey)]
  const fields = table.columns.flatMap((column) => [sql.lit(column), sql.id(column)])
  const gathered =
    db.engine === 'sqlite'
      ? sql`json_group_array(json_object(${sql.join(fields)}))`
      : sql`json_agg(batch)::text`
  for (let after = sql`true`; ;) {
    const rest = sql`from ${name} where ${after} order by ${key}`
    const { rows } = await sql<RowBatch>`select ${gathered} as json, count(*) as count
      from (select * ${rest} limit ${BATCH_ROWS}) as batch`.execute(db)
    if (rows[0]?.count) yield rows[0]
    const ends = await sql<object>`select ${key} ${rest} limit 1 offset ${BATCH_ROWS - 1}`.execute(
      db
    )
    if (!ends.rows[0]) return
    after = sql`(${key}) > (${sql.join(Object.values(ends.rows[0]))})`
  }
}

export async function insertBatch(tx: Tx, table: TableShape, json: string): Promise<void> {
  const [name, columns] = [sql.id(table.name), listOf(table.columns)]
  const cells = table.columns.map((column) => sql`value ->> ${sql.lit(`$.${column}`)}`)
  const rows =
    tx.engine === 'sqlite'
      ? sql`select ${sql.join(cells)} from ${parsedRows(tx, json)}`
      : sql`select ${columns} from json_populate_recordset(null::${name}, ${json})`
  await sql`insert into ${name} (${columns}) ${rows}`.execute(tx)
}
