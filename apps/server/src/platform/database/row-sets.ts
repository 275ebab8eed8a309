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
  return sql`(with parsed as materialized (select value from jsonb_each(${json}))
    select value from parsed)`
}

/** The database would cut 7.25 down to 7 without a word. */
function typeOf(cells: readonly Cell[]): 'bigint' | 'text' {
  let type: 'bigint' | 'text' = 'text'
  for (const cell of cells) {
    if (typeof cell !== 'number') continue
    if (!Number.isSafeInteger(cell)) throw new RangeError(`Only whole numbers are stored: ${cell}`)
    type = 'bigint'
  }
  return type
}

/**
 * Rows from memory as a table to select from or join to: `rowSet(db, rows).as('given')`. They
 * travel as one JSON value, so the statement's text is the same for one row or a batch.
 * There must be at least one row. A column that is null throughout counts as text.
 */
export function rowSet<Row extends Cells<Row>>(db: Db, rows: readonly Row[]): RawBuilder<Row> {
  const names = Object.keys(rows[0] ?? {}) as (keyof Row & string)[]
  const columns: RawBuilder<unknown>[] = []
  const varying: typeof names = []
  for (const name of names) {
    const cells = rows.map((row): Cell => row[name])
    const type = sql.raw(typeOf(cells))
    // A value that every row shares is sent once.
    const isShared = cells.every((cell) => cell === cells[0])
    const cell = isShared ? cells[0] : sql.raw(`value ->> ${varying.push(name) - 1}`)
    columns.push(sql`cast(${cell} as ${type}) as ${sql.id(name)}`)
  }
  const json = JSON.stringify(rows.map((row) => varying.map((name) => row[name])))
  return sql<Row>`(select ${sql.join(columns)} from ${parsedRows(db, json)})`
}

/** For `where(column, 'in', textSet(db, values))`, with any number of values. */
export function textSet(db: Db, values: readonly string[]): RawBuilder<string> {
  const json = JSON.stringify(values)
  return db.engine === 'sqlite'
    ? sql`(select value from json_each(${json}))`
    : sql`(select jsonb_array_elements_text(${json}::jsonb))`
}

/** The statement that inserts one batch of rows, which have the same fields. */
export function insertion<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[]
): RawBuilder<unknown> {
  const batch = rows as readonly Record<string, Cell>[]
  // A column that is null throughout has no type to cast to, and needs none.
  const filled = Object.keys(batch[0] ?? {}).filter((name) =>
    batch.some((row) => row[name] !== null)
  )
  const columns = sql.raw(filled.map((name) => `"${name}"`).join(', '))
  const given = rowSet(db, batch)
  return sql`insert into ${sql.table(table)} (${columns}) select ${columns} from ${given} as given`
}

/** Inserts any number of rows, yielding between batches. */
export async function insertRows<Table extends keyof Tables>(
  tx: Tx,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[]
): Promise<void> {
  for (const batch of chunks(rows, BATCH_ROWS)) await insertion(tx, table, batch).execute(tx)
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
