import { dirname, join } from 'node:path'
import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely'
import Libsql from 'libsql'
import { OperatorError } from '../refusal'
import { asDb, asTx, type Database, type Db, type DirectReader } from './database'
import { codeOf } from './failures'
import { SqliteConnection, type SqliteFile } from './sqlite-connection'
import { SqlitePoolDriver, type SqliteLink } from './sqlite-driver'
import { SqliteThreadLink } from './sqlite-thread-link'
import type { Tables } from './tables'

const SCAN_THREADS = 2

/** The system drops this lock when its process dies, so a crash leaves nothing to clean up. */
export function lockOutOtherWriters(dataDir: string): Libsql.Database {
  const lock = new Libsql(join(dataDir, 'writer.lock'))
  try {
    lock.exec('pragma journal_mode = off; begin exclusive')
    return lock
  } catch (error) {
    lock.close()
    if (codeOf(error) !== 'SQLITE_BUSY') throw error
    throw new OperatorError(`A server is already using ${dataDir}. Stop it first.`)
  }
}

function pool(size: number, connect: () => SqliteLink): Kysely<Tables> {
  return new Kysely<Tables>({
    dialect: {
      createDriver: () => new SqlitePoolDriver(size, connect),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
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

/** Only one connection ever writes: this SQLite can corrupt a log that two write and checkpoint. */
export function openSqlite(file: SqliteFile): Database {
  const lock = file.writable ? lockOutOtherWriters(dirname(file.path)) : null
  const readOnly = { ...file, writable: false }
  // Opened at the first read, which is after the writer has made the file.
  let connection: SqliteConnection | undefined
  const connect = (): SqliteConnection => (connection ??= new SqliteConnection(readOnly))
  const direct: DirectReader = {
    all: (sql, parameters) => JSON.parse(connect().json(sql, parameters)) as unknown[],
    first: (sql, parameters) => connect().first(sql, parameters),
  }
  const reader = pool(1, connect)
  const scanners = pool(SCAN_THREADS, () => new SqliteThreadLink(readOnly))
  const writer = pool(1, () => new SqliteThreadLink(file))
  const read = asDb(reader, 'sqlite', direct)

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
