import type { Compilable, CompiledQuery } from 'kysely'
import type { Db, Engine } from './database'

const PLACEHOLDER = '\0'

const placeholders = new Proxy({}, { get: (_, name: string) => PLACEHOLDER + name })

type Values<Args> = { [Name in keyof Args]: string | number }
type Build<Args, Row> = (db: Db, args: Args) => Compilable<Row>

function compileOnce<Args, Row>(
  build: Build<Args, Row>
): (db: Db, args: Args) => CompiledQuery<Row> {
  const compiled: Partial<Record<Engine, CompiledQuery<Row>>> = {}
  return (db, args) => {
    const query = (compiled[db.engine] ??= build(db, placeholders as Args).compile())
    const parameters = query.parameters.map((value) =>
      typeof value === 'string' && value.startsWith(PLACEHOLDER)
        ? args[value.slice(1) as keyof Args]
        : value
    )
    return { query: query.query, queryId: query.queryId, sql: query.sql, parameters }
  }
}

/**
 * Builds a query's SQL once instead of on every request, for the reads that every screen makes.
 * `build` is given placeholders, so it may pass its arguments on but not look at them.
 */
export function prepared<Args extends Values<Args>, Row>(
  build: Build<Args, Row>
): (db: Db, args: Args) => Promise<Row[]> {
  const bind = compileOnce(build)
  return async (db, args) => (await db.executeQuery<Row>(bind(db, args))).rows
}

/** The same for at most one row. */
export function preparedRow<Args extends Values<Args>, Row>(
  build: Build<Args, Row>
): (db: Db, args: Args) => Promise<Row | undefined> {
  const select = prepared(build)
  return async (db, args) => (await select(db, args))[0]
}
