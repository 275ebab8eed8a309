import { dirname } from 'node:path'
import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type LimitNode,
} from 'kysely'
import { asDb, asTx, type Database, type Db } from './database'
import { SqliteConnection, type SqliteFile } from './sqlite-connection'
import { SqlitePoolDriver, type SqliteLink } from './sqlite-driver'
import { SqliteThreadLink } from './sqlite-thread-link'
import type { Tables } from './tables'
import { claimFolder } from './writer-lock'

// Each is started only when all the others are busy.
const SCAN_THREADS = 4

class QueryCompiler extends SqliteQueryCompiler {
  /** Given a bare `limit ?`, SQLite plans the statement again each time that it runs. */
  protected override visitLimit({ limit }: LimitNode): void {
    this.append('limit +')
    this.visitNode(limit)
  }
}

function pool(size: number, connect: () => SqliteLink): Kysely<Tables> {
  return new Kysely<Tables>({
    dialect: {
      createDriver: () => new SqlitePoolDriver(size, connect),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new QueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  })
}

/** A snapshot awaits only the database, so those that overlap can share one short transaction. */
function snapshotsOn(read: Db, connect: () => SqliteConnection): Database['snapshot'] {
  let open = 0
  return async (work) => {
    if (open === 0) connect().execute('begin', [])
    open++
    try {
      return await work(read)
    } finally {
      if (--open === 0) connect().execute('rollback', [])
    }
  }
}

/** Only one connection ever writes, so no write waits on a lock or finds its reads out of date. */
export function openSqlite(file: SqliteFile): Database {
  const lock = file.writable ? claimFolder(dirname(file.path)) : null
  const readOnly = { ...file, writable: false }
  // Opened at the first read, which is after the writer has made the file.
  let connection: SqliteConnection | undefined
  const connect = (): SqliteConnection => (connection ??= new SqliteConnection(readOnly))
  const reader = pool(1, connect)
  const scanners = pool(SCAN_THREADS, () => new SqliteThreadLink(readOnly))
  const writer = pool(1, () => new SqliteThreadLink(file))
  const read = asDb(reader, 'sqlite')

  return {
    read,
    snapshot: snapshotsOn(read, connect),
    scan: (work) => scanners.transaction().execute((db) => work(asDb(db, 'sqlite'))),
    write: (_lock, work) => writer.transaction().execute((tx) => work(asTx(tx, 'sqlite'))),
    async close() {
      connection?.close()
      await scanners.destroy()
      await writer.destroy()
      lock?.close()
    },
  }
}
