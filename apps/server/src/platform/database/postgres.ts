import { Kysely, PostgresDialect, sql } from 'kysely'
import pg from 'pg'
import { isLoopback } from '../loopback'
import { Turns } from '../turns'
import { asDb, asTx, type Database, type Db } from './database'
import type { Tables } from './tables'

const CONNECT_TIMEOUT_MS = 10_000
// Our reads follow indexes that stay in memory, where the defaults would scan or compile instead.
const PLANNING = 'set random_page_cost = 1.1; set jit = off'

/** Verified TLS for any other machine. An `sslmode` in the URL takes the place of this. */
export function connectionOptions(connectionString: string): pg.ClientConfig {
  // The driver knows best where it would connect: the host may also be a parameter, or PGHOST.
  const { host } = new pg.Client(connectionString)
  const isLocal = isLoopback(host) || host.startsWith('/')
  return { connectionString, ...(!isLocal && { ssl: true }) }
}

function pool(connectionString: string, size: number): Kysely<Tables> {
  const types = new pg.TypeOverrides()
  // Every stored integer is a safe one. Sums that may not be go through exactSum.
  types.setTypeParser(pg.types.builtins.INT8, Number)
  // A lost connection fails its own query and is replaced; unheard, it would end the process.
  const ignore = (): void => undefined
  const clients = new pg.Pool({
    ...connectionOptions(connectionString),
    types,
    max: size,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    onConnect: (client): unknown => client.on('error', ignore).query(PLANNING),
  })
  clients.on('error', ignore)
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool: clients }) })
}

function snapshotsOf(kysely: Kysely<Tables>): Database['snapshot'] {
  return <Result>(work: (db: Db) => Promise<Result>) =>
    kysely
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute((db) => work(asDb(db, 'postgres')))
}

/** Separate pools, so that waiting writers and long scans never take a member's connection. */
export function openPostgres(url: string): Database {
  const [readers, scanners, writers] = [pool(url, 8), pool(url, 4), pool(url, 6)]
  const turns = new Turns()

  return {
    read: asDb(readers, 'postgres'),
    snapshot: snapshotsOf(readers),
    scan: snapshotsOf(scanners),
    write: (lock, work) =>
      turns.take(lock, () =>
        writers.transaction().execute(async (tx) => {
          const name = sql`hashtextextended(current_schema() || ${lock}, 0)`
          await sql`select pg_advisory_xact_lock(${name})`.execute(tx)
          return work(asTx(tx, 'postgres'))
        })
      ),
    async close() {
      await Promise.all([readers, scanners, writers].map((kysely) => kysely.destroy()))
    },
  }
}
