import Sqlite from 'better-sqlite3-multiple-ciphers'

export interface SqliteFile {
  path: string
  /** 32 random bytes, in hex. */
  encryptionKey: string
  writable: boolean
  /** `delete` suits filling a new file that nobody reads: each page is written once, as durably. */
  journal?: 'wal' | 'delete'
}

export interface StatementResult {
  rows: unknown[]
  numAffectedRows?: bigint
}

interface Prepared {
  statement: Sqlite.Statement<unknown[], unknown[]>
  /** Null for a statement that returns no rows. */
  columns: string[] | null
}

const CACHED_STATEMENTS = 400
// Enough for any batch that is written account by account.
const CACHE_KIB = 32_000
// A restore fills indexes out of order, and a page that does not fit is encrypted at each change.
const FILLING_CACHE_KIB = 128_000
const KEPT_LOG_BYTES = 64 * 1024 * 1024

/** ChaCha20-Poly1305 checks each page as it is read, so damage is an error and never a figure. */
export function openEncrypted({ path, encryptionKey, writable }: SqliteFile): Sqlite.Database {
  const db = new Sqlite(path, { readonly: !writable })
  return db.exec(`pragma cipher = 'chacha20'; pragma key = 'raw:${encryptionKey}'`)
}

function pragmasFor({ writable, journal = 'wal' }: SqliteFile): string {
  if (!writable) return `pragma cache_size = -${CACHE_KIB}`
  return `
    pragma cache_size = -${journal === 'wal' ? CACHE_KIB : FILLING_CACHE_KIB};
    pragma journal_mode = ${journal};
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma wal_autocheckpoint = 0;
    pragma journal_size_limit = ${KEPT_LOG_BYTES}`
}

/** The driver would bind a number as a float. */
function toBinding(value: unknown): unknown {
  if (typeof value === 'string' || value === null) return value
  if (typeof value === 'number' || typeof value === 'bigint') return BigInt(value)
  throw new TypeError(`Only text, whole numbers and null are stored, not ${typeof value}`)
}

/** Naming the columns here is faster than having the driver name them for each row. */
function toRow(columns: string[], values: unknown[]): Record<string, unknown> {
  const row: Record<string, unknown> = {}
  columns.forEach((column, index) => (row[column] = values[index]))
  return row
}

/** One synchronous connection to the embedded database, which keeps its statements prepared. */
export class SqliteConnection {
  readonly #db: Sqlite.Database
  readonly #statements = new Map<string, Prepared>()

  constructor(file: SqliteFile) {
    this.#db = openEncrypted(file)
    try {
      // Temporary files would not be encrypted.
      this.#db.exec(`pragma temp_store = memory; ${pragmasFor(file)}`)
    } catch (error) {
      this.#db.close()
      throw error
    }
  }

  execute(sql: string, parameters: readonly unknown[]): StatementResult {
    // A full disk rolls the transaction back by itself.
    if (sql === 'rollback' && !this.#db.inTransaction) return { rows: [] }
    const { statement, columns } = this.#prepare(sql)
    const bindings = parameters.map(toBinding)
    if (columns) return { rows: statement.all(bindings).map((values) => toRow(columns, values)) }
    return { rows: [], numAffectedRows: BigInt(statement.run(bindings).changes) }
  }

  /** Copies the log into the database. If it can't, as on a full disk, the log keeps it all. */
  checkpoint(): void {
    try {
      this.#db.exec('pragma wal_checkpoint(passive)')
    } catch (error) {
      if (!(error instanceof Sqlite.SqliteError)) throw error
    }
  }

  close(): void {
    this.#db.close()
  }

  #prepare(sql: string): Prepared {
    let prepared = this.#statements.get(sql)
    if (!prepared) {
      if (this.#statements.size >= CACHED_STATEMENTS) this.#statements.clear()
      const statement = this.#db.prepare<unknown[], unknown[]>(sql)
      const columns = statement.reader ? statement.columns().map((column) => column.name) : null
      prepared = { statement: columns ? statement.raw() : statement, columns }
      this.#statements.set(sql, prepared)
    }
    return prepared
  }
}
