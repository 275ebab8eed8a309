import { sql, type RawBuilder, type SqlBool } from 'kysely'
import type { Db } from './database'

/** A sum of money as digits, for `BigInt`: across accounts it can outgrow a safe integer. */
export function exactSum(column: string): RawBuilder<string> {
  return sql`cast(coalesce(sum(${sql.ref(column)}), 0) as text)`
}

/** Whether a column of folded text holds this folded text, taken literally. */
export function contains(column: string | RawBuilder<string>, text: string): RawBuilder<SqlBool> {
  const folded = typeof column === 'string' ? sql.ref(column) : column
  return sql`${folded} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`
}

/** The first two fields of a column made by `searchTextOf`, whose lengths folding may change. */
export function firstTwoFields(db: Db, column: string): RawBuilder<string> {
  const breakIn = (text: RawBuilder<unknown>): RawBuilder<number> =>
    sql`${sql.raw(db.engine === 'sqlite' ? 'instr' : 'strpos')}(${text} || '\n', '\n')`
  const text = sql.ref(column)
  const first = breakIn(text)
  return sql`substr(${text}, 1, ${first} + ${breakIn(sql`substr(${text}, ${first} + 1)`)})`
}

/** An aggregate: the rows in order, each a list of these columns, as one JSON text. */
export function jsonRows(db: Db, columns: readonly string[], orderBy: string): RawBuilder<string> {
  const cells = sql.join(columns.map((column) => sql.ref(column)))
  return db.engine === 'sqlite'
    ? sql`json_group_array(json_array(${cells}) order by ${sql.ref(orderBy)})`
    : sql`json_agg(json_build_array(${cells}) order by ${sql.ref(orderBy)})::text`
}
