import { chunks } from '@coop/domain'
import { sql, type Insertable, type RawBuilder, type SelectQueryBuilder } from 'kysely'
import type { Db, Tx } from './database'
import type { Tables } from './tables'

type Cell = string | number | null
type Cells<Row> = { [Column in keyof Row]: Cell }

/** Few enough that building one statement never holds the request thread for long. */
export const BATCH_ROWS = 2000

/** The items of a JSON list as a table, each a `value` that is parsed once for all its cells. */
export function parsedRows(db: Db, json: string): RawBuilder<unknown> {
  if (db.engine === 'postgres') return sql`jsonb_array_elements(${json}::jsonb)`
  return sql`(with parsed as materialized (select jsonb(value) as value from json_each(${json}))
    select value from parsed)`
}

/**
 * Rows from memory as a table to select from or join to: `rowSet(db, rows).as('given')`. They
 * travel as one JSON value, so the statement's text is the same for one row or a batch.
 * There must be at least one row. A column that is null throughout counts as text.
 */
export function rowSet<Row extends Cells<Row>>(db: Db, rows: readonly Row[]): RawBuilder<Row> {
  const names = Object.keys(rows[0] ?? {}) as (keyof Row & string)[]
  const columns = names.map((name, index) => {
    const type = rows.some((row) => typeof row[name] === 'number') ? 'bigint' : 'text'
    return `cast(value ->> ${index} as ${type}) as "${name}"`
  })
  const json = JSON.stringify(rows.map((row) => names.map((name) => row[name])))
  return sql<Row>`(select ${sql.raw(columns.join(', '))} from ${parsedRows(db, json)})`
}

/** For `where(column, 'in', textSet(db, values))`, with any number of values. */
export function textSet(db: Db, values: readonly string[]): RawBuilder<string> {
  const json = JSON.stringify(values)
  return db.engine === 'sqlite'
    ? sql`(select value from json_each(${json}))`
    : sql`(select jsonb_array_elements_text(${json}::jsonb))`
}

/** Inserts any number of rows that have the same fields, yielding between batches. */
export async function insertRows<Table extends keyof Tables>(
  tx: Tx,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[]
): Promise<void> {
  for (const batch of chunks(rows as readonly Record<string, Cell>[], BATCH_ROWS)) {
    // A column that is null throughout has no type to cast to, and needs none.
    const filled = Object.keys(batch[0] ?? {}).filter((name) =>
      batch.some((row) => row[name] !== null)
    )
    const columns = sql.raw(filled.map((name) => `"${name}"`).join(', '))
    const given = rowSet(tx, batch)
    await sql`insert into ${sql.table(table)} (${columns}) select ${columns} from ${given} as given`.execute(
      tx
    )
  }
}

/** Runs a query once for each batch of `items`, and joins the results. */
export async function inBatches<Item, Row>(
  items: readonly Item[],
  query: (batch: Item[]) => Promise<Row[]>
): Promise<Row[]> {
  const results: Row[][] = []
  for (const batch of chunks(items, BATCH_ROWS)) results.push(await query(batch))
  return ([] as Row[]).concat(...results)
}

/** All of a query's rows a batch at a time, in the order of a unique text column that it selects. */
export async function* inPages<Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  key: keyof Row & string
): AsyncGenerator<Row[]> {
  const ordered = query.orderBy(sql.ref(key)).limit(BATCH_ROWS)
  for (let after: unknown = ''; after !== undefined;) {
    const rows: Row[] = await ordered.where(sql.ref(key), '>', after).execute()
    yield rows
    after = rows[BATCH_ROWS - 1]?.[key]
  }
}
