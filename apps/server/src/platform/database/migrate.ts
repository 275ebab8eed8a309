import { sql } from 'kysely'
import { OperatorError } from '../refusal'
import type { Db, Engine, Tx } from './database'
import * as migrationsByName from './migrations'
import { conversions } from './migrations/conversions'

/** In name order, which is the order that they run in. */
export const migrations = Object.entries(migrationsByName).sort(([a], [b]) => (a < b ? -1 : 1))

/** Migrations are written once, for SQLite. Text sorts by its bytes on both engines. */
function forEngine(statement: string, engine: Engine): string {
  if (engine === 'sqlite') return statement
  return statement
    .replace(/\) strict(, without rowid)?$/, ')')
    .replace(/\binteger\b/g, 'bigint')
    .replace(/\btext\b/g, 'text collate "C"')
}

async function run(tx: Tx, script: string): Promise<void> {
  for (const statement of script.replace(/--.*/g, '').split(';')) {
    if (statement.trim()) await sql.raw(forEngine(statement.trim(), tx.engine)).execute(tx)
  }
}

/** The migrations that this database lacks. It refuses one with a history that it does not know. */
export async function pendingMigrations(db: Db): Promise<[name: string, script: string][]> {
  const rows = await db.selectFrom('migrations').select('name').execute()
  const applied = new Set(rows.map((row) => row.name))
  if ([...applied].some((name) => !(name in migrationsByName))) {
    throw new OperatorError(
      'This database was made by a newer version of Coop Portal. Upgrade before opening it.'
    )
  }
  return migrations.filter(([name]) => !applied.has(name))
}

/** `only` stops at an earlier schema, which is what an older backup's rows fit. */
export async function migrate(tx: Tx, only?: string[]): Promise<void> {
  await run(tx, 'create table if not exists migrations (name text primary key) strict')
  for (const [name, script] of await pendingMigrations(tx)) {
    if (only && !only.includes(name)) continue
    await run(tx, script)
    await conversions[name]?.(tx)
    await tx.insertInto('migrations').values({ name }).execute()
  }
}
