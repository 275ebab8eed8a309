import Libsql from 'libsql'

export interface SqliteFile {
  path: string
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
  statement: Libsql.Statement<unknown[]>
  /** Null for a statement that returns no rows. */
  columns: string[] | null
  asJson?: Libsql.Statement<unknown[]>
}

const CACHED_STATEMENTS = 400
const BUSY_TIMEOUT_MS = 5000
const PAGE_CACHE_KIB = 32_000
// For a writer that is never idle. Ten times the default, so a busy page is copied only once.
const CHECKPOINT_PAGES = 10_000
const KEPT_LOG_BYTES = 64 * 1024 * 1024

/** libsql binds every number as a float and panics on a boolean. */
function toBinding(value: unknown): unknown {
  if (typeof value === 'string' || value === null) return value
  if (typeof value === 'number' || typeof value === 'bigint') return BigInt(value)
  throw new TypeError(`Only text, whole numbers and null are stored, not ${typeof value}`)
}

/** Naming the columns here is faster than having the driver name them for each row. */
function toRow(columns: string[] | null, values: unknown): Record<string, unknown> {
  const row: Record<string, unknown> = {}
  columns?.forEach((column, index) => (row[column] = (values as unknown[])[index]))
  return row
}

/** One synchronous connection to the embedded database, which keeps its statements prepared. */
export class SqliteConnection {
  readonly #db: Libsql.Database
  readonly #statements = new Map<string, Prepared>()

  constructor({ path, encryptionKey, writable, journal = 'wal' }: SqliteFile) {
    this.#db = new Libsql(path, { encryptionKey } as Libsql.Options)
    this.#db.exec(`
      pragma busy_timeout = ${BUSY_TIMEOUT_MS};
      pragma cache_size = -${PAGE_CACHE_KIB};
      pragma temp_store = memory;
    `)
    this.#db.exec(
      writable
        ? `pragma journal_mode = ${journal}; pragma synchronous = full; pragma foreign_keys = on;
           pragma wal_autocheckpoint = ${CHECKPOINT_PAGES}; pragma journal_size_limit = ${KEPT_LOG_BYTES};`
        : 'pragma query_only = on;'
    )
  }

  execute(sql: string, parameters: readonly unknown[]): StatementResult {
    // A full disk rolls the transaction back by itself.
    if (sql === 'rollback' && !this.#db.inTransaction) return { rows: [] }
    const { statement, columns } = this.#prepare(sql)
    const bindings = parameters.map(toBinding)
    if (!columns) return { rows: [], numAffectedRows: BigInt(statement.run(bindings).changes) }
    return { rows: statement.all(bindings).map((values) => toRow(columns, values)) }
  }

  /**
   * A select's rows as one JSON value, which crosses from the driver much faster than rows do.
   * SQLite keeps a subquery's order under such an aggregate, as every paging test checks.
   */
  json(sql: string, parameters: readonly unknown[]): string {
    const query = this.#prepare(sql)
    if (!query.asJson) {
      const fields = query.columns?.map((column) => `'${column}', "${column}"`).join(', ')
      const gathered = `select json_group_array(json_object(${fields})) from (${sql})`
      query.asJson = this.#db.prepare(gathered).raw()
    }
    const [[json]] = query.asJson.all(parameters.map(toBinding)) as [[string]]
    return json
  }

  /** libsql's `get` is never used: once it has failed, its next call runs with the old parameters. */
  first(sql: string, parameters: readonly unknown[]): unknown {
    const { statement, columns } = this.#prepare(sql)
    const [values] = statement.all(parameters.map(toBinding))
    return values && toRow(columns, values)
  }

  /** Copies the log into the database. If it can't, as on a full disk, the log keeps it all. */
  checkpoint(): void {
    try {
      this.#db.exec('pragma wal_checkpoint(passive)')
    } catch (error) {
      if (!(error instanceof Libsql.SqliteError)) throw error
    }
  }

  close(): void {
    this.#statements.clear()
    this.#db.close()
  }

  #prepare(sql: string): Prepared {
    let prepared = this.#statements.get(sql)
    if (!prepared) {
      if (this.#statements.size >= CACHED_STATEMENTS) this.#statements.clear()
      const statement = this.#db.prepare(sql)
      const columns = statement.reader ? statement.columns().map((column) => column.name) : null
      prepared = { statement: columns ? statement.raw() : statement, columns }
      this.#statements.set(sql, prepared)
    }
    return prepared
  }
}
