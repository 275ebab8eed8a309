import type { Compilable, CompiledQuery } from 'kysely'
import type { Db, Engine } from './database'

const PLACEHOLDER = '\0'

const placeholders = new Proxy({}, { get: (_, name: string) => PLACEHOLDER + name })

/**
 * Builds a query's SQL once instead of on every request, for the reads that every screen makes.
 * `build` is given placeholders, so it may pass its arguments on but not look at them.
 */
export function prepared<Args extends { [Name in keyof Args]: string | number }, Row>(
  build: (db: Db, args: Args) => Compilable<Row>
): (db: Db, args: Args) => Promise<Row[]> {
  const compiled: Partial<Record<Engine, CompiledQuery<Row>>> = {}
  return async (db, args) => {
    const query = (compiled[db.engine] ??= build(db, placeholders as Args).compile())
    const parameters = query.parameters.map((value) =>
      typeof value === 'string' && value.startsWith(PLACEHOLDER)
        ? args[value.slice(1) as keyof Args]
        : value
    )
    return (await db.executeQuery<Row>({ ...query, parameters })).rows
  }
}
